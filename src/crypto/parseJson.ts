import type * as z from 'zod/mini';

/** Returns null if `text` is not JSON that matches `schema`. */
export function parseJson<Value>(text: string, schema: z.ZodMiniType<Value>): Value | null {
  try {
    return schema.parse(JSON.parse(text));
  } catch {
    return null;
  }
}
