import { emailAddressSchema, extractCode } from './forms';

test.each([
  ['  Sam@Example.COM ', 'sam@example.com'],
  ['\u200Bsam@example.com\u00A0', 'sam@example.com'],
  ['sam.jones+shop@example.co.uk', 'sam.jones+shop@example.co.uk'],
])('normalises the address %j', (text, expectedAddress) => {
  expect(emailAddressSchema.parse(text)).toBe(expectedAddress);
});

test.each([
  '',
  'sam',
  'sam@example',
  'sam@example..com',
  'Sam <sam@example.com>',
  'a b@example.com',
])('refuses the address %j', (text) => {
  expect(emailAddressSchema.safeParse(text).success).toBe(false);
});

test.each([
  '481902',
  '481 902',
  ' 481-902\n',
  'It lasts 10 minutes. Your code is 481902.',
  '4 8 1 9 0 2',
])('reads the code in %j', (text) => {
  expect(extractCode(text)).toBe('481902');
});
