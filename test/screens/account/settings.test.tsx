import { waitFor } from '@testing-library/react-native';
import { preferencesCollection } from '../../../src/features/preferences/preferences';
import { createPhone, openDatabase, renderApp } from '../../support/renderApp';
import { renderSignedInApp, setUpServer } from '../../support/setUpServer';

const getServer = setUpServer();

async function openSettings(email) {
  const account = await getServer().signIn(email);
  const app = await renderSignedInApp(getServer(), account);
  await waitFor(() =>
    expect(app.phone.keyValueStore.values.has('serverCache/overview')).toBe(true),
  );
  await app.press('Settings');
  return { app, account };
}

async function getOverviewStatus(account) {
  return (await account.api.GET('/overview')).response.status;
}

async function signOutAndKeep(app) {
  await app.press('Sign out');
  await app.press('Sign out and keep them');
  await app.findByText('You’re signed out');
}

test('signing out revokes the session', async () => {
  const { app, account } = await openSettings('revoke@example.com');

  await signOutAndKeep(app);

  expect(await getOverviewStatus(account)).toBe(401);
});

test('signing out clears the server cache', async () => {
  const { app } = await openSettings('cache@example.com');

  await signOutAndKeep(app);

  expect(app.phone.keyValueStore.values.has('serverCache/overview')).toBe(false);
});

test('signing out keeps the vault key', async () => {
  const { app } = await openSettings('keep@example.com');
  await app.phone.secureStore.setItem('vaultKey', 'key');

  await signOutAndKeep(app);

  expect(await app.phone.secureStore.getItem('vaultKey')).toBe('key');
});

test('signing out and erasing leaves nothing on the phone', async () => {
  const { app } = await openSettings('erase@example.com');
  await app.phone.secureStore.setItem('vaultKey', 'key');

  await app.press('Sign out');
  await app.press('Sign out and erase them');
  await app.press('Erase everything');

  await app.findByText('You’re signed out');
  expect([...app.phone.keyValueStore.values, ...app.phone.secureStore.values]).toEqual([]);
});

test('signs other phones out', async () => {
  const otherPhone = await getServer().signIn('two-phones@example.com');
  const { app } = await openSettings('two-phones@example.com');

  await app.press('Sign out of other phones');
  await app.press('Sign them out');

  await app.findByText('Other phones are signed out');
  expect(await getOverviewStatus(otherPhone)).toBe(401);
});

test('changes the sign-in address with a code sent to the new one', async () => {
  const { app, account } = await openSettings('old@example.com');
  await app.press('Change sign-in address');
  await app.fill('New email address', 'New@Example.com');
  await app.press('Email me a code');
  await app.findByLabelText('Six-digit code');

  await app.fill('Six-digit code', await getServer().console.getLatestCode('new@example.com'));

  await app.findByText('You now sign in as new@example.com');
  expect((await account.api.GET('/overview')).data.user.email).toBe('new@example.com');
});

test('exports the server’s data and the phone’s in one file', async () => {
  const { app } = await openSettings('export@example.com');

  await app.press('Export your data', 'link');

  await waitFor(() => expect(app.phone.documents.sharedFiles).toHaveLength(1));
  expect(app.phone.documents.sharedFiles[0].text).toMatch(/Appearance.*export@example\.com/s);
});

test('deleting the account ends its sessions', async () => {
  const { app, account } = await openSettings('delete@example.com');

  await app.press('Delete account');
  await app.press('Delete my account');
  await app.press('Delete account, keep them');

  await app.findByText('Your account has been deleted');
  expect(await getOverviewStatus(account)).toBe(401);
});

test('erases nothing when deleting the account fails', async () => {
  const { app } = await openSettings('delete-offline@example.com');
  await app.phone.secureStore.setItem('vaultKey', 'key');
  await app.press('Delete account');
  await app.press('Delete my account');
  await app.press('Delete account and erase them');
  app.phone.network.isConnected = false;

  await app.press('Erase everything');

  await app.findByText('You’re offline');
  expect(await app.phone.secureStore.getItem('vaultKey')).toBe('key');
});

test('saves the region without an account', async () => {
  const app = await renderApp();
  await app.press('Settings');

  await app.press('Where you live');
  await app.press('Scotland', 'radio');

  await waitFor(async () => {
    const [preferences] = (await openDatabase(app.phone)).getAll(preferencesCollection);
    expect(preferences.region).toBe('scotland');
  });
});

test('opens the Privacy table from Welcome', async () => {
  const app = await renderApp(createPhone(), { showsWelcome: true });

  await app.press(/What leaves your phone/);

  expect(await app.findByText('Have I Been Pwned')).toBeOnTheScreen();
});

test('erasing the phone deletes its copy of an export', async () => {
  const app = await renderApp();
  await app.press('Settings');
  await app.press('Export your data', 'link');
  await waitFor(() => expect(app.phone.documents.sharedFiles).toHaveLength(1));

  await app.press('Erase this phone’s data');
  await app.press('Erase everything');

  await waitFor(() => expect(app.phone.documents.sharedFiles).toEqual([]));
});

test('an action that fails on an ended session offers sign-in', async () => {
  const { app, account } = await openSettings('ended@example.com');
  await account.api.DELETE('/session');
  await app.press('Export your data', 'link');
  await app.findByText('Please sign in again');

  await app.press('Sign in');

  expect(await app.findByLabelText('Email address')).toBeOnTheScreen();
});

test('signing in again offers the address that another phone changed to', async () => {
  const { app, account } = await openSettings('before@example.com');
  const email = 'after@example.com';
  await account.api.POST('/account/email/code', { body: { email } });
  const code = await getServer().console.getLatestCode(email);
  await account.api.POST('/account/email/verify', { body: { email, code } });
  await app.reopen();
  await app.findByText(email);
  await account.api.DELETE('/session');
  await app.reopen();

  await app.press('Sign in again');

  expect(await app.findByDisplayValue(email)).toBeOnTheScreen();
});
