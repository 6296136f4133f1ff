import { Box3, Matrix4, Vector3 } from 'three';
import { MeshBVH } from 'three-mesh-bvh';

import { getObjectGeometry, SAMPLE_OBJECTS } from '../objects/sample-objects';
import { getPartVertices, type PlacedPart } from '../photo/placed-part';
import { assembleFigure } from './assemble-figure';
import type { PartDefinition } from './composition';
import { COMPOSITIONS } from './rooms/all-rooms';

const BASE_SPHERE: PartDefinition = { shape: 'sphere', at: [0, 10], size: 20 };
const PLINTH_TOLERANCE_CM = 0.01;

const bvhs = Object.fromEntries(
  Object.entries(SAMPLE_OBJECTS).map(([id, object]) => [
    id,
    new MeshBVH(getObjectGeometry(object).clone()),
  ]),
);
const assembleParts = (parts: PartDefinition[]) => assembleFigure({ parts });
const getBounds = (part: PlacedPart) => new Box3().setFromPoints(getPartVertices(part));

function getRoundedCenter(part: PlacedPart) {
  // Adding 0 turns -0 into 0.
  return getBounds(part).getCenter(new Vector3()).round().addScalar(0).toArray();
}

function areIntersecting(first: PlacedPart, second: PlacedPart) {
  const secondToFirst = new Matrix4()
    .fromArray(first.matrix)
    .invert()
    .multiply(new Matrix4().fromArray(second.matrix));
  return bvhs[first.objectId].bvhcast(bvhs[second.objectId], secondToFirst, {
    intersectsTriangles: (triangle, otherTriangle) => triangle.intersectsTriangle(otherTriangle),
  });
}

/** Returns the parts that no chain of intersections links to the first part. */
function findDetachedParts(parts: PlacedPart[]) {
  const connectedParts = new Set([parts[0]]);
  for (const part of connectedParts) {
    parts
      .filter((other) => !connectedParts.has(other) && areIntersecting(part, other))
      .forEach((other) => connectedParts.add(other));
  }
  return parts
    .filter((part) => !connectedParts.has(part))
    .map((part) => `${part.objectId} at ${getRoundedCenter(part)}`);
}

test('centres an attached part on the front surface', () => {
  const [, eye] = assembleParts([BASE_SPHERE, { shape: 'sphere', on: [0, 10], size: 2 }]);

  expect(getRoundedCenter(eye)).toEqual([0, 10, 10]);
});

test('attaches a part to a reflected copy', () => {
  const [, , eye] = assembleParts([
    { shape: 'sphere', at: [10, 10], size: [8, 8, 12], mirror: 'x' },
    { shape: 'sphere', on: [-10, 10], size: 2 },
  ]);

  expect(getRoundedCenter(eye)).toEqual([-10, 10, 6]);
});

test('rejects an attachment point outside the figure', () => {
  const parts: PartDefinition[] = [BASE_SPHERE, { shape: 'sphere', on: [30, 10], size: 2 }];

  expect(() => assembleParts(parts)).toThrow('on: [30, 10]');
});

test('extends a spanning part between its two points', () => {
  const [cone] = assembleParts([{ shape: 'cone', from: [5, 0], to: [25, 0] }]);

  const { min, max } = getBounds(cone);
  expect([min.x, max.x]).toEqual([expect.closeTo(5), expect.closeTo(25)]);
});

test.each<[string, Partial<PartDefinition>, number[]]>([
  ['mirror', { mirror: 'x' }, [-10, 10, 0]],
  ['fan', { fan: [2, 90, 0, 10] }, [0, 20, 0]],
  ['circle', { circle: 4 }, [0, 10, -10]],
  ['row', { row: [2, 3, 0] }, [13, 10, 0]],
])('positions the first copy that %s adds', (_name, options, expectedCenter) => {
  const part: PartDefinition = { shape: 'sphere', at: [10, 10], size: 4, ...options };

  const [, copy] = assembleParts([part]);

  expect(getRoundedCenter(copy)).toEqual(expectedCenter);
});

describe.each(Object.entries(COMPOSITIONS))('%s', (_sculptureId, composition) => {
  const parts = assembleFigure(composition);

  test('is one piece', () => {
    expect(findDetachedParts(parts)).toEqual([]);
  });

  test('stands on the plinth', () => {
    const lowestY = Math.min(...parts.map((part) => getBounds(part).min.y));

    expect(lowestY).toBeLessThanOrEqual(PLINTH_TOLERANCE_CM);
  });
});
