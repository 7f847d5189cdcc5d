import { formatLongDate, formatTimestamp, isCalendarDate } from '../../format/calendarDate';
import { buildPrintDocument, escapeHtml } from '../../format/html';
import { i18n } from '../../locales/i18n';
import type { LocalDatabase } from '../../storage/LocalDatabase';

const t = i18n.getFixedT(null, 'settings', 'export.document');

const TIMESTAMP_PATTERN = /^\d{4}-\d\d-\d\dT\d\d:\d\d:[\d.]+(Z|[+-]\d\d:\d\d)$/;

/** Turns a property name into a label: "lastOpenedAt" gives "Last opened at". */
function formatLabel(name: string): string {
  const words = name.replace(/([a-z])([A-Z])/g, '$1 $2').toLowerCase();
  return escapeHtml(words.charAt(0).toUpperCase() + words.slice(1));
}

function formatScalar(value: unknown): string {
  if (typeof value === 'boolean') {
    return t(value ? 'yes' : 'no');
  }
  const text = String(value ?? t('none'));
  if (isCalendarDate(text)) {
    return formatLongDate(text);
  }
  return TIMESTAMP_PATTERN.test(text) ? formatTimestamp(text) : text;
}

function renderValue(value: unknown): string {
  if (Array.isArray(value)) {
    const items = value.map((item) => `<li>${renderValue(item)}</li>`);
    return items.length > 0 ? `<ol>${items.join('')}</ol>` : t('none');
  }
  if (typeof value === 'object' && value !== null) {
    const rows = Object.entries(value).map(
      ([name, field]) => `<tr><th>${formatLabel(name)}</th><td>${renderValue(field)}</td></tr>`,
    );
    return `<table>${rows.join('')}</table>`;
  }
  return escapeHtml(formatScalar(value));
}

function renderSections(data: object): string {
  return Object.entries(data)
    .map(([name, value]) => `<h3>${formatLabel(name)}</h3>${renderValue(value)}`)
    .join('');
}

/** Returns the phone's records by collection name, without secrets, caches or empty collections. */
export function readExportableRecords(database: LocalDatabase): Record<string, unknown[]> {
  return Object.fromEntries(
    database.collections
      .filter((collection) => !collection.isDeviceOnly && !collection.isSecret)
      .map((collection) => [collection.name, database.getAll(collection)] as const)
      .filter(([, records]) => records.length > 0),
  );
}

/** Returns a web page of everything in `phoneData` and `serverData`, which is null if signed out. */
export function buildExportDocument(
  phoneData: object,
  serverData: object | null,
  now: Date,
): string {
  return buildPrintDocument(
    t('title'),
    `<h1>${t('title')}</h1>` +
      `<p class="note">${t('note', { date: formatTimestamp(now.toISOString()) })}</p>` +
      `<h2>${t('phone')}</h2>${renderSections(phoneData)}` +
      `<h2>${t('server')}</h2>` +
      (serverData === null ? `<p>${t('signedOut')}</p>` : renderSections(serverData)),
  );
}
