import { differenceInCalendarDays } from 'date-fns/differenceInCalendarDays';
import { DEADLINE_RULES, type DeadlineRuleId } from '../../content/scamHelp/deadlineRules';
import { toLocalDate, type CalendarDate } from '../../format/calendarDate';
import { addPeriod } from './calendar';
import {
  findReplyDate,
  getClockStarts,
  getConfirmedDate,
  getFirstPaymentDate,
  getLastPaymentDate,
  hasLoss,
  isCaseClosed,
  type ClockStart,
} from './caseFacts';
import { REPLY_KINDS, type CaseFile } from './records';
import { getClaimRoute } from './rights';

/** Within this many days, a limit on the user takes Home's one slot from any bank deadline. */
const URGENT_LIMIT_DAYS = 30;

export interface Deadline {
  caseId: string;
  ruleId: DeadlineRuleId;
  actor: 'user' | 'bank';
  startOn: CalendarDate;
  /** The date that the rule gives. */
  computedOn: CalendarDate;
  /** The user's override, or else `computedOn`. */
  dueOn: CalendarDate;
  isOverridden: boolean;
  isProvisional: boolean;
  isDone: boolean;
}

interface Clock {
  ruleId: DeadlineRuleId;
  start: ClockStart;
  isDone: boolean;
}

function startClock(ruleId: DeadlineRuleId, date: CalendarDate, isDone: boolean): Clock {
  return { ruleId, start: { date, isProvisional: false }, isDone };
}

function getEndDate({ ruleId, start }: Pick<Clock, 'ruleId' | 'start'>): CalendarDate {
  return addPeriod(start.date, DEADLINE_RULES[ruleId]);
}

/** The user's limits for asking for the money back. An unsent letter never meets one. */
function listClaimLimits(file: CaseFile): Clock[] {
  const { scamCase, region } = file;
  const firstPaidOn = getFirstPaymentDate(scamCase);
  const { claim, complaint } = getClockStarts(file);
  const hasReply = scamCase.replies.length > 0;
  const isClaimed = getConfirmedDate(claim) !== null || hasReply;
  // Reporting a scam does not raise a chargeback, so that limit needs a letter or a reply.
  const chargeback = startClock(
    'chargeback',
    scamCase.promisedDeliveryOn ?? firstPaidOn,
    getConfirmedDate(complaint) !== null || hasReply,
  );

  switch (getClaimRoute(scamCase)) {
    case 'appReimbursement':
      return [startClock('appClaim', getLastPaymentDate(scamCase), isClaimed)];
    case 'unauthorised':
    case 'directDebit':
      return [startClock('unauthorisedNotice', firstPaidOn, isClaimed)];
    case 'chargeback':
      return [chargeback];
    case 'section75': {
      const mayBeScotland = region === 'scotland' || region === null;
      const ruleId = mayBeScotland ? 'section75ClaimScotland' : 'section75Claim';
      const isSent = file.letters.some(({ kind, sentOn }) => kind === 'section75' && sentOn);
      return [chargeback, startClock(ruleId, firstPaidOn, isSent)];
    }
    case 'paypal': {
      // Telling the bank that funded the payment does not open a dispute with PayPal.
      const isDisputed = scamCase.disputedOn !== null;
      const dispute = startClock('paypalDispute', firstPaidOn, isDisputed);
      const notAsDescribed =
        scamCase.deliveredOn &&
        startClock('paypalNotAsDescribed', scamCase.deliveredOn, isDisputed);
      return [
        notAsDescribed && getEndDate(notAsDescribed) < getEndDate(dispute)
          ? notAsDescribed
          : dispute,
      ];
    }
    default:
      return [];
  }
}

function listClaimClocks(file: CaseFile): Clock[] {
  const { scamCase } = file;
  const { claim: start, complaint } = getClockStarts(file);
  if (!start) {
    return [];
  }
  const hasReply = findReplyDate(scamCase, REPLY_KINDS) !== null;
  const hasDecision =
    findReplyDate(scamCase, ['partRefunded', 'refused', 'finalResponse']) !== null;
  const complainedOn = getConfirmedDate(complaint);
  // A complaint made after the bank missed a date is the user's response to it.
  const startClaimClock = (ruleId: DeadlineRuleId, isAnswered: boolean): Clock => ({
    ruleId,
    start,
    isDone: isAnswered || (complainedOn !== null && complainedOn > getEndDate({ ruleId, start })),
  });

  switch (getClaimRoute(scamCase)) {
    case 'appReimbursement':
      return [startClaimClock('appRefund', hasReply), startClaimClock('appOutcome', hasDecision)];
    case 'unauthorised':
    case 'directDebit':
      return [startClaimClock('unauthorisedRefund', hasReply)];
    default:
      return [];
  }
}

function getComplaintLimit({ scamCase }: CaseFile): Clock {
  const fromEvent = startClock('complaintFromEvent', getFirstPaymentDate(scamCase), false);
  const fromAwareness =
    scamCase.discoveredOn && startClock('complaintFromAwareness', scamCase.discoveredOn, false);
  return fromAwareness && getEndDate(fromAwareness) > getEndDate(fromEvent)
    ? fromAwareness
    : fromEvent;
}

function listComplaintClocks(file: CaseFile): Clock[] {
  const { scamCase } = file;
  const start = getClockStarts(file).complaint;
  if (!start) {
    return [];
  }
  const isDone = findReplyDate(scamCase, ['finalResponse']) !== null;
  const backstop: Clock = { ruleId: 'complaintBackstop', start, isDone };
  if (getClaimRoute(scamCase) === 'section75') {
    return [backstop];
  }
  // A refusal answers the claim, not the complaint, so it leaves these clocks running.
  const isExtended = findReplyDate(scamCase, ['holding'], start.date) !== null;
  return [
    { ruleId: 'fraudComplaint', start, isDone: isDone || isExtended },
    backstop,
    ...(isExtended ? [{ ruleId: 'fraudComplaintExtended' as const, start, isDone }] : []),
  ];
}

