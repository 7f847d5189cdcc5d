import { i18n } from '../../locales/i18n';
import type { Services } from '../../platform/services';
import type { LocalDatabase } from '../../storage/LocalDatabase';
import { authenticateOwner, type AuthenticationOutcome } from '../vault/authentication';
import { readVaultKey } from '../vault/vaultKey';
import { buildBackupDocument, collectBackupContents, type BackupReceipt } from './createBackup';
import { waitForPaint } from './waitForPaint';

export type ShareBackupResult =
  | { status: 'shared'; receipt: BackupReceipt }
  | { status: 'recoveryKeyMissing' | 'vaultKeyMissing' }
  | { status: 'notAuthenticated'; outcome: AuthenticationOutcome };

/** Builds the backup file and opens the share sheet. Including the vault needs authentication. */
export async function shareBackup(
  services: Services,
  database: LocalDatabase,
  { includesVault }: { includesVault: boolean },
): Promise<ShareBackupResult> {
  const { clock, documents, secureStore } = services;
  const recoveryKey = await secureStore.getItem('recoveryKey');
  if (recoveryKey === null) {
    return { status: 'recoveryKeyMissing' };
  }

  let vaultKey: Uint8Array | null = null;
  if (includesVault) {
    const outcome = await authenticateOwner(services, i18n.t('tools:backup.prompt'));
    if (outcome.status !== 'success') {
      return { status: 'notAuthenticated', outcome };
    }
    vaultKey = await readVaultKey(secureStore);
    if (vaultKey === null) {
      return { status: 'vaultKeyMissing' };
    }
  }

  await waitForPaint();
  const contents = await collectBackupContents(database, secureStore, vaultKey, clock.getNow());
  await documents.shareFile(buildBackupDocument(contents, recoveryKey));
  const { createdAt, versionHistory } = contents;
  return { status: 'shared', receipt: { createdAt, versionHistory } };
}
