import type { Schemas } from '../../../src/api/types';
import { getVerificationStatus, summarizeWatch } from '../../../src/features/watch/status';
import { createEmail, createOverview } from '../../fixtures/breaches';

const CHECKED_AT = '2027-01-11T09:00:00Z';
const ACTIVE: Schemas['WatchStatus'] = {
  state: 'active',
  watchedEmailCount: 1,
  lastCheckedAt: CHECKED_AT,
};

function summarizeAt(timestamp: string, watch = ACTIVE) {
  return summarizeWatch(createOverview({ watch }), new Date(timestamp));
}

test('a check from today reads as today', () => {
  expect(summarizeAt(CHECKED_AT)).toMatchObject({
    title: 'Watch is active',
    detail: 'Checked today',
  });
});

test.each([
  ['2027-01-13T09:00:00Z', 'active'],
  ['2027-01-13T09:01:00Z', 'stale'],
  ['2027-02-25T08:59:00Z', 'stale'],
  ['2027-02-25T09:00:00Z', 'inactive'],
])('at %s a cached active status is %s', (timestamp, expectedCondition) => {
  expect(summarizeAt(timestamp).condition).toBe(expectedCondition);
});

test('an active Watch with no lookup yet claims no check', () => {
  const summary = summarizeAt(CHECKED_AT, { state: 'active', watchedEmailCount: 1 });

  expect(summary.detail).toBe('First check on its way');
});

test('Watch is off without an account', () => {
  expect(summarizeWatch(undefined, new Date(CHECKED_AT))).toMatchObject({
    title: 'Watch is off',
    detail: 'Get daily breach checks with a plan',
  });
});

test.each([
  [{ verified: true }, 'verified'],
  [{}, 'unsent'],
  [{ verificationSentAt: '2027-01-04T09:01:00Z' }, 'pending'],
  [{ verificationSentAt: '2027-01-04T09:00:00Z' }, 'expired'],
  [{ verificationSentAt: '2027-01-09T09:00:00Z', stoppedAt: '2027-01-10T09:00:00Z' }, 'stopped'],
  [{ verificationSentAt: '2027-01-10T09:00:00Z', stoppedAt: '2027-01-09T09:00:00Z' }, 'pending'],
])('an email with %o is %s', (email, expectedStatus) => {
  expect(getVerificationStatus(createEmail(email), new Date(CHECKED_AT))).toBe(expectedStatus);
});
