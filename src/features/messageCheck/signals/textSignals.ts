import type { TextSignalId } from '../../../content/messageCheck/reasons';
import type { Message } from '../parseMessage';
import type { Span } from '../text/normalizeText';
import { findCooccurrences, findSequences, getAffirmedTerms, getTerms, hasTerm } from './findTerms';

function findCodeRequest(message: Message): Span[] {
  const spans = [
    ...findSequences(message, ['disclose'], ['code'], 4),
    ...findSequences(message, ['code'], ['request'], 0).filter(() => !hasTerm(message, 'number')),
    ...findSequences(message, ['code'], ['disclose'], 12).filter(() => hasTerm(message, 'request')),
  ];
  // A message that delivers a code has a number, and usually warns against sharing it.
  const isRequest = hasTerm(message, 'codeContext') || !hasTerm(message, 'number');
  return isRequest && !hasTerm(message, 'reassurance') ? spans : [];
}

function findCredentialRequest(message: Message): Span[] {
  return findSequences(message, ['disclose'], ['credential'], 5);
}

function findVerificationRequest(message: Message): Span[] {
  return findSequences(message, ['verify'], ['details'], 3);
}

function findSmallFee(message: Message): Span[] {
  return hasTerm(message, 'parcel', 'prize')
    ? findCooccurrences(message, ['smallAmount'], ['fee', 'pay'])
    : [];
}

function findAdvanceFee(message: Message): Span[] {
  return [
    ...findSequences(message, ['advance'], ['fee'], 1),
    ...(hasTerm(message, 'pay', 'money') ? findSequences(message, ['fee'], ['advance'], 6) : []),
    ...(hasTerm(message, 'fee') ? findCooccurrences(message, ['withdrawal'], ['pay']) : []),
  ];
}

function findMoneyRequest(message: Message): Span[] {
  return [
    ...findSequences(message, ['pay'], ['money', 'bill', 'fee', 'crypto'], 4),
    // People often leave out the currency: "lend me 200".
    ...findSequences(message, ['pay'], ['number'], 1),
    ...(hasTerm(message, 'money', 'bill') ? findSequences(message, ['request'], ['pay'], 2) : []),
    ...getTerms(message, 'bankAccount'),
    ...findCooccurrences(message, ['repay'], ['request', 'favour']),
  ];
}

function findSafeAccountRequest(message: Message): Span[] {
  const isAtRisk = hasTerm(message, 'intrusion', 'protect', 'authority');
  return [
    ...getAffirmedTerms(message, 'safeAccount'),
    ...(isAtRisk ? findSequences(message, ['move'], ['money'], 3) : []),
  ];
}

function findChangedBankDetails(message: Message): Span[] {
  return findCooccurrences(message, ['newPayee'], ['pay', 'bill', 'bankAccount']);
}

function findUnseenPurchase(message: Message): Span[] {
  return hasTerm(message, 'pay', 'fee', 'money', 'number')
    ? findCooccurrences(message, ['listing'], ['unseenDeal', 'unreachable'])
    : [];
}

function findRomanceRequest(message: Message): Span[] {
  return hasTerm(message, 'pay', 'fee', 'money', 'untraceable')
    ? findCooccurrences(message, ['endearment'], ['farawayPersona', 'investment', 'untraceable'])
    : [];
}

function findCallbackRequest(message: Message): Span[] {
  return hasTerm(message, 'transaction')
    ? findCooccurrences(message, ['disown'], ['phoneNumber'])
    : [];
}

function findFavourRequest(message: Message): Span[] {
  return getTerms(message, 'favour');
}

function findCourierCollection(message: Message): Span[] {
  return hasTerm(message, 'collect')
    ? findCooccurrences(message, ['collector'], ['valuables'])
    : [];
}

function findRemoteAccessRequest(message: Message): Span[] {
  return getAffirmedTerms(message, 'remoteAccess');
}

function findGiftCardRequest(message: Message): Span[] {
  return findSequences(message, ['buy'], ['untraceable'], 6);
}

function findSecrecyRequest(message: Message): Span[] {
  const involvesMoney = hasTerm(message, 'money', 'pay', 'untraceable', 'authority');
  return involvesMoney && !hasTerm(message, 'code') ? getTerms(message, 'secrecy', 'coaching') : [];
}

