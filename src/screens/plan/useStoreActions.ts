import { useTranslation } from 'react-i18next';
import { useDialog } from '../../components/DialogProvider';
import { useToast } from '../../components/ToastProvider';
import { usePurchaseMutation, type PurchaseFlow } from '../../features/plan/hooks';
import type { PlanChoice } from '../../features/plan/products';
import { buyPlan, restorePlan, type PurchaseOutcome } from '../../features/plan/purchases';
import { useRequireSignIn } from '../../features/session/useRequireSignIn';
import { useServices } from '../../platform/ServicesContext';
import { useShowError } from '../shared/errorViews';

/** Runs a purchase or a restore after sign-in, and tells the user how it ended. */
export function usePurchaseActions(onConfirmed?: () => void) {
  const { t } = useTranslation('plan');
  const { billing } = useServices();
  const dialog = useDialog();
  const toast = useToast();
  const showError = useShowError();
  const requireSignIn = useRequireSignIn();
  const mutation = usePurchaseMutation();

  function reportOutcome(outcome: PurchaseOutcome, successMessage: string) {
    switch (outcome) {
      case 'confirmed':
        toast.show(successMessage);
        onConfirmed?.();
        break;
      case 'cancelled':
        toast.show(t('outcomes.cancelled'));
        break;
      case 'purchasePending':
      case 'unconfirmed':
        // IncompletePurchase shows these for as long as they last.
        break;
      default:
        void dialog.showMessage({
          title: t(`outcomes.${outcome}.title`),
          message: t(`outcomes.${outcome}.message`, { store: t(`stores.${billing.store}`) }),
        });
    }
  }

  async function startFlow(flow: PurchaseFlow, successMessage: string) {
    if (!(await requireSignIn())) {
      return;
    }
    try {
      reportOutcome(await mutation.mutateAsync(flow), successMessage);
    } catch (error) {
      showError(error);
    }
  }

  const isRestoring = mutation.isPending && mutation.variables === restorePlan;
  return {
    isRestoring,
    isBuying: mutation.isPending && !isRestoring,
    isPaymentPending: mutation.data === 'purchasePending',
    startRestore: () => void startFlow(restorePlan, t('outcomes.restored')),
    startPurchase: (choice: PlanChoice, isChange: boolean) =>
      void startFlow(
        (context) => buyPlan(context, choice, isChange),
        isChange ? t('outcomes.changed') : t('outcomes.purchased'),
      ),
  };
}

export type PurchaseActions = ReturnType<typeof usePurchaseActions>;

/** Returns a function that opens the store's subscription settings, or says how to find them. */
export function useOpenStoreSettings(): () => void {
  const { t } = useTranslation('plan');
  const { billing } = useServices();
  const dialog = useDialog();
  const store = t(`stores.${billing.store}`);

  return () =>
    void billing.openSubscriptionSettings().catch(() =>
      dialog.showMessage({
        title: t('settingsFailed.title', { store }),
        message: t('settingsFailed.message', { store }),
      }),
    );
}
