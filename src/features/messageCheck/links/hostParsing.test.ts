import { normalizeText } from '../text/normalizeText';
import { findAddresses } from './findAddresses';

function findHost(input) {
  return findAddresses(normalizeText(input).text)[0]?.host;
}

function findRegistrableDomain(input) {
  return findHost(input)?.registrableDomain ?? null;
}

test.each([
  ['a bare domain', 'acme.co.uk', 'acme.co.uk'],
  ['a rare ending', 'acme.qpon', 'acme.qpon'],
  ['an ending that is a word', ' acme.love ', 'acme.love'],
  ['upper case', 'HTTPS://WWW.ACME.CO.UK/Login', 'acme.co.uk'],
  ['a defanged link', 'hxxps[:]//login[.]acme(dot)com', 'acme.com'],
  ['zero-width characters', 'ac\u200bme.c\u00adom', 'acme.com'],
  ['full-width characters', 'ａｃｍｅ。ｃｏｍ', 'acme.com'],
  ['a Cyrillic letter', 'pаypal.com', 'xn--pypal-4ve.com'],
  ['user info', 'https://barclays.co.uk@acme.top/x', 'acme.top'],
  ['a backslash before @', 'https://acme.top\\@barclays.co.uk', 'acme.top'],
  ['a percent-encoded host', 'https://barclays.co.uk%2eacme.top', 'acme.top'],
  ['a port and a trailing dot', 'http://acme.com.:8080/', 'acme.com'],
  ['an email address', 'Jo Green <jo.green@mail.acme.com>', 'acme.com'],
  ['a wrapped link', 'https://acme-\r\ncapital.com', 'acme-capital.com'],
  ['a sentence', 'Their site (acme.com), apparently.', 'acme.com'],
  ['a hosted site', 'acme.pages.dev', 'pages.dev'],
])('finds the domain in %s', (_, input, expectedDomain) => {
  expect(findRegistrableDomain(input)).toBe(expectedDomain);
});

test.each(['', 'Acme Capital', 'acme', 'co.uk', 'http://192.0.2.1/login', 'acme.notanending'])(
  'returns null for "%s"',
  (input) => {
    expect(findRegistrableDomain(input)).toBeNull();
  },
);

test('distinguishes a hosted site from its hosting service', () => {
  expect(findHost('https://a.acme.pages.dev')).toMatchObject({
    site: 'acme.pages.dev',
    isHostedSite: true,
  });
});
