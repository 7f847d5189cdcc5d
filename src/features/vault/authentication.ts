import { parseJson } from '../../crypto/parseJson';
import type { SecureStore } from '../../platform/secureStore';
import type { Services } from '../../platform/services';
import {
  addFailure,
  attemptsSchema,
  getLockoutSeconds,
  MAX_FAILURE_COUNT,
  NO_ATTEMPTS,
  type Attempts,
} from './lockout';

export type AuthenticationOutcome =
  | { status: 'success' | 'cancelled' | 'noScreenLock' }
  | { status: 'failed'; remainingAttemptCount: number }
  | { status: 'lockedOut'; attempts: Attempts };

type AuthenticationServices = Pick<Services, 'clock' | 'deviceAuthentication' | 'secureStore'>;

/**
 * Prompts for device authentication, unless a lockout is running. The vault and the backup share
 * one failure count, which is stored so that a restart does not reset it.
 */
export async function authenticateOwner(
  { clock, deviceAuthentication, secureStore }: AuthenticationServices,
  promptMessage: string,
): Promise<AuthenticationOutcome> {
  const previousAttempts = await readAttempts(secureStore);
  if (getLockoutSeconds(previousAttempts, clock.getNow()) > 0) {
    return { status: 'lockedOut', attempts: previousAttempts };
  }

  const result = await deviceAuthentication.authenticate(promptMessage);
  if (result === 'success' && previousAttempts.failureCount > 0) {
    await secureStore.deleteItem('vaultLockout');
  }
  if (result !== 'failed') {
    return { status: result };
  }

  const attempts = addFailure(previousAttempts, clock.getNow());
  await secureStore.setItem('vaultLockout', JSON.stringify(attempts));
  return attempts.lockedAt === null
    ? { status: 'failed', remainingAttemptCount: MAX_FAILURE_COUNT - attempts.failureCount }
    : { status: 'lockedOut', attempts };
}

async function readAttempts(secureStore: SecureStore): Promise<Attempts> {
  const json = await secureStore.getItem('vaultLockout');
  return (json === null ? null : parseJson(json, attemptsSchema)) ?? NO_ATTEMPTS;
}
