import { createStore, type StoreApi } from 'zustand/vanilla';
import type { Clock, KeyValueStore } from '../platform/services';
import { deleteRecord, putRecord, type Change } from './changes';
import {
  envelopeSchema,
  openEnvelope,
  type Collection,
  type Entry,
  type Envelope,
  type StoredRecord,
} from './collection';

/** Android cannot read back a value over about 2 MB. */
const MAX_RECORD_BYTES = 1_900_000;

export type Entries<Value extends StoredRecord = StoredRecord> = ReadonlyMap<string, Entry<Value>>;

/** A write that did not reach storage. The previous data is unchanged. */
export class StorageError extends Error {}

function buildKey(collection: Collection, id: string): string {
  return `${collection.name}/${id}`;
}

function serializeEntry(collection: Collection, entry: Entry): string {
  const envelope: Envelope = { version: collection.version, ...entry };
  const value = JSON.stringify(envelope);
  const byteCount = new TextEncoder().encode(value).length;
  if (byteCount > MAX_RECORD_BYTES) {
    throw new StorageError(`record in "${collection.name}" has ${byteCount} bytes, over the limit`);
  }
  return value;
}

/**
 * The phone's records: one storage key for each, and one zustand store for each collection.
 * Writes run one at a time, and readers see a change only after storage has accepted it.
 */
export class LocalDatabase {
  private readonly stores = new Map<Collection, StoreApi<Entries>>();
  /** The raw values that failed validation, by storage key. */
  private readonly unreadableValues = new Map<string, string>();
  private lastWrite: Promise<unknown> = Promise.resolve();

  private constructor(
    private readonly keyValueStore: KeyValueStore,
    private readonly clock: Clock,
    readonly collections: readonly Collection[],
  ) {}

  /** Reads every collection. It rejects if storage fails, so no write can precede a good read. */
  static async open(
    keyValueStore: KeyValueStore,
    clock: Clock,
    collections: readonly Collection[],
  ): Promise<LocalDatabase> {
    const database = new LocalDatabase(keyValueStore, clock, collections);
    const keys = await keyValueStore.getAllKeys();
    await Promise.all(collections.map((collection) => database.loadCollection(collection, keys)));
    return database;
  }

  /** The number of the user's records that are kept in storage but could not be opened. */
  get unreadableCount(): number {
    return this.unreadableValues.size;
  }

  getStore<Value extends StoredRecord>(collection: Collection<Value>): StoreApi<Entries<Value>> {
    const store = this.stores.get(collection);
    if (store === undefined) {
      throw new Error(`collection "${collection.name}" is not listed in app/collections.ts`);
    }
    // Every entry in the store has passed collection.schema.
    return store as StoreApi<Entries<Value>>;
  }

  getEntries<Value extends StoredRecord>(collection: Collection<Value>): Entries<Value> {
    return this.getStore(collection).getState();
  }

  get<Value extends StoredRecord>(collection: Collection<Value>, id: string): Value | undefined {
    return this.getEntries(collection).get(id)?.record;
  }

  /** Returns the records of `collection` in no particular order. */
  getAll<Value extends StoredRecord>(collection: Collection<Value>): Value[] {
    return Array.from(this.getEntries(collection).values(), (entry) => entry.record);
  }

  put<Value extends StoredRecord>(
    collection: Collection<Value>,
    record: NoInfer<Value>,
  ): Promise<void> {
    return this.write([putRecord(collection, record)]);
  }

  /** Stores what `buildRecord` makes of the current record, after every earlier write has ended. */
  update<Value extends StoredRecord>(
    collection: Collection<Value>,
    id: string,
    buildRecord: (current: Value | undefined) => NoInfer<Value>,
  ): Promise<void> {
    return this.enqueue(() =>
      this.applyChanges([putRecord(collection, buildRecord(this.get(collection, id)))]),
    );
  }

  delete(collection: Collection, id: string): Promise<void> {
    return this.write([deleteRecord(collection, id)]);
  }

  /** Applies `changes` as one batch of puts and then one of deletions. Rejects with StorageError. */
  write(changes: Change[]): Promise<void> {
    return this.enqueue(() => this.applyChanges(changes));
  }

  /** Deletes every record of `collection`. */
  clear(collection: Collection): Promise<void> {
    return this.enqueue(() =>
      this.applyChanges(this.getAll(collection).map(({ id }) => deleteRecord(collection, id))),
    );
  }

  /** Deletes everything in storage, unreadable records included. */
  erase(): Promise<void> {
    return this.enqueue(async () => {
      await this.writeToStorage([], await this.keyValueStore.getAllKeys());
      this.unreadableValues.clear();
      this.stores.forEach((store) => store.setState(new Map(), true));
    });
  }

  private async loadCollection(collection: Collection, allKeys: readonly string[]): Promise<void> {
    const keys = allKeys.filter((key) => key.startsWith(buildKey(collection, '')));
    const pairs = keys.length > 0 ? await this.keyValueStore.multiGet(keys) : [];
    const entries = new Map<string, Entry>();
    for (const [key, value] of pairs) {
      try {
        const entry = openEnvelope(collection, envelopeSchema.parse(JSON.parse(value ?? '')));
        entries.set(entry.record.id, entry);
      } catch {
        if (!collection.isDeviceOnly) {
          this.unreadableValues.set(key, value ?? '');
        }
      }
    }
    this.stores.set(
      collection,
      createStore<Entries>(() => entries),
    );
  }

  private enqueue(runWrite: () => Promise<void>): Promise<void> {
    const write = this.lastWrite.then(runWrite);
    // The caller receives the failure through `write`; it must not block later writes.
    this.lastWrite = write.catch(() => undefined);
    return write;
  }

  private async applyChanges(changes: Change[]): Promise<void> {
    const now = this.clock.getNow().toISOString();
    const nextEntries = new Map<Collection, Map<string, Entry>>();
    const values = new Map<string, string>();
    const deletedKeys = new Set<string>();

    for (const change of changes) {
      const { collection } = change;
      const entries = nextEntries.get(collection) ?? new Map(this.getEntries(collection));
      nextEntries.set(collection, entries);
      if (change.kind === 'delete') {
        entries.delete(change.id);
        deletedKeys.add(buildKey(collection, change.id));
        continue;
      }
      const record = collection.schema.parse(change.record);
      const entry = { record, updatedAt: change.updatedAt ?? now };
      const key = buildKey(collection, record.id);
      entries.set(record.id, entry);
      values.set(key, serializeEntry(collection, entry));
      deletedKeys.delete(key);
    }

    // A write to the key of an unreadable record moves that record aside instead of replacing it.
    for (const [key, value] of this.unreadableValues) {
      if (values.has(key) || deletedKeys.has(key)) {
        values.set(`unreadable/${key}`, value);
      }
    }

    await this.writeToStorage([...values], [...deletedKeys]);
    nextEntries.forEach((entries, collection) => this.getStore(collection).setState(entries, true));
  }

  private async writeToStorage(
    values: [string, string][],
    deletedKeys: readonly string[],
  ): Promise<void> {
    try {
      // AsyncStorage rejects an empty batch.
      if (values.length > 0) {
        await this.keyValueStore.multiSet(values);
      }
      if (deletedKeys.length > 0) {
        await this.keyValueStore.multiRemove(deletedKeys);
      }
    } catch (cause) {
      throw new StorageError('key-value store rejected the write', { cause });
    }
  }
}
