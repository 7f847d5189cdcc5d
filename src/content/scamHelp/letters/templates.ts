import { OMBUDSMAN_ADDRESS } from '../contacts';
import { formatRulePeriod } from '../deadlineRules';
import type { LetterFacts } from './facts';
import type { Grounds } from './grounds';

export const LETTER_HEADINGS = {
  events: 'What happened',
  payments: 'The money',
  circumstances: 'Personal circumstances',
  contacts: 'Contact so far',
  reasons: 'Why the money should be refunded',
  requests: 'What I am asking you to do',
  complaint: 'The complaint so far',
  authority: 'Authority to act',
} as const;

/** Every subject line starts with this, which also marks it as a heading. */
export const SUBJECT_PREFIX = 'Complaint: ';

function joinPresent(parts: readonly string[], separator: string): string {
  return parts.filter((part) => part !== '').join(separator);
}

function formatField(label: string, value: string): string {
  return value && `${label}: ${value}`;
}

function formatNumberedList(items: readonly string[]): string {
  return items.map((item, index) => `${index + 1}. ${item}`).join('\n');
}

/** Returns the paragraphs under `heading`, or nothing when they are all empty. */
function buildSection(heading: string, paragraphs: readonly string[]): string[] {
  return paragraphs.some((paragraph) => paragraph !== '') ? [heading, ...paragraphs] : [];
}

function buildOpening(facts: LetterFacts, recipient: string, subject: string): string[] {
  return [
    joinPresent([facts.writerName, facts.writerAddress, facts.writerContact], '\n'),
    recipient,
    facts.date,
    'Dear Sir or Madam,',
    subject,
    joinPresent(
      [
        formatField('Account holder', facts.representedName),
        formatField('Account', facts.accountDetails),
        formatField(`${facts.bank} reference`, facts.bankReference),
        formatField('Police reference', facts.policeReference),
      ],
      '\n',
    ),
  ];
}

function buildIntroduction(facts: LetterFacts, grounds: Grounds, request: string): string {
  const representation =
    facts.representedName && `I am writing on behalf of ${facts.representedName}.`;
  return joinPresent([representation, grounds.summary, request], ' ');
}

function buildAccountOfEvents(facts: LetterFacts): string[] {
  const { voice, payments } = facts;
  return [
    ...buildSection(LETTER_HEADINGS.events, [
      facts.notes,
      facts.discoveredOn &&
        `${voice.subject} realised that it was a scam on ${facts.discoveredOn}.`,
    ]),
    ...buildSection(LETTER_HEADINGS.payments, [
      joinPresent(
        [
          ...payments.map(({ date, amount }) => `${date}: ${amount}`),
          payments.length > 1 ? `Total: ${facts.amount}` : '',
          formatField('Paid to', facts.payee),
          formatField('Receiving account', facts.payeeAccount),
          formatField('Refunded so far', facts.refundedAmount),
        ],
        '\n',
      ),
    ]),
    ...buildSection(LETTER_HEADINGS.circumstances, [
      facts.vulnerabilityNotes &&
        `Please take into account the following, which made it harder for ${voice.object} to guard against the scam:`,
      facts.vulnerabilityNotes,
    ]),
  ];
}

function buildContactHistory(facts: LetterFacts, firstReport: string): string[] {
  return buildSection(LETTER_HEADINGS.contacts, [
    firstReport,
    ...facts.contacts,
    facts.omittedCallCount > 0
      ? `The enclosed case record lists ${facts.omittedCallCount} further calls.`
      : '',
  ]);
}

function buildClosing(facts: LetterFacts): string[] {
  const { representedName, writerName } = facts;
  return [
    `Yours faithfully,\n \n${writerName}`,
    ...buildSection(LETTER_HEADINGS.authority, [
      representedName &&
        `I, ${representedName}, authorise ${writerName} to act for me in this complaint and to receive information about it.\n \nSigned: ______________________    Date: ______________`,
    ]),
  ];
}

// Sources: `fraudComplaints` and `complaintLimits`.
function describeResponseLimit({ isSection75 }: LetterFacts): string {
  const limit = isSection75
    ? `within ${formatRulePeriod('complaintBackstop')}`
    : `within ${formatRulePeriod('fraudComplaint')}, the limit for a complaint about fraud or a scam (DISP 1.6.2A in the FCA Handbook). If you cannot, please explain the delay within that time and respond within ${formatRulePeriod('fraudComplaintExtended')}`;
  return `Please send your final response ${limit}. If the matter is not resolved, I intend to refer it to the Financial Ombudsman Service.`;
}

export function buildBankLetter(facts: LetterFacts, grounds: Grounds): string {
  const paragraphs = [
    ...buildOpening(facts, `Complaints Department\n${facts.bank}`, grounds.subject),
    buildIntroduction(
      facts,
      grounds,
      'Please treat this letter as a claim for that money and as a formal complaint.',
    ),
    ...buildAccountOfEvents(facts),
    ...buildContactHistory(
      facts,
      facts.reportedOn && `This was first reported to you on ${facts.reportedOn}.`,
    ),
    ...buildSection(LETTER_HEADINGS.reasons, [
      ...grounds.reasons,
      facts.missedClaimDeadline &&
        `By my calculation your decision was due by ${facts.missedClaimDeadline}. I have not received it.`,
    ]),
    ...buildSection(LETTER_HEADINGS.requests, [
      formatNumberedList([
        ...grounds.requests,
        'Give your reasons in writing if you refuse any part of this.',
      ]),
      `${describeResponseLimit(facts)} I can provide any messages and other evidence that I hold.`,
    ]),
    ...buildClosing(facts),
  ];
  return joinPresent(paragraphs, '\n\n');
}

function describeBankResponse(facts: LetterFacts): string {
  if (facts.finalResponseOn) {
    return `It sent its final response on ${facts.finalResponseOn}, and I enclose a copy. I do not accept that response.`;
  }
  return facts.hasBankTimeExpired
    ? 'The complaint has not been resolved, and the time allowed for a final response has passed.'
    : 'The complaint has not been resolved.';
}

export function buildOmbudsmanLetter(facts: LetterFacts, grounds: Grounds): string {
  const { bank, outstandingAmount } = facts;
  const paragraphs = [
    ...buildOpening(
      facts,
      OMBUDSMAN_ADDRESS,
      `${SUBJECT_PREFIX}${bank} has not refunded ${outstandingAmount}`,
    ),
    buildIntroduction(facts, grounds, `Please investigate how ${bank} has dealt with this.`),
    ...buildSection(LETTER_HEADINGS.complaint, [
      `I complained to ${bank} on ${facts.complainedOn}, and seek a refund ${grounds.basis}. ${describeBankResponse(facts)}`,
    ]),
    ...buildAccountOfEvents(facts),
    ...buildContactHistory(
      facts,
      facts.reportedOn && `This was first reported to ${bank} on ${facts.reportedOn}.`,
    ),
    ...buildSection(LETTER_HEADINGS.requests, [
      formatNumberedList([
        `Decide whether ${bank} applied the rules correctly and treated ${facts.voice.object} fairly.`,
        `Direct it to refund ${outstandingAmount}, with interest.`,
        'Consider compensation for the distress and inconvenience that its handling has caused.',
      ]),
      `I enclose ${facts.hasWrittenComplaint ? 'a copy of the complaint and ' : ''}my record of the case. Please confirm that you have received this letter.`,
    ]),
    ...buildClosing(facts),
  ];
  return joinPresent(paragraphs, '\n\n');
}
