import { OMBUDSMAN_CONTACT_IDS, type ContactId } from './contacts';
import { formatRulePeriod } from './deadlineRules';
import type { Situation } from './guideSteps';
import {
  APP_CAP,
  APP_EXCESS,
  APP_RULES_START_LABEL,
  LOST_CARD_LIABILITY,
  SECTION_75_MAXIMUM,
  SECTION_75_MINIMUM,
} from './limits';
import type { SourceIds } from './sources';

export interface RightsFact {
  title: string;
  text: string;
  sourceIds: SourceIds;
}

const SECTION_75_RANGE = `over ${SECTION_75_MINIMUM.label} and no more than ${SECTION_75_MAXIMUM.label}`;

const FACTS = {
  appScope: {
    title: 'Banks must refund most transfer scams',
    text: `The APP reimbursement rules cover transfers in pounds between UK accounts, made from ${APP_RULES_START_LABEL}. APP means a payment that you were tricked into sending. You claim from your own bank, up to ${APP_CAP.label}.`,
    sourceIds: ['appRules'],
  },
  appTiming: {
    title: `Claim within ${formatRulePeriod('appClaim')}`,
    text: `Count from your last payment. A refund is due within ${formatRulePeriod('appRefund')}. The bank can pause to gather information, but must decide within ${formatRulePeriod('appOutcome')}.`,
    sourceIds: ['appRules'],
  },
  appExcess: {
    title: `The bank may keep up to ${APP_EXCESS.label}`,
    text: 'This is called the excess. Ask your bank whether it applies one.',
    sourceIds: ['appExceptions'],
  },
  appWithinExcess: {
    title: 'Your loss is within the excess',
    text: `The bank may keep up to ${APP_EXCESS.label} of a refund, so a loss of this size may return nothing. You can still claim, and ask whether it applies the excess.`,
    sourceIds: ['appExceptions'],
  },
  appAboveCap: {
    title: `Your loss is over the ${APP_CAP.label} limit`,
    text: 'The rules don’t make the bank refund the part above the limit. You can still ask for all of it, and complain if the bank could have done more.',
    sourceIds: ['appRules'],
  },
  appNegligence: {
    title: 'An ordinary mistake isn’t a reason to refuse',
    text: 'To refuse for carelessness, the bank must prove gross negligence in one of four things: heeding a specific warning, reporting promptly, answering its reasonable questions, or agreeing to a police report.',
    sourceIds: ['appExceptions'],
  },
  appVulnerability: {
    title: 'Vulnerable customers have more protection',
    text: 'If your health or circumstances made it harder to protect yourself, tell the bank. It can’t apply the excess to a vulnerable customer, or refuse them for carelessness.',
    sourceIds: ['appExceptions'],
  },
  appExclusions: {
    title: 'Some payments aren’t covered',
    text: 'The reimbursement rules leave out payments abroad or to your own account, cash, cheques, crypto transfers, anything unlawful, and disputes with a genuine trader. They also leave out payments to or from a credit union, municipal bank or national savings bank. You can still complain about how the bank acted.',
    sourceIds: ['appExclusions', 'appRules'],
  },
  earlierTransfer: {
    title: `Transfers before ${APP_RULES_START_LABEL}`,
    text: 'The reimbursement rules don’t cover these. From May 2019, some banks followed a voluntary refund code called the CRM Code. Ask whether yours did. The ombudsman hears disputes about it.',
    sourceIds: ['crmCode'],
  },
  unauthorisedRefund: {
    title: 'The bank must refund it quickly',
    text: `Tell the bank straight away, and within ${formatRulePeriod('unauthorisedNotice')}. It must refund a payment that you didn’t authorise by the end of the next working day, unless it reasonably suspects you of fraud.`,
    sourceIds: ['unauthorisedPayments', 'paymentRegulations'],
  },
  unauthorisedLiability: {
    title: 'When you may have to pay',
    text: `You may bear up to ${LOST_CARD_LIABILITY.label} if your card was lost, stolen or misused, or the whole loss if you were grossly negligent. Use of your PIN doesn’t prove by itself that you agreed. On a credit card or overdraft, the bank has fewer grounds to refuse.`,
    sourceIds: ['unauthorisedPayments', 'paymentRegulations'],
  },
  section75: {
    title: 'Credit card: Section 75',
    text: `If one item cost ${SECTION_75_RANGE}, the card provider is legally responsible along with a seller who misled you or broke the contract. Paying only part by credit card is enough. Paying through a firm such as PayPal can rule it out.`,
    sourceIds: ['section75', 'cardClaims'],
  },
  section75OutOfRange: {
    title: 'Section 75 doesn’t cover this price',
    text: `It only covers an item that cost ${SECTION_75_RANGE}. The full price counts, even if you paid just a deposit by card.`,
    sourceIds: ['section75'],
  },
  chargeback: {
    title: 'Debit or credit card: chargeback',
    text: `Your bank can ask the seller’s bank to reverse the payment. This is a card scheme rule, not a legal right. The limit is usually ${formatRulePeriod('chargeback')} from the payment or promised delivery, so ask now.`,
    sourceIds: ['firstSteps', 'cardClaims'],
  },
  directDebit: {
    title: 'The Direct Debit Guarantee',
    text: 'Your bank must refund a wrong or unauthorised Direct Debit at once and in full. The guarantee doesn’t cover a dispute about goods or services.',
    sourceIds: ['directDebit'],
  },
  paypal: {
    title: 'PayPal',
    text: `Open a dispute within ${formatRulePeriod('paypalDispute')} of paying. If an item arrived but isn’t as described, you have ${formatRulePeriod('paypalNotAsDescribed')} from delivery, when that ends sooner. Friends and Family payments have no buyer protection.`,
    sourceIds: ['consumerGuides'],
  },
  otherPayment: {
    title: 'Cash, crypto and gift cards',
    text: 'The refund rules don’t cover these. Tell the exchange or gift card firm at once, and tell your bank. You can complain if you think the bank should have stepped in.',
    sourceIds: ['appExclusions', 'consumerGuides'],
  },
  complaint: {
    title: 'If the bank says no, complain',
    text: `A complaint is separate from your claim. The bank should answer one about a scam within ${formatRulePeriod('fraudComplaint')}, or ${formatRulePeriod('fraudComplaintExtended')} if it writes to explain a delay. Other complaints can take up to ${formatRulePeriod('complaintBackstop')}.`,
    sourceIds: ['fraudComplaints', 'complaintLimits'],
  },
  ombudsman: {
    title: 'Then go to the Financial Ombudsman',
    text: `It’s free. Go once the bank sends its final response or runs out of time. You have ${formatRulePeriod('ombudsmanReferral')} from the date of the final response.`,
    sourceIds: ['complaintLimits', 'section75'],
  },
} satisfies Record<string, RightsFact>;

