import type { AppDependencies } from '@/services/app-dependencies';
import type { AppStorage } from '@/services/open-storage';

import type { EnqueueWrite } from './write-queue-store';

/** What each store of saved data is created from. */
export interface StoreDependencies extends Pick<
  AppDependencies,
  'content' | 'logError' | 'getTimestamp' | 'generateId'
> {
  storage: AppStorage;
  enqueueWrite: EnqueueWrite;
}
