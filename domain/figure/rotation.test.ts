import { Vector3 } from 'three';

import { getById } from '@/domain/content';
import { getCameraPose } from '@/domain/orbit-camera';
import { buildCube, buildFigure, buildTower, matchCloseTo } from '@/tests/support/build-figure';

import { getViewRotation, rotatePart, snapAngle } from './rotation';

const elevatedPose = getCameraPose({ target: [0, 0, 0], distance: 2, azimuth: 0, elevation: 0.6 });
const quarterRoll = getViewRotation(elevatedPose, { roll: 90 });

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

test('carries the descendants around the rotated part', () => {
  const parts = rotatePart(buildTower(), 'middle', quarterRoll);

  expect(getById(parts, 'top')).toMatchObject({
    position: matchCloseTo([0.1, 0.15, 0]),
    rotation: matchCloseTo(quarterRoll.toArray()),
  });
});

test('keeps a standing part on the plinth', () => {
  const figure = buildFigure([buildCube('rod', [0, 0.1, 0], { objectId: 'rod' })]);

  expect(rotatePart(figure, 'rod', quarterRoll)[0].position).toEqual(matchCloseTo([0, 0.005, 0]));
});

test('keeps a joined part in contact with its parent', () => {
  const rod = buildCube('rod', [0, 0.2, 0], { objectId: 'rod', parentPartId: 'base' });

  const parts = rotatePart(buildFigure([buildCube('base', [0, 0.05, 0]), rod]), 'rod', quarterRoll);

  expect(getById(parts, 'rod').position).toEqual(matchCloseTo([0, 0.105, 0]));
});

test('changes nothing for a rotation of 0°', () => {
  const figure = buildTower();

  expect(rotatePart(figure, 'middle', getViewRotation(elevatedPose, {}))).toBe(figure.parts);
});
