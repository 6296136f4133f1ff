import { DoubleSide, Quaternion, Sphere, Vector3, type BufferGeometry, type Ray } from 'three';

import type { Part } from '@/domain/creation';

import type { GetGeometry } from './figure';
import { memoizeByIdentity } from './memoize-by-identity';
import { getModelBvh, getModelRadius, getModelSamples, getModelVertices } from './model-index';
import { getPartMatrix } from './part-matrix';

/** A part prepared for geometric queries. Arguments and results are in figure space. */
export interface Collider {
  part: Part;
  geometry: BufferGeometry;
  /** Encloses the part, centred on `part.position`. */
  sphere: Sphere;
}

const getInverseMatrix = memoizeByIdentity((part: Part) => getPartMatrix(part).invert());

export function createCollider(part: Part, getGeometry: GetGeometry): Collider {
  const geometry = getGeometry(part.objectId);
  const center = new Vector3().fromArray(part.position);
  return { part, geometry, sphere: new Sphere(center, getModelRadius(geometry) * part.scale) };
}

export function createColliders(parts: readonly Part[], getGeometry: GetGeometry): Collider[] {
  return parts.map((part) => createCollider(part, getGeometry));
}

/** Returns the distance along `ray` to the surface, or Infinity when it exceeds `maxDistance`. */
export function getHitDistance(
  { part, geometry }: Collider,
  ray: Ray,
  maxDistance = Infinity,
): number {
  const modelRay = ray.clone().applyMatrix4(getInverseMatrix(part));
  const hit = getModelBvh(geometry).raycastFirst(modelRay, DoubleSide, 0, maxDistance / part.scale);
  return hit ? hit.distance * part.scale : Infinity;
}

export function getClosestSurfacePoint({ part, geometry }: Collider, point: Vector3): Vector3 {
  const modelPoint = point.clone().applyMatrix4(getInverseMatrix(part));
  // The result is null only when a maximum distance is passed.
  return getModelBvh(geometry)
    .closestPointToPoint(modelPoint)!
    .point.applyMatrix4(getPartMatrix(part));
}

export const getSurfaceSamples = memoizeByIdentity(({ part, geometry }: Collider) => {
  const matrix = getPartMatrix(part);
  return getModelSamples(geometry).map((sample) => sample.clone().applyMatrix4(matrix));
});

/** Returns how far the surface extends from the part's centre along the unit vector `direction`. */
export function getExtent({ part, geometry }: Collider, direction: Vector3): number {
  const { x, y, z } = getModelDirection(part, direction);
  let extent = -Infinity;
  for (const vertex of getModelVertices(geometry)) {
    extent = Math.max(extent, vertex.x * x + vertex.y * y + vertex.z * z);
  }
  return extent * part.scale;
}

/** Returns the vertices that lie within `depthM` of the extreme along the unit vector `direction`. */
export function getExtremeVertices(
  collider: Collider,
  direction: Vector3,
  depthM: number,
): Vector3[] {
  const { part, geometry } = collider;
  const modelDirection = getModelDirection(part, direction);
  const threshold = (getExtent(collider, direction) - depthM) / part.scale;
  const matrix = getPartMatrix(part);
  return getModelVertices(geometry)
    .filter((vertex) => vertex.dot(modelDirection) >= threshold)
    .map((vertex) => vertex.clone().applyMatrix4(matrix));
}

function getModelDirection(part: Part, direction: Vector3): Vector3 {
  return direction.clone().applyQuaternion(new Quaternion().fromArray(part.rotation).invert());
}
