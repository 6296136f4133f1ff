import fs from 'node:fs';
import { join } from 'node:path';

import type { ContentPackage } from '@/domain/content';

import { createTestDirectory, hashDirectory, writeTestFile } from '../testing/test-files';
import { getAssetPath } from './asset-paths';
import { ASSET_MODULE_FILE, CONTENT_FILE, installPackage } from './install-package';

// One asset, content.json and two versions of the asset module.
const WRITE_INDEXES = [0, 1, 2, 3];

let directory: string;

beforeEach(() => {
  directory = createTestDirectory();
});

afterEach(() => jest.restoreAllMocks());

function installVersion(version: string, outputDirectory = directory) {
  const photo = getAssetPath('photo', 'owl', version);
  const content = { sculptures: [{ photo }] } as ContentPackage<string>;
  installPackage(outputDirectory, content, [{ path: photo, data: version }]);
}

function failCall(method: 'writeFileSync' | 'renameSync', failingIndex: number) {
  const original = fs[method];
  let callIndex = 0;
  jest.spyOn(fs, method).mockImplementation((...args: unknown[]) => {
    if (callIndex++ === failingIndex) {
      throw new Error('injected failure');
    }
    Reflect.apply(original, fs, args);
  });
}

function readPackageFile(path: string) {
  return fs.readFileSync(join(directory, path), 'utf8');
}

test('replacing a package gives the same files as a first installation', () => {
  const freshDirectory = createTestDirectory();
  installVersion('new', freshDirectory);
  installVersion('old');

  installVersion('new');

  expect(hashDirectory(directory)).toEqual(hashDirectory(freshDirectory));
});

test.each(WRITE_INDEXES)('changes nothing when write %d fails', (writeIndex) => {
  installVersion('old');
  const expectedHashes = hashDirectory(directory);
  failCall('writeFileSync', writeIndex);

  expect(() => installVersion('new')).toThrow('injected failure');

  expect(hashDirectory(directory)).toEqual(expectedHashes);
});

test.each(WRITE_INDEXES)('leaves a whole package when interrupted at rename %d', (renameIndex) => {
  installVersion('old');
  failCall('renameSync', renameIndex);

  expect(() => installVersion('new')).toThrow('injected failure');

  const importedPaths = readPackageFile(ASSET_MODULE_FILE).match(/photos\/[\w.]+/g) ?? [];
  expect(importedPaths).toContain(JSON.parse(readPackageFile(CONTENT_FILE)).sculptures[0].photo);
  expect(importedPaths.filter((path) => !fs.existsSync(join(directory, path)))).toEqual([]);
});

test('removes the temporary file of a killed build', () => {
  const path = writeTestFile(`${CONTENT_FILE}.123-0.tmp`, '', directory);

  installVersion('new');

  expect(fs.existsSync(path)).toBe(false);
});

test.each(['letter.docx', 'photos/holiday.jpg', CONTENT_FILE, ASSET_MODULE_FILE])(
  'refuses a directory that holds an unrelated %s',
  (path) => {
    writeTestFile(path, 'unrelated', directory);
    const expectedHashes = hashDirectory(directory);

    expect(() => installVersion('new')).toThrow('not part of a content package');

    expect(hashDirectory(directory)).toEqual(expectedHashes);
  },
);
