import { parseCheckLink } from './parseCheckLink';

test.each([
  ['hearthwatch://check?text=Pay%20%C2%A35+now', 'Pay £5 now'],
  ['hearthwatch://check?text=gov.uk&more acme.example#a', 'gov.uk&more acme.example#a'],
  ['hearthwatch://check?text=100% free', '100% free'],
  ['hearthwatch://check', ''],
  ['hearthwatch://checkup', null],
  ['hearthwatch://join?text=a', null],
])('reads %s', (url, expectedText) => {
  expect(parseCheckLink(url)).toBe(expectedText);
});
