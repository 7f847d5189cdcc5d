import { useMutation, useMutationState, useQuery, useQueryClient } from '@tanstack/react-query';
import { useServices } from '../../platform/ServicesContext';
import { useRefreshOverview } from '../overview/useOverview';
import { useApi } from '../session/hooks';
import { PRODUCT_IDS } from './products';
import type { PurchaseContext, PurchaseOutcome } from './purchases';
import { PURCHASE_MUTATION_KEY, useUnconfirmedPurchaseKey } from './useUnfinishedPurchases';

/** Returns the store's products with their prices. A store that sells none is an error. */
export function useProducts() {
  const { billing } = useServices();
  return useQuery({
    queryKey: ['storeProducts'],
    async queryFn() {
      const products = await billing.getProducts(PRODUCT_IDS);
      if (products.length === 0) {
        throw new Error(`${billing.store} returned none of PRODUCT_IDS`);
      }
      return products;
    },
  });
}

export type PurchaseFlow = (context: PurchaseContext) => Promise<PurchaseOutcome>;

/** Runs a purchase or a restore, and stays pending until the overview shows its effect. */
export function usePurchaseMutation() {
  const { billing } = useServices();
  const api = useApi();
  const queryClient = useQueryClient();
  const unconfirmedPurchaseKey = useUnconfirmedPurchaseKey();
  const refreshOverview = useRefreshOverview();

  return useMutation({
    mutationKey: PURCHASE_MUTATION_KEY,
    mutationFn: (runFlow: PurchaseFlow) => runFlow({ api, billing }),
    async onSuccess(outcome) {
      if (outcome === 'confirmed' || outcome === 'unconfirmed') {
        queryClient.setQueryData(unconfirmedPurchaseKey, outcome === 'unconfirmed');
      }
      if (outcome === 'confirmed' || outcome === 'alreadySubscribed') {
        await refreshOverview();
      }
    },
  });
}

/** Returns true if the store left the latest purchase since launch waiting for approval. */
export function useIsLatestPurchasePending(): boolean {
  const outcomes = useMutationState({
    filters: { mutationKey: PURCHASE_MUTATION_KEY, status: 'success' },
    select: (mutation) => mutation.state.data,
  });
  return outcomes.at(-1) === 'purchasePending';
}
