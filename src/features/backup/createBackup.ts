import { encodeKey } from '../../crypto/secretbox';
import { toCalendarDate } from '../../format/calendarDate';
import type { TextFile } from '../../platform/documents';
import type { SecureStore } from '../../platform/secureStore';
import { putRecord } from '../../storage/changes';
import type { LocalDatabase } from '../../storage/LocalDatabase';
import { createSnapshot } from '../../storage/snapshot';
import { vaultItemCollection } from '../vault/collections';
import { serializeBackup, type BackupContents } from './backupFile';
import { LAST_BACKUP_ID, lastBackupCollection } from './collections';
import { getVersionId, mergeVersionHistory, readVersionIds } from './versionHistory';

/** Collects the user's records and keys. A null `vaultKey` leaves the vault out. */
export async function collectBackupContents(
  database: LocalDatabase,
  secureStore: SecureStore,
  vaultKey: Uint8Array | null,
  now: Date,
): Promise<BackupContents> {
  const secureEntries: BackupContents['secureEntries'] = {};
  const householdKeys = await secureStore.getItem('householdKeys');
  if (householdKeys !== null) {
    secureEntries.householdKeys = householdKeys;
  }

  const snapshot = createSnapshot(database);
  if (vaultKey === null) {
    delete snapshot[vaultItemCollection.name];
  } else {
    secureEntries.vaultKey = encodeKey(vaultKey);
  }

  const versionHistory = Object.fromEntries(
    database.collections
      .filter(({ name }) => name in snapshot)
      .map((collection) => {
        const currentIds = Array.from(database.getEntries(collection).values(), getVersionId);
        const earlierIds = readVersionIds(database, collection.name);
        return [collection.name, [...new Set([...earlierIds, ...currentIds])]];
      }),
  );
  return { createdAt: now.toISOString(), snapshot, versionHistory, secureEntries };
}

export function buildBackupDocument(contents: BackupContents, recoveryKey: string): TextFile {
  return {
    fileName: `Hearthwatch-backup-${toCalendarDate(new Date(contents.createdAt))}.json`,
    mimeType: 'application/json',
    text: serializeBackup(contents, recoveryKey),
  };
}

/** Identifies what a backup holds, without its records or keys. */
export type BackupReceipt = Pick<BackupContents, 'createdAt' | 'versionHistory'>;

/** Marks the versions in `receipt` as backed up. Call it once the user confirms saving the file. */
export function recordBackup(database: LocalDatabase, receipt: BackupReceipt): Promise<void> {
  return database.write([
    ...mergeVersionHistory(database, receipt.versionHistory),
    putRecord(lastBackupCollection, { id: LAST_BACKUP_ID, createdAt: receipt.createdAt }),
  ]);
}
