import { differenceInCalendarDays } from 'date-fns/differenceInCalendarDays';
import { differenceInMinutes } from 'date-fns/differenceInMinutes';
import type { Schemas } from '../../api/types';
import { formatTimestampDate } from '../../format/calendarDate';
import { i18n } from '../../locales/i18n';
import type { Profile } from '../profiles/profiles';

const STALE_AFTER_MINUTES = 48 * 60;
const PAUSE_AFTER_MINUTES = 45 * 24 * 60;
const VERIFICATION_LINK_MINUTES = 7 * 24 * 60;

/** The reasons that only a plan or a seat on one can remove. */
export const SEAT_REASONS: readonly (WatchCondition | undefined)[] = [
  'noPlan',
  'planExpired',
  'noSeat',
  'overSeatLimit',
];

const t = i18n.getFixedT(null, 'watch');

/** `stale` is an active Watch whose last successful check is over 48 hours old. */
export type WatchCondition = 'active' | 'stale' | Schemas['WatchReason'];

export interface WatchSummary {
  state: Schemas['WatchState'];
  condition: WatchCondition;
  title: string;
  /** One line: the last check, or the reason and the next step. */
  detail: string;
  explanation: string;
}

/** Formats `timestamp` as "today", "yesterday" or "on 4 January 2027". */
export function formatCheckDay(timestamp: string, now: Date): string {
  const dayCount = differenceInCalendarDays(now, timestamp);
  if (dayCount > 1) {
    return t('day.on', { date: formatTimestampDate(timestamp) });
  }
  return dayCount === 1 ? t('day.yesterday') : t('day.today');
}

function getCondition(overview: Schemas['Overview'] | undefined, now: Date): WatchCondition {
  if (overview === undefined) {
    return 'noPlan';
  }
  const { state, reason = 'noPlan', lastCheckedAt } = overview.watch;
  if (state !== 'active') {
    return reason;
  }
  // A cached overview can outlive the 45 days while the phone is offline.
  if (differenceInMinutes(now, overview.user.lastOpenedAt) >= PAUSE_AFTER_MINUTES) {
    return 'inactive';
  }
  const isStale = lastCheckedAt && differenceInMinutes(now, lastCheckedAt) > STALE_AFTER_MINUTES;
  return isStale ? 'stale' : 'active';
}

function getState(condition: WatchCondition): Schemas['WatchState'] {
  if (condition === 'active' || condition === 'stale') {
    return 'active';
  }
  return condition === 'inactive' ? 'paused' : 'off';
}

/** Words the user's Watch status at `now`. Without an account, `overview` is undefined. */
export function summarizeWatch(overview: Schemas['Overview'] | undefined, now: Date): WatchSummary {
  const condition = getCondition(overview, now);
  const state = getState(condition);
  const lastCheckedAt = overview?.watch.lastCheckedAt;
  const values = {
    count: overview?.watch.watchedEmailCount ?? 0,
    day: lastCheckedAt ? formatCheckDay(lastCheckedAt, now) : '',
  };
  const isAwaitingFirstCheck = condition === 'active' && lastCheckedAt === undefined;
  return {
    state,
    condition,
    title: t(`state.${state}`),
    detail: isAwaitingFirstCheck ? t('firstCheckPending') : t(`detail.${condition}`, values),
    explanation: t(`explanation.${condition}`, values),
  };
}

export function hasWatchConsent(overview: Schemas['Overview'] | undefined): boolean {
  return overview?.profiles.some(({ watchConsent }) => watchConsent) ?? false;
}

export type VerificationStatus = 'verified' | 'pending' | 'expired' | 'stopped' | 'unsent';

export function getVerificationStatus(email: Schemas['Email'], now: Date): VerificationStatus {
  const { verified, verificationSentAt, stoppedAt } = email;
  if (verified) {
    return 'verified';
  }
  if (stoppedAt && (!verificationSentAt || new Date(stoppedAt) >= new Date(verificationSentAt))) {
    return 'stopped';
  }
  if (!verificationSentAt) {
    return 'unsent';
  }
  const ageMinutes = differenceInMinutes(now, verificationSentAt);
  return ageMinutes < VERIFICATION_LINK_MINUTES ? 'pending' : 'expired';
}

/** Returns true if `profile` has both consent and a seat on an active plan. */
export function isWatchEnabled({ registration }: Profile): boolean {
  return registration?.watchConsent === true && !SEAT_REASONS.includes(registration.watch.reason);
}
