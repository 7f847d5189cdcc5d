// Renders a sample of each letter, and a case record, to PDF with Chromium.
// Usage: tsx scripts/scamHelp/renderLetters.ts [output directory]
import { mkdirSync } from 'node:fs';
import path from 'node:path';

import {
  LETTER_KINDS,
  LETTER_TITLES,
  type LetterKind,
} from '../../src/content/scamHelp/letters/kinds';
import { buildCaseRecordHtml } from '../../src/features/scamHelp/caseRecord';
import { buildLetterBody, buildLetterHtml } from '../../src/features/scamHelp/letters';
import type { Call, CaseFile } from '../../src/features/scamHelp/records';
import {
  buildCall,
  buildCalls,
  buildCaseFile,
  COMPLETE_DETAILS,
  LETTER_CASES,
} from '../../test/fixtures/scamHelp';
import { launchBrowser } from '../../test/browser/launchBrowser';

const TODAY = '2027-01-11';

function renderLetter(kind: LetterKind, file: CaseFile, calls: Call[] = [buildCall()]): string {
  return buildLetterHtml(LETTER_TITLES[kind], buildLetterBody(kind, file, calls, TODAY));
}

function buildDocuments(): [name: string, html: string][] {
  const longFile = buildCaseFile(
    {
      ...COMPLETE_DETAILS,
      reportedOn: '2027-01-04',
      payments: [
        { paidOn: '2026-12-29', amountPence: 4_000_000 },
        { paidOn: '2027-01-04', amountPence: 5_125_050 },
      ],
      notes: `The text said <URGENT> & "act now" 😟\n\n${'The caller kept my father on the line. '.repeat(14)}`,
      vulnerability: 'yes',
      vulnerabilityNotes: 'My father is 88 and had come out of hospital that week.',
    },
    { personName: 'Alan Hughes' },
  );
  return [
    ...LETTER_KINDS.map((kind): [string, string] => [
      kind,
      renderLetter(kind, buildCaseFile({ ...COMPLETE_DETAILS, ...LETTER_CASES[kind] })),
    ]),
    ['onBehalf', renderLetter('authorisedTransfer', longFile, buildCalls(4))],
    ['blanks', renderLetter('authorisedTransfer', buildCaseFile(), [])],
    ['caseRecord', buildCaseRecordHtml(longFile, buildCalls(4), TODAY)],
  ];
}

async function writePdfs(outputDirectory: string): Promise<void> {
  mkdirSync(outputDirectory, { recursive: true });
  const browser = await launchBrowser();
  try {
    const page = await browser.newPage();
    for (const [name, html] of buildDocuments()) {
      const outputPath = path.join(outputDirectory, `${name}.pdf`);
      await page.setContent(html);
      await page.pdf({ path: outputPath, preferCSSPageSize: true });
      console.log(outputPath);
    }
  } finally {
    await browser.close();
  }
}

void writePdfs(process.argv[2] ?? 'screenshots/letters');
