import { buildCase } from '../../../test/fixtures/scamHelp';
import type { ScamCase } from './records';
import { findUnansweredQuestion, getClaimRoute, listCaseRights } from './rights';

function buildPaymentCase(amountPence: number, overrides: Partial<ScamCase> = {}) {
  return buildCase({ payments: [{ paidOn: '2027-01-04', amountPence }], ...overrides });
}

test.each([
  ['2024-10-06', 'earlierTransfer'],
  ['2024-10-07', 'appReimbursement'],
])('routes a transfer made on %s to %s', (paidOn, route) => {
  expect(getClaimRoute(buildCase({ payments: [{ paidOn, amountPence: 500 }] }))).toBe(route);
});

test('explains both regimes when payments span 7 October 2024', () => {
  const scamCase = buildCase({
    payments: [
      { paidOn: '2024-10-06', amountPence: 50_000 },
      { paidOn: '2024-10-07', amountPence: 50_000 },
    ],
  });

  expect(listCaseRights(scamCase)).toEqual(expect.arrayContaining(['appScope', 'earlierTransfer']));
});

test.each([
  [10_000, 'chargeback'],
  [10_001, 'section75'],
  [3_000_000, 'section75'],
  [3_000_001, 'chargeback'],
])('routes a credit card purchase of %i pence to %s', (amountPence, route) => {
  const scamCase = buildPaymentCase(amountPence, { method: 'card', cardType: 'credit' });

  expect(getClaimRoute(scamCase)).toBe(route);
});

test('applies Section 75 by item price when only a deposit was paid', () => {
  const scamCase = buildPaymentCase(5000, {
    method: 'card',
    cardType: 'credit',
    itemPricePence: 90_000,
  });

  expect(getClaimRoute(scamCase)).toBe('section75');
});

test('never applies Section 75 to a debit card', () => {
  expect(getClaimRoute(buildCase({ method: 'card', cardType: 'debit' }))).toBe('chargeback');
});

test.each([
  [10_000, true],
  [10_001, false],
])('warns that a transfer of %i pence is within the excess: %s', (amountPence, isWarned) => {
  expect(listCaseRights(buildPaymentCase(amountPence)).includes('appWithinExcess')).toBe(isWarned);
});

test.each([
  [8_500_000, false],
  [8_500_001, true],
])('warns that a transfer of %i pence is over the cap: %s', (amountPence, isWarned) => {
  expect(listCaseRights(buildPaymentCase(amountPence)).includes('appAboveCap')).toBe(isWarned);
});

test('omits the excess for a vulnerable customer', () => {
  expect(listCaseRights(buildCase({ vulnerability: 'yes' }))).not.toContain('appExcess');
});

test.each(['abroad', 'ownAccount'] as const)(
  'excludes a transfer with destination %s',
  (destination) => {
    expect(getClaimRoute(buildCase({ destination }))).toBe('excludedTransfer');
  },
);

test('routes a payment that someone else made to the unauthorised rules', () => {
  expect(getClaimRoute(buildCase({ authorisedBy: 'someoneElse' }))).toBe('unauthorised');
});

test.each<[Partial<ScamCase>, string | null]>([
  [{}, 'authorisedBy'],
  [{ authorisedBy: 'customer' }, 'destination'],
  [{ authorisedBy: 'customer', method: 'card' }, 'cardType'],
  [{ authorisedBy: 'someoneElse' }, 'vulnerability'],
  [{ method: 'other', vulnerability: 'undisclosed' }, null],
])('asks the next question that changes the advice for %j', (overrides, questionId) => {
  expect(findUnansweredQuestion(buildCase(overrides))).toBe(questionId);
});
