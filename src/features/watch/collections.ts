import type { Collection } from '../../storage/collection';
import { pushRegistrationCollection } from './pushRegistration';
import { resumeNoticeCollection } from './resumeNotice';

export const watchCollections: Collection[] = [pushRegistrationCollection, resumeNoticeCollection];
