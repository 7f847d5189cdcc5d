import type { VaultItem } from '../../../src/features/vault/vaultItem';
import { RECOVERY_KEY } from '../../fixtures/backupPhone';
import { buildVaultItem, storeVaultItems } from '../../fixtures/tools';
import { createPhone, openDatabase, renderApp, type Phone } from '../../support/renderApp';

export async function createPhoneWithVault(items: VaultItem[] = [buildVaultItem()]) {
  const phone = createPhone();
  await storeVaultItems(await openDatabase(phone), phone.secureStore, items);
  return phone;
}

/** Launches the app and presses the control called `name` on the Tools tab. */
export async function openTool(name: string, phone: Phone = createPhone()) {
  const app = await renderApp(phone);
  await app.openTab('Tools');
  await app.press(name);
  return app;
}

export async function openBackupWithStoredKey() {
  const phone = await createPhoneWithVault();
  await phone.secureStore.setItem('recoveryKey', RECOVERY_KEY);
  return openTool('Back up and restore', phone);
}

/** Returns every key and value that `phone` stores. */
export function readStorage({ keyValueStore, secureStore }: Phone): string[] {
  return [keyValueStore.values, secureStore.values].flatMap((values) =>
    Array.from(values.keys(), (key) => `${key}=${values.get(key)}`),
  );
}
