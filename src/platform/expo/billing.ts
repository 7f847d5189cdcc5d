import Constants from 'expo-constants';
import * as iap from 'expo-iap';
import { Platform } from 'react-native';
import type {
  Billing,
  PurchaseRequest,
  PurchaseResult,
  StoreProduct,
  StorePurchase,
} from '../billing';

const MICROS_PER_UNIT = 1_000_000;

/** The store error codes that describe an outcome of the payment sheet, not a failure. */
const RESULTS_BY_ERROR_CODE = new Map<unknown, PurchaseResult>([
  [iap.ErrorCode.UserCancelled, { status: 'cancelled' }],
  [iap.ErrorCode.DeferredPayment, { status: 'pending' }],
  [iap.ErrorCode.Pending, { status: 'pending' }],
  [iap.ErrorCode.AlreadyOwned, { status: 'alreadyOwned' }],
]);

async function fetchSubscriptions(productIds: readonly string[]) {
  const products = await iap.fetchProducts({ skus: [...productIds], type: 'subs' });
  return (products ?? []).flatMap((product) => (product.type === 'subs' ? [product] : []));
}

/** Returns the base plan of `product`, which is its offer without an introductory phase. */
function findBasePlan(product: iap.ProductSubscription) {
  return product.subscriptionOffers?.find(
    (offer) => offer.pricingPhasesAndroid?.pricingPhaseList.length === 1,
  );
}

function toStoreProducts(product: iap.ProductSubscription): StoreProduct[] {
  const { id, currency, displayPrice, price } = product;
  if (product.platform === 'ios') {
    return typeof price === 'number' ? [{ id, currency, displayPrice, price }] : [];
  }
  const phases = findBasePlan(product)?.pricingPhasesAndroid?.pricingPhaseList ?? [];
  return phases.map((phase) => ({
    id,
    currency: phase.priceCurrencyCode,
    displayPrice: phase.formattedPrice,
    price: Number(phase.priceAmountMicros) / MICROS_PER_UNIT,
  }));
}

function toPaidPurchases(purchases: iap.Purchase[]): StorePurchase[] {
  return purchases.flatMap(({ id, purchaseState, purchaseToken }) =>
    purchaseState === 'purchased' && purchaseToken
      ? [{ transactionId: id, token: purchaseToken }]
      : [],
  );
}

async function buildGooglePlayRequest(
  { productId, accountId, replacementTiming }: PurchaseRequest,
  current: iap.Purchase | undefined,
): Promise<iap.RequestSubscriptionAndroidProps> {
  const [product] = await fetchSubscriptions([productId]);
  const offerToken = product && findBasePlan(product)?.offerTokenAndroid;
  if (!offerToken) {
    throw new Error(`Google Play has no base plan for productId ${productId}`);
  }
  const request = {
    skus: [productId],
    obfuscatedAccountId: accountId,
    subscriptionOffers: [{ sku: productId, offerToken }],
  };

  // Google Play charges for both subscriptions unless the request names the one that it replaces.
  if (!current) {
    return request;
  }
  return {
    ...request,
    purchaseToken: current.purchaseToken,
    subscriptionProductReplacementParams: {
      oldProductId: current.productId,
      replacementMode: replacementTiming === 'immediate' ? 'with-time-proration' : 'deferred',
    },
  };
}

async function showPaymentSheet(request: PurchaseRequest): Promise<PurchaseResult> {
  const purchases = await iap.getAvailablePurchases();
  const current = purchases.find((purchase) => purchase.purchaseState === 'purchased');
  const isReplacement = request.replacementTiming !== undefined;
  if (current && !isReplacement) {
    return { status: 'alreadyOwned' };
  }
  if (!current && isReplacement) {
    return { status: 'notOwned' };
  }

  const result = await iap.requestPurchase({
    type: 'subs',
    request:
      Platform.OS === 'ios'
        ? { apple: { sku: request.productId, appAccountToken: request.accountId } }
        : { google: await buildGooglePlayRequest(request, current) },
  });
  const [purchase] = toPaidPurchases(result ? [result].flat() : []);
  return purchase ? { status: 'purchased', purchase } : { status: 'pending' };
}

function isUnacknowledged(purchase: iap.Purchase): boolean {
  return 'isAcknowledgedAndroid' in purchase && purchase.isAcknowledgedAndroid === false;
}

/** Returns the billing service on StoreKit 2 or Google Play Billing. It connects on first use. */
export function createExpoBilling(): Billing {
  const isAppStore = Platform.OS === 'ios';

  return {
    store: isAppStore ? 'appStore' : 'googlePlay',

    async getProducts(productIds) {
      await iap.initConnection();
      return (await fetchSubscriptions(productIds)).flatMap(toStoreProducts);
    },

    async requestPurchase(request) {
      await iap.initConnection();
      try {
        return await showPaymentSheet(request);
      } catch (error) {
        const code = error instanceof Error && 'code' in error ? error.code : undefined;
        const result = RESULTS_BY_ERROR_CODE.get(code);
        if (!result) {
          throw error;
        }
        return result;
      }
    },

    async getUnfinishedPurchases() {
      await iap.initConnection();
      return toPaidPurchases(
        isAppStore
          ? await iap.getPendingTransactionsIOS()
          : (await iap.getAvailablePurchases()).filter(isUnacknowledged),
      );
    },

    async restorePurchases() {
      await iap.initConnection();
      await iap.restorePurchases();
      return toPaidPurchases(await iap.getAvailablePurchases());
    },

    async finishPurchase({ transactionId }) {
      // The server acknowledges Google Play purchases, with retries.
      if (!isAppStore) {
        return;
      }
      const unfinishedPurchases = await iap.getPendingTransactionsIOS();
      const purchase = unfinishedPurchases.find(({ id }) => id === transactionId);
      if (purchase) {
        await iap.finishTransaction({ purchase, isConsumable: false });
      }
    },

    addPurchaseListener(listener) {
      const subscription = iap.purchaseUpdatedListener(() => listener());
      return () => subscription.remove();
    },

    async openSubscriptionSettings() {
      await iap.initConnection();
      await iap.deepLinkToSubscriptions({
        packageNameAndroid: Constants.expoConfig?.android?.package,
      });
    },
  };
}
