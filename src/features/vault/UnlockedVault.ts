import { openJson, sealJson } from '../../crypto/secretbox';
import { deleteRecord, putRecord } from '../../storage/changes';
import type { LocalDatabase } from '../../storage/LocalDatabase';
import { vaultDraftCollection, vaultItemCollection } from './collections';
import { itemDraftSchema, type ItemFormValues } from './itemForm';
import {
  openItem,
  openItemLabel,
  sealItem,
  setCodeUsed,
  type ItemLabel,
  type SealedItem,
  type VaultItem,
} from './vaultItem';

const NEW_ITEM_DRAFT_ID = 'new';

/** Holds the vault key and decrypts on demand. Locking discards the instance and its plaintext. */
export class UnlockedVault {
  private readonly labelCache = new WeakMap<SealedItem, ItemLabel | null>();

  constructor(
    private readonly database: LocalDatabase,
    private readonly key: Uint8Array,
  ) {}

  openLabel(sealedItem: SealedItem): ItemLabel | null {
    if (!this.labelCache.has(sealedItem)) {
      this.labelCache.set(sealedItem, openItemLabel(sealedItem, this.key));
    }
    return this.labelCache.get(sealedItem) ?? null;
  }

  openItem(sealedItem: SealedItem): VaultItem | null {
    return openItem(sealedItem, this.key);
  }

  /**
   * Returns the items whose label and username contain every word of `query`, newest first.
   * An empty `query` decrypts nothing, and no `query` decrypts a code.
   */
  findItems(sealedItems: readonly SealedItem[], query: string): SealedItem[] {
    const terms = foldText(query).match(/\S+/g) ?? [];
    const matches = sealedItems.filter((sealedItem) => {
      const itemLabel = terms.length > 0 ? this.openLabel(sealedItem) : null;
      const text = itemLabel ? foldText(`${itemLabel.label} ${itemLabel.username}`) : '';
      return terms.every((term) => text.includes(term));
    });
    return matches.sort(
      (a, b) => Number(a.createdAt < b.createdAt) - Number(a.createdAt > b.createdAt),
    );
  }

  /** Stores `item` and deletes the draft that it came from. */
  saveItem(item: VaultItem): Promise<void> {
    const isNew = this.database.get(vaultItemCollection, item.id) === undefined;
    return this.database.write([
      putRecord(vaultItemCollection, sealItem(item, this.key)),
      deleteRecord(vaultDraftCollection, isNew ? NEW_ITEM_DRAFT_ID : item.id),
    ]);
  }

  setCodeUsed(itemId: string, code: string, isUsed: boolean): Promise<void> {
    return this.database.update(vaultItemCollection, itemId, (sealedItem) => {
      const item = sealedItem && this.openItem(sealedItem);
      if (!item) {
        throw new Error(`vault item ${itemId} is missing or unreadable`);
      }
      return sealItem(setCodeUsed(item, code, isUsed), this.key);
    });
  }

  deleteItem(itemId: string): Promise<void> {
    return this.database.write([
      deleteRecord(vaultItemCollection, itemId),
      deleteRecord(vaultDraftCollection, itemId),
    ]);
  }

  /** Returns the unsaved form values for `itemId`, or for a new item if it is omitted. */
  readDraft(itemId = NEW_ITEM_DRAFT_ID): ItemFormValues | null {
    const draft = this.database.get(vaultDraftCollection, itemId);
    return draft ? openJson(draft.ciphertext, this.key, itemDraftSchema) : null;
  }

  writeDraft(values: ItemFormValues, itemId = NEW_ITEM_DRAFT_ID): Promise<void> {
    const ciphertext = sealJson(values, this.key);
    return this.database.put(vaultDraftCollection, { id: itemId, ciphertext });
  }

  deleteDraft(itemId = NEW_ITEM_DRAFT_ID): Promise<void> {
    return this.database.delete(vaultDraftCollection, itemId);
  }
}

/** Removes case, accents and apostrophes, whose form depends on the keyboard. */
function foldText(text: string): string {
  return text
    .normalize('NFKD')
    .replace(/[\p{M}'’]/gu, '')
    .toLowerCase();
}
