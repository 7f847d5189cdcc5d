import { waitFor } from '@testing-library/react-native';
import {
  checkEmails,
  createCheckedAccount,
  createProfile,
  createWatchedAccount,
  getOverview,
} from '../../support/breachSetup';
import { renderApp } from '../../support/renderApp';
import { renderSignedInApp, setUpServer } from '../../support/setUpServer';
import type { TestAccount } from '../../support/TestServer';

const getServer = setUpServer();

const BREACH_TITLE = 'Thistle & Thread';

async function openInbox(account: TestAccount) {
  const app = await renderSignedInApp(getServer(), account);
  await app.press('Alerts');
  await app.findAllByText(BREACH_TITLE);
  return app;
}

async function getStates(account: TestAccount): Promise<string[]> {
  return (await getOverview(account)).alerts.map(({ state }) => state);
}

describe('the inbox', () => {
  test('opens the alert that was pressed, with both of its dates', async () => {
    const app = await openInbox(await createCheckedAccount(getServer(), 'varied-open@example.com'));

    await app.press('Tickethall');

    expect(await app.findByRole('heading', { name: 'Tickethall' })).toBeOnTheScreen();
    expect(app.getByText('18 May 2024')).toBeOnTheScreen();
    expect(app.getByText(/^2[67] Jun 2024$/)).toBeOnTheScreen();
  });

  test('explains a breach that no single website suffered', async () => {
    const account = await createCheckedAccount(getServer(), 'varied-origin@example.com');
    const app = await openInbox(account);

    await app.press('Stealer Logs');

    expect(await app.findByText('Taken from an infected device')).toBeOnTheScreen();
  });

  test('an opened alert is no longer new', async () => {
    const account = await createCheckedAccount(getServer(), 'seen@example.com');
    const app = await openInbox(account);

    await app.press(BREACH_TITLE);

    await waitFor(async () => expect(await getStates(account)).toContain('seen'));
  });

  test('a handled alert moves to Handled', async () => {
    const app = await openInbox(await createCheckedAccount(getServer(), 'handled@example.com'));
    await app.press(BREACH_TITLE);

    await app.press('Mark as handled');
    await app.openTab('Handled');

    expect(await app.findByRole('button', { name: BREACH_TITLE })).toHaveTextContent(/Handled/);
  });

  test('marking all as handled can be undone', async () => {
    const app = await openInbox(await createCheckedAccount(getServer(), 'varied-undo@example.com'));
    await app.press('Mark all as handled');
    await app.findByText('Nothing to do');

    await app.press('Undo');

    expect(await app.findByRole('tab', { name: 'To do (9)' })).toBeOnTheScreen();
  });

  test('a deleted alert leaves the inbox', async () => {
    const app = await openInbox(
      await createCheckedAccount(getServer(), 'varied-delete@example.com'),
    );
    await app.press(BREACH_TITLE);

    await app.press('Delete alert');
    await app.press('Delete');

    await app.findByRole('tab', { name: 'To do (8)' });
    expect(app.queryByText(BREACH_TITLE)).toBeNull();
  });

  test('can show one person’s alerts', async () => {
    const account = await createCheckedAccount(getServer(), 'filter@example.com');
    const nan = await createProfile(account, 'Nan', ['nan@example.com'], { managed: true });
    await checkEmails(account, nan.emailIds);
    const app = await openInbox(account);

    await app.press('Nan', 'radio');

    expect(app.getByRole('button', { name: BREACH_TITLE })).toHaveTextContent(/nan@example.com/);
  });

  test('is readable after an offline launch', async () => {
    const { phone, unmount } = await openInbox(
      await createCheckedAccount(getServer(), 'cache@example.com'),
    );
    unmount();
    phone.network.setConnected(false);
    const app = await renderApp(phone);

    await app.press('Alerts');
    await app.press(BREACH_TITLE);

    expect(await app.findByText(`Change your ${BREACH_TITLE} password`)).toBeOnTheScreen();
  });
});

describe('the response pack', () => {
  test('is not shown or advertised without a plan', async () => {
    const app = await openInbox(await createCheckedAccount(getServer(), 'free@example.com'));

    await app.press(BREACH_TITLE);

    await app.findByText('Change your email password');
    expect(app.queryByRole('checkbox')).toBeNull();
    expect(app.queryByText(/\bplan\b/i)).toBeNull();
  });

  test('keeps a tick after the alert is reopened', async () => {
    const app = await openInbox(await createWatchedAccount(getServer(), 'tick@example.com'));
    await app.press(BREACH_TITLE);

    await app.press('Done: Turn on two-step login', 'checkbox');
    await app.press('Back');
    await app.press(BREACH_TITLE);

    expect(
      await app.findByRole('checkbox', { name: 'Done: Turn on two-step login' }),
    ).toBeChecked();
  });

  test('opens a step’s guide', async () => {
    const app = await openInbox(await createWatchedAccount(getServer(), 'guide@example.com'));
    await app.press(BREACH_TITLE);

    await app.press(`Change your ${BREACH_TITLE} password`);

    expect(await app.findByText('Change a leaked password')).toBeOnTheScreen();
  });

  test('exports the edited letter as escaped text', async () => {
    const app = await openInbox(await createWatchedAccount(getServer(), 'letter@example.com'));
    await app.press(BREACH_TITLE);
    await app.press('Ask what they held');
    await app.fill('Your letter', 'Dear <b>Thistle</b>');
    await app.press('Back');
    await app.press('Ask what they held');

    await app.press('Export as PDF');

    await waitFor(() => expect(app.phone.documents.sharedPdfs).toHaveLength(1));
    expect(app.phone.documents.sharedPdfs[0].html).toContain('Dear &lt;b&gt;Thistle&lt;/b&gt;');
  });
});
