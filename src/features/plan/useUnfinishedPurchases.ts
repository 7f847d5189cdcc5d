import { useQuery, useQueryClient } from '@tanstack/react-query';
import { useEffect, useEffectEvent } from 'react';
import { useServices } from '../../platform/ServicesContext';
import { useIsOffline } from '../../platform/useIsOffline';
import { useOnForeground } from '../../platform/useOnForeground';
import { useRefreshOverview } from '../overview/useOverview';
import { useAccount, useApi, useIsSignedIn } from '../session/hooks';
import { confirmPurchases } from './purchases';

export const PURCHASE_MUTATION_KEY = ['purchase'];

export function useUnconfirmedPurchaseKey() {
  return ['hasUnconfirmedPurchase', useAccount()?.userId];
}

/**
 * Sends the store's unfinished purchases to the server. `data` is true while one of them is paid
 * for and the server has not answered. Without such a purchase, it makes no server request.
 */
export function useHasUnconfirmedPurchase() {
  const { billing } = useServices();
  const api = useApi();
  const refreshOverview = useRefreshOverview();

  return useQuery({
    queryKey: useUnconfirmedPurchaseKey(),
    enabled: useIsSignedIn(),
    staleTime: Infinity,
    async queryFn() {
      const purchases = await billing.getUnfinishedPurchases();
      const confirmation = await confirmPurchases({ api, billing }, purchases);
      if (confirmation === 'confirmed') {
        await refreshOverview();
      }
      return confirmation === 'unconfirmed';
    },
  });
}

/**
 * Completes purchases that were interrupted or approved later: at launch, after sign-in, in the
 * foreground, on reconnecting, and when the store reports one. Mount it once.
 */
export function useUnfinishedPurchases(): void {
  const { billing } = useServices();
  const queryClient = useQueryClient();
  const queryKey = useUnconfirmedPurchaseKey();
  const isOffline = useIsOffline();
  useHasUnconfirmedPurchase();

  function completePurchases() {
    // A purchase in progress sends its own result.
    if (queryClient.isMutating({ mutationKey: PURCHASE_MUTATION_KEY }) === 0) {
      void queryClient.invalidateQueries({ queryKey });
    }
  }
  const onPurchaseOrReconnect = useEffectEvent(completePurchases);

  useOnForeground(completePurchases);
  useEffect(() => billing.addPurchaseListener(() => onPurchaseOrReconnect()), [billing]);
  useEffect(() => {
    if (!isOffline) {
      onPurchaseOrReconnect();
    }
  }, [isOffline]);
}
