/** Worst first. */
export const VERDICTS = ['risk', 'unknown', 'ok'] as const;

export type Verdict = (typeof VERDICTS)[number];
