import { cpSync, readFileSync } from 'node:fs';
import { join } from 'node:path';

import { runCommand } from '../testing/run-command';
import { createTestDirectory, getFixturePath, writeTestFile } from '../testing/test-files';

// Version 1.0.0 built this source and the expected plaques. After a first build, "69.140" got
// another photo and the row "S15" was deleted. A marker's path holds the hash of its master image.

const expectedPlaques = JSON.parse(
  readFileSync(getFixturePath('version-1/expected-plaques.json'), 'utf8'),
);
const cacheDirectory = createTestDirectory();
let sourceDirectory: string;

beforeEach(() => {
  sourceDirectory = createTestDirectory();
  cpSync(getFixturePath('version-1/source'), sourceDirectory, { recursive: true });
});

async function buildSource() {
  const outputDirectory = createTestDirectory();
  const options = ['--source', sourceDirectory, '--cache', cacheDirectory];
  const { output } = await runCommand('build', ...options, '--output', outputDirectory);
  const { sculptures } = JSON.parse(readFileSync(join(outputDirectory, 'content.json'), 'utf8'));
  return { output, sculptures };
}

test('keeps its codes, markers and widths', async () => {
  expect((await buildSource()).sculptures).toMatchObject(expectedPlaques);
});

test('keeps them once the registry is upgraded', async () => {
  await buildSource();

  expect((await buildSource()).sculptures).toMatchObject(expectedPlaques);
});

test('counts its plaques as printed', async () => {
  const { output } = await buildSource();

  expect(output.match(/^Plaques to .*/gm)).toEqual([expect.stringContaining('take down: "S15"')]);
});

test('lists a change that follows the upgrade', async () => {
  await buildSource();
  const sheet = readFileSync(join(sourceDirectory, 'sculptures.csv'), 'utf8');
  writeTestFile('sculptures.csv', sheet.replace('12,5', '18'), sourceDirectory);

  expect((await buildSource()).output).toContain('(new width): "69.140"');
});
