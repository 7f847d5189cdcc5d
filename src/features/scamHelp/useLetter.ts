import { useMemo } from 'react';
import type { LetterKind } from '../../content/scamHelp/letters/kinds';
import { useNow } from '../../platform/useNow';
import { useCalls } from './hooks';
import { buildLetter, findLetter, isLetterOutdated } from './letters';
import type { CaseFile } from './records';

/** Returns the stored letter of `kind` or, until there is one, a letter built from the case. */
export function useLetter(file: CaseFile, kind: LetterKind) {
  const calls = useCalls(file.scamCase.id);
  const now = useNow();
  return useMemo(() => {
    const storedLetter = findLetter(file, kind);
    const rebuiltLetter = buildLetter(kind, file, calls, now);
    return {
      letter: storedLetter ?? rebuiltLetter,
      rebuiltLetter,
      isStored: storedLetter !== undefined,
      isOutdated: storedLetter !== undefined && isLetterOutdated(storedLetter, file, calls),
    };
  }, [file, kind, calls, now]);
}
