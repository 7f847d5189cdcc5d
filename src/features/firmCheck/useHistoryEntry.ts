import { useMutation } from '@tanstack/react-query';
import { useEffect } from 'react';
import { useRecordCheck } from '../messageCheck/history/useCheckHistory';
import type { CheckRequest, CheckResult } from './types';
import { getCheckedName, listGivenContacts, listHistoryReasons } from './wording';

/** Saves each `result` in the check history. Returns the error of a failed save, or null. */
export function useHistoryEntry(request: CheckRequest, result: CheckResult | undefined): unknown {
  const recordCheck = useRecordCheck();
  const { mutate: saveResult, error } = useMutation({
    mutationFn: (savedResult: CheckResult) =>
      recordCheck({
        kind: 'domain' in request ? 'domain' : 'firm',
        // A verdict belongs to the contact details as much as to the name.
        input: [getCheckedName(request, savedResult), ...listGivenContacts(request)].join(' · '),
        verdict: savedResult.verdict,
        firmRequest: 'domain' in request ? undefined : request,
        reasons: listHistoryReasons(savedResult),
      }),
  });

  useEffect(() => {
    if (result) {
      saveResult(result);
    }
  }, [result, saveResult]);

  return error;
}
