import { useTranslation } from 'react-i18next';
import { useOverview } from '../../features/overview/useOverview';
import type { ScreenProps } from '../../routes/navigators';
import { PlanOffer } from './PlanOffer';

export function ChangePlanScreen({ navigation }: ScreenProps<'ChangePlan'>) {
  const { t } = useTranslation('plan');
  const subscription = useOverview().data?.subscription;
  return (
    <PlanOffer
      title={subscription?.role === 'member' ? t('current.ownPlan') : t('changeTitle')}
      subscription={subscription}
      onConfirmed={() => navigation.popTo('Plan')}
    />
  );
}
