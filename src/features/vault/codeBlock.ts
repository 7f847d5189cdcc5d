export interface CodeBlock {
  codes: string[];
  /** Headings and instructions that came with the codes. */
  otherLines: string[];
}

const MIN_CODE_LENGTH = 6;

/** List numbers ("1.", "2)"), bullets, tabs, runs of spaces and list punctuation. */
const CELL_SEPARATOR = /(?:^|[\s,;|]+)(?:\d{1,2}[.):]|[-*•·□☐]|\[ ?\])(?=\s)|\s{2,}|[\t,;|]/;
const CODE_CHARACTERS = /^[A-Za-z0-9]+(?:[-_][A-Za-z0-9]+)*$/;
const CAPITALIZED_WORD = /^[A-Z][a-z-]+$/;

/**
 * Splits text that a provider displayed or saved as a file into distinct recovery codes.
 * No line is discarded. If no line resembles a code, every line is taken as one.
 */
export function parseCodeBlock(text: string): CodeBlock {
  const lines = text
    .replace(/\p{Cf}/gu, '')
    .replace(/\p{Zs}/gu, ' ')
    .replace(/\p{Pd}/gu, '-')
    .split(/[\r\n\u2028\u2029]+/)
    .map((line) => line.trim())
    .filter((line) => line !== '');

  // The words of a phrase can repeat, and their order matters.
  if (isRecoveryPhrase(lines)) {
    return { codes: [lines.join(' ')], otherLines: [] };
  }

  const blocks = lines.map(parseLine);
  const codes = blocks.flatMap((block) => block.codes);
  if (codes.length === 0) {
    return { codes: [...new Set(lines)], otherLines: [] };
  }
  return { codes: [...new Set(codes)], otherLines: blocks.flatMap((block) => block.otherLines) };
}

/** Matches a list of lower-case words. Unlike generated codes, they differ in length. */
function isRecoveryPhrase(lines: string[]): boolean {
  const words = lines
    .flatMap((line) => line.split(CELL_SEPARATOR))
    .flatMap((cell) => cell.match(/\S+/g) ?? []);
  const lengths = new Set(words.map((word) => word.length));
  return lengths.size > 1 && words.every((word) => /^[a-z]+$/.test(word));
}

function parseLine(line: string): CodeBlock {
  const codes = parseCells(line);
  if (codes) {
    return { codes, otherLines: [] };
  }
  const [, caption, remainder] = /^([^:]+):\s+(.+)$/.exec(line) ?? [];
  const captionedCodes = remainder && parseCells(remainder);
  return caption && captionedCodes
    ? { codes: captionedCodes, otherLines: [caption] }
    : { codes: [], otherLines: [line] };
}

/** Returns null unless every cell of `line` holds codes. */
function parseCells(line: string): string[] | null {
  const cells = line
    .split(CELL_SEPARATOR)
    .map((cell) => cell.trim())
    .filter((cell) => cell !== '')
    .map(parseCell);
  return cells.length > 0 && cells.every((codes) => codes !== null) ? cells.flat() : null;
}

/** Reads "a1b2c3d4 e5f6g7h8" as two codes, and "1234 5678" as one code in two groups. */
function parseCell(cell: string): string[] | null {
  const tokens = cell.split(' ');
  if (tokens.some((token) => !CODE_CHARACTERS.test(token) || CAPITALIZED_WORD.test(token))) {
    return null;
  }
  const groupLength = tokens[0]?.length ?? 0;
  if (tokens.some((token) => token.length !== groupLength) || cell.length < MIN_CODE_LENGTH) {
    return null;
  }
  return groupLength >= MIN_CODE_LENGTH ? tokens : [cell];
}
