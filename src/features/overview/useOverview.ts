import { useMutation, useQueryClient } from '@tanstack/react-query';
import { useCallback } from 'react';
import { unwrapResponse, type ApiClient } from '../../api/client';
import type { Schemas } from '../../api/types';
import { useApi } from '../session/hooks';
import { useCachedQuery, useCachedQueryOptions, type CachedQuery } from '../session/useCachedQuery';

export type Overview = Schemas['Overview'];

const overviewQuery: CachedQuery<Overview> = {
  name: 'overview',
  fetchData: (api) => unwrapResponse(api.GET('/overview')),
  staleTime: Infinity,
};

/**
 * Returns the user's profiles, emails, alerts, plan and Watch status. `data` is undefined without
 * an account. It is refetched when the app opens, after a mutation and on `refetch`, not on mount.
 */
export function useOverview() {
  return useCachedQuery(overviewQuery);
}

/** Returns a function that loads the overview of a user who has just signed in. It never rejects. */
export function useLoadOverview(): (userId: string) => Promise<void> {
  const queryClient = useQueryClient();
  const buildOptions = useCachedQueryOptions(overviewQuery);
  return (userId) => queryClient.prefetchQuery({ ...buildOptions(userId), staleTime: 0 });
}

export function useRefreshOverview(): () => Promise<void> {
  const queryClient = useQueryClient();
  return useCallback(async () => {
    const queryKey = [overviewQuery.name];
    // Invalidation restarts a refetch, but joins a first fetch, whose reply may predate the change.
    await queryClient.cancelQueries({
      queryKey,
      predicate: ({ state }) => state.data === undefined,
    });
    await queryClient.invalidateQueries({ queryKey });
  }, [queryClient]);
}

/** A mutation that stays pending until the overview shows its effect. */
export function useOverviewMutation<Result, Variables = void>(
  sendRequest: (api: ApiClient, variables: Variables) => Promise<Result>,
) {
  const api = useApi();
  const refreshOverview = useRefreshOverview();
  return useMutation({
    mutationFn: (variables: Variables) => sendRequest(api, variables),
    onSuccess: refreshOverview,
    // A refusal often means that the cached overview is out of date.
    onError: () => void refreshOverview(),
  });
}

/** Returns true if the user has a seat, within the limit, on a plan that has not expired. */
export function hasActivePlan(overview: Overview | undefined): boolean {
  const subscription = overview?.subscription;
  return (
    subscription !== undefined &&
    subscription.status !== 'expired' &&
    subscription.seats.some((seat) => seat.isOwn && seat.isWithinLimit)
  );
}
