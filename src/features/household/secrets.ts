import * as z from 'zod/mini';
import { parseJson } from '../../crypto/parseJson';
import { encodeKey, generateKey } from '../../crypto/secretbox';
import type { SecureStore } from '../../platform/secureStore';
import { memberKeyringSchema, type MemberKeyring } from './keyExchange';

/** A keyring is saved before the server accepts it, so a refused join must not displace the last. */
const MAX_MEMBER_KEYRINGS = 8;

const secretsSchema = z.object({
  version: z.literal(1),
  organiserSeed: z.optional(z.string()),
  memberKeyrings: z.array(memberKeyringSchema),
});

export type HouseholdSecrets = z.infer<typeof secretsSchema>;

export function serializeSecrets(secrets: HouseholdSecrets): string {
  return JSON.stringify(z.encode(secretsSchema, secrets));
}

function parseSecrets(text: string): HouseholdSecrets {
  const secrets = parseJson(text, secretsSchema);
  if (secrets === null) {
    throw new Error('householdKeys does not match its schema');
  }
  return secrets;
}

/** Rejects if the keychain entry exists but cannot be read, so that nothing replaces it. */
export async function readSecrets(secureStore: SecureStore): Promise<HouseholdSecrets> {
  const text = await secureStore.getItem('householdKeys');
  return text === null ? { version: 1, memberKeyrings: [] } : parseSecrets(text);
}

function writeSecrets(secureStore: SecureStore, secrets: HouseholdSecrets): Promise<void> {
  const memberKeyrings = secrets.memberKeyrings.slice(0, MAX_MEMBER_KEYRINGS);
  return secureStore.setItem('householdKeys', serializeSecrets({ ...secrets, memberKeyrings }));
}

/** Adds a backup's secrets to the phone's. If both hold an organiser seed, the phone's stays. */
export async function mergeSecrets(secureStore: SecureStore, backupText: string): Promise<void> {
  const [local, backup] = [await readSecrets(secureStore), parseSecrets(backupText)];
  const keyringsByKey = new Map(
    [...local.memberKeyrings, ...backup.memberKeyrings].map((keyring) => [
      encodeKey(keyring.envelopeKey),
      keyring,
    ]),
  );
  await writeSecrets(secureStore, {
    ...local,
    organiserSeed: local.organiserSeed ?? backup.organiserSeed,
    memberKeyrings: [...keyringsByKey.values()],
  });
}

/** Returns this phone's organiser seed, after creating it if there is none. */
export async function ensureOrganiserSeed(secureStore: SecureStore): Promise<string> {
  const secrets = await readSecrets(secureStore);
  if (secrets.organiserSeed !== undefined) {
    return secrets.organiserSeed;
  }
  const organiserSeed = encodeKey(generateKey());
  await writeSecrets(secureStore, { ...secrets, organiserSeed });
  return organiserSeed;
}

export async function addMemberKeyring(secureStore: SecureStore, keyring: MemberKeyring) {
  const secrets = await readSecrets(secureStore);
  await writeSecrets(secureStore, {
    ...secrets,
    memberKeyrings: [keyring, ...secrets.memberKeyrings],
  });
}
