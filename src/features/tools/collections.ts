import type { Collection } from '../../storage/collection';
import { lastBackupCollection, versionHistoryCollection } from '../backup/collections';
import { estateEntryCollection, trustedContactCollection } from '../estate/collections';
import { vaultDraftCollection, vaultItemCollection } from '../vault/collections';

export const toolsCollections: Collection[] = [
  vaultItemCollection,
  vaultDraftCollection,
  estateEntryCollection,
  trustedContactCollection,
  versionHistoryCollection,
  lastBackupCollection,
];
