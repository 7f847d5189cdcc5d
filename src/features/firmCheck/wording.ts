import { format } from 'date-fns/format';
import { formatLongDate, toLocalDate } from '../../format/calendarDate';
import { i18n } from '../../locales/i18n';
import type {
  Candidate,
  CheckRequest,
  CheckResult,
  Finding,
  ResultTone,
  SourceResult,
} from './types';

const t = i18n.getFixedT(null, 'firmCheck');

const SEVERITY_TONES = {
  danger: 'danger',
  caution: 'warning',
  neutral: 'neutral',
  positive: 'success',
} as const satisfies Record<Finding['severity'], ResultTone>;

const VERDICT_TONES = { risk: 'danger', ok: 'success', unknown: 'neutral' } as const;

const STANDING_TONES = {
  // A real firm's entry says nothing yet about who contacted the user, so it is not green.
  current: 'neutral',
  limited: 'warning',
  unclear: 'warning',
  ended: 'danger',
  warned: 'danger',
  clone: 'danger',
} as const satisfies Record<Candidate['standing'], ResultTone>;

const CONTACT_CODES = [
  'websiteMatch',
  'websiteMismatch',
  'emailMatch',
  'emailMismatch',
  'phoneMatch',
  'phoneMismatch',
  'contactNotGiven',
  'contactNotComparable',
] as const;

/** A finding about the source's own record, as opposed to a comparison with a given contact. */
type RecordFinding = Finding & { code: Exclude<Finding['code'], (typeof CONTACT_CODES)[number]> };

export interface Reason {
  tone: ResultTone;
  title: string;
  detail: string;
}

function isRecordFinding(finding: Finding): finding is RecordFinding {
  return !CONTACT_CODES.some((code) => code === finding.code);
}

export function hasFinding(result: CheckResult, code: Finding['code']): boolean {
  return result.findings.some((finding) => finding.code === code);
}

/** Whether a second attempt could get an answer from `source`. */
export function hasTransientFailure({ status }: SourceResult): boolean {
  return status === 'timeout' || status === 'failed';
}

/** Whether `source` was asked and gave no answer. */
export function isUnanswered(source: SourceResult): boolean {
  return hasTransientFailure(source) || source.status === 'notConfigured';
}

function capitalize(text: string): string {
  return text.charAt(0).toUpperCase() + text.slice(1);
}

function formatAge(ageDays: number): string {
  if (ageDays < 60) {
    return t('age.days', { count: ageDays });
  }
  return ageDays < 366
    ? t('age.months', { count: Math.floor(ageDays / 30) })
    : t('age.years', { count: Math.floor(ageDays / 365.25) });
}

function getInterpolationValues({ subject = '', date, ageDays = 0 }: Finding) {
  return { subject, date: date ? formatLongDate(date) : '', age: formatAge(ageDays) };
}

/** An old domain only rules out one warning sign, so it is not shown as reassuring. */
function getFindingTone({ code, severity }: Finding): ResultTone {
  return code === 'domainEstablished' ? 'neutral' : SEVERITY_TONES[severity];
}

export function describeFinding(finding: Finding): Reason {
  const values = getInterpolationValues(finding);
  return {
    tone: getFindingTone(finding),
    title: t(`finding.${finding.code}.title`, values),
    detail: t(`finding.${finding.code}.detail`, values),
  };
}

/** Returns the findings to explain, worst first. The source rows cover reassuring records. */
export function listNotableFindings({ findings, name }: CheckResult): Finding[] {
  const isDomainCheck = name === undefined;
  return findings.filter(
    (finding) => isDomainCheck || finding.severity !== 'positive' || !isRecordFinding(finding),
  );
}

function summarizeFinding(finding: RecordFinding): string {
  return finding.code === 'companyActive' && finding.date
    ? t('activeSince', { month: format(toLocalDate(finding.date), 'MMMM yyyy') })
    : capitalize(t(`finding.${finding.code}.summary`, getInterpolationValues(finding)));
}

