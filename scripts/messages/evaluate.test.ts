import { spawnSync } from 'node:child_process';
import { mkdtempSync, rmSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { GENUINE_TEXT, PARCEL_SCAM, UNCLEAR_TEXT } from '../../test/fixtures/messageCheck';

const directory = mkdtempSync(path.join(tmpdir(), 'evaluate-'));
afterAll(() => rmSync(directory, { recursive: true }));

function evaluateRows(rows: object[], ...flags: string[]) {
  const filePath = path.join(directory, 'rows.jsonl');
  writeFileSync(filePath, rows.map((row) => `${JSON.stringify(row)}\n`).join(''));
  const scriptPath = path.join(__dirname, 'evaluate.ts');
  return spawnSync(process.execPath, ['--import', 'tsx', scriptPath, filePath, ...flags], {
    encoding: 'utf8',
  });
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
