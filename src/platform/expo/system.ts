import NetInfo from '@react-native-community/netinfo';
import { getStringAsync, setStringAsync } from 'expo-clipboard';
import Constants from 'expo-constants';
import { getRandomValues } from 'expo-crypto';
import { osVersion } from 'expo-device';
import * as Linking from 'expo-linking';
import { allowScreenCaptureAsync, preventScreenCaptureAsync } from 'expo-screen-capture';
import * as ExpoSecureStore from 'expo-secure-store';
import { clearSharedPayloads, getSharedPayloads } from 'expo-sharing';
import { openBrowserAsync } from 'expo-web-browser';
import { AppState as NativeAppState, Platform, type AppStateStatus } from 'react-native';
import type { SecureStore } from '../secureStore';
import type {
  AppState,
  AppStatus,
  Clipboard,
  Device,
  Links,
  Network,
  Random,
  ScreenCapture,
  SharedText,
} from '../services';

function toAppStatus(status: AppStateStatus): AppStatus {
  return status === 'active' || status === 'background' ? status : 'inactive';
}

export const expoAppState: AppState = {
  getStatus: () => toAppStatus(NativeAppState.currentState),
  subscribe(listener) {
    const subscription = NativeAppState.addEventListener('change', (status) =>
      listener(toAppStatus(status)),
    );
    return () => subscription.remove();
  },
};

export const expoClipboard: Clipboard = {
  getText: () => getStringAsync(),
  async setText(text) {
    await setStringAsync(text);
  },
};

export const expoDevice: Device = {
  os: Platform.OS === 'android' ? 'android' : 'ios',
  osVersion,
  appVersion: Constants.expoConfig?.version ?? '',
};

export const expoLinks: Links = {
  async openWebPage(url) {
    await openBrowserAsync(url);
  },
  async openUrl(url) {
    await Linking.openURL(url);
  },
  openSettings: () => Linking.openSettings(),
  getInitialUrl: () => Linking.getInitialURL(),
  subscribe(listener) {
    const subscription = Linking.addEventListener('url', ({ url }) => listener(url));
    return () => subscription.remove();
  },
};

export function createExpoNetwork(): Network {
  // By default NetInfo polls a Google URL on iOS.
  NetInfo.configure({ reachabilityShouldRun: () => false });
  return {
    subscribe: (listener) =>
      NetInfo.addEventListener(({ isConnected }) => listener(isConnected !== false)),
  };
}

export const expoRandom: Random = {
  // getRandomBytes falls back to Math.random in development; getRandomValues never does.
  fillRandomBytes(bytes) {
    getRandomValues(bytes);
  },
};

export const expoScreenCapture: ScreenCapture = {
  prevent: preventScreenCaptureAsync,
  allow: allowScreenCaptureAsync,
};

/** Keeps keys out of iCloud and computer backups, like the data that they protect. */
const KEYCHAIN_OPTIONS = { keychainAccessible: ExpoSecureStore.WHEN_UNLOCKED_THIS_DEVICE_ONLY };

export const expoSecureStore: SecureStore = {
  getItem: (key) => ExpoSecureStore.getItemAsync(key, KEYCHAIN_OPTIONS),
  setItem: (key, value) => ExpoSecureStore.setItemAsync(key, value, KEYCHAIN_OPTIONS),
  deleteItem: (key) => ExpoSecureStore.deleteItemAsync(key, KEYCHAIN_OPTIONS),
};

export const expoSharedText: SharedText = {
  // useIncomingShare and getResolvedSharedPayloadsAsync request the shared URL, a suspected scam.
  take() {
    const values = getSharedPayloads().map((payload) => payload.value);
    clearSharedPayloads();
    return values.length > 0 ? values.join('\n') : null;
  },
};
