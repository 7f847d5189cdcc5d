import AsyncStorage from '@react-native-async-storage/async-storage';
import type { Services } from '../services';
import { createExpoBilling } from './billing';
import { expoDatePicker } from './datePicker';
import { expoDeviceAuthentication } from './deviceAuthentication';
import { expoDocuments } from './documents';
import { createExpoNotifications } from './notifications';
import {
  createExpoNetwork,
  expoAppState,
  expoClipboard,
  expoDevice,
  expoLinks,
  expoRandom,
  expoScreenCapture,
  expoSecureStore,
  expoSharedText,
} from './system';

export function createExpoServices(apiUrl: string): Services {
  return {
    apiUrl,
    fetch: (request, options) => fetch(request, options),
    appState: expoAppState,
    billing: createExpoBilling(),
    clipboard: expoClipboard,
    clock: { getNow: () => new Date() },
    datePicker: expoDatePicker,
    device: expoDevice,
    deviceAuthentication: expoDeviceAuthentication,
    documents: expoDocuments,
    keyValueStore: AsyncStorage,
    links: expoLinks,
    network: createExpoNetwork(),
    notifications: createExpoNotifications(),
    random: expoRandom,
    screenCapture: expoScreenCapture,
    secureStore: expoSecureStore,
    sharedText: expoSharedText,
  };
}
