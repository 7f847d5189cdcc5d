import fc from 'fast-check';
import { findAddresses, findEmbeddedHost } from './findAddresses';

const PROPERTY_OPTIONS = { seed: 1, numRuns: 300 };

function findLinkHosts(text: string): string[] {
  return findAddresses(text)
    .filter((address) => address.kind === 'link')
    .map((link) => link.host.name);
}

test.each([
  ['Pay now:https://acme.top/pay.', 'acme.top'],
  ['Pay now.http://acme.top', 'acme.top'],
  ['Go to acme.com.Thanks', 'acme.com'],
  ['Please visit acme.help now', 'acme.help'],
  ['See gov.uk/vehicle-tax', 'gov.uk'],
  ['Open royalmail.com@acme.top', 'acme.top'],
  ['Open 192.0.2.7/login', '192.0.2.7'],
  ['Open http://3221225991/', '3221225991'],
  ['Open http://[2001:db8::1]/a', '[2001:db8::1]'],
  ['Open secure---login.acme.io', 'secure---login.acme.io'],
])('finds the link in "%s"', (text, expectedHost) => {
  expect(findLinkHosts(text)).toEqual([expectedHost]);
});

test.each([
  'All done.call me later',
  'It costs 1.45 at 5.30.pm',
  'Version 1.2.3.4 is out',
  'Write to jo.green@acme.com',
  'e.g. this, i.e. that',
])('finds no link in "%s"', (text) => {
  expect(findLinkHosts(text)).toEqual([]);
});

test('excludes trailing punctuation from the span', () => {
  expect(findAddresses('(see acme.com/a).')).toMatchObject([{ start: 5, end: 15, path: '/a' }]);
});

test('finds the destination of a redirect link', () => {
  const [link] = findAddresses('https://google.com/url?q=https%3A%2F%2Facme.top%2Fa');

  expect(findEmbeddedHost(link!)?.name).toBe('acme.top');
});

test('agrees with the URL standard on the host of any web URL', () => {
  const webUrl = fc.webUrl({ authoritySettings: { withUserInfo: true, withPort: true } });
  fc.assert(
    fc.property(webUrl, (url) => {
      expect(findLinkHosts(`Visit ${url} today`)).toEqual([new URL(url).hostname]);
    }),
    PROPERTY_OPTIONS,
  );
});

test('returns ordered, non-overlapping spans for any text', () => {
  const fragment = fc.constantFrom(...'http:// a . com @ / - xn-- é %2e [ ] 1 :'.split(' '), ' ');
  fc.assert(
    fc.property(fc.string({ unit: fragment, maxLength: 40, size: 'max' }), (text) => {
      const bounds = findAddresses(text).flatMap(({ start, end }) => [start, end]);
      const allBounds = [0, ...bounds, text.length];

      expect(allBounds).toEqual([...allBounds].sort((left, right) => left - right));
    }),
    PROPERTY_OPTIONS,
  );
});
