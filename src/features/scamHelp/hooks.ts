import { useMemo, useState } from 'react';
import { toCalendarDate, type CalendarDate } from '../../format/calendarDate';
import { useNow } from '../../platform/useNow';
import { useRecords } from '../../storage/hooks';
import { createRecordId } from '../../storage/recordId';
import { usePreferences } from '../preferences/preferences';
import { getLastPaymentDate } from './caseFacts';
import {
  callCollection,
  caseCollection,
  incidentCollection,
  letterCollection,
} from './collections';
import { createIncident, type Call, type CaseFile, type Incident } from './records';
import { sortByKey } from './sortByKey';

export function useToday(): CalendarDate {
  return toCalendarDate(useNow());
}

/** Returns every case, the most recent payment first. Saving a call does not change the result. */
export function useCaseFiles(): CaseFile[] {
  const cases = useRecords(caseCollection);
  const letters = useRecords(letterCollection);
  const incidents = useRecords(incidentCollection);
  const defaultRegion = usePreferences().region;

  return useMemo(
    () =>
      sortByKey(cases, getLastPaymentDate)
        .reverse()
        .map((scamCase) => {
          const incident = incidents.find(({ id }) => id === scamCase.incidentId);
          return {
            scamCase,
            letters: letters.filter(({ caseId }) => caseId === scamCase.id),
            personName: incident?.personName ?? '',
            region: incident?.region ?? defaultRegion,
          };
        }),
    [cases, letters, incidents, defaultRegion],
  );
}

/** Returns the calls of the case `caseId`, newest first. */
export function useCalls(caseId: string): Call[] {
  const calls = useRecords(callCollection);
  return useMemo(
    () =>
      sortByKey(
        calls.filter((call) => call.caseId === caseId),
        (call) => call.calledAt,
      ).reverse(),
    [calls, caseId],
  );
}

/** Returns the incident `incidentId`, or else the one opened last. It may not be stored yet. */
export function useIncident(incidentId?: string): Incident {
  const incidents = useRecords(incidentCollection);
  const now = useNow();
  const [unstoredIncident] = useState(() => createIncident(incidentId ?? createRecordId(), now));
  const storedIncident = incidentId
    ? incidents.find(({ id }) => id === incidentId)
    : sortByKey(incidents, ({ openedAt }) => openedAt).at(-1);
  return storedIncident ?? unstoredIncident;
}
