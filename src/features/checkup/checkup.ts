import { AREAS } from '../../content/checkup/areas';
import type { PromptId } from '../../content/checkup/questions';
import { listDoneActions, listOpenActions } from './actionPlan';
import { evaluateAreas } from './levels';
import { calculateScore, getHighestScore } from './score';
import type { Action, AreaResults, CheckupInput, GuideAction } from './types';

export interface Checkup {
  /** Null until the profile has answered a question. */
  score: number | null;
  highestScore: number;
  results: AreaResults;
  openActions: Action[];
  doneActions: GuideAction[];
  pendingPromptIds: PromptId[];
  stalePromptIds: PromptId[];
}

export function evaluateCheckup(input: CheckupInput, now: Date): Checkup {
  const { responses } = input;
  const results = evaluateAreas(input, now);
  const openActions = listOpenActions(results, input, now);
  const hasStarted = Object.keys(responses.answers).length > 0 || responses.socialApps !== null;
  return {
    score: hasStarted ? calculateScore(results) : null,
    highestScore: getHighestScore(input.device),
    results,
    openActions,
    doneActions: listDoneActions(openActions, responses, now),
    pendingPromptIds: AREAS.flatMap((area) => results[area].pendingPromptIds),
    stalePromptIds: AREAS.flatMap((area) => results[area].stalePromptIds),
  };
}
