import { GUIDE_IDS } from '../../content/checkup/guides/guides';
import type { KitStepId } from '../../content/checkup/identityKit';
import { QUESTION_IDS } from '../../content/checkup/questions';
import { type Change, deleteRecord, putRecord } from '../../storage/changes';
import type { Collection } from '../../storage/collection';
import type { LocalDatabase } from '../../storage/LocalDatabase';
import {
  answerCollection,
  checkupCollections,
  guideCompletionCollection,
  kitCompletionCollection,
  type ProfileRecord,
  scoreHistoryCollection,
  socialAppsCollection,
} from './collections';
import { appendScore, type ScoreEntry } from './scoreHistory';
import type { Responses } from './types';

type RecordOf<Definition> = Definition extends Collection<infer Value> ? Value : never;

interface ResponseRecords {
  answers: RecordOf<typeof answerCollection>[];
  socialApps: RecordOf<typeof socialAppsCollection>[];
  completions: RecordOf<typeof guideCompletionCollection>[];
}

function createKey(profileId: string, itemId: string): ProfileRecord {
  return { id: `${profileId}/${itemId}`, profileId };
}

function readRecords<Value extends ProfileRecord>(
  database: LocalDatabase,
  collection: Collection<Value>,
  profileId: string,
): Value[] {
  return database.getAll(collection).filter((record) => record.profileId === profileId);
}

/** Returns the writes that turn `previous` into `next`. An unchanged record is not rewritten. */
function diffRecords<Value extends ProfileRecord>(
  collection: Collection<Value>,
  previous: Value[],
  next: Value[],
): Change[] {
  const previousValues = new Set(previous.map((record) => JSON.stringify(record)));
  const nextIds = new Set(next.map(({ id }) => id));
  return [
    ...next
      .filter((record) => !previousValues.has(JSON.stringify(record)))
      .map((record) => putRecord(collection, record)),
    ...previous.filter(({ id }) => !nextIds.has(id)).map(({ id }) => deleteRecord(collection, id)),
  ];
}

/** Assembles the records of one profile. */
export function toResponses({ answers, socialApps, completions }: ResponseRecords): Responses {
  const [appsRecord] = socialApps;
  return {
    answers: Object.fromEntries(
      answers.map(({ questionId, choice, answeredAt }) => [questionId, { choice, answeredAt }]),
    ),
    socialApps: appsRecord ? { apps: appsRecord.apps, answeredAt: appsRecord.answeredAt } : null,
    completions: Object.fromEntries(completions.map(({ guideId, doneAt }) => [guideId, doneAt])),
  };
}

function toResponseRecords(profileId: string, responses: Responses): ResponseRecords {
  return {
    answers: QUESTION_IDS.flatMap((questionId) => {
      const answer = responses.answers[questionId];
      return answer ? [{ ...createKey(profileId, questionId), questionId, ...answer }] : [];
    }),
    socialApps: responses.socialApps ? [{ id: profileId, profileId, ...responses.socialApps }] : [],
    completions: GUIDE_IDS.flatMap((guideId) => {
      const doneAt = responses.completions[guideId];
      return doneAt ? [{ ...createKey(profileId, guideId), guideId, doneAt }] : [];
    }),
  };
}

export function readResponses(database: LocalDatabase, profileId: string): Responses {
  return toResponses({
    answers: readRecords(database, answerCollection, profileId),
    socialApps: readRecords(database, socialAppsCollection, profileId),
    completions: readRecords(database, guideCompletionCollection, profileId),
  });
}

/** Stores what `buildResponses` makes of the profile's responses. Rejects with StorageError. */
export function updateResponses(
  database: LocalDatabase,
  profileId: string,
  buildResponses: (current: Responses) => Responses,
): Promise<void> {
  const current = readResponses(database, profileId);
  const previous = toResponseRecords(profileId, current);
  const next = toResponseRecords(profileId, buildResponses(current));
  return database.write([
    ...diffRecords(answerCollection, previous.answers, next.answers),
    ...diffRecords(socialAppsCollection, previous.socialApps, next.socialApps),
    ...diffRecords(guideCompletionCollection, previous.completions, next.completions),
  ]);
}

export function recordScore(
  database: LocalDatabase,
  profileId: string,
  entry: ScoreEntry,
): Promise<void> {
  return database.update(scoreHistoryCollection, profileId, (current) => ({
    id: profileId,
    profileId,
    entries: appendScore(current?.entries ?? [], entry),
  }));
}

/** Marks `stepId` as done at `doneAt`, or as not done if `doneAt` is null. */
export function saveKitCompletion(
  database: LocalDatabase,
  profileId: string,
  stepId: KitStepId,
  doneAt: Date | null,
): Promise<void> {
  const key = createKey(profileId, stepId);
  return doneAt
    ? database.put(kitCompletionCollection, { ...key, stepId, doneAt: doneAt.toISOString() })
    : database.delete(kitCompletionCollection, key.id);
}

/** Returns the writes that delete a profile's answers, completions, scores and kit ticks. */
export function getCheckupDeletions(database: LocalDatabase, profileId: string): Change[] {
  return checkupCollections.flatMap((collection) =>
    readRecords(database, collection, profileId).map(({ id }) => deleteRecord(collection, id)),
  );
}

/** Deletes a profile's answers, completions and scores. Its identity kit ticks remain. */
export function deleteAnswers(database: LocalDatabase, profileId: string): Promise<void> {
  const deletions = getCheckupDeletions(database, profileId);
  return database.write(
    deletions.filter(({ collection }) => collection !== kitCompletionCollection),
  );
}
