import { waitFor } from '@testing-library/react-native';
import { profileCollection } from '../../../src/features/profiles/localProfile';
import { createPhone, openDatabase, renderApp, storeSession } from '../../support/renderApp';
import { renderSignedInApp, setUpServer } from '../../support/setUpServer';

const getServer = setUpServer();
const KEPT_PROFILE = {
  id: 'own',
  displayName: 'Pat',
  isAdult: true,
  createdAt: '2027-01-04T09:00:00Z',
};

async function requestCode(app, email) {
  await app.fill('Email address', email);
  await app.press('Email me a code');
  await app.findByLabelText('Six-digit code');
  return getServer().console.getLatestCode(email.trim().toLowerCase());
}

async function renderWelcome() {
  return renderApp(createPhone(getServer()), { showsWelcome: true });
}

/** Signs `email` in on a phone where `previousEmail` kept a profile and then signed out. */
async function signInAfter(previousEmail, email) {
  const phone = createPhone(getServer());
  await storeSession(phone, await getServer().signIn(previousEmail));
  await (await openDatabase(phone)).put(profileCollection, KEPT_PROFILE);
  await phone.secureStore.setItem('householdKeys', '{}');
  const app = await renderApp(phone);
  await app.press('Settings');
  await app.press('Sign out');
  await app.press('Sign out and keep them');
  await app.findByText('You’re signed out');
  await app.press('Settings');
  await app.press('Sign in or create an account');
  await app.fill('Six-digit code', await requestCode(app, email));
  return app;
}

test('signs in with an address and a code as they were pasted', async () => {
  const app = await renderWelcome();
  const code = await requestCode(app, ' Sam@Example.com ');

  await app.fill('Six-digit code', `${code.slice(0, 3)} ${code.slice(3)}`);

  expect(await app.findByText('Quick actions')).toBeOnTheScreen();
});

test('refuses a wrong code with a message beside the field', async () => {
  const app = await renderWelcome();
  const code = await requestCode(app, 'wrong-code@example.com');

  await app.fill('Six-digit code', code === '000000' ? '111111' : '000000');

  expect(await app.findByText(/That code isn’t right/)).toBeOnTheScreen();
});

test('retries a code request after being offline', async () => {
  const app = await renderWelcome();
  app.phone.network.setConnected(false);
  await app.fill('Email address', 'offline@example.com');
  await app.press('Email me a code');
  await app.findByText('You’re offline');

  app.phone.network.setConnected(true);
  await app.press('Try again');

  expect(await app.findByLabelText('Six-digit code')).toBeOnTheScreen();
});

test('asks for sign-in when the session is revoked, and keeps the vault key', async () => {
  const app = await renderSignedInApp(getServer(), await getServer().signIn('revoked@example.com'));
  await app.phone.secureStore.setItem('vaultKey', 'key');
  const otherPhone = await getServer().signIn('revoked@example.com');
  await otherPhone.api.DELETE('/other-sessions');

  await app.reopen();

  expect(await app.findByText('Please sign in again')).toBeOnTheScreen();
  expect([...app.phone.secureStore.values.keys()]).toEqual(['vaultKey']);
});

test('uploads none of the previous user’s profiles when someone else keeps them', async () => {
  const app = await signInAfter('first@example.com', 'second@example.com');

  await app.press('Keep them and sign in');

  await app.findByText('Signed in');
  expect(app.phone.requests.filter(({ url }) => url.includes('/profiles'))).toEqual([]);
});

test('drops the household keys when someone else signs in', async () => {
  const app = await signInAfter('third@example.com', 'fourth@example.com');

  await app.press('Keep them and sign in');

  await app.findByText('Signed in');
  expect(await app.phone.secureStore.getItem('householdKeys')).toBeNull();
});

test('erases the previous user’s records when asked to', async () => {
  const app = await signInAfter('fifth@example.com', 'sixth@example.com');

  await app.press('Erase them and sign in');
  await app.press('Erase everything');

  await waitFor(() => expect(app.phone.keyValueStore.values.has('profiles/own')).toBe(false));
});

test('does not call the user’s own records someone else’s after their account was deleted', async () => {
  const account = await getServer().signIn('returning@example.com');
  await account.api.DELETE('/account');
  const app = await renderSignedInApp(getServer(), account);
  await app.press('Settings');
  await app.press('Sign in again');

  await app.fill('Six-digit code', await requestCode(app, 'returning@example.com'));

  expect(await app.findByText('Signed in')).toBeOnTheScreen();
});
