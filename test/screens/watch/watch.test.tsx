import { act, waitFor } from '@testing-library/react-native';
import {
  createAccountWithEmail,
  createProfile,
  createWatchedAccount,
  getOverview,
  setBreachTimeout,
} from '../../support/breachSetup';
import {
  createPhone,
  renderApp,
  storeSession,
  type Phone,
  type RunningApp,
} from '../../support/renderApp';
import { renderSignedInApp, setUpServer } from '../../support/setUpServer';
import type { TestAccount } from '../../support/TestServer';

const getServer = setUpServer();

afterEach(() => setBreachTimeout(getServer(), false));

async function createSubscriber(address: string) {
  const account = await createAccountWithEmail(getServer(), address);
  await getServer().console.post('/plans', { email: address });
  return account;
}

async function openWatch(account: TestAccount): Promise<RunningApp> {
  const app = await renderSignedInApp(getServer(), account);
  await app.press('Watch is');
  return app;
}

async function giveConsent(app: RunningApp, switchName: string): Promise<void> {
  await app.press(switchName, 'switch');
  await app.press(/checked every day$/, 'checkbox');
  await app.press('Turn on Watch');
}

async function launchWatched(address: string, permission: 'granted' | 'denied') {
  const phone = createPhone(getServer());
  phone.notifications.permission = permission;
  await storeSession(phone, await createWatchedAccount(getServer(), address));
  const app = await renderApp(phone);
  await app.findByText('Watch is active');
  return app;
}

function getPushTokenMethods({ requests }: Phone): string[] {
  return requests.filter(({ url }) => url.endsWith('/push-token')).map(({ method }) => method);
}

describe('consent', () => {
  test('is not recorded until the box is ticked', async () => {
    const account = await createSubscriber('unticked@example.com');
    const app = await openWatch(account);
    await app.press('Watch my emails', 'switch');

    await app.press('Turn on Watch');

    expect(await app.findByText('Tick the box to turn on Watch')).toBeOnTheScreen();
    expect((await getOverview(account)).profiles[0].watchConsent).toBe(false);
  });

  test('runs a check on screen', async () => {
    const app = await openWatch(await createSubscriber('varied-consent@example.com'));

    await giveConsent(app, 'Watch my emails');

    expect(await app.findByText('Found in 9 breaches · checked today')).toBeOnTheScreen();
  });

  test('stands when that check times out, which shows as “Can’t tell”', async () => {
    const app = await openWatch(await createSubscriber('outage@example.com'));
    await setBreachTimeout(getServer(), true);

    await giveConsent(app, 'Watch my emails');

    expect(await app.findByText(/^Can’t tell/)).toBeOnTheScreen();
    expect(app.getByText('Watch is on')).toBeOnTheScreen();
  });

  test('for a managed profile takes a seat and mails the address’s owner', async () => {
    const account = await createSubscriber('carer@example.com');
    const { profileId } = await createProfile(account, 'Nan', ['nan@example.com'], {
      managed: true,
    });
    await account.api.DELETE('/subscription/seats/{profileId}', {
      params: { path: { profileId } },
    });
    const app = await openWatch(account);

    await giveConsent(app, 'Watch Nan’s emails');

    expect(await app.findByText(/^Waiting for its owner/)).toBeOnTheScreen();
    expect(await getServer().console.getMail('nan@example.com')).toHaveLength(1);
  });

  test('says why a full plan cannot seat a managed profile', async () => {
    const account = await createAccountWithEmail(getServer(), 'single@example.com');
    await createProfile(account, 'Nan', ['unseated@example.com'], { managed: true });
    await getServer().console.post('/plans', { email: 'single@example.com', tier: 'single' });
    const app = await openWatch(account);

    await giveConsent(app, 'Watch Nan’s emails');

    expect(await app.findByText(/^Every place on your plan is taken/)).toBeOnTheScreen();
  });

  test('stays on when the server does not confirm its withdrawal', async () => {
    const app = await launchWatched('unconfirmed@example.com', 'denied');
    await app.press('Watch is active');
    act(() => app.phone.network.setConnected(false));

    await app.press('Watch my emails', 'switch');
    await app.press('Turn off');
    await app.press('OK');

    expect(await app.findByRole('switch', { name: 'Watch my emails' })).toBeChecked();
  });

  test('covers an email that is added later', async () => {
    const app = await openWatch(await createWatchedAccount(getServer(), 'later@example.com'));

    await app.press('Add an email');
    await app.fill('Email address', 'second@example.com');
    await app.press('This address is mine', 'checkbox');
    await app.press('Add email');

    expect(await app.findByRole('heading', { name: /^Found in/ })).toBeOnTheScreen();
    await waitFor(async () =>
      expect(await getServer().console.getMail('second@example.com')).toHaveLength(1),
    );
  });
});

