import { checkMessage, MAX_MESSAGE_LENGTH } from '../../src/features/messageCheck/checkMessage';
import type { Verdict } from '../../src/features/messageCheck/verdict';
import { formatReport } from './formatReport';
import { labelledRowSchema, readRows, textRowSchema } from './readRows';
import { runCommand } from './runCommand';

/** The app refuses a text over the limit, so such a row counts as undecided. */
function getVerdict(text: string): Verdict {
  return text.length > MAX_MESSAGE_LENGTH ? 'unknown' : checkMessage(text).verdict;
}

runCommand('verdicts', (filePath, printsVerdicts) => {
  if (printsVerdicts) {
    return readRows(filePath, textRowSchema)
      .map(({ text }) => getVerdict(text))
      .join('\n');
  }
  const rows = readRows(filePath, labelledRowSchema);
  return formatReport(rows.map((row) => ({ row, verdict: getVerdict(row.text) })));
});
