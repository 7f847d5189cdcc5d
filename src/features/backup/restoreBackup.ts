import { decodeKey } from '../../crypto/secretbox';
import type { SecureStore } from '../../platform/secureStore';
import { putRecord, type Change } from '../../storage/changes';
import { UnreadableRecordError, type Collection } from '../../storage/collection';
import type { LocalDatabase } from '../../storage/LocalDatabase';
import { createRecordId } from '../../storage/recordId';
import { readSnapshot, type SnapshotEntry } from '../../storage/snapshot';
import { mergeSecrets } from '../household/secrets';
import { vaultItemCollection } from '../vault/collections';
import { sealedItemSchema } from '../vault/vaultItem';
import { readVaultKey, writeVaultKey } from '../vault/vaultKey';
import { BackupError, openBackupFile, type BackupContents, type BackupFile } from './backupFile';
import { LAST_BACKUP_ID, lastBackupCollection } from './collections';
import { copyCaseRecords } from './copyCaseRecords';
import { mergeEntry, type KnownVersions, type RecordChanges } from './mergeEntry';
import { mergeVault } from './mergeVault';
import { mergeVersionHistory, readVersionIds } from './versionHistory';

/** A decrypted backup whose records have all been migrated and validated. */
export interface OpenedBackup extends Omit<BackupContents, 'snapshot'> {
  entries: SnapshotEntry[];
  recoveryKey: string;
}

export interface RestoreSummary {
  /** Records that the backup added or changed, conflicts included. */
  restoredCount: number;
  /** Records that both sides had changed, and of which both versions now exist. */
  conflictCount: number;
}

/** Writes nothing. Throws BackupError. */
export function openBackup(
  database: LocalDatabase,
  file: BackupFile,
  recoveryKey: string,
): OpenedBackup {
  const { snapshot, ...contents } = openBackupFile(file, recoveryKey);
  try {
    return { ...contents, entries: readSnapshot(database, snapshot), recoveryKey };
  } catch (error) {
    if (error instanceof UnreadableRecordError) {
      throw new BackupError(error.reason === 'newerVersion' ? 'newerVersion' : 'damaged');
    }
    throw error;
  }
}

/** Merges `backup` into the phone's data. It deletes nothing, and is safe to repeat after a failure. */
export async function restoreBackup(
  database: LocalDatabase,
  secureStore: SecureStore,
  backup: OpenedBackup,
): Promise<RestoreSummary> {
  await restoreSecureEntries(secureStore, backup);
  const vaultChanges = await prepareVaultChanges(database, secureStore, backup);
  const allChanges = database.collections
    .filter((collection) => collection !== vaultItemCollection)
    .map((collection) => mergeCollection(database, collection, backup))
    .concat(vaultChanges);
  const copies = allChanges.flatMap((changes) => changes.copies);
  const writes = allChanges.flatMap((changes) => changes.writes);
  const copyWrites = copies.map(({ collection, record }) => putRecord(collection, record));

  // A batch can stop part-way on iOS, so a version is copied before it is replaced or marked known.
  await database.write([
    ...copyWrites,
    ...copyCaseRecords(database, copies, [...copyWrites, ...writes]),
    ...writes,
    ...mergeVersionHistory(database, backup.versionHistory),
    ...updateLastBackup(database, backup.createdAt),
  ]);
  return { restoredCount: writes.length, conflictCount: copies.length };
}

/** A phone without a recovery key adopts the backup's, which spares the user a second one. */
async function restoreSecureEntries(secureStore: SecureStore, backup: OpenedBackup): Promise<void> {
  const { householdKeys } = backup.secureEntries;
  if (householdKeys !== undefined) {
    await mergeSecrets(secureStore, householdKeys);
  }
  if ((await secureStore.getItem('recoveryKey')) === null) {
    await secureStore.setItem('recoveryKey', backup.recoveryKey);
  }
}

/** A phone without a vault key stores the backup's. One that has a key keeps it. */
async function prepareVaultChanges(
  database: LocalDatabase,
  secureStore: SecureStore,
  backup: OpenedBackup,
): Promise<RecordChanges> {
  const backupKey = decodeKey(backup.secureEntries.vaultKey ?? '');
  if (backupKey === null) {
    return { copies: [], writes: [] };
  }
  const localKey = await readVaultKey(secureStore);
  if (localKey === null) {
    await writeVaultKey(secureStore, backupKey);
  }
  const backupEntries = new Map(
    getBackupEntries(backup, vaultItemCollection).map(({ record, updatedAt }) => [
      record.id,
      { record: sealedItemSchema.parse(record), updatedAt },
    ]),
  );
  return mergeVault(
    { entries: database.getEntries(vaultItemCollection), key: localKey ?? backupKey },
    { entries: backupEntries, key: backupKey },
    getKnownVersions(database, vaultItemCollection, backup),
  );
}

function mergeCollection(
  database: LocalDatabase,
  collection: Collection,
  backup: OpenedBackup,
): RecordChanges {
  const changes: RecordChanges = { copies: [], writes: [] };
  const knownVersions = getKnownVersions(database, collection, backup);
  for (const backupEntry of getBackupEntries(backup, collection)) {
    const localEntry = database.getEntries(collection).get(backupEntry.record.id);
    const { current, conflicting } = mergeEntry(localEntry, backupEntry, knownVersions);
    if (conflicting && collection.mergeConflict) {
      const mergedRecord = collection.mergeConflict(current.record, conflicting.record);
      changes.writes.push(putRecord(collection, mergedRecord));
      continue;
    }
    if (conflicting && collection.isUserAuthored) {
      const record = { ...conflicting.record, id: createRecordId() };
      changes.copies.push({ collection, sourceId: conflicting.record.id, record });
    }
    if (current === backupEntry || conflicting) {
      changes.writes.push(putRecord(collection, current.record, current.updatedAt));
    }
  }
  return changes;
}

export function getBackupEntries(backup: OpenedBackup, collection: Collection): SnapshotEntry[] {
  return backup.entries.filter((entry) => entry.collection === collection);
}

function getKnownVersions(
  database: LocalDatabase,
  { name }: Collection,
  backup: OpenedBackup,
): KnownVersions {
  return {
    local: new Set(readVersionIds(database, name)),
    backup: new Set(backup.versionHistory[name]),
  };
}

function updateLastBackup(database: LocalDatabase, createdAt: string): Change[] {
  const lastBackup = database.get(lastBackupCollection, LAST_BACKUP_ID);
  return lastBackup && lastBackup.createdAt >= createdAt
    ? []
    : [putRecord(lastBackupCollection, { id: LAST_BACKUP_ID, createdAt })];
}
