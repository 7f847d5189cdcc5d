import {
  formatMonthlyEquivalent,
  getReplacementTiming,
  getSmallestTierFor,
  getYearlySavingPercent,
} from './products';

function createProduct(id: string, price: number, currency = 'GBP') {
  return { id, price, currency, displayPrice: String(price) };
}

describe('getYearlySavingPercent', () => {
  const monthly = createProduct('single.month', 2.99);

  test('rounds the saving down', () => {
    const products = [monthly, createProduct('single.year', 24.8)];

    expect(getYearlySavingPercent(products, 'single')).toBe(30);
  });

  test('is 0 when the yearly price is higher', () => {
    expect(getYearlySavingPercent([monthly, createProduct('single.year', 40)], 'single')).toBe(0);
  });

  test('is 0 when the store sells only one period', () => {
    expect(getYearlySavingPercent([monthly], 'single')).toBe(0);
  });
});

test('formatMonthlyEquivalent uses the currency of the storefront', () => {
  expect(formatMonthlyEquivalent(createProduct('single.year', 30, 'EUR'))).toBe('€2.50');
});

test.each([
  [0, 'single'],
  [1, 'single'],
  [2, 'household'],
  [6, 'household'],
  [7, 'extended'],
  [11, 'extended'],
])('getSmallestTierFor(%i) is %s', (personCount, expected) => {
  expect(getSmallestTierFor(personCount)).toBe(expected);
});

test.each([
  ['single', 'household', 'immediate'],
  ['household', 'household', 'atRenewal'],
  ['extended', 'household', 'atRenewal'],
] as const)('a change from %s to %s is %s', (currentTier, nextTier, expected) => {
  expect(getReplacementTiming(currentTier, nextTier)).toBe(expected);
});
