import { Plane, Vector3 } from 'three';

import { getById } from '@/domain/content';
import type { Part } from '@/domain/creation';

import { createNewPart, type EditContext } from './edit-context';
import type { Figure } from './figure';
import { getParentContact } from './joining';
import { getLevelAxes, projectPoint, type ScreenPoint, type Viewport } from './projection';
import { getViewRotation, rotatePart, type ViewAngles } from './rotation';
import { previewScale, scalePart } from './scaling';
import { beginPartDrag, dragPart } from './translation';

export interface GesturePreview {
  parts: readonly Part[];
  /** Null while the part is joined to nothing. */
  jointPoint: Vector3 | null;
}

/** A continuous edit. `Input` describes the whole gesture so far, so neither method keeps state. */
export interface PartGesture<Input> {
  partId: string;
  preview: (input: Input) => GesturePreview;
  /** Returns the settled figure to commit. */
  finish: (input: Input) => readonly Part[];
}

export interface DragInput {
  /** In AR the camera keeps moving during a drag. */
  viewport: Viewport;
  point: ScreenPoint;
}

/** Drags a new part out of the tray. Check `getAddError` first. */
export function beginAddDrag(context: EditContext, objectId: string): PartGesture<DragInput> {
  const part = createNewPart(context, objectId);
  return beginDrag({ ...context, parts: [...context.parts, part] }, part.id, { x: 0, y: 0 });
}

/** The part moves as far as the finger does from `start`, which may lie on a handle. */
export function beginMoveDrag(
  context: EditContext,
  partId: string,
  start: DragInput,
): PartGesture<DragInput> {
  const position = new Vector3(...getById(context.parts, partId).position);
  const { x, y } = projectPoint(start.viewport, position) ?? start.point;
  return beginDrag(context, partId, { x: x - start.point.x, y: y - start.point.y });
}

function beginDrag(figure: Figure, partId: string, offset: ScreenPoint): PartGesture<DragInput> {
  const drag = beginPartDrag(figure, partId);
  const preview = ({ viewport, point }: DragInput): GesturePreview => {
    const result = dragPart(drag, viewport, { x: point.x + offset.x, y: point.y + offset.y });
    return { parts: result.parts, jointPoint: result.contact?.point ?? null };
  };
  return { partId, preview, finish: (input) => preview(input).parts };
}

/** Turns the part about its joint. */
export function beginTurn(context: EditContext, partId: string): PartGesture<ViewAngles> {
  const finish = (angles: ViewAngles): readonly Part[] =>
    rotatePart(context, partId, getViewRotation(context.cameraPose, angles));
  return { partId, preview: (angles) => ({ parts: finish(angles), jointPoint: null }), finish };
}

/** Rolls the part around the axis that leaves its joint. The input is in degrees. */
export function beginSpin(context: EditContext, partId: string): PartGesture<number> {
  const { preview, finish } = beginTurn(context, partId);
  return { partId, preview: (yaw) => preview({ yaw }), finish: (yaw) => finish({ yaw }) };
}

/** The input multiplies the scale that the part had at the start. */
export function beginScale(context: EditContext, partId: string): PartGesture<number> {
  const { scale } = getById(context.parts, partId);
  return {
    partId,
    preview: (factor) => ({
      parts: previewScale(context, partId, scale * factor),
      jointPoint: null,
    }),
    finish: (factor) => scalePart(context, partId, scale * factor),
  };
}

/** Returns the point about which the part turns and grows, or null when it has no parent. */
export function getJointPoint(figure: Figure, partId: string): Vector3 | null {
  return getParentContact(figure, partId)?.point ?? null;
}

/** Returns the vertical plane in which the part `partId` is mirrored. */
export function getSymmetryPlane(
  { parts, cameraPose }: Pick<EditContext, 'parts' | 'getGeometry' | 'cameraPose'>,
  partId: string,
): Plane {
  const body = getById(parts, getById(parts, partId).parentPartId ?? partId);
  const { right } = getLevelAxes(cameraPose);
  return new Plane().setFromNormalAndCoplanarPoint(right, new Vector3(...body.position));
}
