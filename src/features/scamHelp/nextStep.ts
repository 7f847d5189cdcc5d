import type { CalendarDate } from '../../format/calendarDate';
import {
  findReplyDate,
  getClockStarts,
  getConfirmedDate,
  hasLoss,
  isCaseClosed,
} from './caseFacts';
import { canReferToOmbudsman, findUnansweredDeadline, type Deadline } from './deadlines';
import type { CaseFile, Letter } from './records';

export type NextStep =
  | { kind: 'recordReply'; deadline: Deadline; escalation: 'complain' | 'refer' | null }
  | { kind: 'confirmSent'; letter: Letter }
  | { kind: 'tellBank' | 'complain' | 'refer' };

/** Returns what the user should do now, or null while the case is closed or with someone else. */
export function getNextStep(file: CaseFile, today: CalendarDate): NextStep | null {
  const { scamCase, letters } = file;
  const { claim, complaint, referral } = getClockStarts(file);
  if (!hasLoss(scamCase) || isCaseClosed(scamCase) || getConfirmedDate(referral)) {
    return null;
  }

  const unsentLetter = letters.find(({ firstExportedOn, sentOn }) => firstExportedOn && !sentOn);
  const deadline = findUnansweredDeadline(file, today);
  const canRefer = canReferToOmbudsman(file, today);
  const hasComplained = getConfirmedDate(complaint) !== null;

  if (deadline && !(deadline.isProvisional && unsentLetter)) {
    const canComplain = !hasComplained && deadline.dueOn < today;
    const escalation = canComplain ? 'complain' : null;
    return { kind: 'recordReply', deadline, escalation: canRefer ? 'refer' : escalation };
  }
  if (unsentLetter) {
    return { kind: 'confirmSent', letter: unsentLetter };
  }
  if (canRefer) {
    return { kind: 'refer' };
  }
  if (!hasComplained && findReplyDate(scamCase, ['partRefunded', 'refused'])) {
    return { kind: 'complain' };
  }
  return claim === null ? { kind: 'tellBank' } : null;
}
