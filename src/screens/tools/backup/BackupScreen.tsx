import { useMutation } from '@tanstack/react-query';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Banner } from '../../../components/Banner';
import { Button } from '../../../components/Button';
import { useDialog } from '../../../components/DialogProvider';
import { HeroCard } from '../../../components/HeroCard';
import { Row } from '../../../components/Row';
import { RowGroup } from '../../../components/RowGroup';
import { Screen } from '../../../components/Screen';
import { Section } from '../../../components/Section';
import { SwitchRow } from '../../../components/SwitchRow';
import { Text } from '../../../components/Text';
import { useToast } from '../../../components/ToastProvider';
import { recordBackup, type BackupReceipt } from '../../../features/backup/createBackup';
import { shareBackup } from '../../../features/backup/shareBackup';
import { useBackupStatus, type BackupStatus } from '../../../features/backup/useBackupStatus';
import { useHasRecoveryKey } from '../../../features/backup/useHasRecoveryKey';
import { vaultItemCollection } from '../../../features/vault/collections';
import { formatTimestamp } from '../../../format/calendarDate';
import { useServices } from '../../../platform/ServicesContext';
import type { ScreenProps } from '../../../routes/navigators';
import { useDatabase, useEntries } from '../../../storage/hooks';
import { ErrorBanner } from '../../shared/errorViews';
import { AuthenticationNotice } from '../AuthenticationNotice';
import { HeroHeading } from '../HeroHeading';
import { RecoveryKeySetup } from './RecoveryKeySetup';

export function BackupScreen({ navigation }: ScreenProps<'Backup'>) {
  const { t } = useTranslation('tools');
  const services = useServices();
  const database = useDatabase();
  const dialog = useDialog();
  const toast = useToast();
  const status = useBackupStatus();
  const hasRecoveryKey = useHasRecoveryKey();
  const hasVaultItems = useEntries(vaultItemCollection).size > 0;
  const [isVaultSelected, setIsVaultSelected] = useState(true);

  // The share sheet does not report whether the file was saved, so the user is asked.
  async function confirmSaved(receipt: BackupReceipt): Promise<void> {
    const isSaved = await dialog.confirm({
      title: t('backup.savedQuestion'),
      message: t('backup.savedQuestionMessage'),
      confirmLabel: t('backup.savedYes'),
      cancelLabel: t('backup.savedNo'),
    });
    if (isSaved) {
      await recordBackup(database, receipt);
      toast.show(t('backup.saved'));
    }
  }

  const backup = useMutation({
    mutationFn: () =>
      shareBackup(services, database, { includesVault: hasVaultItems && isVaultSelected }),
    onSuccess: (result) => result.status === 'shared' && confirmSaved(result.receipt),
  });
  const result = backup.data;

  if (result?.status === 'recoveryKeyMissing') {
    return (
      <RecoveryKeySetup
        submitLabel={t('recoveryKey.confirm')}
        onSaved={() => backup.mutate()}
        onCancel={backup.reset}
      />
    );
  }

  return (
    <Screen
      title={t('backup.title')}
      footer={
        <Button
          icon="cloud-upload-outline"
          label={t(backup.isPending ? 'backup.running' : 'backup.start')}
          isLoading={backup.isPending}
          onPress={backup.mutate}
        />
      }
    >
      <StatusCard {...status} />
      {result?.status === 'notAuthenticated' && <AuthenticationNotice outcome={result.outcome} />}
      {result?.status === 'vaultKeyMissing' && (
        <Banner
          tone="danger"
          title={t('backup.vaultKeyMissingTitle')}
          message={t('backup.vaultKeyMissing')}
        />
      )}
      <ErrorBanner error={backup.error} />
      <Section title={t('backup.contents')}>
        <RowGroup>
          <Row
            icon="documents-outline"
            title={t('backup.records')}
            subtitle={t('backup.recordsDetail')}
          />
          {hasVaultItems && (
            <SwitchRow
              icon="lock-closed-outline"
              title={t('backup.includeVault')}
              subtitle={t('backup.includeVaultDetail')}
              value={isVaultSelected}
              onChange={setIsVaultSelected}
            />
          )}
        </RowGroup>
        <Banner icon="shield-checkmark-outline" message={t('backup.where')} />
      </Section>
      <Section title={t('backup.recover')}>
        <RowGroup>
          <Row
            icon="cloud-download-outline"
            title={t('restore.title')}
            subtitle={t('backup.restoreDetail')}
            arrow="chevron"
            onPress={() => navigation.navigate('Restore')}
          />
          {hasRecoveryKey && (
            <Row
              icon="key-outline"
              title={t('recoveryKey.title')}
              subtitle={t('recoveryKey.showDetail')}
              arrow="chevron"
              onPress={() => navigation.navigate('RecoveryKey')}
            />
          )}
        </RowGroup>
      </Section>
    </Screen>
  );
}

function StatusCard({ lastBackupAt, pendingCount }: BackupStatus) {
  const { t } = useTranslation('tools', { keyPrefix: 'backup' });
  const isCurrent = lastBackupAt !== undefined && pendingCount === 0;
  const outdatedTitle = lastBackupAt === undefined ? t('neverTitle') : t('pending');
  return (
    <HeroCard>
      <HeroHeading
        icon={isCurrent ? 'cloud-done' : 'cloud-upload'}
        title={isCurrent ? t('currentTitle') : outdatedTitle}
        message={
          lastBackupAt
            ? t('lastBackup', { date: formatTimestamp(lastBackupAt) })
            : t('neverMessage')
        }
      />
      {pendingCount > 0 && <Text>{t('pendingMessage', { count: pendingCount })}</Text>}
    </HeroCard>
  );
}
