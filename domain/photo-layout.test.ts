import { getLeaderLine, getPhotoRectangle, getRegionCircle } from './photo-layout';

const CONTAINER = { width: 400, height: 480 };
const NO_INSETS = { top: 0, bottom: 0 };
const INSETS = { top: 40, bottom: 24 };

test('fills the container with a photo of about its shape', () => {
  const photo = getPhotoRectangle(CONTAINER, 4 / 5, NO_INSETS);

  expect(photo).toMatchObject({ isFullBleed: true, left: 0, width: 400, height: 500 });
});

describe.each([4 / 3, 16 / 9, 4, 1, 9 / 16, 1 / 4])(
  'a photo with aspect ratio %f',
  (aspectRatio) => {
    const { left, top, width, height } = getPhotoRectangle(CONTAINER, aspectRatio, INSETS);

    test('lies uncropped between the insets', () => {
      expect(left).toBeGreaterThanOrEqual(0);
      expect(left + width).toBeLessThanOrEqual(CONTAINER.width);
      expect(top).toBeGreaterThanOrEqual(INSETS.top);
      expect(top + height).toBeLessThanOrEqual(CONTAINER.height - INSETS.bottom);
    });

    test('is not distorted', () => {
      expect(width / height).toBeCloseTo(aspectRatio);
    });
  },
);

test('does not crop away a region at the bottom edge', () => {
  const photo = getPhotoRectangle(CONTAINER, 4 / 5, INSETS, { x: 0.5, y: 0.95, radius: 0.05 });

  expect(photo.isFullBleed).toBe(false);
});

test("measures a region's radius in the photo's width", () => {
  const photo = { left: 10, top: 20, width: 200, height: 100, isFullBleed: false };

  const circle = getRegionCircle(photo, { x: 0.25, y: 0.5, radius: 0.1 });

  expect(circle).toEqual({ x: 60, y: 70, radius: 20 });
});

describe('the leader line', () => {
  const label = { left: 16, top: 60, width: 160, height: 40 };

  test('is vertical when the circle is below the label', () => {
    const { x1, x2 } = getLeaderLine(label, { x: 100, y: 300, radius: 50 });

    expect(x2).toBeCloseTo(x1);
  });

  test('starts at the left end of the label when the circle is beside it', () => {
    const { x1 } = getLeaderLine(label, { x: 380, y: 300, radius: 50 });

    expect(x1).toBe(label.left + label.height / 2);
  });
});
