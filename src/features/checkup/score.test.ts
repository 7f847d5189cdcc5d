import { addDays } from 'date-fns/addDays';
import fc from 'fast-check';
import {
  EMPTY_RESPONSES,
  createBreachAlert,
  createCheckupInput,
  createResponses,
  getTimestampDaysAgo,
  NOW,
  SECURE_DEVICE,
} from '../../../test/fixtures/checkup';
import { SOCIAL_APPS } from '../../content/checkup/areas';
import { GUIDE_IDS } from '../../content/checkup/guides/guides';
import { CHOICES, QUESTION_IDS } from '../../content/checkup/questions';
import { evaluateCheckup } from './checkup';
import { evaluateAreas } from './levels';
import { applyCompletion } from './responses';
import { calculateScore, getScoreBand, HIGHEST_SCORE } from './score';
import type { CheckupInput } from './types';

fc.configureGlobal({ seed: 20270111, numRuns: 300 });

// Mostly current, so that complete areas are common.
const timestampArbitrary = fc
  .oneof({ arbitrary: fc.nat(180), weight: 9 }, { arbitrary: fc.nat(800), weight: 1 })
  .map(getTimestampDaysAgo);

const answerArbitrary = fc.record({
  choice: fc.oneof(fc.constant('yes' as const), fc.constantFrom(...CHOICES)),
  answeredAt: timestampArbitrary,
});

const alertArbitrary = fc
  .record({
    id: fc.uuid(),
    dataClasses: fc.subarray(['Passwords', 'Phone numbers', 'Social media profiles', 'Names']),
    addedAt: timestampArbitrary,
    isHandled: fc.boolean(),
  })
  .map(createBreachAlert);

const inputArbitrary: fc.Arbitrary<CheckupInput> = fc.record({
  responses: fc.record({
    answers: fc.record(Object.fromEntries(QUESTION_IDS.map((id) => [id, answerArbitrary]))),
    socialApps: fc.option(
      fc.record({ apps: fc.subarray([...SOCIAL_APPS]), answeredAt: timestampArbitrary }),
    ),
    completions: fc.dictionary(fc.constantFrom(...GUIDE_IDS), timestampArbitrary),
  }),
  alerts: fc.array(alertArbitrary, { maxLength: 3 }),
  hasCheckedEmail: fc.boolean(),
  device: fc.option(
    fc.record({
      platform: fc.constantFrom('ios' as const, 'android' as const),
      hasScreenLock: fc.option(fc.boolean()),
      osMajorVersion: fc.option(fc.integer({ min: 10, max: 30 })),
    }),
  ),
});

function getScore(input: CheckupInput, now = NOW): number {
  return calculateScore(evaluateAreas(input, now));
}

test('the score is the rounded mean of the area points', () => {
  const input = createCheckupInput({
    responses: createResponses({ twoStepAccounts: 'partly' }),
    alerts: [createBreachAlert({ dataClasses: ['Passwords', 'Phone numbers'] })],
    device: SECURE_DEVICE,
  });
  // (10 + 40 + 40 + 100 + 40 + 75) / 6 = 50.8
  expect(getScore(input)).toBe(51);
});

test('the best case scores 79', () => {
  expect([getScore(createCheckupInput({ device: SECURE_DEVICE })), HIGHEST_SCORE]).toEqual([
    79, 79,
  ]);
});

test('there is no score before the first answer', () => {
  const input = createCheckupInput({ responses: EMPTY_RESPONSES, device: SECURE_DEVICE });
  expect(evaluateCheckup(input, NOW).score).toBeNull();
});

test.each([
  [39, 'needsAttention'],
  [40, 'gettingThere'],
  [69, 'gettingThere'],
  [70, 'wellProtected'],
])('a score of %i is in band %s', (score, expectedBand) => {
  expect(getScoreBand(score)).toBe(expectedBand);
});

describe('for any input', () => {
  test('the score is an integer from 0 to the highest score, which is within 100', () => {
    fc.assert(
      fc.property(inputArbitrary, (input) => {
        const score = getScore(input);
        return Number.isInteger(score) && score >= 0 && score <= Math.min(HIGHEST_SCORE, 100);
      }),
    );
  });

  test('answers without device facts never give strong', () => {
    fc.assert(
      fc.property(inputArbitrary, (input) =>
        Object.values(evaluateAreas({ ...input, device: null }, NOW)).every(
          (result) => result.level !== 'strong',
        ),
      ),
    );
  });

  test('completing an action never lowers the score', () => {
    fc.assert(
      fc.property(inputArbitrary, (input) => {
        const { openActions } = evaluateCheckup(input, NOW);
        return openActions
          .filter((action) => action.kind === 'guide')
          .map((action) => ({
            ...input,
            responses: applyCompletion(input.responses, action.id, NOW),
          }))
          .every((completedInput) => getScore(completedInput) >= getScore(input));
      }),
    );
  });

  test('answers expiring never raises the score', () => {
    fc.assert(
      fc.property(inputArbitrary, fc.nat(200), (input, dayCount) => {
        const inputWithoutAlerts = { ...input, alerts: [] };
        return getScore(inputWithoutAlerts, addDays(NOW, dayCount)) <= getScore(inputWithoutAlerts);
      }),
    );
  });
});

test.each([SECURE_DEVICE, null])(
  'the stated highest score is reachable with device %j',
  (device) => {
    const { score, highestScore } = evaluateCheckup(createCheckupInput({ device }), NOW);
    expect(highestScore).toBe(score);
  },
);
