import type { Span } from './normalizeText';

export interface ExcerptPart {
  text: string;
  isHighlighted: boolean;
}

/** The characters kept on each side of a highlight when a text is shortened. */
const CONTEXT_LENGTH = 60;
const ELLIPSIS = '…';

function shortenGap(gap: string, isFirst: boolean): string {
  if (gap.length <= 2 * CONTEXT_LENGTH) {
    return gap;
  }
  const head = isFirst ? '' : `${gap.slice(0, CONTEXT_LENGTH).replace(/\s+\S*$/, '')} `;
  return `${head}${ELLIPSIS} ${gap.slice(-CONTEXT_LENGTH).replace(/^\S*\s+/, '')}`;
}

/** Removes direction overrides, which can draw a link backwards, and halves of cut emoji. */
function removeUnsafeCharacters(text: string): string {
  return text.replace(/[\u202a-\u202e\u2066-\u2069\p{Cs}]/gu, '');
}

/**
 * Splits `text` at `highlights`, which are ordered and do not overlap. A text longer than
 * `maxLength` is reduced to the passages around its first highlights.
 */
export function createExcerpt(text: string, highlights: Span[], maxLength: number): ExcerptPart[] {
  const parts: ExcerptPart[] = [];
  let nextIndex = 0;
  for (const { start, end } of highlights) {
    const gap = text.slice(nextIndex, start);
    const shownGap = text.length > maxLength ? shortenGap(gap, nextIndex === 0) : gap;
    parts.push(
      { text: shownGap, isHighlighted: false },
      { text: text.slice(start, end), isHighlighted: true },
    );
    nextIndex = end;
  }
  parts.push({ text: text.slice(nextIndex), isHighlighted: false });

  const keptParts: ExcerptPart[] = [];
  let remainingLength = maxLength;
  for (const part of parts.filter((candidate) => candidate.text !== '')) {
    keptParts.push({ ...part, text: removeUnsafeCharacters(part.text.slice(0, remainingLength)) });
    remainingLength -= part.text.length;
    if (remainingLength < 0) {
      return [...keptParts, { text: ELLIPSIS, isHighlighted: false }];
    }
  }
  return keptParts;
}
