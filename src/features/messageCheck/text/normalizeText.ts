/** A range of UTF-16 code units; `end` is exclusive. */
export interface Span {
  start: number;
  end: number;
}

export interface NormalizedText {
  text: string;
  /** The source index of each code unit of `text`, followed by the source's length. */
  sourceIndexes: number[];
}

type Rewrite = [pattern: RegExp, getReplacement: (match: string) => string];

// Applied in order. Repetition before a required character is bounded, so each pass is linear.
const REWRITES: Rewrite[] = [
  [/\p{Default_Ignorable_Code_Point}+/gu, () => ''],
  [/[‘’ʼ`´]/g, () => "'"],
  [/[‐-―−]/g, () => '-'],
  [/[。｡]/g, () => '.'],
  [/[a-zA-Z]\p{M}{1,4}|\P{ASCII}/gu, normalizeCharacter],
  [/\r\n?|[\u0085\u2028\u2029]/g, () => '\n'],
  // Quotation marks of a forwarded email.
  [/^(?:> ?)+/gm, () => ''],
  [/\s{2,}|[^\S \n]/g, (match) => (match.includes('\n') ? '\n' : ' ')],
  // Defanged links: hxxp, [.], (dot), [:] and "example . com".
  [/\bh(?:xx|\*\*)p(?=s?\[?:)/gi, () => 'http'],
  [/ ?[[({] ?(?:\.|dot) ?[\])}] ?/gi, () => '.'],
  [/\[:(?:\/\/)?\]/g, (match) => match.slice(1, -1)],
  [/(?: \. ?| dot )(?=(?:com|co\.uk|org|net|info)\b)/gi, () => '.'],
  // A line break inside a wrapped link: before a dot, or after the scheme or a hyphen.
  [/\n(?=\.[a-z0-9])|\n(?<=(?::\/\/|\/\/\S{1,80}-|www\.\S{1,80}-)\n)/gi, () => ''],
];

/** NFKC, except where one character would expand to a whole phrase. */
function normalizeCharacter(character: string): string {
  const normalized = character.normalize('NFKC');
  return normalized.length > character.length + 3 ? character : normalized;
}

function applyRewrite(input: NormalizedText, [pattern, getReplacement]: Rewrite): NormalizedText {
  const sourceIndexes: number[] = [];
  let copiedLength = 0;

  function copyIndexesUntil(end: number) {
    for (; copiedLength < end; copiedLength++) {
      sourceIndexes.push(input.sourceIndexes[copiedLength] ?? 0);
    }
  }

  const text = input.text.replace(pattern, (match: string, index: number) => {
    const replacement = getReplacement(match);
    if (replacement.length !== match.length) {
      copyIndexesUntil(index);
      for (let count = 0; count < replacement.length; count++) {
        sourceIndexes.push(input.sourceIndexes[index] ?? 0);
      }
      copiedLength = index + match.length;
    }
    return replacement;
  });

  if (copiedLength === 0) {
    return { text, sourceIndexes: input.sourceIndexes };
  }
  copyIndexesUntil(input.sourceIndexes.length);
  return { text, sourceIndexes };
}

/**
 * Removes what pasting and obfuscation add to `source`: invisible characters, styled letters,
 * repeated whitespace and defanged links. Case and non-Latin letters are kept.
 */
export function normalizeText(source: string): NormalizedText {
  const sourceIndexes = Array.from({ length: source.length + 1 }, (_, index) => index);
  return REWRITES.reduce(applyRewrite, { text: source, sourceIndexes });
}

/** Converts `span` of `normalized.text` to the matching span of the source. */
export function toSourceSpan({ sourceIndexes }: NormalizedText, span: Span): Span {
  return { start: sourceIndexes[span.start] ?? 0, end: sourceIndexes[span.end] ?? 0 };
}
