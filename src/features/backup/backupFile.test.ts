import fc from 'fast-check';
import {
  BackupError,
  openBackupFile,
  parseBackupFile,
  serializeBackup,
  type BackupContents,
} from './backupFile';

const RECOVERY_KEY = 'RECOVERYKEY';
const createdAt = '2027-01-11T10:00:00.000Z';
const contents: BackupContents = {
  createdAt,
  snapshot: { notes: [{ version: 1, updatedAt: createdAt, record: { text: 'Paid £2,450 🙁' } }] },
  versionHistory: {},
  secureEntries: { vaultKey: 'key material' },
};
const text = serializeBackup(contents, RECOVERY_KEY);
const file = parseBackupFile(text);

test('opens a serialized backup unchanged', () => {
  expect(openBackupFile(file, RECOVERY_KEY)).toEqual(contents);
});

test('holds no plaintext', () => {
  expect(text).not.toMatch(/Paid £|key material|2027-01/);
});

test('accepts a byte order mark and a trailing line break', () => {
  expect(parseBackupFile(`\ufeff${text}\r\n`)).toEqual(file);
});

test('reports a wrong key', () => {
  expect(() => openBackupFile(file, 'OTHERKEY')).toThrow(new BackupError('wrongKey'));
});

test('reports altered contents as damaged, not as a wrong key', () => {
  const alteredFile = { ...file, ciphertext: file.ciphertext.slice(4) };

  expect(() => openBackupFile(alteredFile, RECOVERY_KEY)).toThrow(new BackupError('damaged'));
});

test('opens intact contents although the key check is damaged', () => {
  expect(openBackupFile({ ...file, keyCheck: 'AAAA' }, RECOVERY_KEY)).toEqual(contents);
});

test('reports a file truncated anywhere after the format name as damaged', () => {
  fc.assert(
    fc.property(fc.integer({ min: text.indexOf(','), max: text.length - 1 }), (length) => {
      expect(() => parseBackupFile(text.slice(0, length))).toThrow(new BackupError('damaged'));
    }),
    { seed: 1 },
  );
});

test('reports a newer format whatever its other fields', () => {
  const newerText = JSON.stringify({ format: 'hearthwatch-backup', version: 2, chunks: [] });

  expect(() => parseBackupFile(newerText)).toThrow(new BackupError('newerVersion'));
});

test.each(['', '%PDF-1.7', '{"version":1}', 'null'])('reports %j as not a backup', (otherText) => {
  expect(() => parseBackupFile(otherText)).toThrow(new BackupError('notBackup'));
});
