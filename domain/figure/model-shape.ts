import { Box3, Matrix3, Vector3, type BufferGeometry } from 'three';

import { FRONT, UP } from './figure';
import { memoizeByIdentity } from './memoize-by-identity';
import { getModelIndex, type ModelIndex } from './model-index';
import { findClosestPoint, findExtremeVertex } from './triangle-tree';

// These compare the standard deviations of the surface along its principal axes.
const MIN_LONG_RATIO = 1.55;
const MAX_FLAT_RATIO = 0.6;
/** Of a long model's overall length to its width. A crescent passes the first test but not this. */
const MIN_LONG_SIZE_RATIO = 1.45;

const POWER_ITERATION_COUNT = 48;
/** A principal axis this close to a model axis is that axis: the cosine of 6°. */
const AXIS_SNAP_COSINE = 0.995;
const MIN_PARALLEL_COSINE = 0.99;
// Fractions of the length.
const END_FACE_RATIO = 0.03;
const END_SECTION_RATIO = 0.3;
/** A tip that is narrower than this fraction of the base is the thinner end. */
const MAX_THIN_TIP_RATIO = 0.9;
/** A model whose mean mirror error is below this fraction of its half length is symmetric. */
const MAX_SYMMETRY_ERROR_RATIO = 0.02;
/** The errors are estimates, so `front` must have less than this fraction of the error of `side`. */
const MAX_FRONT_ERROR_RATIO = 0.5;

/** What the rules know about a model. All of it follows from the geometry, in model space. */
export interface ModelShape {
  index: ModelIndex;
  kind: 'long' | 'flat' | 'round';
  /** An orthonormal frame. `up` runs along a long model, and `front` is a flat one's normal. */
  side: Vector3;
  up: Vector3;
  front: Vector3;
  /** Half the size along `side` (x), `up` (y) and `front` (z). */
  halfSize: Vector3;
  /** Of the bounding sphere around the model's origin. */
  radius: number;
  /** The centres of the end faces, against and along `up`. */
  base: Vector3;
  tip: Vector3;
  isTipThinner: boolean;
  /** The normal of the plane in which the model is most nearly its own reflection. */
  mirrorNormal: Vector3;
}

/** Also builds the model's spatial index, so call it for every model before the first touch. */
export const getModelShape = memoizeByIdentity((geometry: BufferGeometry): ModelShape => {
  const index = getModelIndex(geometry);
  const { kind, up, front } = getPrincipalFrame(index);
  const side = up.clone().cross(front);
  const [x, y, z] = [side, up, front].map((axis) => getSize(index, axis) / 2);
  const base = measureEnd(index, up.clone().negate(), 2 * y);
  const tip = measureEnd(index, up, 2 * y);
  const sideError = getMirrorError(index, side);
  const isMirroredByFront =
    sideError > MAX_SYMMETRY_ERROR_RATIO * y &&
    getMirrorError(index, front) < MAX_FRONT_ERROR_RATIO * sideError;

  return {
    index,
    kind,
    side,
    up,
    front,
    halfSize: new Vector3(x, y, z),
    radius: Math.max(...index.vertices.map((vertex) => vertex.length())),
    base: base.center,
    tip: tip.center,
    isTipThinner: tip.width < MAX_THIN_TIP_RATIO * base.width,
    mirrorNormal: isMirroredByFront ? front : side,
  };
});

/** Integrates over the surface, so the density of the vertices does not matter. */
function getCovariance(index: ModelIndex): Matrix3 {
  const mean = new Vector3();
  const columns = [new Vector3(), new Vector3(), new Vector3()];
  const addMoment = (point: Vector3, weight: number): void => {
    columns[0].addScaledVector(point, weight * point.x);
    columns[1].addScaledVector(point, weight * point.y);
    columns[2].addScaledVector(point, weight * point.z);
  };

  let totalArea = 0;
  const centroid = new Vector3();
  for (const triangle of index.triangles) {
    const area = triangle.getArea();
    totalArea += area;
    mean.addScaledVector(triangle.getMidpoint(centroid), area);
    // These weights integrate a quadratic over a triangle exactly.
    addMoment(centroid, (9 / 12) * area);
    addMoment(triangle.a, area / 12);
    addMoment(triangle.b, area / 12);
    addMoment(triangle.c, area / 12);
  }
  addMoment(mean, -1 / totalArea);
  return new Matrix3().fromArray(columns.flatMap((column) => column.toArray()));
}

