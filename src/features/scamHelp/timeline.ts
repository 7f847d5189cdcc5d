import { EVENT_LABELS, REPLY_LABELS } from '../../content/scamHelp/labels';
import { formatLongDate, type CalendarDate } from '../../format/calendarDate';
import { formatAmount } from './amount';
import { splitCallTime } from './callTime';
import { hasLoss } from './caseFacts';
import type { BankReply, Call, CaseFile, Letter } from './records';
import { sortByKey } from './sortByKey';

/** In the order in which events of one day are listed. */
const EVENT_TYPES = ['scam', 'payment', 'discovery', 'report', 'call', 'letter', 'reply'] as const;

export interface TimelineEvent {
  /** The id of the call, reply or letter, for events of those types. */
  id: string;
  type: (typeof EVENT_TYPES)[number];
  date: CalendarDate;
  /** "14:20" for a call, otherwise empty. */
  time: string;
  title: string;
  detail: string;
}

function joinLines(lines: readonly string[]): string {
  return lines.filter((line) => line !== '').join('\n');
}

function toCallEvent(call: Call): TimelineEvent {
  return {
    id: call.id,
    type: 'call',
    ...splitCallTime(call.calledAt),
    title: EVENT_LABELS.call(call.contactName),
    detail: joinLines([call.summary, call.reference && EVENT_LABELS.reference(call.reference)]),
  };
}

function toReplyEvent(reply: BankReply, bank: string): TimelineEvent {
  const refund = reply.refundedPence ? EVENT_LABELS.refund(formatAmount(reply.refundedPence)) : '';
  return {
    id: reply.id,
    type: 'reply',
    date: reply.repliedOn,
    time: '',
    title: EVENT_LABELS.reply(bank, REPLY_LABELS[reply.kind]),
    detail: joinLines([refund, reply.summary]),
  };
}

function listDatedEvent(
  id: string,
  type: TimelineEvent['type'],
  date: CalendarDate | null,
  title: string,
): TimelineEvent[] {
  return date ? [{ id, type, date, time: '', title, detail: '' }] : [];
}

function listLetterEvent({ id, kind, sentOn }: Letter, bank: string): TimelineEvent[] {
  const recipient = kind === 'ombudsman' ? EVENT_LABELS.ombudsman : bank;
  return listDatedEvent(id, 'letter', sentOn, EVENT_LABELS.letter(recipient));
}

function getSortKey({ date, type, time }: TimelineEvent): string {
  return `${date} ${EVENT_TYPES.indexOf(type)} ${time}`;
}

/** Returns everything that has happened in the case, oldest first. */
export function buildTimeline({ scamCase, letters }: CaseFile, calls: readonly Call[]) {
  const { bank } = scamCase;
  const occurredOn = hasLoss(scamCase) ? null : scamCase.occurredOn;
  const events = [
    ...listDatedEvent('occurred', 'scam', occurredOn, EVENT_LABELS.occurred),
    ...scamCase.payments.flatMap(({ paidOn, amountPence }, index) =>
      listDatedEvent(
        `payment${index}`,
        'payment',
        paidOn,
        EVENT_LABELS.payment(formatAmount(amountPence)),
      ),
    ),
    ...listDatedEvent('discovered', 'discovery', scamCase.discoveredOn, EVENT_LABELS.discovered),
    ...listDatedEvent('disputed', 'report', scamCase.disputedOn, EVENT_LABELS.disputed),
    ...listDatedEvent('reported', 'report', scamCase.reportedOn, EVENT_LABELS.reported(bank)),
    ...listDatedEvent('complained', 'report', scamCase.complainedOn, EVENT_LABELS.complained(bank)),
    ...listDatedEvent('referred', 'report', scamCase.referredOn, EVENT_LABELS.referred),
    ...calls.map(toCallEvent),
    ...letters.flatMap((letter) => listLetterEvent(letter, bank)),
    ...scamCase.replies.map((reply) => toReplyEvent(reply, bank)),
  ];
  return sortByKey(events, getSortKey);
}

/** Formats the moment of `event` as "4 January 2027" or "4 January 2027, 14:20". */
export function formatEventTime({ date, time }: TimelineEvent): string {
  return time ? `${formatLongDate(date)}, ${time}` : formatLongDate(date);
}
