import * as z from 'zod/mini';
import { formatLongDate, toCalendarDate, type CalendarDate } from '../../format/calendarDate';
import { i18n } from '../../locales/i18n';
import type { Clock } from '../../platform/services';
import { parseAmount } from './amount';

const MAX_LINE_LENGTH = 200;
export const MAX_TEXT_LENGTH = 50_000;

export function createTextSchema(maxLength: number) {
  return z
    .string()
    .check(
      z.trim(),
      z.maxLength(
        maxLength,
        i18n.t('scamHelp:errors.tooLong', { limit: maxLength.toLocaleString('en-GB') }),
      ),
    );
}

export const lineSchema = createTextSchema(MAX_LINE_LENGTH);
export const longTextSchema = createTextSchema(MAX_TEXT_LENGTH);

/** Pounds as typed. The output is pence. */
export const amountSchema = z.pipe(
  z.string(),
  z.transform((text, context) => {
    const result = parseAmount(text);
    if ('pence' in result) {
      return result.pence;
    }
    const message = i18n.t(`scamHelp:errors.amount.${result.error}`);
    context.issues.push({ code: 'custom', input: text, message });
    return z.NEVER;
  }),
);

/** Makes an empty field parse as null, and applies `schema` to anything else. */
export function allowEmpty<Output>(schema: z.ZodMiniType<Output, string>) {
  return z.pipe(
    z.pipe(
      z.string(),
      z.transform((text) => (text.trim() === '' ? null : text)),
    ),
    z.nullable(schema),
  );
}

/** A date that is not in the future, and not before `firstPaidOn` if that is given. */
export function createPastDateSchema(clock: Clock, firstPaidOn?: CalendarDate) {
  return z.string().check(
    z.minLength(1, { error: i18n.t('scamHelp:errors.dateRequired'), abort: true }),
    z.refine(
      (date) => date <= toCalendarDate(clock.getNow()),
      i18n.t('scamHelp:errors.futureDate'),
    ),
    z.refine((date) => !firstPaidOn || date >= firstPaidOn, {
      error: () =>
        i18n.t('scamHelp:errors.beforePayment', {
          date: firstPaidOn && formatLongDate(firstPaidOn),
        }),
    }),
  );
}

/** One of `values`. The input is an empty string until the user chooses. */
export function createChoiceSchema<const Values extends readonly string[]>(
  values: Values,
  message: string,
) {
  return z.pipe(z.string(), z.enum(values, message));
}
