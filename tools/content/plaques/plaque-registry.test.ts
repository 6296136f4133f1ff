import { isValidPlaqueCode } from '@/domain/plaque-code';

import { createTestDirectory, writeTestFile } from '../testing/test-files';
import { assignPlaqueCodes, readRegistry, REGISTRY_FILE } from './plaque-registry';

const THOUSAND_IDS = Array.from({ length: 1000 }, (_, index) => `S${index}`);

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
  const [record] = assignPlaqueCodes([], ['new']);

  const records = assignPlaqueCodes([{ ...record, sculptureId: 'removed' }], ['new']);

  expect(records.filter(({ code }) => code === record.code)).toMatchObject([
    { sculptureId: 'removed' },
  ]);
});

test('reports when no code is left', () => {
  expect(() => assignPlaqueCodes(assignPlaqueCodes([], THOUSAND_IDS), ['new'])).toThrow(
    'All 1,000 plaque codes are taken',
  );
});

test('refuses a corrupt registry instead of assigning new codes', () => {
  const directory = createTestDirectory();
  writeTestFile(REGISTRY_FILE, '{"formatVersion": 1, "plaq', directory);

  expect(() => readRegistry(directory)).toThrow('Restore it from a backup.');
});

test('refuses saved markers without a registry instead of overwriting them', () => {
  const directory = createTestDirectory();
  writeTestFile('plaques/owl_0123456789.webp', '', directory);

  expect(() => readRegistry(directory)).toThrow('it is missing');
});
