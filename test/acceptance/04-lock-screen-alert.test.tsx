import { waitFor } from '@testing-library/react-native';
import { createAccountWithEmail } from '../support/breachSetup';
import { renderApp } from '../support/renderApp';
import { renderSignedInApp, setUpServer } from '../support/setUpServer';

const getServer = setUpServer();

/** Turns Watch on in the app, closes the app, lists a new breach and runs the daily job. */
async function findBreachWhileClosed(address: string) {
  const server = getServer();
  const account = await createAccountWithEmail(server, address);
  await server.console.post('/plans', { email: address });
  const app = await renderSignedInApp(server, account);
  await app.press('Watch is off');
  await app.press('Watch my emails', 'switch');
  await app.press('I agree', 'checkbox');
  await app.press('Turn on Watch');
  await app.findByText('Watch is on');
  await waitFor(async () =>
    expect(await app.phone.keyValueStore.getAllKeys()).toContain(
      'pushRegistration/pushRegistration',
    ),
  );
  app.unmount();

  await server.console.post('/clock', { days: '1' });
  await server.console.post('/breaches', {
    email: address,
    title: 'Marlow Pet Supplies',
    dataClasses: 'Email addresses, Passwords',
  });
  await server.console.post('/jobs', { name: 'watch-daily' });
  return app.phone;
}

test('the daily job sends the phone one push that reveals nothing', async () => {
  const { notifications } = await findBreachWhileClosed('clean-push@example.com');

  const { platform, value: token } = notifications.pushToken;
  const pushes: { token: string }[] = await getServer().console.get('/pushes');

  expect(pushes.filter((push) => push.token === token)).toEqual([
    { platform, token, text: 'New security alert — open the app' },
  ]);
});

test('tapping the push launches the inbox, with the breach and its data classes', async () => {
  const phone = await findBreachWhileClosed('clean-tap@example.com');

  phone.notifications.emitTap({ kind: 'push' });
  const app = await renderApp(phone);

  expect(await app.findByRole('heading', { name: 'Alerts' })).toBeOnTheScreen();
  expect(await app.findByRole('button', { name: 'Marlow Pet Supplies' })).toHaveTextContent(
    /Passwords.*Email addresses/,
  );
});
