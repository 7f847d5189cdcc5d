import type { StandInServices } from '../../dev/standIns/createStandInServices';
import type { SecureKey } from '../../src/platform/secureStore';
import type { PageDriver } from '../browser/pageDriver';
import type { TestAccount, TestServer } from '../support/TestServer';

export interface LaunchOptions {
  /** Starts signed in to this account. */
  account?: TestAccount;
  /** Records that the phone already stores, by collection name, at schema version 1. */
  records?: Record<string, { id: string }[]>;
  secureEntries?: Partial<Record<SecureKey, string>>;
  /** The phone's time at launch, as an ISO 8601 string. */
  now?: string;
  showsWelcome?: boolean;
  /** Runs in the page before the app starts, so it can use no variable from outside itself. */
  prepare?(standIns: StandInServices): void;
}

export interface SceneApp extends PageDriver {
  /** Saves the current screen as `screenshots/<area>/<name>.<variant>.png`. */
  capture(name: string): Promise<void>;
  /** Runs `action` in the page, on the stand-ins. It can use no variable but `argument`. */
  steer<Argument, Result>(
    action: (standIns: StandInServices, argument: Argument) => Result,
    argument?: Argument,
  ): Promise<Result>;
}

export interface SceneContext {
  /** Starts a server for this scene alone. Phones launched before it, or without it, are offline. */
  startServer(): Promise<TestServer>;
  /** Starts the app on a new phone. */
  launch(options?: LaunchOptions): Promise<SceneApp>;
}

/** What each file in `scenes/` exports as `scenes`: journeys by name. */
export type Scenes = Record<string, (context: SceneContext) => Promise<void>>;
