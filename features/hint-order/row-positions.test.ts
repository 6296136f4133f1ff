import { getAutoScrollSpeed, getDisplacedIndex } from './row-positions';

test('shifts the passed rows up when a row is dragged down', () => {
  expect([0, 2, 3, 4].map((index) => getDisplacedIndex(index, 1, 3))).toEqual([0, 1, 2, 4]);
});

test('shifts the passed rows down when a row is dragged up', () => {
  expect([0, 1, 2, 4].map((index) => getDisplacedIndex(index, 3, 1))).toEqual([0, 2, 3, 4]);
});

test('does not scroll in the middle of the viewport', () => {
  expect(getAutoScrollSpeed(300, 80, 700)).toBe(0);
});

test('scrolls up near the top edge', () => {
  expect(getAutoScrollSpeed(20, 80, 700)).toBeLessThan(0);
});

test('scrolls down near the bottom edge', () => {
  expect(getAutoScrollSpeed(600, 80, 700)).toBeGreaterThan(0);
});

test('limits the speed beyond the edge', () => {
  expect(getAutoScrollSpeed(2000, 80, 700)).toBe(getAutoScrollSpeed(620, 80, 700));
});
