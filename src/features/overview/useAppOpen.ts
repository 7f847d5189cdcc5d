import { useMutation } from '@tanstack/react-query';
import { useEffect } from 'react';
import { unwrapResponse } from '../../api/client';
import { useServices } from '../../platform/ServicesContext';
import { useIsOffline } from '../../platform/useIsOffline';
import { useOnForeground } from '../../platform/useOnForeground';
import { useDatabase } from '../../storage/hooks';
import { useSession } from '../session/hooks';
import { saveResumeNotice } from '../watch/resumeNotice';
import { useRefreshOverview } from './useOverview';

/**
 * Tells the server that the app is open, which renews the session and resumes a paused Watch, and
 * then refreshes the overview. It runs at launch, in the foreground and on reconnecting.
 */
export function useAppOpen(): void {
  const { appState, notifications } = useServices();
  const database = useDatabase();
  const session = useSession();
  const isOffline = useIsOffline();
  const refreshOverview = useRefreshOverview();

  const { mutate: recordAppOpen } = useMutation({
    async mutationFn() {
      const previousToken = session.token;
      if (previousToken === null || appState.getStatus() === 'background') {
        return;
      }
      const { token, wasInactive } = await unwrapResponse(session.api.POST('/session/app-open'));
      await session.renewToken(previousToken, token);
      if (wasInactive && session.token === token) {
        await saveResumeNotice(database);
      }
    },
    onSettled: refreshOverview,
  });

  useEffect(() => {
    if (!isOffline) {
      recordAppOpen();
    }
  }, [isOffline, recordAppOpen]);
  useOnForeground(recordAppOpen);
  useEffect(
    () => notifications.subscribeToPushes(() => void refreshOverview()),
    [notifications, refreshOverview],
  );
}
