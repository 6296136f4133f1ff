import { Vector3, type Vector3Tuple } from 'three';

import type { CameraPose } from '@/domain/camera-pose';

import { createFigureAnchor, type FigureAnchor } from './figure-anchor';

/** How long the reticle outlasts the last hit, so that the confirm button does not flicker. */
export const FLOOR_RETENTION_MS = 500;
/** A native anchor belongs to the figure if it first appears this near to the figure's origin. */
const ANCHOR_MATCH_DISTANCE_M = 0.05;

/** The anchor that Android gives a node. It starts unrotated and moves with map corrections. */
export interface NodeAnchor extends FigureAnchor {
  anchorId: string;
}

export interface FloorState {
  hit: { position: Vector3Tuple; lostAt: number | null } | null;
  /** As confirmed. The view draws the figure here, and the device applies `nodeAnchor` itself. */
  figureAnchor: FigureAnchor | null;
  nodeAnchor: NodeAnchor | null;
}

export const INITIAL_FLOOR_STATE: FloorState = { hit: null, figureAnchor: null, nodeAnchor: null };

export function getFloorPoint({ hit }: FloorState, now: number): Vector3Tuple | null {
  return hit && now < (hit.lostAt ?? now) + FLOOR_RETENTION_MS ? hit.position : null;
}

/** Returns where the figure is in the device's current map. */
export function getCorrectedFigureAnchor(floor: FloorState): FigureAnchor | null {
  const { figureAnchor, nodeAnchor } = floor;
  if (!figureAnchor || !nodeAnchor) {
    return figureAnchor;
  }
  const yawRadians = figureAnchor.yawRadians + nodeAnchor.yawRadians;
  return { position: nodeAnchor.position, yawRadians };
}

export function setFloorHit(
  floor: FloorState,
  position: Vector3Tuple | null,
  now: number,
): FloorState {
  if (position) {
    return { ...floor, hit: { position, lostAt: null } };
  }
  return floor.hit?.lostAt === null ? { ...floor, hit: { ...floor.hit, lostAt: now } } : floor;
}

export function confirmFloor(floor: FloorState, cameraPose: CameraPose, now: number): FloorState {
  const floorPoint = getFloorPoint(floor, now);
  return floorPoint
    ? { ...INITIAL_FLOOR_STATE, figureAnchor: createFigureAnchor(floorPoint, cameraPose) }
    : floor;
}

/** Ignores the anchors of other nodes. */
export function setNodeAnchor(floor: FloorState, nodeAnchor: NodeAnchor): FloorState {
  if (!floor.figureAnchor) {
    return floor;
  }
  const distanceM = new Vector3(...nodeAnchor.position).distanceTo(
    new Vector3(...floor.figureAnchor.position),
  );
  const isFigureAnchor = floor.nodeAnchor
    ? floor.nodeAnchor.anchorId === nodeAnchor.anchorId
    : distanceM <= ANCHOR_MATCH_DISTANCE_M;
  return isFigureAnchor ? { ...floor, nodeAnchor } : floor;
}
