import { containsPassword } from './containsPassword';

test.each(['Password: Hunter2', 'the PIN is 4821', 'passcode=102938'])('detects %j', (text) => {
  expect(containsPassword(text)).toBe(true);
});

test.each([
  'The password is in the safe at number 12',
  'Password: 1Password has it',
  'Shopping 2 times a week',
])('allows %j', (text) => {
  expect(containsPassword(text)).toBe(false);
});
