import {
  authenticateAsync,
  getEnrolledLevelAsync,
  SecurityLevel,
  type LocalAuthenticationError,
} from 'expo-local-authentication';
import type { DeviceAuthentication } from '../services';

const CANCELLATION_ERRORS: LocalAuthenticationError[] = [
  'user_cancel',
  'app_cancel',
  'system_cancel',
  'user_fallback',
  'timeout',
];

// isEnrolledAsync is false on a phone that has a passcode and no biometrics.
async function hasScreenLock(): Promise<boolean> {
  return (await getEnrolledLevelAsync()) !== SecurityLevel.NONE;
}

export const expoDeviceAuthentication: DeviceAuthentication = {
  hasScreenLock,

  async authenticate(promptMessage) {
    if (!(await hasScreenLock())) {
      return 'noScreenLock';
    }
    const result = await authenticateAsync({ promptMessage });
    if (result.success) {
      return 'success';
    }
    return CANCELLATION_ERRORS.includes(result.error) ? 'cancelled' : 'failed';
  },
};
