import { readdirSync, readFileSync } from 'node:fs';
import path from 'node:path';

import sharp from 'sharp';

const ASSET_DIRECTORY = path.resolve(__dirname, '../../assets');

function readAssets(directoryName: string): Buffer[] {
  const directory = path.join(ASSET_DIRECTORY, directoryName);
  return readdirSync(directory).map((fileName) => readFileSync(path.join(directory, fileName)));
}

function openIcon(name: string) {
  return sharp(path.join(ASSET_DIRECTORY, 'app-icon', `${name}.png`));
}

/** The diameter of the centred circle around the opaque pixels, divided by the image width. */
async function measureContentDiameter(iconName: string): Promise<number> {
  const { data, info } = await openIcon(iconName)
    .extractChannel('alpha')
    .raw()
    .toBuffer({ resolveWithObject: true });
  return data.reduce((diameter, alpha, index) => {
    const x = (index % info.width) / info.width - 0.5;
    const y = Math.floor(index / info.width) / info.height - 0.5;
    return alpha > 127 ? Math.max(diameter, 2 * Math.hypot(x, y)) : diameter;
  }, 0);
}

test.each([
  ['lottie', 450_000],
  ['images', 350_000],
])('keeps assets/%s within %i bytes', (directoryName, maxByteCount) => {
  expect(Buffer.concat(readAssets(directoryName)).length).toBeLessThanOrEqual(maxByteCount);
});

test('stores the App Store icon without an alpha channel', async () => {
  expect(await openIcon('icon').metadata()).toMatchObject({ width: 1024, hasAlpha: false });
});

test.each(['adaptive_foreground', 'adaptive_monochrome'])(
  'keeps %s inside the 66 dp safe zone of a 108 dp adaptive icon',
  async (iconName) => {
    expect(await measureContentDiameter(iconName)).toBeLessThanOrEqual(66 / 108);
  },
);
