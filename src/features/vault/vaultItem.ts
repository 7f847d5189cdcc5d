import * as z from 'zod/mini';
import { openJson, sealJson } from '../../crypto/secretbox';

/** The stored form of an item. The list opens `labelCiphertext` only. */
export const sealedItemSchema = z.object({
  id: z.string(),
  createdAt: z.string(),
  labelCiphertext: z.string(),
  secretCiphertext: z.string(),
});
export type SealedItem = z.infer<typeof sealedItemSchema>;

// Both plaintexts repeat the item ID, so that a ciphertext moved to another item does not open.
const labelSchema = z.object({
  id: z.string(),
  label: z.string(),
  username: z.string(),
  codeCount: z.number(),
  unusedCodeCount: z.number(),
});
export type ItemLabel = z.infer<typeof labelSchema>;

const codeSchema = z.object({ value: z.string(), isUsed: z.boolean() });
export type RecoveryCode = z.infer<typeof codeSchema>;

const secretSchema = z.object({ id: z.string(), codes: z.array(codeSchema), notes: z.string() });

export interface VaultItem {
  id: string;
  createdAt: string;
  label: string;
  username: string;
  codes: RecoveryCode[];
  notes: string;
}

export function sealItem(item: VaultItem, key: Uint8Array): SealedItem {
  const { id, createdAt, label, username, codes, notes } = item;
  const counts = { codeCount: codes.length, unusedCodeCount: countUnusedCodes(codes) };
  return {
    id,
    createdAt,
    labelCiphertext: sealJson({ id, label, username, ...counts }, key),
    secretCiphertext: sealJson({ id, codes, notes }, key),
  };
}

/** Returns null if the label was altered or sealed under another key. */
export function openItemLabel(sealedItem: SealedItem, key: Uint8Array): ItemLabel | null {
  const itemLabel = openJson(sealedItem.labelCiphertext, key, labelSchema);
  return itemLabel?.id === sealedItem.id ? itemLabel : null;
}

/**
 * Returns null if the codes were altered or sealed under another key.
 * An unreadable label becomes an empty one, so that intact codes stay available.
 */
export function openItem(sealedItem: SealedItem, key: Uint8Array): VaultItem | null {
  const secret = openJson(sealedItem.secretCiphertext, key, secretSchema);
  if (secret?.id !== sealedItem.id) {
    return null;
  }
  const { label = '', username = '' } = openItemLabel(sealedItem, key) ?? {};
  return { ...secret, createdAt: sealedItem.createdAt, label, username };
}

export function countUnusedCodes(codes: readonly RecoveryCode[]): number {
  return codes.filter((code) => !code.isUsed).length;
}

export function setCodeUsed(item: VaultItem, value: string, isUsed: boolean): VaultItem {
  const codes = item.codes.map((code) => (code.value === value ? { value, isUsed } : code));
  return { ...item, codes };
}

/** Returns whether a quarter or less of an item's codes are unused. */
export function isRunningLow(unusedCodeCount: number, codeCount: number): boolean {
  return unusedCodeCount <= codeCount / 4;
}
