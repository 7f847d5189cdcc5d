import { differenceInCalendarDays } from 'date-fns/differenceInCalendarDays';
import { parseISO } from 'date-fns/parseISO';
import { type Area, AREAS, type SocialApp } from '../../content/checkup/areas';
import type { GuideId } from '../../content/checkup/guides/guides';
import {
  type Choice,
  type PromptId,
  QUESTION_IDS,
  QUESTIONS,
  type QuestionId,
} from '../../content/checkup/questions';
import type { PromptStatus, Responses } from './types';

export const ANSWER_MAX_AGE_DAYS = 180;

function isCurrent(timestamp: string, now: Date): boolean {
  return differenceInCalendarDays(now, parseISO(timestamp)) <= ANSWER_MAX_AGE_DAYS;
}

function omitKeys<Key extends string, Value>(
  record: Partial<Record<Key, Value>>,
  keys: Key[],
): Partial<Record<Key, Value>> {
  const remainder = { ...record };
  keys.forEach((key) => delete remainder[key]);
  return remainder;
}

/** Returns the questions of `area`. Someone who uses no social app is asked none in that area. */
export function listQuestionIds(area: Area, responses: Responses): QuestionId[] {
  if (area === 'social' && responses.socialApps?.apps.length === 0) {
    return [];
  }
  return QUESTION_IDS.filter((questionId) => QUESTIONS[questionId].area === area);
}

export function listPromptIds(area: Area, responses: Responses): PromptId[] {
  const questionIds = listQuestionIds(area, responses);
  return area === 'social' ? ['socialApps', ...questionIds] : questionIds;
}

/** Returns the prompts of a flow that started with `requestedIds`, in the order they are asked. */
export function listFlowPromptIds(requestedIds: PromptId[], responses: Responses): PromptId[] {
  // The other social answers describe the chosen apps, so they are confirmed with them.
  const includesSocialArea = requestedIds.includes('socialApps');
  return AREAS.flatMap((area) =>
    listPromptIds(area, responses).filter(
      (promptId) => requestedIds.includes(promptId) || (area === 'social' && includesSocialArea),
    ),
  );
}

/** Returns the guides that together turn the answer to `questionId` into "yes". */
export function listFixGuideIds(questionId: QuestionId, responses: Responses): GuideId[] {
  const { fix } = QUESTIONS[questionId];
  return fix === 'socialAppGuides' ? (responses.socialApps?.apps ?? []) : [fix];
}

function findQuestionId(guideId: GuideId, responses: Responses): QuestionId | undefined {
  return QUESTION_IDS.find((questionId) =>
    listFixGuideIds(questionId, responses).includes(guideId),
  );
}

/** `applyAnswer` deletes a superseded completion, but restoring a backup can bring it back. */
function isSuperseded(guideId: GuideId, doneAt: string, responses: Responses): boolean {
  const questionId = findQuestionId(guideId, responses);
  const answer = questionId && responses.answers[questionId];
  if (!answer || answer.answeredAt <= doneAt) {
    return false;
  }
  return answer.choice !== 'partly' || listFixGuideIds(questionId, responses).length === 1;
}

export function isGuideDone(guideId: GuideId, responses: Responses, now: Date): boolean {
  const doneAt = responses.completions[guideId];
  return (
    doneAt !== undefined && isCurrent(doneAt, now) && !isSuperseded(guideId, doneAt, responses)
  );
}

/**
 * Returns the choice that counts for `questionId` at `now`, or null if it is missing or stale.
 * Completed guides override the stored answer without replacing it, so undoing one restores it.
 */
export function getEffectiveChoice(
  questionId: QuestionId,
  responses: Responses,
  now: Date,
): Choice | null {
  const guideIds = listFixGuideIds(questionId, responses);
  const doneCount = guideIds.filter((guideId) => isGuideDone(guideId, responses, now)).length;
  if (doneCount > 0 && doneCount === guideIds.length) {
    return 'yes';
  }
  const answer = responses.answers[questionId];
  if (!answer || !isCurrent(answer.answeredAt, now)) {
    return null;
  }
  return doneCount > 0 && needsFix(answer.choice) ? 'partly' : answer.choice;
}

export function needsFix(choice: Choice | null): boolean {
  return choice === 'partly' || choice === 'no' || choice === 'unsure';
}

export function getPromptStatus(promptId: PromptId, responses: Responses, now: Date): PromptStatus {
  if (promptId === 'socialApps') {
    if (!responses.socialApps) {
      return 'unanswered';
    }
    return isCurrent(responses.socialApps.answeredAt, now) ? 'current' : 'stale';
  }
  if (getEffectiveChoice(promptId, responses, now) !== null) {
    return 'current';
  }
  return responses.answers[promptId] ? 'stale' : 'unanswered';
}

/**
 * Records `choice`, which supersedes the question's completed guides.
 * Confirming "partly" keeps them, because they record which social apps are done.
 */
export function applyAnswer(
  responses: Responses,
  questionId: QuestionId,
  choice: Choice,
  now: Date,
): Responses {
  const isConfirmingPartly =
    choice === 'partly' && getEffectiveChoice(questionId, responses, now) === 'partly';
  const supersededGuideIds = isConfirmingPartly ? [] : listFixGuideIds(questionId, responses);
  return {
    ...responses,
    answers: { ...responses.answers, [questionId]: { choice, answeredAt: now.toISOString() } },
    completions: omitKeys(responses.completions, supersededGuideIds),
  };
}

/** Records `apps`. The privacy answer did not cover a newly added app, so it is asked again. */
export function applySocialApps(responses: Responses, apps: SocialApp[], now: Date): Responses {
  const previousApps = responses.socialApps?.apps ?? [];
  const hasNewApp = apps.some((app) => !previousApps.includes(app));
  return {
    ...responses,
    socialApps: { apps, answeredAt: now.toISOString() },
    answers: omitKeys(responses.answers, hasNewApp ? ['socialPrivacy'] : []),
  };
}

export function applyCompletion(responses: Responses, guideId: GuideId, now: Date): Responses {
  // If the clock has moved backwards, the answer must not supersede this completion.
  const questionId = findQuestionId(guideId, responses);
  const answeredAt = (questionId && responses.answers[questionId]?.answeredAt) ?? '';
  const doneAt = answeredAt > now.toISOString() ? answeredAt : now.toISOString();
  return { ...responses, completions: { ...responses.completions, [guideId]: doneAt } };
}

export function removeCompletion(responses: Responses, guideId: GuideId): Responses {
  return { ...responses, completions: omitKeys(responses.completions, [guideId]) };
}
