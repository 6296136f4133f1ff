import { buildCube, getTestGeometry, matchCloseTo } from '@/tests/support/build-figure';

import { getFigureBounds } from './figure-bounds';

test('encloses scaled and rotated parts tightly', () => {
  const lyingRod = buildCube('rod', [0.3, 0.5, 0], {
    objectId: 'rod',
    rotation: [0, 0, Math.SQRT1_2, Math.SQRT1_2],
  });

  const { min, max } = getFigureBounds(
    [buildCube('base', [0, 0.1, 0], { scale: 2 }), lyingRod],
    getTestGeometry,
  );

  expect([...min, ...max]).toEqual(matchCloseTo([-0.1, 0, -0.1, 0.4, 0.505, 0.1]));
});

test('is empty without parts', () => {
  expect(getFigureBounds([], getTestGeometry).isEmpty()).toBe(true);
});
