import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Screen } from '../../components/Screen';
import { Skeleton, SkeletonRows } from '../../components/Skeleton';
import { useOverview } from '../../features/overview/useOverview';
import { useIsSignedIn } from '../../features/session/hooks';
import { LoadError } from '../shared/errorViews';
import { CurrentPlan } from './CurrentPlan';
import { PlanOffer } from './PlanOffer';

export function PlanScreen() {
  const { t } = useTranslation('plan');
  const { data: overview, error, isLoading, refetch } = useOverview();
  const subscription = overview?.subscription;
  // Signing in during a purchase must not unmount the offer, which holds that purchase's state.
  const [wasSignedInAtMount] = useState(useIsSignedIn());

  if (wasSignedInAtMount && isLoading) {
    return (
      <Screen title={t('title')}>
        <Skeleton height={140} />
        <SkeletonRows />
      </Screen>
    );
  }
  if (wasSignedInAtMount && error && !overview) {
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