/** Words a source's row: its failure if it has one, and otherwise its worst finding. */
export function describeSource(source: SourceResult, { findings }: CheckResult): Reason {
  const title = t(`source.${source.source}`);
  const finding = findings
    .filter(isRecordFinding)
    .find(
      ({ source: name, subject }) =>
        name === source.source && (source.domain === undefined || subject === source.domain),
    );
  const hasMismatch = findings.some(
    (other) => other.severity === 'danger' && !isRecordFinding(other),
  );
  if (finding?.code === 'firmAuthorised' && hasMismatch) {
    return { tone: 'danger', title, detail: t('authorisedWithMismatch') };
  }
  if (finding && !isUnanswered(source)) {
    return { tone: getFindingTone(finding), title, detail: summarizeFinding(finding) };
  }
  const isClear = source.source === 'warningList' && source.status === 'noMatch';
  return { tone: isClear ? 'success' : 'neutral', title, detail: t(`status.${source.status}`) };
}

function summarizeResult(result: CheckResult): string {
  if (hasFinding(result, 'warningListMatch') && result.warnings.some(({ isClone }) => isClone)) {
    return t('summary.clone');
  }
  if (result.verdict !== 'unknown') {
    return t(`summary.${result.verdict}`);
  }
  if (result.isRetryable) {
    return t('summary.retry', { count: result.sources.filter(hasTransientFailure).length });
  }
  if (hasFinding(result, 'firmNotOnRegister')) {
    return t('summary.notOnRegister');
  }
  if (result.sources.some((source) => isUnanswered(source) || source.status === 'notCovered')) {
    return t('summary.missingData');
  }
  if (hasFinding(result, 'contactNotGiven')) {
    return t('summary.noContact');
  }
  const isDomainCheck = result.name === undefined;
  return t(isDomainCheck ? 'summary.domain' : 'summary.unconfirmed');
}

export function describeVerdict(result: CheckResult): Reason {
  return {
    tone: VERDICT_TONES[result.verdict],
    title: t(`verdict.${result.verdict}`),
    detail: summarizeResult(result),
  };
}

/** Returns the firm's name, or the domain as the server read it. */
export function getCheckedName(request: CheckRequest, result: CheckResult): string {
  const checkedDomain = result.sources.find(({ domain }) => domain !== undefined)?.domain;
  return 'domain' in request ? (checkedDomain ?? request.domain) : (result.name ?? request.name);
}

export function listGivenContacts(request: CheckRequest): string[] {
  const contacts = 'domain' in request ? [] : [request.website, request.email, request.phone];
  return contacts.flatMap((contact) => contact || []);
}

/** Returns what the check history keeps: every finding, and each source that gave no answer. */
export function listHistoryReasons(result: CheckResult): Reason[] {
  return [
    ...result.sources.filter(isUnanswered).map((source) => describeSource(source, result)),
    ...result.findings.map(describeFinding),
  ];
}

export function describeStanding({ standing, status }: Candidate) {
  const label =
    standing === 'warned' || standing === 'clone'
      ? t(`search.standing.${standing}`)
      : capitalize(status) || t('search.standing.unclear');
  return { tone: STANDING_TONES[standing], label };
}

/** Returns "FCA reference 123456" or "Company 01234567", if `firm` has either number. */
export function formatFirmNumber(firm: Pick<Candidate, 'referenceNumber' | 'companyNumber'>) {
  if (firm.referenceNumber) {
    return t('referenceNumber', { number: firm.referenceNumber });
  }
  return firm.companyNumber && t('companyNumber', { number: firm.companyNumber });
}

/** Whether to recommend the register's contact details. A former firm's may have a new owner. */
export function canContactRegisteredFirm(result: CheckResult): boolean {
  const registeredWebsites = result.registeredFirm?.websites ?? [];
  return !result.findings.some(
    ({ code, subject = '' }) =>
      code === 'authorisationEnded' ||
      code === 'companyClosed' ||
      ((code === 'domainNew' || code === 'domainRecent' || code === 'domainNotRegistered') &&
        registeredWebsites.some((host) => `.${host}`.endsWith(`.${subject}`))),
  );
}
