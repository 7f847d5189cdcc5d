import * as z from 'zod/mini';
import { SERVICE_KINDS, WISHES } from '../../content/tools/estate';
import { defineCollection } from '../../storage/collection';

const entrySchema = z.object({
  id: z.string(),
  kind: z.enum(SERVICE_KINDS),
  service: z.string(),
  username: z.string(),
  wish: z.enum(WISHES),
  notes: z.string(),
  /** May name deleted contacts, which readers ignore and a restore brings back. */
  contactIds: z.array(z.string()),
});
export type EstateEntry = z.infer<typeof entrySchema>;

export const estateEntryCollection = defineCollection({
  name: 'estateEntries',
  version: 1,
  schema: entrySchema,
  isUserAuthored: true,
});

const contactSchema = z.object({
  id: z.string(),
  name: z.string(),
  relationship: z.string(),
  /** The name by which this contact knows the user. */
  ownerName: z.string(),
  /** A personal message, printed at the top of this contact's PDF. */
  message: z.string(),
});
export type TrustedContact = z.infer<typeof contactSchema>;

export const trustedContactCollection = defineCollection({
  name: 'trustedContacts',
  version: 1,
  schema: contactSchema,
  isUserAuthored: true,
});
