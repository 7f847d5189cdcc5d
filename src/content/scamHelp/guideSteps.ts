import type { ContactId } from './contacts';
import { formatRulePeriod } from './deadlineRules';
import type { Region } from './regions';
import type { SourceIds } from './sources';

export const SITUATIONS = [
  'transfer',
  'card',
  'moneyTaken',
  'otherPayment',
  'bankDetails',
  'password',
  'identity',
  'remoteAccess',
  'simSwap',
  'clickedOnly',
] as const;
export type Situation = (typeof SITUATIONS)[number];

export interface GuideStep {
  /** Stored with each tick, so it must not change. */
  id: string;
  title: string;
  /** Shown while the region is unknown, to tell regional steps apart. */
  regionLabel?: string;
  paragraphs: readonly string[];
  contactIds?: readonly ContactId[];
  hasRightsTopics?: boolean;
  /** The step shows when any of these was chosen. Absent: it always shows. */
  situations?: readonly Situation[];
  /** The step also shows while no situation is chosen. */
  isDefault?: boolean;
  regions?: readonly Region[];
  sourceIds: SourceIds;
}

export const MONEY_LOST = ['transfer', 'card', 'moneyTaken', 'otherPayment'] as const;
const ANY_HARM = SITUATIONS.filter((situation) => situation !== 'clickedOnly');

