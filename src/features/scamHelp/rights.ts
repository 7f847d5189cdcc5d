import type { BankLetterKind } from '../../content/scamHelp/letters/grounds';
import {
  APP_CAP,
  APP_EXCESS,
  APP_RULES_START,
  SECTION_75_MAXIMUM,
  SECTION_75_MINIMUM,
} from '../../content/scamHelp/limits';
import type { RightsFactId } from '../../content/scamHelp/rights';
import { getAmountPence, getFirstPaymentDate, getLastPaymentDate } from './caseFacts';
import type { QuestionId, ScamCase } from './records';

/** The set of rules under which the customer can ask for the money back. */
export type ClaimRoute =
  | 'appReimbursement'
  | 'earlierTransfer'
  | 'excludedTransfer'
  | 'unauthorised'
  | 'section75'
  | 'chargeback'
  | 'directDebit'
  | 'paypal'
  | 'other';

export function getItemPricePence(scamCase: ScamCase): number {
  return scamCase.itemPricePence ?? getAmountPence(scamCase);
}

function isSection75Purchase(scamCase: ScamCase): boolean {
  const pricePence = getItemPricePence(scamCase);
  return (
    scamCase.cardType === 'credit' &&
    pricePence > SECTION_75_MINIMUM.pence &&
    pricePence <= SECTION_75_MAXIMUM.pence
  );
}

function getTransferRoute(scamCase: ScamCase): ClaimRoute {
  if (scamCase.destination === 'abroad' || scamCase.destination === 'ownAccount') {
    return 'excludedTransfer';
  }
  return getLastPaymentDate(scamCase) < APP_RULES_START ? 'earlierTransfer' : 'appReimbursement';
}

/**
 * Until the questions are answered, the payment counts as made by the customer within the UK,
 * so that deadlines show from the moment the case is created.
 */
export function getClaimRoute(scamCase: ScamCase): ClaimRoute {
  const { method } = scamCase;
  if (method === 'directDebit') {
    return method;
  }
  if (method === 'other' || method === 'none') {
    return 'other';
  }
  if (scamCase.authorisedBy === 'someoneElse') {
    return 'unauthorised';
  }
  if (method === 'card') {
    return isSection75Purchase(scamCase) ? 'section75' : 'chargeback';
  }
  return method === 'transfer' ? getTransferRoute(scamCase) : 'paypal';
}

/** Returns the questions whose answers change the advice for `scamCase`, in the order asked. */
export function listQuestions({ method, authorisedBy }: ScamCase): QuestionId[] {
  if (method === 'none') {
    return [];
  }
  if (method === 'directDebit' || method === 'other') {
    return ['vulnerability'];
  }
  if (authorisedBy === 'someoneElse' || method === 'paypal') {
    return ['authorisedBy', 'vulnerability'];
  }
  return ['authorisedBy', method === 'card' ? 'cardType' : 'destination', 'vulnerability'];
}

export function findUnansweredQuestion(scamCase: ScamCase): QuestionId | null {
  return listQuestions(scamCase).find((questionId) => scamCase[questionId] === null) ?? null;
}

function listAppFacts(scamCase: ScamCase): RightsFactId[] {
  const amountPence = getAmountPence(scamCase);
  const factIds: RightsFactId[] = ['appScope', 'appTiming'];
  if (amountPence > APP_CAP.pence) {
    factIds.push('appAboveCap');
  }
  if (scamCase.vulnerability !== 'yes') {
    factIds.push(
      amountPence <= APP_EXCESS.pence ? 'appWithinExcess' : 'appExcess',
      'appNegligence',
    );
  }
  factIds.push('appVulnerability', 'appExclusions');
  if (getFirstPaymentDate(scamCase) < APP_RULES_START) {
    factIds.push('earlierTransfer');
  }
  return factIds;
}

function listRouteFacts(scamCase: ScamCase): RightsFactId[] {
  switch (getClaimRoute(scamCase)) {
    case 'appReimbursement':
      return listAppFacts(scamCase);
    case 'earlierTransfer':
      return ['earlierTransfer'];
    case 'excludedTransfer':
      return ['appExclusions'];
    case 'unauthorised':
      return ['unauthorisedRefund', 'unauthorisedLiability'];
    case 'section75':
      return ['section75', 'chargeback'];
    case 'chargeback':
      if (scamCase.cardType === 'debit') {
        return ['chargeback'];
      }
      return ['chargeback', scamCase.cardType === 'credit' ? 'section75OutOfRange' : 'section75'];
    case 'directDebit':
      return ['directDebit'];
    case 'paypal':
      return ['paypal'];
    case 'other':
      return ['otherPayment'];
  }
}

export function listCaseRights(scamCase: ScamCase): RightsFactId[] {
  return [...listRouteFacts(scamCase), 'complaint', 'ombudsman'];
}

const BANK_LETTER_KINDS: Record<ClaimRoute, readonly [BankLetterKind, ...BankLetterKind[]]> = {
  appReimbursement: ['authorisedTransfer'],
  earlierTransfer: ['authorisedTransfer'],
  excludedTransfer: ['authorisedTransfer'],
  unauthorised: ['unauthorisedPayment'],
  section75: ['section75', 'chargeback'],
  chargeback: ['chargeback'],
  directDebit: ['directDebit'],
  paypal: ['generalComplaint'],
  other: ['generalComplaint'],
};

/** Returns the letters to the bank that fit `scamCase`, the strongest first. */
export function listBankLetterKinds(scamCase: ScamCase) {
  return BANK_LETTER_KINDS[getClaimRoute(scamCase)];
}
