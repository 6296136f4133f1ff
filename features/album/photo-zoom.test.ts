import { clampZoom, MAX_ZOOM_SCALE, NO_ZOOM, scaleZoom } from './photo-zoom';

const CENTER = { x: 0, y: 0 };

test('keeps the point between the fingers in its position', () => {
  expect(scaleZoom(NO_ZOOM, 2, { x: 100, y: -50 })).toEqual({ scale: 2, x: -100, y: 50 });
});

test.each([
  [100, MAX_ZOOM_SCALE],
  [0.1, 1],
])('limits factor %f to scale %d', (factor, expectedScale) => {
  expect(scaleZoom(NO_ZOOM, factor, CENTER).scale).toBe(expectedScale);
});

test("stops a pan at the photo's edge, and centres an axis that fits", () => {
  const photo = { width: 400, height: 300 };

  const zoom = clampZoom({ scale: 2, x: 999, y: 999 }, photo, { width: 400, height: 800 });

  expect(zoom).toEqual({ scale: 2, x: 200, y: 0 });
});
