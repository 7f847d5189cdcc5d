import { CASE_RECORD_LABELS as LABELS, METHOD_LABELS } from '../../content/scamHelp/labels';
import { formatLongDate, type CalendarDate } from '../../format/calendarDate';
import { buildPrintDocument, escapeHtml } from '../../format/html';
import { formatAmount } from './amount';
import { getAmountPence, getRefundedPence, hasLoss } from './caseFacts';
import type { Call, CaseFile } from './records';
import { listQuestions } from './rights';
import { buildTimeline, formatEventTime } from './timeline';

type Row = readonly [label: string, value: string];

function renderSection(heading: string, contentHtml: string): string {
  return contentHtml && `<h2>${escapeHtml(heading)}</h2>${contentHtml}`;
}

function renderText(text: string): string {
  return text && `<p>${escapeHtml(text)}</p>`;
}

/** Rows without a value are left out. */
function renderTable(rows: readonly Row[]): string {
  const rowsHtml = rows
    .filter(([, value]) => value !== '')
    .map(([label, value]) => `<tr><th>${escapeHtml(label)}</th><td>${escapeHtml(value)}</td></tr>`)
    .join('');
  return rowsHtml && `<table>${rowsHtml}</table>`;
}

function listSummaryRows({ scamCase, personName }: CaseFile): Row[] {
  const refundedPence = getRefundedPence(scamCase);
  const authorisedBy = listQuestions(scamCase).includes('authorisedBy') && scamCase.authorisedBy;
  return [
    [LABELS.customer, personName || scamCase.writerName],
    [LABELS.representative, personName && scamCase.writerName],
    [LABELS.address, scamCase.writerAddress],
    [LABELS.contact, scamCase.writerContact],
    [LABELS.bank, scamCase.bank],
    [LABELS.account, scamCase.accountDetails],
    [LABELS.method, hasLoss(scamCase) ? METHOD_LABELS[scamCase.method] : ''],
    [LABELS.authorisedBy, authorisedBy ? LABELS.authorisedByAnswers[authorisedBy] : ''],
    [
      LABELS.amount,
      hasLoss(scamCase) ? formatAmount(getAmountPence(scamCase)) : METHOD_LABELS.none,
    ],
    [LABELS.refunded, refundedPence > 0 ? formatAmount(refundedPence) : ''],
    [LABELS.payee, scamCase.payee],
    [LABELS.payeeAccount, scamCase.payeeAccount],
    [LABELS.bankReference, scamCase.bankReference],
    [LABELS.policeReference, scamCase.policeReference],
  ];
}

/** Builds the printable record of a case, for the bank or the ombudsman. */
export function buildCaseRecordHtml(
  file: CaseFile,
  calls: readonly Call[],
  today: CalendarDate,
): string {
  const { notes, vulnerability, vulnerabilityNotes } = file.scamCase;
  const timelineRows = buildTimeline(file, calls).map((event): Row => [
    formatEventTime(event),
    `${event.title}\n${event.detail}`.trimEnd(),
  ]);
  return buildPrintDocument(
    LABELS.title,
    [
      `<h1>${LABELS.title}</h1><p class="note">${LABELS.prepared(formatLongDate(today))}</p>`,
      renderSection(LABELS.summary, renderTable(listSummaryRows(file))),
      renderSection(LABELS.notes, renderText(notes)),
      renderSection(
        LABELS.circumstances,
        renderText(vulnerability === 'yes' ? vulnerabilityNotes : ''),
      ),
      renderSection(LABELS.timeline, renderTable(timelineRows)),
    ].join(''),
  );
}
