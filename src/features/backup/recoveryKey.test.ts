import { createSeededRandom } from '../../../test/unit/seededRandom';
import { formatCode } from '../../crypto/base32Code';
import { generateRecoveryKey, parseRecoveryKey } from './recoveryKey';

const recoveryKey = generateRecoveryKey(createSeededRandom(1));

test('reads a key typed in lower case with hyphens', () => {
  expect(parseRecoveryKey(formatCode(recoveryKey).toLowerCase())).toEqual({ recoveryKey });
});

test.each([
  ['tooShort', recoveryKey.slice(1)],
  ['tooLong', `${recoveryKey}A`],
  ['invalidCharacter', `?${recoveryKey.slice(1)}`],
  ['checksumMismatch', (recoveryKey.startsWith('A') ? 'B' : 'A') + recoveryKey.slice(1)],
])('reports %s', (problem, text) => {
  expect(parseRecoveryKey(text)).toEqual({ problem });
});
