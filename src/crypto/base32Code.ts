import { drawElements, type FillRandomBytes } from './random';

/** Crockford's base32 alphabet, which omits I, L, O and U. A character holds 5 bits. */
const ALPHABET = '0123456789ABCDEFGHJKMNPQRSTVWXYZ';

/** Whitespace, dashes and invisible format characters, which keyboards and chat apps insert. */
const SEPARATOR_PATTERN = /[\s\p{Pd}\p{Cf}]/gu;

export function generateCode(length: number, fillRandomBytes: FillRandomBytes): string {
  return drawElements(ALPHABET, length, fillRandomBytes).join('');
}

/**
 * Returns the canonical form of a typed code: upper case, no separators, O as 0, and I or L as 1.
 * Returns null if a character outside the alphabet remains.
 */
export function normalizeCode(text: string): string | null {
  const code = text
    .normalize('NFKC')
    .replace(SEPARATOR_PATTERN, '')
    .toUpperCase()
    .replace(/O/g, '0')
    .replace(/[IL]/g, '1');
  return [...code].every((character) => ALPHABET.includes(character)) ? code : null;
}

/** Splits `code` into groups of four characters. */
export function splitCode(code: string): string[] {
  return code.match(/.{1,4}/g) ?? [];
}

/** Formats `code` as "ABCD-EFGH-JKMN". */
export function formatCode(code: string): string {
  return splitCode(code).join('-');
}
