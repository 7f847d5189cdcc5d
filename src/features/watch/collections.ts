import type { Collection } from '../../storage/collection';

export const watchCollections: Collection[] = [];
