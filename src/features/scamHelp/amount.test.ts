import fc from 'fast-check';
import { formatAmount, parseAmount } from './amount';

test.each([
  ['£1,250.50', 125_050],
  ['1250.5', 125_050],
  [' 1 250 ', 125_000],
  ['£ 1\u00a0250.50', 125_050],
  ['\u200e￡１２５０', 125_000],
  ['GBP 19.99', 1999],
  ['250 pounds', 25_000],
  ['.5', 50],
  ['1250.', 125_000],
  ['1,000,000.01', 100_000_001],
])('parses %j as %i pence', (text, pence) => {
  expect(parseAmount(text)).toEqual({ pence });
});

test.each([
  ['', 'empty'],
  ['1.250', 'ambiguous'],
  ['12,50', 'ambiguous'],
  ['1.250,50', 'ambiguous'],
  ['12 50', 'ambiguous'],
  ['0,250', 'ambiguous'],
  ['1,250 000', 'ambiguous'],
  ['€40', 'foreignCurrency'],
  ['-£45.00', 'negative'],
  ['0.00', 'zero'],
  ['9'.repeat(30), 'tooLarge'],
  ['2k', 'notNumber'],
  ['1e3', 'notNumber'],
  ['£', 'notNumber'],
])('rejects %j as %s', (text, error) => {
  expect(parseAmount(text)).toEqual({ error });
});

test('formats pence with thousands separators and two decimals', () => {
  expect(formatAmount(123_456_705)).toBe('£1,234,567.05');
});

test('parses every formatted amount back to the same pence', () => {
  fc.assert(
    fc.property(fc.integer({ min: 1, max: 10_000_000_000 }), (pence) => {
      expect(parseAmount(formatAmount(pence))).toEqual({ pence });
    }),
    { seed: 1 },
  );
});
