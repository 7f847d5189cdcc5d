import type {
  AppState,
  AppStatus,
  AuthenticationResult,
  Clipboard,
  Clock,
  DeviceAuthentication,
  Links,
  Network,
  ScreenCapture,
  SharedText,
} from '../../src/platform/services';
import { createEmitter } from './emitter';

export class StandInAppState implements AppState {
  private status: AppStatus = 'active';
  private readonly changes = createEmitter<AppStatus>();
  subscribe = this.changes.subscribe;

  getStatus() {
    return this.status;
  }

  setStatus(status: AppStatus): void {
    this.status = status;
    this.changes.emit(status);
  }
}

export class StandInClipboard implements Clipboard {
  text = '';

  async getText() {
    return this.text;
  }

  async setText(text: string) {
    this.text = text;
  }
}

/** A running clock that can be set to another time. */
export class StandInClock implements Clock {
  private offsetMs = 0;

  getNow() {
    return new Date(Date.now() + this.offsetMs);
  }

  setNow(now: Date): void {
    this.offsetMs = now.getTime() - Date.now();
  }
}

export class StandInDeviceAuthentication implements DeviceAuthentication {
  /** The outcome of each prompt. */
  result: AuthenticationResult = 'success';
  promptCount = 0;

  async hasScreenLock() {
    return this.result !== 'noScreenLock';
  }

  async authenticate() {
    this.promptCount += 1;
    return this.result;
  }
}

export class StandInLinks implements Links {
  readonly openedUrls: string[] = [];
  initialUrl: string | null = null;
  private readonly incomingUrls = createEmitter<string>();
  subscribe = this.incomingUrls.subscribe;
  /** Opens a deep link while the app is running. */
  emitUrl = this.incomingUrls.emit;

  async openWebPage(url: string) {
    this.openedUrls.push(url);
  }

  async openUrl(url: string) {
    this.openedUrls.push(url);
  }

  async openSettings() {
    this.openedUrls.push('app-settings:');
  }

  async getInitialUrl() {
    return this.initialUrl;
  }
}

export class StandInNetwork implements Network {
  isConnected = true;
  private readonly changes = createEmitter<boolean>();

  subscribe(listener: (isConnected: boolean) => void) {
    listener(this.isConnected);
    return this.changes.subscribe(listener);
  }

  setConnected(isConnected: boolean): void {
    this.isConnected = isConnected;
    this.changes.emit(isConnected);
  }
}

export class StandInScreenCapture implements ScreenCapture {
  readonly preventingKeys = new Set<string>();

  async prevent(key: string) {
    this.preventingKeys.add(key);
  }

  async allow(key: string) {
    this.preventingKeys.delete(key);
  }
}

export class StandInSharedText implements SharedText {
  text: string | null = null;

  take() {
    const { text } = this;
    this.text = null;
    return text;
  }
}
