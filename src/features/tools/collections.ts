import type { Collection } from '../../storage/collection';

export const toolsCollections: Collection[] = [];
