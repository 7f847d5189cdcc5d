import { setTimeout as sleep } from 'node:timers/promises';
import { unwrapResponse } from '../src/api/client';
import { DevConsole, type DevAccount } from './DevConsole';
import { addMember, addProfile, createPerson, shareScore } from './householdSetup';
import { SAMPLE_EMAIL, SAMPLE_HOUSEHOLD_KEYS } from './sampleLogin';

const STARTUP_ATTEMPT_COUNT = 120;
const STARTUP_POLL_INTERVAL_MS = 500;

const MEMBERS = [
  { name: 'Alex', isAdult: true, score: 73 },
  { name: 'Jo', isAdult: true },
  { name: 'Kit', isAdult: false },
];

async function watchAddress({ api }: DevAccount, profileId: string, address: string) {
  const params = { path: { profileId } };
  const email = await unwrapResponse(
    api.POST('/profiles/{profileId}/emails', { params, body: { address } }),
  );
  await unwrapResponse(
    api.PUT('/profiles/{profileId}/watch-consent', { params, body: { granted: true } }),
  );
  await unwrapResponse(
    api.POST('/emails/{emailId}/checks', { params: { path: { emailId: email.id } } }),
  );
}

/** Gives SAMPLE_EMAIL a plan, a household and alerts, unless an earlier run has. */
export async function createSampleHousehold(
  devConsole: DevConsole,
  apiUrl: string,
): Promise<DevAccount> {
  const account = await devConsole.signIn(apiUrl, SAMPLE_EMAIL);
  await devConsole.post('/plans', { email: SAMPLE_EMAIL, tier: 'household' });
  if ((await unwrapResponse(account.api.GET('/overview'))).profiles.length > 0) {
    return account;
  }

  const organiser = await createPerson(account, 'Sam');
  await organiser.secureStore.setItem('householdKeys', SAMPLE_HOUSEHOLD_KEYS);
  await watchAddress(account, organiser.profileId, SAMPLE_EMAIL);
  for (const { name, isAdult, score } of MEMBERS) {
    const memberAccount = await devConsole.signIn(apiUrl, `demo.${name.toLowerCase()}@example.com`);
    const member = await createPerson(memberAccount, name, isAdult);
    await addMember(organiser, member);
    if (score !== undefined) {
      await shareScore(member, score);
    }
  }
  await watchAddress(
    account,
    await addProfile(account, 'Nan', { managed: true }),
    'nan@example.com',
  );
  return account;
}

/** Waits for the dev server, then creates the sample household and prints its login. */
export async function announceSampleHousehold(apiUrl: string, consoleUrl: string): Promise<void> {
  const devConsole = new DevConsole(consoleUrl);
  for (let attempt = 0; attempt < STARTUP_ATTEMPT_COUNT; attempt += 1) {
    // An unreferenced timer lets this process exit when the server fails to start.
    await sleep(STARTUP_POLL_INTERVAL_MS, undefined, { ref: false });
    const isReady = await fetch(`${apiUrl}/ready`).then(
      ({ ok }) => ok,
      () => false,
    );
    if (isReady) {
      await createSampleHousehold(devConsole, apiUrl);
      console.log(`Sign in as ${SAMPLE_EMAIL} to see a sample household. Its code prints here.`);
      return;
    }
  }
}
