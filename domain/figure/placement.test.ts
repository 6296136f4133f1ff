import { Vector3 } from 'three';

import { getById } from '@/domain/content';
import { MAX_PART_COUNT } from '@/domain/creation';
import { buildCube, buildFigure, buildTower, matchCloseTo } from '@/tests/support/build-figure';

import { CONTACT_TOLERANCE_M } from './contact';
import { getParentContact } from './joining';
import { addPart, stackPart } from './placement';
import { REACH_BOUNDS } from './reach';

const newPart = buildCube('new', [0, 0, 0]);

test('stands the first part on the centre of the plinth', () => {
  const [part] = addPart(buildFigure([]), newPart, null);

  expect(part.position).toEqual(matchCloseTo([0, 0.05, 0]));
});

test('joins a new part to the highest part when none is selected', () => {
  expect(getById(addPart(buildTower(), newPart, null), 'new').parentPartId).toBe('top');
});

test('lands a new part on top of the selected part', () => {
  const figure = buildFigure([...buildTower().parts, buildCube('side', [0.3, 0.05, 0])]);

  expect(getById(addPart(figure, newPart, 'side'), 'new')).toMatchObject({
    parentPartId: 'side',
    position: [expect.closeTo(0.3), expect.closeTo(0.145), expect.closeTo(0)],
  });
});

const shapeIds = ['cube', 'sphere', 'ring', 'rod', 'tube'];
test.each(shapeIds.flatMap((objectId) => shapeIds.map((supportId) => [objectId, supportId])))(
  'lands a %s in contact with a %s',
  (objectId, supportId) => {
    const figure = buildFigure([buildCube('support', [0, 0.3, 0], { objectId: supportId })]);

    const parts = addPart(figure, { ...newPart, objectId }, null);

    expect(getParentContact(buildFigure(parts), 'new')!.gap.length()).toBeLessThan(
      2 * CONTACT_TOLERANCE_M,
    );
  },
);

test('stands a part on the rim of a vessel in which it would disappear', () => {
  const figure = buildFigure([buildCube('vessel', [0, 0.1, 0], { objectId: 'tube' })]);

  const parts = addPart(figure, { ...newPart, objectId: 'sphere' }, null);

  expect(getById(parts, 'new').position[1]).toBeGreaterThan(0.2);
});

test('keeps a stack of MAX_PART_COUNT parts within reach', () => {
  let figure = buildFigure([]);
  for (let index = 0; index < MAX_PART_COUNT; index++) {
    const supportId = figure.parts.at(-1)?.id ?? null;
    figure = buildFigure(addPart(figure, { ...newPart, id: `part-${index}` }, supportId));
  }

  const unreachableParts = figure.parts.filter(
    (part) => !REACH_BOUNDS.containsPoint(new Vector3(...part.position)),
  );

  expect(unreachableParts).toEqual([]);
});

test('carries the descendants when a part is stacked on another', () => {
  const figure = buildFigure([...buildTower().parts, buildCube('side', [0.3, 0.05, 0])]);

  const parts = stackPart(figure, 'middle', 'side');

  expect(getById(parts, 'top').position[0]).toBeCloseTo(0.3);
});
