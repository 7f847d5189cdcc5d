import type { Schemas } from '../../../src/api/types';
import { getAdvice, getHeadlineAdvice } from '../../../src/features/breaches/advice';
import { getDataCategory, sortDataClasses } from '../../../src/features/breaches/dataClasses';
import { createBreach } from '../../fixtures/breaches';

function getAdviceIds(overrides: Partial<Schemas['Breach']>): string[] {
  return getAdvice(createBreach(overrides)).map(({ id }) => id);
}

test('passwords come first, starting with the email password', () => {
  expect(getAdviceIds({ dataClasses: ['Credit cards', 'Passwords'] })).toEqual([
    'emailPassword',
    'sitePassword',
    'twoStep',
    'paymentCard',
    'followUpScams',
  ]);
});

test('other data is advised on worst first', () => {
  expect(getAdviceIds({ dataClasses: ['Purchases', 'Phone numbers', 'Passport numbers'] })).toEqual(
    ['identityDocument', 'phoneNumber', 'customerHistory', 'followUpScams'],
  );
});

test('two data classes of one category give one step', () => {
  expect(getAdviceIds({ dataClasses: ['Credit cards', 'Credit card CVV'] })).toEqual([
    'paymentCard',
    'followUpScams',
  ]);
});

test('an unknown data class still gives advice', () => {
  expect(getAdviceIds({ dataClasses: ['Favourite biscuits'] })).toEqual(['followUpScams']);
});

test.each([
  { isSpamList: true },
  { isStealerLog: true },
  { isMalware: true },
  { isFabricated: true },
  { domain: undefined },
])('a breach with %o has no site password to change', (flags) => {
  expect(getAdviceIds(flags)).not.toContain('sitePassword');
});

test('a stealer log advises cleaning the device before changing its passwords', () => {
  expect(getAdviceIds({ isStealerLog: true }).slice(0, 3)).toEqual([
    'emailPasswordAfterMalware',
    'infectedDevice',
    'savedPasswords',
  ]);
});

test('the headline names the site exactly as it is titled', () => {
  expect(getHeadlineAdvice(createBreach({ title: 'Ca$$h & Co' }))?.title).toBe(
    'Change your Ca$$h & Co password',
  );
});

test.each([
  ['Historical passwords', 'password'],
  ['Password hints', 'accountRecovery'],
  ['Partial credit card data', 'financial'],
  ['Email addresses', 'other'],
  ['Physical addresses', 'personalDetails'],
  ['Archived orders', 'other'],
])('%s is in the category %s', (dataClass, expectedCategory) => {
  expect(getDataCategory(dataClass)).toBe(expectedCategory);
});

test('data classes sort worst first', () => {
  expect(sortDataClasses(['Names', 'Phone numbers', 'Passwords'])).toEqual([
    'Passwords',
    'Phone numbers',
    'Names',
  ]);
});
