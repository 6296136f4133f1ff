import { createStore, type StoreApi } from 'zustand/vanilla';

import { findById, getById } from '@/domain/content';
import { MAX_CREATION_COUNT, type Creation, type Part } from '@/domain/creation';
import {
  applyNames,
  copyParts,
  createDraft,
  getNextCopyNumber,
  isAtCreationLimit,
  sortNewestFirst,
} from '@/domain/creation-rules';
import { assertValidParts, repairLinks } from '@/domain/creation-validation';
import { parseDraftNames, parseNames, type CreationNames } from '@/domain/names';

import type { PreferencesState } from './preferences-store';
import type { StoreDependencies } from './store-dependencies';

export interface CreationsState {
  /** Sorted by descending `builtAt`. */
  creations: Creation[];
  /** Includes edits that are not written yet. Rejects when the read fails. */
  loadParts: (creationId: string) => Promise<Part[]>;
  /**
   * Creates a draft for a new `creationId`, and ignores a deleted one. A draft without parts is
   * removed until it has one again. Throws a `RangeError` beyond a limit and for an invalid part.
   */
  saveParts: (creationId: string, parts: readonly Part[]) => void;
  finishCreation: (creationId: string, names: CreationNames) => void;
  /** Changes neither the date nor the position. A new front needs a new thumbnail. */
  setFrontAzimuth: (creationId: string, frontAzimuthRad: number) => void;
  /** Changes neither the date nor the position. A draft may have empty names. */
  renameCreation: (creationId: string, names: CreationNames) => void;
  /** Resolves to the copy's id. Rejects at `MAX_CREATION_COUNT` and when the read fails. */
  duplicateCreation: (creationId: string) => Promise<string>;
  /** Resolves to false, with the creation kept, when the deletion could not be stored. */
  deleteCreation: (creationId: string) => Promise<boolean>;
  /** Changes memory only: `eraseVisitor` deletes the database file. */
  clearCreations: () => void;
}

export function createCreationsStore(
  { storage, enqueueWrite, runDeletion, getTimestamp, generateId }: StoreDependencies,
  preferencesStore: StoreApi<PreferencesState>,
): StoreApi<CreationsState> {
  const { savedData, creationRepository } = storage;
  // The parts of each creation edited since start-up. They are at least as new as the Part rows.
  const editedParts = new Map<string, readonly Part[]>();
  // Distinguishes a late autosave of a deleted creation from the first save of a new one.
  const deletedIds = new Set<string>();
  // An undo in the Workshop restores such a draft with its names and date.
  const emptiedDrafts = new Map<string, Creation>();
  // Each revision of a figure names a new file, so a stale thumbnail is a missing one.
  const createThumbnailPath = (): string => `${generateId()}.png`;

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
      assertValidParts(creation, parts);
      editedParts.set(creation.id, repairLinks(parts));
      saveCreation({ ...creation, builtAt: getTimestamp(), thumbnailPath: createThumbnailPath() });
    }

    function removeEmptiedDraft(draft: Creation): void {
      emptiedDrafts.set(draft.id, draft);
      editedParts.set(draft.id, []);
      set({ creations: getOtherCreations(draft.id) });
      enqueueWrite(`creation:${draft.id}`, () => creationRepository.deleteCreation(draft.id));
    }

    function markDeleted(creationId: string): void {
      deletedIds.add(creationId);
      editedParts.delete(creationId);
      emptiedDrafts.delete(creationId);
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
        if (creation?.status === 'draft' && parts.length === 0) {
          removeEmptiedDraft(creation);
        } else if (creation) {
          saveCreationWithParts(creation, parts);
        } else if (parts.length > 0 && !deletedIds.has(creationId)) {
          assertBelowCreationLimit();
          const draft = emptiedDrafts.get(creationId) ?? createDraft(creationId, getTimestamp());
          saveCreationWithParts(draft, parts);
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
          saveCreation({ ...creation, frontAzimuthRad, thumbnailPath: createThumbnailPath() });
        }
      },

      renameCreation(creationId, names) {
        const creation = getById(get().creations, creationId);
        const { title, artistName } =
          creation.status === 'draft' ? parseDraftNames(names) : parseNames(names);
        if (title !== creation.title || artistName !== creation.artistName) {
          saveCreation(applyNames(creation, { title, artistName }));
        }
        if (artistName !== null && artistName !== creation.artistName) {
          preferencesStore.getState().updatePreferences({ lastArtistName: artistName });
        }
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

      deleteCreation: (creationId) =>
        runDeletion({
          deleteStoredData: () => creationRepository.deleteCreation(creationId),
          supersedes: (key) => key === `creation:${creationId}`,
          onDeleted() {
            markDeleted(creationId);
            set({ creations: getOtherCreations(creationId) });
          },
        }),

      clearCreations() {
        [...get().creations, ...emptiedDrafts.values()].forEach(({ id }) => markDeleted(id));
        set({ creations: [] });
      },
    };
  });
}
