import { useTranslation } from 'react-i18next';
import { Button } from '../../components/Button';
import { Stack } from '../../components/Stack';
import { Text } from '../../components/Text';
import { getReplacementTiming, isSameChoice, type PlanChoice } from '../../features/plan/products';
import { getRenewalChoice, type Subscription } from '../../features/plan/subscription';
import { formatTimestampDate } from '../../format/calendarDate';
import type { StoreProduct } from '../../platform/billing';
import type { PurchaseActions } from './useStoreActions';

interface PurchaseFooterProps {
  choice: PlanChoice;
  product: StoreProduct;
  /** The plan that a purchase replaces. */
  current: Subscription | undefined;
  actions: PurchaseActions;
}

/** The purchase button with its terms. */
export function PurchaseFooter({ choice, product, current, actions }: PurchaseFooterProps) {
  const { t } = useTranslation('plan');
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

  return (
    <Stack gap="sm">
      <Button
        label={getLabel()}
        disabled={isRenewal || actions.isRestoring}
        isLoading={actions.isBuying}
        onPress={() => actions.startPurchase(choice, current !== undefined)}
      />
      <Text variant="secondary" align="center">
        {getTerms()}
      </Text>
    </Stack>
  );
}
