import { createStore, type StoreApi } from 'zustand/vanilla';

import type { Creation } from '@/domain/creation';
import type { AppDependencies } from '@/services/app-dependencies';

import type { CreationsState } from './creations-store';

export interface ThumbnailsState {
  /** The URI of each file that is known to exist, keyed by `Creation.thumbnailPath`. */
  thumbnailUris: Record<string, string | undefined>;
  /** Deletes orphaned files, then renders missing ones until `signal` aborts. Never rejects. */
  refreshThumbnails: (signal?: AbortSignal) => Promise<void>;
}

/** A thumbnail is derived from parts, so a failed step loses nothing: the next refresh repeats it. */
export function createThumbnailsStore(
  { thumbnailStorage, logError }: Pick<AppDependencies, 'thumbnailStorage' | 'logError'>,
  creationsStore: StoreApi<CreationsState>,
): StoreApi<ThumbnailsState> {
  let lastRefresh = Promise.resolve();

  return createStore<ThumbnailsState>((set, get) => {
    function isReferenced(fileName: string): boolean {
      return creationsStore
        .getState()
        .creations.some(({ thumbnailPath }) => thumbnailPath === fileName);
    }

    async function reconcileFiles(): Promise<void> {
      const thumbnailUris: ThumbnailsState['thumbnailUris'] = {};
      for (const fileName of await thumbnailStorage.listFileNames()) {
        if (isReferenced(fileName)) {
          thumbnailUris[fileName] = thumbnailStorage.getUri(fileName);
        } else {
          await thumbnailStorage
            .deleteThumbnail(fileName)
            .catch((error: unknown) => logError('thumbnail.delete', error));
        }
      }
      set({ thumbnailUris });
    }

    async function renderThumbnail(
      { id, frontAzimuthRad }: Creation,
      fileName: string,
      signal?: AbortSignal,
    ): Promise<void> {
      const parts = await creationsStore.getState().loadParts(id);
      if (signal?.aborted || !isReferenced(fileName)) {
        return;
      }
      await thumbnailStorage.writeThumbnail(fileName, parts, frontAzimuthRad);
      const uri = thumbnailStorage.getUri(fileName);
      set({ thumbnailUris: { ...get().thumbnailUris, [fileName]: uri } });
    }

    async function runRefresh(signal?: AbortSignal): Promise<void> {
      await reconcileFiles();
      for (const creation of creationsStore.getState().creations) {
        const { thumbnailPath } = creation;
        if (thumbnailPath && !get().thumbnailUris[thumbnailPath] && !signal?.aborted) {
          await renderThumbnail(creation, thumbnailPath, signal).catch((error: unknown) =>
            logError('thumbnail.render', error),
          );
        }
      }
    }

    return {
      thumbnailUris: {},
      refreshThumbnails(signal) {
        // Serialised, so that no file is rendered twice and one GL context is open at a time.
        lastRefresh = lastRefresh
          .then(() => runRefresh(signal))
          .catch((error: unknown) => logError('thumbnail.list', error));
        return lastRefresh;
      },
    };
  });
}
