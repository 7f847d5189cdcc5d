import * as z from 'zod/mini';
import {
  envelopeSchema,
  openEnvelope,
  UnreadableRecordError,
  type Collection,
  type Entry,
} from './collection';
import type { LocalDatabase } from './LocalDatabase';

export const snapshotSchema = z.record(z.string(), z.array(envelopeSchema));

/** The user's records by collection name, as a backup or an export holds them. */
export type Snapshot = z.infer<typeof snapshotSchema>;

export interface SnapshotEntry extends Entry {
  collection: Collection;
}

function getUserCollections(database: LocalDatabase): Collection[] {
  return database.collections.filter((collection) => !collection.isDeviceOnly);
}

export function createSnapshot(database: LocalDatabase): Snapshot {
  return Object.fromEntries(
    getUserCollections(database).map((collection) => [
      collection.name,
      Array.from(database.getEntries(collection).values(), (entry) => ({
        version: collection.version,
        ...entry,
      })),
    ]),
  );
}

/**
 * Migrates and validates every record in `snapshot`, and writes nothing.
 * Throws UnreadableRecordError; an unknown collection name comes from a newer release.
 */
export function readSnapshot(database: LocalDatabase, snapshot: Snapshot): SnapshotEntry[] {
  const collections = getUserCollections(database);
  return Object.entries(snapshot).flatMap(([name, envelopes]) => {
    const collection = collections.find((candidate) => candidate.name === name);
    if (collection === undefined) {
      throw new UnreadableRecordError(name, 'newerVersion');
    }
    return envelopes.map((envelope) => ({ collection, ...openEnvelope(collection, envelope) }));
  });
}
