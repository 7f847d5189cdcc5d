import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Banner } from '../../components/Banner';
import { HeroCard } from '../../components/HeroCard';
import { Logo } from '../../components/Logo';
import { Row } from '../../components/Row';
import { RowGroup } from '../../components/RowGroup';
import { Screen } from '../../components/Screen';
import { SkeletonRows } from '../../components/Skeleton';
import { Stack } from '../../components/Stack';
import { Text } from '../../components/Text';
import { useIsLatestPurchasePending, useProducts } from '../../features/plan/hooks';
import {
  findProduct,
  getSmallestTierFor,
  SEAT_COUNTS,
  type PlanChoice,
} from '../../features/plan/products';
import {
  countPeople,
  getPaidSubscription,
  type Subscription,
} from '../../features/plan/subscription';
import { useHasUnconfirmedPurchase } from '../../features/plan/useUnfinishedPurchases';
import { isOwnProfile } from '../../features/profiles/profiles';
import { useProfiles } from '../../features/profiles/useProfiles';
import { useServices } from '../../platform/ServicesContext';
import { IncompletePurchase } from './IncompletePurchase';
import { PlanBenefits } from './PlanBenefits';
import { ExpiryNotice } from './PlanNotices';
import { PlanPicker } from './PlanPicker';
import { PurchaseFooter } from './PurchaseFooter';
import { RenewalTerms } from './RenewalTerms';
import { RestoreButton } from './RestoreButton';
import { usePurchaseActions } from './useStoreActions';

interface PlanOfferProps {
  title: string;
  subscription: Subscription | undefined;
  onConfirmed?: () => void;
}

/** The screen on which a user chooses a first plan, a new one after a lapse, or a different one. */
export function PlanOffer({ title, subscription, onConfirmed }: PlanOfferProps) {
  const { t } = useTranslation(['plan', 'common']);
  const { billing } = useServices();
  const navigation = useNavigation();
  const products = useProducts();
  const managedProfiles = useProfiles().filter((profile) => !isOwnProfile(profile));
  const [selectedChoice, setSelectedChoice] = useState<PlanChoice>();
  const actions = usePurchaseActions(onConfirmed);
  const isLatestPurchasePending = useIsLatestPurchasePending();
  const { data: isUnconfirmed, isFetching, refetch } = useHasUnconfirmedPurchase();

  if (isUnconfirmed) {
    const label = t('outcomes.unconfirmed.retry');
    const action = { label, isLoading: isFetching, onPress: () => void refetch() };
    return (
      <Screen title={title}>
        <IncompletePurchase outcome="unconfirmed" action={action} />
      </Screen>
    );
  }
  if (actions.isPaymentPending) {
    return (
      <Screen title={title}>
        <IncompletePurchase outcome="purchasePending" />
      </Screen>
    );
  }

  const current = getPaidSubscription(subscription);
  const isMember = subscription?.role === 'member';
  const personCount = countPeople(subscription, managedProfiles.length);
  const defaultChoice: PlanChoice =
    subscription && !isMember
      ? subscription
      : { tier: getSmallestTierFor(personCount), period: 'year' };
  const choice = selectedChoice ?? defaultChoice;
  const product = findProduct(products.data ?? [], choice);
  const seatCount = SEAT_COUNTS[choice.tier];

  return (
    <Screen
      title={title}
      footer={
        product && (
          <PurchaseFooter choice={choice} product={product} current={current} actions={actions} />
        )
      }
    >
      {/* The store never reports a declined approval, so the offer stays available. */}
      {isLatestPurchasePending && !current && (
        <Banner
          tone="warning"
          icon="hourglass-outline"
          title={t('outcomes.purchasePending.title')}
          message={t('outcomes.purchasePending.message', { store: t(`stores.${billing.store}`) })}
        />
      )}
      {!subscription && <OfferHero />}
      {subscription?.status === 'expired' && <ExpiryNotice subscription={subscription} />}
      {isMember && subscription.status !== 'expired' && (
        <Banner
          title={t('offer.leavesHousehold.title')}
          message={t('offer.leavesHousehold.message')}
        />
      )}

      {products.data && (
        <PlanPicker
          products={products.data}
          current={current}
          value={choice}
          onChange={setSelectedChoice}
        />
      )}
      {products.isPending && <SkeletonRows />}
      {products.isLoadingError && (
        <Banner
          tone="neutral"
          icon="cloud-offline-outline"
          title={t('offer.pricesUnavailable.title')}
          message={t('offer.pricesUnavailable.message', { store: t(`stores.${billing.store}`) })}
          action={{ label: t('common:retry'), onPress: () => void products.refetch() }}
        />
      )}
      {product && personCount > seatCount && (
        <Banner
          tone="warning"
          title={t('offer.tooFewSeats.title')}
          message={t('offer.tooFewSeats.message', { count: seatCount, personCount })}
        />
      )}

      <PlanBenefits />
      <Banner tone="success" icon="heart-outline" message={t('benefits.free')} />
      {!current && !isMember && (
        <RowGroup>
          <Row
            icon="people-outline"
            title={t('offer.haveInvite')}
            subtitle={t('offer.haveInviteDetail')}
            arrow="chevron"
            onPress={() => navigation.navigate('JoinHousehold')}
          />
        </RowGroup>
      )}
      <RestoreButton actions={actions} />
      <RenewalTerms />
    </Screen>
  );
}

function OfferHero() {
  const { t } = useTranslation('plan');
  return (
    <HeroCard>
      <Stack direction="row">
        <Logo size={48} />
        <Stack fill>
          <Text role="heading" variant="headline">
            {t('offer.headline')}
          </Text>
        </Stack>
      </Stack>
      <Text color="textSecondary">{t('offer.summary')}</Text>
    </HeroCard>
  );
}
