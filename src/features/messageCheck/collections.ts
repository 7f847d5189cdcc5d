import type { Collection } from '../../storage/collection';
import { checkCollection } from './history/checkRecords';

export const messageCheckCollections: Collection[] = [checkCollection];
