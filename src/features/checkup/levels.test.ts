import {
  EMPTY_RESPONSES,
  createBreachAlert,
  createCheckupInput,
  createResponses,
  getTimestampDaysAgo,
  NOW,
  SECURE_DEVICE,
} from '../../../test/fixtures/checkup';
import type { Area } from '../../content/checkup/areas';
import { evaluateArea } from './levels';
import { applyAnswer, applySocialApps } from './responses';
import type { CheckupInput } from './types';

function getLevel(area: Area, overrides: Partial<CheckupInput>, now = NOW) {
  return evaluateArea(area, createCheckupInput(overrides), now).level;
}

describe('answers', () => {
  test('the best answers give good', () => {
    expect(getLevel('twoStep', {})).toBe('good');
  });

  test('a gap in an essential question gives fair', () => {
    const responses = createResponses({ uniquePasswords: 'partly' });
    expect(getLevel('passwords', { responses })).toBe('fair');
  });

  test('a small gap in another question still gives good', () => {
    const responses = createResponses({ passwordManager: 'partly' });
    expect(getLevel('passwords', { responses })).toBe('good');
  });

  test('"unsure" earns no credit', () => {
    const responses = createResponses({
      mobileAccountPassword: 'unsure',
      voicemailPin: 'unsure',
      simPin: 'unsure',
    });
    expect(getLevel('phone', { responses })).toBe('poor');
  });

  test('a question that does not apply is excluded', () => {
    const responses = createResponses({ voicemailPin: 'notApplicable', simPin: 'notApplicable' });
    expect(getLevel('phone', { responses })).toBe('good');
  });

  test('a partly answered area is unknown', () => {
    const responses = applyAnswer(EMPTY_RESPONSES, 'emailPassword', 'yes', NOW);
    expect(getLevel('passwords', { responses })).toBe('unknown');
  });

  test('using no social app gives good without further questions', () => {
    expect(getLevel('social', { responses: applySocialApps(EMPTY_RESPONSES, [], NOW) })).toBe(
      'good',
    );
  });
});

describe('expiry', () => {
  test('an answer counts until the end of day 180', () => {
    const responses = createResponses({}, new Date(2026, 6, 15, 0, 1).toISOString());
    expect(getLevel('passwords', { responses }, new Date(2027, 0, 11, 23, 59))).toBe('good');
  });

  test('an answer stops counting at the start of day 181', () => {
    const responses = createResponses({}, new Date(2026, 6, 15, 23, 59).toISOString());
    expect(getLevel('passwords', { responses }, new Date(2027, 0, 12, 0, 1))).toBe('unknown');
  });

  test('only the expired questions are listed as stale', () => {
    const staleResponses = createResponses({}, getTimestampDaysAgo(181));
    const responses = applyAnswer(staleResponses, 'uniquePasswords', 'yes', NOW);

    const result = evaluateArea('passwords', createCheckupInput({ responses }), NOW);

    expect(result.stalePromptIds).toEqual(['emailPassword', 'passwordManager']);
  });
});

describe('breaches', () => {
  test('is unknown until an email has been checked', () => {
    expect(getLevel('breaches', { hasCheckedEmail: false })).toBe('unknown');
  });

  test('is poor with an unhandled alert of any age', () => {
    const alerts = [createBreachAlert({ addedAt: getTimestampDaysAgo(3000) })];
    expect(getLevel('breaches', { alerts })).toBe('poor');
  });

  test.each([
    [365, 'fair'],
    [366, 'good'],
  ])('a handled breach added %i days ago gives %s', (dayCount, expectedLevel) => {
    const alerts = [createBreachAlert({ isHandled: true, addedAt: getTimestampDaysAgo(dayCount) })];
    expect(getLevel('breaches', { alerts })).toBe(expectedLevel);
  });

  test('is good, not strong, when nothing was found', () => {
    expect(getLevel('breaches', {})).toBe('good');
  });
});

describe('leaked data', () => {
  const passwordAlert = createBreachAlert({ dataClasses: ['Passwords'] });

  test.each<[string, Area]>([
    ['Passwords', 'passwords'],
    ['Phone numbers', 'phone'],
    ['Social media profiles', 'social'],
  ])('an unhandled breach of %s caps %s at fair', (dataClass, area) => {
    const alerts = [createBreachAlert({ dataClasses: [dataClass] })];
    expect(evaluateArea(area, createCheckupInput({ alerts }), NOW)).toMatchObject({
      level: 'fair',
      source: 'auto',
    });
  });

  test('a handled breach caps nothing', () => {
    expect(getLevel('passwords', { alerts: [{ ...passwordAlert, isHandled: true }] })).toBe('good');
  });

  test('a leak does not raise an unknown area', () => {
    expect(getLevel('passwords', { alerts: [passwordAlert], responses: EMPTY_RESPONSES })).toBe(
      'unknown',
    );
  });

  test('a leaked password without two-step login makes two-step poor', () => {
    const responses = createResponses({ twoStepEmail: 'no' });
    expect(getLevel('twoStep', { alerts: [passwordAlert], responses })).toBe('poor');
  });

  test('a leaked password with two-step login leaves two-step good', () => {
    expect(getLevel('twoStep', { alerts: [passwordAlert] })).toBe('good');
  });
});

describe('phone settings', () => {
  test('is strong when the phone reports a lock and a supported OS', () => {
    expect(getLevel('device', { device: SECURE_DEVICE })).toBe('strong');
  });

  test('is not strong when an answer contradicts the phone', () => {
    const responses = createResponses({ automaticUpdates: 'no' });
    expect(getLevel('device', { device: SECURE_DEVICE, responses })).toBe('fair');
  });

  test('is poor without a screen lock, whatever the answers', () => {
    expect(getLevel('device', { device: { ...SECURE_DEVICE, hasScreenLock: false } })).toBe('poor');
  });

  test('is good when the phone does not report its lock', () => {
    expect(getLevel('device', { device: { ...SECURE_DEVICE, hasScreenLock: null } })).toBe('good');
  });

  test.each([
    ['ios', 17, 'good'],
    ['ios', 18, 'strong'],
    ['android', 13, 'good'],
    ['android', 14, 'strong'],
  ] as const)('%s %i gives %s', (platform, osMajorVersion, expectedLevel) => {
    const device = { platform, osMajorVersion, hasScreenLock: true };
    expect(getLevel('device', { device })).toBe(expectedLevel);
  });

  test('is unknown once its answers expire', () => {
    const responses = createResponses({ automaticUpdates: 'no' }, getTimestampDaysAgo(181));
    expect(getLevel('device', { device: SECURE_DEVICE, responses })).toBe('unknown');
  });
});
