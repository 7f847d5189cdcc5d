import { useIsFocused } from '@react-navigation/native';
import { useMutation, useQuery, useQueryClient } from '@tanstack/react-query';
import { useEffect, useEffectEvent, useMemo } from 'react';
import { useServices } from '../../platform/ServicesContext';
import { useOnForeground } from '../../platform/useOnForeground';
import { useOverview, useRefreshOverview } from '../overview/useOverview';
import { useAccount, useApi } from '../session/hooks';
import { useCachedQuery } from '../session/useCachedQuery';
import { fetchHousehold, type HouseholdClient } from './requests';
import { readSecrets } from './secrets';
import { buildHouseholdView } from './view';

const householdQuery = { name: 'household', fetchData: fetchHousehold };

/**
 * Returns the household with its scores decrypted. `view` is undefined until it has loaded, and
 * without a plan. It only follows the cache, unless it is given a `refetchInterval` in milliseconds.
 */
export function useHousehold({ refetchInterval }: { refetchInterval?: number } = {}) {
  const { secureStore } = useServices();
  const subscriptionId = useOverview().data?.subscription?.id;
  const household = useCachedQuery(
    { ...householdQuery, refetchInterval },
    refetchInterval !== undefined && subscriptionId !== undefined,
  );
  const secrets = useQuery({
    queryKey: [householdQuery.name, 'secrets', useAccount()?.userId],
    queryFn: () => readSecrets(secureStore),
  });
  const view = useMemo(
    () =>
      household.data && household.data.id === subscriptionId && secrets.data
        ? buildHouseholdView(household.data, secrets.data)
        : undefined,
    [household.data, secrets.data, subscriptionId],
  );
  const { organiserSeed, memberKeyrings = [] } = secrets.data ?? {};

  return {
    view,
    hasSecrets: organiserSeed !== undefined || memberKeyrings.length > 0,
    error: household.isFetching ? null : (household.error ?? secrets.error),
    isFetching: household.isFetching,
    refetch: household.refetch,
  };
}

/** Returns a function that reads the overview, this phone's secrets and the household again. */
export function useRefreshHousehold(): () => Promise<void> {
  const queryClient = useQueryClient();
  const refreshOverview = useRefreshOverview();
  const { refetch } = useHousehold();
  return async () => {
    await Promise.all([
      refreshOverview(),
      queryClient.invalidateQueries({ queryKey: [householdQuery.name, 'secrets'] }),
      refetch(),
    ]);
  };
}

/** Refreshes the household whenever the calling screen comes into view, since others change it. */
export function useRefreshHouseholdOnFocus(): void {
  const isFocused = useIsFocused();
  const refreshHousehold = useRefreshHousehold();

  function refreshIfFocused(): void {
    if (isFocused) {
      void refreshHousehold();
    }
  }

  const handleFocusChange = useEffectEvent(refreshIfFocused);
  useEffect(() => handleFocusChange(), [isFocused]);
  useOnForeground(refreshIfFocused);
}

/** A mutation that waits for earlier household mutations, since each may change the key. */
export function useHouseholdMutation<Result, Variables = void>(
  sendRequests: (client: HouseholdClient, variables: Variables) => Promise<Result>,
) {
  const { secureStore, random } = useServices();
  const api = useApi();
  const refreshHousehold = useRefreshHousehold();
  return useMutation({
    scope: { id: householdQuery.name },
    mutationFn: (variables: Variables) => sendRequests({ api, secureStore, random }, variables),
    onSuccess: refreshHousehold,
    onError: () => void refreshHousehold(),
  });
}
