import { randomUUID } from 'node:crypto';
import { scoreHistoryCollection } from '../../../src/features/checkup/collections';
import { createResponses } from '../../fixtures/checkup';
import { checkEmails, createAccountWithEmail, createProfile } from '../../support/breachSetup';
import { findAreaCard, findScore, storeResponses } from '../../support/checkup';
import { createPhone, openDatabase, renderApp, storeSession } from '../../support/renderApp';
import { setUpServer } from '../../support/setUpServer';
import type { TestAccount } from '../../support/TestServer';

const getServer = setUpServer();

/** The dev server finds no sample breach for an address that starts with "clean". */
function createCleanAddress(): string {
  return `clean-${randomUUID()}@example.com`;
}

/** Returns an account whose own address is checked, and is in a password breach of each title. */
async function createAccount(breachTitles: string[]) {
  const email = createCleanAddress();
  const account = await createAccountWithEmail(getServer(), email);
  for (const title of breachTitles) {
    await getServer().console.post('/breaches', { email, title });
  }
  await checkEmails(account, account.emailIds);
  return account;
}

/** Returns a phone that is signed in to `account` and holds the best possible answers. */
async function createAnsweredPhone(account: TestAccount) {
  const phone = createPhone(getServer());
  await storeSession(phone, account);
  await storeResponses(phone, createResponses({}, phone.clock.getNow().toISOString()));
  return phone;
}

test('a checked address without a breach gives the highest score', async () => {
  const app = await renderApp(await createAnsweredPhone(await createAccount([])));

  expect(await findScore(app, 79)).toBeOnTheScreen();
});

test('Home lists only the first three actions', async () => {
  const account = await createAccount(['Alder', 'Birch', 'Cedar', 'Dove']);

  const app = await renderApp(await createAnsweredPhone(account));

  expect(await app.findAllByText(/^Change your \w+ password$/)).toHaveLength(3);
});

test.each(['Shopwell', 'Marlow'])('the action for %s opens its own alert', async (title) => {
  const app = await renderApp(
    await createAnsweredPhone(await createAccount(['Shopwell', 'Marlow'])),
  );

  await app.press(`Change your ${title} password`);

  expect(await app.findByText(title)).toBeOnTheScreen();
});

test('handling a password breach raises the score', async () => {
  const app = await renderApp(await createAnsweredPhone(await createAccount(['Shopwell'])));
  // (10 + 40 + 75 + 100 + 75 + 75) / 6
  await findScore(app, 63);

  await app.press('Change your Shopwell password');
  await app.press('Mark as handled');

  // (40 + 75 + 75 + 100 + 75 + 75) / 6
  expect(await findScore(app, 73)).toBeOnTheScreen();
});

test('a managed profile’s breach does not affect the owner', async () => {
  const account = await createAccount([]);
  const address = `${randomUUID()}@example.com`;
  const { emailIds } = await createProfile(account, 'Nan', [address], { managed: true });
  await checkEmails(account, emailIds);
  const app = await renderApp(await createAnsweredPhone(account));

  await app.openTab('Check-up');

  await findScore(app, 79);
  expect(await findAreaCard(app, 'Data breaches')).toHaveTextContent(/Good/);
});

test('a score without the account’s alerts is flagged and not recorded', async () => {
  const phone = await createAnsweredPhone(await createAccount([]));
  phone.network.setConnected(false);
  const app = await renderApp(phone);

  await app.openTab('Check-up');

  expect(await app.findByText('Breach results didn’t load')).toBeOnTheScreen();
  expect((await openDatabase(phone)).getAll(scoreHistoryCollection)).toEqual([]);
});
