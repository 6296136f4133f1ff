import { getCardGrid } from './card-grid';

test.each([
  [320, 1, 2],
  [390, 1, 2],
  [390, 2, 1],
  [820, 1, 3],
  [820, 1.5, 2],
])('at width %d and fontScale %d has %d columns', (width, fontScale, expectedCount) => {
  expect(getCardGrid(width, fontScale).columnCount).toBe(expectedCount);
});
