import { useMemo } from 'react';
import { useNow } from '../../platform/useNow';
import { getHeadlineAdvice } from '../breaches/advice';
import { type AlertDetail, isHandled, sortByUrgency } from '../breaches/alerts';
import { useAlerts } from '../breaches/hooks';
import { useOverview } from '../overview/useOverview';
import { OWN_PROFILE_ID } from '../profiles/localProfile';
import { useProfile } from '../profiles/useProfiles';
import { useAccount } from '../session/hooks';
import { type Checkup, evaluateCheckup } from './checkup';
import { answerCollection, guideCompletionCollection, socialAppsCollection } from './collections';
import { toResponses } from './storage';
import type { BreachAlert, Responses } from './types';
import { useDeviceFacts } from './useDeviceFacts';
import { useProfileRecords } from './useProfileRecords';

export interface ProfileCheckup extends Checkup {
  profileId: string;
  responses: Responses;
  /** The time at which the check-up was evaluated. */
  now: Date;
  /** False while the account's alerts or the phone's facts are missing, which skews the score. */
  hasAllInputs: boolean;
}

function toBreachAlert(alert: AlertDetail): BreachAlert {
  const { breach, email, profile } = alert;
  return {
    id: alert.id,
    breachTitle: breach.title,
    actionTitle: getHeadlineAdvice(breach)?.title ?? breach.title,
    emailAddress: profile.emails.length > 1 ? email.address : undefined,
    dataClasses: breach.dataClasses,
    addedAt: breach.addedDate,
    isHandled: isHandled(alert),
  };
}

export function useResponses(profileId: string): Responses {
  const answers = useProfileRecords(answerCollection, profileId);
  const socialApps = useProfileRecords(socialAppsCollection, profileId);
  const completions = useProfileRecords(guideCompletionCollection, profileId);
  return useMemo(
    () => toResponses({ answers, socialApps, completions }),
    [answers, socialApps, completions],
  );
}

/** Evaluates a profile's check-up. OWN_PROFILE_ID works before that profile has been created. */
export function useCheckup(profileId: string): ProfileCheckup {
  const now = useNow();
  const responses = useResponses(profileId);
  const registration = useProfile(profileId)?.registration;
  const allAlerts = useAlerts();
  const { facts, isPending: areFactsPending } = useDeviceFacts();
  const hasAccount = useAccount() !== undefined;
  const hasOverview = useOverview().data !== undefined;
  const hasAllInputs = !areFactsPending && (hasOverview || !hasAccount);

  return useMemo(() => {
    const alerts = allAlerts.filter((alert) => alert.profile.id === registration?.id);
    const input = {
      responses,
      alerts: sortByUrgency(alerts).map(toBreachAlert),
      hasCheckedEmail: registration?.emails.some((email) => email.lastCheckedAt) ?? false,
      device: profileId === OWN_PROFILE_ID ? facts : null,
    };
    return { ...evaluateCheckup(input, now), profileId, responses, now, hasAllInputs };
  }, [allAlerts, facts, hasAllInputs, now, profileId, registration, responses]);
}
