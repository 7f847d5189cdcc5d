import * as z from 'zod/mini';
import { defineCollection } from '../../storage/collection';
import type { LocalDatabase } from '../../storage/LocalDatabase';

export const RESUME_NOTICE_ID = 'resumeNotice';

/** Holds one record from when opening the app ends a pause until the user dismisses the notice. */
export const resumeNoticeCollection = defineCollection({
  name: 'watchResumeNotice',
  version: 1,
  schema: z.object({ id: z.literal(RESUME_NOTICE_ID) }),
  isDeviceOnly: true,
});

export function saveResumeNotice(database: LocalDatabase): Promise<void> {
  return database.put(resumeNoticeCollection, { id: RESUME_NOTICE_ID });
}
