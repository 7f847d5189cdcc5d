import type { Services } from '../../platform/services';
import type { LocalDatabase } from '../../storage/LocalDatabase';
import { BackupError, MAX_BACKUP_BYTES, parseBackupFile, type BackupFile } from './backupFile';
import { openBackup, type OpenedBackup } from './restoreBackup';
import { waitForPaint } from './waitForPaint';

export interface PickedBackup {
  file: BackupFile;
  /** Null unless the phone's own recovery key opens `file`. */
  backup: OpenedBackup | null;
}

/** Lets the user choose a file. Resolves to null if they cancel, and rejects with BackupError. */
export async function pickBackup(
  { documents, secureStore }: Pick<Services, 'documents' | 'secureStore'>,
  database: LocalDatabase,
): Promise<PickedBackup | null> {
  const pickedFile = await documents.pickFile();
  if (pickedFile === null) {
    return null;
  }
  if (pickedFile.byteCount > MAX_BACKUP_BYTES) {
    throw new BackupError('notBackup');
  }
  await waitForPaint();
  const file = parseBackupFile(await pickedFile.readText());
  const storedKey = await secureStore.getItem('recoveryKey');
  try {
    return { file, backup: storedKey === null ? null : openBackup(database, file, storedKey) };
  } catch (error) {
    if (error instanceof BackupError && error.problem === 'wrongKey') {
      return { file, backup: null };
    }
    throw error;
  }
}
