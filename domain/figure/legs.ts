import { Vector3 } from 'three';

import type { Part } from '@/domain/creation';

import {
  createColliders,
  estimateExtent,
  getAxis,
  getCollider,
  getExtremePoint,
  offsetCollider,
  type Collider,
} from './collider';
import { closeGap, CONTACT_TOLERANCE_M } from './contact';
import { DOWN, type Figure } from './figure';
import { findOuterPoint, getJoint, getSocket, type Joint } from './joint';
import { getChildren, moveSubtree } from './part-tree';
import type { ViewAxes } from './projection';
import { MAX_LEG_NORMAL_Y, seatPart } from './seating';

/** Legs nearer to each other than this fraction of their body's half width have the same position. */
const SAME_POSITION_RATIO = 0.45;
/** Two legs that share a position move this fraction of the body's half depth back and forth. */
const SPREAD_RATIO = 0.55;
/** A leg sinks into its body by up to this fraction of its half length, to stand level with the rest. */
const MAX_LEVELING_RATIO = 0.6;

/** A leg is a long part that points straight down from the underside of `parent`. */
export function isLeg(collider: Collider, parent: Collider): boolean {
  return (
    collider.shape.kind === 'long' &&
    Math.abs(getAxis(collider).y) > -MAX_LEG_NORMAL_Y &&
    collider.sphere.center.y < parent.sphere.center.y - collider.sphere.radius / 2
  );
}

/** Returns the joint on the underside of `parent` that is vertically in line with `point`. */
export function getLegJoint(parent: Collider, point: Vector3): Joint {
  return { parent, point: findOuterPoint(parent, point, DOWN).point, normal: DOWN };
}

export function getLegs({ parts, getGeometry }: Figure, body: Collider): Collider[] {
  return createColliders(getChildren(parts, body.part.id), getGeometry).filter((child) =>
    isLeg(child, body),
  );
}

/** Returns the leg `partId`, its body and all legs of that body, or null when the part is no leg. */
function findLegs(
  figure: Figure,
  partId: string,
): { leg: Collider; body: Collider; legs: Collider[] } | null {
  const leg = getCollider(figure, partId);
  const body = leg.part.parentPartId === null ? null : getCollider(figure, leg.part.parentPartId);
  if (!body || !isLeg(leg, body)) {
    return null;
  }
  return { leg, body, legs: getLegs(figure, body) };
}

/** If the leg `partId` took the position of another, it steps forward and the other steps back. */
export function spreadLegs(
  figure: Figure,
  partId: string,
  { right, forward }: ViewAxes,
): readonly Part[] {
  const found = findLegs(figure, partId);
  if (!found) {
    return figure.parts;
  }
  const { leg, body, legs } = found;
  const getOffset = (collider: Collider): Vector3 =>
    getSocket(collider, body, DOWN).sub(body.sphere.center).setY(0);
  const maxDistanceM = SAME_POSITION_RATIO * estimateExtent(body, right);
  const neighbor = legs
    .filter(({ part }) => part.id !== partId && part.twinPartId !== partId)
    .find((other) => getOffset(other).distanceTo(getOffset(leg)) < maxDistanceM);
  if (!neighbor) {
    return figure.parts;
  }

  const depthM = Math.max(
    SPREAD_RATIO * estimateExtent(body, forward),
    estimateExtent(leg, forward),
  );
  const moveToDepth = (collider: Collider, signedDepthM: number): Part => {
    const point = getOffset(collider)
      .projectOnPlane(forward)
      .addScaledVector(forward, signedDepthM);
    return seatPart(collider, getLegJoint(body, point.add(body.sphere.center))).part;
  };
  return [moveToDepth(leg, -depthM), moveToDepth(neighbor, depthM)].reduce(
    moveSubtree,
    figure.parts,
  );
}

/** If `partId` is a leg, pushes the lower legs of its body into that body until all feet are level. */
export function levelLegs(figure: Figure, partId: string): readonly Part[] {
  const found = findLegs(figure, partId);
  if (!found) {
    return figure.parts;
  }
  const { body, legs } = found;
  const footHeights = legs.map((leg) => getExtremePoint(leg, DOWN).y);
  return legs.reduce((parts, leg, index) => {
    const maxHeightM =
      footHeights[index] + MAX_LEVELING_RATIO * leg.shape.halfSize.y * leg.part.scale;
    const riseM =
      Math.max(...footHeights.filter((heightM) => heightM <= maxHeightM)) - footHeights[index];
    if (riseM < CONTACT_TOLERANCE_M) {
      return parts;
    }
    const raisedLeg = offsetCollider(leg, new Vector3(0, riseM, 0));
    return moveSubtree(parts, closeGap(raisedLeg, body, getJoint(leg, body).point).part);
  }, figure.parts);
}
