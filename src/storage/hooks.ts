import { useMemo } from 'react';
import { useStore } from 'zustand';
import { createRequiredContext } from '../platform/createRequiredContext';
import type { Collection, StoredRecord } from './collection';
import type { Entries, LocalDatabase } from './LocalDatabase';

export const [DatabaseContext, useDatabase] =
  createRequiredContext<LocalDatabase>('DatabaseContext');

/** Returns the records of `collection` with their write times, by id. */
export function useEntries<Value extends StoredRecord>(
  collection: Collection<Value>,
): Entries<Value> {
  return useStore(useDatabase().getStore(collection));
}

/** Returns the records of `collection`, unordered. The array is stable until one changes. */
export function useRecords<Value extends StoredRecord>(collection: Collection<Value>): Value[] {
  const entries = useEntries(collection);
  return useMemo(() => Array.from(entries.values(), (entry) => entry.record), [entries]);
}

export function useRecord<Value extends StoredRecord>(
  collection: Collection<Value>,
  id: string | undefined,
): Value | undefined {
  return useStore(useDatabase().getStore(collection), (entries) =>
    id === undefined ? undefined : entries.get(id)?.record,
  );
}
