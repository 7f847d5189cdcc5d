import { formatLongDate } from '../../format/calendarDate';
import type { SourceId } from './sources';

interface MoneyLimit {
  pence: number;
  /** The amount as guidance and letters print it. */
  label: string;
  sourceId: SourceId;
}

function defineLimit(pounds: number, sourceId: SourceId): MoneyLimit {
  return { pence: pounds * 100, label: `£${pounds.toLocaleString('en-GB')}`, sourceId };
}

/** "APP" is an authorised push payment: a transfer that the customer was deceived into making. */
export const APP_CAP = defineLimit(85_000, 'appRules');
export const APP_EXCESS = defineLimit(100, 'appExceptions');
export const LOST_CARD_LIABILITY = defineLimit(35, 'paymentRegulations');
/** Exclusive lower bound of the cash price. */
export const SECTION_75_MINIMUM = defineLimit(100, 'section75');
/** Inclusive upper bound of the cash price. */
export const SECTION_75_MAXIMUM = defineLimit(30_000, 'section75');

/** The first payment date that the APP reimbursement rules cover. Source: `appRules`. */
export const APP_RULES_START = '2024-10-07';
export const APP_RULES_START_LABEL = formatLongDate(APP_RULES_START);
