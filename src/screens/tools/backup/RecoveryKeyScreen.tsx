import { useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '../../../components/Button';
import { useDialog } from '../../../components/DialogProvider';
import { EmptyState } from '../../../components/EmptyState';
import { Row } from '../../../components/Row';
import { RowGroup } from '../../../components/RowGroup';
import { Screen } from '../../../components/Screen';
import { Text } from '../../../components/Text';
import { useToast } from '../../../components/ToastProvider';
import {
  authenticateOwner,
  type AuthenticationOutcome,
} from '../../../features/vault/authentication';
import { useServices } from '../../../platform/ServicesContext';
import type { ScreenProps } from '../../../routes/navigators';
import { useShowError } from '../../shared/errorViews';
import { AppSwitcherCover } from '../AppSwitcherCover';
import { AuthenticationNotice } from '../AuthenticationNotice';
import { RecoveryKeyCard } from './RecoveryKeyCard';
import { RecoveryKeySetup } from './RecoveryKeySetup';

/** Shows or replaces the recovery key after authentication, since it opens backups of the vault. */
export function RecoveryKeyScreen({ navigation }: ScreenProps<'RecoveryKey'>) {
  const { t } = useTranslation('tools', { keyPrefix: 'recoveryKey' });
  const services = useServices();
  const dialog = useDialog();
  const toast = useToast();
  const showError = useShowError();
  const [outcome, setOutcome] = useState<AuthenticationOutcome>();
  const [recoveryKey, setRecoveryKey] = useState<string | null>(null);
  const [isReplacing, setIsReplacing] = useState(false);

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

  async function confirmReplacement(): Promise<void> {
    const isConfirmed = await dialog.confirm({
      title: t('replace.confirmTitle'),
      message: t('replace.confirmMessage'),
      confirmLabel: t('replace.confirm'),
    });
    setIsReplacing(isConfirmed);
  }

  function finishReplacement(): void {
    toast.show(t('replace.saved'));
    navigation.goBack();
  }

  if (isReplacing) {
    return (
      <RecoveryKeySetup
        submitLabel={t('replace.submit')}
        onSaved={finishReplacement}
        onCancel={() => setIsReplacing(false)}
      />
    );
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
        <RowGroup>
          <Row
            icon="refresh-outline"
            title={t('replace.title')}
            subtitle={t('replace.detail')}
            arrow="chevron"
            onPress={confirmReplacement}
          />
        </RowGroup>
      </Screen>
      <AppSwitcherCover />
    </>
  );
}
