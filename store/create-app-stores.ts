import type { StoreApi } from 'zustand/vanilla';

import { getDefaultPreferences } from '@/domain/preferences';
import { createObjectStates } from '@/domain/progress';
import type { AppDependencies } from '@/services/app-dependencies';
import type { ResetOptions } from '@/services/database/progress-repository';
import type { AppStorage } from '@/services/open-storage';

import { createCreationsStore, type CreationsState } from './creations-store';
import { createNoticesStore, type NoticesState } from './notices-store';
import { createPreferencesStore, type PreferencesState } from './preferences-store';
import { createProgressStore, type ProgressState } from './progress-store';
import { createThumbnailsStore, type ThumbnailsState } from './thumbnails-store';
import { createWriteQueueStore, type WriteQueueState } from './write-queue-store';

export interface AppStores {
  preferences: StoreApi<PreferencesState>;
  progress: StoreApi<ProgressState>;
  creations: StoreApi<CreationsState>;
  thumbnails: StoreApi<ThumbnailsState>;
  notices: StoreApi<NoticesState>;
  writeQueue: StoreApi<WriteQueueState>;
  /**
   * Locks every object, clears the quiz results and restores the default hint order.
   * With `deleteCreations`, all saved data returns to the state of a first launch.
   */
  resetProgress: (options: ResetOptions) => void;
}

export function createAppStores(
  dependencies: Pick<
    AppDependencies,
    'content' | 'logError' | 'thumbnailStorage' | 'getTimestamp' | 'generateId'
  >,
  storage: AppStorage,
): AppStores {
  const { content, thumbnailStorage } = dependencies;
  const writeQueue = createWriteQueueStore();
  const { enqueueWrite } = writeQueue.getState();
  const storeDependencies = { ...dependencies, storage, enqueueWrite };

  const preferences = createPreferencesStore(storeDependencies);
  const progress = createProgressStore(storeDependencies);
  const creations = createCreationsStore(storeDependencies, preferences);
  const thumbnails = createThumbnailsStore(thumbnailStorage, creations);
  const notices = createNoticesStore();

  function resetProgress({ deleteCreations }: ResetOptions): void {
    const objectIds = content.objects.map((object) => object.id);
    // Separate keys, so that a reset that keeps creations cannot replace one that deletes them.
    enqueueWrite(deleteCreations ? 'reset:all' : 'reset:progress', () =>
      storage.progressRepository.resetProgress({ deleteCreations }),
    );
    progress.setState({
      objectStates: createObjectStates(objectIds),
      quizResults: {},
      seenSculptures: {},
    });
    if (deleteCreations) {
      creations.getState().clearCreations();
      preferences
        .getState()
        .updatePreferences(getDefaultPreferences(['progress', 'visitor'], objectIds));
      // With no creation left, this deletes every file and renders none.
      void thumbnails.getState().refreshThumbnails();
    } else {
      preferences.getState().updatePreferences(getDefaultPreferences(['progress'], objectIds));
    }
  }

  return { preferences, progress, creations, thumbnails, notices, writeQueue, resetProgress };
}
