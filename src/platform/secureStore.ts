/** Every entry that the app keeps in the keychain. Erasing the phone's data deletes them all. */
export const SECURE_KEYS = [
  'sessionToken',
  'vaultKey',
  'vaultLockout',
  'recoveryKey',
  'householdKeys',
] as const;

export type SecureKey = (typeof SECURE_KEYS)[number];

export interface SecureStore {
  getItem(key: SecureKey): Promise<string | null>;
  setItem(key: SecureKey, value: string): Promise<void>;
  deleteItem(key: SecureKey): Promise<void>;
}
