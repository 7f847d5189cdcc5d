import { randomUUID } from 'node:crypto';
import { act, waitFor } from '@testing-library/react-native';
import { addManagedProfile, buyPlan, fetchSubscription } from '../../fixtures/plan';
import { createPhone, renderApp, storeSession, type Phone } from '../../support/renderApp';
import { completeSignIn, renderSignedInApp, setUpServer } from '../../support/setUpServer';

const getServer = setUpServer();

function createAccount() {
  return getServer().signIn(`${randomUUID()}@example.com`);
}

async function openPlanAsNewUser() {
  const account = await createAccount();
  const app = await renderSignedInApp(getServer(), account);
  await app.press('Plan');
  return { account, app };
}

/** Pays at the phone's store without telling the server, as if the app had been killed. */
async function payStore(phone: Phone, accountId: string) {
  await phone.billing.requestPurchase({
    productId: 'household.year',
    accountId,
  });
}

/** Makes the phone's requests to `path` fail, and returns a function that ends the outage. */
function failRequests(phone: Phone, path: string) {
  const { fetch } = phone;
  phone.fetch = (request, options) =>
    request.url.endsWith(path)
      ? Promise.reject(new TypeError('Network request failed'))
      : fetch(request, options);
  return () => void (phone.fetch = fetch);
}

describe('offer', () => {
  test('shows the store’s price for the chosen tier and period without an account', async () => {
    const app = await renderApp();
    await app.press('Plan');

    await app.press('Extended', 'radio');
    await app.press('Monthly', 'tab');

    expect(app.getByRole('button', { name: 'Subscribe for £8.99 a month' })).toBeOnTheScreen();
  });

  test('loads prices on retry after the store was unreachable', async () => {
    const phone = createPhone();
    phone.billing.setAvailable(false);
    const app = await renderApp(phone);
    await app.press('Plan');
    await app.findByText('Can’t load prices');
    phone.billing.setAvailable(true);

    await app.press('Try again');

    expect(await app.findByRole('button', { name: /^Subscribe for/ })).toBeOnTheScreen();
  });

  test('warns before purchase when the plan has fewer seats than the user has profiles', async () => {
    const account = await createAccount();
    await addManagedProfile(account, 'Nan');
    const app = await renderSignedInApp(getServer(), account);
    await app.press('Plan');

    await app.press('Single', 'radio');

    expect(
      await app.findByText(/You have 2 people and this plan covers only you/),
    ).toBeOnTheScreen();
  });
});

describe('purchase', () => {
  test('activates the chosen plan', async () => {
    const { account, app } = await openPlanAsNewUser();

    await app.press('Household', 'radio');
    await app.press('Subscribe for £49.99 a year');

    expect(await app.findByText(/^Renews on/)).toBeOnTheScreen();
    expect(await fetchSubscription(account)).toMatchObject({ tier: 'household', period: 'year' });
  });

  test('says that nothing was charged when the user cancels', async () => {
    const { app } = await openPlanAsNewUser();
    app.phone.billing.setNextPurchaseOutcome('cancelled');

    await app.press('Subscribe');

    expect(await app.findByText(/Nothing was charged/)).toBeOnTheScreen();
  });

  test('says when the store declines the payment', async () => {
    const { app } = await openPlanAsNewUser();
    app.phone.billing.setNextPurchaseOutcome('failed');

    await app.press('Subscribe');

    expect(await app.findByText('The purchase didn’t go through')).toBeOnTheScreen();
  });

  test('activates a pending purchase when the store approves it', async () => {
    const { app } = await openPlanAsNewUser();
    app.phone.billing.setNextPurchaseOutcome('pending');
    await app.press('Subscribe');
    await app.findByText('Waiting for your payment');

    await act(async () => app.phone.billing.approvePendingPurchase());

    expect(await app.findByText(/^Renews on/)).toBeOnTheScreen();
  });

  test('still says that a payment is pending after leaving the screen', async () => {
    const { app } = await openPlanAsNewUser();
    app.phone.billing.setNextPurchaseOutcome('pending');
    await app.press('Subscribe');
    await app.findByText('Waiting for your payment');

    await app.press('Back');
    await app.press('Plan');

    expect(await app.findByText('Waiting for your payment')).toBeOnTheScreen();
  });

  test('takes no payment while the server is unreachable', async () => {
    const { app } = await openPlanAsNewUser();
    await app.findByRole('button', { name: /^Subscribe/ });
    failRequests(app.phone, '/overview');

    await app.press('Subscribe');

    await app.findByRole('button', { name: 'OK' });
    expect(await app.phone.billing.restorePurchases()).toEqual([]);
  });

  test('takes no payment when another phone has already bought a plan', async () => {
    const { account, app } = await openPlanAsNewUser();
    await app.findByRole('button', { name: /^Subscribe/ });
    await buyPlan(account, 'single.month');

    await app.press('Subscribe');

    await app.findByText('You already have a plan');
    expect(await app.phone.billing.restorePurchases()).toEqual([]);
  });

  test('resumes after sign-in', async () => {
    const email = `${randomUUID()}@example.com`;
    const app = await renderApp(createPhone(getServer()));
    app.phone.billing.setNextPurchaseOutcome('pending');
    await app.press('Plan');
    await app.press('Subscribe');

    await completeSignIn(app, getServer(), email);

    expect(await app.findByText('Waiting for your payment')).toBeOnTheScreen();
  });
});

