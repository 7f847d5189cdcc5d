import { createWatchedAccount, getOverview } from '../support/breachSetup';
import { createPhone, renderApp, storeSession } from '../support/renderApp';
import { setUpServer } from '../support/setUpServer';

const getServer = setUpServer();

/** Creates a watched account, lets 45 days pass without an open, and runs the daily job. */
async function createInactiveAccount(address: string) {
  const server = getServer();
  const account = await createWatchedAccount(server, address);
  const lookups = await server.console.get(`/lookups?email=${address}`);
  const { now } = await server.console.post('/clock', { days: '45' });
  await server.console.post('/jobs', { name: 'watch-daily' });
  return { account, lookupsBeforePause: lookups, now: new Date(now) };
}

test('after 45 days the daily job checks nothing, and Watch is paused', async () => {
  const { account, lookupsBeforePause } = await createInactiveAccount('away@example.com');

  const { watch } = await getOverview(account);

  expect(watch).toMatchObject({ state: 'paused', reason: 'inactive' });
  expect(await getServer().console.get('/lookups?email=away@example.com')).toEqual(
    lookupsBeforePause,
  );
});

test('opening the app makes Watch active again, and says that it had paused', async () => {
  const { account, now } = await createInactiveAccount('back@example.com');
  const phone = createPhone(getServer());
  phone.clock.setNow(now);
  await storeSession(phone, account);

  const app = await renderApp(phone);

  expect(await app.findByText('Watch is active')).toBeOnTheScreen();
  expect(app.getByText('Watch is back on')).toBeOnTheScreen();
  expect((await getOverview(account)).watch.state).toBe('active');
});
