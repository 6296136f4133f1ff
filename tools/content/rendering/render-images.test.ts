import sharp from 'sharp';
import { ConeGeometry, PlaneGeometry, SphereGeometry, TorusGeometry } from 'three';
import { mergeGeometries } from 'three/examples/jsm/utils/BufferGeometryUtils.js';

import { FINISHES } from '@/domain/content';

import { renderObjectImage, renderSilhouette } from './render-images';

/** `x` and `y` are fractions of the image's side, from the top left. */
async function readPixel(image: Buffer, x: number, y: number) {
  const { data, info } = await sharp(image).raw().toBuffer({ resolveWithObject: true });
  const offset = (Math.floor(y * info.height) * info.width + Math.floor(x * info.width)) * 4;
  const [red, , blue, alpha] = data.subarray(offset);
  return { red, blue, alpha };
}

test('a silhouette keeps the hole of a ring', async () => {
  const silhouette = await renderSilhouette(new TorusGeometry(1, 0.3));

  expect(await readPixel(silhouette, 0.5, 0.5)).toMatchObject({ alpha: 0 });
  expect(await readPixel(silhouette, 0.5, 0.15)).toEqual({ red: 0, blue: 0, alpha: 255 });
});

test('a silhouette is lighter along a crease', async () => {
  const touchingSpheres = [-1, 1].map((y) => new SphereGeometry(1.1).translate(0, y, 0));

  const silhouette = await renderSilhouette(mergeGeometries(touchingSpheres));

  const centerLine = { left: 192, top: 100, width: 1, height: 184 };
  const alphas = await sharp(silhouette)
    .extract(centerLine)
    .extractChannel('alpha')
    .raw()
    .toBuffer();
  expect(Math.min(...alphas) / Math.max(...alphas)).toBeCloseTo(0.45, 1);
});

test('draws +Y at the top', async () => {
  const silhouette = await renderSilhouette(new ConeGeometry(1, 2));

  expect(await readPixel(silhouette, 0.25, 0.2)).toMatchObject({ alpha: 0 });
  expect(await readPixel(silhouette, 0.25, 0.8)).toMatchObject({ alpha: 255 });
});

test('maps v = 0 to the top of the texture, as glTF does', async () => {
  const texture = Buffer.from(
    '<svg width="8" height="8"><rect width="8" height="8" fill="blue"/><rect width="8" height="4" fill="red"/></svg>',
  );

  // PlaneGeometry has v = 0 at its bottom edge.
  const image = await renderObjectImage(new PlaneGeometry(0.5, 1), { texture, finish: 'matte' });

  const { red, blue } = await readPixel(image, 0.5, 0.75);
  expect(red - blue).toBeGreaterThan(100);
});

test.each(FINISHES)('keeps a flat %s front out of the highlight', async (finish) => {
  const texture = Buffer.from(
    '<svg width="8" height="8"><rect width="8" height="8" fill="#808080"/></svg>',
  );

  const image = await renderObjectImage(new PlaneGeometry(), { texture, finish }, 32);

  expect((await readPixel(image, 0.5, 0.5)).red).toBeLessThanOrEqual(0x80);
});
