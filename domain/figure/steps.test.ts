import { Vector3 } from 'three';

import { buildCube } from '@/tests/support/build-figure';
import {
  ARM,
  BODY,
  buildContext,
  getDirection,
  getEditedParts,
  matchNear,
  SIDE_CAMERA_POSE,
} from '@/tests/support/edit-figure';

import { applyEdit } from './edits';

const context = buildContext([BODY, ARM]);

test("moves a part without a parent 1 cm to the visitor's right", () => {
  const sideContext = buildContext([BODY], { cameraPose: SIDE_CAMERA_POSE });

  const [body] = getEditedParts(sideContext, {
    type: 'step',
    partId: 'body',
    axis: 'right',
    stepCount: 1,
  });

  expect(body.position).toEqual(matchNear([0, 0.1, -0.01]));
});

test('slides a joined part over its parent', () => {
  const [, arm] = getEditedParts(context, {
    type: 'step',
    partId: 'arm',
    axis: 'up',
    stepCount: 3,
  });

  expect(arm.position[1]).toBeGreaterThan(0.14);
  expect(new Vector3(...arm.position).distanceTo(new Vector3(...BODY.position))).toBeCloseTo(0.18);
});

test.each([
  ['a joined part off its parent', 'arm', 'right'],
  ['a standing part into the air', 'body', 'up'],
] as const)('rejects a step that moves %s', (_, partId, axis) => {
  expect(applyEdit(context, { type: 'step', partId, axis, stepCount: 1 })).toEqual({
    isApplied: false,
    error: 'moveBlocked',
  });
});

test('turns a part by 15° in each step', () => {
  const [, arm] = getEditedParts(context, {
    type: 'step',
    partId: 'arm',
    axis: 'roll',
    stepCount: -2,
  });

  expect(getDirection(arm)).toEqual(matchNear([Math.sqrt(3) / 2, 0.5, 0]));
});

test('makes a leg of a long part that is joined to the bottom', () => {
  const [body] = getEditedParts(context, {
    type: 'join',
    partId: 'arm',
    parentPartId: 'body',
    side: 'bottom',
  });

  expect(body.position).toEqual(matchNear([0, 0.28, 0]));
});

test('joins a part to the side that faces the visitor', () => {
  const parts = [BODY, buildCube('nose', [0.3, 0.025, 0], { scale: 0.5 })];

  const [, nose] = getEditedParts(buildContext(parts), {
    type: 'join',
    partId: 'nose',
    parentPartId: 'body',
    side: 'front',
  });

  expect(nose.position).toEqual(matchNear([0, 0.1, 0.1125]));
});
