import { useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '../../../components/Button';
import { useDialog } from '../../../components/DialogProvider';
import { Row } from '../../../components/Row';
import { RowGroup } from '../../../components/RowGroup';
import {
  authenticateOwner,
  type AuthenticationOutcome,
} from '../../../features/vault/authentication';
import { useServices } from '../../../platform/ServicesContext';
import { useShowError } from '../../shared/errorViews';
import { AuthenticationNotice } from '../AuthenticationNotice';
import { RecoveryKeyCard } from './RecoveryKeyCard';

/** Shows the phone's recovery key after authentication, since it opens backups of the vault. */
export function StoredRecoveryKey() {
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

  if (recoveryKey !== null) {
    return (
      <>
        <RecoveryKeyCard recoveryKey={recoveryKey} />
        <Button variant="text" label={t('hide')} onPress={() => setRecoveryKey(null)} />
      </>
    );
  }
  return (
    <>
      <RowGroup>
        <Row
          icon="key-outline"
          title={t('show')}
          subtitle={t('showDetail')}
          arrow="chevron"
          onPress={() => revealKey().catch(showError)}
        />
      </RowGroup>
      <AuthenticationNotice outcome={outcome} />
    </>
  );
}
