import * as z from 'zod/mini';
import { StandInKeyValueStore } from '../../dev/standIns/storage';
import { StandInClock } from '../../dev/standIns/system';
import { defineCollection } from './collection';
import { LocalDatabase, StorageError } from './LocalDatabase';
import { createSnapshot, readSnapshot } from './snapshot';

const noteCollection = defineCollection({
  name: 'notes',
  version: 1,
  schema: z.object({ id: z.string(), text: z.string() }),
});

function openDatabase(store = new StandInKeyValueStore(), collections = [noteCollection]) {
  return LocalDatabase.open(store, new StandInClock(), collections);
}

test('reads a record back after a restart', async () => {
  const store = new StandInKeyValueStore();
  await (await openDatabase(store)).put(noteCollection, { id: 'a', text: 'saved' });

  const database = await openDatabase(store);

  expect(database.getAll(noteCollection)).toEqual([{ id: 'a', text: 'saved' }]);
});

test('rejects instead of opening empty when storage cannot be read', async () => {
  const store = new StandInKeyValueStore();
  store.isUnreadable = true;

  await expect(openDatabase(store)).rejects.toThrow('malformed');
});

test('keeps the previous record when a write fails', async () => {
  const store = new StandInKeyValueStore();
  const database = await openDatabase(store);
  await database.put(noteCollection, { id: 'a', text: 'first' });
  store.isFull = true;

  await expect(database.put(noteCollection, { id: 'a', text: 'second' })).rejects.toThrow(
    StorageError,
  );

  expect(database.get(noteCollection, 'a').text).toBe('first');
});

test('refuses a record that Android could not read back', async () => {
  const database = await openDatabase();

  const write = database.put(noteCollection, { id: 'a', text: '£'.repeat(1_000_000) });

  await expect(write).rejects.toThrow(StorageError);
});

test('applies simultaneous updates in order', async () => {
  const database = await openDatabase();
  const appendText = (text) =>
    database.update(noteCollection, 'a', (note) => ({ id: 'a', text: (note?.text ?? '') + text }));

  await Promise.all([appendText('1'), appendText('2'), appendText('3')]);

  expect(database.get(noteCollection, 'a').text).toBe('123');
});

test('reports an unreadable record', async () => {
  const store = new StandInKeyValueStore(new Map([['notes/a', '{"version":1,"upd']]));

  expect((await openDatabase(store)).unreadableCount).toBe(1);
});

test('moves an unreadable record aside when its id is written', async () => {
  const store = new StandInKeyValueStore(new Map([['notes/a', 'damaged']]));

  await (await openDatabase(store)).put(noteCollection, { id: 'a', text: 'new' });

  expect(store.values.get('unreadable/notes/a')).toBe('damaged');
});

test('migrates a record from an earlier version', async () => {
  const store = new StandInKeyValueStore();
  await (await openDatabase(store)).put(noteCollection, { id: 'a', text: 'old' });
  const nextCollection = defineCollection({
    name: 'notes',
    version: 2,
    schema: z.object({ id: z.string(), body: z.string() }),
    migrations: { 1: ({ id, text }) => ({ id, body: text }) },
  });

  const database = await openDatabase(store, [nextCollection]);

  expect(database.get(nextCollection, 'a')).toEqual({ id: 'a', body: 'old' });
});

test('leaves device-only collections out of a snapshot', async () => {
  const cacheCollection = { ...noteCollection, name: 'cache', isDeviceOnly: true };
  const database = await openDatabase(undefined, [noteCollection, cacheCollection]);

  expect(Object.keys(createSnapshot(database))).toEqual(['notes']);
});

test('refuses a snapshot from a newer release', async () => {
  const database = await openDatabase();
  const envelope = { version: 2, updatedAt: '2027-01-04T09:00:00Z', record: { id: 'a', text: '' } };

  expect(() => readSnapshot(database, { notes: [envelope] })).toThrow('newerVersion');
});
