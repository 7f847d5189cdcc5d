import { PASSPHRASE_WORDS } from '../../content/tools/passphraseWords';
import { drawElements, drawIndex, type FillRandomBytes } from '../../crypto/random';

export const MIN_WORD_COUNT = 4;
export const MAX_WORD_COUNT = 10;

const DIGIT_COUNT = 10;

export interface PassphraseOptions {
  wordCount: number;
  /** Capitalizes each word and appends a digit, for websites that require both. */
  hasCapitalsAndDigit: boolean;
}

export function generatePassphrase(
  { wordCount, hasCapitalsAndDigit }: PassphraseOptions,
  fillRandomBytes: FillRandomBytes,
): string {
  const words = drawElements(PASSPHRASE_WORDS, wordCount, fillRandomBytes);
  if (!hasCapitalsAndDigit) {
    return words.join('-');
  }
  return [...words.map(capitalizeWord), drawIndex(DIGIT_COUNT, fillRandomBytes)].join('-');
}

/** Returns the entropy in bits, against an attacker who knows the word list and the options. */
export function getPassphraseEntropy(options: PassphraseOptions): number {
  const digitEntropy = options.hasCapitalsAndDigit ? Math.log2(DIGIT_COUNT) : 0;
  return options.wordCount * Math.log2(PASSPHRASE_WORDS.length) + digitEntropy;
}

function capitalizeWord(word: string): string {
  return word.charAt(0).toUpperCase() + word.slice(1);
}
