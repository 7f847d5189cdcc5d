import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '../../../components/Button';
import { DialogProvider } from '../../../components/DialogProvider';
import { EmptyState } from '../../../components/EmptyState';
import { Screen } from '../../../components/Screen';
import { useLockoutSeconds } from '../../../features/vault/useLockoutSeconds';
import { ErrorBanner } from '../../shared/errorViews';
import { AppSwitcherCover } from '../AppSwitcherCover';
import { AuthenticationNotice } from '../AuthenticationNotice';
import { KeyMissingView } from './KeyMissingView';
import { UnlockedVaultContext, useVaultLockContext } from './vaultContext';

/**
 * Mounts a vault screen only while the vault is unlocked. Its dialogs have their own provider,
 * so locking unmounts them together with the plaintext.
 */
export function VaultGate({ children }: { children: ReactNode }) {
  const { state } = useVaultLockContext();
  if (state.status === 'unlocked') {
    return (
      <UnlockedVaultContext value={state.vault}>
        <DialogProvider>{children}</DialogProvider>
        <AppSwitcherCover />
      </UnlockedVaultContext>
    );
  }
  if (state.status === 'keyMissing') {
    return (
      <DialogProvider>
        <KeyMissingView />
      </DialogProvider>
    );
  }
  return <LockedView />;
}

function LockedView() {
  const { t } = useTranslation('tools', { keyPrefix: 'vault' });
  const { state, unlock } = useVaultLockContext();
  const { outcome, error } = state.status === 'locked' ? state : {};
  const lockoutSeconds = useLockoutSeconds(outcome);
  return (
    <Screen
      title={t('title')}
      footer={
        <Button
          icon="lock-open-outline"
          label={t('unlock')}
          isLoading={state.status === 'unlocking'}
          disabled={lockoutSeconds > 0}
          onPress={unlock}
        />
      }
    >
      <AuthenticationNotice outcome={outcome} />
      <ErrorBanner error={error} />
      <EmptyState icon="lock-closed" title={t('lockedTitle')} message={t('lockedMessage')} />
    </Screen>
  );
}
