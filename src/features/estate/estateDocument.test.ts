import { buildContact, buildEstateEntry } from '../../../test/fixtures/tools';
import type { EstateEntry, TrustedContact } from './collections';
import { buildEstateDocument } from './estateDocument';

function buildHtml(entries: EstateEntry[], contactOverrides?: Partial<TrustedContact>): string {
  return buildEstateDocument(buildContact(contactOverrides), entries, new Date(2027, 0, 11)).html;
}

test('names the owner, the contact and the date', () => {
  expect(buildHtml([])).toContain('From Sam, for Alex · 11 January 2027');
});

test('says that it is not a will', () => {
  expect(buildHtml([])).toContain('This is not a will');
});

test('omits entries that are shared with other contacts only', () => {
  const html = buildHtml([buildEstateEntry({ service: 'Private Bank', contactIds: ['jo'] })]);

  expect(html).not.toContain('Private Bank');
});

test('orders entries by kind, then by service', () => {
  const html = buildHtml([
    buildEstateEntry({ kind: 'money', service: 'Acorn Bank' }),
    buildEstateEntry({ service: 'Zmail' }),
    buildEstateEntry({ service: 'amail' }),
  ]);

  expect(html).toMatch(/amail.*Zmail.*Acorn Bank/);
});

test('escapes all user text', () => {
  const markup = '<img src=x>';
  const entry = buildEstateEntry({ service: markup, username: markup, notes: markup });

  expect(buildHtml([entry], { name: markup, message: markup })).not.toContain('<img');
});
