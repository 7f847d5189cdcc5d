import { unwrapResponse, type ApiClient } from '../../api/client';
import { getProblemCode } from '../../api/errors';
import type { Billing, StorePurchase } from '../../platform/billing';
import { getProductId, getReplacementTiming, type PlanChoice } from './products';
import { getPaidSubscription } from './subscription';

/** What the server made of a purchase, most favourable first. */
const CONFIRMATIONS = [
  'confirmed',
  'unconfirmed',
  'purchasePending',
  'purchaseOwnedByAnotherAccount',
  'purchaseInactive',
  'purchaseInvalid',
] as const;

type Confirmation = (typeof CONFIRMATIONS)[number];

export type PurchaseOutcome =
  | Confirmation
  | 'cancelled'
  | 'failed'
  | 'alreadySubscribed'
  | 'notOwned'
  | 'nothingToRestore'
  | 'restoreFailed';

export interface PurchaseContext {
  api: ApiClient;
  billing: Billing;
}

async function submitPurchase(
  { api, billing }: PurchaseContext,
  purchase: StorePurchase,
): Promise<Confirmation> {
  const body = { store: billing.store, purchaseToken: purchase.token };
  try {
    await unwrapResponse(api.POST('/subscription/purchases', { body }));
    return 'confirmed';
  } catch (error) {
    const code = getProblemCode(error);
    return CONFIRMATIONS.find((confirmation) => confirmation === code) ?? 'unconfirmed';
  }
}

/**
 * Sends `purchases` to the server and returns the most favourable result, if there are any.
 * A purchase without a final answer stays unfinished, so that the store reports it again.
 */
export async function confirmPurchases(
  context: PurchaseContext,
  purchases: StorePurchase[],
): Promise<Confirmation | undefined> {
  const results: Confirmation[] = [];
  for (const purchase of purchases) {
    const result = await submitPurchase(context, purchase);
    if (result !== 'unconfirmed' && result !== 'purchasePending') {
      // If finishing fails, the purchase is sent again at the next launch, which changes nothing.
      await context.billing.finishPurchase(purchase).catch(() => undefined);
    }
    results.push(result);
  }
  return CONFIRMATIONS.find((confirmation) => results.includes(confirmation));
}

export async function restorePlan(context: PurchaseContext): Promise<PurchaseOutcome> {
  const purchases = await context.billing.restorePurchases().catch(() => null);
  if (purchases === null) {
    return 'restoreFailed';
  }
  const confirmation = await confirmPurchases(context, purchases);
  return confirmation === 'unconfirmed' ? 'restoreFailed' : (confirmation ?? 'nothingToRestore');
}

/**
 * Buys `choice`. `isChange` says that the user knows that it replaces a plan of theirs.
 * Rejects, before any payment, if the server cannot be reached.
 */
export async function buyPlan(
  context: PurchaseContext,
  choice: PlanChoice,
  isChange: boolean,
): Promise<PurchaseOutcome> {
  const { user, subscription } = await unwrapResponse(context.api.GET('/overview'));
  const current = getPaidSubscription(subscription);
  if (current && !isChange) {
    return 'alreadySubscribed';
  }

  const result = await context.billing
    .requestPurchase({
      productId: getProductId(choice),
      accountId: user.id,
      replacementTiming: current && getReplacementTiming(current.tier, choice.tier),
    })
    .catch(() => ({ status: 'failed' }) as const);

  switch (result.status) {
    case 'purchased':
      return (await confirmPurchases(context, [result.purchase])) ?? 'unconfirmed';
    case 'alreadyOwned':
      return restorePlan(context);
    case 'pending':
      return 'purchasePending';
    default:
      return result.status;
  }
}
