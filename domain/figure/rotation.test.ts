import { Vector3 } from 'three';

import { getCameraPose } from '@/domain/orbit-camera';
import { buildCube, buildTower, matchCloseTo } from '@/tests/support/build-figure';
import {
  ARM,
  BODY,
  buildContext,
  getDirection,
  getPosition,
  HAND,
  matchNear,
} from '@/tests/support/edit-figure';

import { beginSpin, beginTurn } from './gestures';
import { getViewRotation, snapAngle } from './rotation';

const elevatedPose = getCameraPose({ target: [0, 0, 0], distance: 2, azimuth: 0, elevation: 0.6 });
const context = buildContext([BODY, ARM, HAND]);

test.each([
  { angles: { roll: 90 }, from: [0, 1, 0], expected: [1, 0, 0] },
  { angles: { pitch: 90 }, from: [0, 1, 0], expected: [0, 0, 1] },
  { angles: { yaw: 90 }, from: [0, 0, 1], expected: [1, 0, 0] },
])(
  'applies $angles about a level axis, whatever the camera pitch',
  ({ angles, from, expected }) => {
    const direction = new Vector3(...from).applyQuaternion(getViewRotation(elevatedPose, angles));

    expect(direction.toArray()).toEqual(matchCloseTo(expected));
  },
);

test.each([
  [86, 90],
  [-176, -180],
  [20, 20],
])('snaps %d° to %d°', (degrees, expectedDegrees) => {
  expect(snapAngle(degrees)).toBe(expectedDegrees);
});

test('pivots an arm at the shoulder and carries its hand', () => {
  const parts = beginTurn(context, 'arm').finish({ roll: -90 });

  expect(getPosition(parts, 'hand')).toEqual(matchNear([0.1, 0.3, 0]));
});

test('raises the figure when an arm turns into the plinth', () => {
  const [body] = beginTurn(buildContext([BODY, ARM]), 'arm').finish({ roll: 90 });

  expect(body.position).toEqual(matchNear([0, 0.18, 0]));
});

test('joins a limb by its other end instead of turning it into the body', () => {
  const [, arm] = beginTurn(buildContext([BODY, ARM]), 'arm').finish({ roll: 180 });

  expect([arm.position, getDirection(arm)]).toEqual([
    matchNear(ARM.position),
    matchNear([-1, 0, 0]),
  ]);
});

test('turns a part that is not long upside down on its parent', () => {
  const parts = beginTurn(buildContext(buildTower().parts), 'top').finish({ roll: 180 });

  expect(getPosition(parts, 'top')).toEqual(matchNear([0, 0.25, 0]));
});

test('spins a limb around its own axis', () => {
  const [, arm] = beginSpin(context, 'arm').finish(90);

  expect(arm).toMatchObject({
    position: matchNear(ARM.position),
    rotation: matchCloseTo([0.5, 0.5, -0.5, 0.5]),
  });
});

test('keeps a standing part on the plinth', () => {
  const rod = buildCube('rod', [0, 0.1, 0], { objectId: 'rod' });

  expect(beginTurn(buildContext([rod]), 'rod').finish({ roll: 90 })[0].position).toEqual(
    matchCloseTo([0, 0.005, 0]),
  );
});

test('changes nothing for a rotation of 0°', () => {
  expect(beginTurn(context, 'arm').finish({})).toBe(context.parts);
});

test('pivots a flat part at its base', () => {
  const ring = buildCube('ring', [0, 0.25, 0], { objectId: 'ring', parentPartId: 'body' });

  const parts = beginTurn(buildContext([BODY, ring]), 'ring').finish({ roll: 30 });

  expect(getPosition(parts, 'ring')).toEqual(matchNear([0.025, 0.243, 0]));
});
