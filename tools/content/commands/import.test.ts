import { readFileSync } from 'node:fs';
import { join } from 'node:path';

import { readSource } from '../source/read-source';
import { runCommand } from '../testing/run-command';
import { createTestDirectory, hashDirectory, writeTestFile } from '../testing/test-files';

const COLUMN_OPTIONS = ['--id-column', 'nr', '--title-column', 'name', '--date-column', 'made'];

let sourceDirectory: string;

beforeEach(() => {
  sourceDirectory = createTestDirectory();
});

function importRows(rows: string, language = 'en') {
  const path = writeTestFile('export.csv', `Nr,Name,Made\n${rows}`);
  return runCommand(
    'import',
    path,
    ...COLUMN_OPTIONS,
    '--language',
    language,
    '--source',
    sourceDirectory,
  );
}

function writeSheet(text: string) {
  writeTestFile('sculptures.csv', text, sourceDirectory);
}

function readSheetLines() {
  return readFileSync(join(sourceDirectory, 'sculptures.csv'), 'utf8').trim().split('\r\n');
}

async function readSculptures() {
  return (await readSource(sourceDirectory)).source.sculptures;
}

test('ids, titles and dates arrive as typed, trimmed', async () => {
  await importRows(' 69.140 ,=1+1,"1943, cast 1944-5"\n-007,"@home, ""II""",n.d.\n');

  expect(await readSculptures()).toMatchObject([
    { id: '69.140', titleEn: '=1+1', dateEn: '1943, cast 1944-5' },
    { id: '-007', titleEn: '@home, "II"', dateEn: 'n.d.' },
  ]);
});

test('starts the sheet with the byte order mark that Excel needs', async () => {
  await importRows('1,Owl,\n');

  expect(readFileSync(join(sourceDirectory, 'sculptures.csv'), 'utf8')).toMatch(/^\uFEFFid/);
});

test('fills the second language into the same row', async () => {
  await importRows('69.140,Owl,c. 1950\n');
  await importRows('69.140,Eule,um 1950\n', 'de');

  expect(await readSculptures()).toMatchObject([
    { titleEn: 'Owl', titleDe: 'Eule', dateDe: 'um 1950' },
  ]);
});

test("keeps the editor's delimiter, title, rows, columns and other cells", async () => {
  writeSheet('Our works\nid;notes;title_en;date_en\nA;ask Jo;Old;1940\nB;;Bird;1941\n');

  await importRows('A,New,\nC,Cat,1960\n');

  expect(readSheetLines()).toEqual([
    'Our works;;;',
    'id;notes;title_en;date_en',
    'A;ask Jo;New;1940',
    'B;;Bird;1941',
    'C;;Cat;1960',
  ]);
});

test('adds a column that the sheet lacks', async () => {
  writeSheet('id,title_en\nA,Owl\n');

  await importRows('A,Owl,1950\n');

  expect(readSheetLines()).toEqual(['id,title_en,date_en', 'A,Owl,1950']);
});

test('counts new, changed and unchanged sculptures', async () => {
  await importRows('A,Owl,\nB,Bird,\n');

  const { output } = await importRows('A,Owl,\nB,Shore Bird,\nC,Cat,\n');

  expect(output).toContain('1 new, 1 changed, 1 unchanged');
});

test('a repeated import changes nothing', async () => {
  await importRows("69.140,=1+1,1944-5\n-1,'-quoted,\n");
  const expectedHashes = hashDirectory(sourceDirectory);

  await importRows("69.140,=1+1,1944-5\n-1,'-quoted,\n");

  expect(hashDirectory(sourceDirectory)).toEqual(expectedHashes);
});

test.each([
  ['a row without an id', ',Owl,\n', 'export.csv, row 2, column nr\n  The row has no id.'],
  ['one id for two works', 'B,Owl,\nB,Bird,\n', '"B" is already used in row 2'],
  ['a garbled title', 'B,KÃ¶nig und KÃ¶nigin,\n', 'A letter is garbled'],
  ['a total below the list', 'B,Owl,\nTotal,,\n', 'looks like a total or a note'],
  ['a date that became a number', 'B,Owl,22344\n', '"22344" looks like a date'],
  ['no works', '', 'The sheet lists no works.'],
  [
    'a total above 1,000 sculptures',
    Array.from({ length: 1000 }, (_, index) => `${index},Owl,\n`).join(''),
    'it would have 1,001 sculptures',
  ],
])('refuses %s and leaves the sheet as it was', async (_, rows, expectedMessage) => {
  writeSheet('id,title_en\r\nA,Owl\r\n');

  const result = await importRows(rows);

  expect(result).toEqual({ exitCode: 1, output: expect.stringContaining(expectedMessage) });
  expect(readSheetLines()).toEqual(['id,title_en', 'A,Owl']);
});

test('does not save over a sheet whose letters it reads as garbled', async () => {
  writeSheet('id,title_de\nA,KÃ¶nig und KÃ¶nigin\n');
  const expectedHashes = hashDirectory(sourceDirectory);

  const { output } = await importRows('B,Owl,\n');

  expect(output).toContain('sculptures.csv, row 2, column title_de');
  expect(hashDirectory(sourceDirectory)).toEqual(expectedHashes);
});

test('does not create sculptures.csv beside sculptures.xlsx', async () => {
  writeTestFile('sculptures.xlsx', '', sourceDirectory);

  const { output } = await importRows('A,Owl,\n');

  expect(output).toContain('not an Excel workbook');
  expect(Object.keys(hashDirectory(sourceDirectory))).toEqual(['sculptures.xlsx']);
});
