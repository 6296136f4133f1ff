import { createStore, type StoreApi } from 'zustand/vanilla';

import { findById } from '@/domain/content';
import type { Creation, Part } from '@/domain/creation';
import type { Figure, GetGeometry } from '@/domain/figure/figure';
import {
  createHistory,
  recordEdit,
  redoEdit,
  undoEdit,
  type History,
} from '@/domain/figure/history';
import { addReflection, isReflectionHidden } from '@/domain/figure/mirroring';
import { deletePart } from '@/domain/figure/part-tree';
import { addPart } from '@/domain/figure/placement';
import { getSteppedScale, scalePart } from '@/domain/figure/scaling';
import type { AppStores } from '@/store/create-app-stores';

import { getAddRefusal, type EditRefusal } from './edit-refusals';

export const AUTOSAVE_DEBOUNCE_MS = 1000;

interface WorkshopStoreOptions {
  creationId: string;
  initialParts: readonly Part[];
  stores: Pick<AppStores, 'creations' | 'progress'>;
  getGeometry: GetGeometry;
  generateId: () => string;
}

/** One gesture or one open sheet. Any other edit ends it, after which its methods do nothing. */
export interface EditTransaction {
  /** The committed figure, from which every preview is computed. */
  figure: Figure;
  preview: (parts: readonly Part[]) => void;
  /** Records the last preview as one undo step. */
  commit: () => void;
  cancel: () => void;
}

export interface WorkshopState {
  creationId: string;
  history: History;
  /** What the renderers draw: the preview of an open transaction, else `history.present`. */
  parts: readonly Part[];
  selectedPartId: string | null;
  isAutosavePending: boolean;

  getFigure: () => Figure;
  selectPart: (partId: string | null) => void;
  beginTransaction: () => EditTransaction;
  /** The only action that adds history. */
  commitParts: (parts: readonly Part[]) => void;

  /** Returns a part for a transaction to add, or the reason why none may be added. */
  createPart: (objectId: string) => Part | EditRefusal;
  addPart: (objectId: string) => EditRefusal | null;
  duplicateSelectedPart: () => EditRefusal | null;
  mirrorSelectedPart: () => EditRefusal | null;
  deleteSelectedPart: () => EditRefusal | null;
  scaleSelectedPart: (stepCount: number) => EditRefusal | null;
  undo: () => EditRefusal | null;
  redo: () => EditRefusal | null;

  flushAutosave: () => void;
  /** Flushes the autosave, and discards a draft that has no parts. */
  closeCreation: () => void;
}

export type WorkshopStore = StoreApi<WorkshopState>;

export function getSelectedPart({ parts, selectedPartId }: WorkshopState): Part | undefined {
  return findById(parts, selectedPartId);
}

