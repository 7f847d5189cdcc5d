import { BLANKS, type BlankId } from '../../content/scamHelp/letters/facts';
import { GROUNDS_BUILDERS } from '../../content/scamHelp/letters/grounds';
import type { LetterKind } from '../../content/scamHelp/letters/kinds';
import {
  buildBankLetter,
  buildOmbudsmanLetter,
  LETTER_HEADINGS,
  SUBJECT_PREFIX,
} from '../../content/scamHelp/letters/templates';
import { toCalendarDate, type CalendarDate } from '../../format/calendarDate';
import { buildPrintDocument, escapeHtml } from '../../format/html';
import { hasLoss, isRefunded } from './caseFacts';
import { collectLetterFacts } from './letterFacts';
import type { Call, CaseFile, Letter } from './records';
import { listBankLetterKinds } from './rights';

/** Returns the letters that fit the case now, and any that were started before it changed. */
export function listLetterKinds({ scamCase, letters }: CaseFile): LetterKind[] {
  if (!hasLoss(scamCase) || isRefunded(scamCase)) {
    return letters.map(({ kind }) => kind);
  }
  const startedKinds = letters.map(({ kind }) => kind).filter((kind) => kind !== 'ombudsman');
  return [...new Set([...listBankLetterKinds(scamCase), ...startedKinds]), 'ombudsman'];
}

export function buildLetterBody(
  kind: LetterKind,
  file: CaseFile,
  calls: readonly Call[],
  datedOn: CalendarDate,
): string {
  const facts = collectLetterFacts(file, calls, datedOn);
  if (kind === 'ombudsman') {
    const [bankLetterKind] = listBankLetterKinds(file.scamCase);
    return buildOmbudsmanLetter(facts, GROUNDS_BUILDERS[bankLetterKind](facts));
  }
  return buildBankLetter(facts, GROUNDS_BUILDERS[kind](facts));
}

export function findLetter({ letters }: CaseFile, kind: LetterKind): Letter | undefined {
  return letters.find((letter) => letter.kind === kind);
}

/** Builds the letter from the case as it is at `now`. It keeps the dates of export and sending. */
export function buildLetter(
  kind: LetterKind,
  file: CaseFile,
  calls: readonly Call[],
  now: Date,
): Letter {
  const storedLetter = findLetter(file, kind);
  const datedOn = toCalendarDate(now);
  return {
    id: `${file.scamCase.id}.${kind}`,
    caseId: file.scamCase.id,
    kind,
    datedOn,
    generatedBody: buildLetterBody(kind, file, calls, datedOn),
    editedBody: null,
    firstExportedOn: storedLetter?.firstExportedOn ?? null,
    sentOn: storedLetter?.sentOn ?? null,
  };
}

export function getLetterBody(letter: Letter): string {
  return letter.editedBody ?? letter.generatedBody;
}

/** A sent letter is a record of what was sent, so it is never outdated. */
export function isLetterOutdated(letter: Letter, file: CaseFile, calls: readonly Call[]): boolean {
  return (
    letter.sentOn === null &&
    letter.generatedBody !== buildLetterBody(letter.kind, file, calls, letter.datedOn)
  );
}

/** Returns the blanks that remain in `body`. The user's own square brackets are not blanks. */
export function listBlanks(body: string): BlankId[] {
  return (Object.keys(BLANKS) as BlankId[]).filter((blankId) => body.includes(BLANKS[blankId]));
}

const BLANK_TEXTS: readonly string[] = Object.values(BLANKS);
const HEADING_TEXTS: readonly string[] = Object.values(LETTER_HEADINGS);

export interface LetterParagraph {
  isHeading: boolean;
  spans: { text: string; isBlank: boolean }[];
}

/** Splits `body` for display. The preview and the PDF both use this, so they agree. */
export function parseLetterBody(body: string): LetterParagraph[] {
  return body
    .trimEnd()
    .split('\n\n')
    .map((text) => ({
      isHeading:
        HEADING_TEXTS.includes(text) || (text.startsWith(SUBJECT_PREFIX) && !text.includes('\n')),
      spans: text
        .split(/(\[[^[\]]*\])/)
        .map((spanText) => ({ text: spanText, isBlank: BLANK_TEXTS.includes(spanText) })),
    }));
}

/** Short paragraphs, such as an address or the signature, stay on one page. */
const MAX_UNBROKEN_LENGTH = 300;

function renderParagraph({ isHeading, spans }: LetterParagraph): string {
  const html = spans
    .map(({ text, isBlank }) => (isBlank ? `<b><u>${escapeHtml(text)}</u></b>` : escapeHtml(text)))
    .join('');
  if (isHeading) {
    return `<p style="break-after: avoid"><strong>${html}</strong></p>`;
  }
  return html.length <= MAX_UNBROKEN_LENGTH
    ? `<p style="break-inside: avoid">${html}</p>`
    : `<p>${html}</p>`;
}

export function buildLetterHtml(title: string, body: string): string {
  return buildPrintDocument(title, parseLetterBody(body).map(renderParagraph).join(''));
}
