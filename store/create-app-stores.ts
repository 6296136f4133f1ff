import type { StoreApi } from 'zustand/vanilla';

import { getDefaultPreferences } from '@/domain/preferences';
import { createObjectStates } from '@/domain/progress';
import type { AppDependencies } from '@/services/app-dependencies';
import type { AppStorage } from '@/services/open-storage';

import { createCreationsStore, type CreationsState } from './creations-store';
import { createIdlePromptStore, type IdlePromptState } from './idle-prompt-store';
import { createPlaqueWalkStore, type PlaqueWalkState } from './plaque-walk-store';
import { createPreferencesStore, type PreferencesState } from './preferences-store';
import { createProgressStore, type ProgressState } from './progress-store';
import { createThumbnailsStore, type ThumbnailsState } from './thumbnails-store';
import { createWriteQueueStore, type WriteQueueState } from './write-queue-store';

export interface AppStores {
  preferences: StoreApi<PreferencesState>;
  progress: StoreApi<ProgressState>;
  creations: StoreApi<CreationsState>;
  thumbnails: StoreApi<ThumbnailsState>;
  idlePrompt: StoreApi<IdlePromptState>;
  plaqueWalk: StoreApi<PlaqueWalkState>;
  writeQueue: StoreApi<WriteQueueState>;
  /** Writes to and reads from the database, and leaves it as it was. Rejects with the cause. */
  probeDatabase: () => Promise<void>;
  /**
   * Locks every object, and clears the quiz results, the album and the preferences of scope
   * "progress". Resolves to false, with nothing changed, when the reset could not be stored.
   */
  resetProgress: () => Promise<boolean>;
  /**
   * Returns everything except the device settings to the state of a first launch, in memory and in
   * every file. Resolves to false, with nothing changed, when the database could not be deleted.
   */
  eraseVisitor: () => Promise<boolean>;
}

export function createAppStores(
  dependencies: Pick<
    AppDependencies,
    'content' | 'thumbnailStorage' | 'logError' | 'getTimestamp' | 'generateId'
  >,
  storage: AppStorage,
): AppStores {
  const objectIds = dependencies.content.objects.map((object) => object.id);
  const writeQueue = createWriteQueueStore(dependencies.logError);
  const { enqueueWrite, runDeletion, runProbe } = writeQueue.getState();
  const storeDependencies = { ...dependencies, storage, enqueueWrite, runDeletion };

  const preferences = createPreferencesStore(storeDependencies);
  const progress = createProgressStore(storeDependencies);
  const creations = createCreationsStore(storeDependencies, preferences);
  const thumbnails = createThumbnailsStore(dependencies, creations);
  const idlePrompt = createIdlePromptStore();

  function clearProgress(): void {
    const objectStates = createObjectStates(objectIds);
    progress.setState({ objectStates, quizResults: {}, seenSculptures: {} });
    idlePrompt.setState(idlePrompt.getInitialState());
  }

  function completeReset(): void {
    preferences.setState(getDefaultPreferences(['progress'], objectIds));
    // One write, so that a later change of the preferences cannot move them behind `endReset`.
    enqueueWrite('reset', async () => {
      const updatedAt = dependencies.getTimestamp();
      storage.preferencesRepository.savePreferences(preferences.getState(), updatedAt);
      await storage.progressRepository.endReset();
    });
  }

  function resetProgress(): Promise<boolean> {
    return runDeletion({
      deleteStoredData: storage.progressRepository.beginReset,
      supersedes: (key) => /^(object|quiz|sculpture):/.test(key),
      onDeleted() {
        clearProgress();
        completeReset();
      },
    });
  }

  function eraseVisitor(): Promise<boolean> {
    return runDeletion({
      deleteStoredData: storage.database.deleteFile,
      supersedes: () => true,
      onDeleted() {
        enqueueWrite('database', async () => {
          await storage.database.open();
          // Deletes a file that was being rendered meanwhile.
          void thumbnails.getState().refreshThumbnails();
        });
        clearProgress();
        creations.getState().clearCreations();
        const defaults = getDefaultPreferences(['progress', 'visitor'], objectIds);
        preferences.getState().updatePreferences(defaults);
        writeQueue.setState({ isDatabaseCorrupt: false });
      },
    });
  }

  if (storage.savedData.isResetPending) {
    completeReset();
  }

  return {
    preferences,
    progress,
    creations,
    thumbnails,
    idlePrompt,
    plaqueWalk: createPlaqueWalkStore(),
    writeQueue,
    probeDatabase: () => runProbe(storage.probeDatabase),
    resetProgress,
    eraseVisitor,
  };
}

/** Every stored text that the visitor typed. */
export function getVisitorTexts({ creations, preferences }: AppStores): string[] {
  const names = creations
    .getState()
    .creations.flatMap(({ title, artistName }) => [title, artistName]);
  return [...names, preferences.getState().lastArtistName].filter((text) => text !== null);
}
