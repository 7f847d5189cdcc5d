import { storeRecoveryKey } from '../../../src/features/backup/storeRecoveryKey';
import { countPendingRecords } from '../../../src/features/backup/versionHistory';
import { estateEntryCollection } from '../../../src/features/estate/collections';
import { createBackupPhone } from '../../fixtures/backupPhone';
import { buildEstateEntry, buildVaultItem } from '../../fixtures/tools';

async function replaceKeyAfterBackup() {
  const phone = await createBackupPhone();
  await phone.saveVaultItems(buildVaultItem());
  await phone.database.put(estateEntryCollection, buildEstateEntry());
  const oldBackupText = await phone.backUp();
  await storeRecoveryKey(phone.database, phone.secureStore, 'NEW');
  return { phone, oldBackupText };
}

test('every record is pending after the key is replaced', async () => {
  const { phone } = await replaceKeyAfterBackup();

  expect(countPendingRecords(phone.database)).toBe(2);
});

test('the vault stays pending after a new backup that omits it', async () => {
  const { phone } = await replaceKeyAfterBackup();

  await phone.backUp({ includesVault: false });

  expect(countPendingRecords(phone.database)).toBe(1);
});

test('restoring an earlier backup keeps the new key', async () => {
  const { phone, oldBackupText } = await replaceKeyAfterBackup();

  await phone.restore(oldBackupText);

  expect(await phone.secureStore.getItem('recoveryKey')).toBe('NEW');
});

test('an edit made after the replacement does not conflict with an earlier backup', async () => {
  const { phone, oldBackupText } = await replaceKeyAfterBackup();
  await phone.database.put(estateEntryCollection, buildEstateEntry({ notes: 'edited' }));

  expect((await phone.restore(oldBackupText)).conflictCount).toBe(0);
});
