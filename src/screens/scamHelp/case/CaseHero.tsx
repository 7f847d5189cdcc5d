import { useTranslation } from 'react-i18next';
import { HeroCard } from '../../../components/HeroCard';
import { Stack } from '../../../components/Stack';
import { Text } from '../../../components/Text';
import { METHOD_LABELS } from '../../../content/scamHelp/labels';
import { formatAmount } from '../../../features/scamHelp/amount';
import {
  getAmountPence,
  getLastPaymentDate,
  getRefundedPence,
  hasLoss,
  isRefunded,
} from '../../../features/scamHelp/caseFacts';
import type { ScamCase } from '../../../features/scamHelp/records';
import { formatLongDate } from '../../../format/calendarDate';

export function CaseHero({ scamCase }: { scamCase: ScamCase }) {
  const { t } = useTranslation('scamHelp', { keyPrefix: 'case' });
  const { bank, method, payments, reportedOn } = scamCase;
  const refundedPence = getRefundedPence(scamCase);
  if (!hasLoss(scamCase)) {
    return (
      <HeroCard>
        <Stack accessible gap="xs">
          <Text variant="secondary">{formatLongDate(scamCase.occurredOn)}</Text>
          <Text variant="headline">{METHOD_LABELS.none}</Text>
          <Text variant="secondary">{t('noLossMessage')}</Text>
        </Stack>
      </HeroCard>
    );
  }
  return (
    <HeroCard>
      <Stack accessible gap="xs">
        <Text variant="secondary">
          {t('payments', {
            method: METHOD_LABELS[method],
            count: payments.length,
            date: formatLongDate(getLastPaymentDate(scamCase)),
          })}
        </Text>
        <Text variant="display" maxFontSizeMultiplier={1.3}>
          {formatAmount(getAmountPence(scamCase))}
        </Text>
        <Text variant="secondary">
          {reportedOn ? t('reported', { bank, date: formatLongDate(reportedOn) }) : bank}
        </Text>
        {refundedPence > 0 && !isRefunded(scamCase) && (
          <Text variant="label">{t('refundedSoFar', { amount: formatAmount(refundedPence) })}</Text>
        )}
      </Stack>
    </HeroCard>
  );
}
