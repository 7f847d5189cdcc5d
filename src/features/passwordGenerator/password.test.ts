import fc from 'fast-check';
import { createSeededRandom } from '../../../test/unit/seededRandom';
import {
  CHARACTER_SET_NAMES,
  CHARACTER_SETS,
  generatePassword,
  getPasswordEntropy,
  type PasswordOptions,
} from './password';
import { getStrength } from './strength';

function assertForAnyOptions(check: (password: string, options: PasswordOptions) => void) {
  const anyOptions = fc.record({
    length: fc.integer({ min: 12, max: 64 }),
    characterSets: fc.subarray([...CHARACTER_SET_NAMES], { minLength: 1 }),
  });
  fc.assert(
    fc.property(anyOptions, fc.integer(), (options, seed) =>
      check(generatePassword(options, createSeededRandom(seed)), options),
    ),
    { seed: 1, numRuns: 300 },
  );
}

/** Returns Pearson's statistic for `frequencies` against a uniform distribution. */
function getChiSquared(frequencies: number[]): number {
  const expected = frequencies.reduce((sum, frequency) => sum + frequency) / frequencies.length;
  return frequencies.reduce((sum, frequency) => sum + (frequency - expected) ** 2 / expected, 0);
}

test('has the requested length', () => {
  assertForAnyOptions((password, { length }) => expect(password).toHaveLength(length));
});

test('contains exactly the selected character sets', () => {
  assertForAnyOptions((password, { characterSets }) => {
    const presentSets = CHARACTER_SET_NAMES.filter((name) =>
      [...password].some((character) => CHARACTER_SETS[name].includes(character)),
    );
    expect(presentSets).toEqual(characterSets);
  });
});

describe('distribution of 1,000 passwords from each of 10 seeds', () => {
  const options = { length: 12, characterSets: CHARACTER_SET_NAMES };
  const passwords = Array.from({ length: 10 }, (_, index) => createSeededRandom(index + 1)).flatMap(
    (source) => Array.from({ length: 1000 }, () => generatePassword(options, source)),
  );

  // Each limit is the critical value at p = 0.001 for the degrees of freedom.
  test.each([
    ['uppercase', 52.6],
    ['lowercase', 52.6],
    ['digits', 27.9],
    ['symbols', 32.9],
  ] as const)('is uniform over the %s set', (name, limit) => {
    const text = passwords.join('');
    const frequencies = [...CHARACTER_SETS[name]].map((letter) => text.split(letter).length - 1);

    expect(getChiSquared(frequencies)).toBeLessThan(limit);
  });

  test('has digits equally often at every index', () => {
    const frequencies = Array.from(
      { length: 12 },
      (_, index) => passwords.filter((password) => /\d/.test(password.charAt(index))).length,
    );

    expect(getChiSquared(frequencies)).toBeLessThan(31.3);
  });
});

test.each<PasswordOptions>([
  { length: 11, characterSets: ['digits'] },
  { length: 65, characterSets: ['digits'] },
  { length: 12, characterSets: [] },
])('throws for the options %j', (options) => {
  expect(() => generatePassword(options, createSeededRandom(1))).toThrow(RangeError);
});

test.each<[PasswordOptions, string]>([
  [{ length: 12, characterSets: ['digits'] }, 'weak'],
  [{ length: 12, characterSets: ['lowercase'] }, 'fair'],
  [{ length: 12, characterSets: CHARACTER_SET_NAMES }, 'strong'],
  [{ length: 16, characterSets: CHARACTER_SET_NAMES }, 'veryStrong'],
])('rates %j as %s', (options, expected) => {
  expect(getStrength(getPasswordEntropy(options))).toBe(expected);
});
