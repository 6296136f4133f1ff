import { Vector3, type Vector3Tuple } from 'three';

import { getById } from '@/domain/content';
import {
  buildCube,
  buildFigure,
  buildTower,
  FRONT_VIEWPORT,
  getFrontScreenPoint,
  matchCloseTo,
} from '@/tests/support/build-figure';

import type { Figure } from './figure';
import { REACH_BOUNDS } from './reach';
import { beginPartDrag, dragPart, translatePart } from './translation';

function dragTo(figure: Figure, partId: string, position: Vector3Tuple) {
  const result = dragPart(
    beginPartDrag(figure, partId),
    FRONT_VIEWPORT,
    getFrontScreenPoint(position),
  );
  return { ...result, part: getById(result.parts, partId) };
}

describe('dragPart', () => {
  test('joins a part to the surface under its centre', () => {
    expect(dragTo(buildTower(), 'top', [0.02, 0.06, 0.05]).part.parentPartId).toBe('base');
  });

  test('centres a large part around a thin target', () => {
    const rod = buildCube('rod', [0, 0.2, 0], { objectId: 'rod', scale: 0.8 });
    const figure = buildFigure([rod, buildCube('body', [0.2, 0.2, 0.1])]);

    expect(dragTo(figure, 'body', rod.position).part.position).toEqual(matchCloseTo(rod.position));
  });

  test('lets a small part protrude from the surface', () => {
    const figure = buildFigure([
      buildCube('head', [0, 0.2, 0]),
      buildCube('eye', [0.2, 0.2, 0], { scale: 0.25 }),
    ]);

    expect(dragTo(figure, 'eye', [0, 0.2, 0.05]).part.position[2]).toBeGreaterThan(0.055);
  });

  test('snaps a part across a small gap', () => {
    const { part } = dragTo(buildTower(), 'top', [0.03, 0.26, 0]);

    expect(part).toMatchObject({ parentPartId: 'middle', position: matchCloseTo([0.03, 0.25, 0]) });
  });

  test('reports a contact point on the surface of the target', () => {
    expect(dragTo(buildTower(), 'top', [0.03, 0.26, 0]).contact?.point.y).toBeCloseTo(0.2);
  });

  test('detaches a part that is dragged clear', () => {
    expect(dragTo(buildTower(), 'top', [0.25, 0.3, 0]).part.parentPartId).toBeNull();
  });

  test('takes the depth of the nearest part in empty space', () => {
    const figure = buildFigure([
      buildCube('far', [0, 0.05, -0.3]),
      buildCube('near', [0.2, 0.05, 0.2]),
    ]);

    expect(dragTo(figure, 'near', [0, 0.3, -0.3]).part.position[2]).toBeCloseTo(-0.3);
  });

  test('carries the descendants', () => {
    const { parts } = dragTo(buildTower(), 'middle', [0.25, 0.2, 0]);

    expect(getById(parts, 'top').position).toEqual(matchCloseTo([0.25, 0.3, 0]));
  });

  test('never joins a part to its own descendant', () => {
    expect(dragTo(buildTower(), 'base', [0, 0.25, 0]).part.parentPartId).toBeNull();
  });

  test('keeps the identity of unmoved parts', () => {
    const figure = buildTower();

    expect(dragTo(figure, 'middle', [0.25, 0.2, 0]).parts[0]).toBe(figure.parts[0]);
  });

  test('stops at the plinth', () => {
    expect(dragTo(buildTower(), 'top', [0.25, -1, 0]).part.position[1]).toBeCloseTo(0.05);
  });

  test('drops a part that hovers just above the plinth', () => {
    expect(dragTo(buildTower(), 'top', [0.25, 0.06, 0]).part.position[1]).toBeCloseTo(0.05, 4);
  });

  test('stops when a descendant reaches the bounds', () => {
    const { parts } = dragTo(buildTower(), 'base', [9, 9, 0]);

    expect(getById(parts, 'top').position).toEqual(
      matchCloseTo([REACH_BOUNDS.max.x, REACH_BOUNDS.max.y, 0]),
    );
  });

  test('snaps to the mirror plane', () => {
    expect(dragTo(buildTower(), 'top', [0.005, 0.4, 0]).part.position[0]).toBe(0);
  });
});

describe('translatePart', () => {
  test('detaches a part with one small step', () => {
    const parts = translatePart(buildTower(), 'top', new Vector3(0, 0.01, 0));

    expect(getById(parts, 'top').parentPartId).toBeNull();
  });

  test('joins a part to the part that it reaches', () => {
    const figure = buildFigure([
      buildCube('left', [0, 0.05, 0]),
      buildCube('right', [0.11, 0.05, 0]),
    ]);

    const parts = translatePart(figure, 'right', new Vector3(-0.01, 0, 0));

    expect(getById(parts, 'right').parentPartId).toBe('left');
  });

  test('changes nothing when the plinth is in the way', () => {
    const figure = buildTower();

    expect(translatePart(figure, 'base', new Vector3(0, -0.01, 0))).toBe(figure.parts);
  });
});
