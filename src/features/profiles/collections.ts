import type { Collection } from '../../storage/collection';
import { profileCollection } from './localProfile';

export const profilesCollections: Collection[] = [profileCollection];
