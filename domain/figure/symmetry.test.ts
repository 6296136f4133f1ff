import { MAX_PART_COUNT, type Part } from '@/domain/creation';
import { buildCube } from '@/tests/support/build-figure';
import {
  ARM,
  BODY,
  buildContext,
  dragPart,
  dropObject,
  getEditedParts,
  matchNear,
  SIDE_CAMERA_POSE,
} from '@/tests/support/edit-figure';

import { beginScale, beginTurn } from './gestures';

const SYMMETRY = { isSymmetryEnabled: true };
const twoArms = getEditedParts(buildContext([BODY, ARM]), { type: 'mirror', partId: 'arm' });
const context = buildContext(twoArms, SYMMETRY);

function matchMirrored({ position: [x, y, z] }: Part) {
  return matchNear([-x, y, z]);
}

test('gives a part that is added off centre a twin', () => {
  const [, arm, twin] = dropObject(buildContext([BODY], SYMMETRY), 'rod', [0.1, 0.15, 0]);

  expect(twin).toMatchObject({ twinPartId: arm.id, position: matchMirrored(arm) });
});

test('gives a centred part no twin', () => {
  expect(dropObject(buildContext([BODY], SYMMETRY), 'sphere', [0.01, 0.22, 0])).toHaveLength(2);
});

test('keeps two eyes apart when one is dropped near the centre line', () => {
  const [, eye, twin] = dropObject(buildContext([BODY], SYMMETRY), 'sphere', [0.004, 0.13, 0.09]);

  expect(eye.position[0] - twin.position[0]).toBeGreaterThan(0.1 * eye.scale);
});

test('adds no twin beyond MAX_PART_COUNT', () => {
  const others = Array.from({ length: MAX_PART_COUNT - 2 }, (_, index) =>
    buildCube(`${index}`, [-0.5, 0.05, 0]),
  );

  expect(dropObject(buildContext([BODY, ...others], SYMMETRY), 'rod', [0.1, 0.15, 0])).toHaveLength(
    MAX_PART_COUNT,
  );
});

test('turns the twin the opposite way', () => {
  const [, arm, twin] = beginTurn(context, 'arm').finish({ roll: -45 });

  expect(twin.position).toEqual(matchMirrored(arm));
});

test('keeps the plane of a pair when the visitor looks from the side', () => {
  const [, arm, twin] = beginTurn({ ...context, cameraPose: SIDE_CAMERA_POSE }, 'arm').finish({
    yaw: 45,
  });

  expect(twin.position).toEqual(matchMirrored(arm));
});

test('moves the twin to the mirrored position', () => {
  const [, arm, twin] = dragPart(context, 'arm', [0.1, 0.1, 0], [0.08, 0.18, 0]);

  expect(twin.position).toEqual(matchMirrored(arm));
});

test('resizes the twin', () => {
  expect(beginScale(context, 'arm').finish(2)[2].scale).toBe(2);
});

test('gives the twin the same surface', () => {
  expect(
    getEditedParts(context, { type: 'surface', partId: 'arm', surfaceId: 'gold' })[2].surfaceId,
  ).toBe('gold');
});

test('deletes the twin', () => {
  expect(getEditedParts(context, { type: 'delete', partId: 'arm' })).toEqual([BODY]);
});

test('does not change the twin while Symmetry is off', () => {
  expect(beginTurn(buildContext(twoArms), 'arm').finish({ roll: -45 })[2]).toBe(twoArms[2]);
});

test('unlinks the twin of a part that is deleted while Symmetry is off', () => {
  expect(
    getEditedParts(buildContext(twoArms), { type: 'delete', partId: 'arm' })[1].twinPartId,
  ).toBeNull();
});
