import * as z from 'zod/mini';

export interface StoredRecord {
  id: string;
}

/** The definition of one kind of record that the phone stores. */
export interface Collection<Value extends StoredRecord = StoredRecord> {
  /** The storage key prefix. It never changes once released. */
  name: string;
  /** Increased whenever a stored record would no longer match `schema`. */
  version: number;
  schema: z.ZodMiniType<Value>;
  /** `migrations[n]` converts a version `n` record to version `n + 1`. */
  migrations?: Record<number, (record: unknown) => unknown>;
  /** True for caches and device state, which backups and exports leave out. */
  isDeviceOnly?: boolean;
  /** True if the records hold secrets or ciphertext, which the readable export leaves out. */
  isSecret?: boolean;
  /**
   * True for records that the user wrote and could not recreate. Home asks for a backup when one
   * changes, and a restore that finds one changed on both sides keeps the older under a new id.
   */
  isUserAuthored?: boolean;
  /** Combines two versions that both sides of a restore changed, instead of choosing or copying. */
  mergeConflict?(newer: Value, older: Value): Value;
}

export function defineCollection<Value extends StoredRecord>(
  collection: Collection<Value>,
): Collection<Value> {
  return collection;
}

export const envelopeSchema = z.object({
  version: z.int(),
  updatedAt: z.iso.datetime(),
  record: z.unknown(),
});

/** A record as storage and backup files hold it. */
export type Envelope = z.infer<typeof envelopeSchema>;

export interface Entry<Value extends StoredRecord = StoredRecord> {
  record: Value;
  /** The ISO 8601 time of the last write. */
  updatedAt: string;
}

export class UnreadableRecordError extends Error {
  constructor(
    collectionName: string,
    readonly reason: 'newerVersion' | 'invalid',
  ) {
    super(`record in collection "${collectionName}" is unreadable: ${reason}`);
  }
}

/** Migrates and validates `envelope`. Throws UnreadableRecordError if it cannot be used. */
export function openEnvelope<Value extends StoredRecord>(
  collection: Collection<Value>,
  envelope: Envelope,
): Entry<Value> {
  if (envelope.version > collection.version) {
    throw new UnreadableRecordError(collection.name, 'newerVersion');
  }
  let record = envelope.record;
  for (let version = envelope.version; version < collection.version; version += 1) {
    const migrateRecord = collection.migrations?.[version];
    if (migrateRecord === undefined) {
      throw new UnreadableRecordError(collection.name, 'invalid');
    }
    record = migrateRecord(record);
  }
  const result = collection.schema.safeParse(record);
  if (!result.success) {
    throw new UnreadableRecordError(collection.name, 'invalid');
  }
  return { record: result.data, updatedAt: envelope.updatedAt };
}
