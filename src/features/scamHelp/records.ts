import * as z from 'zod/mini';
import { SITUATIONS } from '../../content/scamHelp/guideSteps';
import { LETTER_KINDS } from '../../content/scamHelp/letters/kinds';
import { REGIONS, type Region } from '../../content/scamHelp/regions';

export const PAYMENT_METHODS = ['transfer', 'card', 'directDebit', 'paypal', 'other'] as const;
/** A case with the method `none` records a scam in which no money was lost. */
export const CASE_METHODS = [...PAYMENT_METHODS, 'none'] as const;
export type CaseMethod = (typeof CASE_METHODS)[number];

export const REPLY_KINDS = [
  'refunded',
  'partRefunded',
  'refused',
  'holding',
  'finalResponse',
] as const;
export type ReplyKind = (typeof REPLY_KINDS)[number];

/** The allowed answers to each question that changes the advice. */
export const QUESTION_ANSWERS = {
  authorisedBy: ['customer', 'someoneElse'],
  destination: ['uk', 'abroad', 'ownAccount'],
  cardType: ['debit', 'credit'],
  vulnerability: ['yes', 'no', 'undisclosed'],
} as const;
export type QuestionId = keyof typeof QUESTION_ANSWERS;

const calendarDate = z.iso.date();
const optionalDate = z.nullable(calendarDate);
const timestamp = z.iso.datetime();
const pence = z.int().check(z.positive());

/** One scam and the user's progress through the guide. It exists before its case does. */
export const incidentSchema = z.object({
  id: z.string(),
  /** The guide shows the incident with the latest value. */
  openedAt: timestamp,
  situations: z.array(z.enum(SITUATIONS)),
  /** Null follows the region in the user's preferences. */
  region: z.nullable(z.enum(REGIONS)),
  /** Empty when the scam happened to the user. */
  personName: z.string(),
  completedStepIds: z.array(z.string()),
});
export type Incident = z.infer<typeof incidentSchema>;

const paymentSchema = z.object({ paidOn: calendarDate, amountPence: pence });

const bankReplySchema = z.object({
  id: z.string(),
  kind: z.enum(REPLY_KINDS),
  repliedOn: calendarDate,
  refundedPence: z.nullable(pence),
  summary: z.string(),
});
export type BankReply = z.infer<typeof bankReplySchema>;

export const scamCaseSchema = z.object({
  id: z.string(),
  incidentId: z.string(),
  method: z.enum(CASE_METHODS),
  /** The date of the scam. It is read only while `payments` is empty. */
  occurredOn: calendarDate,
  bank: z.string(),
  /** In date order. Empty when `method` is `none`, as is `bank`. */
  payments: z.array(paymentSchema),

  authorisedBy: z.nullable(z.enum(QUESTION_ANSWERS.authorisedBy)),
  destination: z.nullable(z.enum(QUESTION_ANSWERS.destination)),
  cardType: z.nullable(z.enum(QUESTION_ANSWERS.cardType)),
  vulnerability: z.nullable(z.enum(QUESTION_ANSWERS.vulnerability)),
  /** The full cash price of what was bought. Null when it equals the sum of the payments. */
  itemPricePence: z.nullable(pence),

  promisedDeliveryOn: optionalDate,
  deliveredOn: optionalDate,
  disputedOn: optionalDate,
  discoveredOn: optionalDate,
  reportedOn: optionalDate,
  complainedOn: optionalDate,
  referredOn: optionalDate,

  notes: z.string(),
  vulnerabilityNotes: z.string(),
  payee: z.string(),
  payeeAccount: z.string(),
  bankReference: z.string(),
  policeReference: z.string(),

  writerName: z.string(),
  writerAddress: z.string(),
  writerContact: z.string(),
  accountDetails: z.string(),

  /** In date order. */
  replies: z.array(bankReplySchema),
  /** Dates that the user chose, by deadline rule id. */
  deadlineOverrides: z.record(z.string(), calendarDate),
  isClosedByUser: z.boolean(),
});
export type ScamCase = z.infer<typeof scamCaseSchema>;

export const callSchema = z.object({
  id: z.string(),
  caseId: z.string(),
  /** `YYYY-MM-DDTHH:mm` as entered. It has no time zone, so travel does not change the record. */
  calledAt: z.iso.datetime({ local: true, precision: z.TimePrecision.Minute }),
  contactName: z.string(),
  summary: z.string(),
  reference: z.string(),
});
export type Call = z.infer<typeof callSchema>;

/** Stored at the first edit or export. Until then a letter is built from its case on demand. */
export const letterSchema = z.object({
  id: z.string(),
  caseId: z.string(),
  kind: z.enum(LETTER_KINDS),
  datedOn: calendarDate,
  /** The text as it was built, which shows whether the case has changed since. */
  generatedBody: z.string(),
  /** Null until the user changes the text. */
  editedBody: z.nullable(z.string()),
  firstExportedOn: optionalDate,
  sentOn: optionalDate,
});
export type Letter = z.infer<typeof letterSchema>;

/** A case with everything that its deadlines depend on. Calls are left out: they can be many. */
export interface CaseFile {
  scamCase: ScamCase;
  letters: readonly Letter[];
  personName: string;
  region: Region | null;
}

export type CaseBasics = Pick<ScamCase, 'method' | 'occurredOn' | 'bank' | 'payments'>;

export function createScamCase(basics: CaseBasics & Pick<ScamCase, 'id' | 'incidentId'>): ScamCase {
  return {
    authorisedBy: null,
    destination: null,
    cardType: null,
    vulnerability: null,
    itemPricePence: null,
    promisedDeliveryOn: null,
    deliveredOn: null,
    disputedOn: null,
    discoveredOn: null,
    reportedOn: null,
    complainedOn: null,
    referredOn: null,
    notes: '',
    vulnerabilityNotes: '',
    payee: '',
    payeeAccount: '',
    bankReference: '',
    policeReference: '',
    writerName: '',
    writerAddress: '',
    writerContact: '',
    accountDetails: '',
    replies: [],
    deadlineOverrides: {},
    isClosedByUser: false,
    ...basics,
  };
}

export function createIncident(id: string, now: Date): Incident {
  return {
    id,
    openedAt: now.toISOString(),
    situations: [],
    region: null,
    personName: '',
    completedStepIds: [],
  };
}
