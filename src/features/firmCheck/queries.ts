import { useMutation, useQuery } from '@tanstack/react-query';
import { unwrapResponse, type ApiClient } from '../../api/client';
import { useApi, useIsSignedIn } from '../session/hooks';
import { useCachedQuery } from '../session/useCachedQuery';
import type { CheckRequest, CheckResult } from './types';

/** A result lasts as long as its screen: it never changes unasked, and is never shown again later. */
const SCREEN_LIFETIME = { staleTime: Infinity, gcTime: 0 } as const;

function runCheck(api: ApiClient, request: CheckRequest): Promise<CheckResult> {
  return unwrapResponse(
    'domain' in request
      ? api.POST('/domains/check', { body: request })
      : api.POST('/firms/check', { body: request }),
  );
}

export function useFirmSearch(query: string) {
  const api = useApi();
  return useQuery({
    ...SCREEN_LIFETIME,
    queryKey: ['firmSearch', query],
    queryFn: () => unwrapResponse(api.POST('/firms/search', { body: { query } })),
    enabled: useIsSignedIn(),
  });
}

/** Runs a check from a form, which stays open to show a refused field. */
export function useSubmitCheck() {
  const api = useApi();
  return useMutation({ mutationFn: (request: CheckRequest) => runCheck(api, request) });
}

/** Runs `request` once the user is signed in, unless `initialResult` already answers it. */
export function useCheckResult(request: CheckRequest, initialResult?: CheckResult) {
  const api = useApi();
  return useQuery({
    ...SCREEN_LIFETIME,
    queryKey: ['firmCheck', request],
    queryFn: () => runCheck(api, request),
    initialData: initialResult,
    enabled: useIsSignedIn(),
  });
}

export function useRecentWarnings() {
  return useCachedQuery({
    name: 'firmWarnings',
    fetchData: (api) => unwrapResponse(api.GET('/firm-warnings')),
  });
}
