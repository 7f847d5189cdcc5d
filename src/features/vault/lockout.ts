import * as z from 'zod/mini';

export const MAX_FAILURE_COUNT = 5;
export const LOCKOUT_SECONDS = 60;

export const attemptsSchema = z.object({
  /** Consecutive failures since the last success or lockout. */
  failureCount: z.number(),
  /** Start of the last lockout, in milliseconds since the epoch. */
  lockedAt: z.nullable(z.number()),
});
export type Attempts = z.infer<typeof attemptsSchema>;

export const NO_ATTEMPTS: Attempts = { failureCount: 0, lockedAt: null };

export function addFailure(attempts: Attempts, now: Date): Attempts {
  const failureCount = attempts.failureCount + 1;
  return failureCount < MAX_FAILURE_COUNT
    ? { failureCount, lockedAt: null }
    : { failureCount: 0, lockedAt: now.getTime() };
}

/**
 * Returns the whole seconds of lockout that remain at `now`, or 0.
 * A lockout that starts after `now` has ended: a corrected clock must not extend it by hours.
 */
export function getLockoutSeconds({ lockedAt }: Attempts, now: Date): number {
  if (lockedAt === null || lockedAt > now.getTime()) {
    return 0;
  }
  return Math.max(0, Math.ceil(LOCKOUT_SECONDS - (now.getTime() - lockedAt) / 1000));
}
