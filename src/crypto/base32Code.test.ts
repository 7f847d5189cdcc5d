import { createSeededRandom } from '../../test/unit/seededRandom';
import { formatCode, generateCode, normalizeCode } from './base32Code';

test('normalizes a formatted code to the generated code', () => {
  const code = generateCode(200, createSeededRandom(1));

  expect(normalizeCode(formatCode(code))).toBe(code);
});

test.each([
  ['lower case', 'ab01-cd11'],
  ['spaces and a line break', ' AB01 CD11\n'],
  ['an en dash', 'AB01\u2013CD11'],
  ['invisible characters', '\u200eAB01\u200b\u00a0CD11'],
  ['letters that resemble digits', 'ABOI-CDlL'],
  ['full-width characters', 'ＡＢ０１－ＣＤ１１'],
])('accepts %s', (_, text) => {
  expect(normalizeCode(text)).toBe('AB01CD11');
});

test.each(['ABCU', 'AB?D'])('returns null for %s, which is outside the alphabet', (text) => {
  expect(normalizeCode(text)).toBeNull();
});

test('formats a code in groups of four', () => {
  expect(formatCode('ABCDEFGHJK')).toBe('ABCD-EFGH-JK');
});
