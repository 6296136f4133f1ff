import sharp, { type Sharp } from 'sharp';

import { createPicture } from '../testing/synthetic-source';
import { getFixturePath, writeTestFile } from '../testing/test-files';
import { convertImage, decodeImage } from './convert-image';

const RED_BLUE_SVG = `<svg width="128" height="64">
  <rect width="64" height="64" fill="red"/><rect x="64" width="64" height="64" fill="blue"/>
</svg>`;

async function writeRedBlueImage(encode: (image: Sharp) => Sharp) {
  return writeTestFile('image', await encode(sharp(Buffer.from(RED_BLUE_SVG))).toBuffer());
}

async function describeImage(image: Buffer) {
  const { data, info } = await sharp(image).raw().toBuffer({ resolveWithObject: true });
  const [red, green, blue] = data;
  return { width: info.width, height: info.height, startsRed: red > 200 && green + blue < 120 };
}

test.each<[string, (image: Sharp) => Sharp]>([
  ['JPEG', (image) => image.jpeg()],
  ['CMYK JPEG', (image) => image.toColourspace('cmyk').jpeg()],
  ['16-bit PNG', (image) => image.toColourspace('rgb16').png()],
  ['WebP', (image) => image.webp()],
  ['TIFF', (image) => image.tiff({ compression: 'lzw' })],
  ['Lab TIFF', (image) => image.toColourspace('labs').tiff({ compression: 'lzw' })],
])('downscales %s and keeps its colours', async (_, encode) => {
  const image = await decodeImage(await writeRedBlueImage(encode), 64);

  expect(await describeImage(image)).toEqual({ width: 64, height: 32, startsRed: true });
});

test('downscales HEIC and keeps its colours', async () => {
  const image = await decodeImage(getFixturePath('red-blue.heic'), 64);

  expect(await describeImage(image)).toEqual({ width: 64, height: 32, startsRed: true });
});

// Both hold the Display P3 colour (200, 80, 60).
test.each(['p3-profile.heic', 'p3-primaries.heic'])('converts %s to sRGB', async (name) => {
  const image = await decodeImage(getFixturePath(name), 64);

  const [red, green, blue] = await sharp(image).raw().toBuffer();
  const errors = [red - 216, green - 69, blue - 50].map(Math.abs);
  expect(Math.max(...errors)).toBeLessThanOrEqual(3);
});

test('rejects a picture below minSidePx with the limit', async () => {
  const path = await writeRedBlueImage((image) => image.resize(1, 1).png());

  await expect(convertImage(path, 960, (image) => image, { minSidePx: 100 })).rejects.toThrow(
    'has 1 × 1 pixels. It needs at least 100 on each side.',
  );
});

test('applies the EXIF orientation', async () => {
  const path = await writeRedBlueImage((image) => image.withMetadata({ orientation: 8 }).jpeg());

  expect(await describeImage(await decodeImage(path, 500))).toEqual({
    width: 64,
    height: 128,
    startsRed: false,
  });
});

test('removes metadata', async () => {
  const path = await writeRedBlueImage((image) =>
    image.withExif({ IFD0: { Artist: 'Jo' } }).jpeg(),
  );

  expect((await sharp(await decodeImage(path, 500)).metadata()).exif).toBeUndefined();
});

test('rejects a truncated file', async () => {
  const picture = await createPicture('photo', 400);
  const path = writeTestFile('photo.jpg', picture.subarray(0, picture.length / 2));

  await expect(decodeImage(path, 500)).rejects.toThrow('is damaged');
});
