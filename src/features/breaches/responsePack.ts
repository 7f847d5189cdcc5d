import { format } from 'date-fns/format';
import * as z from 'zod/mini';
import { writeAccessRequest } from '../../content/breaches/accessRequest';
import { formatLongDate, toCalendarDate, toLocalDate } from '../../format/calendarDate';
import { deleteRecord, type Change } from '../../storage/changes';
import { defineCollection } from '../../storage/collection';
import type { LocalDatabase } from '../../storage/LocalDatabase';
import type { AlertDetail } from './alerts';

/** The user's progress through one alert's response pack. `id` is the alert's id. */
export const responsePackCollection = defineCollection({
  name: 'responsePacks',
  version: 1,
  schema: z.object({
    id: z.string(),
    emailId: z.string(),
    doneAdviceIds: z.array(z.string()),
    /** Present once the user has edited the access request. */
    letterText: z.optional(z.string()),
  }),
  mergeConflict: (newer, older) => ({
    ...newer,
    doneAdviceIds: [...new Set([...newer.doneAdviceIds, ...older.doneAdviceIds])],
    letterText: newer.letterText ?? older.letterText,
  }),
});

function createResponsePack(alert: AlertDetail) {
  return { id: alert.id, emailId: alert.email.id, doneAdviceIds: [] as string[] };
}

export function saveAdviceCompletion(
  database: LocalDatabase,
  alert: AlertDetail,
  adviceId: string,
  isDone: boolean,
): Promise<void> {
  return database.update(responsePackCollection, alert.id, (pack = createResponsePack(alert)) => {
    const otherIds = pack.doneAdviceIds.filter((id) => id !== adviceId);
    return { ...pack, doneAdviceIds: isDone ? [...otherIds, adviceId] : otherIds };
  });
}

/** Stores the user's edit of the letter. An undefined `letterText` restores the template. */
export function saveLetterText(
  database: LocalDatabase,
  alert: AlertDetail,
  letterText: string | undefined,
): Promise<void> {
  return database.update(responsePackCollection, alert.id, (pack = createResponsePack(alert)) => ({
    ...pack,
    letterText,
  }));
}

/** Returns the deletions of every response pack that belongs to one of `emailIds`. */
export function getResponsePackDeletions(database: LocalDatabase, emailIds: string[]): Change[] {
  return database
    .getAll(responsePackCollection)
    .filter((pack) => emailIds.includes(pack.emailId))
    .map((pack) => deleteRecord(responsePackCollection, pack.id));
}

export function buildAccessRequest({ breach, email, profile }: AlertDetail, now: Date): string {
  return writeAccessRequest({
    letterDate: formatLongDate(toCalendarDate(now)),
    senderName: profile.displayName,
    emailAddress: email.address,
    organisation: breach.title,
    breachMonth: format(toLocalDate(breach.breachDate), 'MMMM yyyy'),
    dataClasses: breach.dataClasses,
  });
}
