import { spawnSync } from 'node:child_process';
import { mkdtempSync, rmSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { GENUINE_TEXT, PARCEL_SCAM, UNCLEAR_TEXT } from '../../test/fixtures/messageCheck';

const directory = mkdtempSync(path.join(tmpdir(), 'evaluate-'));
afterAll(() => rmSync(directory, { recursive: true }));

const filePath = path.join(directory, 'rows.jsonl');

function runEvaluation(content: string, commandArguments: string[]) {
  writeFileSync(filePath, content);
  const scriptPath = path.join(__dirname, 'evaluate.ts');
  return spawnSync(process.execPath, ['--import', 'tsx', scriptPath, ...commandArguments], {
    encoding: 'utf8',
  });
}

function evaluateRows(rows: object[], ...flags: string[]) {
  const content = rows.map((row) => `${JSON.stringify(row)}\n`).join('');
  return runEvaluation(content, [filePath, ...flags]);
}

test('--verdicts prints one verdict for each row', () => {
  const rows = [PARCEL_SCAM, GENUINE_TEXT, UNCLEAR_TEXT].map((text) => ({ text }));

  expect(evaluateRows(rows, '--verdicts').stdout).toBe('risk\nok\nunknown\n');
});

test('prints the rate of each verdict by group', () => {
  const rows = [PARCEL_SCAM, UNCLEAR_TEXT].map((text) => ({
    text,
    label: 'scam',
    kind: 'sms',
    group: 'delivery',
  }));

  expect(evaluateRows(rows).stdout).toMatch(/scam sms delivery +2 +50\.00% +50\.00% +0\.00%/);
});

test('fails with the line number of an invalid row', () => {
  const { status, stderr } = evaluateRows([{ text: 'Hi' }, { body: 'Hi' }], '--verdicts');

  expect(status).toBe(1);
  expect(stderr).toContain('rows.jsonl:2: invalid row');
});

test('accepts the flag before a file that has a byte order mark and CRLF line ends', () => {
  const content = `\ufeff${JSON.stringify({ text: PARCEL_SCAM })}\r\n\r\n`;

  expect(runEvaluation(content, ['--verdicts', filePath]).stdout).toBe('risk\n');
});

test('fails with the line number of a blank line between rows', () => {
  const { stderr } = runEvaluation('{"text":"a"}\n\n{"text":"b"}\n', [filePath, '--verdicts']);

  expect(stderr).toContain('rows.jsonl:2: blank line');
});
