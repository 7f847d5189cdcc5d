import {
  callCollection,
  caseCollection,
  letterCollection,
} from '../../../src/features/scamHelp/collections';
import { deleteCase } from '../../../src/features/scamHelp/writes';
import { createPhonePair } from '../../fixtures/backupPhone';
import { buildCall, buildCase, buildStoredLetter } from '../../fixtures/scamHelp';

function createSyncedPhones() {
  return createPhonePair(({ database }) => database.put(caseCollection, buildCase()));
}

test('calls logged on both phones join one case', async () => {
  const { first, second } = await createSyncedPhones();
  await first.database.put(callCollection, buildCall({ id: 'first-call' }));
  await second.database.put(callCollection, buildCall({ id: 'second-call' }));

  await second.restore(await first.backUp());

  expect(second.database.getAll(caseCollection)).toHaveLength(1);
  expect(second.database.getAll(callCollection)).toHaveLength(2);
});

test('keeps both versions of a case that both phones edited', async () => {
  const { first, second } = await createSyncedPhones();
  await first.database.put(caseCollection, buildCase({ notes: 'first notes' }));
  await second.database.put(caseCollection, buildCase({ notes: 'second notes' }));

  await second.restore(await first.backUp());

  const allNotes = second.database.getAll(caseCollection).map(({ notes }) => notes);
  expect(allNotes).toEqual(['second notes', 'first notes']);
});

test('one letter holds the text of both phones', async () => {
  const { first, second } = await createSyncedPhones();
  await first.database.put(
    letterCollection,
    buildStoredLetter('ombudsman', { editedBody: 'first text' }),
  );
  await second.database.put(
    letterCollection,
    buildStoredLetter('ombudsman', { editedBody: 'second text' }),
  );

  await second.restore(await first.backUp());

  expect(second.database.getAll(letterCollection)).toMatchObject([
    { editedBody: expect.stringMatching(/second text.*first text/s) },
  ]);
});

describe('a case that both phones edited', () => {
  async function restoreConflict() {
    const { first, second } = await createSyncedPhones();
    await first.database.put(caseCollection, buildCase({ notes: 'first notes' }));
    await first.database.put(callCollection, buildCall({ id: 'first-call', summary: 'first' }));
    await first.database.put(letterCollection, buildStoredLetter('ombudsman'));
    await second.database.put(caseCollection, buildCase({ notes: 'second notes' }));
    await second.database.put(callCollection, buildCall({ id: 'second-call', summary: 'second' }));
    const text = await first.backUp();
    return { phone: second, text, summary: await second.restore(text) };
  }

  test.each([0, 1])('keeps every call and letter when version %i is deleted', async (index) => {
    const { database } = (await restoreConflict()).phone;

    await deleteCase(database, database.getAll(caseCollection)[index]!);

    const caseId = database.getAll(caseCollection)[0]!.id;
    expect(database.getAll(callCollection)).toMatchObject([
      { caseId, summary: 'second' },
      { caseId, summary: 'first' },
    ]);
    expect(database.getAll(letterCollection)).toMatchObject([
      { caseId, id: `${caseId}.ombudsman` },
    ]);
  });

  test('counts as one conflict', async () => {
    expect((await restoreConflict()).summary.conflictCount).toBe(1);
  });

  test('is not copied again by a second restore', async () => {
    const { phone, text } = await restoreConflict();

    await phone.restore(text);

    expect(phone.database.getAll(callCollection)).toHaveLength(4);
  });
});
