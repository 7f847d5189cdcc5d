import { useMemo } from 'react';
import type { Collection } from '../../storage/collection';
import { useRecords } from '../../storage/hooks';
import type { ProfileRecord } from './collections';

/** Returns the records of `collection` that belong to `profileId`, unordered. */
export function useProfileRecords<Value extends ProfileRecord>(
  collection: Collection<Value>,
  profileId: string,
): Value[] {
  const records = useRecords(collection);
  return useMemo(
    () => records.filter((record) => record.profileId === profileId),
    [records, profileId],
  );
}
