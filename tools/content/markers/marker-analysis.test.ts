import sharp, { type Sharp } from 'sharp';

import { analyzeMarker, MIN_MARKER_SCORE } from './marker-analysis';
import { encodeBundledMarker, generateMarkerMaster } from './marker-image';
import { renderTerrazzoSvg } from './terrazzo';

function createPlainImage(width: number, height: number): Sharp {
  return sharp({ create: { width, height, channels: 3, background: 'white' } });
}

function createPattern(): Sharp {
  return sharp(Buffer.from(renderTerrazzoSvg('owl', 480)));
}

async function getScore(image: Sharp): Promise<number> {
  return (await analyzeMarker(await image.jpeg().toBuffer())).score;
}

test('passes a generated marker even when its photo is blank', async () => {
  const master = await generateMarkerMaster(
    'owl',
    await createPlainImage(400, 500).png().toBuffer(),
  );

  const { score } = await analyzeMarker(await encodeBundledMarker(master));

  expect(score).toBeGreaterThanOrEqual(MIN_MARKER_SCORE);
});

test('scores a blank image 0', async () => {
  expect(await getScore(createPlainImage(480, 480))).toBe(0);
});

test('scores an image that is one pixel high 0', async () => {
  expect(await getScore(createPlainImage(480, 1))).toBe(0);
});

test('fails an image whose detail lies in one corner', async () => {
  const image = createPattern().extend({ right: 600, bottom: 600, background: 'white' });

  expect(await getScore(image)).toBeLessThan(MIN_MARKER_SCORE);
});

test('fails an image that is out of focus', async () => {
  expect(await getScore(createPattern().blur(20))).toBeLessThan(MIN_MARKER_SCORE);
});

test('fails a repeating pattern', async () => {
  const tile = await createPattern().extract({ left: 0, top: 0, width: 48, height: 48 }).toBuffer();
  const image = createPlainImage(480, 480).composite([{ input: tile, tile: true }]);

  expect(await getScore(image)).toBeLessThan(MIN_MARKER_SCORE);
});

test('equals a cached JSON copy of an earlier analysis', async () => {
  const image = await createPattern().jpeg().toBuffer();
  const cachedAnalysis = JSON.parse(JSON.stringify(await analyzeMarker(image)));

  expect(await analyzeMarker(image)).toEqual(cachedAnalysis);
});
