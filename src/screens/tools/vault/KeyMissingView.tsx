import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { Button } from '../../../components/Button';
import { useDialog } from '../../../components/DialogProvider';
import { EmptyState } from '../../../components/EmptyState';
import { Screen } from '../../../components/Screen';
import { vaultItemCollection } from '../../../features/vault/collections';
import { useEntries } from '../../../storage/hooks';
import { useShowError } from '../../shared/errorViews';
import { useVaultLockContext } from './vaultContext';

export function KeyMissingView() {
  const { t } = useTranslation('tools');
  const navigation = useNavigation();
  const dialog = useDialog();
  const showError = useShowError();
  const { reset } = useVaultLockContext();
  const itemCount = useEntries(vaultItemCollection).size;

  async function confirmReset(): Promise<void> {
    const isConfirmed = await dialog.confirm({
      title: t('vault.keyMissing.confirmTitle'),
      message: t('vault.keyMissing.confirmMessage', { count: itemCount }),
      confirmLabel: t('vault.keyMissing.confirm'),
      isDestructive: true,
    });
    if (isConfirmed) {
      await reset().catch(showError);
    }
  }

  return (
    <Screen
      title={t('vault.title')}
      footer={
        <>
          <Button label={t('restore.title')} onPress={() => navigation.navigate('Restore')} />
          <Button variant="dangerText" label={t('vault.keyMissing.reset')} onPress={confirmReset} />
        </>
      }
    >
      <EmptyState
        icon="key-outline"
        tone="warning"
        title={t('vault.keyMissing.title')}
        message={t('vault.keyMissing.message')}
      />
    </Screen>
  );
}
