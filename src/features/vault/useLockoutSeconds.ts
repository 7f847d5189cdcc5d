import { useEffect, useReducer } from 'react';
import { useServices } from '../../platform/ServicesContext';
import type { AuthenticationOutcome } from './authentication';
import { getLockoutSeconds } from './lockout';

/** Returns the seconds that remain of the lockout in `outcome`, and renders again each second. */
export function useLockoutSeconds(outcome: AuthenticationOutcome | undefined): number {
  const { clock } = useServices();
  const [, countTick] = useReducer((tickCount: number) => tickCount + 1, 0);
  const seconds =
    outcome?.status === 'lockedOut' ? getLockoutSeconds(outcome.attempts, clock.getNow()) : 0;
  const isRunning = seconds > 0;

  useEffect(() => {
    const timer = isRunning ? setInterval(countTick, 1000) : undefined;
    return () => clearInterval(timer);
  }, [isRunning]);

  return seconds;
}
