import { getScreenDistance } from './projection';
import { findHandle, getSelectionLayout } from './selection-handles';

const area = { left: 0, top: 100, right: 330, bottom: 650 };

test('puts move on the left, rotate on the right and tilt above', () => {
  const { handles } = getSelectionLayout({ x: 160, y: 400, radius: 68 }, area);

  expect(
    [
      { x: 80, y: 400 },
      { x: 240, y: 400 },
      { x: 160, y: 320 },
    ].map((point) => findHandle(handles, point)),
  ).toEqual(['move', 'rotate', 'tilt']);
});

test('leaves the centre of a tiny part free of handles', () => {
  const part = { x: 160, y: 400, radius: 5 };

  expect(findHandle(getSelectionLayout(part, area).handles, part, 48)).toBeUndefined();
});

describe.each([
  { name: 'at the top right', part: { x: 290, y: 140, radius: 30 } },
  { name: 'larger than the screen', part: { x: 160, y: 400, radius: 900 } },
])('a part $name', ({ part }) => {
  const { move, rotate, tilt } = getSelectionLayout(part, area).handles;

  test('has every handle inside the area', () => {
    const visibleHandles = [move!, rotate!, tilt!].filter(
      ({ x, y }) => x >= 24 && x <= 306 && y >= 124 && y <= 626,
    );

    expect(visibleHandles).toHaveLength(3);
  });

  test('has no overlapping handles', () => {
    const distances = [
      getScreenDistance(move!, rotate!),
      getScreenDistance(move!, tilt!),
      getScreenDistance(rotate!, tilt!),
    ];

    expect(Math.min(...distances)).toBeGreaterThan(48);
  });
});
