import type { Schemas } from '../../api/types';
import type { StoreProduct } from '../../platform/billing';

export type Tier = Schemas['SubscriptionTier'];
export type Period = Schemas['SubscriptionPeriod'];

export interface PlanChoice {
  tier: Tier;
  period: Period;
}

/** From the fewest seats to the most. */
export const TIERS: readonly Tier[] = ['single', 'household', 'extended'];
export const PERIODS: readonly Period[] = ['month', 'year'];

export const SEAT_COUNTS: Record<Tier, number> = { single: 1, household: 6, extended: 10 };

const MONTHS_PER_YEAR = 12;

/** Returns the product id of `choice`, which is the same in both stores. */
export function getProductId({ tier, period }: PlanChoice): string {
  return `${tier}.${period}`;
}

export const PRODUCT_IDS = TIERS.flatMap((tier) =>
  PERIODS.map((period) => getProductId({ tier, period })),
);

export function findProduct(products: StoreProduct[], choice: PlanChoice) {
  return products.find((product) => product.id === getProductId(choice));
}

/**
 * Returns how much less the yearly price of `tier` is than twelve monthly payments, as a
 * percentage rounded down. Returns 0 when there is no saving or either price is missing.
 */
export function getYearlySavingPercent(products: StoreProduct[], tier: Tier): number {
  const monthly = findProduct(products, { tier, period: 'month' });
  const yearly = findProduct(products, { tier, period: 'year' });
  if (!monthly || !yearly) {
    return 0;
  }
  const monthlyTotal = monthly.price * MONTHS_PER_YEAR;
  return Math.max(0, Math.floor(((monthlyTotal - yearly.price) * 100) / monthlyTotal));
}

/** Returns a twelfth of the price of `yearlyProduct`, in its currency. */
export function formatMonthlyEquivalent(yearlyProduct: StoreProduct): string {
  const format = new Intl.NumberFormat('en-GB', {
    style: 'currency',
    currency: yearlyProduct.currency,
  });
  return format.format(yearlyProduct.price / MONTHS_PER_YEAR);
}

/** Returns the smallest tier with `personCount` seats, or the largest tier when none has. */
export function getSmallestTierFor(personCount: number): Tier {
  return TIERS.find((tier) => SEAT_COUNTS[tier] >= personCount) ?? 'extended';
}

/** More seats start at once. Any other change waits for the end of the period already paid for. */
export function getReplacementTiming(currentTier: Tier, nextTier: Tier) {
  const isUpgrade = SEAT_COUNTS[nextTier] > SEAT_COUNTS[currentTier];
  return isUpgrade ? 'immediate' : 'atRenewal';
}

export function isSameChoice(first: PlanChoice, second: PlanChoice): boolean {
  return first.tier === second.tier && first.period === second.period;
}
