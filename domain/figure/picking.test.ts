import { DoubleSide, Euler, Mesh, MeshBasicMaterial, Quaternion, Raycaster } from 'three';

import type { Part } from '@/domain/creation';
import {
  buildCube,
  FRONT_VIEWPORT,
  getFrontScreenPoint,
  getTestGeometry,
} from '@/tests/support/build-figure';
import { createSeededRandom } from '@/tools/seeded-random';

import { createColliders } from './collider';
import { getPartMatrix } from './part-matrix';
import { pickPart, pickTouchedPart } from './picking';
import { getScreenRay } from './projection';

function pickTouchedId(parts: Part[], position: Part['position']) {
  const colliders = createColliders(parts, getTestGeometry);
  return pickTouchedPart(colliders, FRONT_VIEWPORT, getFrontScreenPoint(position))?.part.id;
}

test('picks the same parts as Raycaster in a cluster of 40', () => {
  const random = createSeededRandom('picking');
  const getRandomPosition = (): Part['position'] => [
    random(-0.2, 0.2),
    random(0, 0.4),
    random(-0.2, 0.2),
  ];
  const parts = Array.from({ length: 40 }, (_, index) =>
    buildCube(`part-${index}`, getRandomPosition(), {
      objectId: ['cube', 'sphere', 'ring', 'rod', 'tube'][index % 5],
      rotation: new Quaternion().setFromEuler(new Euler(random(0, 6), random(0, 6), 0)).toArray(),
      scale: random(0.25, 1.5),
    }),
  );
  const meshes = parts.map((part) =>
    Object.assign(
      new Mesh(getTestGeometry(part.objectId), new MeshBasicMaterial({ side: DoubleSide })),
      {
        name: part.id,
        matrixWorld: getPartMatrix(part),
      },
    ),
  );
  const rays = Array.from({ length: 300 }, () =>
    getScreenRay(FRONT_VIEWPORT, getFrontScreenPoint(getRandomPosition())),
  );
  const expectedIds = rays.map(
    ({ origin, direction }) =>
      new Raycaster(origin, direction).intersectObjects(meshes)[0]?.object.name,
  );
  const colliders = createColliders(parts, getTestGeometry);

  expect(rays.map((ray) => pickPart(colliders, ray)?.collider.part.id)).toEqual(expectedIds);
});

test('picks a thin part that the fingertip just misses', () => {
  const rod = buildCube('rod', [0, 0.1, 0], { objectId: 'rod' });

  expect(pickTouchedId([rod], [0.02, 0.1, 0])).toBe('rod');
});

test('picks a small ring rather than the part behind its hole', () => {
  const head = buildCube('head', [0, 0.2, 0]);
  const eye = buildCube('eye', [0, 0.2, 0.05], { objectId: 'ring', scale: 0.25 });

  expect(pickTouchedId([head, eye], eye.position)).toBe('eye');
});

test('picks nothing in empty space', () => {
  expect(pickTouchedId([buildCube('base', [0, 0.05, 0])], [0.2, 0.3, 0])).toBeUndefined();
});
