import { getCardGrid } from './card-grid';

test.each([
  [288, 1, 2],
  [358, 1, 2],
  [358, 2, 1],
  [740, 1, 4],
  [740, 1.5, 2],
])('at gridWidth %d and fontScale %d has %d columns', (width, fontScale, expectedCount) => {
  expect(getCardGrid(width, fontScale).columnCount).toBe(expectedCount);
});
