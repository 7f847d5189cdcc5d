import * as z from 'zod/mini';
import { i18n } from '../../locales/i18n';
import {
  createOptionalTextSchema,
  createRequiredTextSchema,
  MAX_NAME_LENGTH,
  MAX_TEXT_LENGTH,
} from '../tools/textSchemas';
import { parseCodeBlock } from './codeBlock';
import type { VaultItem } from './vaultItem';

const MAX_CODE_COUNT = 100;

const t = i18n.getFixedT(null, 'tools', 'vault.form');

/** The form's values as typed, valid or not. */
export const itemDraftSchema = z.object({
  label: z.string(),
  username: z.string(),
  codeBlock: z.string(),
  notes: z.string(),
});
export type ItemFormValues = z.infer<typeof itemDraftSchema>;

export const itemFormSchema = z.object({
  label: createRequiredTextSchema(MAX_NAME_LENGTH, t('labelRequired')),
  username: createOptionalTextSchema(MAX_NAME_LENGTH),
  codeBlock: createOptionalTextSchema(MAX_TEXT_LENGTH).check(
    z.refine((text) => parseCodeBlock(text).codes.length > 0, t('codesRequired')),
    z.refine(
      (text) => parseCodeBlock(text).codes.length <= MAX_CODE_COUNT,
      t('tooManyCodes', { maxCount: MAX_CODE_COUNT }),
    ),
  ),
  notes: createOptionalTextSchema(MAX_TEXT_LENGTH),
});

export function createEmptyItem(id: string, now: Date): VaultItem {
  return { id, createdAt: now.toISOString(), label: '', username: '', codes: [], notes: '' };
}

export function getFormValues({ label, username, codes, notes }: VaultItem): ItemFormValues {
  return { label, username, codeBlock: codes.map((code) => code.value).join('\n'), notes };
}

/** Returns `item` with `values`. Codes keep their used state, and other pasted lines join the notes. */
export function applyFormValues(item: VaultItem, values: ItemFormValues): VaultItem {
  const { codes, otherLines } = parseCodeBlock(values.codeBlock);
  const usedValues = item.codes.filter((code) => code.isUsed).map((code) => code.value);
  return {
    ...item,
    label: values.label,
    username: values.username,
    codes: codes.map((value) => ({ value, isUsed: usedValues.includes(value) })),
    notes: [values.notes, ...otherLines].join('\n').trim(),
  };
}
