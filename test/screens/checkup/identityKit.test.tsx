import { randomUUID } from 'node:crypto';
import { selectProfile, storeManagedProfile } from '../../support/checkup';
import { createPhone, renderApp, storeSession, type Phone } from '../../support/renderApp';
import { setUpServer } from '../../support/setUpServer';

const EXPERIAN_TICK = 'Done: Get your Experian report';

const getServer = setUpServer();

async function createSignedInPhone({ hasPlan }: { hasPlan: boolean }): Promise<Phone> {
  const email = `${randomUUID()}@example.com`;
  const phone = createPhone(getServer());
  await storeSession(phone, await getServer().signIn(email));
  if (hasPlan) {
    await getServer().console.post('/plans', { email });
  }
  return phone;
}

async function openKit(phone: Phone) {
  const app = await renderApp(phone);
  await app.openTab('Tools');
  await app.press('Identity exposure kit');
  return app;
}

test.each([
  ['an account', async () => createPhone()],
  ['a plan', () => createSignedInPhone({ hasPlan: false })],
])('without %s the kit shows a plan prompt and no steps', async (_, createTestPhone) => {
  const app = await openKit(await createTestPhone());

  expect(await app.findByRole('button', { name: 'See plans' })).toBeOnTheScreen();
  expect(app.queryByRole('checkbox')).toBeNull();
});

test('a plan that cannot be loaded gives a retry, not a plan prompt', async () => {
  const phone = await createSignedInPhone({ hasPlan: true });
  phone.network.setConnected(false);

  const app = await openKit(phone);

  expect(await app.findByRole('button', { name: 'Try again' })).toBeOnTheScreen();
  expect(app.queryByRole('button', { name: 'See plans' })).toBeNull();
});

test('Cifas is marked as a paid third party that pays no commission', async () => {
  const app = await openKit(await createSignedInPhone({ hasPlan: true }));

  await app.press('Consider Cifas');

  expect(
    await app.findByText('Cifas is a paid third-party service. Hearthwatch takes no commission.'),
  ).toBeOnTheScreen();
});

test('a step opens its statutory report', async () => {
  const app = await openKit(await createSignedInPhone({ hasPlan: true }));

  await app.press('Get your Experian report');
  await app.press('Open Experian');

  expect(app.phone.links.openedUrls).toEqual([
    'https://www.experian.co.uk/consumer/statutory-report.html',
  ]);
});

test('a tick is still shown after an offline restart', async () => {
  const phone = await createSignedInPhone({ hasPlan: true });
  const firstLaunch = await openKit(phone);
  await firstLaunch.press(EXPERIAN_TICK, 'checkbox');
  await firstLaunch.findByText('1 of 5 done');
  firstLaunch.unmount();
  phone.network.setConnected(false);

  const app = await openKit(phone);

  expect(await app.findByRole('checkbox', { name: EXPERIAN_TICK })).toBeChecked();
});

test('each profile has its own ticks', async () => {
  const phone = await createSignedInPhone({ hasPlan: true });
  await storeManagedProfile(phone);
  const app = await openKit(phone);
  await app.press(EXPERIAN_TICK, 'checkbox');
  await app.findByText('1 of 5 done');

  await selectProfile(app, 'Nan');

  expect(await app.findByRole('checkbox', { name: EXPERIAN_TICK })).not.toBeChecked();
});

test('a tick that fails to save is reported', async () => {
  const app = await openKit(await createSignedInPhone({ hasPlan: true }));
  app.phone.keyValueStore.isFull = true;

  await app.press(EXPERIAN_TICK, 'checkbox');

  expect(await app.findByText('That didn’t save')).toBeOnTheScreen();
});
