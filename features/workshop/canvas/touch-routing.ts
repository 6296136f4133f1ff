import { playTickHaptic } from '@/components/feedback';
import { createColliders } from '@/domain/figure/collider';
import { pickTouchedPart } from '@/domain/figure/picking';
import { getScreenDistance, type ScreenPoint, type Viewport } from '@/domain/figure/projection';
import { getViewRotation, rotatePart } from '@/domain/figure/rotation';
import { findHandle } from '@/domain/figure/selection-handles';
import type { EditorStores } from '@/features/workshop/workshop-context';

import { startOrbit, startZoom } from './camera-gestures';
import { getCurrentSelectionLayout } from './canvas-layout';
import type { GestureSession } from './gesture-session';
import { startMove, startRotate, startScale, startTilt } from './part-gestures';

/** A drag this near to the selected part's centre takes that part, even through a ring's hole. */
const CENTER_GRAB_RADIUS = 26;
const HANDLE_TAP_ANGLES = { rotate: { roll: 90 }, tilt: { pitch: 90 } };

export interface CanvasTouch {
  stores: EditorStores;
  viewport: Viewport;
  point: ScreenPoint;
  /** False in AR, where the visitor moves the camera by walking. */
  canMoveCamera: boolean;
}

/** Activates the handle at `point`, else selects the part there, else clears the selection. */
export function handleTap(touch: CanvasTouch, onMoveHandleTap: () => void): void {
  const { stores, viewport, point } = touch;
  const { selectedPartId, selectPart, getFigure, commitParts } = stores.workshopStore.getState();
  const selection = getCurrentSelectionLayout(stores);
  const handleKind = selection && findHandle(selection.handles, point);

  if (!handleKind || selectedPartId === null) {
    selectPart(findTouchedPartId(touch));
  } else if (handleKind === 'move') {
    onMoveHandleTap();
  } else {
    const rotation = getViewRotation(viewport.cameraPose, HANDLE_TAP_ANGLES[handleKind]);
    commitParts(rotatePart(getFigure(), selectedPartId, rotation));
    playTickHaptic();
  }
}

export function startPan(touch: CanvasTouch): GestureSession<ScreenPoint> | null {
  const { stores, viewport, point, canMoveCamera } = touch;
  const { selectedPartId } = stores.workshopStore.getState();
  const selection = getCurrentSelectionLayout(stores);

  if (selection && selectedPartId !== null) {
    const start = { stores, viewport, partId: selectedPartId, startPoint: point };
    const handleKind = findHandle(selection.handles, point);
    if (handleKind === 'rotate') {
      return startRotate(start, selection.ring);
    }
    if (handleKind === 'tilt') {
      return startTilt(start);
    }
    if (handleKind === 'move' || getScreenDistance(selection.ring, point) <= CENTER_GRAB_RADIUS) {
      return startMove(start);
    }
  }

  const partId = findTouchedPartId(touch);
  if (partId !== null) {
    return startMove({ stores, viewport, partId, startPoint: point });
  }
  return canMoveCamera ? startOrbit(stores, point) : null;
}

export function startPinch(touch: CanvasTouch): GestureSession<number> | null {
  const { stores, viewport, point, canMoveCamera } = touch;
  const partId = stores.workshopStore.getState().selectedPartId;
  if (partId !== null) {
    return startScale({ stores, viewport, partId, startPoint: point });
  }
  return canMoveCamera ? startZoom(stores, viewport, point) : null;
}

function findTouchedPartId({ stores, viewport, point }: CanvasTouch): string | null {
  const { parts, getGeometry } = stores.workshopStore.getState().getFigure();
  return pickTouchedPart(createColliders(parts, getGeometry), viewport, point)?.part.id ?? null;
}
