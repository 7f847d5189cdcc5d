import { useNavigation } from '@react-navigation/native';
import { useMutation } from '@tanstack/react-query';
import { useEffect } from 'react';
import { useServices } from '../../platform/ServicesContext';
import { useNotificationPermission } from '../../platform/useNotificationPermission';
import { useDatabase } from '../../storage/hooks';
import { useOverview, useRefreshOverview } from '../overview/useOverview';
import { useApi, useIsSignedIn } from '../session/hooks';
import { pushRegistrationCollection, syncPushToken } from './pushRegistration';
import { hasWatchConsent } from './status';

/** Gives the server a push token only while Watch has consent and notifications are allowed. */
function usePushRegistration(): void {
  const { notifications } = useServices();
  const api = useApi();
  const database = useDatabase();
  const isSignedIn = useIsSignedIn();
  const { permission } = useNotificationPermission();
  const { data: overview, dataUpdatedAt } = useOverview();

  const { mutate: syncRegistration } = useMutation({
    scope: { id: 'pushRegistration' },
    async mutationFn() {
      if (!isSignedIn) {
        // The server drops a token with its session, so the next session must send it again.
        await database.clear(pushRegistrationCollection);
      } else if (overview !== undefined && permission !== undefined) {
        const isTokenNeeded = permission === 'granted' && hasWatchConsent(overview);
        await syncPushToken(
          api,
          database,
          isTokenNeeded ? await notifications.getPushToken() : null,
        );
      }
    },
  });

  // Each new overview retries a failed registration. Until then, alerts still arrive by email.
  useEffect(() => syncRegistration(), [syncRegistration, isSignedIn, permission, dataUpdatedAt]);
}

/** Keeps the push token registered, and opens the inbox when the user taps a push. */
export function useWatchLifecycle(): void {
  const { notifications } = useServices();
  const navigation = useNavigation();
  const refreshOverview = useRefreshOverview();

  usePushRegistration();
  useEffect(
    () =>
      notifications.subscribeToTaps('push', () => {
        // The cached overview predates the alert that the push announced.
        void refreshOverview();
        navigation.navigate('Alerts', undefined, { pop: true });
      }),
    [navigation, notifications, refreshOverview],
  );
}
