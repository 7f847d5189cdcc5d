import fc from 'fast-check';
import { foldText } from './foldText';
import { normalizeText, toSourceSpan } from './normalizeText';

const PROPERTY_OPTIONS = { seed: 1, numRuns: 300 };
const anyText = fc.oneof(fc.string({ unit: 'binary' }), fc.string({ unit: 'grapheme' }));

test.each([
  ['styled letters', '𝐏𝐚𝐲 now', 'Pay now'],
  ['curly apostrophes', 'can’t', "can't"],
  ['repeated whitespace', 'a \u00a0\tb\r\n\r\nc', 'a b\nc'],
  ['email quotation marks', '> > Pay\n> now', 'Pay\nnow'],
  ['a spaced domain', 'acme . com', 'acme.com'],
])('normalizes %s', (_, source, expectedText) => {
  expect(normalizeText(source).text).toBe(expectedText);
});

test('maps a span back to the source', () => {
  const source = 'Go\u200b  to acme[.]com now';

  const { start, end } = toSourceSpan(normalizeText(source), { start: 6, end: 14 });

  expect(source.slice(start, end)).toBe('acme[.]com');
});

test('has one ascending source index per code unit, then the source length', () => {
  fc.assert(
    fc.property(anyText, (source) => {
      const { text, sourceIndexes } = normalizeText(source);

      expect(sourceIndexes).toHaveLength(text.length + 1);
      expect(sourceIndexes).toEqual([...sourceIndexes].sort((left, right) => left - right));
      expect(sourceIndexes.at(-1)).toBe(source.length);
    }),
    PROPERTY_OPTIONS,
  );
});

test('ignores a zero-width character at any index', () => {
  fc.assert(
    fc.property(fc.string(), fc.nat(10), (source, index) => {
      const obfuscated = `${source.slice(0, index)}\u200d${source.slice(index)}`;

      expect(normalizeText(obfuscated).text).toBe(normalizeText(source).text);
    }),
    PROPERTY_OPTIONS,
  );
});

test('folds accents and look-alike letters to Latin', () => {
  expect(foldText('RОYÁL Маіl')).toBe('royal mail');
});

test('folds any text to the same length', () => {
  fc.assert(
    fc.property(anyText, (text) => foldText(text).length === text.length),
    PROPERTY_OPTIONS,
  );
});
