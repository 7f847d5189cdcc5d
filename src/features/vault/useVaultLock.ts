import { useCallback, useEffect, useRef, useState } from 'react';
import { i18n } from '../../locales/i18n';
import { useServices } from '../../platform/ServicesContext';
import { useDatabase } from '../../storage/hooks';
import { authenticateOwner, type AuthenticationOutcome } from './authentication';
import { vaultDraftCollection, vaultItemCollection } from './collections';
import { UnlockedVault } from './UnlockedVault';
import { readOrCreateVaultKey } from './vaultKey';

export type VaultState =
  | { status: 'locked'; outcome?: AuthenticationOutcome; error?: unknown }
  | { status: 'unlocking' }
  | { status: 'keyMissing' }
  | { status: 'unlocked'; vault: UnlockedVault };

export interface VaultLock {
  state: VaultState;
  unlock(): Promise<void>;
  lock(): void;
  /** Deletes every item of a vault whose key is missing, and opens it with a new key. */
  reset(): Promise<void>;
}

/** Owns the vault key in memory, and discards it when the app enters the background. */
export function useVaultLock(): VaultLock {
  const services = useServices();
  const database = useDatabase();
  const [state, setState] = useState<VaultState>({ status: 'locked' });
  const lockCount = useRef(0);

  const lock = useCallback(() => {
    lockCount.current += 1;
    setState({ status: 'locked' });
  }, []);

  // Face ID makes the app inactive, so locking on that status would prompt in a loop.
  useEffect(
    () => services.appState.subscribe((status) => status === 'background' && lock()),
    [services, lock],
  );

  const openVault = useCallback(async () => {
    // Android's passcode prompt is another activity, so only a lock after the prompt cancels this.
    const initialLockCount = lockCount.current;
    const key = await readOrCreateVaultKey(services.secureStore, database);
    if (lockCount.current === initialLockCount) {
      setState(
        key
          ? { status: 'unlocked', vault: new UnlockedVault(database, key) }
          : { status: 'keyMissing' },
      );
    }
  }, [services, database]);

  const unlock = useCallback(async () => {
    setState({ status: 'unlocking' });
    try {
      const outcome = await authenticateOwner(services, i18n.t('tools:vault.prompt'));
      if (outcome.status === 'success') {
        await openVault();
      } else {
        setState({ status: 'locked', outcome });
      }
    } catch (error) {
      setState({ status: 'locked', error });
    }
  }, [services, openVault]);

  async function reset(): Promise<void> {
    await database.clear(vaultDraftCollection);
    await database.clear(vaultItemCollection);
    await openVault();
  }

  return { state, unlock, lock, reset };
}