/** In the order in which the user should act. */
export const GUIDE_STEPS: readonly GuideStep[] = [
  {
    id: 'stopContact',
    title: 'Stop all contact',
    paragraphs: [
      'Hang up, don’t reply and don’t pay any more, whatever they say. This isn’t your fault: scammers do this for a living.',
      'If the scammer is nearby, or you paid in the last 24 hours, ring the police on 101 once you’ve spoken to your bank.',
    ],
    contactIds: ['police'],
    sourceIds: ['firstSteps'],
  },
  {
    id: 'tellBank',
    title: 'Tell your bank',
    paragraphs: [
      'Ring 159, say which bank you’re with and ask for its fraud team. If 159 doesn’t work or doesn’t offer your bank, ring the number on your card. 159 never rings you.',
      'Only telling your bank starts a refund claim. Note the time, who you spoke to and the reference.',
    ],
    contactIds: ['bank'],
    situations: ANY_HARM,
    isDefault: true,
    sourceIds: ['shortCode'],
  },
  {
    id: 'recallTransfer',
    title: 'Ask the bank to recall the money',
    paragraphs: [
      'Say: “I’ve been scammed. Please try to recall my payment and open a scam claim.” Mention every payment you made, even small ones.',
    ],
    situations: ['transfer'],
    sourceIds: ['transferRecall'],
  },
  {
    id: 'cancelCard',
    title: 'Have your card stopped',
    paragraphs: [
      'Tell the bank which details the scammer has, even if no money is missing. It can cancel the card and send a new one.',
      'Go through your recent payments with them and point out any that aren’t yours.',
    ],
    situations: ['card', 'moneyTaken', 'bankDetails'],
    sourceIds: ['sharedDetails'],
  },
  {
    id: 'removeRemoteAccess',
    title: 'Shut them out of your device',
    paragraphs: [
      'Turn off Wi-Fi and mobile data on the device they used. Remove the app they asked you to install, then run a security scan.',
      'Use a different device to change your passwords, and tell your bank that someone could see your screen.',
    ],
    situations: ['remoteAccess'],
    sourceIds: ['consumerGuides', 'firstSteps'],
  },
  {
    id: 'recoverNumber',
    title: 'Get your phone number back',
    paragraphs: [
      'Use another phone to ring your mobile network, and say that someone may have taken over your number. Then tell your bank.',
      'Look in your email for password resets that you didn’t ask for.',
    ],
    situations: ['simSwap'],
    sourceIds: ['consumerGuides'],
  },
  {
    id: 'changePasswords',
    title: 'Change your passwords',
    paragraphs: [
      'Change the password you gave away, there and anywhere else you use it. Then turn on two-step login.',
      'If you shared a one-time code, tell the bank or service that sent it. Ask them to check for new devices, payees or cards.',
    ],
    situations: ['password', 'remoteAccess', 'simSwap'],
    sourceIds: ['sharedDetails'],
  },
  {
    id: 'contactPaymentFirm',
    title: 'Tell the firm you paid through',
    paragraphs: [
      'PayPal: open a dispute from your account. Payments sent as Friends and Family have no buyer protection.',
      'Gift card: ask the firm that issued it to cancel the code straight away. Keep the card and the receipt.',
      'Crypto: give the exchange and the police the wallet address and the transaction ID.',
      'Cash: tell the police and your bank.',
    ],
    situations: ['otherPayment'],
    sourceIds: ['consumerGuides', 'appExclusions'],
  },
  {
    id: 'protectIdentity',
    title: 'Protect your identity',
    paragraphs: [
      'Get your three free credit reports and look for accounts or searches that you don’t recognise. Tell the lender about any you find.',
      'If your passport itself was taken, cancel it. This is free, and can’t be undone.',
    ],
    contactIds: ['experian', 'equifax', 'transUnion', 'lostPassport'],
    situations: ['identity'],
    sourceIds: ['creditReports', 'lostPassport'],
  },
  {
    id: 'watchAccounts',
    title: 'Keep an eye on your accounts',
    paragraphs: [
      'If you didn’t type, download or install anything, close the page and watch your accounts for anything unusual. Ring your bank if you see something.',
    ],
    situations: ['clickedOnly'],
    sourceIds: ['consumerGuides'],
  },
  {
    id: 'keepEvidence',
    title: 'Keep the evidence',
    paragraphs: [
      'Don’t delete anything yet. Take screenshots of messages, adverts and websites, and keep receipts, phone numbers and account details.',
    ],
    situations: ANY_HARM,
    isDefault: true,
    sourceIds: ['firstSteps'],
  },
  {
    id: 'reportToReportFraud',
    title: 'Tell Report Fraud',
    regionLabel: 'England, Wales and Northern Ireland',
    paragraphs: [
      'Report Fraud, which replaced Action Fraud, takes police reports for England, Wales and Northern Ireland. Keep the reference, as your bank may ask for it.',
    ],
    contactIds: ['reportFraudWebsite', 'reportFraudPhone'],
    situations: ANY_HARM,
    isDefault: true,
    regions: ['england', 'wales', 'northernIreland'],
    sourceIds: ['reportFraud'],
  },
  {
    id: 'reportToPoliceScotland',
    title: 'Tell Police Scotland',
    regionLabel: 'Scotland',
    paragraphs: [
      'In Scotland, you report a scam to Police Scotland, not to Report Fraud. Keep the reference, as your bank may ask for it.',
    ],
    contactIds: ['policeScotland'],
    situations: ANY_HARM,
    isDefault: true,
    regions: ['scotland'],
    sourceIds: ['reportFraud'],
  },
  {
    id: 'reportMessage',
    title: 'Report the message or website',
    paragraphs: [
      'Text: forward it to 7726, which is free. For a call, text “Call” and the caller’s number to 7726.',
      'Email: forward it to report@phishing.gov.uk.',
      'If it claimed to be from HMRC, use phishing@hmrc.gov.uk, or 60599 for a text. Your network may charge for that text.',
    ],
    contactIds: ['scamWebsite', 'regulator'],
    sourceIds: ['scamTexts', 'consumerGuides'],
  },
  {
    id: 'readRights',
    title: 'Know your refund rights',
    paragraphs: [
      `Your rights depend on how the money was paid, and on who made the payment. There are time limits: usually ${formatRulePeriod('appClaim')} for a transfer and ${formatRulePeriod('chargeback')} for a card chargeback.`,
    ],
    hasRightsTopics: true,
    situations: MONEY_LOST,
    isDefault: true,
    sourceIds: ['appRules', 'cardClaims'],
  },
  {
    id: 'expectRecoveryScams',
    title: 'Beware of offers to get it back',
    paragraphs: [
      'People who’ve been scammed are often approached again, by someone posing as a lawyer, the police or a regulator. They offer to recover the money for a fee.',
      'Never pay. Claiming from your bank and going to the ombudsman are both free.',
    ],
    sourceIds: ['recoveryScams', 'section75'],
  },
];
