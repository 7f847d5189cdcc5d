import * as z from 'zod/mini';
import { REGIONS } from '../../content/scamHelp/regions';
import { defineCollection } from '../../storage/collection';
import { useDatabase, useRecord } from '../../storage/hooks';
import type { LocalDatabase } from '../../storage/LocalDatabase';

export const APPEARANCES = ['system', 'light', 'dark'] as const;

const PREFERENCES_ID = 'preferences';

const preferencesSchema = z.object({
  id: z.literal(PREFERENCES_ID),
  region: z.nullable(z.enum(REGIONS)),
  appearance: z.enum(APPEARANCES),
  hasPassedWelcome: z.boolean(),
});

export type Preferences = z.infer<typeof preferencesSchema>;
type PreferenceChanges = Partial<Omit<Preferences, 'id'>>;

export const preferencesCollection = defineCollection({
  name: 'preferences',
  version: 1,
  schema: preferencesSchema,
  // Passing Welcome on a new phone writes defaults, which must not replace restored choices.
  mergeConflict: (newer, older) => ({
    ...newer,
    region: newer.region ?? older.region,
    appearance: newer.appearance === 'system' ? older.appearance : newer.appearance,
  }),
});

export const DEFAULT_PREFERENCES: Preferences = {
  id: PREFERENCES_ID,
  region: null,
  appearance: 'system',
  hasPassedWelcome: false,
};

export function readPreferences(database: LocalDatabase): Preferences {
  return database.get(preferencesCollection, PREFERENCES_ID) ?? DEFAULT_PREFERENCES;
}

export function updatePreferences(
  database: LocalDatabase,
  changes: PreferenceChanges,
): Promise<void> {
  return database.update(preferencesCollection, PREFERENCES_ID, (current) => ({
    ...(current ?? DEFAULT_PREFERENCES),
    ...changes,
  }));
}

export function usePreferences(): Preferences {
  return useRecord(preferencesCollection, PREFERENCES_ID) ?? DEFAULT_PREFERENCES;
}

export function useUpdatePreferences(): (changes: PreferenceChanges) => Promise<void> {
  const database = useDatabase();
  return (changes) => updatePreferences(database, changes);
}
