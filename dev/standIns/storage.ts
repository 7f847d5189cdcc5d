import type { SecureKey, SecureStore } from '../../src/platform/secureStore';
import type { KeyValueStore } from '../../src/platform/services';

/** The part of `Map` that the stand-ins keep their values in. */
export type StringMap = Pick<Map<string, string>, 'get' | 'keys'> & {
  set(key: string, value: string): unknown;
  delete(key: string): unknown;
};

export class StandInKeyValueStore implements KeyValueStore {
  /** While true, writes reject as they do on a full disk. */
  isFull = false;
  /** While true, reads reject. */
  isUnreadable = false;

  constructor(readonly values: StringMap = new Map()) {}

  async getAllKeys() {
    if (this.isUnreadable) {
      throw new Error('database disk image is malformed');
    }
    return [...this.values.keys()];
  }

  async multiGet(keys: readonly string[]) {
    return keys.map((key) => [key, this.values.get(key) ?? null] as const);
  }

  async multiSet(entries: [string, string][]) {
    if (this.isFull) {
      throw new Error('database or disk is full');
    }
    entries.forEach(([key, value]) => this.values.set(key, value));
  }

  async multiRemove(keys: readonly string[]) {
    keys.forEach((key) => this.values.delete(key));
  }
}

export class StandInSecureStore implements SecureStore {
  constructor(readonly values: StringMap = new Map()) {}

  async getItem(key: SecureKey) {
    return this.values.get(key) ?? null;
  }

  async setItem(key: SecureKey, value: string) {
    this.values.set(key, value);
  }

  async deleteItem(key: SecureKey) {
    this.values.delete(key);
  }
}
