import { breachesCollections } from '../features/breaches/collections';
import { checkupCollections } from '../features/checkup/collections';
import { messageCheckCollections } from '../features/messageCheck/collections';
import { profilesCollections } from '../features/profiles/collections';
import { scamHelpCollections } from '../features/scamHelp/collections';
import { toolsCollections } from '../features/tools/collections';
import { watchCollections } from '../features/watch/collections';
import { preferencesCollection } from '../features/preferences/preferences';
import { accountCollection, serverCacheCollection } from '../features/session/account';
import type { Collection } from '../storage/collection';
import { draftCollection } from '../storage/useDraftForm';

/** Every kind of record that the phone stores. */
export const collections: Collection[] = [
  accountCollection,
  serverCacheCollection,
  preferencesCollection,
  draftCollection,
  ...profilesCollections,
  ...breachesCollections,
  ...watchCollections,
  ...messageCheckCollections,
  ...scamHelpCollections,
  ...checkupCollections,
  ...toolsCollections,
];
