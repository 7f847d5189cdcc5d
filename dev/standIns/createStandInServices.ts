import type { Device, Services } from '../../src/platform/services';
import { createStandInBilling } from './billing';
import { standInDatePicker } from './datePicker';
import { StandInDocuments } from './documents';
import { StandInNotifications } from './notifications';
import { StandInKeyValueStore, StandInSecureStore } from './storage';
import {
  StandInAppState,
  StandInClipboard,
  StandInClock,
  StandInDeviceAuthentication,
  StandInLinks,
  StandInNetwork,
  StandInScreenCapture,
  StandInSharedText,
} from './system';

export interface RecordedRequest {
  method: string;
  url: string;
  body: string;
}

const DEVICES: Record<Device['os'], Device> = {
  ios: { os: 'ios', osVersion: '26.2', appVersion: '1.0.0' },
  android: { os: 'android', osVersion: '16', appVersion: '1.0.0' },
};

/** Returns an in-memory phone that the browser preview and the tests can inspect and steer. */
export function createStandInServices(apiUrl: string, os: Device['os'] = 'ios') {
  const network = new StandInNetwork();
  const requests: RecordedRequest[] = [];

  const services = {
    apiUrl,
    async fetch(request: Request, options: { signal: AbortSignal }) {
      if (!network.isConnected) {
        throw new TypeError('Network request failed');
      }
      const body = await request.clone().text();
      requests.push({ method: request.method, url: request.url, body });
      return fetch(request, options);
    },
    appState: new StandInAppState(),
    billing: createStandInBilling(),
    clipboard: new StandInClipboard(),
    clock: new StandInClock(),
    datePicker: standInDatePicker,
    device: DEVICES[os],
    deviceAuthentication: new StandInDeviceAuthentication(),
    documents: new StandInDocuments(),
    keyValueStore: new StandInKeyValueStore(),
    links: new StandInLinks(),
    network,
    notifications: new StandInNotifications(),
    random: { fillRandomBytes: (bytes: Uint8Array) => void crypto.getRandomValues(bytes) },
    screenCapture: new StandInScreenCapture(),
    secureStore: new StandInSecureStore(),
    sharedText: new StandInSharedText(),
  } satisfies Services;

  return { ...services, requests };
}

export type StandInServices = ReturnType<typeof createStandInServices>;
