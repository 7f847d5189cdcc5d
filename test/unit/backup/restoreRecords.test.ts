import { SAMPLE_HOUSEHOLD_KEYS } from '../../../dev/sampleLogin';
import fc from 'fast-check';
import {
  BackupError,
  openBackupFile,
  parseBackupFile,
  serializeBackup,
} from '../../../src/features/backup/backupFile';
import { countPendingRecords } from '../../../src/features/backup/versionHistory';
import { estateEntryCollection } from '../../../src/features/estate/collections';
import {
  preferencesCollection,
  updatePreferences,
} from '../../../src/features/preferences/preferences';
import { StorageError } from '../../../src/storage/LocalDatabase';
import { createSnapshot, type Snapshot } from '../../../src/storage/snapshot';
import {
  createBackupPhone,
  createPhonePair,
  RECOVERY_KEY,
  type BackupPhone,
} from '../../fixtures/backupPhone';
import { buildEstateEntry } from '../../fixtures/tools';

function saveNotes(phone: BackupPhone, notes: string, id = 'entry-1'): Promise<void> {
  return phone.database.put(estateEntryCollection, buildEstateEntry({ id, notes }));
}

function readNotes(phone: BackupPhone): string[] {
  return phone.database
    .getAll(estateEntryCollection)
    .map((entry) => entry.notes)
    .sort();
}

function createSyncedPhones() {
  return createPhonePair((phone) => saveNotes(phone, 'original'));
}

test('a fresh install gets every record with its write time', async () => {
  const { first, second } = await createSyncedPhones();

  expect(createSnapshot(second.database)).toEqual(createSnapshot(first.database));
});

test('keeps records that only one side has', async () => {
  const { first, second } = await createSyncedPhones();
  await saveNotes(first, 'first only', 'entry-2');
  await saveNotes(second, 'second only', 'entry-3');

  await second.restore(await first.backUp());

  expect(readNotes(second)).toEqual(['first only', 'original', 'second only']);
});

test('takes an edit that only the backup has', async () => {
  const { first, second } = await createSyncedPhones();
  await saveNotes(first, 'edited');

  await second.restore(await first.backUp());

  expect(readNotes(second)).toEqual(['edited']);
});

test('keeps an edit made after the backup', async () => {
  const { first } = await createSyncedPhones();
  const text = await first.backUp();
  await saveNotes(first, 'edited');

  await first.restore(text);

  expect(readNotes(first)).toEqual(['edited']);
});

test('brings back a deleted record', async () => {
  const { first } = await createSyncedPhones();
  const text = await first.backUp();
  await first.database.clear(estateEntryCollection);

  await first.restore(text);

  expect(readNotes(first)).toEqual(['original']);
});

test('restoring an old backup and then a new one gives the new version', async () => {
  const { first } = await createSyncedPhones();
  const oldText = await first.backUp();
  await saveNotes(first, 'edited');
  const newText = await first.backUp();
  await first.database.clear(estateEntryCollection);

  await first.restore(oldText);
  await first.restore(newText);

  expect(readNotes(first)).toEqual(['edited']);
});

describe('when both sides edited a record', () => {
  async function createConflict() {
    const { first, second } = await createSyncedPhones();
    await saveNotes(second, 'earlier edit');
    await saveNotes(first, 'later edit');
    return { second, text: await first.backUp() };
  }

  test('keeps both versions', async () => {
    const { second, text } = await createConflict();

    await second.restore(text);

    expect(readNotes(second)).toEqual(['earlier edit', 'later edit']);
  });

  test('the later version keeps the record ID', async () => {
    const { second, text } = await createConflict();

    await second.restore(text);

    expect(second.database.get(estateEntryCollection, 'entry-1')?.notes).toBe('later edit');
  });

  test('a second restore changes nothing', async () => {
    const { second, text } = await createConflict();
    await second.restore(text);

    expect(await second.restore(text)).toEqual({ restoredCount: 0, conflictCount: 0 });
  });
});

