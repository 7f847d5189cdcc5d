import type { Schemas } from '../../../src/api/types';
import {
  includesCheck,
  sortByUrgency,
  type AlertDetail,
} from '../../../src/features/breaches/alerts';
import { formatAccountCount } from '../../../src/features/breaches/formatAccountCount';
import { buildAccessRequest } from '../../../src/features/breaches/responsePack';
import { createBreach, createEmail, createRegistration } from '../../fixtures/breaches';

function createAlert(
  id: string,
  breach: Partial<Schemas['Breach']>,
  state: AlertDetail['state'] = 'new',
): AlertDetail {
  return {
    id,
    state,
    createdAt: '2027-01-11T09:00:00Z',
    breach: createBreach(breach),
    email: createEmail(),
    profile: createRegistration(),
  };
}

test('alerts sort by unhandled, then severe, then most recent', () => {
  const alerts = [
    createAlert('handled', { breachDate: '2026-12-01' }, 'handled'),
    createAlert('mild', { breachDate: '2026-11-01', dataClasses: ['Names'] }),
    createAlert('older', { breachDate: '2019-01-01' }),
    createAlert('newer', { breachDate: '2024-01-01' }),
  ];

  expect(sortByUrgency(alerts).map(({ id }) => id)).toEqual(['newer', 'older', 'mild', 'handled']);
});

test('results from before a check do not include it', () => {
  const email = createEmail({ lastCheckedAt: '2027-01-10T09:00:00Z' });
  const check = { checkedAt: '2027-01-11T09:00:00Z', breachCount: 1, newAlertCount: 1 };

  expect(includesCheck(email, check)).toBe(false);
});

test.each([
  [120_345, '120,345'],
  [1_000_000, '1 million'],
  [2_460_000, '2.4 million'],
  [999_999_999, '999.9 million'],
  [1_957_476_021, '1.9 billion'],
])('%d accounts read as %s', (count, expectedText) => {
  expect(formatAccountCount(count)).toBe(expectedText);
});

test('the access request names the address, the organisation and the month', () => {
  const letter = buildAccessRequest(
    createAlert('1', { breachDate: '2026-11-01' }),
    new Date(2027, 0, 11),
  );

  expect(letter).toContain('sam@example.com, in a data breach at Shopwell around November 2026');
});
