import { VERDICTS, type Verdict } from '../../src/features/messageCheck/verdict';
import type { LabelledRow } from './readRows';
import { isBusinessText, isConversationalScam } from './segments';

export interface Outcome {
  row: LabelledRow;
  verdict: Verdict;
}

const isScam = (row: LabelledRow) => row.label === 'scam';

const MEASURES: [name: string, includesRow: (row: LabelledRow) => boolean, verdict: Verdict][] = [
  ['Scam texts and emails flagged', (row) => isScam(row) && row.kind !== 'url', 'risk'],
  ['Scams of any kind called OK', isScam, 'ok'],
  ['Genuine items flagged', (row) => !isScam(row), 'risk'],
  ['Link-less conversational scams flagged', isConversationalScam, 'risk'],
  ['Genuine business texts flagged', isBusinessText, 'risk'],
  ['Genuine texts called OK', (row) => !isScam(row) && row.kind === 'sms', 'ok'],
  ['Bare scam links flagged', (row) => isScam(row) && row.kind === 'url', 'risk'],
];
const NAME_WIDTH = 40;
const CELL_WIDTH = 9;

function countVerdicts(outcomes: Outcome[], verdict: Verdict): number {
  return outcomes.filter((outcome) => outcome.verdict === verdict).length;
}

function formatRate(outcomes: Outcome[], verdict: Verdict): string {
  const rate = countVerdicts(outcomes, verdict) / outcomes.length;
  return outcomes.length === 0 ? '-' : `${(rate * 100).toFixed(2)}%`;
}

function formatLine(name: string, cells: (string | number)[]): string {
  return name.padEnd(NAME_WIDTH) + cells.map((cell) => String(cell).padStart(CELL_WIDTH)).join('');
}

function formatMeasures(outcomes: Outcome[]): string[] {
  const lines = MEASURES.map(([name, includesRow, verdict]) => {
    const included = outcomes.filter(({ row }) => includesRow(row));
    const count = countVerdicts(included, verdict);
    return formatLine(name, [included.length, count, formatRate(included, verdict)]);
  });
  return [formatLine('Measure', ['rows', 'count', 'rate']), ...lines];
}

function formatBreakdown(outcomes: Outcome[], fields: ('label' | 'kind' | 'group')[]): string[] {
  const getKey = ({ row }: Outcome) => fields.map((field) => row[field]).join(' ');
  const lines = [...new Set(outcomes.map(getKey))].sort().map((key) => {
    const included = outcomes.filter((outcome) => getKey(outcome) === key);
    const rates = VERDICTS.map((verdict) => formatRate(included, verdict));
    return formatLine(key, [included.length, ...rates]);
  });
  return [formatLine(`By ${fields.at(-1)}`, ['rows', ...VERDICTS]), ...lines];
}

/** Formats the headline rates of `outcomes`, then their verdicts by kind and by group. */
export function formatReport(outcomes: Outcome[]): string {
  return [
    formatMeasures(outcomes),
    formatBreakdown(outcomes, ['label', 'kind']),
    formatBreakdown(outcomes, ['label', 'kind', 'group']),
  ]
    .map((lines) => lines.join('\n'))
    .join('\n\n');
}
