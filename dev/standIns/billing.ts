import uuid from 'react-native-uuid';
import type {
  Billing,
  PurchaseRequest,
  PurchaseResult,
  StoreName,
  StorePurchase,
} from '../../src/platform/billing';
import { createEmitter } from './emitter';

const SAMPLE_PRICES: Record<string, number> = {
  'single.month': 2.99,
  'single.year': 24.99,
  'household.month': 5.99,
  'household.year': 49.99,
  'extended.month': 8.99,
  'extended.year': 74.99,
};

export type StandInPurchaseOutcome = PurchaseResult['status'] | 'failed';

export interface StandInBilling extends Billing {
  /** Decides how the next payment sheet ends. Later ones end in a purchase. */
  setNextPurchaseOutcome(outcome: StandInPurchaseOutcome): void;
  /** Completes the pending purchase, as a parent's approval or a delayed payment does. */
  approvePendingPurchase(): void;
  /** While `isAvailable` is false, every request to the store rejects. */
  setAvailable(isAvailable: boolean): void;
  getSettingsOpenCount(): number;
}

/**
 * Returns an in-memory store with one store account, which takes no payment.
 * Only the fake store in server/test/fake accepts its tokens.
 */
export function createStandInBilling(store: StoreName = 'appStore'): StandInBilling {
  const purchaseEvents = createEmitter();
  let nextOutcome: StandInPurchaseOutcome = 'purchased';
  let pendingRequest: PurchaseRequest | undefined;
  let latestPurchase: StorePurchase | undefined;
  let unfinishedPurchases: StorePurchase[] = [];
  let isStoreAvailable = true;
  let settingsOpenCount = 0;

  function assertAvailable() {
    if (!isStoreAvailable) {
      throw new Error('The stand-in store is unavailable');
    }
  }

  function completePurchase({ productId, accountId, replacementTiming }: PurchaseRequest) {
    const transactionId = uuid.v4();
    const token = JSON.stringify({
      // One subscription an account, so that a change still finds it after a reload.
      subscriptionId: accountId,
      transactionId,
      productId,
      accountId,
      replacementTiming,
    });
    const purchase = { transactionId, token };
    latestPurchase = purchase;
    unfinishedPurchases = [...unfinishedPurchases, purchase];
    purchaseEvents.emit();
    return purchase;
  }

  return {
    store,

    async getProducts(productIds) {
      assertAvailable();
      return Object.entries(SAMPLE_PRICES)
        .filter(([id]) => productIds.includes(id))
        .map(([id, price]) => ({ id, price, currency: 'GBP', displayPrice: `£${price}` }));
    },

    async requestPurchase(request) {
      assertAvailable();
      const outcome = nextOutcome;
      nextOutcome = 'purchased';
      switch (outcome) {
        case 'purchased':
          return { status: outcome, purchase: completePurchase(request) };
        case 'pending':
          pendingRequest = request;
          return { status: outcome };
        case 'failed':
          throw new Error(`The stand-in store declined productId ${request.productId}`);
        default:
          return { status: outcome };
      }
    },

    async getUnfinishedPurchases() {
      assertAvailable();
      return unfinishedPurchases;
    },

    async restorePurchases() {
      assertAvailable();
      return latestPurchase ? [latestPurchase] : [];
    },

    async finishPurchase({ transactionId }) {
      assertAvailable();
      unfinishedPurchases = unfinishedPurchases.filter(
        (purchase) => purchase.transactionId !== transactionId,
      );
    },

    addPurchaseListener: purchaseEvents.subscribe,

    async openSubscriptionSettings() {
      assertAvailable();
      settingsOpenCount += 1;
    },

    setNextPurchaseOutcome(outcome) {
      nextOutcome = outcome;
    },

    approvePendingPurchase() {
      if (!pendingRequest) {
        throw new Error('approvePendingPurchase requires a pending purchase');
      }
      completePurchase(pendingRequest);
      pendingRequest = undefined;
    },

    setAvailable(isAvailable) {
      isStoreAvailable = isAvailable;
    },

    getSettingsOpenCount: () => settingsOpenCount,
  };
}
