import type { CalendarDate } from '../../format/calendarDate';
import {
  findReplyDate,
  getClockStarts,
  getConfirmedDate,
  hasLoss,
  isCaseClosed,
} from './caseFacts';
import {
  canReferToOmbudsman,
  findUnansweredDeadline,
  listOpenDeadlines,
  type Deadline,
} from './deadlines';
import type { CaseFile, Letter } from './records';
import { getClaimRoute } from './rights';

/** What the user can do about a date that the bank has missed. */
export type Escalation = 'chase' | 'complain' | 'refer';

export type NextStep =
  | { kind: 'recordReply'; deadline: Deadline; escalation: Escalation | null }
  | { kind: 'confirmSent'; letter: Letter }
  | { kind: 'tellBank' | 'openDispute' | 'writeToBank' | 'complain' | 'refer' };

function getEscalation(
  file: CaseFile,
  { dueOn }: Deadline,
  today: CalendarDate,
): Escalation | null {
  if (canReferToOmbudsman(file, today)) {
    return 'refer';
  }
  if (dueOn >= today) {
    return null;
  }
  return getConfirmedDate(getClockStarts(file).complaint) ? 'chase' : 'complain';
}

/** Returns what the user should do now, or null while the case is closed or with someone else. */
export function getNextStep(file: CaseFile, today: CalendarDate): NextStep | null {
  const { scamCase, letters } = file;
  const { claim, complaint, referral } = getClockStarts(file);
  if (!hasLoss(scamCase) || isCaseClosed(scamCase) || getConfirmedDate(referral)) {
    return null;
  }

  const unsentLetter = letters.find(({ firstExportedOn, sentOn }) => firstExportedOn && !sentOn);
  const deadline = findUnansweredDeadline(file, today);
  if (deadline && !(deadline.isProvisional && unsentLetter)) {
    return { kind: 'recordReply', deadline, escalation: getEscalation(file, deadline, today) };
  }
  if (unsentLetter) {
    return { kind: 'confirmSent', letter: unsentLetter };
  }
  if (canReferToOmbudsman(file, today)) {
    return { kind: 'refer' };
  }
  if (getConfirmedDate(complaint)) {
    return null;
  }
  if (findReplyDate(scamCase, ['partRefunded', 'refused'])) {
    return { kind: 'complain' };
  }
  if (claim === null && scamCase.replies.length === 0) {
    const needsDispute = getClaimRoute(scamCase) === 'paypal' && scamCase.disputedOn === null;
    return { kind: needsDispute ? 'openDispute' : 'tellBank' };
  }
  const isBankClockRunning = listOpenDeadlines([file], today).some(({ actor }) => actor === 'bank');
  return isBankClockRunning ? null : { kind: 'writeToBank' };
}
