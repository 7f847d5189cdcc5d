import { useCallback, useEffect, useMemo, useState } from 'react';
import { checkMessage, type MessageCheck } from './checkMessage';
import { createMessageRecord } from './history/checkRecords';
import { useRecordCheck } from './history/useCheckHistory';

export interface MessageCheckResult {
  text: string;
  check: MessageCheck;
  hasSaveFailed: boolean;
  retrySave: () => void;
}

/** Checks `text`, which messageFormSchema has accepted, and adds the result to the history. */
export function useMessageCheck(text: string | null): MessageCheckResult | null {
  const recordCheck = useRecordCheck();
  const checked = useMemo(
    () => (text === null ? null : { text, check: checkMessage(text) }),
    [text],
  );
  const [unsavedCheck, setUnsavedCheck] = useState<MessageCheck | null>(null);

  const saveCheck = useCallback(() => {
    if (checked) {
      recordCheck(createMessageRecord(checked.text, checked.check)).then(
        () => setUnsavedCheck(null),
        () => setUnsavedCheck(checked.check),
      );
    }
  }, [checked, recordCheck]);
  useEffect(saveCheck, [saveCheck]);

  return (
    checked && { ...checked, hasSaveFailed: unsavedCheck === checked.check, retrySave: saveCheck }
  );
}
