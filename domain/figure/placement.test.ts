import { Vector3 } from 'three';

import { MAX_PART_COUNT, type Part } from '@/domain/creation';
import { getVisibleFraction } from '@/tests/figure/true-geometry';
import { buildCube, buildFigure, FRONT_VIEWPORT } from '@/tests/support/build-figure';
import {
  ARM,
  BODY,
  buildContext,
  dropObject,
  getDirection,
  getEditedParts,
  matchNear,
} from '@/tests/support/edit-figure';

import { applyEdit } from './edits';

const EYE_POINT = new Vector3(...FRONT_VIEWPORT.cameraPose.position);

function addObject(parts: readonly Part[], objectId: string, supportPartId: string | null) {
  return getEditedParts(buildContext(parts), { type: 'add', objectId, supportPartId });
}

function duplicatePart(parts: readonly Part[], partId: string) {
  return getEditedParts(buildContext(parts), { type: 'duplicate', partId });
}

function getLastVisibleFraction(parts: readonly Part[]) {
  return getVisibleFraction(buildFigure(parts), parts.at(-1)!.id, EYE_POINT);
}

test('stands the first part in the middle of the plinth', () => {
  expect(addObject([], 'cube', null)[0].position).toEqual(matchNear([0, 0.05, 0]));
});

test('adds on top of the highest part when none is selected', () => {
  const parts = [buildCube('low', [0.3, 0.05, 0]), BODY];

  expect(addObject(parts, 'cube', null)[2].parentPartId).toBe('body');
});

test('adds beside a part that already holds the top of the selected one', () => {
  const parts = addObject(addObject([BODY], 'cube', 'body'), 'sphere', 'body');

  expect(getLastVisibleFraction(parts)).toBeGreaterThan(0.6);
});

test('does not drop a small part into a hollow one', () => {
  const tube = buildCube('tube', [0, 0.1, 0], { objectId: 'tube' });

  expect(getLastVisibleFraction(addObject([tube], 'sphere', 'tube'))).toBeGreaterThan(0.5);
});

test('does not add a part behind its own twin', () => {
  const front = buildCube('front', [0, 0.05, 0.2], { twinPartId: 'back' });
  const back = buildCube('back', [0, 0.05, -0.2], { twinPartId: 'front' });
  const context = buildContext([front, back], { isSymmetryEnabled: true });

  const parts = getEditedParts(context, { type: 'add', objectId: 'cube', supportPartId: 'back' });

  expect(getVisibleFraction(buildFigure(parts), parts[2].id, EYE_POINT)).toBeGreaterThan(0.5);
});

test('puts each duplicate of one part at a position of its own', () => {
  const [, ...arms] = duplicatePart(duplicatePart([BODY, ARM], 'arm'), 'arm');

  const positions = arms.map(({ position }) => new Vector3(...position));
  const distances = positions.map((position, index) =>
    position.distanceTo(positions[(index + 1) % 3]),
  );
  expect(Math.min(...distances)).toBeGreaterThan(0.08);
});

test('makes the duplicate of a leg another leg', () => {
  const standing = dropObject(buildContext([BODY]), 'rod', [0.05, 0, 0]);

  const [, leg, copy] = duplicatePart(standing, standing[1].id);

  expect([getDirection(copy), Math.sign(copy.position[0])]).toEqual([
    matchNear(getDirection(leg)),
    -1,
  ]);
});

test('keeps the size and surface in a duplicate', () => {
  const original = { ...ARM, scale: 1.5, surfaceId: 'gold' };

  expect(duplicatePart([BODY, original], 'arm')[2]).toMatchObject({
    scale: 1.5,
    surfaceId: 'gold',
  });
});

test('rejects a part beyond MAX_PART_COUNT', () => {
  const parts = Array.from({ length: MAX_PART_COUNT }, (_, index) => ({ ...BODY, id: `${index}` }));

  const result = applyEdit(buildContext(parts), {
    type: 'add',
    objectId: 'cube',
    supportPartId: null,
  });

  expect(result).toEqual({ isApplied: false, error: 'partLimit' });
});

test('rejects the duplicate of an object that is not collected', () => {
  const context = buildContext([BODY], { isObjectCollected: () => false });

  expect(applyEdit(context, { type: 'duplicate', partId: 'body' })).toEqual({
    isApplied: false,
    error: 'objectLocked',
  });
});

test('starts a second row of legs with the duplicate of one of two', () => {
  const twoLegs = dropObject(
    buildContext([BODY], { isSymmetryEnabled: true }),
    'rod',
    [0.05, 0, 0],
  );

  const [, leg, , copy] = duplicatePart(twoLegs, twoLegs[1].id);

  expect(copy.position[2] - leg.position[2]).toBeGreaterThan(0.1);
});

test('adds at the free end of a selected limb', () => {
  expect(addObject([BODY, ARM], 'sphere', 'arm')[2].position).toEqual(matchNear([0.325, 0.1, 0]));
});
