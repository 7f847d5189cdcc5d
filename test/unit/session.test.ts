import { StandInKeyValueStore, StandInSecureStore } from '../../dev/standIns/storage';
import { accountCollection } from '../../src/features/session/account';
import { Session } from '../../src/features/session/Session';
import { LocalDatabase } from '../../src/storage/LocalDatabase';

async function openSession(token: string) {
  const clock = { getNow: () => new Date() };
  const database = await LocalDatabase.open(new StandInKeyValueStore(), clock, [accountCollection]);
  const services = { apiUrl: 'http://api.invalid', secureStore: new StandInSecureStore() };
  const session = await Session.open(services, database);
  await session.saveToken(token);
  return session;
}

test('a renewal replaces the token', async () => {
  const session = await openSession('old');

  await session.renewToken('old', 'renewed');

  expect(session.token).toBe('renewed');
});

test('signing out while a renewal is being stored leaves no token', async () => {
  const session = await openSession('old');

  await Promise.all([session.renewToken('old', 'renewed'), session.deleteToken()]);

  expect(session.token).toBeNull();
});

test('a renewal of an earlier session does not replace the current one', async () => {
  const session = await openSession('current');

  await session.renewToken('earlier', 'renewed');

  expect(session.token).toBe('current');
});
