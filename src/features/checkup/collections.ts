import * as z from 'zod/mini';
import { SOCIAL_APPS } from '../../content/checkup/areas';
import { GUIDE_IDS } from '../../content/checkup/guides/guides';
import { KIT_STEP_IDS } from '../../content/checkup/identityKit';
import { CHOICES, QUESTION_IDS } from '../../content/checkup/questions';
import { type Collection, defineCollection } from '../../storage/collection';
import { mergeHistories } from './scoreHistory';

export interface ProfileRecord {
  id: string;
  profileId: string;
}

// Each answer and completion is its own record, so restoring a backup merges them one by one.
const profileRecordShape = { id: z.string(), profileId: z.string() };

export const answerCollection = defineCollection({
  name: 'checkupAnswers',
  version: 1,
  schema: z.object({
    ...profileRecordShape,
    questionId: z.enum(QUESTION_IDS),
    choice: z.enum(CHOICES),
    answeredAt: z.iso.datetime(),
  }),
});

export const socialAppsCollection = defineCollection({
  name: 'checkupSocialApps',
  version: 1,
  schema: z.object({
    ...profileRecordShape,
    apps: z.array(z.enum(SOCIAL_APPS)),
    answeredAt: z.iso.datetime(),
  }),
});

export const guideCompletionCollection = defineCollection({
  name: 'guideCompletions',
  version: 1,
  schema: z.object({ ...profileRecordShape, guideId: z.enum(GUIDE_IDS), doneAt: z.iso.datetime() }),
});

/** One record for each profile, whose id is the profile's. */
export const scoreHistoryCollection = defineCollection({
  name: 'scoreHistories',
  version: 1,
  schema: z.object({
    ...profileRecordShape,
    entries: z.array(z.object({ date: z.iso.date(), score: z.int() })),
  }),
  mergeConflict: (newer, older) => ({
    ...newer,
    entries: mergeHistories(newer.entries, older.entries),
  }),
});

export const kitCompletionCollection = defineCollection({
  name: 'identityKitCompletions',
  version: 1,
  schema: z.object({
    ...profileRecordShape,
    stepId: z.enum(KIT_STEP_IDS),
    doneAt: z.iso.datetime(),
  }),
});

export const checkupCollections: Collection<ProfileRecord>[] = [
  answerCollection,
  socialAppsCollection,
  guideCompletionCollection,
  scoreHistoryCollection,
  kitCompletionCollection,
];
