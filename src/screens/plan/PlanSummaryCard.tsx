import { useTranslation } from 'react-i18next';
import { HeroCard } from '../../components/HeroCard';
import { Pill } from '../../components/Pill';
import { ProgressBar } from '../../components/ProgressBar';
import { Stack } from '../../components/Stack';
import { Text } from '../../components/Text';
import { getPeriodEndKind, type Subscription } from '../../features/plan/subscription';
import { formatTimestampDate } from '../../format/calendarDate';

export function PlanSummaryCard({ subscription }: { subscription: Subscription }) {
  const { t } = useTranslation('plan');
  const { billing, period, periodEnd, seatCount, seats, status, tier } = subscription;
  const periodEndKind = getPeriodEndKind(subscription);
  const usedSeatCount = Math.min(seats.length, seatCount);
  const seatSummary = t('current.seatsUsed', { used: usedSeatCount, total: seatCount });

  function getStatusLabel() {
    if (billing && status === 'grace') {
      return t('current.status.grace');
    }
    return periodEndKind === 'ends' ? t('current.status.ending') : t('current.status.active');
  }

  function getPayerText() {
    if (billing) {
      return billing.isSandbox
        ? t('current.sandbox')
        : t(`current.paid.${period}`, { store: t(`stores.${billing.store}`) });
    }
    const name = seats.find((seat) => seat.role === 'organiser')?.displayName;
    return name ? t('current.paidBy', { name }) : t('current.paidByOrganiser');
  }

  return (
    <HeroCard>
      <Stack direction="row" justify="space-between" gap="sm" wrap>
        <Text role="heading" variant="headline">
          {t('planName', { tier: t(`tiers.${tier}`) })}
        </Text>
        <Pill label={getStatusLabel()} />
      </Stack>
      <Stack gap="xs">
        <Text variant="rowTitle">
          {t(`current.periodEnd.${periodEndKind}`, { date: formatTimestampDate(periodEnd) })}
        </Text>
        <Text variant="secondary">{getPayerText()}</Text>
      </Stack>
      {seatCount > 1 && (
        <Stack gap="sm">
          <ProgressBar isSegmented label={t('seats.title')} value={usedSeatCount} max={seatCount} />
          <Text variant="secondary">{seatSummary}</Text>
        </Stack>
      )}
    </HeroCard>
  );
}
