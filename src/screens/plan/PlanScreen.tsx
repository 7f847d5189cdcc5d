import { useTranslation } from 'react-i18next';
import { Screen } from '../../components/Screen';
import { Skeleton, SkeletonRows } from '../../components/Skeleton';
import { useOverview } from '../../features/overview/useOverview';
import { LoadError } from '../shared/errorViews';
import { CurrentPlan } from './CurrentPlan';
import { PlanOffer } from './PlanOffer';

export function PlanScreen() {
  const { t } = useTranslation('plan');
  const { data: overview, error, isLoading, refetch } = useOverview();
  const subscription = overview?.subscription;

  if (isLoading) {
    return (
      <Screen title={t('title')}>
        <Skeleton height={140} />
        <SkeletonRows />
      </Screen>
    );
  }
  if (error && !overview) {
    return (
      <Screen title={t('title')}>
        <LoadError error={error} onRetry={() => void refetch()} />
      </Screen>
    );
  }
  return subscription && subscription.status !== 'expired' ? (
    <CurrentPlan subscription={subscription} />
  ) : (
    <PlanOffer title={t('title')} subscription={subscription} />
  );
}
