import { findById } from '@/domain/content';
import type { Part } from '@/domain/creation';
import { createCollider, createColliders } from '@/domain/figure/collider';
import { getAddError } from '@/domain/figure/edit-context';
import { applyEdit } from '@/domain/figure/edits';
import {
  beginAddDrag,
  beginMoveDrag,
  beginScale,
  beginSpin,
  beginTurn,
  type DragInput,
  getJointPoint,
  type GesturePreview,
  type PartGesture,
} from '@/domain/figure/gestures';
import { fillGuideSlot } from '@/domain/figure/guides/guide-steps';
import { recordEdit } from '@/domain/figure/history';
import { pickTouchedPart } from '@/domain/figure/picking';
import { getScreenDistance, projectPoint, type ScreenPoint } from '@/domain/figure/projection';
import type { ViewAngles } from '@/domain/figure/rotation';

import { commitGuideSlot, showSurfacePreview } from './edit-actions';
import type { ActionContext, EditorCore, GestureSession } from './editor-core';
import { getViewport, type EditError, type PartInteractionKind } from './editor-state';

/** A drag this near to the selected part's centre moves that part, even through a ring's hole. */
const CENTER_GRAB_RADIUS = 26;

/** Each `begin` method returns null when the editor is busy or its part is missing. */
export interface PartInteractions {
  /** Drags a new part out of the tray. Returning it to the panel adds nothing. */
  beginAdd: (objectId: string, point: ScreenPoint) => GestureSession<ScreenPoint> | null;
  /** Drags the part under a fingertip. */
  beginMoveAt: (point: ScreenPoint) => GestureSession<ScreenPoint> | null;
  /** Moves the selected part as far as the finger moves from `point`. */
  beginMove: (point: ScreenPoint) => GestureSession<ScreenPoint> | null;
  beginTurn: () => GestureSession<ViewAngles> | null;
  /** The input is in degrees. */
  beginSpin: () => GestureSession<number> | null;
  /** The input multiplies the scale at the start. */
  beginScale: () => GestureSession<number> | null;
  /** Opens the Surface sheet. Its previews for one selection are one undo step. */
  beginSurface: () => EditError | null;
  /** Applies to the whole figure when nothing is selected. Requires `beginSurface`. */
  previewSurface: (surfaceId: string | null, isForWholeFigure: boolean) => void;
}

