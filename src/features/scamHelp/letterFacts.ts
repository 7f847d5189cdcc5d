import { METHOD_PHRASES } from '../../content/scamHelp/labels';
import { BLANKS, type LetterFacts } from '../../content/scamHelp/letters/facts';
import { APP_CAP, APP_RULES_START } from '../../content/scamHelp/limits';
import { formatLongDate, type CalendarDate } from '../../format/calendarDate';
import { formatAmount } from './amount';
import {
  findReplyDate,
  getAmountPence,
  getClockStarts,
  getConfirmedDate,
  getFirstPaymentDate,
  getOutstandingPence,
  getRefundedPence,
} from './caseFacts';
import { hasBankTimeExpired, listDeadlines } from './deadlines';
import type { Call, CaseFile, ScamCase } from './records';
import { getClaimRoute, getItemPricePence } from './rights';
import { sortByKey } from './sortByKey';
import { buildTimeline, formatEventTime } from './timeline';

/** A letter quotes this many of the first calls and of the last. The case record has them all. */
const QUOTED_CALLS_AT_EACH_END = 10;

function formatOptionalDate(date: CalendarDate | null): string {
  return date ? formatLongDate(date) : '';
}

function selectQuotedCalls(calls: readonly Call[]): Call[] {
  return sortByKey(calls, (call) => call.calledAt).filter(
    (_, index) =>
      index < QUOTED_CALLS_AT_EACH_END || index >= calls.length - QUOTED_CALLS_AT_EACH_END,
  );
}

function describeContacts(file: CaseFile, calls: readonly Call[]): string[] {
  return buildTimeline(file, calls)
    .filter(({ type }) => type === 'call' || type === 'reply')
    .map(
      (event) => `${formatEventTime(event)}. ${event.title}.${event.detail && `\n${event.detail}`}`,
    );
}

function getTransferCover(scamCase: ScamCase): LetterFacts['transferCover'] {
  switch (getClaimRoute(scamCase)) {
    case 'appReimbursement':
      return getFirstPaymentDate(scamCase) < APP_RULES_START ? 'partlyCovered' : 'covered';
    case 'earlierTransfer':
      return 'beforeRules';
    default:
      return 'excluded';
  }
}

/** Letters are left out, so that sending a letter does not change its own text. */
function findMissedClaimDate(file: CaseFile, datedOn: CalendarDate): CalendarDate | null {
  const deadline = listDeadlines({ ...file, letters: [] }, datedOn).find(
    ({ ruleId, isDone, computedOn }) =>
      (ruleId === 'appOutcome' || ruleId === 'unauthorisedRefund') &&
      !isDone &&
      computedOn < datedOn,
  );
  return deadline?.computedOn ?? null;
}

function getMethodPhrase({ method, cardType }: ScamCase): string {
  return METHOD_PHRASES[method === 'card' ? (cardType ?? method) : method];
}

/** Turns a case into the text that a letter prints, with blanks for what is missing. */
export function collectLetterFacts(
  file: CaseFile,
  calls: readonly Call[],
  datedOn: CalendarDate,
): LetterFacts {
  const { scamCase, personName } = file;
  const route = getClaimRoute(scamCase);
  const quotedCalls = selectQuotedCalls(calls);
  const refundedPence = getRefundedPence(scamCase);
  const needsPayee = route !== 'unauthorised' && route !== 'other';
  // Several payments can be instalments or separate items, so their sum is not stated as a price.
  const isPriceKnown = scamCase.itemPricePence !== null || scamCase.payments.length === 1;
  const complainedOn = getConfirmedDate(getClockStarts(file).complaint);

  return {
    date: formatLongDate(datedOn),
    voice: personName
      ? { subject: personName, object: personName, possessive: 'their' }
      : { subject: 'I', object: 'me', possessive: 'my' },
    representedName: personName,
    writerName: scamCase.writerName || BLANKS.writerName,
    writerAddress: scamCase.writerAddress || BLANKS.writerAddress,
    writerContact: scamCase.writerContact,
    accountDetails: scamCase.accountDetails || BLANKS.accountDetails,
    bank: scamCase.bank,
    bankReference: scamCase.bankReference,
    policeReference: scamCase.policeReference,

    method: getMethodPhrase(scamCase),
    payments: scamCase.payments.map(({ paidOn, amountPence }) => ({
      date: formatLongDate(paidOn),
      amount: formatAmount(amountPence),
    })),
    amount: formatAmount(getAmountPence(scamCase)),
    refundedAmount: refundedPence > 0 ? formatAmount(refundedPence) : '',
    outstandingAmount: formatAmount(getOutstandingPence(scamCase)),
    itemPrice: isPriceKnown ? formatAmount(getItemPricePence(scamCase)) : BLANKS.itemPrice,
    payee: scamCase.payee || (needsPayee ? BLANKS.payee : ''),
    payeeAccount: scamCase.payeeAccount,
    notes: scamCase.notes || BLANKS.notes,
    vulnerabilityNotes:
      scamCase.vulnerability === 'yes'
        ? scamCase.vulnerabilityNotes || BLANKS.vulnerabilityNotes
        : '',

    promisedDeliveryOn: formatOptionalDate(scamCase.promisedDeliveryOn),
    discoveredOn: formatOptionalDate(scamCase.discoveredOn),
    reportedOn: formatOptionalDate(scamCase.reportedOn),
    complainedOn: formatOptionalDate(complainedOn) || BLANKS.complainedOn,
    finalResponseOn: formatOptionalDate(findReplyDate(scamCase, ['finalResponse'])),
    missedClaimDeadline: formatOptionalDate(findMissedClaimDate(file, datedOn)),
    contacts: describeContacts(file, quotedCalls),
    omittedCallCount: calls.length - quotedCalls.length,

    transferCover: getTransferCover(scamCase),
    isAboveCap: getAmountPence(scamCase) > APP_CAP.pence,
    isCreditCard: scamCase.method === 'card' && scamCase.cardType === 'credit',
    isPaypal: scamCase.method === 'paypal',
    isSection75: route === 'section75',
    hasWrittenComplaint: file.letters.some(({ kind, sentOn }) => kind !== 'ombudsman' && sentOn),
    hasBankTimeExpired: hasBankTimeExpired(file, datedOn),
  };
}
