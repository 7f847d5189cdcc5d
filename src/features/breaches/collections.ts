import type { Collection } from '../../storage/collection';

export const breachesCollections: Collection[] = [];
