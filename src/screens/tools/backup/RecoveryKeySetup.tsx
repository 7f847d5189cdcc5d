import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '../../../components/Button';
import { Screen } from '../../../components/Screen';
import { Text } from '../../../components/Text';
import { generateRecoveryKey } from '../../../features/backup/recoveryKey';
import { useServices } from '../../../platform/ServicesContext';
import { RecoveryKeyCard } from './RecoveryKeyCard';
import { RecoveryKeyEntry } from './RecoveryKeyEntry';

interface RecoveryKeySetupProps {
  onSaved: () => void;
  onCancel: () => void;
}

/** Shows a new recovery key, and stores it only after the user has typed it back. */
export function RecoveryKeySetup({ onSaved, onCancel }: RecoveryKeySetupProps) {
  const { t } = useTranslation('tools', { keyPrefix: 'recoveryKey' });
  const { random, secureStore } = useServices();
  const [recoveryKey] = useState(() => generateRecoveryKey(random.fillRandomBytes));
  const [isChecking, setIsChecking] = useState(false);

  async function saveKey(typedKey: string): Promise<string | null> {
    if (typedKey !== recoveryKey) {
      return t('mismatch');
    }
    await secureStore.setItem('recoveryKey', recoveryKey);
    onSaved();
    return null;
  }

  if (isChecking) {
    return (
      <RecoveryKeyEntry
        screenTitle={t('title')}
        title={t('checkTitle')}
        message={t('checkMessage')}
        submitLabel={t('confirm')}
        backLabel={t('showAgain')}
        onSubmit={saveKey}
        onBack={() => setIsChecking(false)}
      />
    );
  }
  return (
    <Screen
      title={t('title')}
      onBack={onCancel}
      footer={<Button label={t('written')} onPress={() => setIsChecking(true)} />}
    >
      <Text role="heading" variant="headline">
        {t('writeTitle')}
      </Text>
      <Text color="textSecondary">{t('writeMessage')}</Text>
      <RecoveryKeyCard recoveryKey={recoveryKey} />
    </Screen>
  );
}
