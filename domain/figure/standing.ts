import { Box3, Ray, Vector3 } from 'three';

import { getById } from '@/domain/content';
import type { Part } from '@/domain/creation';

import { createCollider, createColliders, getExtremePoint, type Collider } from './collider';
import { CONTACT_TOLERANCE_M } from './contact';
import { DOWN, type Figure } from './figure';
import { getClearance } from './figure-bounds';
import { findOuterPoint } from './joint';
import {
  getJoinCandidates,
  getRoot,
  getSubtree,
  moveSubtree,
  offsetPart,
  offsetSubtree,
} from './part-tree';
import { pickPart } from './picking';

/** A part without a parent moves only inside this box, and a new one prefers a position in it. */
export const POSITION_BOUNDS = new Box3(new Vector3(-0.6, -0.6, -0.6), new Vector3(0.6, 1.6, 0.6));

/** Smaller offsets are rounding errors, and applying them would create empty undo steps. */
const MIN_OFFSET_M = 1e-6;
/** An underside is level when its middle is within this fraction of the radius of its lowest point. */
const LEVEL_UNDERSIDE_RATIO = 0.25;

/** A falling part is also probed at its lower flanks, so that it does not pass between two others. */
const FLANK_DIRECTIONS = [
  new Vector3(1, -1, 0),
  new Vector3(-1, -1, 0),
  new Vector3(0, -1, 1),
  new Vector3(0, -1, -1),
];

/** Raises the tree that holds `partId` until nothing of it is below the plinth. */
export function liftTree({ parts, getGeometry }: Figure, partId: string): readonly Part[] {
  const root = getRoot(parts, partId);
  const clearanceM = getClearance(getSubtree(parts, root.id), getGeometry);
  return clearanceM < -MIN_OFFSET_M
    ? offsetSubtree(parts, root.id, new Vector3(0, -clearanceM, 0))
    : parts;
}

/**
 * Stands each tree that holds one of `partIds` on the plinth, or joins it to the part that it falls
 * onto. Other trees stay as they are, even if they were saved floating.
 */
export function settleTrees(figure: Figure, partIds: readonly (string | null)[]): readonly Part[] {
  const rootIds = new Set(
    partIds.flatMap((id) => (id === null ? [] : getRoot(figure.parts, id).id)),
  );
  return [...rootIds].reduce(
    (parts, rootId) => settleTree({ ...figure, parts }, rootId),
    figure.parts,
  );
}

function settleTree(figure: Figure, rootId: string): readonly Part[] {
  const { parts, getGeometry } = figure;
  const clearanceM = getClearance(getSubtree(parts, rootId), getGeometry);
  if (Math.abs(clearanceM) < MIN_OFFSET_M) {
    return parts;
  }
  const landedPart =
    clearanceM > CONTACT_TOLERANCE_M ? findLanding(figure, rootId, clearanceM) : null;
  return landedPart
    ? moveSubtree(parts, landedPart)
    : offsetSubtree(parts, rootId, new Vector3(0, -clearanceM, 0));
}

/** Returns the part `partId` joined to what it meets when it falls by up to `maxDistanceM`. */
export function findLanding(
  { parts, getGeometry }: Figure,
  partId: string,
  maxDistanceM: number,
): Part | null {
  const part = getById(parts, partId);
  const collider = createCollider(part, getGeometry);
  const candidates = createColliders(getJoinCandidates(parts, partId), getGeometry);
  const hit = [
    getLowestPoint(collider),
    ...FLANK_DIRECTIONS.map((direction) => getExtremePoint(collider, direction)),
  ]
    .flatMap((point) => pickPart(candidates, new Ray(point, DOWN), maxDistanceM) ?? [])
    .filter(({ faceNormal }) => faceNormal.y > 0)
    .sort((a, b) => a.distance - b.distance)
    .at(0);
  if (!hit) {
    return null;
  }
  const offset = new Vector3(0, -hit.distance, 0);
  return offsetPart({ ...part, parentPartId: hit.collider.part.id }, offset);
}

/** Of a level underside, which has no single lowest point, this returns the middle. */
function getLowestPoint(collider: Collider): Vector3 {
  const lowestPoint = getExtremePoint(collider, DOWN);
  const middle = findOuterPoint(collider, collider.sphere.center, DOWN).point;
  return middle.y - lowestPoint.y < LEVEL_UNDERSIDE_RATIO * collider.sphere.radius
    ? middle
    : lowestPoint;
}
