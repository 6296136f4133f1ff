import { OBJECT_COUNT } from '@/domain/content';

import { getGridLayout, getSlotPosition } from './grid-layout';

test('has three columns on the smallest phone', () => {
  expect(getGridLayout(288, 1, 'portrait').columnCount).toBe(3);
});

test('has two columns at font scale 2', () => {
  expect(getGridLayout(358, 2, 'portrait').columnCount).toBe(2);
});

test('keeps three columns at font scale 2 on a tablet', () => {
  expect(getGridLayout(568, 2, 'portrait').columnCount).toBe(3);
});

test('has six columns on a phone in landscape', () => {
  expect(getGridLayout(718, 1, 'landscapePhone').columnCount).toBe(6);
});

test('makes slots taller for larger text', () => {
  expect(getGridLayout(358, 1.3, 'portrait').slotHeight).toBeGreaterThan(
    getGridLayout(358, 1, 'portrait').slotHeight,
  );
});

test.each([
  [288, 1],
  [568, 1],
  [358, 2],
])(
  'ends the last slot at the corner of the grid for width %d and fontScale %d',
  (width, fontScale) => {
    const layout = getGridLayout(width, fontScale, 'portrait');

    const { left, top } = getSlotPosition(layout, OBJECT_COUNT - 1);

    expect(left + layout.slotWidth).toBeCloseTo(width);
    expect(top + layout.slotHeight).toBeCloseTo(layout.height);
  },
);
