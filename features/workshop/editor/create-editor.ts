import type { StoreApi } from 'zustand/vanilla';

import type { GetGeometry } from '@/domain/figure/figure';
import { getLevelAxes } from '@/domain/figure/projection';

import { startAutosave } from './autosave';
import { createEditActions, type EditActions } from './edit-actions';
import { createEditorCore, type EditorOptions } from './editor-core';
import { getViewport, type EditorState } from './editor-state';
import { createPartInteractions, type PartInteractions } from './part-interactions';
import { createViewActions, type ViewActions } from './view-actions';

/** Owns one open creation. It has no `setState`: every change is one of its actions. */
export interface Editor
  extends Omit<StoreApi<EditorState>, 'setState'>, EditActions, PartInteractions, ViewActions {
  creationId: string;
  getGeometry: GetGeometry;
  /** Commits what the active interaction shows. */
  finishInteraction: () => void;
  cancelInteraction: () => void;
  /** Finishes the active interaction and flushes the autosave. */
  save: () => void;
  /** Saves, and makes the side that the visitor sees the figure's front. Requires one part. */
  prepareSigning: () => void;
}

export function createEditor(options: EditorOptions): Editor {
  const core = createEditorCore(options);
  const { store, finishInteraction, cancelInteraction } = core;
  const { getState, getInitialState, subscribe } = store;
  const flushAutosave = startAutosave(store, options.saveParts);

  function save(): void {
    finishInteraction();
    flushAutosave();
  }

  function prepareSigning(): void {
    save();
    const viewport = getViewport(getState());
    if (viewport) {
      const { forward } = getLevelAxes(viewport.cameraPose);
      const frontAzimuthRad = Math.atan2(-forward.x, -forward.z);
      options.saveFrontAzimuth(frontAzimuthRad);
      store.setState({ frontAzimuthRad });
    }
  }

  return {
    creationId: options.creationId,
    getGeometry: options.getGeometry,
    getState,
    getInitialState,
    subscribe,
    finishInteraction,
    cancelInteraction,
    save,
    prepareSigning,
    ...createEditActions(core),
    ...createPartInteractions(core),
    ...createViewActions(core),
  };
}
