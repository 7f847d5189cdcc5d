import * as z from 'zod/mini';
import { defineCollection } from '../../storage/collection';

/** One record for each collection, whose `id` is the collection name. See versionHistory.ts. */
export const versionHistoryCollection = defineCollection({
  name: 'backupVersions',
  version: 1,
  schema: z.object({
    id: z.string(),
    versionIds: z.array(z.string()),
    /** True from a change of recovery key until the collection is next backed up or restored. */
    isKeyReplaced: z.optional(z.boolean()),
  }),
  isDeviceOnly: true,
});

export const LAST_BACKUP_ID = 'last';

export const lastBackupCollection = defineCollection({
  name: 'lastBackup',
  version: 1,
  schema: z.object({ id: z.literal(LAST_BACKUP_ID), createdAt: z.iso.datetime() }),
  isDeviceOnly: true,
});
