import { CONFUSABLES } from '../../../content/messageCheck/confusables';

const LATIN_LETTER_BY_CONFUSABLE = new Map(
  Object.entries(CONFUSABLES).flatMap(([letter, confusables]) =>
    [...confusables].map((confusable) => [confusable, letter] as const),
  ),
);

function foldCodeUnit(codeUnit: string): string {
  const baseLetter = codeUnit.toLowerCase().normalize('NFD').charAt(0);
  return LATIN_LETTER_BY_CONFUSABLE.get(baseLetter) ?? baseLetter;
}

/**
 * Lower-cases `text`, strips accents, and replaces look-alike letters with Latin ones and line
 * breaks with spaces. The length is unchanged, so an index is valid in both strings.
 */
export function foldText(text: string): string {
  return text
    .replace(/[\u00c0-\u1fff\ua720-\ua7ff]/g, foldCodeUnit)
    .replace(/\n/g, ' ')
    .toLowerCase();
}