function getPrincipalFrame(index: ModelIndex): Pick<ModelShape, 'kind' | 'up' | 'front'> {
  const covariance = getCovariance(index);
  const getVariance = (axis: Vector3): number => axis.clone().applyMatrix3(covariance).dot(axis);
  // Each start vector is slightly off its axis, so that it is orthogonal to no eigenvector.
  const major = findEigenvector(new Vector3(0.02, 1, 0.01), (axis) =>
    axis.applyMatrix3(covariance),
  );
  // Subtracting the matrix from just over its largest eigenvalue makes the smallest one dominant.
  const minor = findEigenvector(new Vector3(0.01, 0.02, 1), (axis) =>
    axis
      .clone()
      .multiplyScalar(1.01 * getVariance(major))
      .sub(axis.applyMatrix3(covariance))
      .projectOnPlane(major),
  );
  const middle = major.clone().cross(minor);
  const [length, width, thickness] = [major, middle, minor].map((axis) =>
    Math.sqrt(Math.abs(getVariance(axis))),
  );
  const isThin = thickness < MAX_FLAT_RATIO * width;

  const isLong =
    length > MIN_LONG_RATIO * width &&
    getSize(index, major) > MIN_LONG_SIZE_RATIO * getSize(index, middle);

  if (isLong) {
    return { kind: 'long', up: major, front: getPerpendicular(major, isThin ? minor : FRONT) };
  }
  return isThin
    ? { kind: 'flat', up: getPerpendicular(minor, UP), front: minor }
    : { kind: 'round', up: UP, front: FRONT };
}

/** Power iteration: the result is the dominant eigenvector of `transform`, on the side of `start`. */
function findEigenvector(start: Vector3, transform: (axis: Vector3) => Vector3): Vector3 {
  let axis = start;
  for (let count = 0; count < POWER_ITERATION_COUNT; count++) {
    axis = transform(axis).normalize();
  }
  const isNearModelAxis = axis.toArray().some((value) => Math.abs(value) > AXIS_SNAP_COSINE);
  return isNearModelAxis ? axis.round() : axis;
}

/** Returns the unit vector perpendicular to `axis` that is nearest to `preferred`. */
export function getPerpendicular(axis: Vector3, preferred: Vector3): Vector3 {
  const isParallel = Math.abs(axis.dot(preferred)) > MIN_PARALLEL_COSINE;
  const substitute = Math.abs(axis.y) < 0.5 ? UP : FRONT;
  return (isParallel ? substitute : preferred).clone().projectOnPlane(axis).normalize();
}

function getSupport(index: ModelIndex, direction: Vector3): number {
  return findExtremeVertex(index.tree, direction, -Infinity)!.dot(direction);
}

function getSize(index: ModelIndex, axis: Vector3): number {
  return getSupport(index, axis) + getSupport(index, axis.clone().negate());
}

function measureEnd(
  index: ModelIndex,
  direction: Vector3,
  length: number,
): { center: Vector3; width: number } {
  const support = getSupport(index, direction);
  const getSectionBounds = (depthRatio: number): Box3 =>
    new Box3().setFromPoints(
      index.vertices
        .filter((vertex) => vertex.dot(direction) >= support - depthRatio * length)
        .map((vertex) => vertex.clone().projectOnPlane(direction)),
    );
  return {
    center: getSectionBounds(END_FACE_RATIO)
      .getCenter(new Vector3())
      .addScaledVector(direction, support),
    width: getSectionBounds(END_SECTION_RATIO).getSize(new Vector3()).length(),
  };
}

/** Returns the mean distance of a few reflected surface points from the surface. */
function getMirrorError(index: ModelIndex, normal: Vector3): number {
  const distances = index.surfaceSamples.map(
    (sample) => findClosestPoint(index.tree, sample.clone().reflect(normal)).distance,
  );
  return distances.reduce((sum, distance) => sum + distance) / distances.length;
}
