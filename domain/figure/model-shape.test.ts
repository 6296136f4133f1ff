import {
  BoxGeometry,
  ConeGeometry,
  CylinderGeometry,
  SphereGeometry,
  TorusGeometry,
  Vector3,
} from 'three';

import { getModelShape } from './model-shape';

test.each([
  ['rod', new CylinderGeometry(0.01, 0.01, 0.2), 'long'],
  ['tall cone', new ConeGeometry(0.04, 0.15), 'long'],
  ['disc', new CylinderGeometry(0.1, 0.1, 0.01), 'flat'],
  ['ring', new TorusGeometry(0.05, 0.01), 'flat'],
  ['egg', new SphereGeometry(0.05).scale(1, 1.3, 1), 'round'],
  ['cube', new BoxGeometry(0.1, 0.1, 0.1), 'round'],
])('classifies a %s', (_, geometry, expectedKind) => {
  expect(getModelShape(geometry).kind).toBe(expectedKind);
});

test.each([
  ['lies on its side', new Vector3(1, 0, 0)],
  ['points forward', new Vector3(0, 0, 1)],
  ['leans', new Vector3(1, 2, 1).normalize()],
])('finds the axis of a long model that %s', (_, axis) => {
  const geometry = new BoxGeometry(0.02, 0.02, 0.2).lookAt(axis);

  expect(Math.abs(getModelShape(geometry).up.dot(axis))).toBeCloseTo(1);
});

test('finds the front of a flat model that lies on its back', () => {
  const { front } = getModelShape(new CylinderGeometry(0.1, 0.1, 0.01));

  expect(Math.abs(front.y)).toBe(1);
});

test('finds the thinner end', () => {
  expect(getModelShape(new ConeGeometry(0.04, 0.15)).isTipThinner).toBe(true);
});
