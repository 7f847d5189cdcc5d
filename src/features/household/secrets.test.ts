import { StandInSecureStore } from '../../../dev/standIns/storage';
import { generateKey } from '../../crypto/secretbox';
import {
  addMemberKeyring,
  ensureOrganiserSeed,
  mergeSecrets,
  readSecrets,
  serializeSecrets,
} from './secrets';

const createKeyring = () => ({ inviteKey: generateKey(), envelopeKey: generateKey() });

test('a restore adds its keyring to one that a refused join left on the phone', async () => {
  const store = new StandInSecureStore();
  const [refused, restored] = [createKeyring(), createKeyring()];
  await addMemberKeyring(store, refused);

  await mergeSecrets(store, serializeSecrets({ version: 1, memberKeyrings: [restored, refused] }));

  expect((await readSecrets(store)).memberKeyrings).toEqual([refused, restored]);
});

test('a restore keeps the seed of a key that this phone made', async () => {
  const store = new StandInSecureStore();
  const seed = await ensureOrganiserSeed(store);

  await mergeSecrets(
    store,
    serializeSecrets({ version: 1, organiserSeed: 'old', memberKeyrings: [] }),
  );

  expect((await readSecrets(store)).organiserSeed).toBe(seed);
});
