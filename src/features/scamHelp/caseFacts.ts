import { METHOD_LABELS } from '../../content/scamHelp/labels';
import type { CalendarDate } from '../../format/calendarDate';
import { formatAmount } from './amount';
import { getEarliestDate } from './calendar';
import type { CaseFile, Letter, ReplyKind, ScamCase } from './records';

export function hasLoss({ method }: ScamCase): boolean {
  return method !== 'none';
}

export function getAmountPence({ payments }: ScamCase): number {
  return payments.reduce((total, payment) => total + payment.amountPence, 0);
}

export function getRefundedPence({ replies }: ScamCase): number {
  return replies.reduce((total, reply) => total + (reply.refundedPence ?? 0), 0);
}

export function getOutstandingPence(scamCase: ScamCase): number {
  return Math.max(0, getAmountPence(scamCase) - getRefundedPence(scamCase));
}

export function getFirstPaymentDate({ payments, occurredOn }: ScamCase): CalendarDate {
  return payments[0]?.paidOn ?? occurredOn;
}

export function getLastPaymentDate({ payments, occurredOn }: ScamCase): CalendarDate {
  return payments.at(-1)?.paidOn ?? occurredOn;
}

/** A bank can take a provisional refund back, so only the latest reply counts as a full refund. */
export function isRefunded(scamCase: ScamCase): boolean {
  return (
    hasLoss(scamCase) &&
    (scamCase.replies.at(-1)?.kind === 'refunded' || getOutstandingPence(scamCase) === 0)
  );
}

export function isCaseClosed(scamCase: ScamCase): boolean {
  return scamCase.isClosedByUser || isRefunded(scamCase);
}

/** Returns the date of the first reply of one of `kinds` that was sent on or after `since`. */
export function findReplyDate(
  { replies }: ScamCase,
  kinds: readonly ReplyKind[],
  since: CalendarDate = '',
): CalendarDate | null {
  const reply = replies.find(({ kind, repliedOn }) => kinds.includes(kind) && repliedOn >= since);
  return reply?.repliedOn ?? null;
}

/** The day on which a clock started. It is provisional while its letter is not marked as sent. */
export interface ClockStart {
  date: CalendarDate;
  isProvisional: boolean;
}

function getClockStart(
  recordedDates: readonly (CalendarDate | null)[],
  letters: readonly Letter[],
): ClockStart | null {
  const confirmedOn = getEarliestDate([...recordedDates, ...letters.map(({ sentOn }) => sentOn)]);
  if (confirmedOn) {
    return { date: confirmedOn, isProvisional: false };
  }
  const exportedOn = getEarliestDate(letters.map(({ firstExportedOn }) => firstExportedOn));
  return exportedOn ? { date: exportedOn, isProvisional: true } : null;
}

/** Every letter to the bank is both a claim and a complaint, so it can start either clock. */
export function getClockStarts({ scamCase, letters }: CaseFile) {
  const bankLetters = letters.filter(({ kind }) => kind !== 'ombudsman');
  const ombudsmanLetters = letters.filter(({ kind }) => kind === 'ombudsman');
  return {
    claim: getClockStart([scamCase.reportedOn, scamCase.complainedOn], bankLetters),
    complaint: getClockStart([scamCase.complainedOn], bankLetters),
    referral: getClockStart([scamCase.referredOn], ombudsmanLetters),
  };
}

export function getConfirmedDate(start: ClockStart | null): CalendarDate | null {
  return start && !start.isProvisional ? start.date : null;
}

/** Formats `scamCase` as "£2,450.00 · Example Bank". */
export function formatCaseName(scamCase: ScamCase): string {
  return hasLoss(scamCase)
    ? `${formatAmount(getAmountPence(scamCase))} · ${scamCase.bank}`
    : METHOD_LABELS.none;
}