export function createPartInteractions(core: EditorCore): PartInteractions {
  const { store, runAction, beginGesture, startSession } = core;

  function commitParts(parts: readonly Part[]): void {
    core.commit({ history: recordEdit(store.getState().history, parts) });
  }

  function startPartSession<Input>(
    kind: PartInteractionKind,
    context: ActionContext,
    gesture: PartGesture<Input>,
    commitInput = (input: Input): void => commitParts(gesture.finish(input)),
  ): GestureSession<Input> {
    const previousSelectedPartId = store.getState().selectedPartId;
    const preview = { parts: context.parts, jointPoint: null };

    return startSession(
      { kind, previousSelectedPartId, preview, commit: () => core.commit() },
      (input: Input) =>
        store.setState({
          selectedPartId: gesture.partId,
          interaction: {
            kind,
            previousSelectedPartId,
            preview: gesture.preview(input),
            commit: () => commitInput(input),
          },
        }),
    );
  }

  /** Pauses while the figure is hidden. In AR the camera keeps moving during a drag. */
  function createPointSession(session: GestureSession<DragInput>): GestureSession<ScreenPoint> {
    function update(point: ScreenPoint): void {
      const viewport = getViewport(store.getState());
      if (viewport) {
        session.update({ viewport, point });
      }
    }
    return { ...session, update };
  }

  function startMove(
    context: ActionContext,
    part: Part,
    point: ScreenPoint,
  ): GestureSession<ScreenPoint> {
    const gesture = beginMoveDrag(context, part.id, { viewport: context.viewport, point });
    return createPointSession(startPartSession('move', context, gesture));
  }

  function beginOnSelectedPart<Input>(
    start: (context: ActionContext, part: Part) => GestureSession<Input>,
  ): GestureSession<Input> | null {
    return beginGesture((context) => {
      const part = findById(context.parts, store.getState().selectedPartId);
      return part ? start(context, part) : null;
    });
  }

  function beginAdd(objectId: string, point: ScreenPoint): GestureSession<ScreenPoint> | null {
    return beginGesture((context) => {
      // Read now, because a rotation changes the layout before it finishes the gesture.
      const { layout, guide } = store.getState();
      const slot = guide?.step ? fillGuideSlot(context, guide.progress, objectId) : null;
      if (getAddError(context, [objectId]) || slot?.result.isApplied === false) {
        return null;
      }
      const drag = beginAddDrag(context, objectId);
      const gesture = slot?.result.isApplied ? snapToSlot(context, drag, slot.result.parts) : drag;
      const isOverPanel = ({ x, y }: ScreenPoint): boolean =>
        x > layout.figureArea.right || y > layout.figureArea.bottom;
      let hasLeftPanel = false;

      function commitDrop(input: DragInput): void {
        if (hasLeftPanel && isOverPanel(input.point)) {
          core.cancelInteraction();
        } else if (slot) {
          commitGuideSlot(core, slot);
        } else {
          commitParts(gesture.finish(input));
        }
      }

      const session = createPointSession(startPartSession('add', context, gesture, commitDrop));
      function update(nextPoint: ScreenPoint): void {
        hasLeftPanel ||= !isOverPanel(nextPoint);
        session.update(nextPoint);
      }
      update(point);
      return { ...session, update };
    });
  }

  return {
    beginAdd,

    beginMoveAt: (point) =>
      beginGesture((context) => {
        const part = findGrabbedPart(context, store.getState().selectedPartId, point);
        return part ? startMove(context, part, point) : null;
      }),

    beginMove: (point) => beginOnSelectedPart((context, part) => startMove(context, part, point)),

    beginTurn: () =>
      beginOnSelectedPart((context, { id }) =>
        startPartSession('turn', context, beginTurn(context, id)),
      ),

    beginSpin: () =>
      beginOnSelectedPart((context, { id }) =>
        startPartSession('spin', context, beginSpin(context, id)),
      ),

    beginScale: () =>
      beginOnSelectedPart((context, { id }) =>
        startPartSession('scale', context, beginScale(context, id)),
      ),

    beginSurface: () => runAction((context) => showSurfacePreview(core, context.parts)),

    previewSurface(surfaceId, isForWholeFigure) {
      const { interaction, selectedPartId } = store.getState();
      const context = core.getActionContext();
      if (interaction.kind !== 'surface' || !context) {
        return;
      }
      const partId = isForWholeFigure ? null : selectedPartId;
      const result = applyEdit(context, { type: 'surface', partId, surfaceId });
      if (result.isApplied) {
        showSurfacePreview(core, result.parts);
      }
    },
  };
}

/** Shows `filledParts`, the figure with the guide's slot filled, wherever `drag` would join. */
function snapToSlot(
  context: ActionContext,
  drag: PartGesture<DragInput>,
  filledParts: readonly Part[],
): PartGesture<DragInput> {
  const partId = filledParts[context.parts.length].id;
  const jointPoint = getJointPoint({ ...context, parts: filledParts }, partId);

  function preview(input: DragInput): GesturePreview {
    const dragPreview = drag.preview(input);
    const parts = dragPreview.parts.map((part) =>
      part.id === drag.partId ? { ...part, id: partId } : part,
    );
    return dragPreview.jointPoint ? { parts: filledParts, jointPoint } : { ...dragPreview, parts };
  }
  return { partId, preview, finish: () => filledParts };
}

function findGrabbedPart(
  { parts, getGeometry, viewport }: ActionContext,
  selectedPartId: string | null,
  point: ScreenPoint,
): Part | undefined {
  const touched = pickTouchedPart(createColliders(parts, getGeometry), viewport, point);
  const selectedPart = findById(parts, selectedPartId);
  if (!selectedPart) {
    return touched?.part;
  }
  const { sphere } = createCollider(selectedPart, getGeometry);
  const center = projectPoint(viewport, sphere.center);
  const isNearCenter = center !== null && getScreenDistance(center, point) <= CENTER_GRAB_RADIUS;
  const isSmaller = !touched || sphere.radius <= touched.sphere.radius;
  return isNearCenter && isSmaller ? selectedPart : touched?.part;
}