test('no sequence of edits and restores loses the last edit of either phone', async () => {
  const anyStep = fc.record({ phoneIndex: fc.nat(1), action: fc.constantFrom('edit', 'restore') });
  await fc.assert(
    fc.asyncProperty(fc.array(anyStep, { maxLength: 12 }), async (steps) => {
      const { first, second } = await createSyncedPhones();
      const edits: string[] = [];
      const overwrittenEdits = new Set<string>();
      for (const [index, { phoneIndex, action }] of steps.entries()) {
        const [phone, otherPhone] = phoneIndex === 0 ? [first, second] : [second, first];
        if (action === 'restore') {
          await phone.restore(await otherPhone.backUp());
        } else {
          overwrittenEdits.add(phone.database.get(estateEntryCollection, 'entry-1')!.notes);
          edits.push(`edit ${index}`);
          await saveNotes(phone, `edit ${index}`);
        }
      }

      await first.restore(await second.backUp());

      const expectedEdits = edits.filter((edit) => !overwrittenEdits.has(edit));
      expect(readNotes(first)).toEqual(expect.arrayContaining(expectedEdits));
    }),
    { seed: 1, numRuns: 200 },
  );
});

test('the default preferences of a new phone do not replace the backed-up region', async () => {
  const [oldPhone, newPhone] = [await createBackupPhone(), await createBackupPhone()];
  await updatePreferences(oldPhone.database, { region: 'scotland' });
  await updatePreferences(newPhone.database, { hasPassedWelcome: true });

  await newPhone.restore(await oldPhone.backUp());

  expect(newPhone.database.getAll(preferencesCollection)).toMatchObject([{ region: 'scotland' }]);
});

test('restores the household keys and the recovery key, but not the session', async () => {
  const { second } = await createPhonePair(async ({ secureStore }) => {
    await secureStore.setItem('householdKeys', SAMPLE_HOUSEHOLD_KEYS);
    await secureStore.setItem('sessionToken', 'token');
  });

  expect(second.secureStore.values).toEqual(
    new Map([
      ['householdKeys', SAMPLE_HOUSEHOLD_KEYS],
      ['recoveryKey', RECOVERY_KEY],
    ]),
  );
});

test('restored records count as backed up', async () => {
  const { second } = await createSyncedPhones();

  expect(countPendingRecords(second.database)).toBe(0);
});

test('a restore that fails on a full disk can be repeated', async () => {
  const { first, second } = await createSyncedPhones();
  await saveNotes(first, 'first edit');
  await saveNotes(second, 'second edit');
  const text = await first.backUp();
  second.keyValueStore.isFull = true;
  await expect(second.restore(text)).rejects.toThrow(StorageError);
  second.keyValueStore.isFull = false;

  await second.restore(text);

  expect(readNotes(second)).toEqual(['first edit', 'second edit']);
});

const envelope = { version: 1, updatedAt: '2027-01-11T09:00:00.000Z', record: buildEstateEntry() };

test.each<[string, Snapshot, BackupError['problem']]>([
  ['a newer schema', { trustedContacts: [{ ...envelope, version: 99 }] }, 'newerVersion'],
  ['an unknown collection', { futureRecords: [envelope] }, 'newerVersion'],
  ['an invalid record', { trustedContacts: [envelope] }, 'damaged'],
])('a backup with %s writes nothing', async (_, records, problem) => {
  const { first } = await createSyncedPhones();
  const contents = openBackupFile(parseBackupFile(await first.backUp()), RECOVERY_KEY);
  const snapshot = { ...contents.snapshot, ...records };
  const phone = await createBackupPhone();

  const restoring = phone.restore(serializeBackup({ ...contents, snapshot }, RECOVERY_KEY));

  await expect(restoring).rejects.toThrow(new BackupError(problem));
  expect([...phone.keyValueStore.values.keys(), ...phone.secureStore.values.keys()]).toEqual([]);
});
