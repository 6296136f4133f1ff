import { getById } from '@/domain/content';
import { findDetachedParts } from '@/tests/figure/true-geometry';
import { buildCube, buildFigure, buildTower, matchCloseTo } from '@/tests/support/build-figure';
import { BODY, buildContext } from '@/tests/support/edit-figure';

import type { Figure } from './figure';
import { beginResize } from './gestures';
import { getSteppedScale, MAX_SCALE, MIN_SCALE } from './scaling';

function scalePart({ parts }: Figure, partId: string, scale: number) {
  return beginResize(buildContext(parts), partId).finish(scale);
}

test('doubles the scale in exactly four steps', () => {
  expect([1, 1, 1, 1].reduce((scale, step) => getSteppedScale(scale, step), 1)).toBe(2);
});

test.each([
  [MAX_SCALE, 1],
  [MIN_SCALE, -1],
])('keeps scale %d at a step of %d', (scale, stepCount) => {
  expect(getSteppedScale(scale, stepCount)).toBe(scale);
});

test.each([
  [100, MAX_SCALE],
  [0, MIN_SCALE],
])('clamps a requested scale of %d to %d', (scale, expectedScale) => {
  expect(getById(scalePart(buildTower(), 'top', scale), 'top').scale).toBe(expectedScale);
});

test.each([0.5, 2])('keeps a standing part on the plinth at scale %d', (scale) => {
  const [base] = scalePart(buildTower(), 'base', scale);

  expect(base.position).toEqual(matchCloseTo([0, 0.05 * scale, 0]));
});

test('grows a joined part away from its parent', () => {
  const parts = scalePart(buildTower(), 'middle', 2);

  expect(getById(parts, 'middle').position).toEqual(matchCloseTo([0, 0.2, 0]));
});

test('keeps descendants on the surface at their own size', () => {
  expect(scalePart(buildTower(), 'base', 2).slice(1)).toMatchObject([
    { scale: 1, position: matchCloseTo([0, 0.25, 0]) },
    { scale: 1, position: matchCloseTo([0, 0.35, 0]) },
  ]);
});

test('keeps a sunken eye on the face when it shrinks', () => {
  const eye = buildCube('eye', [0, 0.1, 0.07], { objectId: 'sphere', parentPartId: 'body' });

  const [, shrunkenEye] = scalePart(buildFigure([BODY, eye]), 'eye', MIN_SCALE);

  expect(shrunkenEye.position[2] + 0.05 * MIN_SCALE).toBeGreaterThan(0.1);
});

test('closes the gap of a join that was saved floating', () => {
  const top = buildCube('top', [0, 0.4, 0], { parentPartId: 'body' });

  expect(findDetachedParts(buildFigure(scalePart(buildFigure([BODY, top]), 'top', 1.2)))).toEqual(
    [],
  );
});
