import type { Collection } from '../../storage/collection';
import { responsePackCollection } from './responsePack';

export const breachesCollections: Collection[] = [responsePackCollection];
