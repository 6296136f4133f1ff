import sharp, { type Sharp } from 'sharp';

import { analyzeMarker } from './marker-analysis';
import { findConfusablePairs, type AnalyzedMarker } from './marker-confusion';
import { renderTerrazzoSvg } from './terrazzo';

// More markers than the check takes candidates, so that the hash index has to choose.
const SCULPTURE_IDS = ['a', 'b', 'c', 'd', 'e', 'f', 'owl'];

function createPattern(seed: string): Sharp {
  return sharp(Buffer.from(renderTerrazzoSvg(seed, 480)));
}

async function createMarker(sculptureId: string, image: Sharp): Promise<AnalyzedMarker> {
  return { sculptureId, analysis: await analyzeMarker(await image.jpeg().toBuffer()) };
}

let distinctMarkers: AnalyzedMarker[];
beforeAll(async () => {
  distinctMarkers = await Promise.all(
    SCULPTURE_IDS.map((id) => createMarker(id, createPattern(id))),
  );
});

async function findPairIdsWith(image: Sharp): Promise<string[][]> {
  const pairs = await findConfusablePairs([...distinctMarkers, await createMarker('added', image)]);
  return pairs.map((pair) => [pair.firstSculptureId, pair.secondSculptureId]);
}

test('finds no pair among different patterns', async () => {
  expect(await findConfusablePairs(distinctMarkers)).toEqual([]);
});

test('finds no pair among no markers', async () => {
  expect(await findConfusablePairs([])).toEqual([]);
});

test('pairs an image without features with nothing', async () => {
  expect(await findPairIdsWith(createPattern('owl').linear(0, 245))).toEqual([]);
});

test('reports a duplicate once', async () => {
  expect(await findPairIdsWith(createPattern('owl'))).toEqual([['owl', 'added']]);
});

test('reports a rotated copy', async () => {
  expect(await findPairIdsWith(createPattern('owl').rotate(90))).toEqual([['owl', 'added']]);
});

test('reports a cropped copy', async () => {
  const crop = createPattern('owl').extract({ left: 60, top: 60, width: 360, height: 360 });

  expect(await findPairIdsWith(crop)).toEqual([['owl', 'added']]);
});

test('reports two different images that share a strip', async () => {
  const strip = await createPattern('owl')
    .extract({ left: 0, top: 360, width: 480, height: 120 })
    .toBuffer();
  const image = createPattern('added').composite([{ input: strip, gravity: 'south' }]);

  expect(await findPairIdsWith(image)).toEqual([['owl', 'added']]);
});
