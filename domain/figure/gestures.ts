import { Vector3, type Plane, type Quaternion } from 'three';

import type { Part } from '@/domain/creation';

import { getCollider } from './collider';
import type { EditContext } from './edit-context';
import type { Figure } from './figure';
import { findJoint } from './joint';
import { getRise, moveSubtree } from './part-tree';
import {
  getAxisRotation,
  getSpinAxis,
  getViewRotation,
  rotateAtJoint,
  type ViewAngles,
} from './rotation';
import { clampScale, createScaleTarget, scaleAtJoint } from './scaling';
import { settleTrees } from './standing';
import { getEditedPartIds, getMirrorNormal, getMirrorPlane, reflectRotation } from './symmetry';

export { beginAddDrag, beginMoveDrag, type DragInput } from './dragging';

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

/** Turns the part about its joint. */
export function beginTurn(context: EditContext, partId: string): PartGesture<ViewAngles> {
  return beginRotation(context, partId, (angles) => getViewRotation(context.cameraPose, angles));
}

/** Rolls the part around the axis that leaves its joint. The input is in degrees. */
export function beginSpin(context: EditContext, partId: string): PartGesture<number> {
  const axis = getSpinAxis(getCollider(context, partId), findJoint(context, partId));
  return beginRotation(context, partId, (degrees) => getAxisRotation(axis, degrees));
}

function beginRotation<Input>(
  context: EditContext,
  partId: string,
  getRotation: (input: Input) => Quaternion,
): PartGesture<Input> {
  const partIds = getEditedPartIds(context, partId);
  const targets = partIds.map((id) => ({
    collider: getCollider(context, id),
    joint: findJoint(context, id),
  }));
  const mirrorNormal = getMirrorNormal(context, partId);

  function preview(input: Input): GesturePreview {
    const rotation = getRotation(input);
    const isIdentity = Math.abs(rotation.w) > 1 - Number.EPSILON;
    const rotations = [rotation, reflectRotation(rotation, mirrorNormal)];
    const parts = isIdentity
      ? context.parts
      : targets.reduce<readonly Part[]>(
          (current, { collider, joint }, index) =>
            moveSubtree(current, rotateAtJoint(collider, joint, rotations[index]).part),
          context.parts,
        );
    return settlePreview(context, parts, partIds, targets[0].joint?.point);
  }
  return { partId, preview, finish: (input) => preview(input).parts };
}

/** The input multiplies the scale that the part had at the start. */
export function beginScale(context: EditContext, partId: string): PartGesture<number> {
  const { preview, finish } = beginResize(context, partId);
  const { scale } = getCollider(context, partId).part;
  return {
    partId,
    preview: (factor) => preview(scale * factor),
    finish: (factor) => finish(scale * factor),
  };
}

/** The input is the new scale. */
export function beginResize(context: EditContext, partId: string): PartGesture<number> {
  const partIds = getEditedPartIds(context, partId);
  const targets = partIds.map((id) => createScaleTarget(context, id));

  function resize(requestedScale: number, quality: 'preview' | 'exact'): GesturePreview {
    const scale = clampScale(requestedScale);
    const parts =
      scale === targets[0].collider.part.scale
        ? context.parts
        : targets.reduce(
            (current, target) => scaleAtJoint(current, target, scale, quality),
            context.parts,
          );
    return settlePreview(context, parts, partIds, targets[0].joint?.point);
  }
  return {
    partId,
    preview: (scale) => resize(scale, 'preview'),
    finish: (scale) => resize(scale, 'exact').parts,
  };
}

/** `jointPoint` moves with the tree of the first of `partIds`. An unchanged figure stays as saved. */
function settlePreview(
  context: EditContext,
  parts: readonly Part[],
  partIds: readonly string[],
  jointPoint: Vector3 | undefined,
): GesturePreview {
  const settledParts =
    parts === context.parts ? parts : settleTrees({ ...context, parts }, partIds);
  const riseM = getRise(parts, settledParts, partIds[0]);
  return {
    parts: settledParts,
    jointPoint: jointPoint?.clone().setY(jointPoint.y + riseM) ?? null,
  };
}

/** Returns the point about which the part turns and grows, or null when it has no parent. */
export function getJointPoint(figure: Figure, partId: string): Vector3 | null {
  return findJoint(figure, partId)?.point ?? null;
}

/** Returns the vertical plane in which the part `partId` is mirrored. */
export function getSymmetryPlane(
  context: Pick<EditContext, 'parts' | 'getGeometry' | 'cameraPose'>,
  partId: string,
): Plane {
  const { parentPartId, position } = getCollider(context, partId).part;
  const plane = getMirrorPlane(context, partId, getMirrorNormal(context, partId));
  return parentPartId === null
    ? plane.setFromNormalAndCoplanarPoint(plane.normal, new Vector3(...position))
    : plane;
}
