import { formatRulePeriod } from '../deadlineRules';
import { APP_CAP, APP_RULES_START_LABEL, SECTION_75_MAXIMUM, SECTION_75_MINIMUM } from '../limits';
import type { SourceIds } from '../sources';
import type { LetterFacts } from './facts';
import type { LetterKind } from './kinds';

export type BankLetterKind = Exclude<LetterKind, 'ombudsman'>;

/** The parts of a letter that depend on the rule under which the money is claimed. */
export interface Grounds {
  subject: string;
  /** One sentence, which the letter to the ombudsman also uses. */
  summary: string;
  /** Completes "I asked for a refund …" in the letter to the ombudsman. */
  basis: string;
  /** An empty string is left out. */
  reasons: readonly string[];
  requests: readonly string[];
  sourceIds: SourceIds;
}

function describePayments({ payments }: LetterFacts): string {
  return payments.length === 1 ? 'the payment' : 'the payments';
}

function buildPreventionReason(facts: LetterFacts): string {
  return `Please consider whether you should have recognised the risk of fraud, given an effective warning or stopped ${describePayments(facts)}, and whether you acted quickly enough to recover the money.`;
}

function listAppReasons(facts: LetterFacts): string[] {
  return [
    `This was an authorised push payment (APP) scam. The APP reimbursement rules apply to Faster Payments and CHAPS transfers within the UK from ${APP_RULES_START_LABEL}. They require you to reimburse a valid claim, up to ${APP_CAP.label}, within ${formatRulePeriod('appRefund')}. If you pause that period to gather information, you must still decide within ${formatRulePeriod('appOutcome')}.`,
    facts.vulnerabilityNotes
      ? 'Under those rules, neither the excess nor the exception for gross negligence applies to a vulnerable customer. Please assess the circumstances described above before you decide.'
      : 'If you intend to refuse under the consumer standard of caution, it is for you to prove gross negligence. Please say which requirement you rely on, and provide your evidence.',
    facts.isAboveCap
      ? `The loss is more than ${APP_CAP.label}, and this complaint covers the whole of it. ${buildPreventionReason(facts)}`
      : '',
  ];
}

const CRM_CODE_REASON = `For any payment made before ${APP_RULES_START_LABEL}, please confirm whether you had signed the Contingent Reimbursement Model (CRM) Code at the time. If you had, please assess the claim under that code.`;

function buildTransferGrounds(facts: LetterFacts): Grounds {
  const cover = {
    covered: { basis: 'under the APP reimbursement rules', reasons: listAppReasons(facts) },
    partlyCovered: {
      basis:
        'under the APP reimbursement rules and, for earlier payments, the CRM Code if the bank had signed it',
      reasons: [...listAppReasons(facts), CRM_CODE_REASON],
    },
    beforeRules: {
      basis: 'under the CRM Code, if the bank had signed it',
      reasons: [CRM_CODE_REASON, buildPreventionReason(facts)],
    },
    excluded: {
      basis: 'because of how the bank handled the scam',
      reasons: [
        `This complaint is about how you handled ${describePayments(facts)}, whether or not the APP reimbursement rules apply.`,
        buildPreventionReason(facts),
      ],
    },
  }[facts.transferCover];
  return {
    ...cover,
    subject: `Complaint: claim for ${facts.outstandingAmount} lost to a bank transfer scam`,
    summary: `${facts.voice.subject} was deceived by a scammer into sending ${facts.amount} by bank transfer.`,
    requests: [
      `Refund ${facts.outstandingAmount}, with interest.`,
      'Explain what you have done to recover the money from the receiving bank, and when.',
    ],
    sourceIds: ['appRules', 'appExceptions', 'crmCode'],
  };
}

function buildUnauthorisedGrounds(facts: LetterFacts): Grounds {
  const { subject, possessive } = facts.voice;
  return {
    subject: `Complaint: refund of ${facts.outstandingAmount} taken without authority`,
    summary: `${facts.amount} was taken from ${possessive} account by ${facts.method} without ${possessive} consent.`,
    basis: 'under regulation 76 of the Payment Services Regulations 2017',
    reasons: [
      `${subject} did not make or authorise ${describePayments(facts)}. Regulation 76 of the Payment Services Regulations 2017 requires you to refund an unauthorised payment by the end of the business day after you learn of it, and to restore the account to the state it would otherwise have been in.`,
      'A record that a card, PIN or other security detail was used does not by itself prove consent. If you say that there was consent, or rely on fraud or gross negligence under regulation 77, please provide your evidence.',
      facts.isCreditCard
        ? 'This was a credit card, so please also apply the protection that consumer credit law gives against misuse of a card.'
        : '',
    ],
    requests: [
      `Refund ${facts.outstandingAmount} now, with any interest and charges that it caused.`,
      'Confirm that the account is secure and that no further payments can be taken.',
    ],
    sourceIds: ['paymentRegulations', 'unauthorisedPayments'],
  };
}

