import { useQueryClient } from '@tanstack/react-query';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '../../../components/Button';
import { Text } from '../../../components/Text';
import { generateRecoveryKey } from '../../../features/backup/recoveryKey';
import { storeRecoveryKey } from '../../../features/backup/storeRecoveryKey';
import { RECOVERY_KEY_QUERY_KEY } from '../../../features/backup/useHasRecoveryKey';
import { useServices } from '../../../platform/ServicesContext';
import { useDatabase } from '../../../storage/hooks';
import { StepScreen } from '../../shared/StepScreen';
import { AppSwitcherCover } from '../AppSwitcherCover';
import { RecoveryKeyCard } from './RecoveryKeyCard';
import { RecoveryKeyEntry } from './RecoveryKeyEntry';

interface RecoveryKeySetupProps {
  submitLabel: string;
  onSaved: () => void;
  onCancel: () => void;
}

/** Shows a new recovery key, and stores it only after the user has typed it back. */
export function RecoveryKeySetup({ submitLabel, onSaved, onCancel }: RecoveryKeySetupProps) {
  const { t } = useTranslation('tools', { keyPrefix: 'recoveryKey' });
  const { random, secureStore } = useServices();
  const database = useDatabase();
  const queryClient = useQueryClient();
  const [recoveryKey] = useState(() => generateRecoveryKey(random.fillRandomBytes));
  const [isChecking, setIsChecking] = useState(false);

  async function saveKey(typedKey: string): Promise<string | null> {
    if (typedKey !== recoveryKey) {
      return t('mismatch');
    }
    await storeRecoveryKey(database, secureStore, recoveryKey);
    queryClient.setQueryData(RECOVERY_KEY_QUERY_KEY, true);
    onSaved();
    return null;
  }

  if (isChecking) {
    return (
      <RecoveryKeyEntry
        screenTitle={t('title')}
        title={t('checkTitle')}
        message={t('checkMessage')}
        submitLabel={submitLabel}
        backLabel={t('showAgain')}
        onSubmit={saveKey}
        onBack={() => setIsChecking(false)}
      />
    );
  }
  return (
    <>
      <StepScreen
        title={t('title')}
        onBack={onCancel}
        footer={<Button label={t('written')} onPress={() => setIsChecking(true)} />}
      >
        <Text role="heading" variant="headline">
          {t('writeTitle')}
        </Text>
        <Text color="textSecondary">{t('writeMessage')}</Text>
        <RecoveryKeyCard recoveryKey={recoveryKey} />
      </StepScreen>
      <AppSwitcherCover />
    </>
  );
}
