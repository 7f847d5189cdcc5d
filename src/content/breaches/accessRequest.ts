export interface AccessRequestDetails {
  /** Already formatted, such as "4 January 2027". */
  letterDate: string;
  senderName: string;
  emailAddress: string;
  organisation: string;
  /** Already formatted, such as "November 2026". */
  breachMonth: string;
  dataClasses: readonly string[];
}

/** A subject access request under UK GDPR Article 15. Article 12(3) sets the one-month limit. */
export function writeAccessRequest(details: AccessRequestDetails): string {
  return [
    details.letterDate,
    `To the Data Protection Officer, ${details.organisation}`,
    'Subject access request (UK GDPR Article 15)',
    `Have I Been Pwned lists my email address, ${details.emailAddress}, in a data breach at ${details.organisation} around ${details.breachMonth}. It lists the data involved as: ${details.dataClasses.join(', ')}.`,
    [
      'Please send me:',
      '1. a copy of the personal data that you hold about me;',
      '2. why you hold it, where you got it and how long you will keep it;',
      '3. who it has been disclosed to.',
    ].join('\n'),
    'Please also tell me which of my data the breach exposed, and what you have done about it.',
    'The law normally gives you one month to reply. If you need anything to confirm my identity, please tell me promptly.',
    `Yours faithfully,\n${details.senderName}\n${details.emailAddress}`,
  ].join('\n\n');
}
