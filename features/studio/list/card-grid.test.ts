import { getCardGrid } from './card-grid';

test.each([
  ['the smallest phone', { gridWidth: 288 }, 2, false],
  ['a tablet', { gridWidth: 740 }, 3, false],
  ['a phone in landscape', { gridWidth: 718, isLandscapePhone: true }, 2, true],
  ['a phone with large text', { gridWidth: 358, hasLargeText: true }, 1, true],
  ['a tablet with large text', { gridWidth: 740, hasLargeText: true }, 2, true],
])('lays out %s', (_screen, options, columnCount, isHorizontal) => {
  const grid = getCardGrid({ hasLargeText: false, isLandscapePhone: false, ...options });

  expect(grid).toMatchObject({ columnCount, isHorizontal });
});
