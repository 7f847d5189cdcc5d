import {
  buildCall,
  buildCalls,
  buildCaseFile,
  buildStoredLetter,
  COMPLETE_DETAILS,
  LETTER_CASES,
} from '../../../test/fixtures/scamHelp';
import type { LetterKind } from '../../content/scamHelp/letters/kinds';
import { buildCaseRecordHtml } from './caseRecord';
import {
  buildLetter,
  buildLetterBody,
  buildLetterHtml,
  isLetterOutdated,
  listBlanks,
  listLetterKinds,
} from './letters';
import type { ScamCase } from './records';
import { buildTimeline } from './timeline';

const TODAY = '2027-01-11';
const NOW = new Date(2027, 0, 11, 12);

function buildBody(kind: LetterKind, overrides: Partial<ScamCase> = {}, calls = [buildCall()]) {
  const file = buildCaseFile({ ...COMPLETE_DETAILS, ...LETTER_CASES[kind], ...overrides });
  return buildLetterBody(kind, file, calls, TODAY);
}

describe.each<[LetterKind, string]>([
  ['authorisedTransfer', 'APP reimbursement rules'],
  ['unauthorisedPayment', 'Regulation 76 of the Payment Services Regulations 2017'],
  ['section75', 'section 75 of the Consumer Credit Act 1974'],
  ['chargeback', 'chargeback rules'],
  ['directDebit', 'Direct Debit Guarantee'],
  ['generalComplaint', 'DISP 1.6.2A'],
  ['ombudsman', 'final response on 8 January 2027'],
])('the %s letter', (kind, citation) => {
  test('is offered for its case', () => {
    expect(listLetterKinds(buildCaseFile(LETTER_CASES[kind]))).toContain(kind);
  });

  test('cites its grounds', () => {
    expect(buildBody(kind)).toContain(citation);
  });

  test('has no blank when the case is complete', () => {
    expect(listBlanks(buildBody(kind))).toEqual([]);
  });

  test('quotes the call log', () => {
    expect(buildBody(kind)).toContain('They opened a claim');
  });
});

test('marks each missing fact as a blank', () => {
  const body = buildLetterBody('ombudsman', buildCaseFile({ vulnerability: 'yes' }), [], TODAY);

  expect(listBlanks(body)).toEqual([
    'writerName',
    'writerAddress',
    'accountDetails',
    'notes',
    'payee',
    'vulnerabilityNotes',
    'complainedOn',
  ]);
});

test('does not count the user’s square brackets as blanks', () => {
  expect(listBlanks(buildBody('authorisedTransfer', { notes: 'He said [sic] hurry' }))).toEqual([]);
});

test('cites the CRM Code instead of the APP rules for an earlier transfer', () => {
  const body = buildBody('authorisedTransfer', {
    payments: [{ paidOn: '2024-10-06', amountPence: 500 }],
  });

  expect([body.includes('(CRM) Code'), body.includes('APP reimbursement')]).toEqual([true, false]);
});

test('does not state the sum of several card payments as the cash price', () => {
  const payment = { paidOn: '2027-01-04', amountPence: 6000 };

  expect(listBlanks(buildBody('section75', { payments: [payment, payment] }))).toEqual([
    'itemPrice',
  ]);
});

test('does not enclose a complaint that was made by phone', () => {
  expect(buildBody('ombudsman')).not.toContain('a copy of the complaint');
});

test('does not claim mandatory reimbursement for a transfer abroad', () => {
  expect(buildBody('authorisedTransfer', { destination: 'abroad' })).not.toContain(
    'require you to reimburse',
  );
});

test('omits vulnerability notes once the answer is withdrawn', () => {
  const overrides = {
    vulnerability: 'undisclosed',
    vulnerabilityNotes: 'I was in hospital',
  } as const;

  expect(buildBody('authorisedTransfer', overrides)).not.toContain('hospital');
});

test.each([
  ['2027-01-08', false],
  ['2027-01-07', true],
])('calls the bank late for an unauthorised payment reported on %s: %s', (reportedOn, isLate) => {
  expect(buildBody('unauthorisedPayment', { reportedOn }).includes('was due by')).toBe(isLate);
});

test('asks the ombudsman for the amount that is still owed', () => {
  expect(buildBody('ombudsman')).toContain('refund £1,950.00');
});

test('adds an authority to sign when written on someone’s behalf', () => {
  const file = buildCaseFile(COMPLETE_DETAILS, { personName: 'Alan Hughes' });

  expect(buildLetterBody('authorisedTransfer', file, [], TODAY)).toContain(
    'I, Alan Hughes, authorise Margaret Hughes',
  );
});

test('refers to the case record for calls beyond the first and last ten', () => {
  expect(buildBody('authorisedTransfer', {}, buildCalls(500))).toContain('480 further calls');
});

test('escapes markup and keeps emoji in the PDF', () => {
  expect(buildLetterHtml('Letter', '<b>Tom & Jo</b> 😟')).toContain(
    '&lt;b&gt;Tom &amp; Jo&lt;/b&gt; 😟',
  );
});

test('prints 20,000 characters of notes in full', () => {
  const notes = 'word '.repeat(4000).trim();

  expect(buildLetterHtml('Letter', buildBody('authorisedTransfer', { notes }))).toContain(notes);
});

describe('a stored letter', () => {
  const file = buildCaseFile(COMPLETE_DETAILS);
  const letter = { ...buildLetter('authorisedTransfer', file, [], NOW), firstExportedOn: TODAY };

  test('is not outdated by its own export', () => {
    expect(isLetterOutdated(letter, { ...file, letters: [letter] }, [])).toBe(false);
  });

  test('is outdated by a new call', () => {
    expect(isLetterOutdated(letter, file, [buildCall()])).toBe(true);
  });

  test('is never outdated once sent', () => {
    expect(isLetterOutdated({ ...letter, sentOn: TODAY }, file, [buildCall()])).toBe(false);
  });

  test('stays listed after the payment method changes', () => {
    expect(listLetterKinds(buildCaseFile({ method: 'card' }, { letters: [letter] }))).toContain(
      'authorisedTransfer',
    );
  });
});

test('the timeline orders events by date and then by type', () => {
  const letters = [buildStoredLetter('authorisedTransfer', { sentOn: '2027-01-06' })];

  const events = buildTimeline(buildCaseFile(LETTER_CASES.ombudsman, { letters }), [buildCall()]);

  expect(events.map(({ type }) => type)).toEqual([
    'payment',
    'report',
    'call',
    'report',
    'letter',
    'reply',
  ]);
});

test('the case record lists every call', () => {
  expect(
    buildCaseRecordHtml(buildCaseFile(), buildCalls(500), TODAY).match(/Call with/g),
  ).toHaveLength(500);
});

test('the case record escapes every field that the user typed', () => {
  const file = buildCaseFile({ bank: '<x>', notes: '<x>', payee: '<x>' }, { personName: '<x>' });

  expect(
    buildCaseRecordHtml(file, [buildCall({ summary: '<x>', contactName: '<x>' })], TODAY),
  ).not.toContain('<x>');
});
