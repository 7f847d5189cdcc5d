import { useQuery } from '@tanstack/react-query';
import { useServices } from '../../platform/ServicesContext';

export const RECOVERY_KEY_QUERY_KEY = ['hasRecoveryKey'];

/** Returns false until the keychain has been read. The key itself stays out of the query cache. */
export function useHasRecoveryKey(): boolean {
  const { secureStore } = useServices();
  const { data = false } = useQuery({
    queryKey: RECOVERY_KEY_QUERY_KEY,
    queryFn: async () => (await secureStore.getItem('recoveryKey')) !== null,
    gcTime: 0,
  });
  return data;
}
