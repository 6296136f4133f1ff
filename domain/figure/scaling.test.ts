import { getById } from '@/domain/content';
import { buildTower, matchCloseTo } from '@/tests/support/build-figure';

import { getSteppedScale, MAX_SCALE, MIN_SCALE, scalePart } from './scaling';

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
