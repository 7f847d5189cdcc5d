import Constants from 'expo-constants';
import { createExpoServices } from '../src/platform/expo/createExpoServices';
import type { Services } from '../src/platform/services';
import { withSampleKeys } from './sampleLogin';
import { createStandInBilling } from './standIns/billing';

/** The phone's real services, except for those that Expo Go lacks. */
export function createPhoneServices(apiPort: string): Services {
  // The phone loaded its bundle from the computer that also runs the API.
  const { hostname } = new URL(`http://${Constants.expoConfig?.hostUri}`);
  const services = createExpoServices(`http://${hostname}:${apiPort}`);

  return {
    ...services,
    billing: createStandInBilling(),
    notifications: {
      ...services.notifications,
      getPushToken: async () => ({ platform: services.device.os, value: 'expo-go' }),
    },
    secureStore: withSampleKeys(services),
    sharedText: { take: () => null },
  };
}
