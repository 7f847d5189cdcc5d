import { waitFor } from '@testing-library/react-native';
import { createWatchedAccount } from '../../support/breachSetup';
import { renderSignedInApp, setUpServer } from '../../support/setUpServer';

const getServer = setUpServer();

/** Lets a watched account's yearly plan end, and signs in again because its session has too. */
async function launchAfterLapse(address: string) {
  const server = getServer();
  await createWatchedAccount(server, address);
  await server.console.post('/clock', { days: '370' });
  return renderSignedInApp(server, await server.signIn(address));
}

test('Home says that Watch has stopped, until the notice is dismissed', async () => {
  const app = await launchAfterLapse('notice@example.com');
  await app.findByText('Watch has stopped for Sam');

  await app.press('Dismiss');

  await waitFor(() => expect(app.queryByText('Watch has stopped for Sam')).toBeNull());
});

test('alerts stay readable after the plan ends', async () => {
  const app = await launchAfterLapse('kept@example.com');

  await app.press('Alerts');

  expect(await app.findByText('Thistle & Thread')).toBeOnTheScreen();
});

test('consent can still be withdrawn after the plan ends', async () => {
  const app = await launchAfterLapse('withdraw@example.com');
  await app.press('Watch is off');

  await app.press('Watch my emails', 'switch');
  await app.press('Turn off');

  await waitFor(() => expect(app.queryByRole('switch')).toBeNull());
});
