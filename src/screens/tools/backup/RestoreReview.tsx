import { useMutation, useQueryClient } from '@tanstack/react-query';
import { useTranslation } from 'react-i18next';
import { Banner } from '../../../components/Banner';
import { Button } from '../../../components/Button';
import { HeroCard } from '../../../components/HeroCard';
import type { IconName } from '../../../components/Icon';
import { Row } from '../../../components/Row';
import { RowGroup } from '../../../components/RowGroup';
import { Section } from '../../../components/Section';
import { Text } from '../../../components/Text';
import {
  getBackupEntries,
  restoreBackup,
  type OpenedBackup,
  type RestoreSummary,
} from '../../../features/backup/restoreBackup';
import { waitForPaint } from '../../../features/backup/waitForPaint';
import { estateEntryCollection } from '../../../features/estate/collections';
import { caseCollection } from '../../../features/scamHelp/collections';
import { useRequestReminderPermission } from '../../../features/scamHelp/useDeadlineReminders';
import { vaultItemCollection } from '../../../features/vault/collections';
import { formatTimestamp } from '../../../format/calendarDate';
import { useServices } from '../../../platform/ServicesContext';
import { useDatabase } from '../../../storage/hooks';
import { ErrorBanner } from '../../shared/errorViews';
import { StepScreen } from '../../shared/StepScreen';
import { HeroHeading } from '../HeroHeading';

interface RestoreReviewProps {
  backup: OpenedBackup;
  onRestored: (summary: RestoreSummary) => void;
  onBack: () => void;
}

/** Lists what `backup` holds, and restores it on request. */
export function RestoreReview({ backup, onRestored, onBack }: RestoreReviewProps) {
  const { t } = useTranslation('tools', { keyPrefix: 'restore' });
  const { secureStore } = useServices();
  const database = useDatabase();
  const queryClient = useQueryClient();
  const requestReminderPermission = useRequestReminderPermission();
  const caseCount = getBackupEntries(backup, caseCollection).length;
  const restoring = useMutation({
    async mutationFn() {
      await waitForPaint();
      return restoreBackup(database, secureStore, backup);
    },
    onSuccess(summary) {
      // Some queries read keychain entries, which the restore may have added.
      void queryClient.invalidateQueries();
      // A new phone schedules no deadline reminder until notifications are allowed.
      if (caseCount > 0) {
        requestReminderPermission();
      }
      onRestored(summary);
    },
    // The cache would otherwise keep `backup`, and its keys, after this screen closes.
    gcTime: 0,
  });

  const vaultCount = getBackupEntries(backup, vaultItemCollection).length;
  const estateCount = getBackupEntries(backup, estateEntryCollection).length;
  const otherCount = backup.entries.length - caseCount - vaultCount - estateCount;

  return (
    <StepScreen
      title={t('title')}
      onBack={() => !restoring.isPending && onBack()}
      footer={
        <Button
          label={t(restoring.isPending ? 'running' : 'confirm')}
          isLoading={restoring.isPending}
          onPress={restoring.mutate}
        />
      }
    >
      <HeroCard>
        <HeroHeading
          icon="archive"
          title={t('ready')}
          message={t('madeOn', { date: formatTimestamp(backup.createdAt) })}
        />
      </HeroCard>
      <ErrorBanner error={restoring.error} />
      <Section title={t('contents')}>
        <RowGroup>
          <CountRow icon="help-buoy-outline" title={t('counts.cases')} count={caseCount} />
          <CountRow icon="lock-closed-outline" title={t('counts.vault')} count={vaultCount} />
          <CountRow icon="albums-outline" title={t('counts.estate')} count={estateCount} />
          <CountRow icon="documents-outline" title={t('counts.other')} count={otherCount} />
        </RowGroup>
      </Section>
      <Banner message={t('mergeNote')} />
    </StepScreen>
  );
}

function CountRow({ count, ...content }: { icon: IconName; title: string; count: number }) {
  return (
    <Row {...content} trailing={<Text variant="section">{count.toLocaleString('en-GB')}</Text>} />
  );
}
