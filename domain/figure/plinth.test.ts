import { Box3, Vector3 } from 'three';

import { getPlinthRadius } from './plinth';

function buildCubeBounds(x: number, y: number) {
  return new Box3().setFromCenterAndSize(new Vector3(x, y, 0), new Vector3(0.1, 0.1, 0.1));
}

test('grows to support a part that stands beyond its edge', () => {
  expect(getPlinthRadius([buildCubeBounds(0.5, 0.05)], 'low')).toBeGreaterThan(0.55);
});

test('does not grow for a part that overhangs it', () => {
  expect(getPlinthRadius([buildCubeBounds(0.5, 0.3)], 'low')).toBe(getPlinthRadius([], 'low'));
});
