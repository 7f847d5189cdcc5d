import * as z from 'zod/mini';
import { parseJson } from '../../crypto/parseJson';
import { deriveKey, openBytes, openJson, sealJson } from '../../crypto/secretbox';
import { snapshotSchema } from '../../storage/snapshot';

const FORMAT_NAME = 'hearthwatch-backup';
const FORMAT_VERSION = 1;
const KEY_PURPOSE = 'hearthwatch backup';

/** Larger files are refused unread, so that choosing a video cannot exhaust memory. */
export const MAX_BACKUP_BYTES = 50_000_000;

export type BackupProblem = 'notBackup' | 'damaged' | 'newerVersion' | 'wrongKey';

export class BackupError extends Error {
  constructor(readonly problem: BackupProblem) {
    super(`backup file is unreadable: ${problem}`);
  }
}

const headerSchema = z.object({ format: z.literal(FORMAT_NAME), version: z.int() });

const backupFileSchema = z.object({
  ...headerSchema.shape,
  /** A short ciphertext under the same key, which tells a wrong key from damaged contents. */
  keyCheck: z.string(),
  ciphertext: z.string(),
});
export type BackupFile = z.infer<typeof backupFileSchema>;

const contentsSchema = z.object({
  createdAt: z.iso.datetime(),
  snapshot: snapshotSchema,
  /** The record versions in this and every earlier backup of the source phone, by collection. */
  versionHistory: z.record(z.string(), z.array(z.string())),
  /** Secure-store values by key. */
  secureEntries: z.record(z.string(), z.string()),
});
export type BackupContents = z.infer<typeof contentsSchema>;

export function serializeBackup(contents: BackupContents, recoveryKey: string): string {
  const key = deriveKey(KEY_PURPOSE, recoveryKey);
  const file: BackupFile = {
    format: FORMAT_NAME,
    version: FORMAT_VERSION,
    keyCheck: sealJson(FORMAT_NAME, key),
    ciphertext: sealJson(contents, key),
  };
  return JSON.stringify(file);
}

/** Checks what can be checked without a key. Throws BackupError. */
export function parseBackupFile(text: string): BackupFile {
  const json = text.trim();
  const file = parseJson(json, backupFileSchema);
  const header = file ?? parseJson(json, headerSchema);
  if (header !== null && header.version > FORMAT_VERSION) {
    throw new BackupError('newerVersion');
  }
  if (file === null) {
    throw new BackupError(json.includes(`"${FORMAT_NAME}"`) ? 'damaged' : 'notBackup');
  }
  return file;
}

/** Throws BackupError if `recoveryKey` is wrong or the ciphertext was altered. */
export function openBackupFile(file: BackupFile, recoveryKey: string): BackupContents {
  const key = deriveKey(KEY_PURPOSE, recoveryKey);
  const contents = openJson(file.ciphertext, key, contentsSchema);
  if (contents === null) {
    throw new BackupError(openBytes(file.keyCheck, key) === null ? 'wrongKey' : 'damaged');
  }
  return contents;
}
