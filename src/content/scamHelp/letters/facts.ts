/** The text that stands for a missing fact. The preview highlights each one and counts them. */
export const BLANKS = {
  writerName: '[Your name]',
  writerAddress: '[Your address]',
  accountDetails: '[Account or card details]',
  notes: '[What happened]',
  payee: '[Who was paid]',
  itemPrice: '[Full price of the item]',
  vulnerabilityNotes: '[Circumstances at the time]',
  complainedOn: '[Date of the complaint]',
} as const;
export type BlankId = keyof typeof BLANKS;

/** The words for the customer, in the first person or, on their behalf, the third. */
export interface Voice {
  /** "I" or the customer's name. */
  subject: string;
  /** "me" or the customer's name. */
  object: string;
  /** "my" or "their". */
  possessive: string;
}

/** A case as printable text. An optional fact that is unknown is an empty string. */
export interface LetterFacts {
  date: string;
  voice: Voice;
  /** Empty when the writer is the customer. */
  representedName: string;
  writerName: string;
  writerAddress: string;
  writerContact: string;
  accountDetails: string;
  bank: string;
  bankReference: string;
  policeReference: string;

  /** Completes "paid by …". */
  method: string;
  payments: readonly { date: string; amount: string }[];
  amount: string;
  refundedAmount: string;
  outstandingAmount: string;
  itemPrice: string;
  payee: string;
  payeeAccount: string;
  notes: string;
  vulnerabilityNotes: string;

  promisedDeliveryOn: string;
  discoveredOn: string;
  reportedOn: string;
  complainedOn: string;
  finalResponseOn: string;
  /** Set when the bank has missed the last date for deciding the claim. */
  missedClaimDeadline: string;
  contacts: readonly string[];
  omittedCallCount: number;

  transferCover: 'covered' | 'partlyCovered' | 'beforeRules' | 'excluded';
  isAboveCap: boolean;
  isCreditCard: boolean;
  isPaypal: boolean;
  isSection75: boolean;
  hasWrittenComplaint: boolean;
  hasBankTimeExpired: boolean;
}
