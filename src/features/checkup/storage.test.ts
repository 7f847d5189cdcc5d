import { StandInKeyValueStore } from '../../../dev/standIns/storage';
import { EMPTY_RESPONSES, createResponses, NOW } from '../../../test/fixtures/checkup';
import { LocalDatabase } from '../../storage/LocalDatabase';
import { checkupCollections, scoreHistoryCollection } from './collections';
import { applyAnswer, applyCompletion, removeCompletion } from './responses';
import {
  getCheckupDeletions,
  readResponses,
  recordScore,
  saveKitCompletion,
  updateResponses,
} from './storage';

function openDatabase(store = new StandInKeyValueStore()): Promise<LocalDatabase> {
  return LocalDatabase.open(store, { getNow: () => NOW }, checkupCollections);
}

test('responses survive a restart', async () => {
  const store = new StandInKeyValueStore();
  const responses = applyCompletion(createResponses({ simPin: 'no' }), 'simPin', NOW);
  await updateResponses(await openDatabase(store), 'own', () => responses);

  expect(readResponses(await openDatabase(store), 'own')).toEqual(responses);
});

test('a removed completion is deleted from storage', async () => {
  const database = await openDatabase();
  await updateResponses(database, 'own', (current) => applyCompletion(current, 'simPin', NOW));

  await updateResponses(database, 'own', (current) => removeCompletion(current, 'simPin'));

  expect(readResponses(database, 'own')).toEqual(EMPTY_RESPONSES);
});

test('concurrent updates of different answers are both kept', async () => {
  const database = await openDatabase();

  await Promise.all([
    updateResponses(database, 'own', (current) => applyAnswer(current, 'simPin', 'no', NOW)),
    updateResponses(database, 'own', (current) => applyAnswer(current, 'voicemailPin', 'no', NOW)),
  ]);

  expect(Object.keys(readResponses(database, 'own').answers)).toEqual(['simPin', 'voicemailPin']);
});

test('concurrent scores are recorded in order', async () => {
  const database = await openDatabase();
  await recordScore(database, 'own', { date: '2027-01-04', score: 51 });

  await Promise.all([
    recordScore(database, 'own', { date: '2027-01-11', score: 57 }),
    recordScore(database, 'own', { date: '2027-01-11', score: 51 }),
  ]);

  expect(database.get(scoreHistoryCollection, 'own')?.entries).toEqual([
    { date: '2027-01-04', score: 51 },
  ]);
});

test('deleting a profile’s check-up leaves only the records of other profiles', async () => {
  const store = new StandInKeyValueStore();
  const database = await openDatabase(store);
  await saveKitCompletion(database, 'own', 'experian', NOW);
  await updateResponses(database, 'nan', () => applyCompletion(createResponses(), 'simPin', NOW));
  await recordScore(database, 'nan', { date: '2027-01-11', score: 51 });
  await saveKitCompletion(database, 'nan', 'experian', NOW);

  await database.write(getCheckupDeletions(database, 'nan'));

  expect([...store.values.keys()]).toEqual(['identityKitCompletions/own/experian']);
});
