import { writeFileSync } from 'node:fs';
import path from 'node:path';
import { checkMessage } from '../../src/features/messageCheck/checkMessage';
import type { LinearModel, Models } from '../../src/features/messageCheck/model/linearModel';
import type { StoredModel } from '../../src/features/messageCheck/model/loadModels';
import { assignFold } from './assignFolds';
import { formatReport, type Outcome } from './formatReport';
import { labelledRowSchema, readExamples, readRows } from './readRows';
import { runCommand } from './runCommand';
import { parseRow, trainModels, type ParsedRow } from './trainModels';

const WEIGHTS_PATH = path.join(__dirname, '../../src/features/messageCheck/model/weights.gen.json');
const MAX_WEIGHTS_BYTES = 200_000;
const FOLD_COUNT = 5;

function encodeModel({ bias, weights }: LinearModel): StoredModel {
  const entries = [...weights];
  const groups = [...new Set(weights.values())]
    .sort((left, right) => right - left)
    .map((weight) => {
      const names = entries.filter((entry) => entry[1] === weight).map(([name]) => name);
      return { weight, names: names.sort().join('|') };
    });
  return { bias, groups };
}

function writeModels({ text, link }: Models): string {
  const json = JSON.stringify({ text: encodeModel(text), link: encodeModel(link) });
  const byteCount = Buffer.byteLength(json);
  if (byteCount > MAX_WEIGHTS_BYTES) {
    throw new Error(`weights take ${byteCount} bytes, over the limit of ${MAX_WEIGHTS_BYTES}`);
  }
  writeFileSync(WEIGHTS_PATH, `${json}\n`);
  return `Wrote ${byteCount} bytes to ${WEIGHTS_PATH}`;
}

/** Checks each row with models that were trained without its brand, template or campaign. */
function crossValidate(rows: ParsedRow[]): Outcome[] {
  const folds = rows.map(({ row, message }) => assignFold(row, message, FOLD_COUNT));
  return Array.from({ length: FOLD_COUNT }, (_, fold) => {
    const models = trainModels(rows.filter((_, index) => folds[index] !== fold));
    return rows
      .filter((_, index) => folds[index] === fold)
      .map(({ row }) => ({ row, verdict: checkMessage(row.text, models).verdict }));
  }).flat();
}

runCommand('cross-validate', (filePath, isCrossValidation) => {
  const fileRows = readRows(filePath, labelledRowSchema);
  const rows = [...fileRows, ...readExamples('scams'), ...readExamples('genuine')].map(parseRow);
  if (!isCrossValidation) {
    return writeModels(trainModels(rows));
  }
  // The project's examples paraphrase each other across templates, so they only train.
  const reportedRows = new Set(fileRows);
  return formatReport(crossValidate(rows).filter(({ row }) => reportedRows.has(row)));
});
