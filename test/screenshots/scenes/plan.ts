import {
  addManagedProfile,
  addOwnProfile,
  buyPlan,
  countDaysIntoHold,
  createMember,
} from '../../fixtures/plan';
import type { SceneApp, SceneContext, Scenes } from '../scene';

const EMAIL = 'sam@example.com';
const RELATIVES = ['Nan', 'Grandad Joe', 'Priya', 'Uncle Bartholomew-Fitzgerald', 'Mo', 'Ellie'];

async function signIn({ startServer }: SceneContext) {
  const server = await startServer();
  const account = await server.signIn(EMAIL);
  await addOwnProfile(account, 'Sam');
  return { server, account };
}

async function openPlan(app: SceneApp): Promise<SceneApp> {
  await app.press('Plan');
  return app;
}

export const scenes: Scenes = {
  async offer({ launch }) {
    const app = await openPlan(await launch());
    await app.press('Household', 'radio');
    await app.capture('offer');
    await app.press('Monthly', 'tab');
    await app.capture('offer-monthly');
  },

  async pricesUnavailable({ launch }) {
    const app = await launch({ prepare: (standIns) => standIns.billing.setAvailable(false) });
    await openPlan(app);
    await app.waitForText('Can’t load prices');
    await app.capture('prices-unavailable');
  },

  async loading(context) {
    const { account } = await signIn(context);
    const app = await context.launch({
      account,
      prepare(standIns) {
        standIns.fetch = () => new Promise(() => undefined);
      },
    });
    await openPlan(app);
    await app.capture('loading');
  },

  async loadError(context) {
    const { account } = await signIn(context);
    const app = await context.launch({
      account,
      prepare: ({ network }) => network.setConnected(false),
    });
    await openPlan(app);
    await app.waitForText('We couldn’t reach Hearthwatch');
    await app.capture('load-error');
  },

  async purchase(context) {
    const { server, account } = await signIn(context);
    const app = await openPlan(await context.launch({ account }));
    await app.steer(({ billing }) => billing.setNextPurchaseOutcome('failed'));
    await app.press('Subscribe');
    await app.waitForText('The purchase didn’t go through');
    await app.capture('purchase-failed');
    await app.press('OK');
    await app.steer(({ billing }) => billing.setNextPurchaseOutcome('cancelled'));
    await app.press('Subscribe');
    await app.waitForText('Purchase cancelled');
    await app.capture('purchase-cancelled');
    await app.page.getByText('Purchase cancelled').waitFor({ state: 'hidden' });
    await app.steer(({ billing }) => billing.setNextPurchaseOutcome('pending'));
    await app.press('Subscribe');
    await app.waitForText('Waiting for your payment');
    await app.capture('purchase-pending');
    await server.console.post('/timeouts', { provider: 'stores', enabled: true });
    await app.steer(({ billing }) => billing.approvePendingPurchase());
    await app.waitForText('Paid, but not confirmed yet');
    await app.capture('purchase-unconfirmed');
    await server.console.post('/timeouts', { provider: 'stores', enabled: false });
    await app.press('Finish setting up');
    await app.waitForText('Renews on');
    await app.capture('active-single');
  },

  async change(context) {
    const { account } = await signIn(context);
    await buyPlan(account, 'household.year');
    for (const name of RELATIVES.slice(0, 2)) {
      await addManagedProfile(account, name);
    }
    const app = await openPlan(await context.launch({ account }));
    await app.waitForText('Renews on');
    await app.capture('active-household');
    await app.press('Change plan');
    await app.press('Single', 'radio');
    await app.capture('change');
  },

  async overLimit(context) {
    const { account } = await signIn(context);
    await buyPlan(account, 'extended.month');
    for (const name of RELATIVES) {
      await addManagedProfile(account, name);
    }
    await buyPlan(account, 'household.month');
    await buyPlan(account, 'single.month', { replacementTiming: 'atRenewal' });
    const app = await openPlan(await context.launch({ account }));
    await app.waitForText('1 person has no place');
    await app.capture('over-limit');
  },

  async member(context) {
    const { server, account } = await signIn(context);
    await buyPlan(account, 'household.year');
    const member = await createMember(server, account);
    const app = await openPlan(await context.launch({ account: member }));
    await app.waitForText('Organised by Sam');
    await app.capture('member');
    await app.press('Get your own plan');
    await app.waitForText('You’ll leave your household');
    await app.capture('member-own-plan');
    await buyPlan(account, 'single.year');
    const uncoveredApp = await openPlan(await context.launch({ account: member }));
    await uncoveredApp.waitForText('This plan no longer has a place for you');
    await uncoveredApp.capture('member-over-limit');
  },

  async lapse(context) {
    const { server, account } = await signIn(context);
    await buyPlan(account, 'household.month');
    const textsByEvent = { cancel: 'Ends on', grace: 'Payment due', refund: 'Your plan ended' };
    for (const [event, text] of Object.entries(textsByEvent)) {
      await server.console.post('/store-events', { email: EMAIL, event });
      const app = await openPlan(await context.launch({ account }));
      await app.waitForText(text);
      await app.capture(`after-${event}`);
    }
  },

  async renewalUnconfirmed(context) {
    const { server, account } = await signIn(context);
    await buyPlan(account, 'household.month', { store: 'googlePlay' });
    await server.console.post('/timeouts', { provider: 'stores', enabled: true });
    await server.console.post('/clock', { days: await countDaysIntoHold(account) });
    const app = await openPlan(await context.launch({ account }));
    await app.waitForText('We’re confirming your renewal');
    await app.capture('renewal-unconfirmed');
  },
};
