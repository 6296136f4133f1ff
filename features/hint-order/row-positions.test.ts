import { getAutoScrollSpeed, getDisplayedIds } from './row-positions';

test('shifts the passed rows up when a row is dragged down', () => {
  expect(getDisplayedIds([...'abcde'], { rowId: 'b', top: 260 }, 100)).toEqual([...'acdbe']);
});

test('shifts the passed rows down when a row is dragged up', () => {
  expect(getDisplayedIds([...'abcde'], { rowId: 'd', top: 140 }, 100)).toEqual([...'adbce']);
});

test('does not scroll in the middle of the viewport', () => {
  expect(getAutoScrollSpeed(100, 300, 300)).toBe(0);
});

test('scrolls up near the top edge', () => {
  expect(getAutoScrollSpeed(-100, 20, 580)).toBeLessThan(0);
});

test('scrolls down near the bottom edge', () => {
  expect(getAutoScrollSpeed(100, 580, 20)).toBeGreaterThan(0);
});

test('does not scroll when a row at the bottom edge is dragged up', () => {
  expect(getAutoScrollSpeed(-10, 600, 0)).toBeCloseTo(0);
});

test('limits the speed beyond the edge', () => {
  expect(getAutoScrollSpeed(900, 1400, -800)).toBe(getAutoScrollSpeed(100, 600, 0));
});
