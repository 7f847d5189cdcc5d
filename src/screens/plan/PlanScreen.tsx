import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Screen } from '../../components/Screen';
import { useOverview } from '../../features/overview/useOverview';
import { useAccount } from '../../features/session/hooks';
import { OverviewPlaceholder } from '../breaches/OverviewStates';
import { CurrentPlan } from './CurrentPlan';
import { PlanOffer } from './PlanOffer';

export function PlanScreen() {
  const { t } = useTranslation('plan');
  const overview = useOverview().data;
  const subscription = overview?.subscription;
  // Signing in during a purchase must not unmount the offer, which holds that purchase's state.
  const [hadAccountAtMount] = useState(useAccount() !== undefined);

  // The account may already have a plan, so none is offered until its overview has loaded.
  if (hadAccountAtMount && overview === undefined) {
    return (
      <Screen title={t('title')}>
        <OverviewPlaceholder />
      </Screen>
    );
  }
  return subscription && subscription.status !== 'expired' ? (
    <CurrentPlan subscription={subscription} />
  ) : (
    <PlanOffer title={t('title')} subscription={subscription} />
  );
}
