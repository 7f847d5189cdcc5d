import { useFocusEffect } from '@react-navigation/native';
import { createNativeStackNavigator } from '@react-navigation/native-stack';
import { useCallback } from 'react';
import { useVaultLock } from '../../../features/vault/useVaultLock';
import { useServices } from '../../../platform/ServicesContext';
import type { VaultRoutes } from '../../../routes/tools';
import { VaultLockContext } from './vaultContext';
import { VaultGate } from './VaultGate';
import { VaultItemFormScreen } from './VaultItemFormScreen';
import { VaultItemScreen } from './VaultItemScreen';
import { VaultListScreen } from './VaultListScreen';

const SCREEN_CAPTURE_KEY = 'vault';

const VaultStack = createNativeStackNavigator<VaultRoutes>();

/** Prompts on entry, blocks screen capture while open, and locks on exit. */
export function VaultNavigator() {
  const { screenCapture } = useServices();
  const vaultLock = useVaultLock();
  const { lock, unlock } = vaultLock;

  useFocusEffect(
    useCallback(() => {
      // A phone that cannot block screen capture must still open the vault.
      screenCapture.prevent(SCREEN_CAPTURE_KEY).catch(() => undefined);
      void unlock();
      return () => {
        lock();
        screenCapture.allow(SCREEN_CAPTURE_KEY).catch(() => undefined);
      };
    }, [screenCapture, lock, unlock]),
  );

  return (
    <VaultLockContext value={vaultLock}>
      <VaultStack.Navigator
        screenOptions={{ headerShown: false }}
        screenLayout={({ children }) => <VaultGate>{children}</VaultGate>}
      >
        <VaultStack.Screen name="VaultList" component={VaultListScreen} />
        <VaultStack.Screen name="VaultItem" component={VaultItemScreen} />
        <VaultStack.Screen name="VaultItemForm" component={VaultItemFormScreen} />
      </VaultStack.Navigator>
    </VaultLockContext>
  );
}
