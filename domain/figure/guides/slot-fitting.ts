import { Ray, Vector3 } from 'three';

import type { Part } from '@/domain/creation';
import {
  castRay,
  createCollider,
  estimateExtent,
  getAxis,
  getCollider,
  updateCollider,
  type Collider,
} from '@/domain/figure/collider';
import { DOWN, FRONT, RIGHT, UP, type Figure, type GetGeometry } from '@/domain/figure/figure';
import { getSideJoint, type Joint } from '@/domain/figure/joint';
import { getModelShape, type ModelShape } from '@/domain/figure/model-shape';
import { clampScale } from '@/domain/figure/scaling';
import { aimNewPart, orientPart, seatPart } from '@/domain/figure/seating';
import { getJoinedReflection, getMirrorPlane } from '@/domain/figure/symmetry';

import type { Slot } from './guides';

const METERS_PER_CM = 0.01;
/** Depth matters less than the outline, which is what the visitor sees first. */
const DEPTH_ERROR_WEIGHT = 0.35;
const SLENDER_ERROR_WEIGHT = 0.3;
/** A part of its parent's object would not stand out against it. */
const SAME_OBJECT_ERROR = 0.8;
/** A model of other proportions may exceed the slot's longer side by this factor. */
const MAX_OVERSIZE_FACTOR = 1.15;
/** A slot or a model is elongated when one side exceeds the other by this factor. */
const MIN_ELONGATION = 1.4;
/** A slot whose `side` has a larger Y than this is on top of its parent. */
const MIN_TOP_SIDE_Y = 0.5;

/** Returns the one of `objectIds` whose proportions are nearest to those of `slot`. */
export function findBestObject(
  slot: Slot,
  objectIds: readonly string[],
  parentObjectId: string | undefined,
  getGeometry: GetGeometry,
): string {
  const [width, length, depth] = slot.sizeCm;
  const errors = objectIds.map((objectId) => {
    const { x, y, z } = getSizeInSlot(slot, getModelShape(getGeometry(objectId)));
    const outlineError = getRatioError(x / y, width / length);
    const depthError = getRatioError(z / y, depth / length);
    return (
      outlineError +
      DEPTH_ERROR_WEIGHT * depthError +
      (objectId === parentObjectId ? SAME_OBJECT_ERROR : 0)
    );
  });
  return objectIds[errors.indexOf(Math.min(...errors))];
}

/** Both ratios are relative to the length. In a slender slot, any slender model is a fair fit. */
function getRatioError(ratio: number, expectedRatio: number): number {
  const isSlender = Math.max(ratio, expectedRatio) < 1 / MIN_ELONGATION;
  return (isSlender ? SLENDER_ERROR_WEIGHT : 1) * Math.abs(Math.log(ratio / expectedRatio));
}

/** A wide, round model stands on its side in a long slot. */
function isTurnedInSlot(
  { sizeCm: [width, length] }: Slot,
  { kind, halfSize }: ModelShape,
): boolean {
  return (
    kind === 'round' && length > MIN_ELONGATION * width && halfSize.x > MIN_ELONGATION * halfSize.y
  );
}

function getSizeInSlot(slot: Slot, shape: ModelShape): Vector3 {
  const { x, y, z } = shape.halfSize.clone().multiplyScalar(2 / METERS_PER_CM);
  return isTurnedInSlot(slot, shape) ? new Vector3(y, x, z) : new Vector3(x, y, z);
}

/** Returns the scale at which `shape` covers as much of the view as the ideal object of `slot`. */
export function getSlotScale(slot: Slot, shape: ModelShape): number {
  const [width, length] = slot.sizeCm;
  const { x, y } = getSizeInSlot(slot, shape);
  const maxScale = (MAX_OVERSIZE_FACTOR * Math.max(width, length)) / Math.max(x, y);
  return clampScale(Math.min(Math.sqrt((width * length) / (x * y)), maxScale));
}

/**
 * Returns the part, or pair of parts, posed in `slot` of the guide `slots`. Without a
 * `parentPartId` they stand where the parent's ideal object would carry them.
 */
export function poseInSlot(
  figure: Figure,
  slots: readonly Slot[],
  slot: Slot,
  [part, twin]: readonly Part[],
  parentPartId: string | null,
): Part[] {
  const oriented = orientInSlot(createCollider(part, figure.getGeometry), slots, slot);
  const joint = parentPartId === null ? null : getSlotJoint(figure, slot, parentPartId);
  const posed = joint
    ? seatPart(oriented, joint)
    : updateCollider(oriented, { position: getStandingPosition(slots, slot).toArray() });
  if (!twin || !slot.pairAxis) {
    return [posed.part];
  }

  const posedFigure = {
    ...figure,
    parts: [...figure.parts.filter(({ id }) => id !== part.id), posed.part],
  };
  const plane = getMirrorPlane(posedFigure, part.id, new Vector3(...slot.pairAxis));
  const {
    position,
    rotation,
    parentPartId: twinParentId,
  } = getJoinedReflection(posedFigure, part.id, plane, joint).part;
  return [posed.part, { ...twin, position, rotation, parentPartId: twinParentId }];
}

function getStandingPosition(
  slots: readonly Slot[],
  { parent, offset = [0, 0, 0] }: Slot,
): Vector3 {
  const parentSizeCm = slots.find(({ name }) => name === parent)?.sizeCm ?? [0, 0, 0];
  return new Vector3(...offset)
    .multiply(new Vector3(...parentSizeCm))
    .multiplyScalar(METERS_PER_CM / 2);
}

function orientInSlot(collider: Collider, slots: readonly Slot[], slot: Slot): Collider {
  const direction = new Vector3(...(slot.direction ?? slot.side ?? UP.toArray())).normalize();
  const isOnFace = direction.equals(FRONT);
  const aimed = aimNewPart(collider, isOnFace ? UP : direction, FRONT);
  if (isTurnedInSlot(slot, collider.shape)) {
    return orientPart(aimed, getAxis(aimed).cross(FRONT), FRONT);
  }
  // A vessel at the root goes upside down, so that the next part does not fall into it.
  const carriesPart =
    !slot.parent &&
    slots.some(
      ({ parent, side = UP.toArray() }) => parent === slot.name && side[1] > MIN_TOP_SIDE_Y,
    );
  const { center, radius } = aimed.sphere;
  const topHit =
    carriesPart && castRay(aimed, new Ray(center.clone().addScaledVector(UP, radius), DOWN));
  return topHit && topHit.point.y < center.y
    ? orientPart(aimed, getAxis(aimed).negate(), FRONT)
    : aimed;
}

function getSlotJoint(
  figure: Figure,
  { side = UP.toArray(), offset = [0, 0, 0] }: Slot,
  parentPartId: string,
): Joint {
  const parent = getCollider(figure, parentPartId);
  const direction = new Vector3(...side).normalize();
  const halfSize = new Vector3(...[RIGHT, UP, FRONT].map((axis) => estimateExtent(parent, axis)));
  const linePoint = new Vector3(...offset).multiply(halfSize).add(parent.sphere.center);

  // Through the hole of a ring, a pupil lands on the face behind it.
  const ray = new Ray(
    linePoint.clone().addScaledVector(direction, parent.sphere.radius),
    direction.clone().negate(),
  );
  const isOverHole =
    direction.equals(FRONT) && offset.every((ratio) => ratio === 0) && !castRay(parent, ray);
  const supportId = (isOverHole && parent.part.parentPartId) || parentPartId;
  return getSideJoint(getCollider(figure, supportId), direction, linePoint);
}
