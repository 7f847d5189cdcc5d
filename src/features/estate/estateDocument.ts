import {
  ESTATE_DOCUMENT_TEXT,
  NOT_A_WILL,
  SERVICE_KIND_NAMES,
  WISH_NAMES,
} from '../../content/tools/estate';
import { formatLongDate, toCalendarDate } from '../../format/calendarDate';
import { buildPrintDocument, escapeHtml } from '../../format/html';
import type { EstateEntry, TrustedContact } from './collections';
import { getContactEntries, groupEntriesByKind } from './estateList';

/** Builds the PDF for `contact`, from those of `entries` that are shared with them. */
export function buildEstateDocument(
  contact: TrustedContact,
  entries: readonly EstateEntry[],
  now: Date,
) {
  const { title, guidance } = ESTATE_DOCUMENT_TEXT;
  const byline = `From ${contact.ownerName}, for ${contact.name} · ${formatLongDate(toCalendarDate(now))}`;
  const sections = groupEntriesByKind(getContactEntries(entries, contact.id)).map(
    (group) =>
      `<h2>${escapeHtml(SERVICE_KIND_NAMES[group.kind])}</h2>${group.entries.map(buildEntryTable).join('')}`,
  );
  const body = [
    `<h1>${title}</h1>`,
    `<p class="note">${escapeHtml(byline)}</p>`,
    contact.message && `<p>${escapeHtml(contact.message)}</p>`,
    `<p><strong>${NOT_A_WILL.title}.</strong> ${NOT_A_WILL.message}</p>`,
    `<p>${guidance}</p>`,
    ...sections,
  ];
  return {
    fileName: `${title} for ${contact.name}.pdf`,
    html: buildPrintDocument(title, body.join('')),
  };
}

function buildEntryTable(entry: EstateEntry): string {
  const fields = [
    { name: ESTATE_DOCUMENT_TEXT.username, value: entry.username },
    { name: ESTATE_DOCUMENT_TEXT.wish, value: WISH_NAMES[entry.wish] },
    { name: ESTATE_DOCUMENT_TEXT.notes, value: entry.notes },
  ];
  const rows = fields
    .filter(({ value }) => value !== '')
    .map(
      ({ name, value }) =>
        `<tr><td class="note" width="30%">${name}</td><td>${escapeHtml(value)}</td></tr>`,
    );
  const heading = `<tr><th colspan="2">${escapeHtml(entry.service)}</th></tr>`;
  return `<table style="break-inside: avoid">${heading}${rows.join('')}</table>`;
}
