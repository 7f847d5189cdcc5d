import { addDays } from 'date-fns/addDays';
import { createResponses, getTimestampDaysAgo, NOW } from '../../../test/fixtures/checkup';
import {
  applyAnswer,
  applyCompletion,
  applySocialApps,
  getEffectiveChoice,
  getPromptStatus,
  isGuideDone,
  removeCompletion,
} from './responses';

const simPinDone = applyCompletion(createResponses({ simPin: 'unsure' }), 'simPin', NOW);
const facebookDone = applyCompletion(createResponses({ socialPrivacy: 'no' }), 'facebook', NOW);

test('completing a guide changes its answer to yes', () => {
  expect(getEffectiveChoice('simPin', simPinDone, NOW)).toBe('yes');
});

test('undoing a completion restores the original answer', () => {
  expect(getEffectiveChoice('simPin', removeCompletion(simPinDone, 'simPin'), NOW)).toBe('unsure');
});

test('a new answer supersedes a completion', () => {
  const responses = applyAnswer(simPinDone, 'simPin', 'no', NOW);
  expect(getEffectiveChoice('simPin', responses, NOW)).toBe('no');
});

test('a completion counts for 180 days from its own date', () => {
  const answered = createResponses({ simPin: 'no' }, getTimestampDaysAgo(100));
  const responses = applyCompletion(answered, 'simPin', NOW);
  expect(getPromptStatus('simPin', responses, addDays(NOW, 180))).toBe('current');
});

test('a completion expires after 180 days', () => {
  expect(getPromptStatus('simPin', simPinDone, addDays(NOW, 181))).toBe('stale');
});

test('completing one of two social app guides gives partly', () => {
  expect(getEffectiveChoice('socialPrivacy', facebookDone, NOW)).toBe('partly');
});

test('completing every social app guide gives yes', () => {
  const responses = applyCompletion(facebookDone, 'whatsapp', NOW);
  expect(getEffectiveChoice('socialPrivacy', responses, NOW)).toBe('yes');
});

test('confirming partly keeps the completed social app guides', () => {
  const responses = applyAnswer(facebookDone, 'socialPrivacy', 'partly', NOW);
  expect(isGuideDone('facebook', responses, NOW)).toBe(true);
});

test('adding a social app asks the privacy question again', () => {
  const responses = applySocialApps(createResponses(), ['facebook', 'tiktok'], NOW);
  expect(getPromptStatus('socialPrivacy', responses, NOW)).toBe('unanswered');
});

test('removing a social app keeps the privacy answer', () => {
  const responses = applySocialApps(createResponses(), ['facebook'], NOW);
  expect(getPromptStatus('socialPrivacy', responses, NOW)).toBe('current');
});

test.each(['no', 'partly'] as const)(
  'a restored completion does not override a later answer of %s',
  (choice) => {
    const completions = { screenLock: getTimestampDaysAgo(5) };
    const responses = { ...createResponses({ screenLock: choice }), completions };
    expect(getEffectiveChoice('screenLock', responses, NOW)).toBe(choice);
  },
);

test('a later answer of partly keeps an earlier social app guide done', () => {
  const responses = applyAnswer(facebookDone, 'socialPrivacy', 'partly', addDays(NOW, 1));
  expect(isGuideDone('facebook', responses, addDays(NOW, 1))).toBe(true);
});

test('a completion counts after the clock has moved backwards', () => {
  const answered = createResponses({ simPin: 'no' }, addDays(NOW, 1).toISOString());
  expect(isGuideDone('simPin', applyCompletion(answered, 'simPin', NOW), NOW)).toBe(true);
});
