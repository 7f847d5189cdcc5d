import * as z from 'zod/mini';
import { defineCollection } from '../../storage/collection';

export const ACCOUNT_ID = 'account';

/** The last account used on this phone. It outlives sign-out, to tell a different user apart. */
export const accountCollection = defineCollection({
  name: 'account',
  version: 1,
  schema: z.object({
    id: z.literal(ACCOUNT_ID),
    userId: z.string(),
    email: z.string(),
    isSignedOut: z.boolean(),
  }),
  isDeviceOnly: true,
});

/** Server replies kept for offline reading. A reply stored by another app version is ignored. */
export const serverCacheCollection = defineCollection({
  name: 'serverCache',
  version: 1,
  schema: z.object({ id: z.string(), appVersion: z.string(), data: z.unknown() }),
  isDeviceOnly: true,
});
