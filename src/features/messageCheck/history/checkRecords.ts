import * as z from 'zod/mini';
import { REASON_TOPICS } from '../../../content/messageCheck/reasons';
import { SCAM_KINDS, type ScamKind } from '../../../content/messageCheck/scamKinds';
import { deleteRecord, putRecord, type Change } from '../../../storage/changes';
import { defineCollection } from '../../../storage/collection';
import type { MessageCheck } from '../checkMessage';
import { REASON_TONES } from '../explainSignals';
import { LINK_CATEGORIES } from '../links/assessLink';
import { createExcerpt } from '../text/createExcerpt';
import { VERDICTS } from '../verdict';

export const MAX_CHECK_COUNT = 50;
const MAX_EXCERPT_LENGTH = 280;
const MAX_STORED_LINK_COUNT = 5;

const checkRecordSchema = z.object({
  id: z.string(),
  createdAt: z.iso.datetime(),
  kind: z.enum(['message', 'firm', 'domain']),
  /** A firm's name, a domain, or an excerpt of a message. */
  input: z.string(),
  verdict: z.enum(VERDICTS),
  /** As they were worded when the check ran. */
  reasons: z.array(
    z.object({
      tone: z.enum(REASON_TONES),
      topic: z.optional(z.enum(REASON_TOPICS)),
      title: z.string(),
      detail: z.optional(z.string()),
    }),
  ),
  /** What to send to check the same firm again. */
  firmRequest: z.optional(
    z.object({
      name: z.string(),
      referenceNumber: z.optional(z.string()),
      companyNumber: z.optional(z.string()),
      website: z.optional(z.string()),
      email: z.optional(z.string()),
      phone: z.optional(z.string()),
    }),
  ),
  message: z.optional(
    z.object({
      scamKind: z.nullable(z.enum(Object.keys(SCAM_KINDS) as ScamKind[])),
      excerpt: z.array(z.object({ text: z.string(), isHighlighted: z.boolean() })),
      links: z.array(
        z.object({
          site: z.string(),
          category: z.enum(LINK_CATEGORIES),
          brandName: z.nullable(z.string()),
          redirectSite: z.nullable(z.string()),
          checkableDomain: z.nullable(z.string()),
        }),
      ),
    }),
  ),
});

export type CheckRecord = z.infer<typeof checkRecordSchema>;
export type NewCheckRecord = Omit<CheckRecord, 'id' | 'createdAt'>;

export const checkCollection = defineCollection({
  name: 'checks',
  version: 1,
  schema: checkRecordSchema,
});

export function sortNewestFirst(records: CheckRecord[]): CheckRecord[] {
  return [...records].sort((left, right) => right.createdAt.localeCompare(left.createdAt));
}

/** Returns the record of `check`, which keeps only an excerpt of the checked `text`. */
export function createMessageRecord(text: string, check: MessageCheck): NewCheckRecord {
  const { verdict, reasons, scamKind, highlights, links } = check;
  const excerpt = createExcerpt(text, highlights, MAX_EXCERPT_LENGTH);
  return {
    kind: 'message',
    input: excerpt.map((part) => part.text).join(''),
    verdict,
    reasons,
    message: { scamKind, excerpt, links: links.slice(0, MAX_STORED_LINK_COUNT) },
  };
}

/** Returns the changes that add `record`, replace a repeat of it and keep the newest records. */
export function buildHistoryChanges(existing: CheckRecord[], record: CheckRecord): Change[] {
  const keptRecords = sortNewestFirst(existing)
    .filter(({ kind, input }) => kind !== record.kind || input !== record.input)
    .slice(0, MAX_CHECK_COUNT - 1);
  const deletions = existing
    .filter((candidate) => !keptRecords.includes(candidate))
    .map(({ id }) => deleteRecord(checkCollection, id));
  return [putRecord(checkCollection, record), ...deletions];
}
