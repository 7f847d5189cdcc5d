import { decodeKey, encodeKey, generateKey } from '../../crypto/secretbox';
import type { SecureStore } from '../../platform/secureStore';
import type { LocalDatabase } from '../../storage/LocalDatabase';
import { vaultItemCollection } from './collections';

export async function readVaultKey(secureStore: SecureStore): Promise<Uint8Array | null> {
  const encodedKey = await secureStore.getItem('vaultKey');
  return encodedKey === null ? null : decodeKey(encodedKey);
}

export function writeVaultKey(secureStore: SecureStore, key: Uint8Array): Promise<void> {
  return secureStore.setItem('vaultKey', encodeKey(key));
}

/**
 * Returns the vault key, and creates one for an empty vault.
 * Returns null if items exist without a key: a new key could not open them.
 */
export async function readOrCreateVaultKey(
  secureStore: SecureStore,
  database: LocalDatabase,
): Promise<Uint8Array | null> {
  const storedKey = await readVaultKey(secureStore);
  if (storedKey !== null || database.getEntries(vaultItemCollection).size > 0) {
    return storedKey;
  }
  const key = generateKey();
  await writeVaultKey(secureStore, key);
  return key;
}
