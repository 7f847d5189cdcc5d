// The fixtures are what version 1 wrote. If a schema change fails these tests, add a migration.
import { readFileSync } from 'node:fs';
import { StandInKeyValueStore, StandInSecureStore } from '../../../dev/standIns/storage';
import { collections } from '../../../src/app/collections';
import { readSecrets } from '../../../src/features/household/secrets';
import { vaultItemCollection } from '../../../src/features/vault/collections';
import { UnlockedVault } from '../../../src/features/vault/UnlockedVault';
import { readVaultKey } from '../../../src/features/vault/vaultKey';
import { LocalDatabase } from '../../../src/storage/LocalDatabase';
import { createBackupPhone } from '../../fixtures/backupPhone';
import { buildVaultItem } from '../../fixtures/tools';

interface StorageFixture {
  keyValueStore: Record<string, { record: object }>;
  secureStore: Record<string, string>;
}

const backupText = readFileSync('test/fixtures/version1/backup.json', 'utf8');
const storage: StorageFixture = JSON.parse(
  readFileSync('test/fixtures/version1/storage.json', 'utf8'),
);

async function openStorage() {
  const values = Object.entries(storage.keyValueStore).map(
    ([key, envelope]) => [key, JSON.stringify(envelope)] as const,
  );
  const keyValueStore = new StandInKeyValueStore(new Map(values));
  const secureStore = new StandInSecureStore(new Map(Object.entries(storage.secureStore)));
  const clock = { getNow: () => new Date('2027-01-11T12:00:00Z') };
  return { database: await LocalDatabase.open(keyValueStore, clock, collections), secureStore };
}

async function restoreBackupFile() {
  const phone = await createBackupPhone();
  await phone.restore(backupText);
  return phone;
}

describe.each([
  { source: 'storage', openPhone: openStorage, expectedCollections: collections },
  {
    source: 'backup',
    openPhone: restoreBackupFile,
    expectedCollections: collections.filter(({ isDeviceOnly }) => !isDeviceOnly),
  },
])('version 1 $source', ({ openPhone, expectedCollections }) => {
  // A restore re-encrypts vault items, so their ciphertext is compared by decrypting it.
  const comparedCollections = expectedCollections.filter(({ isSecret }) => !isSecret);

  test.each(comparedCollections)('holds every record of $name', async (collection) => {
    const { database } = await openPhone();

    const expectedRecords = Object.entries(storage.keyValueStore)
      .filter(([key]) => key.startsWith(`${collection.name}/`))
      .map(([, { record }]) => record);
    expect(database.getAll(collection)).toHaveLength(expectedRecords.length);
    expect(database.getAll(collection)).toEqual(expect.arrayContaining(expectedRecords));
  });

  test('decrypts its vault', async () => {
    const { database, secureStore } = await openPhone();

    const vault = new UnlockedVault(database, (await readVaultKey(secureStore))!);

    const items = database.getAll(vaultItemCollection).map((item) => vault.openItem(item));
    expect(items).toEqual([buildVaultItem()]);
  });

  test('holds its household keys', async () => {
    const { secureStore } = await openPhone();

    expect(await readSecrets(secureStore)).toMatchObject({
      organiserSeed: 'sample household seed',
      memberKeyrings: [{ inviteKey: new Uint8Array(32).fill(1) }],
    });
  });
});

test('version 1 storage has no collection that the app has dropped', async () => {
  const { database } = await openStorage();

  const recordCount = collections.flatMap((collection) => database.getAll(collection)).length;

  expect(recordCount).toBe(Object.keys(storage.keyValueStore).length);
});

// A collection added after version 1 needs a fixture from the release that adds it.
test('version 1 storage has a record of every collection', async () => {
  const { database } = await openStorage();

  const emptyCollections = collections.filter(
    (collection) => database.getAll(collection).length === 0,
  );

  expect(emptyCollections.map(({ name }) => name)).toEqual([]);
});
