import { useEffect } from 'react';
import { toCalendarDate } from '../../format/calendarDate';
import { useServices } from '../../platform/ServicesContext';
import { useDatabase, useRecord } from '../../storage/hooks';
import { scoreHistoryCollection } from './collections';
import type { ScoreEntry } from './scoreHistory';
import { recordScore } from './storage';
import type { ProfileCheckup } from './useCheckup';

/** Returns the profile's score history, oldest first, and records each change of its score. */
export function useScoreHistory({ profileId, score, hasAllInputs }: ProfileCheckup): ScoreEntry[] {
  const { clock } = useServices();
  const database = useDatabase();

  useEffect(() => {
    if (score !== null && hasAllInputs) {
      const entry = { date: toCalendarDate(clock.getNow()), score };
      // The user entered nothing here, and the next change or launch retries the write.
      recordScore(database, profileId, entry).catch(() => undefined);
    }
  }, [clock, database, hasAllInputs, profileId, score]);

  return useRecord(scoreHistoryCollection, profileId)?.entries ?? [];
}
