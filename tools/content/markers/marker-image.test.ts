import sharp from 'sharp';

import { encodeBundledMarker, generateMarkerMaster } from './marker-image';

function createImage(width: number, height: number, background = '#ff00ff') {
  return sharp({ create: { width, height, channels: 4, background } });
}

async function isPhotoPixel(master: Buffer, left: number, top: number): Promise<boolean> {
  const [red, green, blue] = await sharp(master)
    .extract({ left, top, width: 1, height: 1 })
    .raw()
    .toBuffer();
  return red > 240 && green < 15 && blue > 240;
}

describe('generateMarkerMaster', () => {
  let photo: Buffer;
  beforeAll(async () => {
    photo = await createImage(400, 500).jpeg().toBuffer();
  });

  test('returns the same bytes for the same id and photo', async () => {
    const first = await generateMarkerMaster('owl', photo);

    expect(first.equals(await generateMarkerMaster('owl', photo))).toBe(true);
  });

  test('gives ids that differ only in punctuation different patterns', async () => {
    const first = await generateMarkerMaster('83.36.4.1', photo);

    expect(first.equals(await generateMarkerMaster('83.36.41', photo))).toBe(false);
  });

  test('turns the photo upright by its EXIF orientation', async () => {
    const sideways = await createImage(900, 300).withMetadata({ orientation: 6 }).jpeg().toBuffer();

    const master = await generateMarkerMaster('owl', sideways);

    expect(await isPhotoPixel(master, 750, 300)).toBe(true);
    expect(await isPhotoPixel(master, 300, 750)).toBe(false);
  });

  test('leaves pattern beside a panorama', async () => {
    const master = await generateMarkerMaster('owl', await createImage(3000, 300).png().toBuffer());

    expect(await isPhotoPixel(master, 200, 750)).toBe(false);
  });
});

describe('encodeBundledMarker', () => {
  test('scales the short side to 480 px and keeps the aspect ratio', async () => {
    const bundled = await encodeBundledMarker(await createImage(2000, 1000).png().toBuffer());

    expect(await sharp(bundled).metadata()).toMatchObject({
      format: 'jpeg',
      width: 960,
      height: 480,
    });
  });

  test('does not enlarge a small image', async () => {
    const bundled = await encodeBundledMarker(await createImage(200, 100).png().toBuffer());

    expect(await sharp(bundled).metadata()).toMatchObject({ width: 200, height: 100 });
  });

  test('replaces transparency with the white of the paper', async () => {
    const transparent = await createImage(500, 500, '#00000000').png().toBuffer();

    const { channels } = await sharp(await encodeBundledMarker(transparent)).stats();

    expect(channels.map(({ min }) => min)).toEqual([255, 255, 255]);
  });
});
