import type { NativeStackScreenProps } from '@react-navigation/native-stack';
import { UnlockedVault } from '../../../features/vault/UnlockedVault';
import type { VaultLock } from '../../../features/vault/useVaultLock';
import { createRequiredContext } from '../../../platform/createRequiredContext';
import type { VaultRoutes } from '../../../routes/tools';

export type VaultScreenProps<Name extends keyof VaultRoutes> = NativeStackScreenProps<
  VaultRoutes,
  Name
>;

export const [VaultLockContext, useVaultLockContext] =
  createRequiredContext<VaultLock>('VaultLockContext');

/** Provided by VaultGate, and only while the vault is unlocked. */
export const [UnlockedVaultContext, useUnlockedVault] =
  createRequiredContext<UnlockedVault>('UnlockedVaultContext');
