import { addMember, createInviteCode } from '../../../dev/householdSetup';
import { formatInviteCode, formatInviteLink } from '../../../src/features/household/inviteCode';
import {
  createNewPhone,
  createOrganiser,
  createUser,
  createUsualPhone,
  getHousehold,
  openHousehold,
  submitCode,
} from '../../support/household';
import { interceptReplies } from '../../support/interceptReplies';
import { createPhone, renderApp } from '../../support/renderApp';
import { completeSignIn, setUpServer } from '../../support/setUpServer';

const getServer = setUpServer();

async function createOpenInvite() {
  const sam = await createOrganiser(getServer());
  return { sam, code: await createInviteCode(sam) };
}

async function enterCode(code) {
  const alex = await createUser(getServer(), 'Alex');
  const app = await openHousehold(await createNewPhone(getServer(), alex));
  await app.press('I have an invite code');
  await submitCode(app, formatInviteCode(code));
  return { app, alex };
}

test('an invite link leads a fresh install through sign-in into the household', async () => {
  const { code } = await createOpenInvite();
  const phone = createPhone(getServer());
  phone.links.initialUrl = formatInviteLink(code);
  const app = await renderApp(phone, { showsWelcome: true });

  await app.press('Continue');
  await completeSignIn(app, getServer(), 'fresh@example.com');
  await app.fill('Your name', 'Robin');
  await app.press('Yes, 18 or over', 'radio');
  await app.press('Join household');
  await app.press('Done');

  expect(await app.findByText('Robin (you)')).toBeOnTheScreen();
});

test('joining turns on neither Watch nor sharing', async () => {
  const { app, alex } = await enterCode((await createOpenInvite()).code);

  await app.press('Yes, 18 or over', 'radio');
  await app.press('Join household');

  await app.findByText('You’ve joined');
  const [profile] = (await alex.api.GET('/overview')).data.profiles;
  expect(profile).toMatchObject({ watchConsent: false, shareScore: false });
});

test('an under-18 is not offered score sharing', async () => {
  const { app } = await enterCode((await createOpenInvite()).code);

  await app.press('No, under 18', 'radio');
  await app.press('Join household');

  await app.findByText('You’ve joined');
  expect(app.queryByRole('switch')).toBeNull();
});

test('a slip in the secret part wastes no invite', async () => {
  const { sam, code } = await createOpenInvite();

  const { app } = await enterCode({ ...code, secret: '0'.repeat(20) });

  await app.findByText('Part of the code is wrong');
  expect((await getHousehold(sam)).invites[0].state).toBe('open');
});

test('an unknown code has its own message', async () => {
  const { app } = await enterCode({ lookupCode: 'ZZZZZZZZ', secret: '0'.repeat(20) });

  expect(await app.findByText('We can’t find that invite')).toBeOnTheScreen();
});

test('a used code has its own message', async () => {
  const { code } = await createOpenInvite();
  const jo = await createUser(getServer(), 'Jo');
  const body = { lookupCode: code.lookupCode, isAdult: true, sealedPublicKey: 'AAAA' };
  await jo.api.POST('/invites/accept', { body });

  const { app } = await enterCode(code);

  expect(await app.findByText('That invite has been used')).toBeOnTheScreen();
});

test('a code that the organiser cancelled has its own message', async () => {
  const { sam, code } = await createOpenInvite();
  const samsApp = await openHousehold(await createUsualPhone(getServer(), sam));
  await samsApp.press(`Invite ${code.lookupCode.slice(0, 4)}`);
  await samsApp.press('Cancel this invite');
  await samsApp.press('Cancel invite');
  await samsApp.findByText('Invite cancelled');

  const { app } = await enterCode(code);

  expect(await app.findByText('That invite was cancelled')).toBeOnTheScreen();
});

test('an expired code has its own message', async () => {
  const { code } = await createOpenInvite();
  await getServer().console.post('/clock', { days: 7 });

  const { app } = await enterCode(code);

  expect(await app.findByText('That invite has run out')).toBeOnTheScreen();
});

test('a member leaves the household', async () => {
  const [sam, alex] = [await createOrganiser(getServer()), await createUser(getServer(), 'Alex')];
  await addMember(sam, alex);
  const app = await openHousehold(await createUsualPhone(getServer(), alex));

  await app.press('Leave this household');
  await app.press('Leave');

  await app.findByText('You’ve left the household');
  expect((await getHousehold(sam)).members).toHaveLength(1);
});

test('Welcome leads to typing a code', async () => {
  const app = await renderApp(createPhone(getServer()), { showsWelcome: true });

  await app.press('I have an invite code');

  expect(await app.findByLabelText('Invite code')).toBeOnTheScreen();
});

async function openLink(person, code) {
  const phone = await createNewPhone(getServer(), person);
  phone.links.initialUrl = formatInviteLink(code);
  return renderApp(phone);
}

test('a link takes a signed-in user straight to the invitation', async () => {
  const { code } = await createOpenInvite();

  const app = await openLink(await createUser(getServer(), 'Alex'), code);

  expect(await app.findByText('Sam has invited you')).toBeOnTheScreen();
});

test('an organiser who enters their own code is told so', async () => {
  const { sam, code } = await createOpenInvite();
  const app = await openHousehold(await createUsualPhone(getServer(), sam));
  await app.findByText('Sam (you)');

  app.phone.links.emitUrl(formatInviteLink(code));

  expect(await app.findByText('That’s your own invite')).toBeOnTheScreen();
});

test('Back from the invitation returns to the code', async () => {
  const { code } = await createOpenInvite();
  const { app } = await enterCode(code);
  await app.findByText('Sam has invited you');

  await app.press('Back');

  expect(await app.findByDisplayValue(formatInviteCode(code))).toBeOnTheScreen();
});

test('retrying after the reply to joining was lost succeeds', async () => {
  const { app } = await enterCode((await createOpenInvite()).code);
  const loseFirstReply = jest.fn().mockRejectedValueOnce(new TypeError('Network request failed'));
  interceptReplies(app.phone, '/invites/accept', loseFirstReply);
  await app.press('Yes, 18 or over', 'radio');
  await app.press('Join household');

  await app.press('Try again');

  expect(await app.findByText('You’ve joined')).toBeOnTheScreen();
});
