import { useQuery, useQueryClient } from '@tanstack/react-query';
import type { NotificationPermission } from './notifications';
import { useServices } from './ServicesContext';
import { useOnForeground } from './useOnForeground';

const QUERY_KEY = ['notificationPermission'];

/** Tracks the notification permission, which the user can change in the phone's settings. */
export function useNotificationPermission() {
  const { notifications } = useServices();
  const queryClient = useQueryClient();
  const { data: permission, refetch } = useQuery({
    queryKey: QUERY_KEY,
    queryFn: () => notifications.getPermission(),
  });
  useOnForeground(() => void refetch());

  async function requestPermission(): Promise<NotificationPermission> {
    const result = await notifications.requestPermission();
    // A read that began before the user answered would overwrite the answer.
    await queryClient.cancelQueries({ queryKey: QUERY_KEY });
    queryClient.setQueryData(QUERY_KEY, result);
    return result;
  }

  return { permission, requestPermission };
}
