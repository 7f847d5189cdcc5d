import type { Collection, StoredRecord } from './collection';

export type Change =
  | { kind: 'put'; collection: Collection; record: StoredRecord; updatedAt?: string }
  | { kind: 'delete'; collection: Collection; id: string };

/** Describes a write for `LocalDatabase.write`. `updatedAt` defaults to the time of the write. */
export function putRecord<Value extends StoredRecord>(
  collection: Collection<Value>,
  record: NoInfer<Value>,
  updatedAt?: string,
): Change {
  return { kind: 'put', collection, record, updatedAt };
}

/** Describes a deletion for `LocalDatabase.write`. */
export function deleteRecord(collection: Collection, id: string): Change {
  return { kind: 'delete', collection, id };
}
