import { MathUtils } from 'three';

import { playTickHaptic } from '@/components/feedback';
import { getById } from '@/domain/content';
import type { Part } from '@/domain/creation';
import type { Figure } from '@/domain/figure/figure';
import { projectSphere, type ScreenPoint, type Viewport } from '@/domain/figure/projection';
import { getViewRotation, rotatePart, snapAngle } from '@/domain/figure/rotation';
import { previewScale, scalePart } from '@/domain/figure/scaling';
import { beginPartDrag, dragPart, type PartDrag } from '@/domain/figure/translation';
import type { EditorStores } from '@/features/workshop/workshop-context';
import { getViewport } from '@/store/workshop/view-store';

import type { GestureSession } from './gesture-session';

const TILT_DEGREES_PER_POINT = 0.75;

export interface PartGestureStart {
  stores: EditorStores;
  viewport: Viewport;
  partId: string;
  startPoint: ScreenPoint;
}

export function startMove(start: PartGestureStart): GestureSession<ScreenPoint> {
  const { stores, viewport, partId, startPoint } = start;
  const drag = beginPartDrag(stores.workshopStore.getState().getFigure(), partId);
  const center = projectSphere(viewport, drag.collider.sphere) ?? startPoint;

  return startDrag(start, drag, { x: center.x - startPoint.x, y: center.y - startPoint.y });
}

/** Drags a new part out of the tray. It exists only in the preview until the finger lifts. */
export function startAdd(
  stores: EditorStores,
  objectId: string,
  startPoint: ScreenPoint,
): GestureSession<ScreenPoint> | null {
  const { createPart, getFigure, selectPart } = stores.workshopStore.getState();
  const viewport = getViewport(stores.viewStore.getState());
  const part = createPart(objectId);
  if (!viewport || typeof part === 'string') {
    return null;
  }

  const figure = getFigure();
  const drag = beginPartDrag({ ...figure, parts: [...figure.parts, part] }, part.id);
  const session = startDrag({ stores, viewport, partId: part.id, startPoint }, drag, {
    x: 0,
    y: 0,
  });
  session.update(startPoint);
  selectPart(part.id);
  return session;
}

/** `grabOffset` leads from the finger to the centre of the part. */
function startDrag(
  start: PartGestureStart,
  drag: PartDrag,
  grabOffset: ScreenPoint,
): GestureSession<ScreenPoint> {
  const { viewStore } = start.stores;

  return startPartEdit(start, (_, { x, y }) => {
    // In AR the camera keeps moving during the drag.
    const viewport = getViewport(viewStore.getState()) ?? start.viewport;
    const { parts, contact } = dragPart(drag, viewport, {
      x: x + grabOffset.x,
      y: y + grabOffset.y,
    });
    viewStore.setState({ dragContactPoint: contact?.point ?? null });
    return parts;
  });
}

/** The part follows the finger around `center`, like a dial. */
export function startRotate(
  start: PartGestureStart,
  center: ScreenPoint,
): GestureSession<ScreenPoint> {
  const { viewport, partId, startPoint } = start;
  const getBearing = ({ x, y }: ScreenPoint): number =>
    MathUtils.radToDeg(Math.atan2(y - center.y, x - center.x));
  let wasSnapped = true;

  return startPartEdit(start, (figure, point) => {
    const angle = getBearing(point) - getBearing(startPoint);
    const roll = snapAngle(angle);
    const isSnapped = roll !== angle;
    if (isSnapped && !wasSnapped) {
      playTickHaptic();
    }
    wasSnapped = isSnapped;
    return rotatePart(figure, partId, getViewRotation(viewport.cameraPose, { roll }));
  });
}

/** The part rolls under the finger, like a trackball. */
export function startTilt(start: PartGestureStart): GestureSession<ScreenPoint> {
  const { viewport, partId, startPoint } = start;

  return startPartEdit(start, (figure, { x, y }) => {
    const yaw = snapAngle((x - startPoint.x) * TILT_DEGREES_PER_POINT);
    const pitch = snapAngle((y - startPoint.y) * TILT_DEGREES_PER_POINT);
    return rotatePart(figure, partId, getViewRotation(viewport.cameraPose, { yaw, pitch }));
  });
}

export function startScale(start: PartGestureStart): GestureSession<number> {
  const { stores, partId } = start;
  const initialScale = getById(stores.workshopStore.getState().parts, partId).scale;
  let scale = initialScale;
  const session = startPartEdit(start, (figure, isFinal: boolean) =>
    isFinal ? scalePart(figure, partId, scale) : previewScale(figure, partId, scale),
  );

  return {
    update(pinchScale) {
      scale = initialScale * pinchScale;
      session.update(false);
    },
    end(isCompleted) {
      session.update(true);
      session.end?.(isCompleted);
    },
  };
}

/** Selects the part and previews `getEditedParts`. An interrupted gesture leaves no change. */
function startPartEdit<Input>(
  { stores, partId }: PartGestureStart,
  getEditedParts: (figure: Figure, input: Input) => readonly Part[],
): GestureSession<Input> {
  const { selectedPartId, selectPart, beginTransaction } = stores.workshopStore.getState();
  const transaction = beginTransaction();
  stores.viewStore.setState({ isEditGestureActive: true });
  selectPart(partId);

  return {
    update: (input) => transaction.preview(getEditedParts(transaction.figure, input)),
    end(isCompleted) {
      if (isCompleted) {
        transaction.commit();
      } else {
        transaction.cancel();
        selectPart(selectedPartId);
      }
      stores.viewStore.setState({ isEditGestureActive: false, dragContactPoint: null });
    },
  };
}
