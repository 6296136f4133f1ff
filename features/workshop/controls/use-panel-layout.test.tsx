import { spacing } from '@/constants/layout';

import { getRowTileSize, TILE_GAP } from './use-panel-layout';

test.each([320, 360, 375, 390, 412, 440])('clips the last visible tile at width %d', (width) => {
  const tileSize = getRowTileSize(width);

  const visibleFraction = ((width - spacing.lg) % (tileSize + TILE_GAP)) / tileSize;

  expect(Math.abs(visibleFraction - 0.5)).toBeLessThan(0.15);
});
