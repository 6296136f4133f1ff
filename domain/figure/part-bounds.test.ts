import {
  BoxGeometry,
  PlaneGeometry,
  Quaternion,
  SphereGeometry,
  Vector3,
  type BufferGeometry,
} from 'three';

import { buildPart } from '@/tests/support/build-part';

import { estimatePartBounds } from './part-bounds';

function estimateSize(geometry: BufferGeometry, rollRadians: number, scale = 1) {
  const rotation = new Quaternion().setFromAxisAngle(new Vector3(0, 0, 1), rollRadians).toArray();
  return estimatePartBounds(buildPart({ rotation, scale }), geometry).getSize(new Vector3());
}

test('is exact for a scaled part that is turned by a right angle', () => {
  const size = estimateSize(new BoxGeometry(1, 2, 3), Math.PI / 2, 2);

  expect(size.distanceTo(new Vector3(4, 2, 6))).toBeCloseTo(0);
});

test('does not grow when a sphere turns', () => {
  expect(estimateSize(new SphereGeometry(1), Math.PI / 4).x).toBeCloseTo(2);
});

test('gives a flat model a thickness', () => {
  expect(estimateSize(new PlaneGeometry(0.1, 0.1), 0).z).toBeCloseTo(0.001, 5);
});
