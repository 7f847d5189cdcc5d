import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { Banner } from '../../components/Banner';
import { Row } from '../../components/Row';
import { RowGroup } from '../../components/RowGroup';
import { Screen } from '../../components/Screen';
import { Section } from '../../components/Section';
import { hasActivePlan, useOverview } from '../../features/overview/useOverview';
import type { Subscription } from '../../features/plan/subscription';
import { useServices } from '../../platform/ServicesContext';
import { SavedCopyNotice } from '../breaches/OverviewStates';
import { PlanBenefits } from './PlanBenefits';
import { BillingNotice, SeatLimitNotice } from './PlanNotices';
import { PlanSeats } from './PlanSeats';
import { PlanSummaryCard } from './PlanSummaryCard';
import { RestoreButton } from './RestoreButton';
import { useOpenStoreSettings, usePurchaseActions } from './useStoreActions';

/** The screen for a plan that has not expired, as its organiser or a member sees it. */
export function CurrentPlan({ subscription }: { subscription: Subscription }) {
  const { t } = useTranslation('plan');
  const navigation = useNavigation();
  const { data: overview, refetch } = useOverview();
  const openStoreSettings = useOpenStoreSettings();
  const actions = usePurchaseActions();
  const { billing, role, seatCount, seats } = subscription;
  const isBilledHere = useServices().billing.store === billing?.store;

  return (
    <Screen title={t('title')} onRefresh={refetch}>
      <PlanSummaryCard subscription={subscription} />
      <SavedCopyNotice />
      <BillingNotice subscription={subscription} />
      <SeatLimitNotice subscription={subscription} />
      {hasActivePlan(overview) && overview?.watch.state === 'off' && (
        <RowGroup>
          <Row
            icon="eye-outline"
            tone="success"
            title={t('current.setUpWatch')}
            subtitle={t('current.setUpWatchDetail')}
            arrow="chevron"
            onPress={() => navigation.navigate('Watch')}
          />
        </RowGroup>
      )}
      {role === 'organiser' && <PlanSeats subscription={subscription} />}

      <Section title={t('current.manageTitle')}>
        <RowGroup>
          {(seatCount > 1 || seats.length > 1) && (
            <Row
              icon="people-outline"
              title={t('current.household')}
              subtitle={t('current.householdDetail')}
              arrow="chevron"
              onPress={() => navigation.navigate('Household')}
            />
          )}
          {(isBilledHere || role === 'member') && (
            <Row
              icon="swap-horizontal-outline"
              title={role === 'member' ? t('current.ownPlan') : t('current.change')}
              subtitle={role === 'member' ? undefined : t('current.changeDetail')}
              arrow="chevron"
              onPress={() => navigation.navigate('ChangePlan')}
            />
          )}
          {billing && isBilledHere && (
            <Row
              icon="card-outline"
              title={t('current.manage')}
              subtitle={t('current.manageDetail', { store: t(`stores.${billing.store}`) })}
              arrow="external"
              onPress={openStoreSettings}
            />
          )}
        </RowGroup>
        {billing && !isBilledHere && (
          <Banner message={t('current.otherStore', { store: t(`stores.${billing.store}`) })} />
        )}
      </Section>

      <PlanBenefits />
      {isBilledHere && <RestoreButton actions={actions} />}
    </Screen>
  );
}
