import type { SecureStore } from '../../platform/secureStore';
import { deleteRecord, putRecord } from '../../storage/changes';
import type { LocalDatabase } from '../../storage/LocalDatabase';
import { LAST_BACKUP_ID, lastBackupCollection, versionHistoryCollection } from './collections';

/** Stores the key of all later backups. It opens no earlier one, so those stop counting. */
export async function storeRecoveryKey(
  database: LocalDatabase,
  secureStore: SecureStore,
  recoveryKey: string,
): Promise<void> {
  // In this order, a failure asks for a needless backup instead of hiding a necessary one.
  await database.write([
    ...database
      .getAll(versionHistoryCollection)
      .map((history) => putRecord(versionHistoryCollection, { ...history, isKeyReplaced: true })),
    deleteRecord(lastBackupCollection, LAST_BACKUP_ID),
  ]);
  await secureStore.setItem('recoveryKey', recoveryKey);
}
