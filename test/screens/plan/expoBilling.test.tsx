import * as iap from 'expo-iap';
import { Platform } from 'react-native';
import { createExpoBilling } from '../../../src/platform/expo/billing';

jest.mock('expo-iap', () => ({
  ErrorCode: jest.requireActual('expo-iap').ErrorCode,
  initConnection: jest.fn(),
  fetchProducts: jest.fn(),
  requestPurchase: jest.fn(),
  getAvailablePurchases: jest.fn(),
  getPendingTransactionsIOS: jest.fn(),
  finishTransaction: jest.fn(),
}));

const store = jest.mocked(iap);
const request = { productId: 'household.year', accountId: 'account' };

function createPurchase(overrides: Partial<iap.PurchaseAndroid> = {}): iap.Purchase {
  return {
    id: 'transaction',
    productId: 'single.year',
    purchaseState: 'purchased',
    purchaseToken: 'token',
    isAutoRenewing: true,
    quantity: 1,
    store: 'google',
    transactionDate: 0,
    ...overrides,
  };
}

function createOffer(offerToken: string, phasePrices: number[]): iap.SubscriptionOffer {
  const pricingPhaseList = phasePrices.map((price) => ({
    formattedPrice: `£${price}`,
    priceAmountMicros: String(price * 1_000_000),
    priceCurrencyCode: 'GBP',
    billingCycleCount: 0,
    billingPeriod: 'P1Y',
    recurrenceMode: 1,
  }));
  return {
    id: offerToken,
    type: 'introductory',
    displayPrice: '',
    price: 0,
    offerTokenAndroid: offerToken,
    pricingPhasesAndroid: { pricingPhaseList },
  };
}

function createBillingOn(os: 'ios' | 'android') {
  jest.replaceProperty(Platform, 'OS', os);
  return createExpoBilling();
}

beforeEach(() => {
  jest.clearAllMocks();
  store.getAvailablePurchases.mockResolvedValue([]);
  store.requestPurchase.mockResolvedValue([createPurchase()]);
  store.fetchProducts.mockResolvedValue([
    {
      id: 'household.year',
      type: 'subs',
      platform: 'android',
      title: '',
      nameAndroid: '',
      description: '',
      currency: 'GBP',
      displayPrice: 'Free',
      subscriptionOffers: [createOffer('trial', [0, 50]), createOffer('base', [50])],
    },
  ]);
});

describe('App Store', () => {
  test('attaches the account id to a purchase', async () => {
    await createBillingOn('ios').requestPurchase(request);

    expect(store.requestPurchase).toHaveBeenCalledWith({
      type: 'subs',
      request: { apple: { sku: 'household.year', appAccountToken: 'account' } },
    });
  });

  test.each([
    [iap.ErrorCode.UserCancelled, 'cancelled'],
    [iap.ErrorCode.DeferredPayment, 'pending'],
  ])('reports the error %s as %s', async (code, status) => {
    store.requestPurchase.mockRejectedValue(Object.assign(new Error(), { code }));

    expect(await createBillingOn('ios').requestPurchase(request)).toEqual({ status });
  });

  test('rejects for any other error', async () => {
    const error = Object.assign(new Error(), { code: iap.ErrorCode.NetworkError });
    store.requestPurchase.mockRejectedValue(error);

    await expect(createBillingOn('ios').requestPurchase(request)).rejects.toBe(error);
  });

  test('finishes the transaction that the server recorded', async () => {
    const purchase = createPurchase() as iap.PurchaseIOS;
    store.getPendingTransactionsIOS.mockResolvedValue([{ ...purchase, id: 'other' }, purchase]);

    await createBillingOn('ios').finishPurchase({ transactionId: 'transaction', token: 'token' });

    expect(store.finishTransaction.mock.calls).toEqual([[{ purchase, isConsumable: false }]]);
  });
});

describe('Google Play', () => {
  test('reads the price of the base plan, not of a trial', async () => {
    expect(await createBillingOn('android').getProducts(['household.year'])).toEqual([
      { id: 'household.year', displayPrice: '£50', price: 50, currency: 'GBP' },
    ]);
  });

  test('names the purchase that a change replaces', async () => {
    store.getAvailablePurchases.mockResolvedValue([createPurchase()]);

    await createBillingOn('android').requestPurchase({
      ...request,
      replacementTiming: 'atRenewal',
    });

    expect(store.requestPurchase.mock.calls[0]![0].request.google).toEqual({
      skus: ['household.year'],
      obfuscatedAccountId: 'account',
      subscriptionOffers: [{ sku: 'household.year', offerToken: 'base' }],
      purchaseToken: 'token',
      subscriptionProductReplacementParams: {
        oldProductId: 'single.year',
        replacementMode: 'deferred',
      },
    });
  });

  test('sells no second subscription to a store account', async () => {
    store.getAvailablePurchases.mockResolvedValue([createPurchase()]);

    const result = await createBillingOn('android').requestPurchase(request);

    expect(result).toEqual({ status: 'alreadyOwned' });
  });

  test('refuses a change when the store account has nothing to replace', async () => {
    const billing = createBillingOn('android');

    const result = await billing.requestPurchase({ ...request, replacementTiming: 'immediate' });

    expect(result).toEqual({ status: 'notOwned' });
  });

  test('counts only paid, unacknowledged purchases as unfinished', async () => {
    store.getAvailablePurchases.mockResolvedValue([
      createPurchase({ id: 'acknowledged', isAcknowledgedAndroid: true }),
      createPurchase({ id: 'pending', isAcknowledgedAndroid: false, purchaseState: 'pending' }),
      createPurchase({ id: 'unfinished', isAcknowledgedAndroid: false }),
    ]);

    expect(await createBillingOn('android').getUnfinishedPurchases()).toEqual([
      { transactionId: 'unfinished', token: 'token' },
    ]);
  });
});
