import { Box3, Ray, Vector3 } from 'three';

import { getById } from '@/domain/content';
import type { Part } from '@/domain/creation';

import {
  createCollider,
  createColliders,
  getExtent,
  getExtremeVertices,
  getHitDistance,
  getSurfaceSamples,
  type Collider,
} from './collider';
import { DOWN, UP, type Figure } from './figure';
import { findExtremePart, getClearance } from './figure-bounds';
import { offsetSubtree, setParent } from './part-tree';
import { clampPartToBounds, REACH_BOUNDS } from './reach';

const FRONT = new Vector3(0, 0, 1);
/** How far stacked parts overlap, relative to the smaller one's half height. */
const OVERLAP_RATIO = 0.12;
/** The depth of the layer that counts as a part's top or bottom face. */
const FACE_DEPTH_M = 0.003;
/** Parts that do not fit on top stand on a circle of this radius. */
const OVERFLOW_RADIUS_M = 0.28;
const GOLDEN_ANGLE_RADIANS = 2.4;

/** Adds `part` on top of `supportPartId`, else on top of the figure, else on the plinth. */
export function addPart(figure: Figure, part: Part, supportPartId: string | null): readonly Part[] {
  const { getGeometry } = figure;
  const supportId =
    supportPartId ?? findExtremePart(createColliders(figure.parts, getGeometry), UP).part?.id;
  const position = new Vector3();

  if (supportId !== undefined) {
    const parts = getStackedParts(
      { ...figure, parts: [...figure.parts, part] },
      part.id,
      supportId,
    );
    if (REACH_BOUNDS.containsPoint(new Vector3(...getById(parts, part.id).position))) {
      return parts;
    }
    const angle = GOLDEN_ANGLE_RADIANS * figure.parts.length;
    position.setFromCylindricalCoords(OVERFLOW_RADIUS_M, angle, 0);
  }

  position.y = part.position[1] - getClearance([part], getGeometry);
  return [...figure.parts, { ...part, parentPartId: null, position: position.toArray() }];
}

/** Joins the subtree of `partId` to the top of `supportPartId`, one of its join candidates. */
export function stackPart(figure: Figure, partId: string, supportPartId: string): readonly Part[] {
  return clampPartToBounds(
    { ...figure, parts: getStackedParts(figure, partId, supportPartId) },
    partId,
  );
}

function getStackedParts(figure: Figure, partId: string, supportPartId: string): Part[] {
  const { parts, getGeometry } = figure;
  const offset = getStackingOffset(
    createCollider(getById(parts, partId), getGeometry),
    createCollider(getById(parts, supportPartId), getGeometry),
  );
  return setParent(offsetSubtree(parts, partId, offset), partId, supportPartId);
}

/** Centres the bottom of `collider` over the top of `support` and lowers it until they overlap. */
function getStackingOffset(collider: Collider, support: Collider): Vector3 {
  const topVertices = getExtremeVertices(support, UP, FACE_DEPTH_M);
  const bottomVertices = getExtremeVertices(collider, DOWN, FACE_DEPTH_M);
  const halfHeightM = getExtent(collider, UP);
  const overlapM = OVERLAP_RATIO * Math.min(halfHeightM, getExtent(support, UP));

  const offset = getCenter(topVertices).sub(getCenter(bottomVertices));
  offset.y += 2 * FACE_DEPTH_M;
  const dropDistanceM = Math.min(
    ...[bottomVertices[0], ...getSurfaceSamples(collider)].map((point) =>
      getHitDistance(support, new Ray(point.clone().add(offset), DOWN)),
    ),
    ...[topVertices[0], ...getSurfaceSamples(support)].map((point) =>
      getHitDistance(collider, new Ray(point.clone().sub(offset), UP)),
    ),
  );
  offset.y -= dropDistanceM + overlapM;

  const upperPoint = collider.sphere.center
    .clone()
    .add(offset)
    .addScaledVector(UP, halfHeightM / 2);
  const isVisible = getHitDistance(support, new Ray(upperPoint, FRONT)) === Infinity;
  if (dropDistanceM < Infinity && isVisible) {
    return offset;
  }
  // The part would fall through a fork or disappear into a vessel, so it stands on the rim.
  return topVertices[0].sub(bottomVertices[0]).addScaledVector(DOWN, overlapM);
}

function getCenter(points: Vector3[]): Vector3 {
  return new Box3().setFromPoints(points).getCenter(new Vector3());
}
