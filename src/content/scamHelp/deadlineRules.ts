import type { SourceId } from './sources';

export interface Period {
  length: number;
  unit: 'businessDays' | 'calendarDays' | 'weeks' | 'months';
}

export interface DeadlineRule extends Period {
  actor: 'user' | 'bank';
  title: string;
  /** Completes "13 months after …". */
  startEvent: string;
  reason: string;
  /** Listed before other deadlines while it is open, because missing it costs the user a right. */
  isListedFirst?: boolean;
  /** Null for the app's own advice. */
  sourceId: SourceId | null;
}

const SECTION_75_TITLE = 'Last day for a Section 75 claim';
const COMPLAINT_LIMIT_TITLE = 'Last day to complain';
const COMPLAINT_LIMIT_REASON =
  'If you’re unhappy with what the bank did, make a complaint. The ombudsman usually can’t look at one that’s made after this date.';

const RULES = {
  appClaim: {
    length: 13,
    unit: 'months',
    actor: 'user',
    title: 'Last day to claim from the bank',
    startEvent: 'the last payment',
    reason:
      'The bank can turn down a later claim under the reimbursement rules. Claim now if you can: money is easier to trace early on.',
    isListedFirst: true,
    sourceId: 'appRules',
  },
  appRefund: {
    length: 5,
    unit: 'businessDays',
    actor: 'bank',
    title: 'Bank’s refund decision',
    startEvent: 'you told the bank',
    reason:
      'A bank that accepts a claim should refund it by this date. It may pause the clock while it gathers information.',
    sourceId: 'appRules',
  },
  appOutcome: {
    length: 35,
    unit: 'businessDays',
    actor: 'bank',
    title: 'Bank’s latest date to decide',
    startEvent: 'you told the bank',
    reason: 'Even if it paused the clock, the bank must have decided your claim by this date.',
    sourceId: 'appRules',
  },
  unauthorisedNotice: {
    length: 13,
    unit: 'months',
    actor: 'user',
    title: 'Last day to tell the bank',
    startEvent: 'the first payment',
    reason:
      'Tell the bank as soon as you notice a payment that you didn’t agree to. After this date you can lose your right to a refund.',
    isListedFirst: true,
    sourceId: 'unauthorisedPayments',
  },
  unauthorisedRefund: {
    length: 1,
    unit: 'businessDays',
    actor: 'bank',
    title: 'Bank’s refund',
    startEvent: 'you told the bank',
    reason:
      'The bank must refund a payment that you didn’t authorise by the end of this day, unless it has good grounds to suspect you of fraud.',
    sourceId: 'paymentRegulations',
  },
  chargeback: {
    length: 120,
    unit: 'calendarDays',
    actor: 'user',
    title: 'Last day to ask for a chargeback',
    startEvent: 'the first payment or promised delivery',
    reason:
      'This is the usual limit in the card schemes’ rules. Ask now, and check with your bank whether a shorter one applies. Reporting a scam doesn’t always start a chargeback, so we show this date until you send a letter or add the bank’s reply.',
    isListedFirst: true,
    sourceId: 'cardClaims',
  },
  section75Claim: {
    length: 72,
    unit: 'months',
    actor: 'user',
    title: SECTION_75_TITLE,
    startEvent: 'the purchase',
    reason: 'After this date the card provider can say that your claim is too old.',
    sourceId: 'cardClaims',
  },
  section75ClaimScotland: {
    length: 60,
    unit: 'months',
    actor: 'user',
    title: SECTION_75_TITLE,
    startEvent: 'the purchase',
    reason:
      'After this date the card provider may say that your claim is too old. We use a cautious date for anyone who may live in Scotland, where the limit may be shorter. Advice Direct Scotland can check it.',
    sourceId: null,
  },
  paypalDispute: {
    length: 180,
    unit: 'calendarDays',
    actor: 'user',
    title: 'Last day for a PayPal dispute',
    startEvent: 'the first payment',
    reason:
      'PayPal’s buyer protection only covers a dispute that you open in time. Once you have, add the date in your case details.',
    isListedFirst: true,
    sourceId: 'consumerGuides',
  },
  paypalNotAsDescribed: {
    length: 30,
    unit: 'calendarDays',
    actor: 'user',
    title: 'Last day for a PayPal dispute',
    startEvent: 'the item arrived',
    reason: 'PayPal allows less time when an item arrives but isn’t as described.',
    isListedFirst: true,
    sourceId: 'consumerGuides',
  },
  fraudComplaint: {
    length: 15,
    unit: 'businessDays',
    actor: 'bank',
    title: 'Bank’s reply to your complaint',
    startEvent: 'you complained',
    reason:
      'The bank should answer a fraud or scam complaint by this date, or write to say why it needs longer. Its clock starts when the complaint arrives, so allow for the post.',
    sourceId: 'fraudComplaints',
  },
  fraudComplaintExtended: {
    length: 35,
    unit: 'businessDays',
    actor: 'bank',
    title: 'Bank’s final response',
    startEvent: 'you complained',
    reason: 'The bank asked for more time. It should send its final response by this date.',
    sourceId: 'fraudComplaints',
  },
  complaintBackstop: {
    length: 8,
    unit: 'weeks',
    actor: 'bank',
    title: 'You can go to the ombudsman',
    startEvent: 'you complained',
    reason:
      'This is the longest that a bank gets for any complaint. After it you can go to the Financial Ombudsman, whatever the bank says.',
    sourceId: 'complaintLimits',
  },
  ombudsmanReferral: {
    length: 6,
    unit: 'months',
    actor: 'user',
    title: 'Last day to go to the ombudsman',
    startEvent: 'the bank’s final response',
    reason:
      'The ombudsman usually can’t take a case after this date. The time runs from the day the bank sent its response, not the day it reached you.',
    isListedFirst: true,
    sourceId: 'complaintLimits',
  },
  complaintFromEvent: {
    length: 72,
    unit: 'months',
    actor: 'user',
    title: COMPLAINT_LIMIT_TITLE,
    startEvent: 'the first payment',
    reason: COMPLAINT_LIMIT_REASON,
    sourceId: 'complaintLimits',
  },
  complaintFromAwareness: {
    length: 36,
    unit: 'months',
    actor: 'user',
    title: COMPLAINT_LIMIT_TITLE,
    startEvent: 'you realised it was a scam',
    reason: COMPLAINT_LIMIT_REASON,
    sourceId: 'complaintLimits',
  },
  ombudsmanFollowUp: {
    length: 2,
    unit: 'weeks',
    actor: 'user',
    title: 'Check the ombudsman has your letter',
    startEvent: 'you wrote',
    reason:
      'This is our suggestion, not a rule. If you’ve heard nothing by then, ring to check that your letter arrived.',
    sourceId: null,
  },
} satisfies Record<string, DeadlineRule>;

export type DeadlineRuleId = keyof typeof RULES;
export const DEADLINE_RULES: Record<DeadlineRuleId, DeadlineRule> = RULES;

const UNIT_NAMES = {
  businessDays: 'working day',
  calendarDays: 'day',
  weeks: 'week',
  months: 'month',
};

/** Formats the length of the rule `ruleId`, as in "13 months", "6 years" or "1 working day". */
export function formatRulePeriod(ruleId: DeadlineRuleId): string {
  const { length, unit } = DEADLINE_RULES[ruleId];
  const isWholeYears = unit === 'months' && length % 12 === 0;
  const count = isWholeYears ? length / 12 : length;
  return `${count} ${isWholeYears ? 'year' : UNIT_NAMES[unit]}${count === 1 ? '' : 's'}`;
}
