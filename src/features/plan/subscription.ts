import type { Schemas } from '../../api/types';
import type { PlanChoice } from './products';

export type Subscription = Schemas['Subscription'];

/** Returns `subscription` if the user pays for it and it has not expired. */
export function getPaidSubscription(subscription: Subscription | undefined) {
  const isPaid = subscription?.role === 'organiser' && subscription.status !== 'expired';
  return isPaid ? subscription : undefined;
}

/** Returns the plan that the next renewal charges for. */
export function getRenewalChoice({ billing, tier, period }: Subscription): PlanChoice {
  return { tier: billing?.renewalTier ?? tier, period: billing?.renewalPeriod ?? period };
}

/** Returns what happens at `periodEnd`, as far as this user can know. */
export function getPeriodEndKind({ status, billing }: Subscription) {
  if (status === 'grace' || billing === undefined) {
    return 'activeUntil';
  }
  if (billing.isRenewalUnconfirmed) {
    return 'renewalDue';
  }
  return billing.isAutoRenewing ? 'renews' : 'ends';
}

/** Returns the number of seats that the user, their managed profiles and their members need. */
export function countPeople(subscription: Subscription | undefined, managedProfileCount: number) {
  const seats = subscription?.role === 'organiser' ? subscription.seats : [];
  return 1 + managedProfileCount + seats.filter((seat) => seat.role === 'member').length;
}
