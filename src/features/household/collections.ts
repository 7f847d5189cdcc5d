import type { Collection } from '../../storage/collection';

export const householdCollections: Collection[] = [];
