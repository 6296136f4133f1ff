import { Matrix4, Vector3 } from 'three';

import { createObjectGeometry, SAMPLE_OBJECTS } from '../objects/sample-objects';
import { assembleFigure } from './assemble-figure';
import type { PartDefinition } from './composition';
import { COMPOSITIONS } from './rooms/all-rooms';
import { areInContact, createSolid, isOnPlinth, type Solid } from './solid';

const BASE_SPHERE: PartDefinition = { shape: 'sphere', at: [0, 10], size: 20 };

const geometries = Object.fromEntries(
  Object.entries(SAMPLE_OBJECTS).map(([id, object]) => [id, createObjectGeometry(object)]),
);
const getGeometry = (objectId: string) => geometries[objectId];

function assembleSolids(parts: PartDefinition[]): Solid[] {
  return assembleFigure({ parts }, getGeometry).map(({ objectId, matrix }) =>
    createSolid(getGeometry(objectId), new Matrix4().fromArray(matrix)),
  );
}

function getRoundedCenter({ bounds }: Solid): number[] {
  // Adding 0 turns -0 into 0.
  return bounds.getCenter(new Vector3()).round().addScalar(0).toArray();
}

/** The indices of the solids that no chain of contacts links to the first solid. */
function findDetachedIndices(solids: Solid[]): number[] {
  const connectedSolids = new Set([solids[0]]);
  for (const solid of connectedSolids) {
    solids
      .filter((other) => !connectedSolids.has(other) && areInContact(solid, other))
      .forEach((other) => connectedSolids.add(other));
  }
  return solids.flatMap((solid, index) => (connectedSolids.has(solid) ? [] : [index]));
}

test('moves a floating part into contact', () => {
  const [base, top] = assembleSolids([BASE_SPHERE, { shape: 'cone', at: [0, 50], size: 10 }]);

  expect(areInContact(base, top)).toBe(true);
});

test('centres an attached part on the front surface', () => {
  const [, eye] = assembleSolids([BASE_SPHERE, { shape: 'sphere', on: [0, 10], size: 2 }]);

  expect(getRoundedCenter(eye)).toEqual([0, 10, 10]);
});

test('rejects an attachment point outside the figure', () => {
  const parts: PartDefinition[] = [BASE_SPHERE, { shape: 'sphere', on: [30, 10], size: 2 }];

  expect(() => assembleSolids(parts)).toThrow('on: [30, 10]');
});

test('extends a spanning part between its two points', () => {
  const [{ bounds }] = assembleSolids([{ shape: 'cone', from: [5, 0], to: [25, 0] }]);

  expect([bounds.min.x, bounds.max.x]).toEqual([expect.closeTo(5), expect.closeTo(25)]);
});

test.each<[string, Partial<PartDefinition>, number[]]>([
  ['mirror', { mirror: 'x' }, [-10, 10, 0]],
  ['fan', { fan: [2, 90, 0, 10] }, [0, 20, 0]],
  ['circle', { circle: 4 }, [0, 10, -10]],
  ['row', { row: [2, 3, 0] }, [13, 10, 0]],
])('positions the first copy that %s adds', (_name, options, expectedCenter) => {
  const part: PartDefinition = { shape: 'sphere', at: [10, 10], size: 4, ...options };

  const [, , copy] = assembleSolids([BASE_SPHERE, part]);

  expect(getRoundedCenter(copy)).toEqual(expectedCenter);
});

test.each(Object.entries(COMPOSITIONS))(
  'assembles %s as one piece that stands on the plinth',
  (_sculptureId, { parts }) => {
    const solids = assembleSolids(parts);

    expect(findDetachedIndices(solids)).toEqual([]);
    expect(solids.some(isOnPlinth)).toBe(true);
  },
);
