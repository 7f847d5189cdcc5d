import { differenceInCalendarDays } from 'date-fns/differenceInCalendarDays';
import { parseISO } from 'date-fns/parseISO';
import type { Area } from '../../content/checkup/areas';
import { MINIMUM_SUPPORTED_OS_VERSIONS } from '../../content/checkup/supportedOsVersions';
import { getEffectiveChoice } from './responses';
import type { BreachAlert, CheckupInput, DeviceFacts, Signal } from './types';

const RECENT_BREACH_MAX_AGE_DAYS = 365;

// Data class names from the Have I Been Pwned catalogue.
const PASSWORD_CLASSES = ['Passwords', 'Historical passwords'];
const PHONE_NUMBER_CLASSES = ['Phone numbers'];
const SOCIAL_PROFILE_CLASSES = ['Social media profiles'];

function hasUnhandledLeak(alerts: BreachAlert[], dataClasses: string[]): boolean {
  return alerts.some(
    (alert) => !alert.isHandled && alert.dataClasses.some((name) => dataClasses.includes(name)),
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
      return hasUnhandledLeak(alerts, PASSWORD_CLASSES) ? ['passwordLeaked'] : [];
    case 'twoStep':
      return hasUnhandledLeak(alerts, PASSWORD_CLASSES) && lacksTwoStep(input, now)
        ? ['passwordLeakedWithoutTwoStep']
        : [];
    case 'device':
      return device ? listDeviceSignals(device) : [];
    case 'phone':
      return hasUnhandledLeak(alerts, PHONE_NUMBER_CLASSES) ? ['phoneNumberLeaked'] : [];
    case 'social':
      return hasUnhandledLeak(alerts, SOCIAL_PROFILE_CLASSES) ? ['socialProfileLeaked'] : [];
  }
}
