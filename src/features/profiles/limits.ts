import type { Schemas } from '../../api/types';
import { getEmails, isOwnProfile, type Profile } from './profiles';

const FREE_PROFILE_LIMIT = 6;
export const EMAIL_LIMIT = 3;

export interface ProfileAllowance {
  usedCount: number;
  limit: number;
  /** True if `limit` is the seat count of the plan that the user organises. */
  isPlanLimit: boolean;
  canAddOwn: boolean;
  canAddManaged: boolean;
}

/** Returns the seats of the people who joined the user's plan from their own phones. */
export function getMemberSeats(overview: Schemas['Overview'] | undefined): Schemas['Seat'][] {
  const subscription = overview?.subscription;
  if (subscription?.role !== 'organiser' || subscription.status === 'expired') {
    return [];
  }
  return subscription.seats.filter(({ role }) => role === 'member');
}

/** Counts the phone's profiles, which the server may not know, and the plan's members. */
export function getProfileAllowance(
  profiles: readonly Profile[],
  overview: Schemas['Overview'] | undefined,
): ProfileAllowance {
  const subscription = overview?.subscription;
  const limit = overview?.profileLimit ?? FREE_PROFILE_LIMIT;
  const isPlanLimit = subscription?.role === 'organiser' && subscription.status !== 'expired';
  const hasOwnProfile = profiles.some(isOwnProfile);
  // An organiser holds a seat even before they have a profile.
  const reservedCount = isPlanLimit && !hasOwnProfile ? 1 : 0;
  const usedCount = profiles.length + reservedCount + getMemberSeats(overview).length;
  const canAddManaged = usedCount < limit;
  const canAddOwn = !hasOwnProfile && (isPlanLimit || canAddManaged);
  return { usedCount, limit, isPlanLimit, canAddOwn, canAddManaged };
}

export function hasEmailCapacity(profile: Profile): boolean {
  return getEmails(profile).length < EMAIL_LIMIT;
}
