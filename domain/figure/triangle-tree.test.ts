import { Ray, TorusGeometry, TorusKnotGeometry, Vector3 } from 'three';

import { createSeededRandom } from '@/tools/seeded-random';

import { getModelIndex } from './model-index';
import { findClosestPoint, findExtremeVertex, findRayHit } from './triangle-tree';

// picking.test.ts compares `findRayHit` with three's Raycaster.

const { tree, triangles, vertices } = getModelIndex(new TorusKnotGeometry(0.5, 0.15, 32, 6));
const random = createSeededRandom('triangle-tree');
const points = Array.from(
  { length: 50 },
  () => new Vector3(random(-1, 1), random(-1, 1), random(-1, 1)),
);

function getExactDistance(point: Vector3) {
  return Math.min(
    ...triangles.map((triangle) =>
      triangle.closestPointToPoint(point, new Vector3()).distanceTo(point),
    ),
  );
}

test('finds the same distance as a search of every triangle', () => {
  expect(points.map((point) => findClosestPoint(tree, point).distance)).toEqual(
    points.map(getExactDistance),
  );
});

test('stays within errorFactor of the exact distance', () => {
  const factors = points.map(
    (point) => findClosestPoint(tree, point, 1.5).distance / getExactDistance(point),
  );

  expect(Math.max(...factors)).toBeLessThanOrEqual(1.5);
});

test('finds the same extreme as a search of every vertex', () => {
  expect(
    points.map((direction) => findExtremeVertex(tree, direction, -Infinity)!.dot(direction)),
  ).toEqual(
    points.map((direction) =>
      expect.closeTo(Math.max(...vertices.map((vertex) => vertex.dot(direction))), 6),
    ),
  );
});

test('meets the outside of a ring along the seam of its mesh', () => {
  const ring = getModelIndex(new TorusGeometry(1, 0.25, 8, 24));
  const distances = points.map(({ x, y, z }) => {
    const origin = new Vector3(x, y, 0).setLength(2).setZ(z * 1e-17);
    return findRayHit(ring.tree, new Ray(origin, origin.clone().normalize().negate()), Infinity)
      ?.distance;
  });

  expect(distances).toEqual(points.map(() => expect.closeTo(0.75, 1)));
});
