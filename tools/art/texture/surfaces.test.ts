import { Vector2 } from 'three';

import { sampleRange, TILE_SIZE_CM } from '../mesh/patch';
import { SURFACE_PAINTERS } from './surfaces';

const POINTS = sampleRange(
  200,
  (fraction) => new Vector2(19.3 * fraction - 9.7, 9.1 - 18.7 * fraction),
);

describe.each(Object.entries(SURFACE_PAINTERS))('%s', (_, paintTexture) => {
  test.each([
    ['horizontally', new Vector2(TILE_SIZE_CM, 0)],
    ['vertically', new Vector2(0, TILE_SIZE_CM)],
  ])('repeats %s after one tile', (_direction, offset) => {
    const expectedColors = POINTS.map((point) => paintTexture(point).getHex());

    const colors = POINTS.map((point) => paintTexture(point.clone().add(offset)).getHex());

    expect(colors).toEqual(expectedColors);
  });
});
