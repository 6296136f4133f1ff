import { DoubleSide, Mesh, Ray, Vector3, type BufferGeometry } from 'three';
import { MeshSurfaceSampler } from 'three/examples/jsm/math/MeshSurfaceSampler.js';
import { MeshBVH } from 'three-mesh-bvh';

import { getById } from '@/domain/content';
import type { Part } from '@/domain/creation';
import type { Figure } from '@/domain/figure/figure';
import { memoizeByIdentity } from '@/domain/figure/memoize-by-identity';
import { getPartMatrix } from '@/domain/figure/part-matrix';
import { getChildren, getSubtree } from '@/domain/figure/part-tree';
import { createSeededRandom } from '@/tools/seeded-random';

// These measure the drawn meshes, and share no query with the rules, which use coarse ones.

export const MAX_GAP_M = 0.005;
const VISIBILITY_SAMPLE_COUNT = 128;

const getMesh = memoizeByIdentity((source: BufferGeometry) => {
  const geometry = source.clone();
  const bvh = new MeshBVH(geometry);
  geometry.boundsTree = bvh;
  const positions = geometry.getAttribute('position');
  const vertices = Array.from({ length: positions.count }, (_, index) =>
    new Vector3().fromBufferAttribute(positions, index),
  );
  return { geometry, bvh, vertices, verifiedJoins: new Set<string>() };
});

/** Uniform by area, so that a finely meshed detail counts no more than a plain face. */
const getSurfacePoints = memoizeByIdentity((geometry: BufferGeometry) => {
  const random = createSeededRandom('surface');
  const sampler = new MeshSurfaceSampler(new Mesh(geometry))
    .setRandomGenerator(() => random(0, 1))
    .build();
  return Array.from({ length: VISIBILITY_SAMPLE_COUNT }, () => {
    const point = new Vector3();
    sampler.sample(point);
    return point;
  });
});

/** Returns whether the surfaces of `part` and `other` are less than MAX_GAP_M apart. */
function areTouching({ getGeometry }: Figure, part: Part, other: Part) {
  const { bvh, verifiedJoins } = getMesh(getGeometry(other.objectId));
  const { geometry } = getMesh(getGeometry(part.objectId));
  const matrix = getPartMatrix(other).invert().multiply(getPartMatrix(part));
  // Most joins are carried along unchanged by an edit.
  const key = [
    geometry.id,
    other.scale,
    ...matrix.elements.map((value) => Math.round(value * 1e5)),
  ].join();
  const maxGap = MAX_GAP_M / other.scale;
  const isTouching =
    verifiedJoins.has(key) ||
    bvh.intersectsGeometry(geometry, matrix) ||
    (bvh.closestPointToGeometry(geometry, matrix, undefined, undefined, maxGap, maxGap)?.distance ??
      Infinity) < maxGap;
  if (isTouching) {
    verifiedJoins.add(key);
  }
  return isTouching;
}

export function findDetachedParts(figure: Figure) {
  return figure.parts.filter(
    (part) =>
      part.parentPartId !== null &&
      !areTouching(figure, part, getById(figure.parts, part.parentPartId)),
  );
}

export function getLowestY({ getGeometry }: Figure, part: Part) {
  const { elements } = getPartMatrix(part);
  return getMesh(getGeometry(part.objectId)).vertices.reduce(
    (lowestY, { x, y, z }) =>
      Math.min(lowestY, elements[1] * x + elements[5] * y + elements[9] * z + elements[13]),
    Infinity,
  );
}

/** Returns the roots of the trees that hover above the plinth or are sunk into it. */
export function findUngroundedRoots(figure: Figure) {
  return getChildren(figure.parts, null).filter((root) => {
    const heights = getSubtree(figure.parts, root.id).map((part) => getLowestY(figure, part));
    return Math.abs(Math.min(...heights)) >= MAX_GAP_M;
  });
}

/** Returns the fraction of the sight lines from `eyePoint` to the part `partId` that reach it. */
export function getVisibleFraction(
  { parts, getGeometry }: Figure,
  partId: string,
  eyePoint: Vector3,
) {
  const meshes = parts.map((part) => ({
    part,
    inverse: getPartMatrix(part).invert(),
    ...getMesh(getGeometry(part.objectId)),
  }));
  const target = meshes.find(({ part }) => part.id === partId)!;
  const getDistance = ({ part, inverse, bvh }: typeof target, ray: Ray) =>
    (bvh.raycastFirst(ray.clone().applyMatrix4(inverse), DoubleSide)?.distance ?? Infinity) *
    part.scale;

  const visibleSamples = getSurfacePoints(target.geometry).filter((modelPoint) => {
    const sample = modelPoint.clone().applyMatrix4(getPartMatrix(target.part));
    const ray = new Ray(eyePoint).lookAt(sample);
    const distance = Math.min(getDistance(target, ray), eyePoint.distanceTo(sample));
    return meshes.every((mesh) => mesh === target || getDistance(mesh, ray) > distance + 1e-5);
  });
  return visibleSamples.length / VISIBILITY_SAMPLE_COUNT;
}
