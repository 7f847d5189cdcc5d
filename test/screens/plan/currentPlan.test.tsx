import { randomUUID } from 'node:crypto';
import { formatTimestampDate } from '../../../src/format/calendarDate';
import {
  addManagedProfile,
  buyPlan,
  countDaysIntoHold,
  createMember,
  fetchSubscription,
} from '../../fixtures/plan';
import { renderSignedInApp, setUpServer } from '../../support/setUpServer';
import type { TestAccount } from '../../support/TestServer';

const getServer = setUpServer();

async function createOrganiser(productId: string, options?: Parameters<typeof buyPlan>[2]) {
  const account = await getServer().signIn(`${randomUUID()}@example.com`);
  await buyPlan(account, productId, options);
  return account;
}

async function openPlan(account: TestAccount) {
  const app = await renderSignedInApp(getServer(), account);
  await app.press('Plan');
  return app;
}

async function openPlanAfterStoreEvent(event: string) {
  const account = await createOrganiser('household.month');
  await getServer().console.post('/store-events', { email: account.user.email, event });
  const date = formatTimestampDate((await fetchSubscription(account))!.periodEnd);
  return { app: await openPlan(account), date };
}

describe('status', () => {
  test('a cancelled plan shows the date on which it ends', async () => {
    const { app, date } = await openPlanAfterStoreEvent('cancel');

    expect(await app.findByText(`Ends on ${date}`)).toBeOnTheScreen();
  });

  test('a plan in grace says how long Watch continues', async () => {
    const { app, date } = await openPlanAfterStoreEvent('grace');

    expect(await app.findByText(new RegExp(`^Watch carries on until ${date}`))).toBeOnTheScreen();
  });

  test('an expired plan is offered again', async () => {
    const { app, date } = await openPlanAfterStoreEvent('refund');

    await app.findByText(`Your plan ended on ${date}`);

    expect(await app.findByRole('button', { name: 'Subscribe for £5.99 a month' })).toBeEnabled();
  });

  test('an unconfirmed renewal explains the hold', async () => {
    const account = await createOrganiser('single.month');
    await getServer().console.post('/timeouts', { provider: 'stores', enabled: true });
    await getServer().console.post('/clock', { days: await countDaysIntoHold(account) });
    await getServer().console.post('/timeouts', { provider: 'stores', enabled: false });

    const app = await openPlan(account);

    expect(await app.findByText('We’re confirming your renewal')).toBeOnTheScreen();
  });
});

describe('manage', () => {
  test('opens the store’s subscription settings', async () => {
    const app = await openPlan(await createOrganiser('single.month'));

    await app.press('Cancel or update payment', 'link');

    expect(app.phone.billing.getSettingsOpenCount()).toBe(1);
  });

  test('a plan billed by the other store cannot be changed on this phone', async () => {
    const app = await openPlan(await createOrganiser('single.month', { store: 'googlePlay' }));

    await app.findByText(/^You pay through Google Play/);

    expect(app.queryByRole('button', { name: /^Change plan/ })).toBeNull();
  });
});

