import { serializeSecrets } from '../src/features/household/secrets';
import { ACCOUNT_ID, accountCollection } from '../src/features/session/account';
import type { SecureStore } from '../src/platform/secureStore';
import type { Services } from '../src/platform/services';

export const SAMPLE_EMAIL = 'demo@example.com';

/** The sample organiser's keychain entry. It is fixed, so that any dev phone can open the scores. */
export const SAMPLE_HOUSEHOLD_KEYS = serializeSecrets({
  version: 1,
  organiserSeed: 'sample household seed',
  memberKeyrings: [],
});

/** Returns a secure store that holds the sample household's keys while its organiser is signed in. */
export function withSampleKeys({
  secureStore,
  keyValueStore,
}: Pick<Services, 'secureStore' | 'keyValueStore'>): SecureStore {
  async function isSampleAccount(): Promise<boolean> {
    const [entry] = await keyValueStore.multiGet([`${accountCollection.name}/${ACCOUNT_ID}`]);
    return entry?.[1]?.includes(JSON.stringify(SAMPLE_EMAIL)) ?? false;
  }

  return {
    getItem: async (key) =>
      key === 'householdKeys' && (await isSampleAccount())
        ? SAMPLE_HOUSEHOLD_KEYS
        : secureStore.getItem(key),
    setItem: (key, value) => secureStore.setItem(key, value),
    deleteItem: (key) => secureStore.deleteItem(key),
  };
}