/**
 * Users cannot always tell a final response from a refusal, so a decision that follows a
 * complaint starts the referral clock provisionally. That errs towards an early date.
 */
function getReferralStart(file: CaseFile): ClockStart | null {
  const finalResponseOn = findReplyDate(file.scamCase, ['finalResponse']);
  if (finalResponseOn) {
    return { date: finalResponseOn, isProvisional: false };
  }
  const { complaint } = getClockStarts(file);
  const decidedOn =
    complaint && findReplyDate(file.scamCase, ['partRefunded', 'refused'], complaint.date);
  return decidedOn ? { date: decidedOn, isProvisional: true } : null;
}

function listClocks(file: CaseFile): Clock[] {
  const { complaint, referral } = getClockStarts(file);
  const claimLimits = listClaimLimits(file);
  const referralStart = getReferralStart(file);
  const clocks = [...listClaimClocks(file), ...listComplaintClocks(file)];

  const needsComplaint = !getConfirmedDate(complaint) && !referralStart;
  if (needsComplaint && (claimLimits.length === 0 || file.scamCase.replies.length > 0)) {
    clocks.push(getComplaintLimit(file));
  }
  if (referralStart) {
    clocks.push({ ruleId: 'ombudsmanReferral', start: referralStart, isDone: false });
  }
  if (!referral) {
    return [...claimLimits, ...clocks];
  }
  const followUp: Clock = { ruleId: 'ombudsmanFollowUp', start: referral, isDone: false };
  // Going to the ombudsman is not a claim to the bank, so it never meets a claim limit.
  return [
    ...claimLimits,
    ...clocks.map((clock) => ({ ...clock, isDone: clock.isDone || !referral.isProvisional })),
    followUp,
  ];
}

function getSortRank({ ruleId, isDone }: Deadline): number {
  if (isDone) {
    return 2;
  }
  return DEADLINE_RULES[ruleId].isListedFirst ? 0 : 1;
}

function compareDueDates(first: Deadline, second: Deadline): number {
  return first.dueOn.localeCompare(second.dueOn);
}

/** Returns the case's deadlines: limits that protect a right, then the rest by date, then done. */
export function listDeadlines(file: CaseFile, today: CalendarDate): Deadline[] {
  const { scamCase } = file;
  if (!hasLoss(scamCase)) {
    return [];
  }
  return listClocks(file)
    .map((clock): Deadline => {
      const computedOn = getEndDate(clock);
      const dueOn = scamCase.deadlineOverrides[clock.ruleId] ?? computedOn;
      // The follow-up is only a suggestion, so it is never shown as missed.
      const hasLapsed = clock.ruleId === 'ombudsmanFollowUp' && dueOn < today;
      return {
        caseId: scamCase.id,
        ruleId: clock.ruleId,
        actor: DEADLINE_RULES[clock.ruleId].actor,
        startOn: clock.start.date,
        computedOn,
        dueOn,
        isOverridden: dueOn !== computedOn,
        isProvisional: clock.start.isProvisional,
        isDone: clock.isDone || hasLapsed || isCaseClosed(scamCase),
      };
    })
    .sort(
      (first, second) => getSortRank(first) - getSortRank(second) || compareDueDates(first, second),
    );
}

export function listOpenDeadlines(files: readonly CaseFile[], today: CalendarDate): Deadline[] {
  return files
    .flatMap((file) => listDeadlines(file, today))
    .filter(({ isDone }) => !isDone)
    .sort(compareDueDates);
}

/** Negative once the deadline has passed. */
export function countDaysLeft({ dueOn }: Deadline, today: CalendarDate): number {
  return differenceInCalendarDays(toLocalDate(dueOn), toLocalDate(today));
}

/** Returns the latest bank deadline that has arrived without a recorded reply. */
export function findUnansweredDeadline(file: CaseFile, today: CalendarDate): Deadline | null {
  const arrivedDeadlines = listOpenDeadlines([file], today).filter(
    ({ actor, dueOn }) => actor === 'bank' && dueOn <= today,
  );
  return arrivedDeadlines.at(-1) ?? null;
}

/** Returns the deadline that most needs attention. A bank's missed date counts until answered. */
export function findNextDeadline(files: readonly CaseFile[], today: CalendarDate): Deadline | null {
  const deadlines = listOpenDeadlines(files, today).filter(
    ({ actor, dueOn }) => actor === 'bank' || dueOn >= today,
  );
  const urgentLimit = deadlines.find(
    (deadline) =>
      DEADLINE_RULES[deadline.ruleId].isListedFirst &&
      countDaysLeft(deadline, today) <= URGENT_LIMIT_DAYS,
  );
  return urgentLimit ?? deadlines[0] ?? null;
}

export function hasBankTimeExpired(file: CaseFile, today: CalendarDate): boolean {
  return listComplaintClocks(file).some(
    (clock) => !clock.isDone && !clock.start.isProvisional && getEndDate(clock) < today,
  );
}

/** The ombudsman takes a case after a final response, or once the bank's time has run out. */
export function canReferToOmbudsman(file: CaseFile, today: CalendarDate): boolean {
  return (
    findReplyDate(file.scamCase, ['finalResponse']) !== null || hasBankTimeExpired(file, today)
  );
}
