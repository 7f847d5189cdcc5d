import { base32crockford } from '@scure/base';
import { generateCode, normalizeCode } from '../../crypto/base32Code';
import type { FillRandomBytes } from '../../crypto/random';
import { deriveKey } from '../../crypto/secretbox';

/** 26 base32 characters hold 130 bits. */
const SECRET_LENGTH = 26;
const CHECKSUM_LENGTH = 2;
export const RECOVERY_KEY_LENGTH = SECRET_LENGTH + CHECKSUM_LENGTH;

export type RecoveryKeyProblem = 'invalidCharacter' | 'tooShort' | 'tooLong' | 'checksumMismatch';

export function generateRecoveryKey(fillRandomBytes: FillRandomBytes): string {
  const secret = generateCode(SECRET_LENGTH, fillRandomBytes);
  return secret + computeChecksum(secret);
}

/** Reads a typed key. The checksum tells a typing mistake from the key of another backup. */
export function parseRecoveryKey(
  text: string,
): { recoveryKey: string } | { problem: RecoveryKeyProblem } {
  const code = normalizeCode(text);
  if (code === null) {
    return { problem: 'invalidCharacter' };
  }
  if (code.length !== RECOVERY_KEY_LENGTH) {
    return { problem: code.length < RECOVERY_KEY_LENGTH ? 'tooShort' : 'tooLong' };
  }
  return code.endsWith(computeChecksum(code.slice(0, SECRET_LENGTH)))
    ? { recoveryKey: code }
    : { problem: 'checksumMismatch' };
}

function computeChecksum(secret: string): string {
  const digest = deriveKey('hearthwatch recovery key checksum', secret);
  return base32crockford.encode(digest).slice(0, CHECKSUM_LENGTH);
}
