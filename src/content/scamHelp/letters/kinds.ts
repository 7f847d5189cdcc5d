export const LETTER_KINDS = [
  'authorisedTransfer',
  'unauthorisedPayment',
  'section75',
  'chargeback',
  'directDebit',
  'generalComplaint',
  'ombudsman',
] as const;
export type LetterKind = (typeof LETTER_KINDS)[number];

export const LETTER_TITLES: Record<LetterKind, string> = {
  authorisedTransfer: 'Complaint to your bank',
  unauthorisedPayment: 'Refund request to your bank',
  section75: 'Section 75 claim',
  chargeback: 'Chargeback request',
  directDebit: 'Direct Debit refund request',
  generalComplaint: 'Complaint about the scam',
  ombudsman: 'Letter to the ombudsman',
};
