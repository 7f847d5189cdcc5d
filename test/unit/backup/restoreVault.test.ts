import { openBackupFile, parseBackupFile } from '../../../src/features/backup/backupFile';
import { countPendingRecords } from '../../../src/features/backup/versionHistory';
import { vaultItemCollection } from '../../../src/features/vault/collections';
import { setCodeUsed, type SealedItem } from '../../../src/features/vault/vaultItem';
import {
  createBackupPhone,
  createPhonePair,
  RECOVERY_KEY,
  type BackupPhone,
} from '../../fixtures/backupPhone';
import { buildVaultItem } from '../../fixtures/tools';

const item = buildVaultItem();
const otherItem = buildVaultItem({ id: 'item-2', label: 'Bank' });

function createSyncedPhones() {
  return createPhonePair((phone) => phone.saveVaultItems(item));
}

function damageItem({ database }: BackupPhone, field: keyof SealedItem): Promise<void> {
  return database.update(vaultItemCollection, item.id, (stored) => ({
    ...stored!,
    [field]: 'AAAA',
  }));
}

test('a fresh install can open the restored items', async () => {
  const { second } = await createSyncedPhones();

  expect(await second.readVaultItems()).toEqual([item]);
});

test('re-encrypts items from another install under the key that the phone has', async () => {
  const [source, phone] = [await createBackupPhone(), await createBackupPhone()];
  await source.saveVaultItems(item);
  await phone.saveVaultItems(otherItem);
  const originalKey = await phone.secureStore.getItem('vaultKey');

  await phone.restore(await source.backUp());

  expect(await phone.secureStore.getItem('vaultKey')).toBe(originalKey);
  expect(await phone.readVaultItems()).toEqual([otherItem, item]);
});

test('a code used on either phone is used after the restore', async () => {
  const { first, second } = await createSyncedPhones();
  await first.saveVaultItems(setCodeUsed(item, '1234 5678', true));
  await second.saveVaultItems(setCodeUsed(item, '8765 4321', true));

  await second.restore(await first.backUp());

  expect(await second.readVaultItems()).toMatchObject([
    { codes: [{ isUsed: true }, { isUsed: true }] },
  ]);
});

test('keeps both sets when both phones replaced the codes', async () => {
  const { first, second } = await createSyncedPhones();
  await first.saveVaultItems({ ...item, codes: [{ value: 'first-set', isUsed: false }] });
  await second.saveVaultItems({ ...item, codes: [{ value: 'second-set', isUsed: false }] });

  await second.restore(await first.backUp());

  const items = await second.readVaultItems();
  expect(items.map((restored) => restored?.codes[0]?.value)).toEqual(['second-set', 'first-set']);
});

test('a missing key returns, and opens items newer than the backup', async () => {
  const { first } = await createSyncedPhones();
  const text = await first.backUp();
  await first.saveVaultItems(otherItem);
  await first.secureStore.deleteItem('vaultKey');

  await first.restore(text);

  expect(await first.readVaultItems()).toEqual([item, otherItem]);
});

test('items with a missing key survive the restore of an unrelated vault', async () => {
  const [phone, unrelatedPhone] = [await createBackupPhone(), await createBackupPhone()];
  await phone.saveVaultItems();
  const textWithKey = await phone.backUp();
  await phone.saveVaultItems(item);
  await phone.secureStore.deleteItem('vaultKey');
  await unrelatedPhone.saveVaultItems(otherItem);
  await phone.restore(await unrelatedPhone.backUp());

  await phone.restore(textWithKey);

  expect(await phone.readVaultItems()).toEqual([item, otherItem]);
});

test.each(['labelCiphertext', 'secretCiphertext'] as const)(
  'repairs a damaged %s',
  async (field) => {
    const { first, second } = await createSyncedPhones();
    await damageItem(second, field);

    await second.restore(await first.backUp());

    expect(await second.readVaultItems()).toEqual([item]);
  },
);

test.each(['labelCiphertext', 'secretCiphertext'] as const)(
  'a damaged %s in the backup does not replace an intact one',
  async (field) => {
    const { first, second } = await createSyncedPhones();
    await damageItem(first, field);

    await second.restore(await first.backUp());

    expect(await second.readVaultItems()).toEqual([item]);
  },
);

test('a backup without the vault holds neither its items nor its key', async () => {
  const { first } = await createSyncedPhones();

  const text = await first.backUp({ includesVault: false });

  const contents = openBackupFile(parseBackupFile(text), RECOVERY_KEY);
  expect(JSON.stringify(contents)).not.toMatch(/vaultItems|vaultKey/);
});

test('a backup without the vault leaves its items pending', async () => {
  const phone = await createBackupPhone();
  await phone.saveVaultItems(item);

  await phone.backUp({ includesVault: false });

  expect(countPendingRecords(phone.database)).toBe(1);
});
