import { Quaternion, Ray, Sphere, Vector3 } from 'three';

import { getById } from '@/domain/content';
import type { Part } from '@/domain/creation';

import type { Figure, GetGeometry } from './figure';
import { memoizeByIdentity } from './memoize-by-identity';
import { getModelShape, type ModelShape } from './model-shape';
import { findClosestPoint, findExtremeVertex, findRayHit } from './triangle-tree';

/** At a sharp edge an outside point can lie behind one face, but never squarely behind it. */
const INSIDE_COSINE = -0.95;

/** A part prepared for geometric queries. Arguments and results are in figure space. */
export interface Collider {
  part: Part;
  shape: ModelShape;
  /** Encloses the part, centred on `part.position`. */
  sphere: Sphere;
}

export interface SurfacePoint {
  point: Vector3;
  /** The outward normal of the triangle that holds `point`. */
  faceNormal: Vector3;
  /** From the query's point or the ray's origin. Negative when that point is inside the part. */
  distance: number;
}

export function createCollider(part: Part, getGeometry: GetGeometry): Collider {
  return createShapeCollider(part, getModelShape(getGeometry(part.objectId)));
}

function createShapeCollider(part: Part, shape: ModelShape): Collider {
  const { position, scale } = part;
  const center = new Vector3(position[0], position[1], position[2]);
  return { part, shape, sphere: new Sphere(center, shape.radius * scale) };
}

export function createColliders(parts: readonly Part[], getGeometry: GetGeometry): Collider[] {
  return parts.map((part) => createCollider(part, getGeometry));
}

export function getCollider({ parts, getGeometry }: Figure, partId: string): Collider {
  return createCollider(getById(parts, partId), getGeometry);
}

/** Returns a collider of the same model, with `changes` applied to its part. */
export function updateCollider({ part, shape }: Collider, changes: Partial<Part>): Collider {
  return createShapeCollider({ ...part, ...changes }, shape);
}

export function offsetCollider(collider: Collider, offset: Vector3): Collider {
  return updateCollider(collider, {
    position: collider.sphere.center.clone().add(offset).toArray(),
  });
}

const getRotations = memoizeByIdentity((rotation: Part['rotation']) => {
  const toFigure = new Quaternion().fromArray(rotation);
  return { toFigure, toModel: toFigure.clone().invert() };
});

export function toFigureDirection({ part }: Collider, direction: Vector3): Vector3 {
  return direction.clone().applyQuaternion(getRotations(part.rotation).toFigure);
}

export function toFigurePoint(collider: Collider, point: Vector3): Vector3 {
  return toFigureDirection(collider, point)
    .multiplyScalar(collider.part.scale)
    .add(collider.sphere.center);
}

export function toModelDirection({ part }: Collider, direction: Vector3): Vector3 {
  return direction.clone().applyQuaternion(getRotations(part.rotation).toModel);
}

export function toModelPoint({ part, sphere }: Collider, point: Vector3): Vector3 {
  return new Vector3()
    .subVectors(point, sphere.center)
    .applyQuaternion(getRotations(part.rotation).toModel)
    .divideScalar(part.scale);
}

/** Returns where `ray` first meets the surface, or null when that is not within `maxDistance`. */
export function castRay(collider: Collider, ray: Ray, maxDistance = Infinity): SurfacePoint | null {
  const { scale } = collider.part;
  const modelRay = new Ray(
    toModelPoint(collider, ray.origin),
    toModelDirection(collider, ray.direction),
  );
  const hit = findRayHit(collider.shape.index.tree, modelRay, maxDistance / scale);
  return (
    hit && {
      point: ray.at(hit.distance * scale, hit.point),
      faceNormal: toFigureDirection(collider, hit.triangle.getNormal(new Vector3())),
      distance: hit.distance * scale,
    }
  );
}

/** The result is at most `errorFactor` times as far as the closest point. */
export function getClosestSurfacePoint(
  collider: Collider,
  point: Vector3,
  errorFactor = 1,
): SurfacePoint {
  const modelPoint = toModelPoint(collider, point);
  const closest = findClosestPoint(collider.shape.index.tree, modelPoint, errorFactor);
  const normal = closest.triangle.getNormal(new Vector3());
  const isInside = modelPoint.sub(closest.point).dot(normal) < INSIDE_COSINE * closest.distance;
  return {
    point: toFigurePoint(collider, closest.point),
    faceNormal: toFigureDirection(collider, normal),
    distance: (isInside ? -1 : 1) * closest.distance * collider.part.scale,
  };
}

/** Returns whether `point` is inside the part: a ray along `direction` then meets a face from behind. */
export function containsPoint(collider: Collider, point: Vector3, direction: Vector3): boolean {
  const hit = collider.sphere.containsPoint(point) && castRay(collider, new Ray(point, direction));
  return Boolean(hit && hit.faceNormal.dot(direction) > 0);
}

/** Returns the surface point that lies furthest along `direction`. */
export function getExtremePoint(collider: Collider, direction: Vector3): Vector3 {
  return toFigurePoint(
    collider,
    findExtremeVertex(collider.shape.index.tree, toModelDirection(collider, direction), -Infinity)!,
  );
}

/** Returns how far the surface extends from the part's centre along the unit vector `direction`. */
export function getExtent(collider: Collider, direction: Vector3): number {
  return getExtremePoint(collider, direction).sub(collider.sphere.center).dot(direction);
}

/** A cheap `getExtent`, which takes the part for an ellipsoid. */
export function estimateExtent(collider: Collider, direction: Vector3): number {
  const { side, up, front, halfSize } = collider.shape;
  const modelDirection = toModelDirection(collider, direction);
  return (
    collider.part.scale *
    Math.hypot(
      halfSize.x * modelDirection.dot(side),
      halfSize.y * modelDirection.dot(up),
      halfSize.z * modelDirection.dot(front),
    )
  );
}

/** Returns the direction from the part's base to its tip. */
export function getAxis(collider: Collider): Vector3 {
  return toFigureDirection(collider, collider.shape.up);
}

/** Returns the centre of the end face, base or tip, that lies further along `direction`. */
export function getEndPoint(collider: Collider, direction: Vector3): Vector3 {
  const { base, tip } = collider.shape;
  return toFigurePoint(collider, getAxis(collider).dot(direction) >= 0 ? tip : base);
}
