import { Vector3 } from 'three';

import { getById } from '@/domain/content';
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

/** Legs nearer to each other than this share of their body's half width have the same position. */
const SAME_POSITION_RATIO = 0.45;
/** Two legs that share a position move this share of the body's half depth back and forth. */
const SPREAD_RATIO = 0.55;
/** A leg sinks into its body by up to this share of its half length, to stand level with the rest. */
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

/**
 * Makes the part `partId` stand with the other legs of its body, if it is a leg. It steps in front
 * of a leg whose position it took, which steps back, and all feet end up level.
 */
export function arrangeLegs(figure: Figure, partId: string, axes: ViewAxes): readonly Part[] {
  const { parentPartId } = getById(figure.parts, partId);
  if (parentPartId === null) {
    return figure.parts;
  }
  const body = getCollider(figure, parentPartId);
  const legs = getLegs(figure, body);
  const leg = legs.find(({ part }) => part.id === partId);
  if (!leg) {
    return figure.parts;
  }
  const parts = spreadLegs(leg, legs, body, axes)
    .map(({ part }) => part)
    .reduce(moveSubtree, figure.parts);
  return levelLegs({ ...figure, parts }, parentPartId);
}

function getLegs({ parts, getGeometry }: Figure, body: Collider): Collider[] {
  return createColliders(getChildren(parts, body.part.id), getGeometry).filter((child) =>
    isLeg(child, body),
  );
}

/** Returns the legs that move. */
function spreadLegs(
  leg: Collider,
  legs: Collider[],
  body: Collider,
  { right, forward }: ViewAxes,
): Collider[] {
  const getOffset = (collider: Collider): Vector3 =>
    getSocket(collider, body, DOWN).sub(body.sphere.center).setY(0);
  const offset = getOffset(leg);
  const maxDistanceM = SAME_POSITION_RATIO * estimateExtent(body, right);
  const neighbor = legs.find(
    (other) => other !== leg && getOffset(other).distanceTo(offset) < maxDistanceM,
  );
  if (!neighbor) {
    return [];
  }

  const depthM = Math.max(
    SPREAD_RATIO * estimateExtent(body, forward),
    estimateExtent(leg, forward),
  );
  const moveToDepth = (collider: Collider, signedDepthM: number): Collider => {
    const point = getOffset(collider)
      .projectOnPlane(forward)
      .addScaledVector(forward, signedDepthM);
    return seatPart(collider, getLegJoint(body, point.add(body.sphere.center)));
  };
  return [moveToDepth(leg, -depthM), moveToDepth(neighbor, depthM)];
}

/** Pushes the lower legs of `bodyPartId` into it, until their feet are level with the highest. */
export function levelLegs(figure: Figure, bodyPartId: string): readonly Part[] {
  const body = getCollider(figure, bodyPartId);
  const legs = getLegs(figure, body);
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
