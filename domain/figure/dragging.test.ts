import { Vector3 } from 'three';

import { getById } from '@/domain/content';
import { findDetachedParts, getLowestY } from '@/tests/figure/true-geometry';
import {
  buildCube,
  buildFigure,
  buildTower,
  FRONT_VIEWPORT,
  getFrontScreenPoint,
} from '@/tests/support/build-figure';
import {
  ARM,
  BODY,
  buildContext,
  dragPart,
  dropObject,
  getDirection,
  getPosition,
  HAND,
  matchNear,
} from '@/tests/support/edit-figure';

import { beginAddDrag } from './gestures';
import { POSITION_BOUNDS } from './standing';

const context = buildContext([BODY]);

test('joins a long part by its end and points it away from the parent', () => {
  const [, arm] = dropObject(context, 'rod', [0.11, 0.1, 0]);

  expect(arm).toMatchObject({ parentPartId: 'body', position: matchNear([0.18, 0.1, 0]) });
});

test('puts a limb that is dropped just inside the outline on the rim', () => {
  const [, arm] = dropObject(context, 'rod', [0.085, 0.1, 0]);

  expect(getDirection(arm)).toEqual(matchNear([1, 0, 0]));
});

test('puts a part that is dropped above a vessel on its brim', () => {
  const cup = buildCube('cup', [0, 0.05, 0], { objectId: 'cup' });

  const [, head] = dropObject(buildContext([cup]), 'cube', [0.002, 0.12, 0]);

  expect(head.position[1]).toBeGreaterThan(0.1);
});

test('turns a limb gradually while it slides around the edge of a cube', () => {
  const drag = beginAddDrag(buildContext([buildCube('cube', [0, 0.05, 0])]), 'rod');

  const directions = [0.09, 0.1, 0.11, 0.12, 0.13].map((y) => {
    const { parts } = drag.preview({
      viewport: FRONT_VIEWPORT,
      point: getFrontScreenPoint([0.06, y, 0]),
    });
    return new Vector3(...getDirection(parts[1]));
  });

  const angles = directions
    .slice(1)
    .map((direction, index) => direction.angleTo(directions[index]));
  expect(Math.max(...angles)).toBeLessThan(0.2);
});

test('raises the figure onto a leg that is dropped under it', () => {
  const [body, leg] = dropObject(context, 'rod', [0, -0.01, 0]);

  expect([body.position, leg.position]).toEqual([matchNear([0, 0.28, 0]), matchNear([0, 0.1, 0])]);
});

test('puts a second leg at the same screen position in front of the first', () => {
  const oneLeg = dropObject(context, 'rod', [0.05, 0, 0]);

  const [, firstLeg, secondLeg] = dropObject(buildContext(oneLeg), 'rod', [0.05, 0.18, 0]);

  expect(secondLeg.position[2] - firstLeg.position[2]).toBeGreaterThan(0.1);
});

test('stands legs that join a round body at different heights level', () => {
  const oneLeg = dropObject(context, 'rod', [-0.065, 0, 0]);

  const parts = dropObject(buildContext(oneLeg), 'rod', [0.02, 0.17, 0]);

  expect(parts.slice(1).map((leg) => getLowestY(buildFigure(parts), leg))).toEqual(
    matchNear([0, 0]),
  );
});

test('centres a head that is dropped slightly beside the top', () => {
  const [, head] = dropObject(context, 'sphere', [0.02, 0.22, 0]);

  expect(head.position).toEqual(matchNear([0, 0.225, 0]));
});

test('continues a limb with a part that is dropped at its end', () => {
  const parts = dropObject(buildContext([BODY, ARM]), 'sphere', [0.29, 0.11, 0]);

  expect(parts[2]).toMatchObject({ parentPartId: 'arm', position: matchNear([0.325, 0.1, 0]) });
});

test('shrinks a new part that would cover the face that it is dropped on', () => {
  const [, eye] = dropObject(context, 'sphere', [0.04, 0.13, 0.08]);

  expect(eye.scale).toBeCloseTo(0.6, 1);
});

test('points a long part that is dropped low on a head forwards, not down', () => {
  const head = buildCube('head', [0, 0.3, 0], { scale: 2, parentPartId: 'body', order: 1 });

  const [, , nose] = dropObject(buildContext([BODY, head]), 'rod', [0, 0.24, 0.1]);

  expect(getDirection(nose)[2]).toBeGreaterThan(Math.SQRT1_2);
});

test('drops a part that is released in the air onto the plinth', () => {
  const [, cube] = dropObject(context, 'cube', [0.4, 0.5, 0]);

  expect(cube).toMatchObject({ parentPartId: null, position: matchNear([0.4, 0.05, 0]) });
});

test('joins a part that is released high above another to that one', () => {
  const [, cube] = dropObject(context, 'cube', [0, 0.6, 0]);

  expect(cube).toMatchObject({ parentPartId: 'body', position: matchNear([0, 0.25, 0]) });
});

test('keeps a part without a parent inside POSITION_BOUNDS', () => {
  const [body] = dragPart(context, 'body', BODY.position, [5, 0.1, 0]);

  expect(body.position[0]).toBe(POSITION_BOUNDS.max.x);
});

test('carries the hand along when the arm moves to the top', () => {
  const parts = dragPart(buildContext([BODY, ARM, HAND]), 'arm', [0.1, 0.1, 0], [0, 0.21, 0]);

  expect(getPosition(parts, 'hand')).toEqual(matchNear([0, 0.4, 0]));
});

test('lowers the figure when its only leg is taken away', () => {
  const standing = dropObject(context, 'rod', [0, -0.01, 0]);

  const parts = dragPart(buildContext(standing), standing[1].id, [0, 0.18, 0], [0.5, 0.5, 0]);

  expect(getPosition(parts, 'body')).toEqual(matchNear(BODY.position));
});

test('does not join a part to its own descendant', () => {
  const parts = dragPart(buildContext(buildTower().parts), 'base', [0, 0.05, 0], [0, 0.25, 0]);

  expect(getById(parts, 'base').parentPartId).toBeNull();
});

test('joins a ring to a face although its centre is a hole', () => {
  const parts = dropObject(context, 'ring', [0.03, 0.12, 0.09]);

  expect([parts[1].parentPartId, findDetachedParts(buildFigure(parts))]).toEqual(['body', []]);
});
