import { useCallback, useMemo } from 'react';
import { useServices } from '../../../platform/ServicesContext';
import { useDatabase, useRecords } from '../../../storage/hooks';
import { createRecordId } from '../../../storage/recordId';
import {
  buildHistoryChanges,
  checkCollection,
  sortNewestFirst,
  type CheckRecord,
  type NewCheckRecord,
} from './checkRecords';

/** Returns the stored message, firm and domain checks, newest first. */
export function useCheckHistory(): CheckRecord[] {
  const records = useRecords(checkCollection);
  return useMemo(() => sortNewestFirst(records), [records]);
}

/** Returns a function that adds a check to the history. It rejects with StorageError. */
export function useRecordCheck(): (check: NewCheckRecord) => Promise<void> {
  const database = useDatabase();
  const { clock } = useServices();
  return useCallback(
    (check) => {
      const record = { ...check, id: createRecordId(), createdAt: clock.getNow().toISOString() };
      return database.write(buildHistoryChanges(database.getAll(checkCollection), record));
    },
    [clock, database],
  );
}
