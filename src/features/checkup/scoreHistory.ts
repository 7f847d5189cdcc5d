import type { CalendarDate } from '../../format/calendarDate';

export const MAX_HISTORY_LENGTH = 100;

export interface ScoreEntry {
  date: CalendarDate;
  score: number;
}

export interface ScoreChange {
  difference: number;
  /** The date of the entry that the latest score is compared with. */
  since: CalendarDate;
}

/**
 * Returns `history`, oldest first, with `entry` as its latest score. It keeps one entry for each
 * day on which the score changed, and returns the same array if there is nothing to record.
 */
export function appendScore(history: ScoreEntry[], entry: ScoreEntry): ScoreEntry[] {
  const latestEntry = history.at(-1);
  if (latestEntry?.score === entry.score) {
    return history;
  }
  // If the clock moved backwards, the latest entry is replaced, which keeps the dates in order.
  const date = latestEntry && latestEntry.date > entry.date ? latestEntry.date : entry.date;
  const earlierEntries = history.filter((other) => other.date < date);
  if (earlierEntries.at(-1)?.score === entry.score) {
    return earlierEntries;
  }
  return [...earlierEntries, { date, score: entry.score }].slice(-MAX_HISTORY_LENGTH);
}

/** Joins two histories of one profile. Where both have an entry for a date, `newer` wins. */
export function mergeHistories(newer: ScoreEntry[], older: ScoreEntry[]): ScoreEntry[] {
  return [...older, ...newer]
    .sort((first, second) => first.date.localeCompare(second.date))
    .reduce<ScoreEntry[]>(appendScore, []);
}

export function getLatestChange(history: ScoreEntry[]): ScoreChange | null {
  const latestEntry = history.at(-1);
  const previousEntry = history.at(-2);
  if (!latestEntry || !previousEntry) {
    return null;
  }
  return { difference: latestEntry.score - previousEntry.score, since: previousEntry.date };
}
