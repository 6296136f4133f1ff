import { Vector3, type Vector3Tuple } from 'three';

import { getById } from '@/domain/content';
import type { Part } from '@/domain/creation';
import type { EditContext } from '@/domain/figure/edit-context';
import { applyEdit, type Edit } from '@/domain/figure/edits';
import { beginAddDrag, beginMoveDrag } from '@/domain/figure/gestures';
import { getPartMatrix } from '@/domain/figure/part-matrix';
import { getCameraPose } from '@/domain/orbit-camera';

import { buildCube, FRONT_VIEWPORT, getFrontScreenPoint, getTestGeometry } from './build-figure';

/** Looks along -X, so that the visitor's right is -Z. */
export const SIDE_CAMERA_POSE = getCameraPose({
  target: [0, 0.2, 0],
  distance: 2,
  azimuth: Math.PI / 2,
  elevation: 0,
});

/** A sphere of radius 0.1 that rests on the plinth. */
export const BODY = buildCube('body', [0, 0.1, 0], { objectId: 'sphere', scale: 2 });

/** A rod of length 0.2 that points right from the side of BODY. */
export const ARM = buildCube('arm', [0.18, 0.1, 0], {
  objectId: 'rod',
  parentPartId: 'body',
  rotation: [0, 0, -Math.SQRT1_2, Math.SQRT1_2],
});

/** A sphere of radius 0.025 at the end of ARM. */
export const HAND = buildCube('hand', [0.3, 0.1, 0], {
  objectId: 'sphere',
  scale: 0.5,
  parentPartId: 'arm',
});

let idCount = 0;

export function buildContext(
  parts: readonly Part[],
  overrides: Partial<EditContext> = {},
): EditContext {
  return {
    parts,
    getGeometry: getTestGeometry,
    cameraPose: FRONT_VIEWPORT.cameraPose,
    isSymmetryEnabled: false,
    creationId: 'creation',
    generateId: () => `new-${idCount++}`,
    isObjectCollected: () => true,
    ...overrides,
  };
}

/** Returns the parts after `edit`, which must be applied. */
export function getEditedParts(context: EditContext, edit: Edit) {
  const result = applyEdit(context, edit);
  if (!result.isApplied) {
    throw new Error(`edit "${edit.type}" failed with "${result.error}"`);
  }
  return result.parts;
}

function getDragInput(position: Vector3Tuple) {
  return { viewport: FRONT_VIEWPORT, point: getFrontScreenPoint(position) };
}

/** Drags `objectId` from the tray to where the front camera shows `position`. */
export function dropObject(context: EditContext, objectId: string, position: Vector3Tuple) {
  return beginAddDrag(context, objectId).finish(getDragInput(position));
}

export function dragPart(
  context: EditContext,
  partId: string,
  from: Vector3Tuple,
  to: Vector3Tuple,
) {
  return beginMoveDrag(context, partId, getDragInput(from)).finish(getDragInput(to));
}

export function getPosition(parts: readonly Part[], partId: string) {
  return getById(parts, partId).position;
}

/** Returns the direction of the model's Y axis, along which a rod lies. */
export function getDirection(part: Part) {
  return new Vector3(0, 1, 0).transformDirection(getPartMatrix(part)).toArray();
}

/** Matches an array whose numbers are within 0.005 of `values`: the tolerance of a join. */
export function matchNear(values: readonly number[]) {
  return values.map((value) => expect.closeTo(value, 2));
}
