import { deleteRecord, putRecord } from '../../../storage/changes';
import { checkMessage } from '../checkMessage';
import {
  buildHistoryChanges,
  checkCollection,
  createMessageRecord,
  MAX_CHECK_COUNT,
  type CheckRecord,
} from './checkRecords';

function createRecord(minute: number, input = `site${minute}.example`): CheckRecord {
  const createdAt = new Date(Date.UTC(2027, 0, 4, 0, minute)).toISOString();
  return { id: String(minute), createdAt, kind: 'domain', input, verdict: 'unknown', reasons: [] };
}

test('deletes the oldest record when the history is full', () => {
  const existing = Array.from({ length: MAX_CHECK_COUNT }, (_, minute) => createRecord(minute));
  const record = createRecord(100);

  expect(buildHistoryChanges(existing, record)).toEqual([
    putRecord(checkCollection, record),
    deleteRecord(checkCollection, '0'),
  ]);
});

test('replaces an earlier check of the same input', () => {
  const existing = [createRecord(1, 'acme.example'), createRecord(2)];
  const record = createRecord(3, 'acme.example');

  expect(buildHistoryChanges(existing, record)).toEqual([
    putRecord(checkCollection, record),
    deleteRecord(checkCollection, '1'),
  ]);
});

test('stores only an excerpt of a long message', () => {
  const text = `${'See you later. '.repeat(100)}Private ending`;

  const record = createMessageRecord(text, checkMessage(text));

  expect(JSON.stringify(record)).not.toContain('Private ending');
});
