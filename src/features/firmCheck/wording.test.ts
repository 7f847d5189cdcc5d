import {
  createCheckResult,
  FIRM_AUTHORISED,
  WEBSITE_MISMATCH,
} from '../../../test/fixtures/firmCheck';
import type { Finding, SourceResult } from './types';
import {
  canContactRegisteredFirm,
  describeFinding,
  describeSource,
  describeVerdict,
  listHistoryReasons,
} from './wording';

function createDomainFinding(overrides: Partial<Finding>): Finding {
  return { code: 'domainNew', severity: 'danger', source: 'domainRegistry', ...overrides };
}

test.each([
  [0, 'less than a day'],
  [1, '1 day'],
  [59, '59 days'],
  [95, '3 months'],
  [366, '1 year'],
  [4500, '12 years'],
])('words a domain age of %i days as "%s"', (ageDays, expected) => {
  expect(describeFinding(createDomainFinding({ ageDays })).title).toContain(`${expected} old`);
});

test('keeps placeholders and markup in a subject as text', () => {
  const { detail } = describeFinding({ ...WEBSITE_MISMATCH, subject: '{{age}} $t(x) <b>' });

  expect(detail).toContain('{{age}} $t(x) <b>');
});

test('says that a firm without a given contact may be a copy', () => {
  const findings: Finding[] = [
    { code: 'contactNotGiven', severity: 'caution', source: 'fcaRegister' },
  ];

  expect(describeVerdict(createCheckResult({ findings })).detail).toBe(
    'This firm exists, but you may be dealing with a copy.',
  );
});

test('says when not to pay a firm that is not on the register', () => {
  const result = createCheckResult({
    findings: [{ code: 'firmNotOnRegister', severity: 'caution', source: 'fcaRegister' }],
    sources: [{ source: 'domainRegistry', status: 'notCovered' }],
  });

  expect(describeVerdict(result).detail).toMatch(/investment.*don’t pay/);
});

test('says that a listed clone is not the firm whose name it uses', () => {
  const result = createCheckResult({
    verdict: 'risk',
    findings: [{ code: 'warningListMatch', severity: 'danger', source: 'warningList' }],
    warnings: [{ name: 'Acme', isClone: true, websites: [], url: 'https://www.fca.org.uk/' }],
  });

  expect(describeVerdict(result).detail).toMatch(/using a real firm’s name/);
});

test.each(['phoneMatch', 'emailMatch'] as const)('warns that a %s can be faked', (code) => {
  expect(describeFinding({ ...FIRM_AUTHORISED, code }).detail).toContain('fake');
});

test('does not show an old domain’s row as reassuring', () => {
  const findings = [createDomainFinding({ code: 'domainEstablished', severity: 'positive' })];
  const source: SourceResult = { source: 'domainRegistry', status: 'found' };

  expect(describeSource(source, createCheckResult({ findings })).tone).toBe('neutral');
});

test.each(['timeout', 'failed', 'notConfigured', 'notCovered', 'skipped'] as const)(
  'never shows a warning list with status %s as clear',
  (status) => {
    const row = describeSource({ source: 'warningList', status }, createCheckResult());

    expect(row.tone).toBe('neutral');
    expect(row.detail).not.toBe('No warning found');
  },
);

test('does not show the register as reassuring when a contact differs from it', () => {
  const result = createCheckResult({ findings: [WEBSITE_MISMATCH, FIRM_AUTHORISED] });

  expect(describeSource({ source: 'fcaRegister', status: 'found' }, result)).toMatchObject({
    tone: 'danger',
    detail: 'Authorised, but with different contact details',
  });
});

test('gives each domain’s row its own registration date', () => {
  const findings = [
    createDomainFinding({ subject: 'a.example', date: '2026-12-30' }),
    createDomainFinding({ subject: 'b.example', date: '2027-01-04' }),
  ];
  const source: SourceResult = { source: 'domainRegistry', status: 'found', domain: 'b.example' };

  expect(describeSource(source, createCheckResult({ findings })).detail).toBe(
    'Registered 4 January 2027',
  );
});

test('keeps an unanswered source among the history’s reasons', () => {
  const result = createCheckResult({ sources: [{ source: 'companiesHouse', status: 'timeout' }] });

  expect(listHistoryReasons(result)).toContainEqual({
    tone: 'neutral',
    title: 'Companies House',
    detail: 'Didn’t answer in time',
  });
});

test.each<[string, Finding, boolean]>([
  ['a copy’s new website', createDomainFinding({ subject: 'acme-uk.example' }), true],
  ['the register’s own website being new', createDomainFinding({ subject: 'acme.example' }), false],
  ['ended authorisation', { ...WEBSITE_MISMATCH, code: 'authorisationEnded' }, false],
])('decides whether to recommend the register’s contacts after %s', (_name, finding, expected) => {
  expect(canContactRegisteredFirm(createCheckResult({ findings: [finding] }))).toBe(expected);
});

test('does not recommend a registered subdomain whose domain is new', () => {
  const result = createCheckResult({
    findings: [createDomainFinding({ subject: 'acme.example' })],
  });
  const registeredFirm = result.registeredFirm && {
    ...result.registeredFirm,
    websites: ['uk.acme.example'],
  };

  expect(canContactRegisteredFirm({ ...result, registeredFirm })).toBe(false);
});
