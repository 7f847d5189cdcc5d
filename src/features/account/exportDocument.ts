import { GUIDES } from '../../content/checkup/guides/guides';
import { KIT_STEPS } from '../../content/checkup/identityKit';
import { QUESTIONS } from '../../content/checkup/questions';
import { EXPORT_LABELS, EXPORT_VALUE_LABELS } from '../../content/settings/exportLabels';
import { formatLongDate, formatTimestamp, isCalendarDate } from '../../format/calendarDate';
import { buildPrintDocument, escapeHtml } from '../../format/html';
import { i18n } from '../../locales/i18n';
import { formatAmount } from '../scamHelp/amount';
import type { ExportData } from './exportData';

type Names = ExportData['namesById'];

const t = i18n.getFixedT(null, 'settings', 'export.document');

const TIMESTAMP_PATTERN = /^\d{4}-\d\d-\d\dT\d\d:\d\d:[\d.]+(Z|[+-]\d\d:\d\d)$/;

/** Properties that only the app uses. */
const OMITTED_PROPERTY = /^(id|serverId|hasPassedWelcome|canCheck|excerpt|tone|topic|isSandbox)$/;

/** Properties that hold another record's id. */
const REFERENCE_PROPERTY = /^(profile|email|contact|case|incident)Ids?$/;

/** Properties whose values are identifiers such as "directDebit". Other text is the user's own. */
const IDENTIFIER_PROPERTIES = new Set([
  ...['appearance', 'region', 'role', 'state', 'status', 'reason', 'store', 'tier', 'period'],
  ...['kind', 'verdict', 'category', 'scamKind', 'choice', 'apps', 'wish', 'situations', 'method'],
  ...['authorisedBy', 'destination', 'cardType', 'vulnerability'],
  ...['completedStepIds', 'doneAdviceIds'],
]);

const CONTENT_TITLES: Record<string, ReadonlyMap<string, string>> = {
  questionId: new Map(Object.entries(QUESTIONS).map(([id, { prompt }]) => [id, prompt])),
  guideId: new Map(Object.entries(GUIDES).map(([id, { title }]) => [id, title])),
  stepId: new Map(Object.entries(KIT_STEPS).map(([id, { title }]) => [id, title])),
};

const EXPORT_STYLES = `
  main { max-width: 48em; margin: auto; padding: 12pt; }
  th { width: 42%; }
  ol { margin: 0; padding-left: 18pt; }
  .group th { border: 0; }
  .group + tr > td { padding: 0 0 0 12pt; }
`;

/** Turns an identifier into words: "lastOpenedAt" gives "Last opened at". */
function formatIdentifier(identifier: string): string {
  const words = identifier.replace(/([a-z])([A-Z])/g, '$1 $2').toLowerCase();
  return words.charAt(0).toUpperCase() + words.slice(1);
}

function renderLabel(property: string): string {
  const identifier = property.replace(/^is(?=[A-Z])|Pence$|Id(?=s?$)/g, '');
  return escapeHtml(EXPORT_LABELS[property] ?? formatIdentifier(identifier));
}

function formatScalar(property: string, value: unknown, names: Names): string {
  if (typeof value === 'boolean') {
    return t(value ? 'yes' : 'no');
  }
  if (typeof value === 'number' && property.endsWith('Pence')) {
    return formatAmount(value);
  }
  const text = String(value);
  if (REFERENCE_PROPERTY.test(property)) {
    return names.get(text) ?? '';
  }
  if (property === 'breachName') {
    return names.get(text) ?? text;
  }
  if (IDENTIFIER_PROPERTIES.has(property)) {
    return EXPORT_VALUE_LABELS[text] ?? formatIdentifier(text);
  }
  if (isCalendarDate(text)) {
    return formatLongDate(text);
  }
  if (TIMESTAMP_PATTERN.test(text)) {
    return formatTimestamp(text);
  }
  return CONTENT_TITLES[property]?.get(text) ?? text;
}

/** Returns the label and content of each property of `record` that has something to show. */
function renderProperties(record: object, names: Names) {
  return Object.entries(record)
    .filter(([property]) => !OMITTED_PROPERTY.test(property))
    .map(([property, value]) => ({
      label: renderLabel(property),
      content: renderValue(property, value, names),
    }))
    .filter(({ content }) => content !== '');
}

/** A nested table or list takes the full width, since a phone has no room for two label columns. */
function renderRow({ label, content }: { label: string; content: string }): string {
  return content.startsWith('<')
    ? `<tr class="group"><th colspan="2">${label}</th></tr><tr><td colspan="2">${content}</td></tr>`
    : `<tr><th>${label}</th><td>${content}</td></tr>`;
}

/** Returns an empty string if `value` has nothing to show. */
function renderValue(property: string, value: unknown, names: Names): string {
  if (value === null || value === undefined) {
    return '';
  }
  if (Array.isArray(value)) {
    const items = value.map((item) => renderValue(property, item, names)).filter(Boolean);
    return items.length > 1
      ? `<ol>${items.map((item) => `<li>${item}</li>`).join('')}</ol>`
      : items.join('');
  }
  if (typeof value === 'object') {
    const rows = renderProperties(value, names).map(renderRow);
    return rows.length > 0 ? `<table>${rows.join('')}</table>` : '';
  }
  return escapeHtml(formatScalar(property, value, names));
}

function renderSections(sections: object, names: Names): string {
  return renderProperties(sections, names)
    .map(({ label, content }) => `<h3>${label}</h3>${content}`)
    .join('');
}

/** Returns a web page of the user's data. */
export function buildExportDocument({ phone, server, namesById }: ExportData, now: Date): string {
  return buildPrintDocument(
    t('title'),
    `<style>${EXPORT_STYLES}</style><main><h1>${t('title')}</h1>` +
      `<p class="note">${t('note', { date: formatTimestamp(now.toISOString()) })}</p>` +
      `<h2>${t('phone')}</h2>${renderSections(phone, namesById)}` +
      `<h2>${t('server')}</h2>` +
      (server === null ? `<p>${t('signedOut')}</p>` : renderSections(server, namesById)) +
      '</main>',
  );
}
