import { isBefore } from 'date-fns/isBefore';
import type { Schemas } from '../../api/types';
import { getBreachOrigin } from './advice';
import { getSeverity } from './dataClasses';

type Overview = Schemas['Overview'];

/** An alert with the records that it refers to. */
export interface AlertDetail extends Pick<Schemas['Alert'], 'id' | 'state' | 'createdAt'> {
  breach: Schemas['Breach'];
  email: Schemas['Email'];
  profile: Schemas['Profile'];
}

export function findEmail(overview: Overview | undefined, emailId: string) {
  return overview?.profiles.flatMap(({ emails }) => emails).find(({ id }) => id === emailId);
}

/** Returns true if `email` has results that are no older than `check`. */
export function includesCheck(
  email: Schemas['Email'] | undefined,
  check: Schemas['BreachCheck'] | undefined,
): boolean {
  const lastCheckedAt = email?.lastCheckedAt;
  return lastCheckedAt !== undefined && !(check && isBefore(lastCheckedAt, check.checkedAt));
}

/** Returns the overview's alerts, newest first. */
export function getAlertDetails(overview: Overview | undefined): AlertDetail[] {
  if (overview === undefined) {
    return [];
  }
  const breaches = new Map(overview.breaches.map((breach) => [breach.name, breach]));
  return overview.alerts.flatMap(({ id, state, createdAt, breachName, profileId, emailId }) => {
    const breach = breaches.get(breachName);
    const profile = overview.profiles.find((candidate) => candidate.id === profileId);
    const email = profile?.emails.find((candidate) => candidate.id === emailId);
    return breach && profile && email ? [{ id, state, createdAt, breach, email, profile }] : [];
  });
}

export function countNewAlerts(overview: Overview | undefined): number {
  return overview?.alerts.filter(({ state }) => state === 'new').length ?? 0;
}

export function isHandled({ state }: Pick<AlertDetail, 'state'>): boolean {
  return state === 'handled';
}

/** `alertsDeleted` is no all-clear: a deleted alert may never have been handled. */
export type ResultStatus = 'nothingFound' | 'found' | 'alertsDeleted' | 'allHandled';

/** Summarises the last check of `email`. `alerts` are that email's remaining alerts. */
export function getResultStatus(
  { breachCount }: Schemas['Email'],
  alerts: readonly AlertDetail[],
): ResultStatus {
  if (breachCount === 0) {
    return 'nothingFound';
  }
  if (!alerts.every(isHandled)) {
    return 'found';
  }
  return alerts.length < breachCount ? 'alertsDeleted' : 'allHandled';
}

function isSevere(breach: Schemas['Breach']): boolean {
  return (
    getBreachOrigin(breach) === 'malware' ||
    breach.dataClasses.some((dataClass) => getSeverity(dataClass) === 'high')
  );
}

/** Returns a copy of `alerts`: unhandled first, then severe, then the most recent breach. */
export function sortByUrgency(alerts: readonly AlertDetail[]): AlertDetail[] {
  return [...alerts].sort(
    (first, second) =>
      Number(isHandled(first)) - Number(isHandled(second)) ||
      Number(isSevere(second.breach)) - Number(isSevere(first.breach)) ||
      second.breach.breachDate.localeCompare(first.breach.breachDate),
  );
}
