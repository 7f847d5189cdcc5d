export type StoreName = 'appStore' | 'googlePlay';

export interface StoreProduct {
  id: string;
  /** The recurring price, formatted by the store for the user's storefront. */
  displayPrice: string;
  /** The recurring price in major units of `currency`. */
  price: number;
  /** An ISO 4217 code. */
  currency: string;
}

export interface StorePurchase {
  transactionId: string;
  /** The proof that the server verifies: a signed transaction, or a Google Play purchase token. */
  token: string;
}

export interface PurchaseRequest {
  productId: string;
  /** The user's id, a UUID. The store returns it to the server with the purchase. */
  accountId: string;
  /** Set when the product replaces a current subscription. The App Store applies its own timing. */
  replacementTiming?: 'immediate' | 'atRenewal';
}

export type PurchaseResult =
  | { status: 'purchased'; purchase: StorePurchase }
  /** The store awaits a payment or an approval, and later reports the purchase to listeners. */
  | { status: 'pending' }
  | { status: 'cancelled' }
  /** The request is for a first subscription, and the store account has one. */
  | { status: 'alreadyOwned' }
  /** The request is for a replacement, and the store account has no subscription. */
  | { status: 'notOwned' };

/** The phone's app store. Each asynchronous method rejects when the store fails. */
export interface Billing {
  readonly store: StoreName;
  /** Returns those of `productIds` that the store sells. */
  getProducts(productIds: readonly string[]): Promise<StoreProduct[]>;
  /** Shows the store's payment sheet. */
  requestPurchase(request: PurchaseRequest): Promise<PurchaseResult>;
  /** Returns the paid purchases that the server has not confirmed yet. Shows no prompt. */
  getUnfinishedPurchases(): Promise<StorePurchase[]>;
  /** Returns the store account's current purchases. The store may ask the user to sign in. */
  restorePurchases(): Promise<StorePurchase[]>;
  /** Tells the store that the server has recorded `purchase`. */
  finishPurchase(purchase: StorePurchase): Promise<void>;
  /** Calls `listener` when the store reports a purchase. Returns a function that removes it. */
  addPurchaseListener(listener: () => void): () => void;
  /** Opens the store's page for cancelling a subscription or changing its payment method. */
  openSubscriptionSettings(): Promise<void>;
}
