import * as z from 'zod/mini';
import { defineCollection } from '../../storage/collection';
import { sealedItemSchema } from './vaultItem';

export const vaultItemCollection = defineCollection({
  name: 'vaultItems',
  version: 1,
  schema: sealedItemSchema,
  isUserAuthored: true,
  isSecret: true,
});

/** Encrypted form values, which survive the lock while the user copies codes from another app. */
export const vaultDraftCollection = defineCollection({
  name: 'vaultDrafts',
  version: 1,
  schema: z.object({ id: z.string(), ciphertext: z.string() }),
  isDeviceOnly: true,
});
