import { useTranslation } from 'react-i18next';
import { useOverview } from '../../features/overview/useOverview';
import { getProductId } from '../../features/plan/products';
import type { ScreenProps } from '../../routes/navigators';
import { PlanOffer } from './PlanOffer';

export function ChangePlanScreen({ navigation }: ScreenProps<'ChangePlan'>) {
  const { t } = useTranslation('plan');
  const subscription = useOverview().data?.subscription;
  return (
    <PlanOffer
      // A pending change that the store approves resets the screen.
      key={subscription && subscription.id + getProductId(subscription)}
      title={subscription?.role === 'member' ? t('current.ownPlan') : t('changeTitle')}
      subscription={subscription}
      onConfirmed={() => navigation.popTo('Plan')}
    />
  );
}
