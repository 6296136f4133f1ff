import { findDetachedParts } from '@/tests/figure/true-geometry';
import { buildCube, buildFigure, buildTower } from '@/tests/support/build-figure';
import { ARM, BODY, buildContext, dropObject, HAND, matchNear } from '@/tests/support/edit-figure';

import { deletePart } from './deletion';

test('settles the top of a stack onto the base when the middle is deleted', () => {
  expect(deletePart(buildTower(), 'middle')[1]).toMatchObject({
    parentPartId: 'base',
    position: matchNear([0, 0.15, 0]),
  });
});

test('drops a stack onto the plinth when its base is deleted', () => {
  expect(deletePart(buildTower(), 'base').map(({ position }) => position)).toEqual([
    matchNear([0, 0.05, 0]),
    matchNear([0, 0.15, 0]),
  ]);
});

test('joins a hand to the body when its arm is deleted', () => {
  const parts = deletePart(buildFigure([BODY, ARM, HAND]), 'arm');

  expect([parts[1].parentPartId, findDetachedParts(buildFigure(parts))]).toEqual(['body', []]);
});

test('lowers the body when its only leg is deleted', () => {
  const standing = dropObject(buildContext([BODY]), 'rod', [0, 0, 0]);

  expect(deletePart(buildFigure(standing), standing[1].id)[0].position).toEqual(
    matchNear(BODY.position),
  );
});

test('leaves a part that was saved floating where it is', () => {
  const floating = buildCube('floating', [0.4, 0.5, 0]);

  expect(deletePart(buildFigure([...buildTower().parts, floating]), 'middle')).toContain(floating);
});
