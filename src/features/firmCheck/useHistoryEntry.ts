import { useMutation } from '@tanstack/react-query';
import { useEffect } from 'react';
import { useRecordCheck } from '../messageCheck/history/useCheckHistory';
import type { CheckRequest, CheckResult } from './types';
import { getCheckedName, listHistoryReasons } from './wording';

/** Saves each `result` in the check history. Returns the error of a failed save, or null. */
export function useHistoryEntry(request: CheckRequest, result: CheckResult | undefined): unknown {
  const recordCheck = useRecordCheck();
  const { mutate: saveResult, error } = useMutation({
    mutationFn: (savedResult: CheckResult) =>
      recordCheck({
        kind: 'domain' in request ? 'domain' : 'firm',
        input: formatHistoryInput(request, savedResult),
        verdict: savedResult.verdict,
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

/** A verdict belongs to the contact details as much as to the name, so the entry shows both. */
function formatHistoryInput(request: CheckRequest, result: CheckResult): string {
  const contacts = 'domain' in request ? [] : [request.website, request.email, request.phone];
  return [getCheckedName(request, result), ...contacts].filter(Boolean).join(' · ');
}
