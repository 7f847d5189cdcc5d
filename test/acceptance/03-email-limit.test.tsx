import { createProfile, getOverview } from '../support/breachSetup';
import { renderSignedInApp, setUpServer } from '../support/setUpServer';

const getServer = setUpServer();

const ADDRESSES = ['one@example.com', 'two@example.com', 'three@example.com'];
const LIMIT_MESSAGE = 'Sam already has 3 emails. Remove one to add another.';

test('the app refuses a fourth email', async () => {
  const account = await getServer().signIn('sam@example.com');
  await createProfile(account, 'Sam', ADDRESSES);
  const app = await renderSignedInApp(getServer(), account);
  await app.press('Profiles');
  await app.press('Sam (you)');

  await app.press('Add an email');

  expect(await app.findByText(LIMIT_MESSAGE)).toBeOnTheScreen();
});

test('the server refuses a fourth email when another phone has added the third', async () => {
  const account = await getServer().signIn('two-phones@example.com');
  const { profileId } = await createProfile(account, 'Sam', ADDRESSES.slice(0, 2));
  const app = await renderSignedInApp(getServer(), account);
  await app.press('Profiles');
  await app.press('Sam (you)');
  await app.press('Add an email');
  await account.api.POST('/profiles/{profileId}/emails', {
    params: { path: { profileId } },
    body: { address: ADDRESSES[2] },
  });

  await app.fill('Email address', 'four@example.com');
  await app.press('This address is mine', 'checkbox');
  await app.press('Add email');

  expect(await app.findByText(LIMIT_MESSAGE)).toBeOnTheScreen();
  const { profiles } = await getOverview(account);
  expect(profiles[0].emails.map(({ address }) => address)).toEqual(ADDRESSES);
});
