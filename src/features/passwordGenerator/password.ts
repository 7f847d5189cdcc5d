import { drawElements, type FillRandomBytes } from '../../crypto/random';

export const MIN_PASSWORD_LENGTH = 12;
export const MAX_PASSWORD_LENGTH = 64;

export const CHARACTER_SET_NAMES = ['uppercase', 'lowercase', 'digits', 'symbols'] as const;
export type CharacterSetName = (typeof CHARACTER_SET_NAMES)[number];

export const CHARACTER_SETS: Record<CharacterSetName, string> = {
  uppercase: 'ABCDEFGHIJKLMNOPQRSTUVWXYZ',
  lowercase: 'abcdefghijklmnopqrstuvwxyz',
  digits: '0123456789',
  // Excludes quotes, brackets and slashes, which websites often refuse.
  symbols: '!#$%&*+-=?@^_',
};

export interface PasswordOptions {
  length: number;
  characterSets: readonly CharacterSetName[];
}

/**
 * Returns a uniform draw from the passwords that contain every set in `options.characterSets`.
 * A candidate that lacks a set is redrawn whole, because inserting a character would add bias.
 */
export function generatePassword(
  options: PasswordOptions,
  fillRandomBytes: FillRandomBytes,
): string {
  const { length } = options;
  if (!Number.isInteger(length) || length < MIN_PASSWORD_LENGTH || length > MAX_PASSWORD_LENGTH) {
    throw new RangeError(
      `length must be an integer from ${MIN_PASSWORD_LENGTH} to ${MAX_PASSWORD_LENGTH}, got ${length}`,
    );
  }
  const sets = getSelectedSets(options);
  if (sets.length === 0) {
    throw new RangeError('characterSets must not be empty');
  }
  for (;;) {
    const characters = drawElements(sets.join(''), length, fillRandomBytes);
    if (sets.every((set) => characters.some((character) => set.includes(character)))) {
      return characters.join('');
    }
  }
}

/** Returns the entropy in bits. Redrawing removes less than one bit, which is ignored. */
export function getPasswordEntropy(options: PasswordOptions): number {
  return options.length * Math.log2(getSelectedSets(options).join('').length);
}

function getSelectedSets({ characterSets }: PasswordOptions): string[] {
  return [...new Set(characterSets)].map((name) => CHARACTER_SETS[name]);
}
