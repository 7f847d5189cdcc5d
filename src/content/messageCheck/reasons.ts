import type { ScamKind } from './scamKinds';

export const REASON_TOPICS = [
  'alarm',
  'device',
  'link',
  'money',
  'offer',
  'parcel',
  'person',
  'phone',
  'secret',
  'time',
  'wording',
] as const;

export interface ReasonContent {
  /** A decisive reason alone gives "Likely scam". Any that is not reassuring rules out "Looks OK". */
  weight: 'decisive' | 'strong' | 'weak' | 'reassuring';
  topic: (typeof REASON_TOPICS)[number];
  scamKind?: ScamKind;
  /** `{brand}` stands for the brand's name, here and in `detail`. */
  title: string;
  detail: string;
}

// prettier-ignore
const TEXT_SIGNAL_REASONS = {
  safeAccount: { weight: 'strong', topic: 'money', scamKind: 'safeAccount', title: 'It tells you to move your money', detail: 'Banks and the police never ask you to move money to keep it safe.' },
  courierCollection: { weight: 'strong', topic: 'money', scamKind: 'safeAccount', title: 'Someone wants to collect cards or cash', detail: 'Banks and the police never send anyone to collect them.' },
  codeRequest: { weight: 'strong', topic: 'secret', scamKind: 'codeTheft', title: 'It asks for a security code', detail: 'Anyone with the code can get into your account.' },
  remoteAccess: { weight: 'strong', topic: 'device', scamKind: 'techSupport', title: 'It wants access to your device', detail: 'That would let them see and use your online banking.' },
  familyImpersonation: { weight: 'strong', topic: 'person', scamKind: 'family', title: 'It could be someone posing as family', detail: 'Ring them on the number you already have.' },
  recoveryOffer: { weight: 'strong', topic: 'offer', scamKind: 'recovery', title: 'It offers to get lost money back', detail: 'People who’ve been scammed are often targeted again.' },
  inheritanceOffer: { weight: 'strong', topic: 'offer', scamKind: 'prize', title: 'It offers money from a stranger', detail: 'The money doesn’t exist, and fees follow.' },
  jobOffer: { weight: 'strong', topic: 'offer', scamKind: 'job', title: 'It offers easy money for little work', detail: 'Fake jobs soon ask you to pay in.' },
  investmentOffer: { weight: 'strong', topic: 'offer', scamKind: 'investment', title: 'It promises investment returns', detail: 'Real investments can’t promise a profit.' },
  prizeOffer: { weight: 'strong', topic: 'offer', scamKind: 'prize', title: 'It offers a prize or reward', detail: 'You never have to pay or give bank details to get a real prize.' },
  giftCards: { weight: 'strong', topic: 'money', scamKind: 'payment', title: 'It asks for gift cards or vouchers', detail: 'They work like cash and are hard to trace.' },
  changedBankDetails: { weight: 'strong', topic: 'money', scamKind: 'payment', title: 'It changes how you pay', detail: 'Check on a number you already have before you send anything.' },
  unseenPurchase: { weight: 'strong', topic: 'money', scamKind: 'purchase', title: 'It wants a deal done without meeting', detail: 'Don’t pay for something you haven’t seen, or pay to make a sale.' },
  romanceRequest: { weight: 'strong', topic: 'person', scamKind: 'romance', title: 'It mixes affection with money', detail: 'Never send money to someone you haven’t met in person.' },
  callbackRequest: { weight: 'strong', topic: 'phone', scamKind: 'account', title: 'It gives a number to ring about a payment or login', detail: 'Ring the number on your card or bill instead, or 159 for your bank.' },
  smallFee: { weight: 'strong', topic: 'money', title: 'It asks for a small fee', detail: 'A common way to get card details.' },
  advanceFee: { weight: 'strong', topic: 'money', title: 'It wants money up front', detail: 'Paying to release money, goods or work is a common trick.' },
  credentialRequest: { weight: 'strong', topic: 'secret', title: 'It asks for private details', detail: 'Never send passwords, card details or ID in a reply.' },
  secrecy: { weight: 'strong', topic: 'secret', title: 'It wants you to keep quiet or mislead your bank', detail: 'Scammers don’t want you to ask anyone else.' },
  threat: { weight: 'strong', topic: 'alarm', scamKind: 'threat', title: 'It threatens you', detail: 'Fear makes people pay before they check.' },
  premiumNumber: { weight: 'strong', topic: 'phone', title: 'It gives a premium-rate number', detail: 'Numbers that start 09 can cost pounds a minute.' },
  deliveryProblem: { weight: 'weak', topic: 'parcel', scamKind: 'delivery', title: 'It says there’s a delivery problem', detail: 'Check on the courier’s own website or app.' },
  refundOffer: { weight: 'weak', topic: 'offer', scamKind: 'refund', title: 'It offers a refund or payment', detail: 'Check through your own account, not this message.' },
  accountAlarm: { weight: 'weak', topic: 'alarm', scamKind: 'account', title: 'It raises an alarm about an account', detail: 'Check in the company’s own app or website.' },
  verificationRequest: { weight: 'weak', topic: 'secret', scamKind: 'account', title: 'It asks you to confirm or update details', detail: 'Only do that in an app or website you opened yourself.' },
  moneyRequest: { weight: 'weak', topic: 'money', title: 'It involves sending money', detail: 'Check who’s asking, on a number you already have.' },
  favourRequest: { weight: 'weak', topic: 'person', title: 'It may be leading up to a favour', detail: 'If money comes next, check on a number you already have.' },
  newNumber: { weight: 'weak', topic: 'person', title: 'It mentions a different number or phone', detail: 'Check on the number you already have.' },
  strangerOpening: { weight: 'weak', topic: 'person', scamKind: 'stranger', title: 'It may be a stranger starting a chat', detail: 'Some scams begin with a friendly wrong number.' },
  urgency: { weight: 'weak', topic: 'time', title: 'It rushes you', detail: 'Take five minutes. A real organisation will wait.' },
  unverifiedNumber: { weight: 'weak', topic: 'phone', title: 'We can’t check the phone number', detail: 'Use a number from your card, a bill or the official website.' },
  hiddenLink: { weight: 'weak', topic: 'link', title: 'It points to something we can’t see', detail: 'Buttons, attachments and QR codes don’t come across when you copy a message.' },
} satisfies Record<string, ReasonContent>;

