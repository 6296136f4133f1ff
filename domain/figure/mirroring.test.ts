import { BoxGeometry, Euler, Quaternion, Vector3 } from 'three';

import { getById } from '@/domain/content';
import { buildCube, buildFigure, matchCloseTo } from '@/tests/support/build-figure';

import { getClearance } from './figure-bounds';
import { addReflection, isReflectionHidden } from './mirroring';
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

test('stands the copy of an asymmetric model on the plinth', () => {
  const geometry = new BoxGeometry(0.1, 0.1, 0.1).translate(0.02, 0, 0);
  const getGeometry = () => geometry;
  const standingPart = buildCube('copy', [0.2, 0.03, 0], {
    rotation: [0, 0, Math.SQRT1_2, Math.SQRT1_2],
  });

  const parts = addReflection({ parts: [], getGeometry }, standingPart);

  expect(getClearance(parts, getGeometry)).toBeCloseTo(0, 6);
});

describe('isReflectionHidden', () => {
  test('is true for an upright part on the mirror plane', () => {
    const body = buildCube('body', [0, 0.2, 0.1]);

    expect(isReflectionHidden([body], body)).toBe(true);
  });

  test('is true for a part that has been mirrored', () => {
    const parts = addReflection(buildFigure([{ ...arm, id: 'original' }]), arm);

    expect(isReflectionHidden(parts, parts[0])).toBe(true);
  });

  test('is false for a leaning part on the mirror plane', () => {
    const leaningPart = buildCube('arm', [0, 0.2, 0], { rotation });

    expect(isReflectionHidden([leaningPart], leaningPart)).toBe(false);
  });
});
