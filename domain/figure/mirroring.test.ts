import { Euler, Quaternion, Vector3 } from 'three';

import { getById } from '@/domain/content';
import { buildCube, buildFigure, matchCloseTo } from '@/tests/support/build-figure';

import { addReflection, isOwnReflection } from './mirroring';
import { getPartMatrix } from './part-matrix';

const rotation = new Quaternion().setFromEuler(new Euler(0.3, 0.2, -1)).toArray();
const arm = buildCube('copy', [0.12, 0.25, 0], { objectId: 'rod', rotation, parentPartId: 'body' });

test('reflects the tip of a rotated part in the plane x = 0', () => {
  const tip = new Vector3(0, 0.1, 0).applyMatrix4(getPartMatrix(arm));

  const [copy] = addReflection(buildFigure([]), arm);

  const reflectedTip = new Vector3(0, 0.1, 0).applyMatrix4(getPartMatrix(copy));
  expect(reflectedTip.toArray()).toEqual(matchCloseTo([-tip.x, tip.y, tip.z]));
});

test('joins the copy to a parent that it also touches', () => {
  const parts = addReflection(buildFigure([buildCube('body', [0, 0.2, 0])]), arm);

  expect(getById(parts, 'copy').parentPartId).toBe('body');
});

test('leaves the copy unjoined when the parent is on the other side', () => {
  const parts = addReflection(buildFigure([buildCube('body', [0.22, 0.3, 0])]), arm);

  expect(getById(parts, 'copy').parentPartId).toBeNull();
});

test('treats an upright part on the mirror plane as its own reflection', () => {
  expect(isOwnReflection(buildCube('body', [0, 0.2, 0.1]))).toBe(true);
});

test('does not treat a leaning part on the mirror plane as its own reflection', () => {
  expect(isOwnReflection({ ...arm, position: [0, 0.2, 0] })).toBe(false);
});