/** Reasons are shown in this order. */
// prettier-ignore
export const REASONS = {
  disguisedLink: { weight: 'decisive', topic: 'link', title: 'The link is disguised', detail: 'It’s written to look like one website but opens another.' },
  forgedSender: { weight: 'decisive', topic: 'person', scamKind: 'impersonation', title: 'The sender isn’t {brand}', detail: 'The name says {brand}, but the email address isn’t theirs.' },
  lookalikeLink: { weight: 'decisive', topic: 'link', scamKind: 'impersonation', title: 'The link imitates {brand}', detail: 'It borrows the name, but it isn’t an address we know they use.' },
  brandMismatch: { weight: 'strong', topic: 'link', scamKind: 'impersonation', title: 'The link isn’t one we know for {brand}', detail: 'Go to their website or app yourself instead.' },
  unknownSender: { weight: 'strong', topic: 'person', title: 'We can’t match the sender to {brand}', detail: 'The email address isn’t one we know they use.' },
  suspiciousLink: { weight: 'strong', topic: 'link', title: 'The address looks like scam sites we’ve seen', detail: 'Its name, ending or layout is typical of them.' },
  ipAddressLink: { weight: 'strong', topic: 'link', title: 'The link has numbers instead of a name', detail: 'Real organisations don’t send links like this.' },
  disguisedWords: { weight: 'strong', topic: 'wording', title: 'It uses look-alike letters', detail: 'Scammers swap letters to get past spam filters.' },
  ...TEXT_SIGNAL_REASONS,
  shortenedLink: { weight: 'weak', topic: 'link', title: 'The link is shortened', detail: 'We can’t see where it ends up without opening it, and we never open links.' },
  redirectLink: { weight: 'weak', topic: 'link', title: 'The link passes you on', detail: 'It starts at a well-known website but can end up anywhere.' },
  userContentLink: { weight: 'weak', topic: 'link', title: 'Anyone could have made this page', detail: 'It’s on a service where anybody can publish.' },
  partialLink: { weight: 'weak', topic: 'link', title: 'Part of it may be a link', detail: 'We can’t work out where it goes, so don’t type it into a browser.' },
  unknownLink: { weight: 'weak', topic: 'link', title: 'We don’t know this website', detail: 'That doesn’t make it a scam, but we can’t vouch for it.' },
  scamWording: { weight: 'strong', topic: 'wording', title: 'It reads like scams we’ve seen', detail: 'Its wording is close to messages that people have reported.' },
  unclearWording: { weight: 'weak', topic: 'wording', title: 'The wording could go either way', detail: 'Genuine messages and scams both read like this.' },
  unreadable: { weight: 'weak', topic: 'wording', title: 'We can’t read enough of it', detail: 'We can only check messages written in English.' },
  officialLink: { weight: 'reassuring', topic: 'link', title: 'The link goes to {brand}', detail: 'It’s an address we know they use.' },
  noRequest: { weight: 'reassuring', topic: 'money', title: 'It doesn’t ask for money or details', detail: 'We found no request for a payment, password or code.' },
  ordinaryWording: { weight: 'reassuring', topic: 'wording', title: 'It reads like an ordinary message', detail: 'Its wording isn’t like the scams we know.' },
} satisfies Record<string, ReasonContent>;

export type TextSignalId = keyof typeof TEXT_SIGNAL_REASONS;
export type ReasonId = keyof typeof REASONS;
