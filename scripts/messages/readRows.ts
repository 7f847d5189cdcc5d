import { readFileSync } from 'node:fs';
import path from 'node:path';
import * as z from 'zod/mini';

export const textRowSchema = z.object({ text: z.string() });

export const labelledRowSchema = z.object({
  text: z.string(),
  label: z.enum(['scam', 'legitimate']),
  kind: z.enum(['sms', 'email', 'url']),
  group: z._default(z.string(), 'general'),
  source: z.optional(z.string()),
  /** Rows with the same template are never split between training and test folds. */
  template: z.optional(z.string()),
});

export type LabelledRow = z.infer<typeof labelledRowSchema>;

const EXAMPLES_DIRECTORY = path.join(__dirname, 'examples');

/** Reads the JSON Lines file at `filePath`. Errors name the line that fails `schema`. */
export function readRows<Row>(filePath: string, schema: z.ZodMiniType<Row>): Row[] {
  const lines = readFileSync(filePath, 'utf8')
    .replace(/^\ufeff/, '')
    .trimEnd()
    .split('\n');
  return lines.map((line, index) => {
    // Skipping the line would shift each later verdict onto the wrong row.
    if (line.trim() === '') {
      throw new Error(`${filePath}:${index + 1}: blank line, expected a JSON object`);
    }
    try {
      return schema.parse(JSON.parse(line));
    } catch (error) {
      const detail = error instanceof z.core.$ZodError ? z.prettifyError(error) : String(error);
      throw new Error(`${filePath}:${index + 1}: invalid row: ${detail}`);
    }
  });
}

export function readExamples(name: 'scams' | 'genuine' | 'holdout'): LabelledRow[] {
  return readRows(path.join(EXAMPLES_DIRECTORY, `${name}.jsonl`), labelledRowSchema);
}