describe('interrupted purchase', () => {
  test('replaces the purchase button with a retry that completes it', async () => {
    const { app } = await openPlanAsNewUser();
    const endOutage = failRequests(app.phone, '/subscription/purchases');
    await app.press('Subscribe');
    await app.findByText('Paid, but not confirmed yet');
    expect(app.queryByRole('button', { name: /^Subscribe/ })).toBeNull();
    endOutage();

    await app.press('Finish setting up');

    expect(await app.findByText(/^Renews on/)).toBeOnTheScreen();
  });

  test('completes at the next launch', async () => {
    const account = await createAccount();
    const phone = createPhone(getServer());
    await storeSession(phone, account);
    await payStore(phone, account.user.id);

    await renderApp(phone);

    await waitFor(async () => expect(await phone.billing.getUnfinishedPurchases()).toEqual([]));
    expect(await fetchSubscription(account)).toMatchObject({ tier: 'household', status: 'active' });
  });

  test('a launch without one sends no purchase request', async () => {
    const phone = createPhone(getServer());
    await storeSession(phone, await createAccount());
    const fetchSpy = jest.spyOn(phone, 'fetch');

    const app = await renderApp(phone);
    await app.press('Plan');
    await app.findByRole('button', { name: /^Subscribe/ });

    const urls = fetchSpy.mock.calls.map(([request]) => request.url);
    expect(urls).not.toContainEqual(expect.stringContaining('/subscription'));
  });
});

describe('restore', () => {
  test('runs in place of a purchase when the store account already has a plan', async () => {
    const phone = createPhone(getServer());
    await payStore(phone, (await createAccount()).user.id);
    await storeSession(phone, await createAccount());
    phone.billing.setNextPurchaseOutcome('alreadyOwned');
    const app = await renderApp(phone);
    await app.press('Plan');

    await app.press('Subscribe');

    expect(await app.findByText('This purchase is on another account')).toBeOnTheScreen();
  });

  test('says when the store account has no purchase', async () => {
    const { app } = await openPlanAsNewUser();

    await app.press('Restore purchases');

    expect(await app.findByText('No plan to restore')).toBeOnTheScreen();
  });

  test('claims the purchase of an account that no longer exists', async () => {
    const phone = createPhone(getServer());
    await payStore(phone, randomUUID());
    await phone.billing.finishPurchase((await phone.billing.restorePurchases())[0]!);
    await storeSession(phone, await createAccount());
    const app = await renderApp(phone);
    await app.press('Plan');

    await app.press('Restore purchases');

    expect(await app.findByText(/^Renews on/)).toBeOnTheScreen();
  });

  test('refuses the purchase of another account', async () => {
    const account = await createAccount();
    const phone = createPhone(getServer());
    await payStore(phone, (await createAccount()).user.id);
    await storeSession(phone, account);
    const app = await renderApp(phone);
    await app.press('Plan');

    await app.press('Restore purchases');

    await app.findByText('This purchase is on another account');
    expect(await fetchSubscription(account)).toBeUndefined();
  });
});
