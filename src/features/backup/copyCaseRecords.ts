import { putRecord, type Change } from '../../storage/changes';
import type { Collection, StoredRecord } from '../../storage/collection';
import type { LocalDatabase } from '../../storage/LocalDatabase';
import { createRecordId } from '../../storage/recordId';
import { callCollection, caseCollection, letterCollection } from '../scamHelp/collections';
import type { RecordCopy } from './mergeEntry';

/**
 * Gives each case in `copies` all the calls and letters that its source has after `changes`,
 * so the user can delete either version of the case without losing them.
 */
export function copyCaseRecords(
  database: LocalDatabase,
  copies: RecordCopy[],
  changes: Change[],
): Change[] {
  return copies
    .filter(({ collection }) => collection === caseCollection)
    .flatMap(({ sourceId, record: { id: caseId } }) => [
      ...getRecordsAfterChanges(database, callCollection, changes)
        .filter((call) => call.caseId === sourceId)
        .map((call) => putRecord(callCollection, { ...call, id: createRecordId(), caseId })),
      ...getRecordsAfterChanges(database, letterCollection, changes)
        .filter((letter) => letter.caseId === sourceId)
        .map((letter) => ({ ...letter, id: letter.id.replace(sourceId, caseId), caseId }))
        .map((letter) => putRecord(letterCollection, letter)),
    ]);
}

function getRecordsAfterChanges<Value extends StoredRecord>(
  database: LocalDatabase,
  collection: Collection<Value>,
  changes: Change[],
): Value[] {
  const records = new Map(database.getAll(collection).map((record) => [record.id, record]));
  for (const change of changes) {
    if (change.kind === 'put' && change.collection === collection) {
      records.set(change.record.id, collection.schema.parse(change.record));
    }
  }
  return [...records.values()];
}
