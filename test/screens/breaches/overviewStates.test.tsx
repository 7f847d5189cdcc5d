import { act, waitFor } from '@testing-library/react-native';
import { createAccountWithEmail, revokeSession } from '../../support/breachSetup';
import { createPhone, renderApp, storeSession } from '../../support/renderApp';
import { renderSignedInApp, setUpServer } from '../../support/setUpServer';

const getServer = setUpServer();

async function createSignedInPhone(address: string) {
  const account = await createAccountWithEmail(getServer(), address);
  const phone = createPhone(getServer());
  await storeSession(phone, account);
  return { account, phone };
}

async function launchWithOverview(address: string) {
  const account = await createAccountWithEmail(getServer(), address);
  const app = await renderSignedInApp(getServer(), account);
  await waitFor(() =>
    expect(app.getByRole('button', { name: /^Profiles/ })).toHaveTextContent(/Sam/),
  );
  return { account, app };
}

describe('an empty inbox', () => {
  test('says that the session has expired', async () => {
    const { account, app } = await launchWithOverview('expired-inbox@example.com');
    await revokeSession(account);
    await app.reopen();

    await app.press('Alerts');

    expect(await app.findByText('Please sign in again')).toBeOnTheScreen();
  });

  test('is not shown while the alert of a tapped push is loading', async () => {
    const { app } = await launchWithOverview('tapped@example.com');
    const { phone, unmount } = app;
    unmount();
    phone.fetch = () => new Promise(() => undefined);
    const relaunchedApp = await renderApp(phone);

    act(() => phone.notifications.emitTap({ kind: 'push' }));

    expect(await relaunchedApp.findByRole('progressbar', { name: 'Loading' })).toBeOnTheScreen();
    expect(relaunchedApp.queryByText('No alerts')).toBeNull();
  });
});

describe('without a cached overview', () => {
  test('the overview is read again if its first request began before the open was recorded', async () => {
    const { phone } = await createSignedInPhone('first-launch@example.com');
    const sendRequest = phone.fetch;
    let overviewRequestCount = 0;
    phone.fetch = (request, options) =>
      request.url.endsWith('/overview') && ++overviewRequestCount === 1
        ? new Promise(() => undefined)
        : sendRequest(request, options);

    const app = await renderApp(phone);

    expect(await app.findByText('Watch is off')).toBeOnTheScreen();
  });

  test('an expired session is not shown as “Watch is off”', async () => {
    const { account, phone } = await createSignedInPhone('expired-watch@example.com');
    await revokeSession(account);

    const app = await renderApp(phone);

    await app.findByText('Please sign in again');
    expect(app.queryByText('Watch is off')).toBeNull();
  });

  test('Plan asks an expired session to sign in before it offers a plan', async () => {
    const { account, phone } = await createSignedInPhone('expired-plan@example.com');
    await revokeSession(account);
    const app = await renderApp(phone);

    await app.press('Plan');

    expect(await app.findByRole('heading', { name: 'Please sign in again' })).toBeOnTheScreen();
  });

  test('Plan shows a skeleton while the overview loads', async () => {
    const { phone } = await createSignedInPhone('loading-plan@example.com');
    phone.fetch = () => new Promise(() => undefined);
    const app = await renderApp(phone);

    await app.press('Plan');

    expect(await app.findByRole('progressbar', { name: 'Loading' })).toBeOnTheScreen();
    expect(app.queryByRole('button', { name: /^Subscribe/ })).toBeNull();
  });

  test('Plan loads when a failed request is retried', async () => {
    const { phone } = await createSignedInPhone('retry-plan@example.com');
    phone.network.setConnected(false);
    const app = await renderApp(phone);
    await app.press('Plan');
    await app.findByRole('heading', { name: 'You’re offline' });
    // Without an event, so that only the retry reloads the overview.
    phone.network.isConnected = true;

    await app.press('Try again');

    expect(await app.findByRole('button', { name: /^Subscribe/ })).toBeOnTheScreen();
  });
});
