import { useNavigation } from '@react-navigation/native';
import { useMutation } from '@tanstack/react-query';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Banner } from '../../../components/Banner';
import { Button } from '../../../components/Button';
import { EmptyState } from '../../../components/EmptyState';
import { Screen } from '../../../components/Screen';
import { useAnnouncement } from '../../../components/useAnnouncement';
import { BackupError, type BackupFile } from '../../../features/backup/backupFile';
import { pickBackup } from '../../../features/backup/pickBackup';
import {
  openBackup,
  type OpenedBackup,
  type RestoreSummary,
} from '../../../features/backup/restoreBackup';
import { waitForPaint } from '../../../features/backup/waitForPaint';
import { useIsSignedIn } from '../../../features/session/hooks';
import { useServices } from '../../../platform/ServicesContext';
import type { ScreenProps } from '../../../routes/navigators';
import { useDatabase } from '../../../storage/hooks';
import { ErrorBanner } from '../../shared/errorViews';
import { RecoveryKeyEntry } from './RecoveryKeyEntry';
import { RestoreReview } from './RestoreReview';

type RestoreStep =
  | { name: 'choose'; error?: unknown }
  | { name: 'enterKey'; file: BackupFile }
  | { name: 'review'; backup: OpenedBackup }
  | { name: 'done'; summary: RestoreSummary };

export function RestoreScreen() {
  const { t } = useTranslation('tools', { keyPrefix: 'restore' });
  const services = useServices();
  const database = useDatabase();
  const [step, setStep] = useState<RestoreStep>({ name: 'choose' });

  const picking = useMutation({
    async mutationFn() {
      const picked = await pickBackup(services, database);
      if (picked !== null) {
        const { file, backup } = picked;
        setStep(backup ? { name: 'review', backup } : { name: 'enterKey', file });
      }
    },
    onError: (error) => setStep({ name: 'choose', error }),
    gcTime: 0,
  });

  async function openWithKey(file: BackupFile, recoveryKey: string): Promise<string | null> {
    await waitForPaint();
    try {
      setStep({ name: 'review', backup: openBackup(database, file, recoveryKey) });
    } catch (error) {
      if (error instanceof BackupError && error.problem === 'wrongKey') {
        return t('problems.wrongKey.message');
      }
      setStep({ name: 'choose', error });
    }
    return null;
  }

  switch (step.name) {
    case 'choose':
      return (
        <Screen
          title={t('title')}
          footer={
            <Button
              icon="folder-open-outline"
              label={t(picking.isPending ? 'opening' : 'choose')}
              isLoading={picking.isPending}
              onPress={picking.mutate}
            />
          }
        >
          {step.error instanceof BackupError ? (
            <Banner
              tone="danger"
              title={t(`problems.${step.error.problem}.title`)}
              message={t(`problems.${step.error.problem}.message`)}
            />
          ) : (
            <ErrorBanner error={step.error} />
          )}
          <EmptyState
            icon="cloud-download-outline"
            title={t('chooseTitle')}
            message={t('chooseMessage')}
          />
        </Screen>
      );
    case 'enterKey':
      return (
        <RecoveryKeyEntry
          screenTitle={t('title')}
          title={t('keyTitle')}
          message={t('keyMessage')}
          submitLabel={t('open')}
          pendingLabel={t('opening')}
          backLabel={t('chooseAnother')}
          onSubmit={(recoveryKey) => openWithKey(step.file, recoveryKey)}
          onBack={() => setStep({ name: 'choose' })}
        />
      );
    case 'review':
      return (
        <RestoreReview
          backup={step.backup}
          onRestored={(summary) => setStep({ name: 'done', summary })}
          onBack={() => setStep({ name: 'choose' })}
        />
      );
    case 'done':
      return <RestoreResult {...step.summary} />;
  }
}

function RestoreResult({ restoredCount, conflictCount }: RestoreSummary) {
  const { t } = useTranslation('tools', { keyPrefix: 'restore' });
  const navigation = useNavigation<ScreenProps<'Restore'>['navigation']>();
  const isSignedIn = useIsSignedIn();
  useAnnouncement(t('doneTitle'));
  return (
    <Screen
      title={t('title')}
      footer={
        <Button label={t('finish')} onPress={() => navigation.popTo('Tabs', { screen: 'Home' })} />
      }
    >
      <EmptyState
        icon="checkmark"
        tone="success"
        title={t('doneTitle')}
        message={t('restored', { count: restoredCount })}
      />
      {conflictCount > 0 && (
        <Banner
          tone="warning"
          title={t('conflictsTitle')}
          message={t('conflicts', { count: conflictCount })}
        />
      )}
      {!isSignedIn && (
        <Banner
          icon="person-circle-outline"
          title={t('signIn.title')}
          message={t('signIn.message')}
          action={{
            label: t('signIn.action'),
            arrow: 'chevron',
            onPress: () => navigation.navigate('SignIn'),
          }}
        />
      )}
    </Screen>
  );
}
