import { useFocusEffect } from '@react-navigation/native';
import { createNativeStackNavigator } from '@react-navigation/native-stack';
import { useCallback } from 'react';
import { useVaultLock } from '../../../features/vault/useVaultLock';
import type { VaultRoutes } from '../../../routes/tools';
import { usePreventScreenCapture } from '../usePreventScreenCapture';
import { VaultLockContext } from './vaultContext';
import { VaultGate } from './VaultGate';
import { VaultItemFormScreen } from './VaultItemFormScreen';
import { VaultItemScreen } from './VaultItemScreen';
import { VaultListScreen } from './VaultListScreen';

const VaultStack = createNativeStackNavigator<VaultRoutes>();

/** Prompts on entry, blocks screen capture while open, and locks on exit. */
export function VaultNavigator() {
  const vaultLock = useVaultLock();
  const { lock, unlock } = vaultLock;

  usePreventScreenCapture();
  useFocusEffect(
    useCallback(() => {
      void unlock();
      return lock;
    }, [lock, unlock]),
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