function findFamilyImpersonation(message: Message): Span[] {
  const lostPhone = findCooccurrences(message, ['phone'], ['mishap']);
  return [
    ...findCooccurrences(message, ['relative'], ['newNumber']),
    ...(hasTerm(message, 'relative', 'newNumber') ? lostPhone : []),
    ...(hasTerm(message, 'pay') ? findCooccurrences(message, ['relative'], ['noBanking']) : []),
  ];
}

function findNewNumberClaim(message: Message): Span[] {
  return getAffirmedTerms(message, 'newNumber');
}

function findStrangerOpening(message: Message): Span[] {
  return getTerms(message, 'stranger');
}

function findJobOffer(message: Message): Span[] {
  return [
    ...(hasTerm(message, 'money', 'earn', 'messenger')
      ? findCooccurrences(message, ['job', 'task'], ['easyWork'])
      : []),
    ...(hasTerm(message, 'money') ? findCooccurrences(message, ['task'], ['earn', 'pay']) : []),
    ...(hasTerm(message, 'money') ? findSequences(message, ['earn'], ['perPeriod'], 6) : []),
  ];
}

function findInvestmentOffer(message: Message): Span[] {
  const isAboutMoney = hasTerm(message, 'money', 'percent', 'earn');
  return isAboutMoney
    ? findCooccurrences(message, ['investment', 'crypto'], ['guarantee', 'earn'])
    : [];
}

function findRecoveryOffer(message: Message): Span[] {
  return findCooccurrences(message, ['recover'], ['loss']);
}

function findPrizeOffer(message: Message): Span[] {
  return findCooccurrences(message, ['prize'], ['claim', 'largeAmount', 'fee']);
}

function findInheritanceOffer(message: Message): Span[] {
  return findCooccurrences(message, ['inheritance'], ['largeAmount', 'money']);
}

function findRefundOffer(message: Message): Span[] {
  return findCooccurrences(message, ['refund'], ['claim', 'credential']);
}

function findDeliveryProblem(message: Message): Span[] {
  return message.links.length > 0 ? findCooccurrences(message, ['parcel'], ['failure']) : [];
}

function findAccountAlarm(message: Message): Span[] {
  return [
    ...findCooccurrences(message, ['details'], ['restriction', 'intrusion']),
    ...findCooccurrences(message, ['disown'], ['money', 'details']),
  ];
}

function findThreat(message: Message): Span[] {
  return hasTerm(message, 'money', 'pay', 'call', 'crypto', 'fee')
    ? getAffirmedTerms(message, 'legalThreat', 'blackmail')
    : [];
}

function findUrgency(message: Message): Span[] {
  return getAffirmedTerms(message, 'urgency');
}

function findPremiumNumber(message: Message): Span[] {
  return getTerms(message, 'premiumNumber');
}

function findUnverifiedNumber(message: Message): Span[] {
  return getTerms(message, 'phoneNumber');
}

/** Copying an email keeps the text of its buttons and attachments but not their targets. */
function findHiddenLink(message: Message): Span[] {
  return message.links.length === 0 ? getAffirmedTerms(message, 'click') : [];
}

/** Each function returns the spans that show its signal, or none. */
export const TEXT_SIGNALS: Record<TextSignalId, (message: Message) => Span[]> = {
  codeRequest: findCodeRequest,
  credentialRequest: findCredentialRequest,
  verificationRequest: findVerificationRequest,
  smallFee: findSmallFee,
  advanceFee: findAdvanceFee,
  moneyRequest: findMoneyRequest,
  safeAccount: findSafeAccountRequest,
  changedBankDetails: findChangedBankDetails,
  unseenPurchase: findUnseenPurchase,
  romanceRequest: findRomanceRequest,
  callbackRequest: findCallbackRequest,
  favourRequest: findFavourRequest,
  courierCollection: findCourierCollection,
  remoteAccess: findRemoteAccessRequest,
  giftCards: findGiftCardRequest,
  secrecy: findSecrecyRequest,
  familyImpersonation: findFamilyImpersonation,
  newNumber: findNewNumberClaim,
  strangerOpening: findStrangerOpening,
  jobOffer: findJobOffer,
  investmentOffer: findInvestmentOffer,
  recoveryOffer: findRecoveryOffer,
  prizeOffer: findPrizeOffer,
  inheritanceOffer: findInheritanceOffer,
  refundOffer: findRefundOffer,
  deliveryProblem: findDeliveryProblem,
  accountAlarm: findAccountAlarm,
  threat: findThreat,
  urgency: findUrgency,
  premiumNumber: findPremiumNumber,
  unverifiedNumber: findUnverifiedNumber,
  hiddenLink: findHiddenLink,
};
