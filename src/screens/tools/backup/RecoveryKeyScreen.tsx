import { useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '../../../components/Button';
import { useDialog } from '../../../components/DialogProvider';
import { EmptyState } from '../../../components/EmptyState';
import { Screen } from '../../../components/Screen';
import { Text } from '../../../components/Text';
import {
  authenticateOwner,
  type AuthenticationOutcome,
} from '../../../features/vault/authentication';
import { useServices } from '../../../platform/ServicesContext';
import { useShowError } from '../../shared/errorViews';
import { AppSwitcherCover } from '../AppSwitcherCover';
import { AuthenticationNotice } from '../AuthenticationNotice';
import { RecoveryKeyCard } from './RecoveryKeyCard';

/** Shows the phone's recovery key after authentication, since it opens backups of the vault. */
export function RecoveryKeyScreen() {
  const { t } = useTranslation('tools', { keyPrefix: 'recoveryKey' });
  const services = useServices();
  const dialog = useDialog();
  const showError = useShowError();
  const [outcome, setOutcome] = useState<AuthenticationOutcome>();
  const [recoveryKey, setRecoveryKey] = useState<string | null>(null);

  useEffect(
    () => services.appState.subscribe((status) => status === 'background' && setRecoveryKey(null)),
    [services],
  );

  async function revealKey(): Promise<void> {
    const result = await authenticateOwner(services, t('prompt'));
    setOutcome(result);
    if (result.status !== 'success') {
      return;
    }
    const storedKey = await services.secureStore.getItem('recoveryKey');
    setRecoveryKey(storedKey);
    if (storedKey === null) {
      await dialog.showMessage({ title: t('missingTitle'), message: t('missingMessage') });
    }
  }

  if (recoveryKey === null) {
    return (
      <Screen
        title={t('title')}
        footer={
          <Button
            icon="eye-outline"
            label={t('show')}
            onPress={() => revealKey().catch(showError)}
          />
        }
      >
        <AuthenticationNotice outcome={outcome} />
        <EmptyState icon="key-outline" title={t('hiddenTitle')} message={t('hiddenMessage')} />
      </Screen>
    );
  }
  return (
    <>
      <Screen
        title={t('title')}
        footer={
          <Button icon="eye-off-outline" label={t('hide')} onPress={() => setRecoveryKey(null)} />
        }
      >
        <Text color="textSecondary">{t('writeMessage')}</Text>
        <RecoveryKeyCard recoveryKey={recoveryKey} />
      </Screen>
      <AppSwitcherCover />
    </>
  );
}
