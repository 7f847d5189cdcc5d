/** Wording that screens, letters and the case record share. */

export const METHOD_LABELS = {
  transfer: 'Bank transfer',
  card: 'Card',
  directDebit: 'Direct Debit',
  paypal: 'PayPal',
  other: 'Cash, crypto or other',
  none: 'No money was lost',
} as const;

/** Completes "paid by …". */
export const METHOD_PHRASES = {
  transfer: 'bank transfer',
  card: 'card',
  debit: 'debit card',
  credit: 'credit card',
  directDebit: 'Direct Debit',
  paypal: 'PayPal',
  other: 'another method',
  none: '',
} as const;

export const REPLY_LABELS = {
  refunded: 'Refunded in full',
  partRefunded: 'Refunded in part',
  refused: 'Refund refused',
  holding: 'Holding reply',
  finalResponse: 'Final response',
} as const;

export const EVENT_LABELS = {
  payment: (amount: string) => `Payment of ${amount}`,
  occurred: 'The scam happened',
  discovered: 'Realised it was a scam',
  reported: (bank: string) => `Told ${bank}`,
  complained: (bank: string) => `Complained to ${bank}`,
  disputed: 'Opened a PayPal dispute',
  referred: 'Went to the Financial Ombudsman',
  call: (contactName: string) => `Call with ${contactName}`,
  reply: (bank: string, outcome: string) => `Reply from ${bank}: ${outcome.toLowerCase()}`,
  refund: (amount: string) => `${amount} refunded.`,
  reference: (reference: string) => `Reference: ${reference}`,
  letter: (recipient: string) => `Letter sent to ${recipient}`,
  ombudsman: 'the Financial Ombudsman',
};

export const CASE_RECORD_LABELS = {
  title: 'Scam case record',
  prepared: (date: string) => `Prepared on ${date} from the customer’s own notes.`,
  summary: 'Summary',
  customer: 'Customer',
  representative: 'Represented by',
  address: 'Address for replies',
  contact: 'Contact',
  bank: 'Bank or provider',
  account: 'Account',
  method: 'Payment method',
  authorisedBy: 'Payment made by',
  authorisedByAnswers: {
    customer: 'The customer, who was deceived',
    someoneElse: 'Someone else, without consent',
  },
  amount: 'Total lost',
  refunded: 'Refunded so far',
  payee: 'Paid to',
  payeeAccount: 'Receiving account',
  bankReference: 'Bank reference',
  policeReference: 'Police reference',
  notes: 'What happened',
  circumstances: 'Personal circumstances',
  timeline: 'Timeline',
};
