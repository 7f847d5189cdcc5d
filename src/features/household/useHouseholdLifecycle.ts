import { useNavigation } from '@react-navigation/native';
import { useEffect, useEffectEvent } from 'react';
import { toCalendarDate } from '../../format/calendarDate';
import { useServices } from '../../platform/ServicesContext';
import { useDeepLinks } from '../../platform/useDeepLinks';
import { useIsOffline } from '../../platform/useIsOffline';
import { useOnForeground } from '../../platform/useOnForeground';
import { useCheckup } from '../checkup/useCheckup';
import { useOverview } from '../overview/useOverview';
import { OWN_PROFILE_ID } from '../profiles/localProfile';
import { useIsSignedIn } from '../session/hooks';
import { useHousehold, useHouseholdMutation } from './hooks';
import { findCodeInLink } from './inviteCode';
import { synchronizeHousehold } from './requests';

/** Opens the join screen for an invite link. */
export function useInviteLinks(): void {
  const navigation = useNavigation();
  useDeepLinks((url) => {
    const code = findCodeInLink(url);
    if (code !== null) {
      navigation.navigate('JoinHousehold', { code });
    }
  });
}

/**
 * Rotates the key after a departure, and keeps the user's shared score current. It makes no request
 * unless cached data shows such work. A failure is retried in the foreground and on reconnecting.
 */
export function useHouseholdSync(): void {
  const { clock } = useServices();
  const overview = useOverview().data;
  const { view, hasSecrets } = useHousehold();
  const { score, hasAllInputs } = useCheckup(OWN_PROFILE_ID);
  const isOffline = useIsOffline();
  const isSignedIn = useIsSignedIn();

  const ownProfile = overview?.profiles.find(({ managed }) => !managed);
  const keyStatus = overview?.householdKey;
  const self = view?.members.find(({ profileId }) => profileId === ownProfile?.id);
  // A rotation deletes every score, so a view of an earlier key says nothing about the server's.
  const isViewCurrent = view?.keyVersion === keyStatus?.keyVersion;
  const sharedScore = (isViewCurrent ? self?.sharedScore?.score : null) ?? null;
  const isScoreStale = ownProfile?.shareScore === true && hasAllInputs && score !== sharedScore;
  const hasKeyWork =
    overview?.subscription?.role === 'organiser' &&
    (keyStatus?.isRotationDue === true || view?.hasKeyWork === true);
  const canSynchronize =
    isSignedIn && !isOffline && hasSecrets && overview?.subscription?.status !== 'expired';

  const { mutate } = useHouseholdMutation((client) => {
    const ownScore = hasAllInputs ? { score, date: toCalendarDate(clock.getNow()) } : undefined;
    return synchronizeHousehold(client, ownProfile?.id, ownScore);
  });

  function synchronizeIfDue(): void {
    if (canSynchronize && (isScoreStale || hasKeyWork)) {
      mutate();
    }
  }

  const handleChange = useEffectEvent(synchronizeIfDue);
  useEffect(
    () => handleChange(),
    [canSynchronize, hasKeyWork, isScoreStale, score, keyStatus?.keyVersion, view?.isKeyMissing],
  );
  useOnForeground(synchronizeIfDue);
}