/** Creates the editing state of one open creation. */
export function createWorkshopStore(options: WorkshopStoreOptions): WorkshopStore {
  const { creationId, initialParts, stores, getGeometry, generateId } = options;
  let autosaveTimer: ReturnType<typeof setTimeout> | undefined;
  let openTransaction: EditTransaction | null = null;

  function getCreationStatus(): Creation['status'] | undefined {
    return findById(stores.creations.getState().creations, creationId)?.status;
  }

  return createStore<WorkshopState>((set, get) => {
    function applyHistory(history: History): EditRefusal | null {
      const parts = history.present;
      if (parts.length === 0 && getCreationStatus() === 'finished') {
        return 'lastPart';
      }
      const isChanged = history !== get().history;
      if (isChanged) {
        clearTimeout(autosaveTimer);
        autosaveTimer = setTimeout(get().flushAutosave, AUTOSAVE_DEBOUNCE_MS);
      }
      openTransaction = null;
      set({
        history,
        parts,
        selectedPartId: findById(parts, get().selectedPartId)?.id ?? null,
        isAutosavePending: isChanged || get().isAutosavePending,
      });
      return null;
    }

    function commitParts(parts: readonly Part[]): EditRefusal | null {
      return applyHistory(recordEdit(get().history, parts));
    }

    function createPart(objectId: string): Part | EditRefusal {
      const parts = get().history.present;
      return (
        getAddRefusal(parts, objectId, stores.progress.getState().objectStates) ?? {
          id: generateId(),
          creationId,
          objectId,
          surfaceId: null,
          parentPartId: null,
          twinPartId: null,
          position: [0, 0, 0],
          rotation: [0, 0, 0, 1],
          scale: 1,
          order: Math.max(-1, ...parts.map((part) => part.order)) + 1,
        }
      );
    }

    /** Creates a part with the fields of `template`, commits what `insertPart` returns, and selects it. */
    function commitNewPart(
      template: Pick<Part, 'objectId'> & Partial<Part>,
      insertPart: (figure: Figure, part: Part) => readonly Part[],
    ): EditRefusal | null {
      const part = createPart(template.objectId);
      if (typeof part === 'string') {
        return part;
      }
      const { id, order } = part;
      commitParts(insertPart(get().getFigure(), { ...part, ...template, id, order }));
      set({ selectedPartId: id });
      return null;
    }

    function editSelectedPart(
      applyEdit: (figure: Figure, part: Part) => EditRefusal | null,
    ): EditRefusal | null {
      const figure = get().getFigure();
      const part = findById(figure.parts, get().selectedPartId);
      return part ? applyEdit(figure, part) : 'noSelection';
    }

    return {
      creationId,
      history: createHistory(initialParts),
      parts: initialParts,
      selectedPartId: null,
      isAutosavePending: false,

      getFigure: () => ({ parts: get().history.present, getGeometry }),
      selectPart: (partId) => set({ selectedPartId: findById(get().parts, partId)?.id ?? null }),
      commitParts,
      createPart,

      beginTransaction() {
        openTransaction?.cancel();
        const runWhileOpen = (action: () => void): void => {
          if (openTransaction === transaction) {
            action();
          }
        };
        const transaction: EditTransaction = {
          figure: get().getFigure(),
          preview: (parts) => runWhileOpen(() => set({ parts })),
          commit: () => runWhileOpen(() => commitParts(get().parts)),
          cancel: () => runWhileOpen(() => applyHistory(get().history)),
        };
        openTransaction = transaction;
        return transaction;
      },

      addPart: (objectId) =>
        commitNewPart({ objectId }, (figure, part) => addPart(figure, part, get().selectedPartId)),

      duplicateSelectedPart: () =>
        editSelectedPart((_, original) =>
          commitNewPart(original, (figure, copy) => addPart(figure, copy, original.id)),
        ),

      mirrorSelectedPart: () =>
        editSelectedPart(
          ({ parts }, original) =>
            getAddRefusal(parts, original.objectId, stores.progress.getState().objectStates) ??
            (isReflectionHidden(parts, original)
              ? 'hiddenReflection'
              : commitNewPart(original, addReflection)),
        ),

      deleteSelectedPart: () =>
        editSelectedPart(({ parts }, part) => commitParts(deletePart(parts, part.id))),

      scaleSelectedPart: (stepCount) =>
        editSelectedPart((figure, part) => {
          const scale = getSteppedScale(part.scale, stepCount);
          if (scale === part.scale) {
            return stepCount > 0 ? 'maxScale' : 'minScale';
          }
          return commitParts(scalePart(figure, part.id, scale));
        }),

      undo: () => applyHistory(undoEdit(get().history)),
      redo: () => applyHistory(redoEdit(get().history)),

      flushAutosave() {
        clearTimeout(autosaveTimer);
        if (get().isAutosavePending) {
          stores.creations.getState().saveParts(creationId, get().history.present);
          set({ isAutosavePending: false });
        }
      },

      closeCreation() {
        get().flushAutosave();
        if (get().history.present.length === 0 && getCreationStatus() === 'draft') {
          stores.creations.getState().deleteCreation(creationId);
        }
      },
    };
  });
}
