import { putRecord, type Change } from '../../storage/changes';
import type { Entry } from '../../storage/collection';
import type { LocalDatabase } from '../../storage/LocalDatabase';
import { versionHistoryCollection } from './collections';

/**
 * The record versions in every backup that a phone has made or restored, by collection name.
 * A version outside the history is not backed up. A version inside it is known to that phone,
 * so a later edit there supersedes it rather than conflicts with it.
 */
export type VersionHistory = Record<string, string[]>;

export function getVersionId({ record, updatedAt }: Entry): string {
  return `${record.id}@${updatedAt}`;
}

export function readVersionIds(database: LocalDatabase, collectionName: string): string[] {
  return database.get(versionHistoryCollection, collectionName)?.versionIds ?? [];
}

/** Returns the changes that add `history` to the phone's own. */
export function mergeVersionHistory(database: LocalDatabase, history: VersionHistory): Change[] {
  return Object.entries(history).map(([collectionName, versionIds]) =>
    putRecord(versionHistoryCollection, {
      id: collectionName,
      versionIds: [...new Set([...readVersionIds(database, collectionName), ...versionIds])],
    }),
  );
}

/** Counts the user-authored records whose current version is in no backup that still counts. */
export function countPendingRecords(database: LocalDatabase): number {
  return database.collections
    .filter((collection) => collection.isUserAuthored)
    .flatMap((collection) => {
      const history = database.get(versionHistoryCollection, collection.name);
      const backedUpIds = new Set(history?.isKeyReplaced ? [] : history?.versionIds);
      const entries = [...database.getEntries(collection).values()];
      return entries.filter((entry) => !backedUpIds.has(getVersionId(entry)));
    }).length;
}
