import { Vector3 } from 'three';

import { buildCube, buildTower } from '@/tests/support/build-figure';
import {
  ARM,
  BODY,
  buildContext,
  dropObject,
  getDirection,
  getEditedParts,
  HAND,
  matchNear,
  SIDE_CAMERA_POSE,
} from '@/tests/support/edit-figure';

import { applyEdit } from './edits';
import { offsetPart } from './part-tree';

const MIRROR_ARM = { type: 'mirror', partId: 'arm' } as const;

test('copies an arm and its hand to the other side', () => {
  const [, , , arm, hand] = getEditedParts(buildContext([BODY, ARM, HAND]), MIRROR_ARM);

  expect([arm, hand]).toMatchObject([
    { parentPartId: 'body', position: matchNear([-0.18, 0.1, 0]) },
    { parentPartId: arm.id, position: matchNear([-0.3, 0.1, 0]) },
  ]);
});

test('points the copy of a limb outward, without a negative scale', () => {
  const [, , copy] = getEditedParts(buildContext([BODY, ARM]), MIRROR_ARM);

  expect([getDirection(copy), copy.scale]).toEqual([matchNear([-1, 0, 0]), 1]);
});

test('makes the original and the copy twins', () => {
  const [, arm, copy] = getEditedParts(buildContext([BODY, ARM]), MIRROR_ARM);

  expect([arm.twinPartId, copy.twinPartId]).toEqual([copy.id, 'arm']);
});

test('mirrors about a body that stands off centre', () => {
  const parts = [BODY, ARM].map((part) => offsetPart(part, new Vector3(0.015, 0, 0)));

  expect(getEditedParts(buildContext(parts), MIRROR_ARM)[2].position).toEqual(
    matchNear([-0.165, 0.1, 0]),
  );
});

test('mirrors left and right as a visitor at the side sees them', () => {
  const ear = buildCube('ear', [0, 0.1, 0.11], {
    objectId: 'sphere',
    scale: 0.5,
    parentPartId: 'body',
  });
  const context = buildContext([BODY, ear], { cameraPose: SIDE_CAMERA_POSE });

  expect(getEditedParts(context, { type: 'mirror', partId: 'ear' })[2].position).toEqual(
    matchNear([0, 0.1, -0.11]),
  );
});

test('mirrors an arm that points at the visitor to the back', () => {
  const context = buildContext([BODY, ARM], { cameraPose: SIDE_CAMERA_POSE });

  expect(getEditedParts(context, MIRROR_ARM)[2].position).toEqual(matchNear([-0.18, 0.1, 0]));
});

test("joins the copy of a hand to the arm's twin", () => {
  const twoArms = getEditedParts(buildContext([BODY, ARM]), MIRROR_ARM);

  const parts = getEditedParts(buildContext([...twoArms, HAND]), {
    type: 'mirror',
    partId: 'hand',
  });

  expect(parts[4].parentPartId).toBe(twoArms[2].id);
});

test('keeps the copy of a leg on the plinth', () => {
  const standing = dropObject(buildContext([BODY]), 'rod', [0.05, 0, 0]);

  const [, leg, copy] = getEditedParts(buildContext(standing), {
    type: 'mirror',
    partId: standing[1].id,
  });

  expect(copy.position).toEqual(matchNear([-leg.position[0], 0.1, 0]));
});

test('rejects a centred part', () => {
  expect(applyEdit(buildContext(buildTower().parts), { type: 'mirror', partId: 'top' })).toEqual({
    isApplied: false,
    error: 'mirrorOccupied',
  });
});

test('rejects a second copy at the same position', () => {
  const twoArms = getEditedParts(buildContext([BODY, ARM]), MIRROR_ARM);

  expect(applyEdit(buildContext(twoArms), MIRROR_ARM)).toEqual({
    isApplied: false,
    error: 'mirrorOccupied',
  });
});

test('rejects a copy whose descendant is not collected', () => {
  const context = buildContext([BODY, ARM, HAND], { isObjectCollected: (id) => id === 'rod' });

  expect(applyEdit(context, MIRROR_ARM)).toEqual({ isApplied: false, error: 'objectLocked' });
});
