import type { AppDependencies } from '@/services/app-dependencies';
import type { AppStorage } from '@/services/open-storage';

import type { WriteQueueState } from './write-queue-store';

/** What each store of saved data is created from. */
export interface StoreDependencies
  extends
    Pick<AppDependencies, 'content' | 'getTimestamp' | 'generateId'>,
    Pick<WriteQueueState, 'enqueueWrite' | 'runDeletion'> {
  storage: AppStorage;
}
