import { createSeededRandom } from '../../../test/unit/seededRandom';
import { PASSPHRASE_WORDS } from '../../content/tools/passphraseWords';
import { generatePassphrase, getPassphraseEntropy } from './passphrase';
import { getStrength } from './strength';

test('the word list has no duplicates', () => {
  expect(new Set(PASSPHRASE_WORDS).size).toBe(PASSPHRASE_WORDS.length);
});

test('every word has three to eight lower-case letters', () => {
  expect(PASSPHRASE_WORDS.filter((word) => !/^[a-z]{3,8}$/.test(word))).toEqual([]);
});

test('joins the requested number of words with hyphens', () => {
  const options = { wordCount: 6, hasCapitalsAndDigit: false };

  expect(generatePassphrase(options, createSeededRandom(1))).toMatch(/^[a-z]+(-[a-z]+){5}$/);
});

test('adds capitals and a digit on request', () => {
  const options = { wordCount: 4, hasCapitalsAndDigit: true };

  expect(generatePassphrase(options, createSeededRandom(1))).toMatch(/^([A-Z][a-z]+-){4}\d$/);
});

test.each([
  [4, 'fair'],
  [6, 'strong'],
  [8, 'veryStrong'],
])('rates %i words as %s', (wordCount, expected) => {
  const entropyBits = getPassphraseEntropy({ wordCount, hasCapitalsAndDigit: false });

  expect(getStrength(entropyBits)).toBe(expected);
});
