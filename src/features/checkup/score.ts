import { AREAS } from '../../content/checkup/areas';
import { LEVEL_POINTS } from './levels';
import type { AreaResults, DeviceFacts } from './types';

export type ScoreBand = 'wellProtected' | 'gettingThere' | 'needsAttention';

export const WELL_PROTECTED_MIN_SCORE = 70;
export const GETTING_THERE_MIN_SCORE = 40;

/** Only phone settings can be "strong"; every other area stops at "good". */
export const HIGHEST_SCORE = Math.round(
  (LEVEL_POINTS.strong + LEVEL_POINTS.good * (AREAS.length - 1)) / AREAS.length,
);

/** Without the phone's facts, phone settings also stops at "good". */
export function getHighestScore(device: DeviceFacts | null): number {
  return device ? HIGHEST_SCORE : LEVEL_POINTS.good;
}

export function calculateScore(results: AreaResults): number {
  const totalPoints = AREAS.reduce((sum, area) => sum + LEVEL_POINTS[results[area].level], 0);
  return Math.round(totalPoints / AREAS.length);
}

export function getScoreBand(score: number): ScoreBand {
  if (score >= WELL_PROTECTED_MIN_SCORE) {
    return 'wellProtected';
  }
  return score >= GETTING_THERE_MIN_SCORE ? 'gettingThere' : 'needsAttention';
}
