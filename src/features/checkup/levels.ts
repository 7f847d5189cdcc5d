import type { Area } from '../../content/checkup/areas';
import { type Choice, QUESTIONS } from '../../content/checkup/questions';
import {
  getEffectiveChoice,
  getPromptStatus,
  listPromptIds,
  listQuestionIds,
  needsFix,
} from './responses';
import { listSignals } from './signals';
import type { AreaResult, AreaResults, CheckupInput, Level, Signal } from './types';

export const LEVEL_POINTS: Record<Level, number> = {
  strong: 100,
  good: 75,
  fair: 40,
  poor: 10,
  unknown: 0,
};

const CHOICE_CREDITS: Partial<Record<Choice, number>> = { yes: 1, partly: 0.5 };
const GOOD_MIN_CREDIT_RATIO = 0.75;
const FAIR_MIN_CREDIT_RATIO = 1 / 3;

/** Signals that decide the level whatever the answers are. */
const FIXED_LEVELS: Partial<Record<Signal, Level>> = {
  noEmailChecked: 'unknown',
  unhandledBreach: 'poor',
  recentBreach: 'fair',
  noRecentBreach: 'good',
  passwordLeakedWithoutTwoStep: 'poor',
  screenLockOff: 'poor',
};

/** Signals that lower a "good" level to "fair". */
const LEAK_SIGNALS: Signal[] = ['passwordLeaked', 'phoneNumberLeaked', 'socialProfileLeaked'];

interface GradedAnswer {
  choice: Choice;
  isEssential: boolean;
}

/** Returns "poor", "fair" or "good": answers alone never give "strong". */
function gradeAnswers(answers: GradedAnswer[]): Level {
  const applicableAnswers = answers.filter(({ choice }) => choice !== 'notApplicable');
  if (applicableAnswers.length === 0) {
    return 'good';
  }
  const credit = applicableAnswers.reduce(
    (sum, { choice }) => sum + (CHOICE_CREDITS[choice] ?? 0),
    0,
  );
  const creditRatio = credit / applicableAnswers.length;
  const hasEssentialGap = answers.some(
    ({ choice, isEssential }) => isEssential && needsFix(choice),
  );
  if (creditRatio >= GOOD_MIN_CREDIT_RATIO && !hasEssentialGap) {
    return 'good';
  }
  return creditRatio >= FAIR_MIN_CREDIT_RATIO ? 'fair' : 'poor';
}

/** Combines `signals` with `answers`, which is null while any question is unanswered or stale. */
function decideLevel(
  signals: Signal[],
  answers: GradedAnswer[] | null,
): Pick<AreaResult, 'level' | 'source'> {
  const fixedLevel = signals.map((signal) => FIXED_LEVELS[signal]).find(Boolean);
  if (fixedLevel) {
    return { level: fixedLevel, source: 'auto' };
  }
  if (answers === null) {
    return { level: 'unknown', source: 'self' };
  }
  const isDeviceVerified = signals.includes('screenLockOn') && signals.includes('osSupported');
  if (isDeviceVerified && !answers.some(({ choice }) => needsFix(choice))) {
    return { level: 'strong', source: 'auto' };
  }
  const level = gradeAnswers(answers);
  if (level === 'good' && signals.some((signal) => LEAK_SIGNALS.includes(signal))) {
    return { level: 'fair', source: 'auto' };
  }
  return { level, source: 'self' };
}

export function evaluateArea(area: Area, input: CheckupInput, now: Date): AreaResult {
  const { responses } = input;
  const pendingPromptIds = listPromptIds(area, responses).filter(
    (promptId) => getPromptStatus(promptId, responses, now) !== 'current',
  );
  const stalePromptIds = pendingPromptIds.filter(
    (promptId) => getPromptStatus(promptId, responses, now) === 'stale',
  );
  const answers = listQuestionIds(area, responses).flatMap((questionId) => {
    const choice = getEffectiveChoice(questionId, responses, now);
    return choice ? [{ choice, isEssential: QUESTIONS[questionId].isEssential }] : [];
  });
  const signals = listSignals(area, input, now);
  const decision = decideLevel(signals, pendingPromptIds.length === 0 ? answers : null);
  return { area, ...decision, signals, pendingPromptIds, stalePromptIds };
}

export function evaluateAreas(input: CheckupInput, now: Date): AreaResults {
  return {
    breaches: evaluateArea('breaches', input, now),
    passwords: evaluateArea('passwords', input, now),
    twoStep: evaluateArea('twoStep', input, now),
    device: evaluateArea('device', input, now),
    phone: evaluateArea('phone', input, now),
    social: evaluateArea('social', input, now),
  };
}
