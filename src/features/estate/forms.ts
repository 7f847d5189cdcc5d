import * as z from 'zod/mini';
import { SERVICE_KINDS, WISHES } from '../../content/tools/estate';
import { i18n } from '../../locales/i18n';
import {
  createOptionalTextSchema,
  createRequiredTextSchema,
  MAX_NAME_LENGTH,
  MAX_TEXT_LENGTH,
} from '../tools/textSchemas';
import { containsPassword } from './containsPassword';

const t = i18n.getFixedT(null, 'tools', 'estate');

const noPasswordCheck = z.refine<string>((text) => !containsPassword(text), t('passwordFound'));

export const entryFormSchema = z.object({
  service: createRequiredTextSchema(MAX_NAME_LENGTH, t('entry.serviceRequired')),
  kind: z.enum(SERVICE_KINDS, t('entry.kindRequired')),
  username: createOptionalTextSchema(MAX_NAME_LENGTH).check(noPasswordCheck),
  wish: z.enum(WISHES),
  notes: createOptionalTextSchema(MAX_TEXT_LENGTH).check(noPasswordCheck),
  contactIds: z.array(z.string()),
});
export type EntryFormValues = z.infer<typeof entryFormSchema>;

export const NEW_ENTRY_VALUES: Partial<EntryFormValues> = {
  service: '',
  username: '',
  wish: 'undecided',
  notes: '',
};

export const contactFormSchema = z.object({
  name: createRequiredTextSchema(MAX_NAME_LENGTH, t('contact.nameRequired')),
  relationship: createOptionalTextSchema(MAX_NAME_LENGTH),
  ownerName: createRequiredTextSchema(MAX_NAME_LENGTH, t('contact.ownerNameRequired')),
  message: createOptionalTextSchema(MAX_TEXT_LENGTH).check(noPasswordCheck),
});
