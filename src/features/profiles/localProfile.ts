import * as z from 'zod/mini';
import { defineCollection } from '../../storage/collection';

/** The local id of the phone owner's profile. It is the same on every install, so backups merge. */
export const OWN_PROFILE_ID = 'own';

const localProfileSchema = z.object({
  /** OWN_PROFILE_ID, or the UUID under which a managed profile is registered with the server. */
  id: z.string(),
  /** Replaces `id` on the server, for a managed profile whose `id` another account registered. */
  serverId: z.optional(z.string()),
  displayName: z.string(),
  isAdult: z.boolean(),
  managementConsentAt: z.optional(z.iso.datetime({ offset: true })),
  createdAt: z.iso.datetime({ offset: true }),
});

export type LocalProfile = z.infer<typeof localProfileSchema>;

export const profileCollection = defineCollection({
  name: 'profiles',
  version: 1,
  schema: localProfileSchema,
});
