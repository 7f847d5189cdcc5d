import type { Checkup } from '../../features/checkup/checkup';
import { getLatestChange, type ScoreEntry } from '../../features/checkup/scoreHistory';
import { formatShortDate } from '../../format/calendarDate';
import { i18n } from '../../locales/i18n';

const t = i18n.getFixedT(null, 'checkup');

/** Returns text such as "Up 12 since 4 Jan 2027", or null if the score has never changed. */
export function describeScoreChange(history: ScoreEntry[]): string | null {
  const change = getLatestChange(history);
  if (!change) {
    return null;
  }
  const values = { points: Math.abs(change.difference), date: formatShortDate(change.since) };
  return t(change.difference > 0 ? 'score.up' : 'score.down', values);
}

/** Returns what is left to do: stale answers, else unanswered questions, else open actions. */
export function describeNextStep({
  stalePromptIds,
  pendingPromptIds,
  openActions,
}: Checkup): string {
  if (stalePromptIds.length > 0) {
    return t('pending.staleTitle', { count: stalePromptIds.length });
  }
  if (pendingPromptIds.length > 0) {
    return t('pending.unansweredTitle', { count: pendingPromptIds.length });
  }
  return openActions.length > 0
    ? t('plan.fixCount', { count: openActions.length })
    : t('plan.noFixes');
}