export type RightsFactId = keyof typeof FACTS;
export const RIGHTS_FACTS: Record<RightsFactId, RightsFact> = FACTS;

export interface RightsTopic {
  title: string;
  factIds: readonly RightsFactId[];
  contactIds?: readonly ContactId[];
  /** The guide offers the topic for these situations. Absent: for any. */
  situations?: readonly Situation[];
}

const TOPICS = {
  transfer: {
    title: 'I sent a bank transfer',
    situations: ['transfer'],
    factIds: [
      'appScope',
      'appTiming',
      'appExcess',
      'appNegligence',
      'appVulnerability',
      'appExclusions',
      'earlierTransfer',
    ],
  },
  card: { title: 'I paid by card', situations: ['card'], factIds: ['chargeback', 'section75'] },
  unauthorised: {
    title: 'Someone else made the payment',
    situations: ['moneyTaken'],
    factIds: ['unauthorisedRefund', 'unauthorisedLiability'],
  },
  directDebit: {
    title: 'It was a Direct Debit',
    situations: ['moneyTaken'],
    factIds: ['directDebit'],
  },
  other: {
    title: 'I paid another way',
    situations: ['otherPayment'],
    factIds: ['paypal', 'otherPayment'],
  },
  complaint: {
    title: 'The bank won’t refund me',
    factIds: ['complaint', 'ombudsman'],
    contactIds: OMBUDSMAN_CONTACT_IDS,
  },
} satisfies Record<string, RightsTopic>;

export type RightsTopicId = keyof typeof TOPICS;
export const RIGHTS_TOPICS: Record<RightsTopicId, RightsTopic> = TOPICS;
