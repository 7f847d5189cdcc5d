import { act } from '@testing-library/react-native';
import {
  checkEmails,
  createAccountWithEmail,
  getOverview,
  revokeSession,
  setBreachTimeout,
} from '../../support/breachSetup';
import { createPhone, renderApp, storeSession, type RunningApp } from '../../support/renderApp';
import { renderSignedInApp, setUpServer } from '../../support/setUpServer';

const getServer = setUpServer();

afterEach(() => setBreachTimeout(getServer(), false));

async function openPanel(app: RunningApp): Promise<RunningApp> {
  await app.openTab('Check');
  await app.openTab('Email breach');
  return app;
}

async function launchAtPanel(address: string) {
  const account = await createAccountWithEmail(getServer(), address);
  const app = await openPanel(await renderSignedInApp(getServer(), account));
  await app.findByText('Not checked yet');
  return { account, app };
}

test('a new user is led from the Check tab through a profile to their first result', async () => {
  const account = await getServer().signIn('first@example.com');
  const app = await openPanel(await renderSignedInApp(getServer(), account));

  await app.press('Add an email');
  await app.fill('Name', 'Sam');
  await app.press('Save profile');
  await app.press('This address is mine', 'checkbox');
  await app.press('Add and check');

  expect(await app.findByRole('heading', { name: /^Found in/ })).toBeOnTheScreen();
});

test('adding back a checked address says why there is no result', async () => {
  const account = await createAccountWithEmail(getServer(), 'again@example.com');
  await checkEmails(account, account.emailIds);
  const path = { emailId: account.emailIds[0] };
  await account.api.DELETE('/emails/{emailId}', { params: { path } });
  const app = await openPanel(await renderSignedInApp(getServer(), account));

  await app.press('Add an email');
  await app.press('This address is mine', 'checkbox');
  await app.press('Add and check');

  expect(await app.findByText(/^This address had its free check/)).toBeOnTheScreen();
});

test('a provider timeout gives “Can’t tell”, and the retry is still free', async () => {
  const { app } = await launchAtPanel('timeout@example.com');
  await setBreachTimeout(getServer(), true);
  await app.press('Check for breaches');
  await app.findByRole('heading', { name: 'Can’t tell' });

  await setBreachTimeout(getServer(), false);
  await app.press('Try again');

  expect(await app.findByRole('heading', { name: /^Found in/ })).toBeOnTheScreen();
});

test('offline, a check says so and offers a retry', async () => {
  const { app } = await launchAtPanel('offline@example.com');
  act(() => app.phone.network.setConnected(false));

  await app.press('Check for breaches');

  expect(await app.findByRole('heading', { name: 'You’re offline' })).toBeOnTheScreen();
  expect(app.getByRole('button', { name: 'Try again' })).toBeOnTheScreen();
});

test('a check whose session has ended asks for sign-in', async () => {
  const { app, account } = await launchAtPanel('ended@example.com');
  await revokeSession(account);
  await app.press('Check for breaches');

  await app.press('Sign in');

  expect(await app.findByRole('button', { name: 'Email me a code' })).toBeOnTheScreen();
});

test('a check that the server has already run shows its results', async () => {
  const { app, account } = await launchAtPanel('lost-reply@example.com');
  await checkEmails(account, account.emailIds);

  await app.press('Check for breaches');

  expect(await app.findByRole('heading', { name: /^Found in/ })).toBeOnTheScreen();
});

test('a check whose results cannot be fetched shows no verdict', async () => {
  const phone = createPhone(getServer());
  await storeSession(phone, await createAccountWithEmail(getServer(), 'cut-off@example.com'));
  const sendRequest = phone.fetch;
  phone.fetch = async (request, options) => {
    const response = await sendRequest(request, options);
    phone.network.isConnected &&= !request.url.endsWith('/checks');
    return response;
  };
  const app = await openPanel(await renderApp(phone));

  await app.press('Check for breaches');

  expect(await app.findByRole('heading', { name: 'You’re offline' })).toBeOnTheScreen();
});

test('deleting every alert does not turn the result into an all-clear', async () => {
  const account = await createAccountWithEmail(getServer(), 'varied-deleted@example.com');
  await checkEmails(account, account.emailIds);
  for (const { id: alertId } of (await getOverview(account)).alerts) {
    await account.api.DELETE('/alerts/{alertId}', { params: { path: { alertId } } });
  }
  const app = await openPanel(await renderSignedInApp(getServer(), account));

  await app.press('varied-deleted@example.com');

  expect(await app.findByRole('heading', { name: 'Found in 9 breaches' })).toBeOnTheScreen();
  expect(app.getByText(/^Deleting an alert doesn’t/)).toBeOnTheScreen();
  expect(app.getByText(/^9 breaches aren’t listed/)).toBeOnTheScreen();
});

test('200 breaches mount only the first rows', async () => {
  const { app } = await launchAtPanel('many@example.com');

  await app.press('Check for breaches');

  await app.findByRole('heading', { name: 'Found in 200 breaches' });
  expect(app.getAllByText('New').length).toBeLessThan(50);
});
