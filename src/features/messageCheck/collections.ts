import type { Collection } from '../../storage/collection';

export const messageCheckCollections: Collection[] = [];