function describePromisedDelivery({ promisedDeliveryOn }: LetterFacts): string {
  return promisedDeliveryOn && ` Delivery was promised by ${promisedDeliveryOn}.`;
}

function buildSection75Grounds(facts: LetterFacts): Grounds {
  return {
    subject: `Complaint: claim for ${facts.outstandingAmount} under section 75 of the Consumer Credit Act 1974`,
    summary: `${facts.voice.subject} paid ${facts.amount} by credit card to ${facts.payee}, and did not receive what was promised.`,
    basis: 'under section 75 of the Consumer Credit Act 1974',
    reasons: [
      `The cash price was ${facts.itemPrice}, which is over ${SECTION_75_MINIMUM.label} and not more than ${SECTION_75_MAXIMUM.label}.${describePromisedDelivery(facts)}`,
      'The events described above amount to misrepresentation or breach of contract by the supplier. Under section 75 of the Consumer Credit Act 1974 you are jointly and severally liable with the supplier, even where only part of the price was paid by credit card.',
    ],
    requests: [
      `Refund ${facts.outstandingAmount}, with any interest and charges on it, and any part of the price that was paid another way.`,
      'Raise a chargeback as well if one is still available, without affecting this claim.',
    ],
    sourceIds: ['section75', 'cardClaims'],
  };
}

function buildChargebackGrounds(facts: LetterFacts): Grounds {
  return {
    subject: `Complaint: request for a chargeback of ${facts.outstandingAmount}`,
    summary: `${facts.voice.subject} paid ${facts.amount} by ${facts.method} to ${facts.payee}, and did not receive what was promised.`,
    basis: 'by chargeback',
    reasons: [
      `I dispute ${describePayments(facts)} under the card scheme’s chargeback rules, for the reasons described above.${describePromisedDelivery(facts)}`,
      `The scheme’s time limit is normally ${formatRulePeriod('chargeback')}, so please act promptly and tell me at once if you need more evidence.`,
    ],
    requests: [
      `Raise a chargeback for ${facts.outstandingAmount}, and confirm the date on which you did so.`,
      'Stop any further payments to this seller.',
    ],
    sourceIds: ['cardClaims'],
  };
}

function buildDirectDebitGrounds(facts: LetterFacts): Grounds {
  return {
    subject: `Complaint: refund of ${facts.outstandingAmount} under the Direct Debit Guarantee`,
    summary: `${facts.amount} was wrongly taken from ${facts.voice.possessive} account by Direct Debit.`,
    basis: 'under the Direct Debit Guarantee',
    reasons: [
      'Under the Direct Debit Guarantee, you must give a full and immediate refund of a Direct Debit that was taken in error or without authority.',
    ],
    requests: [
      `Refund ${facts.outstandingAmount} now, with any interest and charges that it caused.`,
      'Cancel the Direct Debit instruction, and confirm that you have done so.',
    ],
    sourceIds: ['directDebit'],
  };
}

function buildGeneralGrounds(facts: LetterFacts): Grounds {
  return {
    subject: `Complaint: ${facts.outstandingAmount} lost to a scam`,
    summary: `${facts.voice.subject} was deceived by a scammer into paying ${facts.amount}${facts.isPaypal ? ' through PayPal' : ''}.`,
    basis: 'because of how the firm handled the scam',
    reasons: [
      facts.isPaypal
        ? 'Please assess this under PayPal’s buyer protection, or by chargeback if a card funded it, as far as either is open to you.'
        : '',
      buildPreventionReason(facts),
    ],
    requests: [
      `Refund ${facts.outstandingAmount}, with interest.`,
      'Explain what you have done to recover the money, and when.',
    ],
    sourceIds: ['consumerGuides', 'fraudComplaints'],
  };
}

export const GROUNDS_BUILDERS: Record<BankLetterKind, (facts: LetterFacts) => Grounds> = {
  authorisedTransfer: buildTransferGrounds,
  unauthorisedPayment: buildUnauthorisedGrounds,
  section75: buildSection75Grounds,
  chargeback: buildChargebackGrounds,
  directDebit: buildDirectDebitGrounds,
  generalComplaint: buildGeneralGrounds,
};
