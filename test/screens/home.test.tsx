import { waitFor } from '@testing-library/react-native';
import { checkEmails, createCheckedAccount, createProfile } from '../support/breachSetup';
import { renderApp } from '../support/renderApp';
import { renderSignedInApp, setUpServer } from '../support/setUpServer';

const getServer = setUpServer();

/** Returns a phone that has cached the overview of a user with one profile, Sam, and is closed. */
async function createUsedPhone(email) {
  const account = await getServer().signIn(email);
  await account.api.PUT('/profiles/{profileId}', {
    params: { path: { profileId: crypto.randomUUID() } },
    body: { displayName: 'Sam', isAdult: true, managed: false },
  });
  const app = await renderSignedInApp(getServer(), account);
  await waitFor(() =>
    expect(app.phone.keyValueStore.values.has('serverCache/overview')).toBe(true),
  );
  app.unmount();
  return app.phone;
}

test('Home shows cached data before the server replies', async () => {
  const phone = await createUsedPhone('cached@example.com');
  phone.fetch = () => new Promise(() => undefined);

  const app = await renderApp(phone);

  expect(app.getByRole('button', { name: /^Profiles/ })).toHaveTextContent(/Sam/);
});

test('opening the app records the open, reads the overview and sends nothing else', async () => {
  const phone = await createUsedPhone('two-requests@example.com');
  phone.requests.length = 0;

  await renderApp(phone);

  await waitFor(() => expect(phone.requests.at(-1)?.url).toMatch(/overview$/));
  expect(phone.requests.map(({ url }) => new URL(url).pathname)).toEqual([
    '/session/app-open',
    '/overview',
  ]);
});

test('Home says when the phone is offline', async () => {
  const phone = await createUsedPhone('offline-home@example.com');
  phone.network.setConnected(false);

  const app = await renderApp(phone);

  expect(await app.findByText('You’re offline')).toBeOnTheScreen();
});

test('Home leads to the unhandled alerts of a managed profile', async () => {
  const account = await createCheckedAccount(getServer(), 'carer@example.com');
  const nan = await createProfile(account, 'Nan', ['varied-nan@example.com'], { managed: true });
  await checkEmails(account, nan.emailIds);
  const app = await renderSignedInApp(getServer(), account);

  await app.press('Nan has 9 breaches to deal with');

  expect(await app.findByRole('tab', { name: 'To do (9)' })).toBeOnTheScreen();
});

test('159 is two taps from Home', async () => {
  const app = await renderApp();

  await app.openTab('Scam help');
  await app.press('Call 159');

  expect(app.phone.links.openedUrls).toEqual(['tel:159']);
});
