import { authenticateAsync, getEnrolledLevelAsync, SecurityLevel } from 'expo-local-authentication';
import { expoDeviceAuthentication } from '../../../src/platform/expo/deviceAuthentication';

jest.mock('expo-local-authentication', () => ({
  ...jest.requireActual('expo-local-authentication'),
  authenticateAsync: jest.fn(),
  getEnrolledLevelAsync: jest.fn(),
}));

test.each([
  ['success', { success: true }],
  ['cancelled', { success: false, error: 'user_cancel' }],
  ['cancelled', { success: false, error: 'system_cancel' }],
  ['failed', { success: false, error: 'authentication_failed' }],
  ['failed', { success: false, error: 'lockout' }],
])('a passcode-only phone gives %s for %j', async (expected, result) => {
  jest.mocked(getEnrolledLevelAsync).mockResolvedValue(SecurityLevel.SECRET);
  jest.mocked(authenticateAsync).mockResolvedValue(result);

  expect(await expoDeviceAuthentication.authenticate('Unlock')).toBe(expected);
});

test('a phone without a screen lock is reported as such', async () => {
  jest.mocked(getEnrolledLevelAsync).mockResolvedValue(SecurityLevel.NONE);

  expect(await expoDeviceAuthentication.authenticate('Unlock')).toBe('noScreenLock');
});
