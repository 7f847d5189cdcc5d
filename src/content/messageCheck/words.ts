/** Splits a whitespace-separated word list. */
export function splitWords(words: string): string[] {
  return words.trim().split(/\s+/);
}

/** Splits a comma-separated phrase list. */
export function splitPhrases(phrases: string): string[] {
  return phrases.trim().split(/\s*,\s*/);
}
