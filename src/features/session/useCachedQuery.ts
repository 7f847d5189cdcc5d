import { queryOptions, useQuery, type UseQueryResult } from '@tanstack/react-query';
import type { ApiClient } from '../../api/client';
import { useServices } from '../../platform/ServicesContext';
import { useDatabase } from '../../storage/hooks';
import { serverCacheCollection } from './account';
import { useAccount, useApi, useIsSignedIn } from './hooks';

export interface CachedQuery<Data> {
  /** The first element of the query key, and the id of the cache record. */
  name: string;
  fetchData(api: ApiClient): Promise<Data>;
  staleTime?: number;
  refetchInterval?: number;
}

/** Returns a function that builds the TanStack Query options of `query` for one user. */
export function useCachedQueryOptions<Data>({ name, fetchData, ...timing }: CachedQuery<Data>) {
  const { appVersion } = useServices().device;
  const database = useDatabase();
  const api = useApi();

  return (userId: string | undefined) =>
    queryOptions<Data>({
      queryKey: [name, userId],
      ...timing,
      initialData() {
        const cached = database.get(serverCacheCollection, name);
        const isUsable = userId !== undefined && cached?.appVersion === appVersion;
        return isUsable ? (cached.data as Data) : undefined;
      },
      async queryFn({ signal }) {
        const data = await fetchData(api);
        // Signing out aborts the query, and its reply must not refill the cache.
        if (!signal.aborted) {
          // A full disk costs only the offline copy, so the fresh reply is still shown.
          database
            .put(serverCacheCollection, { id: name, appVersion, data })
            .catch(() => undefined);
        }
        return data;
      },
    });
}

/** Reads the signed-in user's server data, starting from the copy kept for offline reading. */
export function useCachedQuery<Data>(
  query: CachedQuery<Data>,
  isEnabled = true,
): UseQueryResult<Data> {
  const buildOptions = useCachedQueryOptions(query);
  const account = useAccount();
  const isSignedIn = useIsSignedIn();
  return useQuery({ ...buildOptions(account?.userId), enabled: isSignedIn && isEnabled });
}
