import { buildExportDocument } from './exportDocument';

const NOW = new Date(2027, 0, 11, 9);

test('prints markup in user text as text', () => {
  const html = buildExportDocument({ cases: [{ notes: '<script>alert(1)</script>' }] }, null, NOW);

  expect(html).toContain('&lt;script&gt;alert(1)&lt;/script&gt;');
});

test('labels properties and dates in words', () => {
  const html = buildExportDocument({ cases: [{ reportedOn: '2027-01-04' }] }, null, NOW);

  expect(html).toContain('<th>Reported on</th><td>4 January 2027</td>');
});

test('says that vault secrets are left out', () => {
  expect(buildExportDocument({}, null, NOW)).toContain('vault’s secrets');
});
