import { BufferGeometry, Vector3 } from 'three';

import { orientModel, type ModelOrientation, type ModelSide } from './orient-model';

function rotatePoint(point: number[], orientation: ModelOrientation) {
  const geometry = new BufferGeometry().setFromPoints([new Vector3(...point)]);
  return [...orientModel(geometry, orientation).attributes.position.array].map(
    (value) => Math.round(value) + 0,
  );
}

test.each<[ModelSide, number[]]>([
  ['top', [0, 1, 0]],
  ['bottom', [0, -1, 0]],
  ['front', [0, 0, 1]],
  ['back', [0, 0, -1]],
  ['right', [1, 0, 0]],
  ['left', [-1, 0, 0]],
])('puts the %s side up', (upSide, direction) => {
  expect(rotatePoint(direction, { upSide, turnDegrees: 90 })).toEqual([0, 1, 0]);
});

test('a turn of 90 degrees brings the left side to the front', () => {
  expect(rotatePoint([-1, 0, 0], { upSide: 'top', turnDegrees: 90 })).toEqual([0, 0, 1]);
});