describe('setting people up', () => {
  async function addEmailAndConsent(app: RunningApp, address: string): Promise<void> {
    await app.fill('Email address', address);
    await app.press('This address is mine', 'checkbox');
    await app.press('Add and continue');
    await app.press(/checked every day$/, 'checkbox');
    await app.press('Turn on Watch');
    await app.press('Done');
  }

  test('a subscriber with no profile is led through to an active Watch', async () => {
    const account = await getServer().signIn('newcomer@example.com');
    await getServer().console.post('/plans', { email: 'newcomer@example.com' });
    const app = await openWatch(account);

    await app.press('Watch my emails');
    await app.fill('Name', 'Sam');
    await app.press('Save profile');
    await addEmailAndConsent(app, 'newcomer@example.com');

    expect(await app.findByRole('heading', { name: 'Watch is active' })).toBeOnTheScreen();
  });

  test('an organiser adds a relative and returns to Watch', async () => {
    const app = await openWatch(await createWatchedAccount(getServer(), 'parent@example.com'));

    await app.press('Add someone you look after');
    await app.fill('Name', 'Nan');
    await app.press('They’ve agreed', 'checkbox');
    await app.press('Save profile');
    await addEmailAndConsent(app, 'relative@example.com');

    expect(await app.findByRole('switch', { name: 'Watch Nan’s emails' })).toBeChecked();
  });

  test('the switch of a profile with no email asks for one first', async () => {
    const account = await createSubscriber('no-email@example.com');
    await createProfile(account, 'Nan', [], { managed: true });
    const app = await openWatch(account);

    await app.press('Watch Nan’s emails', 'switch');

    expect(await app.findByRole('heading', { name: 'Add an email' })).toBeOnTheScreen();
  });
});

describe('notifications', () => {
  test('a denied permission shows a banner while Watch stays active', async () => {
    const app = await launchWatched('denied@example.com', 'denied');

    expect(await app.findByText('Notifications are off')).toBeOnTheScreen();
  });

  test('an unchanged push token is not sent again at launch', async () => {
    const { phone, unmount } = await launchWatched('relaunch@example.com', 'granted');
    await waitFor(async () =>
      expect(await phone.keyValueStore.getAllKeys()).toContain('pushRegistration/pushRegistration'),
    );
    unmount();
    phone.requests.length = 0;

    const app = await renderApp(phone);
    await waitFor(() => expect(phone.requests).toHaveLength(2));
    await app.press('Alerts');

    expect(getPushTokenMethods(phone)).toEqual([]);
  });

  test('withdrawing consent removes the push token', async () => {
    const app = await launchWatched('withdraw@example.com', 'granted');
    await app.press('Watch is active');

    await app.press('Watch my emails', 'switch');
    await app.press('Turn off');

    await waitFor(() => expect(getPushTokenMethods(app.phone)).toEqual(['PUT', 'DELETE']));
  });

  test('revoking the permission removes the push token', async () => {
    const app = await launchWatched('revoke@example.com', 'granted');
    await waitFor(() => expect(getPushTokenMethods(app.phone)).toEqual(['PUT']));

    app.phone.notifications.permission = 'denied';
    await app.reopen();

    await waitFor(() => expect(getPushTokenMethods(app.phone)).toEqual(['PUT', 'DELETE']));
  });
});
