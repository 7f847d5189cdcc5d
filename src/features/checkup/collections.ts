import type { Collection } from '../../storage/collection';

export const checkupCollections: Collection[] = [];
