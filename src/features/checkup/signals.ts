import { differenceInCalendarDays } from 'date-fns/differenceInCalendarDays';
import { parseISO } from 'date-fns/parseISO';
import type { Area } from '../../content/checkup/areas';
import { MINIMUM_SUPPORTED_OS_VERSIONS } from '../../content/checkup/supportedOsVersions';
import { type DataCategory, getDataCategory } from '../breaches/dataClasses';
import { getEffectiveChoice } from './responses';
import type { BreachAlert, CheckupInput, DeviceFacts, Signal } from './types';

const RECENT_BREACH_MAX_AGE_DAYS = 365;

function hasUnhandledLeak(alerts: BreachAlert[], category: DataCategory): boolean {
  return alerts.some(
    (alert) => !alert.isHandled && alert.dataClasses.map(getDataCategory).includes(category),
  );
}

function getBreachSignal({ alerts, hasCheckedEmail }: CheckupInput, now: Date): Signal {
  if (alerts.some((alert) => !alert.isHandled)) {
    return 'unhandledBreach';
  }
  if (!hasCheckedEmail) {
    return 'noEmailChecked';
  }
  const hasRecentBreach = alerts.some(
    (alert) => differenceInCalendarDays(now, parseISO(alert.addedAt)) <= RECENT_BREACH_MAX_AGE_DAYS,
  );
  return hasRecentBreach ? 'recentBreach' : 'noRecentBreach';
}

function listDeviceSignals({ platform, hasScreenLock, osMajorVersion }: DeviceFacts): Signal[] {
  const signals: Signal[] = [];
  if (hasScreenLock !== null) {
    signals.push(hasScreenLock ? 'screenLockOn' : 'screenLockOff');
  }
  if (osMajorVersion !== null) {
    const isSupported = osMajorVersion >= MINIMUM_SUPPORTED_OS_VERSIONS[platform];
    signals.push(isSupported ? 'osSupported' : 'osUnsupported');
  }
  return signals;
}

function lacksTwoStep({ responses }: CheckupInput, now: Date): boolean {
  return (
    getEffectiveChoice('twoStepEmail', responses, now) === 'no' ||
    getEffectiveChoice('twoStepAccounts', responses, now) === 'no'
  );
}

/** Returns the automatic signals that apply to `area` at `now`. */
export function listSignals(area: Area, input: CheckupInput, now: Date): Signal[] {
  const { alerts, device } = input;
  switch (area) {
    case 'breaches':
      return [getBreachSignal(input, now)];
    case 'passwords':
      return hasUnhandledLeak(alerts, 'password') ? ['passwordLeaked'] : [];
    case 'twoStep':
      return hasUnhandledLeak(alerts, 'password') && lacksTwoStep(input, now)
        ? ['passwordLeakedWithoutTwoStep']
        : [];
    case 'device':
      return device ? listDeviceSignals(device) : [];
    case 'phone':
      return hasUnhandledLeak(alerts, 'phoneNumber') ? ['phoneNumberLeaked'] : [];
    case 'social':
      return hasUnhandledLeak(alerts, 'socialProfile') ? ['socialProfileLeaked'] : [];
  }
}
