import { createStore, type StoreApi } from 'zustand/vanilla';

import { findById, getById } from '@/domain/content';
import { MAX_CREATION_COUNT, type Creation, type Part } from '@/domain/creation';
import {
  applyNames,
  assertPartCount,
  copyParts,
  createDraft,
  getNextCopyNumber,
  isAtCreationLimit,
  sortNewestFirst,
} from '@/domain/creation-rules';
import { parseNames, type CreationNames } from '@/domain/names';

import type { PreferencesState } from './preferences-store';
import type { StoreDependencies } from './store-dependencies';

export interface CreationsState {
  /** Sorted by descending `builtAt`. */
  creations: Creation[];
  /** Includes edits that are not written yet. Rejects when the read fails. */
  loadParts: (creationId: string) => Promise<Part[]>;
  /** Creates a draft for a new `creationId`, and ignores a deleted one. Throws beyond a limit. */
  saveParts: (creationId: string, parts: readonly Part[]) => void;
  finishCreation: (creationId: string, names: CreationNames) => void;
  /** Changes neither the date nor the position. A new front needs a new thumbnail. */
  setFrontAzimuth: (creationId: string, frontAzimuthRad: number) => void;
  renameCreation: (creationId: string, names: CreationNames) => void;
  /** Resolves to the copy's id. Rejects at `MAX_CREATION_COUNT` and when the read fails. */
  duplicateCreation: (creationId: string) => Promise<string>;
  deleteCreation: (creationId: string) => void;
  /** Changes memory only: `resetProgress` deletes the rows in its own transaction. */
  clearCreations: () => void;
}

export function createCreationsStore(
  { storage, enqueueWrite, getTimestamp, generateId }: StoreDependencies,
  preferencesStore: StoreApi<PreferencesState>,
): StoreApi<CreationsState> {
  const { savedData, creationRepository } = storage;
  // The parts of each creation edited since start-up. They are at least as new as the Part rows.
  const editedParts = new Map<string, readonly Part[]>();
  // Distinguishes a late autosave of a deleted creation from the first save of a new one.
  const deletedIds = new Set<string>();

  return createStore<CreationsState>((set, get) => {
    function getOtherCreations(creationId: string): Creation[] {
      return get().creations.filter(({ id }) => id !== creationId);
    }

    function assertBelowCreationLimit(): void {
      if (isAtCreationLimit(get().creations)) {
        throw new RangeError(`a new creation exceeds MAX_CREATION_COUNT ${MAX_CREATION_COUNT}`);
      }
    }

    function saveCreation(changedCreation: Creation): void {
      const creation = { ...changedCreation, updatedAt: getTimestamp() };
      // Includes the parts, because this write may replace a pending write of them.
      const parts = editedParts.get(creation.id);
      set({ creations: sortNewestFirst([creation, ...getOtherCreations(creation.id)]) });
      enqueueWrite(`creation:${creation.id}`, () =>
        creationRepository.saveCreation(creation, parts),
      );
    }

    function saveCreationWithParts(creation: Creation, parts: readonly Part[]): void {
      assertPartCount(creation, parts.length);
      editedParts.set(creation.id, parts);
      // Each revision of the parts names a new file, so a stale thumbnail is a missing one.
      saveCreation({ ...creation, builtAt: getTimestamp(), thumbnailPath: `${generateId()}.png` });
    }

    function markDeleted(creationId: string): void {
      deletedIds.add(creationId);
      editedParts.delete(creationId);
    }

    return {
      creations: savedData.creations,

      async loadParts(creationId) {
        const parts =
          editedParts.get(creationId) ?? (await creationRepository.loadParts(creationId));
        // An edit during the read supersedes its rows.
        return [...(editedParts.get(creationId) ?? parts)];
      },

      saveParts(creationId, parts) {
        const creation = findById(get().creations, creationId);
        if (creation) {
          saveCreationWithParts(creation, parts);
        } else if (parts.length > 0 && !deletedIds.has(creationId)) {
          assertBelowCreationLimit();
          saveCreationWithParts(createDraft(creationId, getTimestamp()), parts);
        }
      },

      finishCreation(creationId, names) {
        const creation = getById(get().creations, creationId);
        const { title, artistName } = parseNames(names);
        saveCreation({
          ...applyNames(creation, { title, artistName }),
          status: 'finished',
          builtAt: getTimestamp(),
        });
        preferencesStore.getState().updatePreferences({ lastArtistName: artistName });
      },

      setFrontAzimuth(creationId, frontAzimuthRad) {
        const creation = getById(get().creations, creationId);
        if (!Number.isFinite(frontAzimuthRad)) {
          throw new RangeError(`frontAzimuthRad ${frontAzimuthRad} is not finite`);
        }
        if (frontAzimuthRad !== creation.frontAzimuthRad) {
          saveCreation({ ...creation, frontAzimuthRad, thumbnailPath: `${generateId()}.png` });
        }
      },

      renameCreation(creationId, names) {
        saveCreation(applyNames(getById(get().creations, creationId), parseNames(names)));
      },

      async duplicateCreation(creationId) {
        const parts = await get().loadParts(creationId);
        const original = getById(get().creations, creationId);
        assertBelowCreationLimit();
        const copy = {
          ...original,
          id: generateId(),
          createdAt: getTimestamp(),
          copyNumber: getNextCopyNumber(get().creations, original),
        };
        saveCreationWithParts(copy, copyParts(parts, copy.id, generateId));
        return copy.id;
      },

      deleteCreation(creationId) {
        markDeleted(creationId);
        set({ creations: getOtherCreations(creationId) });
        enqueueWrite(`creation:${creationId}`, () => creationRepository.deleteCreation(creationId));
      },

      clearCreations() {
        get().creations.forEach(({ id }) => markDeleted(id));
        set({ creations: [] });
      },
    };
  });
}
