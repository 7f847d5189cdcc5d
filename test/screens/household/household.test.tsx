import { addMember, addProfile } from '../../../dev/householdSetup';
import { readCodeCharacters, splitInviteCode } from '../../../src/features/household/inviteCode';
import { acceptInvite, lookUpInvite } from '../../../src/features/household/requests';
import {
  createOrganiser,
  createUser,
  createUsualPhone,
  openHousehold,
  sendInvite,
} from '../../support/household';
import { renderApp } from '../../support/renderApp';
import { renderSignedInApp, setUpServer } from '../../support/setUpServer';

const getServer = setUpServer();

async function createHousehold() {
  const [sam, alex] = [await createOrganiser(getServer()), await createUser(getServer(), 'Alex')];
  await addMember(sam, alex);
  return { sam, alex };
}

/** Leaves Sam's app on an invite that Robin has just used. */
async function inviteRobin() {
  const sam = await createOrganiser(getServer());
  const app = await openHousehold(await createUsualPhone(getServer(), sam));
  await app.press('Invite someone');
  const code = splitInviteCode(readCodeCharacters(await sendInvite(app)));
  const robin = await createUser(getServer(), 'Robin');
  await acceptInvite(robin, await lookUpInvite(robin.api, code), robin);
  return app;
}

test('an open invite shows that it has been used', async () => {
  const app = await inviteRobin();

  expect(await app.findByText('They’re in')).toBeOnTheScreen();
});

test('the organiser sees a new member on going back from the invite', async () => {
  const app = await inviteRobin();

  await app.press('Back');

  expect(await app.findByText('Robin')).toBeOnTheScreen();
});

test('a member sees someone who joined after the app was opened', async () => {
  const { sam, alex } = await createHousehold();
  const app = await renderApp(await createUsualPhone(getServer(), alex));
  await app.findByText('2 of 6 places used');
  await addMember(sam, await createUser(getServer(), 'Jo'));

  await app.press('Household');

  expect(await app.findByText('Jo')).toBeOnTheScreen();
});

test('an organiser without a profile gives a name and gets the invite', async () => {
  const account = await getServer().signIn('nameless@example.com');
  await getServer().console.post('/plans', { email: account.user.email, tier: 'household' });
  const app = await renderSignedInApp(getServer(), account);
  await app.press('Household');
  await app.press('Invite someone');

  await app.fill('Your name', 'Pat');
  await app.press('Make the invite');

  expect(await app.findByText('Ask them to scan this')).toBeOnTheScreen();
});

test('a full plan says why nobody can be invited', async () => {
  const sam = await createOrganiser(getServer());
  for (const name of ['A', 'B', 'C', 'D', 'E']) {
    await addProfile(sam.account, name, { managed: true });
  }

  const app = await openHousehold(await createUsualPhone(getServer(), sam));

  expect(await app.findByText('Your plan is full')).toBeOnTheScreen();
});

test('an ended session offers sign-in, and the household then loads', async () => {
  const { alex } = await createHousehold();
  const { email } = alex.account.user;
  const app = await renderApp(await createUsualPhone(getServer(), alex));
  await app.findByText('2 of 6 places used');
  await (await getServer().signIn(email)).api.DELETE('/other-sessions');
  await app.press('Household');

  await app.press('Sign in');
  await app.press('Email me a code');
  await app.findByLabelText('Six-digit code');
  await app.fill('Six-digit code', await getServer().console.getLatestCode(email));

  expect(await app.findByText('Alex (you)')).toBeOnTheScreen();
});
