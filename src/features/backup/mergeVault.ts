import { putRecord, type Change } from '../../storage/changes';
import type { Entry } from '../../storage/collection';
import type { Entries } from '../../storage/LocalDatabase';
import { createRecordId } from '../../storage/recordId';
import { vaultItemCollection } from '../vault/collections';
import { openItem, sealItem, type SealedItem, type VaultItem } from '../vault/vaultItem';
import { areRecordsEqual, mergeEntry, type KnownVersions, type RecordChanges } from './mergeEntry';

export interface VaultSide {
  entries: Entries<SealedItem>;
  key: Uint8Array;
}

/** Returns the changes that add the `backup` items to the `local` vault, under `local.key`. */
export function mergeVault(
  local: VaultSide,
  backup: VaultSide,
  knownVersions: KnownVersions,
): RecordChanges {
  const changes: RecordChanges = { copies: [], writes: [] };

  function putItem(item: VaultItem, updatedAt?: string): Change {
    return putRecord(vaultItemCollection, sealItem(item, local.key), updatedAt);
  }

  const localItems = new Map<string, Entry<VaultItem>>();
  for (const [id, sealedEntry] of local.entries) {
    const entry = openEntry(sealedEntry, local.key);
    // An item whose key the phone has lost opens under the backup's key, however new the item is.
    const recoveredEntry = entry ? null : openEntry(sealedEntry, backup.key);
    if (recoveredEntry) {
      changes.writes.push(putItem(recoveredEntry.record, recoveredEntry.updatedAt));
    }
    const readableEntry = entry ?? recoveredEntry;
    if (readableEntry) {
      localItems.set(id, readableEntry);
    }
  }

  for (const [id, sealedEntry] of backup.entries) {
    const backupEntry = openEntry(sealedEntry, backup.key);
    if (backupEntry === null) {
      if (!local.entries.has(id)) {
        changes.writes.push(
          putRecord(vaultItemCollection, sealedEntry.record, sealedEntry.updatedAt),
        );
      }
      continue;
    }

    const localEntry = localItems.get(id);
    if (localEntry) {
      repairLabel(backupEntry, localEntry);
      if (repairLabel(localEntry, backupEntry)) {
        changes.writes.push(putItem(localEntry.record, localEntry.updatedAt));
      }
    }

    const { current, conflicting } = mergeEntry(localEntry, backupEntry, knownVersions);
    const combinedItem = conflicting && combineUsedCodes(current.record, conflicting.record);
    if (combinedItem) {
      changes.writes.push(putItem(combinedItem));
      continue;
    }
    if (conflicting) {
      const record = sealItem({ ...conflicting.record, id: createRecordId() }, local.key);
      changes.copies.push({ collection: vaultItemCollection, sourceId: id, record });
    }
    if (current === backupEntry || conflicting) {
      changes.writes.push(putItem(current.record, current.updatedAt));
    }
  }
  return changes;
}

function openEntry(entry: Entry<SealedItem>, key: Uint8Array): Entry<VaultItem> | null {
  const record = openItem(entry.record, key);
  return record && { record, updatedAt: entry.updatedAt };
}

/** Copies the label of `source` into `target` if its own was unreadable. Returns whether it did. */
function repairLabel(target: Entry<VaultItem>, source: Entry<VaultItem>): boolean {
  const { label, username } = source.record;
  const isRepairable = target.record.label === '' && label !== '';
  if (isRepairable) {
    target.record = { ...target.record, label, username };
  }
  return isRepairable;
}

/** Marks each code that either version has used. Returns null if they differ in anything else. */
function combineUsedCodes(first: VaultItem, second: VaultItem): VaultItem | null {
  const usedCodes = [...first.codes, ...second.codes].filter((code) => code.isUsed);
  const usedValues = new Set(usedCodes.map((code) => code.value));

  function markUsedCodes(item: VaultItem): VaultItem {
    const codes = item.codes.map(({ value }) => ({ value, isUsed: usedValues.has(value) }));
    return { ...item, codes };
  }

  const combinedItem = markUsedCodes(first);
  return areRecordsEqual(combinedItem, markUsedCodes(second)) ? combinedItem : null;
}
