import { waitFor } from '@testing-library/react-native';
import { createPerson, type Person } from '../../dev/householdSetup';
import { createPhone, renderApp, storeSession, type Phone, type RunningApp } from './renderApp';
import type { TestServer } from './TestServer';

let accountCount = 0;

/** Returns a new account with an own profile called `name`. */
export async function createUser(
  server: TestServer,
  name: string,
  isAdult = true,
): Promise<Person> {
  accountCount += 1;
  const account = await server.signIn(`${name.toLowerCase()}${accountCount}@example.com`);
  return createPerson(account, name, isAdult);
}

/** Returns Sam, the organiser of a new household plan. */
export async function createOrganiser(server: TestServer): Promise<Person> {
  const organiser = await createUser(server, 'Sam');
  await server.console.post('/plans', { email: organiser.account.user.email, tier: 'household' });
  return organiser;
}

/** Returns a phone that is signed in as `person`, without their household keys. */
export async function createNewPhone(server: TestServer, person: Person): Promise<Phone> {
  const phone = createPhone(server);
  await storeSession(phone, person.account);
  return phone;
}

/** Returns the phone whose keychain `person` holds. */
export async function createUsualPhone(server: TestServer, person: Person): Promise<Phone> {
  const phone = createPhone(server);
  phone.secureStore = person.secureStore;
  await storeSession(phone, person.account);
  return phone;
}

export async function openHousehold(phone: Phone): Promise<RunningApp> {
  const app = await renderApp(phone);
  await app.press('Household');
  return app;
}

export async function submitCode(app: RunningApp, code: string): Promise<void> {
  await app.fill('Invite code', code);
  await app.press('Continue');
}

/** Sends the invite that is on screen, and returns the message. */
export async function sendInvite(app: RunningApp): Promise<string> {
  await app.press('Send the invite');
  return app.phone.documents.sharedTexts.at(-1);
}

export async function getHousehold({ api }: Person) {
  return (await api.GET('/household')).data;
}

/** Waits until the server holds a score for `person`. */
export function waitForSharedScore(person: Person): Promise<void> {
  return waitFor(async () => {
    const { members } = await getHousehold(person);
    expect(members.find(({ profileId }) => profileId === person.profileId).score).toBeDefined();
  });
}
