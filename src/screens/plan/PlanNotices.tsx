import { useTranslation } from 'react-i18next';
import { Banner } from '../../components/Banner';
import { isSameChoice } from '../../features/plan/products';
import {
  getPeriodEndKind,
  getRenewalChoice,
  type Subscription,
} from '../../features/plan/subscription';
import { formatTimestampDate } from '../../format/calendarDate';
import { useServices } from '../../platform/ServicesContext';
import { useOpenStoreSettings } from './useStoreActions';

interface NoticeProps {
  subscription: Subscription;
}

/** Returns a builder of links to the store, which gives none if another store bills the plan. */
function useStoreLink({ billing }: Subscription) {
  const isBilledHere = useServices().billing.store === billing?.store;
  const openStoreSettings = useOpenStoreSettings();
  return (label: string) =>
    isBilledHere ? { label, arrow: 'external' as const, onPress: openStoreSettings } : undefined;
}

export function ExpiryNotice({ subscription }: NoticeProps) {
  const { t } = useTranslation('plan');
  const buildStoreLink = useStoreLink(subscription);
  const date = formatTimestampDate(subscription.periodEnd);

  if (subscription.role === 'member') {
    return (
      <Banner
        tone="warning"
        title={t('notices.expired.memberTitle', { date })}
        message={t('notices.expired.memberMessage')}
      />
    );
  }
  const { billing } = subscription;
  const title = t('notices.expired.title', { date });
  return billing?.hasPaymentProblem ? (
    <Banner
      tone="warning"
      title={title}
      message={t('notices.expired.paymentProblem', { store: t(`stores.${billing.store}`) })}
      action={buildStoreLink(t('notices.updatePayment'))}
    />
  ) : (
    <Banner tone="warning" title={title} message={t('notices.expired.message')} />
  );
}

/** Tells the organiser about anything other than an ordinary renewal. */
export function BillingNotice({ subscription }: NoticeProps) {
  const { t } = useTranslation('plan');
  const buildStoreLink = useStoreLink(subscription);
  if (!subscription.billing) {
    return null;
  }
  const date = formatTimestampDate(subscription.periodEnd);
  const store = t(`stores.${subscription.billing.store}`);
  const periodEndKind = getPeriodEndKind(subscription);
  const renewal = getRenewalChoice(subscription);

  if (subscription.status === 'grace') {
    return (
      <Banner
        tone="warning"
        title={t('notices.grace.title')}
        message={t('notices.grace.message', { date, store })}
        action={buildStoreLink(t('notices.updatePayment'))}
      />
    );
  }
  if (periodEndKind === 'renewalDue') {
    return (
      <Banner
        icon="time-outline"
        title={t('notices.renewalUnconfirmed.title')}
        message={t('notices.renewalUnconfirmed.message', { store })}
      />
    );
  }
  if (periodEndKind === 'ends') {
    return (
      <Banner
        title={t('notices.ending.title')}
        message={t('notices.ending.message', { date })}
        action={buildStoreLink(t('notices.resume'))}
      />
    );
  }
  return isSameChoice(renewal, subscription) ? null : (
    <Banner
      icon="calendar-outline"
      title={t('notices.scheduledChange.title')}
      message={t(`notices.scheduledChange.${renewal.period}`, {
        tier: t(`tiers.${renewal.tier}`),
        date,
      })}
    />
  );
}

/** Tells the organiser, or an affected member, that a downgrade left people without a seat. */
export function SeatLimitNotice({ subscription }: NoticeProps) {
  const { t } = useTranslation('plan');
  const excessSeats = subscription.seats.filter((seat) => !seat.isWithinLimit);

  if (excessSeats.some((seat) => seat.isOwn)) {
    return (
      <Banner
        tone="warning"
        title={t('notices.ownSeatOverLimit.title')}
        message={t('notices.ownSeatOverLimit.message')}
      />
    );
  }
  return subscription.role === 'organiser' && excessSeats.length > 0 ? (
    <Banner
      tone="warning"
      title={t('notices.overLimit.title', { count: excessSeats.length })}
      message={t('notices.overLimit.message')}
    />
  ) : null;
}
