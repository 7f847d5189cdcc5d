import { addMember, addProfile, createInviteCode, createPerson } from '../../../dev/householdSetup';
import { createSampleHousehold } from '../../../dev/sampleHousehold';
import { SAMPLE_HOUSEHOLD_KEYS } from '../../../dev/sampleLogin';
import { QUESTION_IDS } from '../../../src/content/checkup/questions';
import { formatInviteCode } from '../../../src/features/household/inviteCode';
import { buyPlan } from '../../fixtures/plan';
import type { Scenes } from '../scene';

const WEAK_QUESTION_IDS = ['passwordManager', 'mobileAccountPassword'];

function createCheckupRecords() {
  const answeredAt = new Date().toISOString();
  return {
    checkupAnswers: QUESTION_IDS.map((questionId) => ({
      id: `own/${questionId}`,
      profileId: 'own',
      questionId,
      choice: WEAK_QUESTION_IDS.includes(questionId) ? 'no' : 'yes',
      answeredAt,
    })),
  };
}

export const scenes: Scenes = {
  async organiser({ startServer, launch }) {
    const server = await startServer();
    const app = await launch({
      account: await createSampleHousehold(server.console, server.apiUrl),
      records: createCheckupRecords(),
      secureEntries: { householdKeys: SAMPLE_HOUSEHOLD_KEYS },
    });
    await app.waitForText('Watch is active');
    await app.press('Household');
    await app.press('Share my overall score', 'switch');
    await app.page.getByRole('switch', { checked: true, disabled: false }).waitFor();
    await app.capture('organiser');
    await app.press('Alex');
    await app.capture('member');
    await app.press('Remove from household');
    await app.capture('remove-member');
    await app.press('Cancel');
    await app.press('Back');
    await app.press('Invite someone');
    await app.waitForText('Ask them to scan this');
    await app.capture('invite');
    await app.press('Back');
    await app.capture('open-invite');
    await app.press('Back');
    await app.press('Settings');
    await app.capture('settings');
    await app.press('Delete account');
    await app.capture('delete-account');
  },

  async newPhones({ startServer, launch }) {
    const server = await startServer();
    const organiser = await createSampleHousehold(server.console, server.apiUrl);
    const accounts = {
      'organiser-reconnect': organiser,
      'member-reconnect': await server.signIn('demo.alex@example.com'),
      child: await server.signIn('demo.kit@example.com'),
    };
    for (const [name, account] of Object.entries(accounts)) {
      const app = await launch({ account });
      await app.press('Household');
      await app.waitForText('Nan');
      await app.capture(name);
    }
  },

  async firstInvite({ startServer, launch }) {
    const server = await startServer();
    const account = await server.signIn('sam@example.com');
    await buyPlan(account, 'household.year');
    const app = await launch({ account });
    await app.press('Household');
    await app.waitForText('Invite someone');
    await app.capture('new-plan');
    await app.press('Invite someone');
    await app.capture('own-name');
    await app.fill('Your name', 'Sam');
    await app.press('Make the invite');
    await app.waitForText('Ask them to scan this');
    await server.console.post('/clock', { days: 7 });
    await app.waitForText('This invite no longer works');
    await app.capture('invite-closed');
  },

  async loading({ startServer, launch }) {
    const server = await startServer();
    const app = await launch({
      account: await createSampleHousehold(server.console, server.apiUrl),
      secureEntries: { householdKeys: SAMPLE_HOUSEHOLD_KEYS },
    });
    await app.waitForText('5 of 6 places used');
    const json = { status: 503, title: 'Unavailable', code: 'unavailable' };
    await app.page.route('**/household', () => undefined);
    await app.press('Household');
    await app.capture('loading');
    await app.press('Back');
    await app.page.unroute('**/household');
    await app.page.route('**/household', (route) => route.fulfill({ status: 503, json }));
    await app.press('Household');
    await app.waitForText('Hearthwatch isn’t answering');
    await app.capture('error');
    await app.page.unroute('**/household');
    await app.press('Try again');
    await app.waitForText('Alex');
    await app.press('Back');
    await app.steer(({ network }) => network.setConnected(false));
    await app.press('Household');
    await app.capture('offline');
  },

  async planLimits({ startServer, launch }) {
    const server = await startServer();
    const sam = await createPerson(await server.signIn('sam@example.com'), 'Sam');
    await buyPlan(sam.account, 'extended.month');
    for (const name of ['Nan', 'Grandad', 'Great-aunt Wilhelmina', 'Bert', 'Ivy']) {
      await addProfile(sam.account, name, { managed: true });
    }
    const alex = await createPerson(await server.signIn('alex@example.com'), 'Alex');
    await addMember(sam, alex);
    await buyPlan(sam.account, 'household.month');

    async function captureHousehold({ account, secureStore }: typeof sam, name: string) {
      const householdKeys = (await secureStore.getItem('householdKeys')) ?? undefined;
      const app = await launch({ account, secureEntries: { householdKeys } });
      await app.press('Household');
      await app.waitForText('Share my overall score');
      await app.capture(name);
    }

    await captureHousehold(sam, 'over-limit');
    await captureHousehold(alex, 'member-over-limit');
    await server.console.post('/store-events', { email: 'sam@example.com', event: 'refund' });
    await captureHousehold(sam, 'expired');
  },

  async join({ startServer, launch }) {
    const server = await startServer();
    const sam = await createPerson(await server.signIn('sam@example.com'), 'Sam');
    await server.console.post('/plans', { email: 'sam@example.com', tier: 'household' });
    const code = await createInviteCode(sam);

    const app = await launch();
    await app.press('Household');
    await app.capture('intro');
    await app.press('I have an invite code');
    await app.capture('join-code');
    await app.fill('Invite code', formatInviteCode({ ...code, secret: '0'.repeat(20) }));
    await app.press('Continue');
    await app.capture('sign-in');
    await app.fill('Email address', 'robin@example.com');
    await app.press('Email me a code');
    await app.waitForText('Check your email');
    await app.capture('sign-in-code');
    await app.fill('Six-digit code', await server.console.getLatestCode('robin@example.com'));
    await app.waitForText('Part of the code is wrong');
    await app.capture('join-wrong-code');
    await app.fill('Invite code', formatInviteCode(code));
    await app.press('Continue');
    await app.fill('Your name', 'Robin');
    await app.press('Yes, 18 or over', 'radio');
    await app.capture('join-details');
    await app.press('Join household');
    await app.waitForText('You’ve joined');
    await app.capture('joined');
  },
};
