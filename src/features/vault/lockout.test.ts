import { addSeconds } from 'date-fns/addSeconds';
import { addFailure, getLockoutSeconds, NO_ATTEMPTS } from './lockout';

const now = new Date('2027-01-11T10:00:00Z');

function createAttempts(failureCount: number) {
  return Array.from({ length: failureCount }).reduce<typeof NO_ATTEMPTS>(
    (attempts) => addFailure(attempts, now),
    NO_ATTEMPTS,
  );
}

test('four failures start no lockout', () => {
  expect(getLockoutSeconds(createAttempts(4), now)).toBe(0);
});

test.each([
  [0, 60],
  [59.5, 1],
  [60, 0],
])('%d seconds after the fifth failure, %i seconds remain', (elapsedSeconds, expected) => {
  expect(getLockoutSeconds(createAttempts(5), addSeconds(now, elapsedSeconds))).toBe(expected);
});

test('the first failure after a lockout starts no lockout', () => {
  const later = addSeconds(now, 61);

  expect(getLockoutSeconds(addFailure(createAttempts(5), later), later)).toBe(0);
});

test('setting the clock back does not extend a lockout', () => {
  expect(getLockoutSeconds(createAttempts(5), addSeconds(now, -3600))).toBe(0);
});
