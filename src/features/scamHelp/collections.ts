import type { Collection } from '../../storage/collection';

export const scamHelpCollections: Collection[] = [];
