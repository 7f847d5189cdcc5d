import * as z from 'zod/mini';
import { SITUATIONS } from '../../content/scamHelp/guideSteps';
import { REGIONS } from '../../content/scamHelp/regions';
import { toCalendarDate } from '../../format/calendarDate';
import { i18n } from '../../locales/i18n';
import type { Clock } from '../../platform/services';
import { formatAmount } from './amount';
import { splitCallTime, toCallTime } from './callTime';
import { getFirstPaymentDate, getOutstandingPence } from './caseFacts';
import {
  allowEmpty,
  amountSchema,
  createChoiceSchema,
  createPastDateSchema,
  createTextSchema,
  lineSchema,
  longTextSchema,
  MAX_TEXT_LENGTH,
} from './fieldSchemas';
import { PAYMENT_METHODS, REPLY_KINDS, type CaseBasics, type ScamCase } from './records';
import { sortByKey } from './sortByKey';

const t = i18n.getFixedT(null, 'scamHelp', 'errors');

export const incidentFormSchema = z.pipe(
  z
    .object({
      situations: z.array(z.enum(SITUATIONS)),
      person: z.enum(['me', 'someoneElse']),
      personName: lineSchema,
      region: z.nullable(z.enum(REGIONS)),
    })
    .check(
      z.refine(({ person, personName }) => person === 'me' || personName !== '', {
        path: ['personName'],
        error: t('personRequired'),
      }),
    ),
  z.transform(({ person, personName, ...answers }) => ({
    ...answers,
    personName: person === 'me' ? '' : personName,
  })),
);

export function createCaseFormSchema(clock: Clock) {
  const pastDate = createPastDateSchema(clock);
  const unvalidatedFields = {
    method: z.string(),
    occurredOn: z.string(),
    payments: z.array(z.object({ paidOn: z.string(), amount: z.string() })),
    bank: z.string(),
  };
  const noLossSchema = z.pipe(
    z.object({ ...unvalidatedFields, method: z.literal('none'), occurredOn: pastDate }),
    z.transform(({ method, occurredOn }): CaseBasics => ({
      method,
      occurredOn,
      payments: [],
      bank: '',
    })),
  );
  const lossSchema = z.pipe(
    z.object({
      ...unvalidatedFields,
      // The empty string selects this option, so an unanswered form reports every field at once.
      method: z.pipe(
        z.enum(['', ...PAYMENT_METHODS]),
        z.enum(PAYMENT_METHODS, t('methodRequired')),
      ),
      payments: z.array(z.object({ paidOn: pastDate, amount: amountSchema })),
      bank: lineSchema.check(z.minLength(1, t('bankRequired'))),
    }),
    z.transform(({ payments: enteredPayments, ...basics }): CaseBasics => {
      const payments = sortByKey(enteredPayments, ({ paidOn }) => paidOn).map(
        ({ paidOn, amount }) => ({ paidOn, amountPence: amount }),
      );
      return { ...basics, payments, occurredOn: payments[0]?.paidOn ?? basics.occurredOn };
    }),
  );
  return z.pipe(
    z.object(unvalidatedFields),
    z.discriminatedUnion('method', [noLossSchema, lossSchema]),
  );
}

export function createCallFormSchema(clock: Clock) {
  return z.pipe(
    z
      .object({
        contactName: lineSchema.check(z.minLength(1, t('contactRequired'))),
        date: createPastDateSchema(clock),
        time: z.string(),
        summary: longTextSchema,
        reference: lineSchema,
      })
      .check(
        z.refine(
          ({ date, time }) => {
            const now = splitCallTime(toCallTime(clock.getNow()));
            return date !== now.date || time <= now.time;
          },
          { path: ['time'], error: t('futureTime') },
        ),
      ),
    z.transform(({ date, time, ...call }) => ({ ...call, calledAt: `${date}T${time}` })),
  );
}

export function hasRefundField(replyKind: string): boolean {
  return replyKind === 'partRefunded' || replyKind === 'finalResponse';
}

/** `replyId` is the reply being edited, whose own refund does not reduce what is still owed. */
export function createReplyFormSchema(clock: Clock, scamCase: ScamCase, replyId: string) {
  const replies = scamCase.replies.filter(({ id }) => id !== replyId);
  const owedPence = getOutstandingPence({ ...scamCase, replies });
  const refundSchema = amountSchema.check(
    z.lte(owedPence, t('refundTooLarge', { amount: formatAmount(owedPence) })),
  );
  const shared = {
    repliedOn: createPastDateSchema(clock, getFirstPaymentDate(scamCase)),
    summary: longTextSchema,
  };
  const ignoredRefund = z.pipe(
    z.string(),
    z.transform(() => null),
  );

  return z.pipe(
    z.object({
      kind: createChoiceSchema(REPLY_KINDS, t('replyRequired')),
      repliedOn: z.string(),
      refundedPence: z.string(),
      summary: z.string(),
    }),
    z.discriminatedUnion('kind', [
      z.object({ ...shared, kind: z.literal('partRefunded'), refundedPence: refundSchema }),
      z.object({
        ...shared,
        kind: z.literal('finalResponse'),
        refundedPence: allowEmpty(refundSchema),
      }),
      z.object({
        ...shared,
        kind: z.enum(['refunded', 'refused', 'holding']),
        refundedPence: ignoredRefund,
      }),
    ]),
  );
}

/** Leaves room for the longest notes and for the calls that a letter quotes. */
const MAX_LETTER_LENGTH = 6 * MAX_TEXT_LENGTH;

export const letterFormSchema = z.object({
  body: createTextSchema(MAX_LETTER_LENGTH).check(z.minLength(1, t('letterRequired'))),
});

export function createSentFormSchema(clock: Clock, scamCase: ScamCase) {
  return z.object({ sentOn: createPastDateSchema(clock, getFirstPaymentDate(scamCase)) });
}

export function createOverrideFormSchema(clock: Clock) {
  return z.object({
    dueOn: z
      .string()
      .check(z.refine((date) => date >= toCalendarDate(clock.getNow()), t('pastDate'))),
  });
}
