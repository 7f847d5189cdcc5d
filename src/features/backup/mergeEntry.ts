import type { Change } from '../../storage/changes';
import type { Collection, Entry, StoredRecord } from '../../storage/collection';
import { getVersionId } from './versionHistory';

export interface KnownVersions {
  local: ReadonlySet<string>;
  backup: ReadonlySet<string>;
}

/** The conflicting version of record `sourceId`, under a new ID. */
export interface RecordCopy {
  collection: Collection;
  sourceId: string;
  record: StoredRecord;
}

export interface RecordChanges {
  copies: RecordCopy[];
  /** The current version of each record that is added, updated or in conflict. */
  writes: Change[];
}

export interface EntryMerge<Value extends StoredRecord> {
  /** The version that keeps the record ID: one of the two arguments. */
  current: Entry<Value>;
  /** The older version, if the side that wrote `current` never saw it. */
  conflicting?: Entry<Value>;
}

/** Compares two versions of one record. The later write wins, and the phone wins a tie. */
export function mergeEntry<Value extends StoredRecord>(
  localEntry: Entry<Value> | undefined,
  backupEntry: Entry<Value>,
  knownVersions: KnownVersions,
): EntryMerge<Value> {
  if (localEntry === undefined) {
    return { current: backupEntry };
  }
  if (areRecordsEqual(localEntry.record, backupEntry.record)) {
    return { current: localEntry };
  }
  const [current, older, supersededVersions] =
    backupEntry.updatedAt > localEntry.updatedAt
      ? [backupEntry, localEntry, knownVersions.backup]
      : [localEntry, backupEntry, knownVersions.local];
  return supersededVersions.has(getVersionId(older))
    ? { current }
    : { current, conflicting: older };
}

/** Both records come from one schema, which fixes the order of their keys. */
export function areRecordsEqual(first: StoredRecord, second: StoredRecord): boolean {
  return JSON.stringify(first) === JSON.stringify(second);
}
