import { Box3, Vector3 } from 'three';

import { getLifeSizeScale } from './life-size';

function buildBounds(widthM, heightM) {
  return new Box3(new Vector3(-widthM / 2, 0, -0.02), new Vector3(widthM / 2, heightM, 0.02));
}

test('makes an upright figure 1.3 m tall', () => {
  expect(getLifeSizeScale(buildBounds(0.2, 0.5)) * 0.5).toBeCloseTo(1.3);
});

test('limits a flat figure to 1.8 m in width', () => {
  expect(getLifeSizeScale(buildBounds(0.3, 0.02)) * 0.3).toBeCloseTo(1.8);
});