describe('change', () => {
  async function openChangePlanAfterBuying(tierName: string) {
    const app = await openPlan(await getServer().signIn(`${randomUUID()}@example.com`));
    await app.press(tierName, 'radio');
    await app.press('Subscribe');
    await app.press('Change plan');
    return app;
  }

  test('the current plan cannot be bought again', async () => {
    const app = await openChangePlanAfterBuying('Single');

    expect(await app.findByRole('button', { name: 'You’re on this plan' })).toBeDisabled();
  });

  test('says when a different store account pays for the plan', async () => {
    const app = await openChangePlanAfterBuying('Single');
    app.phone.billing.setNextPurchaseOutcome('notOwned');

    await app.press('Extended', 'radio');
    await app.press('Switch');

    expect(await app.findByText('A different store account pays for this plan')).toBeOnTheScreen();
  });

  test('an upgrade starts at once', async () => {
    const app = await openChangePlanAfterBuying('Single');

    await app.press('Extended', 'radio');
    await app.press('Switch for £74.99 a year');

    expect(await app.findByText('1 of 10 places used')).toBeOnTheScreen();
  });

  test('a downgrade keeps the current seats until renewal', async () => {
    const app = await openChangePlanAfterBuying('Household');

    await app.press('Single', 'radio');
    await app.press('Switch for £24.99 a year');

    await app.findByText(/^You’ll move to the Single plan, paid yearly, on/);
    expect(app.getByRole('heading', { name: 'Household plan' })).toBeOnTheScreen();
  });

  test('a scheduled downgrade can be withdrawn', async () => {
    const app = await openChangePlanAfterBuying('Household');
    await app.press('Single', 'radio');
    await app.press('Switch');
    await app.findByText('Your plan is changing');

    await app.press('Change plan');
    await app.press('Keep this plan');

    await app.findByRole('button', { name: /^Change plan/ });
    expect(app.queryByText('Your plan is changing')).toBeNull();
  });
});

describe('seats', () => {
  async function openPlanWithNan(productId: string) {
    const account = await getServer().signIn(`${randomUUID()}@example.com`);
    await addManagedProfile(account, 'Nan');
    await buyPlan(account, productId);
    return openPlan(account);
  }

  test('a released seat can be given again', async () => {
    const app = await openPlanWithNan('household.month');
    await app.press('Nan', 'switch');
    await app.press('Take off the plan');
    await app.findByText('No place, so no Watch');

    await app.press('Nan', 'switch');

    expect(await app.findByRole('switch', { name: 'Nan', checked: true })).toBeOnTheScreen();
  });

  test('a full plan refuses another seat and leaves the switch off', async () => {
    const app = await openPlanWithNan('single.month');

    await app.press('Nan', 'switch');

    await app.findByText('Every place is taken');
    await app.press('OK');
    expect(await app.findByRole('switch', { name: 'Nan', checked: false })).toBeOnTheScreen();
  });

  test('a downgrade shows who is over the limit', async () => {
    const account = await createOrganiser('household.month');
    await addManagedProfile(account, 'Nan');
    await buyPlan(account, 'single.month');

    const app = await openPlan(account);

    await app.findByText('1 person has no place');
    expect(app.getByText('Over the limit, so no Watch')).toBeOnTheScreen();
  });
});

describe('member', () => {
  async function createHousehold() {
    const organiser = await createOrganiser('household.month');
    return { organiser, member: await createMember(getServer(), organiser) };
  }

  test('sees the plan without its payment controls', async () => {
    const app = await openPlan((await createHousehold()).member);

    await app.findByText('Paid for by your organiser');

    expect(app.queryByRole('link', { name: /^Cancel or update payment/ })).toBeNull();
  });

  test('is told when a downgrade leaves no seat for them', async () => {
    const { organiser, member } = await createHousehold();
    await buyPlan(organiser, 'single.month');

    const app = await openPlan(member);

    expect(await app.findByText('This plan no longer has a place for you')).toBeOnTheScreen();
  });

  test('is told when the household’s plan has ended', async () => {
    const { organiser, member } = await createHousehold();
    await getServer().console.post('/store-events', {
      email: organiser.user.email,
      event: 'refund',
    });

    const app = await openPlan(member);

    expect(await app.findByText(/^Your household’s plan ended on/)).toBeOnTheScreen();
  });

  test('can buy a plan of their own after a warning', async () => {
    const { member } = await createHousehold();
    const app = await openPlan(member);
    await app.press('Get your own plan');
    await app.findByText('You’ll leave your household');

    await app.press('Subscribe');

    await app.findByText(/^Renews on/);
    expect(await fetchSubscription(member)).toMatchObject({ role: 'organiser', tier: 'single' });
  });
});
