import { useQuery, type UseQueryResult } from '@tanstack/react-query';
import type { ApiClient } from '../../api/client';
import { useServices } from '../../platform/ServicesContext';
import { useDatabase } from '../../storage/hooks';
import { serverCacheCollection } from './account';
import { useAccount, useIsSignedIn, useSession } from './hooks';

export interface CachedQuery<Data> {
  /** The first element of the query key, and the id of the cache record. */
  name: string;
  fetchData(api: ApiClient): Promise<Data>;
  staleTime?: number;
  isEnabled?: boolean;
}

/** Reads the signed-in user's server data, starting from the copy kept for offline reading. */
export function useCachedQuery<Data>({
  name,
  fetchData,
  staleTime = 0,
  isEnabled = true,
}: CachedQuery<Data>): UseQueryResult<Data> {
  const { appVersion } = useServices().device;
  const database = useDatabase();
  const session = useSession();
  const account = useAccount();
  const isSignedIn = useIsSignedIn();

  return useQuery({
    queryKey: [name, account?.userId],
    enabled: isSignedIn && isEnabled,
    staleTime,
    initialData() {
      const cached = account && database.get(serverCacheCollection, name);
      return cached?.appVersion === appVersion ? (cached.data as Data) : undefined;
    },
    async queryFn({ signal }) {
      const data = await fetchData(session.api);
      // Signing out aborts the query, and its reply must not refill the cache.
      if (!signal.aborted) {
        // A full disk costs only the offline copy, so the fresh reply is still shown.
        database.put(serverCacheCollection, { id: name, appVersion, data }).catch(() => undefined);
      }
      return data;
    },
  });
}
