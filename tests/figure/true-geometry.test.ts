import { Vector3 } from 'three';

import { buildCube, buildFigure } from '@/tests/support/build-figure';

import { findDetachedParts, findUngroundedRoots, getVisibleFraction } from './true-geometry';

const base = buildCube('base', [0, 0.05, 0]);

test.each([
  ['4 mm above its parent', 0.154, 1, 0],
  ['6 mm above its parent', 0.156, 1, 1],
  ['wholly inside its parent', 0.05, 0.5, 1],
])('counts detached parts for one %s', (_, y, scale, expectedCount) => {
  const child = buildCube('child', [0, y, 0], { scale, parentPartId: 'base' });

  expect(findDetachedParts(buildFigure([base, child]))).toHaveLength(expectedCount);
});

test.each([0.056, 0.044])('finds a cube at height %d ungrounded', (y) => {
  expect(findUngroundedRoots(buildFigure([buildCube('cube', [0, y, 0])]))).toHaveLength(1);
});

test('finds nothing visible of a part behind a larger one', () => {
  const hidden = buildCube('hidden', [0, 0.05, -0.2], { scale: 0.5 });

  expect(getVisibleFraction(buildFigure([base, hidden]), 'hidden', new Vector3(0, 0.05, 2))).toBe(
    0,
  );
});
