import { AREAS } from '../../content/checkup/areas';
import { GUIDES, type GuideId } from '../../content/checkup/guides/guides';
import { LEVEL_POINTS } from './levels';
import {
  getEffectiveChoice,
  isGuideDone,
  listFixGuideIds,
  listQuestionIds,
  needsFix,
} from './responses';
import type {
  Action,
  AlertAction,
  AreaResult,
  AreaResults,
  BreachAlert,
  CheckupInput,
  GuideAction,
  Responses,
  Signal,
} from './types';

const SIGNAL_GUIDE_IDS: Partial<Record<Signal, GuideId>> = {
  noEmailChecked: 'checkEmail',
  screenLockOff: 'screenLock',
  osUnsupported: 'upgradeOs',
};

function createGuideAction(guideId: GuideId, isAutomatic: boolean): GuideAction {
  return { kind: 'guide', id: guideId, area: GUIDES[guideId].area, isAutomatic };
}

function listAlertActions(alerts: BreachAlert[]): AlertAction[] {
  return alerts
    .filter((alert) => !alert.isHandled)
    .map((alert) => ({ kind: 'alert', id: alert.id, area: 'breaches', alert }));
}

function listGuideActions(result: AreaResult, responses: Responses, now: Date): GuideAction[] {
  const isFinished = result.pendingPromptIds.length === 0;
  // An unknown area has 0 points, so its fixes would outrank a leaked password.
  if (!isFinished && result.level === 'unknown') {
    return [];
  }
  const automaticGuideIds = result.signals.flatMap((signal) => SIGNAL_GUIDE_IDS[signal] ?? []);
  // Fixing one answer cannot raise an area whose other answers are missing.
  const answerGuideIds = (isFinished ? listQuestionIds(result.area, responses) : [])
    .filter((questionId) => needsFix(getEffectiveChoice(questionId, responses, now)))
    .flatMap((questionId) => listFixGuideIds(questionId, responses))
    .filter((guideId) => !isGuideDone(guideId, responses, now))
    .filter((guideId) => !automaticGuideIds.includes(guideId));
  return [
    ...automaticGuideIds.map((guideId) => createGuideAction(guideId, true)),
    ...answerGuideIds.map((guideId) => createGuideAction(guideId, false)),
  ];
}

/** Returns the open actions, by area points ascending and then by area weight. */
export function listOpenActions(results: AreaResults, input: CheckupInput, now: Date): Action[] {
  // Array.prototype.sort is stable, so areas with equal points stay in weight order.
  return AREAS.map((area) => results[area])
    .sort((first, second) => LEVEL_POINTS[first.level] - LEVEL_POINTS[second.level])
    .flatMap((result) => [
      ...(result.area === 'breaches' ? listAlertActions(input.alerts) : []),
      ...listGuideActions(result, input.responses, now),
    ]);
}

/** Returns the actions that were marked done and still count, except any that a signal reopened. */
export function listDoneActions(
  openActions: Action[],
  responses: Responses,
  now: Date,
): GuideAction[] {
  return AREAS.flatMap((area) => listQuestionIds(area, responses))
    .flatMap((questionId) => listFixGuideIds(questionId, responses))
    .filter((guideId) => isGuideDone(guideId, responses, now))
    .filter((guideId) => !openActions.some((action) => action.id === guideId))
    .map((guideId) => createGuideAction(guideId, false));
}
