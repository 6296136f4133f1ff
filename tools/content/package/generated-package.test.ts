import { readFileSync } from 'node:fs';
import { join } from 'node:path';

import sharp from 'sharp';

import { BuildCache } from '../pipeline/build-cache';
import { resolvePlaques } from '../plaques/resolve-plaques';
import { assertNoProblems } from '../problem';
import { applyPackageIds } from '../source/package-ids';
import { readSource } from '../source/read-source';
import { createTestDirectory } from '../testing/test-files';
import {
  ASSET_MODULE_FILE,
  CONTENT_FILE,
  formatAssetModule,
  listPackageFiles,
} from './install-package';
import { planPackage, type PackagePlan } from './plan-package';

// Asset paths contain a hash of their source files, so comparing paths detects a changed photo or
// model without converting it. Encoded bytes are never compared: they vary between CPUs.

const sourceDirectory = join(__dirname, '../../../content/source');
const outputDirectory = join(sourceDirectory, '../generated');
const MAX_MEAN_CHANNEL_DIFFERENCE = 1.5;

function readPackageFile(path: string) {
  return readFileSync(join(outputDirectory, path));
}

function decodePixels(image: Buffer | string) {
  return sharp(image).flatten({ background: 'white' }).raw().toBuffer();
}

describe('content/generated is current (else run `npm run content -- build`)', () => {
  const cache = new BuildCache(createTestDirectory());
  let plan: PackagePlan;

  beforeAll(async () => {
    const { source, problems } = await readSource(sourceDirectory);
    assertNoProblems(problems);
    const { sculptures, registry } = await resolvePlaques(source, {
      sourceDirectory,
      cache,
      onProgress: jest.fn(),
    });
    plan = await planPackage(applyPackageIds({ ...source, sculptures }, registry.ids), cache);
  });

  test('content.json matches the source', () => {
    expect(JSON.parse(readPackageFile(CONTENT_FILE).toString())).toEqual(plan.content);
  });

  test('the directory holds exactly the planned files', () => {
    const expectedPaths = [CONTENT_FILE, ASSET_MODULE_FILE, ...plan.assetSteps.keys()];

    expect(listPackageFiles(outputDirectory).sort()).toEqual(expectedPaths.sort());
  });

  test('the asset module imports every asset', () => {
    const moduleText = readPackageFile(ASSET_MODULE_FILE).toString().replaceAll('\r', '');

    expect(moduleText).toBe(formatAssetModule([...plan.assetSteps.keys()]));
  });

  test('one image of each kind looks as the current code renders it', async () => {
    const samplesByKind = new Map(
      [...plan.assetSteps].map(([path, step]) => [step.name, { path, step }]),
    );
    samplesByKind.delete('model');

    const stalePaths = [];
    for (const { path, step } of samplesByKind.values()) {
      const pixels = await decodePixels(readPackageFile(path));
      const expectedPixels = await decodePixels(await step.run(cache));
      const difference = pixels.reduce(
        (sum, value, index) => sum + Math.abs(value - expectedPixels[index]),
        0,
      );
      if (
        pixels.length !== expectedPixels.length ||
        difference / pixels.length > MAX_MEAN_CHANNEL_DIFFERENCE
      ) {
        stalePaths.push(path);
      }
    }

    expect(stalePaths).toEqual([]);
  });
});
