import { createTestDirectory, writeTestFile } from '@/tools/content/testing/test-files';

import { findMuseumFiles } from './sample-source';

const SHA_256_OF_ABC = 'ba7816bf8f01cfea414140de5dae2223b00361a396177a9cb410ff61f20015ad';
const CHECKSUMS = { 'textures/bronze.jpg': SHA_256_OF_ABC };

function createSource(files: Record<string, string>) {
  const directory = createTestDirectory();
  Object.entries(files).forEach(([path, text]) => writeTestFile(path, text, directory));
  return directory;
}

test('finds nothing in the unchanged sample', () => {
  const directory = createSource({
    'sculptures.csv': 'id,photo\nswan,swan.jpg',
    'textures/bronze.jpg': 'abc',
  });

  expect(findMuseumFiles(directory, CHECKSUMS)).toEqual([]);
});

test('finds a generated file that was replaced', () => {
  const directory = createSource({
    'sculptures.csv': 'id,photo\nswan,swan.jpg',
    'textures/bronze.jpg': 'xyz',
  });

  expect(findMuseumFiles(directory, CHECKSUMS)).toEqual(['textures/bronze.jpg']);
});

test.each([
  ['lists another work', { 'sculptures.csv': 'id,photo\nswan,swan.jpg\nT0123,owl.jpg' }],
  ['is a workbook', { 'sculptures.xlsx': '' }],
])('finds a sculptures sheet that %s', (_description, files) => {
  expect(findMuseumFiles(createSource(files), CHECKSUMS)).toEqual(['the sculptures sheet']);
});
