import { parseMessage } from '../parseMessage';
import { findSignals } from './findSignals';

function findSignalIds(text: string): string[] {
  return findSignals(parseMessage(text)).map(({ id }) => id);
}

test.each([
  ['codeRequest', 'Read me the verification code'],
  ['credentialRequest', 'Reply with your card number'],
  ['verificationRequest', 'Confirm your billing details'],
  ['smallFee', 'Your parcel has a £1.99 fee'],
  ['advanceFee', 'There is a release fee'],
  ['moneyRequest', 'Please transfer £300'],
  ['safeAccount', 'Use the safe account'],
  ['changedBankDetails', 'Pay the invoice to our new account'],
  ['unseenPurchase', 'The flat is yours but I work abroad, so pay the deposit'],
  ['romanceRequest', 'My love, the army needs £900'],
  ['callbackRequest', 'You were charged £90. Not you? 020 7946 0123'],
  ['favourRequest', 'I need a favour'],
  ['partialLink', 'Go to acme dot top'],
  ['courierCollection', 'A courier will collect your card'],
  ['remoteAccess', 'Install AnyDesk'],
  ['giftCards', 'Buy three gift cards'],
  ['secrecy', 'Take the money and tell no one'],
  ['familyImpersonation', 'Dad, this is my new number'],
  ['newNumber', 'This is my new number'],
  ['strangerOpening', 'Sorry, wrong number'],
  ['jobOffer', 'Earn £300 a day'],
  ['investmentOffer', 'Guaranteed profit from forex'],
  ['recoveryOffer', 'We can recover what you lost'],
  ['prizeOffer', 'Claim your prize'],
  ['inheritanceOffer', 'My late client left 4 million'],
  ['refundOffer', 'Apply for your rebate'],
  ['deliveryProblem', 'Delivery failed: acme.example'],
  ['accountAlarm', 'Your account is suspended'],
  ['threat', 'Pay or face arrest'],
  ['urgency', 'Do it within 24 hours'],
  ['premiumNumber', 'Ring 0909 879 0123'],
  ['unverifiedNumber', 'Ring 020 7946 0123'],
  ['hiddenLink', 'Click here'],
  ['brandMismatch', 'Evri: see acme.example'],
  ['forgedSender', 'From: Billing <a@netflix-billing.example>'],
  ['unknownSender', 'From: Netflix <a@acme.example>'],
  ['disguisedWords', 'Your pаssword'],
])('finds %s in "%s"', (expectedId, text) => {
  expect(findSignalIds(text)).toContain(expectedId);
});

test.each([
  ['safeAccount', 'We never ask you to use a safe account'],
  ['codeRequest', 'Your verification code is 481200. Do not share this code'],
  ['moneyRequest', 'I will send it later. The money can wait'],
  ['partialLink', 'Go to https://www.acme.top'],
  ['brandMismatch', 'Evri: see evri.com/track'],
  ['forgedSender', 'From: PayPal <service@paypal.co.uk>'],
])('does not find %s in "%s"', (absentId, text) => {
  expect(findSignalIds(text)).not.toContain(absentId);
});

test('a negation does not reach into the next sentence', () => {
  expect(findSignalIds('Do not worry. Use the safe account')).toContain('safeAccount');
});

test('a negation does not reach into the next clause', () => {
  expect(findSignalIds('I will not be in so use the safe account')).toContain('safeAccount');
});
