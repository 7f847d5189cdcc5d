import {
  buildCaseFile,
  buildReply,
  buildStoredLetter,
  NO_LOSS,
} from '../../../test/fixtures/scamHelp';
import { getNextStep } from './nextStep';
import type { ScamCase } from './records';

const TODAY = '2027-03-01';

test.each<[string, Partial<ScamCase>, object]>([
  ['a new case', {}, { kind: 'tellBank' }],
  [
    'an overdue claim',
    { reportedOn: '2027-01-04' },
    { kind: 'recordReply', escalation: 'complain' },
  ],
  [
    'an overdue complaint',
    { complainedOn: '2027-01-04' },
    { kind: 'recordReply', escalation: 'refer' },
  ],
  [
    'an overdue claim while the complaint still has time',
    { reportedOn: '2027-02-15', complainedOn: '2027-02-15' },
    { kind: 'recordReply', escalation: 'chase' },
  ],
  ['a new PayPal case', { method: 'paypal' }, { kind: 'openDispute' }],
  ['a reported card payment', { method: 'card', reportedOn: TODAY }, { kind: 'writeToBank' }],
  [
    'a reported transfer abroad',
    { destination: 'abroad', reportedOn: TODAY },
    { kind: 'writeToBank' },
  ],
  ['a refused claim', { replies: [buildReply('refused', '2027-01-08')] }, { kind: 'complain' }],
  ['a final response', { replies: [buildReply('finalResponse', '2027-01-08')] }, { kind: 'refer' }],
])('gives the next step for %s', (_, overrides, expectedStep) => {
  expect(getNextStep(buildCaseFile(overrides), TODAY)).toMatchObject(expectedStep);
});

test.each<[string, Partial<ScamCase>]>([
  ['the bank still has time', { reportedOn: TODAY }],
  ['no money was lost', NO_LOSS],
  ['the money is refunded', { replies: [buildReply('refunded', TODAY)] }],
  ['the ombudsman has the case', { complainedOn: '2027-01-04', referredOn: TODAY }],
])('gives no step while %s', (_, overrides) => {
  expect(getNextStep(buildCaseFile(overrides), TODAY)).toBeNull();
});

test('does not suggest a complaint on the bank’s last day', () => {
  expect(getNextStep(buildCaseFile({ reportedOn: '2027-01-04' }), '2027-01-11')).toMatchObject({
    escalation: null,
  });
});

test('asks whether a letter was sent before calling the bank late', () => {
  const letters = [buildStoredLetter('authorisedTransfer', { firstExportedOn: '2027-01-04' })];

  expect(getNextStep(buildCaseFile({}, { letters }), TODAY)?.kind).toBe('confirmSent');
});
