import { copyFileSync, readFileSync } from 'node:fs';
import { join } from 'node:path';

import { strFromU8, unzipSync } from 'fflate';

import { readSource } from '../source/read-source';
import { importCatalogue } from '../testing/run-command';
import {
  createTestDirectory,
  writeTestFile,
  writeTestWorkbook,
  WORKSHEET_PATH,
} from '../testing/test-files';

let sourceDirectory: string;

beforeEach(() => {
  sourceDirectory = createTestDirectory();
});

async function readSculptures() {
  return (await readSource(sourceDirectory)).source.sculptures;
}

test.each(['1', 'true'])('leaves out and counts a row with hidden="%s"', async (value) => {
  const rows = [
    ['Nr', 'Name', 'Made'],
    ['A', 'Owl'],
    ['B', 'Cat'],
  ];
  const path = await writeTestWorkbook('export.xlsx', rows, { 2: `hidden="${value}"` });

  const { output } = await importCatalogue(path, sourceDirectory);

  expect(output).toContain('Left out 1 hidden row');
  expect(await readSculptures()).toMatchObject([{ id: 'B' }]);
});

describe('sculptures.xlsx', () => {
  const importRows = (rows: string) =>
    importCatalogue(writeTestFile('export.csv', `Nr,Name,Made\n${rows}`), sourceDirectory);
  const getSheetPath = () => join(sourceDirectory, 'sculptures.xlsx');
  const readParts = () => unzipSync(readFileSync(getSheetPath()));

  beforeEach(async () => {
    const note = { value: 'LEN(A2)', type: 'Formula', backgroundColor: '#FFFF00' } as const;
    const header = ['id', 'title_de', 'title_en', 'photo', 'fact_1_de', 'fact_1_en'];
    const rows = [
      [...header, 'fact_2_de', 'fact_2_en', 'notes'],
      ['A', ...Array(7).fill(null), note],
    ];
    copyFileSync(await writeTestWorkbook('sculptures.xlsx', rows), getSheetPath());
  });

  test('gets new cells, columns and rows as text', async () => {
    await importRows('A,=1+1 <&>,1950\n007,Cat,\n');

    expect(await readSculptures()).toMatchObject([
      { id: 'A', titleEn: '=1+1 <&>', dateEn: '1950' },
      { id: '007', titleEn: 'Cat' },
    ]);
  });

  test('keeps its formulas and styles', async () => {
    const expectedStyles = readParts()['xl/styles.xml'];

    await importRows('A,Owl,\n');

    expect(strFromU8(readParts()[WORKSHEET_PATH])).toMatch(/<c r="I2" s="[1-9]"[^>]*><f>LEN\(A2\)/);
    expect(readParts()['xl/styles.xml']).toEqual(expectedStyles);
  });
});
