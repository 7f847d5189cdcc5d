import { useTranslation } from 'react-i18next';
import { Banner } from '../../components/Banner';
import { Button } from '../../components/Button';
import { Stack } from '../../components/Stack';
import { Text } from '../../components/Text';
import { useAnnouncement } from '../../components/useAnnouncement';
import { getReplacementTiming, isSameChoice, type PlanChoice } from '../../features/plan/products';
import { buyPlan } from '../../features/plan/purchases';
import { getRenewalChoice, type Subscription } from '../../features/plan/subscription';
import { useHasUnconfirmedPurchase } from '../../features/plan/useUnfinishedPurchases';
import { formatTimestampDate } from '../../format/calendarDate';
import type { StoreProduct } from '../../platform/billing';
import { useServices } from '../../platform/ServicesContext';
import { usePurchaseFlow } from './useStoreActions';

interface PurchaseFooterProps {
  choice: PlanChoice;
  product: StoreProduct;
  /** The plan that a purchase replaces. */
  current: Subscription | undefined;
  onConfirmed?: () => void;
}

/** The purchase button with its terms, or the state of a purchase that has not completed. */
export function PurchaseFooter({ choice, product, current, onConfirmed }: PurchaseFooterProps) {
  const { t } = useTranslation('plan');
  const { startFlow, isRunning, outcome } = usePurchaseFlow(onConfirmed);
  const hasUnconfirmedPurchase = useHasUnconfirmedPurchase();

  if (hasUnconfirmedPurchase.data) {
    return (
      <Stack gap="sm">
        <IncompletePurchaseBanner outcome="unconfirmed" />
        <Button
          label={t('outcomes.unconfirmed.retry')}
          isLoading={hasUnconfirmedPurchase.isFetching}
          onPress={() => void hasUnconfirmedPurchase.refetch()}
        />
      </Stack>
    );
  }
  if (outcome === 'purchasePending') {
    return <IncompletePurchaseBanner outcome={outcome} />;
  }

  const isCurrent = current !== undefined && isSameChoice(choice, current);
  const isRenewal = current !== undefined && isSameChoice(choice, getRenewalChoice(current));
  const price = t(`price.${choice.period}`, { price: product.displayPrice });

  function getLabel() {
    if (isRenewal) {
      return isCurrent ? t('offer.isCurrent') : t('offer.isScheduled');
    }
    if (isCurrent) {
      return t('offer.keep');
    }
    return current ? t('offer.switch', { price }) : t('offer.subscribe', { price });
  }

  function getTerms() {
    if (!current || isCurrent) {
      return t('offer.renews');
    }
    const timing = getReplacementTiming(current.tier, choice.tier);
    return t(`offer.${timing}`, { date: formatTimestampDate(current.periodEnd) });
  }

  function buyChoice() {
    void startFlow(
      (context) => buyPlan(context, choice, current !== undefined),
      current ? t('outcomes.changed') : t('outcomes.purchased'),
    );
  }

  return (
    <Stack gap="sm">
      <Button label={getLabel()} disabled={isRenewal} isLoading={isRunning} onPress={buyChoice} />
      <Text variant="secondary" align="center">
        {getTerms()}
      </Text>
    </Stack>
  );
}

function IncompletePurchaseBanner({ outcome }: { outcome: 'purchasePending' | 'unconfirmed' }) {
  const { t } = useTranslation('plan');
  const { billing } = useServices();
  const title = t(`outcomes.${outcome}.title`);
  const message = t(`outcomes.${outcome}.message`, { store: t(`stores.${billing.store}`) });
  useAnnouncement(title, message);
  return <Banner tone="warning" icon="time-outline" title={title} message={message} />;
}
