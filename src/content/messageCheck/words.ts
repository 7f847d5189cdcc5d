/** Splits a whitespace-separated word list. */
export function splitWords(words: string): string[] {
  return words.trim().split(/\s+/);
}
