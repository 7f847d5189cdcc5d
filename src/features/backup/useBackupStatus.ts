import { useCallback, useSyncExternalStore } from 'react';
import { useDatabase, useRecord } from '../../storage/hooks';
import { LAST_BACKUP_ID, lastBackupCollection } from './collections';
import { countPendingRecords } from './versionHistory';

export interface BackupStatus {
  /** When the latest backup that this phone saved or restored was made. */
  lastBackupAt: string | undefined;
  /** The user-authored records whose current version is in no backup. */
  pendingCount: number;
}

export function useBackupStatus(): BackupStatus {
  const database = useDatabase();
  const subscribe = useCallback(
    (listener: () => void) => {
      const unsubscribers = database.collections.map((collection) =>
        database.getStore(collection).subscribe(listener),
      );
      return () => unsubscribers.forEach((unsubscribe) => unsubscribe());
    },
    [database],
  );
  return {
    lastBackupAt: useRecord(lastBackupCollection, LAST_BACKUP_ID)?.createdAt,
    pendingCount: useSyncExternalStore(subscribe, () => countPendingRecords(database)),
  };
}
