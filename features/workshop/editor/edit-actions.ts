import { findById } from '@/domain/content';
import type { Part } from '@/domain/creation';
import { createColliders } from '@/domain/figure/collider';
import type { EditResult } from '@/domain/figure/edit-context';
import { applyEdit, type Edit } from '@/domain/figure/edits';
import { fillGuideSlot, type GuideProgress } from '@/domain/figure/guides/guide-steps';
import type { GuideId } from '@/domain/figure/guides/guides';
import { recordEdit, redoEdit, undoEdit, type History } from '@/domain/figure/history';
import { pickTouchedPart } from '@/domain/figure/picking';
import type { ScreenPoint } from '@/domain/figure/projection';

import type { EditorCore } from './editor-core';
import type { EditError } from './editor-state';

type WithoutPartId<Union> = Union extends { partId: string } ? Omit<Union, 'partId'> : never;

/** An `Edit` whose `partId` is the selection. */
type SelectedPartEdit = WithoutPartId<Edit>;

/** What one press does. Each action returns why it was not applied, or null. */
export interface EditActions {
  selectPart: (partId: string | null) => EditError | null;
  /**
   * Selects the part under a fingertip, or clears the selection. On the guide's ghost it adds the
   * suggested object. On a part it keeps the Surface sheet open.
   */
  selectPartAt: (point: ScreenPoint) => EditError | null;
  /** Fills the guide's next slot, if there is one. */
  addPart: (objectId: string) => EditError | null;
  editSelectedPart: (edit: SelectedPartEdit) => EditError | null;
  undo: () => EditError | null;
  redo: () => EditError | null;
  setSymmetry: (isSymmetryEnabled: boolean) => EditError | null;
  /** Null closes the guide and keeps its parts. Without parts, the panel then shows the ideas. */
  setGuide: (guideId: GuideId | null) => EditError | null;
}

export function createEditActions(core: EditorCore): EditActions {
  const { store, runAction, commit } = core;

  function applyHistory(history: History): EditError | null {
    if (removesLastPart(core, history)) {
      return 'lastPart';
    }
    commit({ history });
    return null;
  }

  function selectPartAt(point: ScreenPoint): EditError | null {
    const wasSurfaceSheetOpen = store.getState().interaction.kind === 'surface';

    return runAction((context) => {
      const { guide } = store.getState();
      const ghostParts = guide?.step?.ghostParts ?? [];
      const colliders = createColliders([...context.parts, ...ghostParts], context.getGeometry);
      const part = pickTouchedPart(colliders, context.viewport, point)?.part;
      if (guide && part && ghostParts.includes(part)) {
        return commitGuideSlot(core, fillGuideSlot(context, guide.progress, part.objectId));
      }
      commit({ selectedPartId: part?.id ?? null });
      if (part && wasSurfaceSheetOpen) {
        showSurfacePreview(core, context.parts);
      }
      return null;
    });
  }

  return {
    selectPart: (selectedPartId) => runAction(() => commit({ selectedPartId })),

    selectPartAt,

    addPart: (objectId) =>
      runAction((context) => {
        const { guide, selectedPartId: supportPartId } = store.getState();
        return guide?.step
          ? commitGuideSlot(core, fillGuideSlot(context, guide.progress, objectId))
          : commitResult(core, applyEdit(context, { type: 'add', objectId, supportPartId }));
      }),

    editSelectedPart: (edit) =>
      runAction((context) => {
        const part = findById(context.parts, store.getState().selectedPartId);
        return part
          ? commitResult(core, applyEdit(context, { ...edit, partId: part.id }))
          : 'noSelection';
      }),

    undo: () => runAction(() => applyHistory(undoEdit(store.getState().history))),
    redo: () => runAction(() => applyHistory(redoEdit(store.getState().history))),

    setSymmetry: (isSymmetryEnabled) => runAction(() => store.setState({ isSymmetryEnabled })),

    setGuide: (guideId) =>
      runAction(() => {
        // A guide hides the Symmetry switch.
        store.setState({ isSymmetryEnabled: false });
        commit({ guideProgress: guideId && { guideId, slotPartIds: {} } });
      }),
  };
}

/** Opens the Surface sheet, or updates it, with `parts` as its uncommitted result. */
export function showSurfacePreview({ store, commit }: EditorCore, parts: readonly Part[]): void {
  const { selectedPartId, history } = store.getState();
  store.setState({
    interaction: {
      kind: 'surface',
      previousSelectedPartId: selectedPartId,
      preview: { parts, jointPoint: null },
      commit: () => commit({ history: recordEdit(history, parts) }),
    },
  });
}

/** Leaves nothing selected, so that the next ghost is the only outlined part. */
export function commitGuideSlot(
  core: EditorCore,
  { result, progress }: ReturnType<typeof fillGuideSlot>,
): EditError | null {
  return commitResult(
    core,
    result.isApplied ? { ...result, selectedPartId: null } : result,
    progress,
  );
}

function commitResult(
  core: EditorCore,
  result: EditResult,
  guideProgress?: GuideProgress,
): EditError | null {
  if (!result.isApplied) {
    return result.error;
  }
  const previousHistory = core.store.getState().history;
  const history = recordEdit(previousHistory, result.parts);
  if (removesLastPart(core, history)) {
    return 'lastPart';
  }
  if (result.parts.length > previousHistory.present.length) {
    // The new part may lie outside a zoomed view.
    core.store.setState({ isZoomed: false });
  }
  core.commit({ history, selectedPartId: result.selectedPartId, guideProgress });
  return null;
}

function removesLastPart({ options }: EditorCore, history: History): boolean {
  return history.present.length === 0 && options.isCreationFinished();
}
