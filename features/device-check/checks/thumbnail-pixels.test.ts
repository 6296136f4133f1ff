import { inspectThumbnail } from './thumbnail-pixels';

const SIDE = 100;
const TRANSPARENT = [0, 0, 0, 0];

const getShadedColor = (x: number, y: number) => [x, y, 90, 255];

function createPixels(getColor: (x: number, y: number) => number[]) {
  const colors = Array.from({ length: SIDE * SIDE }, (_, index) =>
    getColor(index % SIDE, Math.floor(index / SIDE)),
  );
  return Uint8Array.from(colors.flat());
}

test('accepts a shaded shape on a transparent background', () => {
  const pixels = createPixels((x, y) => (x < 30 ? getShadedColor(x, y) : TRANSPARENT));

  expect(inspectThumbnail(pixels)).toEqual({ coverage: expect.closeTo(0.3, 1), showsFigure: true });
});

test.each<[string, Parameters<typeof createPixels>[0]]>([
  ['a transparent image', () => TRANSPARENT],
  ['a filled box', getShadedColor],
  ['a black silhouette', (x) => (x < 30 ? [0, 0, 0, 255] : TRANSPARENT)],
  ['a plinth alone', (x, y) => (y > 70 ? getShadedColor(x, y) : TRANSPARENT)],
])('rejects %s', (_name, getColor) => {
  expect(inspectThumbnail(createPixels(getColor)).showsFigure).toBe(false);
});
