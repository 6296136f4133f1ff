import { isValidPlaqueCode } from '@/domain/plaque-code';

import { createTestDirectory, writeTestFile } from '../testing/test-files';
import {
  assignPlaqueCodes,
  findAlteredIds,
  readPlaqueRecords,
  REGISTRY_FILE,
} from './plaque-registry';

const THOUSAND_IDS = Array.from({ length: 1000 }, (_, index) => `S${index}`);

function buildRows(...ids: string[]) {
  return ids.map((id) => ({ id, location: { file: 'sculptures.csv' } }));
}

test('gives 1,000 sculptures distinct, valid codes', () => {
  const codes = assignPlaqueCodes([], THOUSAND_IDS).map(({ code }) => code);

  expect(new Set(codes.filter(isValidPlaqueCode)).size).toBe(1000);
});

test('assigns the same codes in any row order', () => {
  expect(assignPlaqueCodes([], [...THOUSAND_IDS].reverse())).toEqual(
    assignPlaqueCodes([], THOUSAND_IDS),
  );
});

test('does not reuse the code of a removed sculpture', () => {
  const [{ code }] = assignPlaqueCodes([], ['new']);

  const records = assignPlaqueCodes([{ sculptureId: 'removed', code, markerFile: null }], ['new']);

  expect(records.filter((record) => record.code === code)).toMatchObject([
    { sculptureId: 'removed' },
  ]);
});

test('reports when no code is left', () => {
  expect(() => assignPlaqueCodes(assignPlaqueCodes([], THOUSAND_IDS), ['new'])).toThrow(
    'All 1,000 plaque codes are taken',
  );
});

test('refuses a damaged registry instead of assigning new codes', () => {
  const directory = createTestDirectory();
  writeTestFile(REGISTRY_FILE, '{"formatVersion": 1, "plaq', directory);

  expect(() => readPlaqueRecords(directory)).toThrow('Restore it from a backup.');
});

test('refuses saved markers without a registry instead of overwriting them', () => {
  const directory = createTestDirectory();
  writeTestFile('plaques/owl_0123456789.webp', '', directory);

  expect(() => readPlaqueRecords(directory)).toThrow('it is missing');
});

test.each([
  ['69.140', '69.14'],
  ['007', '7'],
  ['B 585', 'b 585'],
])('reports that the saved id %s became %s', (savedId, currentId) => {
  const problems = findAlteredIds(assignPlaqueCodes([], [savedId]), buildRows(currentId));

  expect(problems).toMatchObject([{ column: 'id', remedy: expect.stringContaining(savedId) }]);
});

test('accepts 69.14 as a new work beside 69.140', () => {
  expect(findAlteredIds(assignPlaqueCodes([], ['69.140']), buildRows('69.140', '69.14'))).toEqual(
    [],
  );
});
