import { buildExportDocument } from './exportDocument';

function renderCase(scamCase: object): string {
  const namesById = new Map([['own', 'Pat']]);
  const data = { phone: { scamCases: [scamCase] }, server: null, namesById };
  return buildExportDocument(data, new Date(2027, 0, 11, 9));
}

test.each([
  [{ notes: '<script>' }, 'Notes', '&lt;script&gt;'],
  [{ payee: 'eBay' }, 'Payee', 'eBay'],
  [{ reportedOn: '2027-01-04' }, 'Reported on', '4 January 2027'],
  [{ amountPence: 245_000 }, 'Amount', '£2,450.00'],
  [{ method: 'directDebit' }, 'Method', 'Direct debit'],
  [{ isAdult: true }, 'Adult', 'Yes'],
  [{ profileId: 'own' }, 'Profile', 'Pat'],
  [{ questionId: 'emailPassword' }, 'Question', 'Does your email have a password'],
])('prints %j as "%s: %s"', (scamCase, label, text) => {
  expect(renderCase(scamCase)).toContain(`<th>${label}</th><td>${text}`);
});

test('leaves out ids and empty properties', () => {
  expect(renderCase({ id: 'case-1', notes: '', replies: [], cardType: null })).not.toContain(
    '<tr>',
  );
});

test('says that vault secrets are left out', () => {
  expect(renderCase({})).toContain('vault’s secrets');
});
