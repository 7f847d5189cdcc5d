import type { Billing } from './billing';
import type { DatePicker } from './datePicker';
import type { Documents } from './documents';
import type { Notifications } from './notifications';
import type { SecureStore } from './secureStore';

export type Unsubscribe = () => void;

export interface Clock {
  getNow(): Date;
}

export interface Random {
  /** Overwrites `bytes` with cryptographically secure random values. */
  fillRandomBytes(bytes: Uint8Array): void;
}

/** The part of AsyncStorage that the local database uses. */
export interface KeyValueStore {
  getAllKeys(): Promise<readonly string[]>;
  multiGet(keys: readonly string[]): Promise<readonly (readonly [string, string | null])[]>;
  multiSet(entries: [string, string][]): Promise<void>;
  multiRemove(keys: readonly string[]): Promise<void>;
}

export type AuthenticationResult = 'success' | 'cancelled' | 'failed' | 'noScreenLock';

export interface DeviceAuthentication {
  /** Resolves to true if the phone has a passcode, with or without biometrics. */
  hasScreenLock(): Promise<boolean>;
  authenticate(promptMessage: string): Promise<AuthenticationResult>;
}

export interface Device {
  os: 'ios' | 'android';
  /** The version that users see, such as "26.1" or "16". */
  osVersion: string | null;
  appVersion: string;
}

export type AppStatus = 'active' | 'inactive' | 'background';

export interface AppState {
  getStatus(): AppStatus;
  subscribe(listener: (status: AppStatus) => void): Unsubscribe;
}

export interface Network {
  /** Calls `listener` with the current state and after each change. */
  subscribe(listener: (isConnected: boolean) => void): Unsubscribe;
}

export interface Clipboard {
  getText(): Promise<string>;
  setText(text: string): Promise<void>;
}

export interface Links {
  /** Opens `url` in the in-app browser. */
  openWebPage(url: string): Promise<void>;
  /** Hands `url` to the app that owns it: `tel:`, `sms:`, `mailto:` or a universal link. */
  openUrl(url: string): Promise<void>;
  /** Opens this app's page in the phone's settings. */
  openSettings(): Promise<void>;
  /** Resolves to the deep link that launched the app, if any. */
  getInitialUrl(): Promise<string | null>;
  subscribe(listener: (url: string) => void): Unsubscribe;
}

export interface ScreenCapture {
  /** Blocks screenshots and recordings until `allow` is called with the same `key`. */
  prevent(key: string): Promise<void>;
  allow(key: string): Promise<void>;
}

export interface SharedText {
  /** Returns and clears the text that another app shared with this one. */
  take(): string | null;
}

/** Everything that the app needs from the phone. Each entry point supplies one. */
export interface Services {
  apiUrl: string;
  fetch(request: Request, options: { signal: AbortSignal }): Promise<Response>;
  appState: AppState;
  billing: Billing;
  clipboard: Clipboard;
  clock: Clock;
  datePicker: DatePicker;
  device: Device;
  deviceAuthentication: DeviceAuthentication;
  documents: Documents;
  keyValueStore: KeyValueStore;
  links: Links;
  network: Network;
  notifications: Notifications;
  random: Random;
  screenCapture: ScreenCapture;
  secureStore: SecureStore;
  sharedText: SharedText;
}
