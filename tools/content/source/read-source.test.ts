import { renameSync, rmSync } from 'node:fs';
import { join } from 'node:path';

import { COMPOSITIONS } from '@/tools/art/sculptures/rooms/all-rooms';

import { buildSheets, writeSheets, type SheetRow, type Sheets } from '../testing/synthetic-source';
import { createTestDirectory, writeTestFile } from '../testing/test-files';
import { readSource } from './read-source';
import type { SheetName } from './sheet-schemas';

let directory: string;

beforeEach(() => {
  directory = createTestDirectory();
  for (const path of ['photos/photo.jpg', 'models/model.glb', 'textures/texture.jpg']) {
    writeTestFile(path, '', directory);
  }
});

function readSheets(sheets: Sheets) {
  writeSheets(directory, sheets);
  return readSource(directory);
}

function readWithLastRow(sheetName: SheetName, cells: SheetRow) {
  const sheets = buildSheets();
  Object.assign(sheets[sheetName][sheets[sheetName].length - 1], cells);
  return readSheets(sheets);
}

test('finds no problem in a valid source', async () => {
  expect((await readSheets(buildSheets())).problems).toEqual([]);
});

test.each<[SheetName, string, string, string]>([
  ['sculptures', 'id', 'S1', '"S1" is already used in row 2.'],
  ['sculptures', 'id', '', 'The cell is empty.'],
  ['sculptures', 'title_de', '', 'The German translation is missing.'],
  ['sculptures', 'title_en', '#NAME?', 'The cell holds the spreadsheet error #NAME?.'],
  ['sculptures', 'fact_2_en', '', 'The English translation is missing.'],
  ['sculptures', 'photo', 'owl.jpg', 'There is no file "owl.jpg" in the folder "photos".'],
  [
    'sculptures',
    'photo',
    '../objects.csv',
    'There is no file "../objects.csv" in the folder "photos".',
  ],
  ['sculptures', 'marker', 'owl.jpg', 'There is no file "owl.jpg" in the folder "markers".'],
  ['sculptures', 'marker_width_cm', '0,15', '"0,15" is not a plausible size in centimetres.'],
  ['sculptures', 'marker_width_cm', '150', '"150" is not a plausible size in centimetres.'],
  ['sculptures', 'on_display', 'maybe', '"maybe" is not one of the choices.'],
  ['objects', 'default_order', '1', '"1" is already used in row 2.'],
  ['objects', 'default_order', '13', '"13" is not possible here.'],
  ['objects', 'kind', 'plastic', '"plastic" is not one of the choices.'],
  ['objects', 'sculpture_id', 'S99', 'No sculpture has the id "S99".'],
  ['objects', 'sculpture_id', 'S1', '"S1" is already used in row 2.'],
  ['objects', 'sculpture_id', 'S13', 'The sculpture "S13" hides an object but has no quiz.'],
  ['quizzes', 'correct_answer', '4', '"4" is not possible here.'],
  ['quizzes', 'answer_3_en', 'answer_1 12', '"answer_1 12" is already answer 1.'],
  ['surfaces', 'finish', 'shiny', '"shiny" is not one of the choices.'],
])('reports %s, %s = "%s" at its cell', async (sheetName, column, text, message) => {
  const { problems } = await readWithLastRow(sheetName, { [column]: text });

  const row = buildSheets()[sheetName].length + 1;
  expect(problems).toEqual([
    { file: `${sheetName}.csv`, row, column, message, remedy: expect.any(String) },
  ]);
});

test.each<[SheetName, string, number]>([
  ['objects', 'hint_en', 200],
  ['sculptures', 'fact_2_de', 1000],
  ['quizzes', 'answer_3_en', 150],
])('limits %s, %s to %i characters', async (sheetName, column, maxLength) => {
  const { problems } = await readWithLastRow(sheetName, { [column]: 'a'.repeat(maxLength + 1) });

  expect(problems).toMatchObject([
    { column, message: expect.stringContaining(`The limit is ${maxLength.toLocaleString('en')}.`) },
  ]);
});

test('says what to do when a sculpture that hides an object leaves the display', async () => {
  const sheets = buildSheets();
  sheets.sculptures[0].on_display = 'no';

  expect((await readSheets(sheets)).problems).toMatchObject([
    { file: 'objects.csv', row: 2, remedy: expect.stringContaining('at another sculpture') },
  ]);
});

test('does not count a sculpture that is not on display towards 100 markers', async () => {
  const sheets = buildSheets(101, 101);
  sheets.sculptures[100].on_display = 'no';

  expect((await readSheets(sheets)).problems).toEqual([]);
});

test("refuses a text of the sample in a museum's source", async () => {
  const text = 'This statement belongs to the sample collection. Contact: Jo';

  expect((await readWithLastRow('museum', { text_en: text })).problems).toMatchObject([
    { column: 'text_en', message: expect.stringContaining("still the sample's") },
  ]);
});

test.each([
  ['Findling Sample Collection', []],
  ['City Museum', ['text_en']],
])(
  "with the sample's ids and the name %s, refuses its imprint in %j",
  async (name, expectedColumns) => {
    const sheets = buildSheets();
    const [row] = sheets.sculptures;
    sheets.sculptures.push(...Object.keys(COMPOSITIONS).map((id) => ({ ...row, id })));
    sheets.museum[0].text_en = name;
    sheets.museum[2].text_en = 'This edition shows a sample collection.';

    const { problems } = await readSheets(sheets);

    expect(problems.map(({ column }) => column)).toEqual(expectedColumns);
  },
);

describe('app settings', () => {
  function readWithSetting(key: string, text: string) {
    const sheets = buildSheets();
    sheets.museum.push({ key, text_en: text });
    return readSheets(sheets);
  }

  test.each([
    ['app_name', 'appName', 'Moore Hunt'],
    ['application_id', 'applicationId', 'de.stadtmuseum.findling'],
  ])('reads %s from either language', async (key, field, text) => {
    expect(await readWithSetting(key, text)).toMatchObject({
      problems: [],
      source: { museum: { [field]: text } },
    });
  });

  test.each([
    ['app_name', 'a'.repeat(31)],
    ['application_id', 'de.stadt-museum.app'],
    ['application_id', 'findling'],
  ])('refuses the %s "%s"', async (key, text) => {
    expect((await readWithSetting(key, text)).problems).toMatchObject([{ column: 'text_en' }]);
  });
});

test('names the format of a sheet that it cannot read', async () => {
  await readSheets(buildSheets());
  renameSync(join(directory, 'museum.csv'), join(directory, 'museum.ods'));

  expect((await readSource(directory)).problems).toMatchObject([
    { file: 'museum.ods', message: expect.stringContaining('LibreOffice') },
  ]);
});

test('requires the translation of an optional text', async () => {
  const { problems } = await readWithLastRow('sculptures', { room_de: 'Garten' });

  expect(problems).toMatchObject([{ column: 'room_en' }]);
});

test.each<[SheetName, string]>([
  ['objects', 'The hunt needs exactly 12 objects, but the sheet has 11.'],
  ['museum', 'There is no row with the key "accessibility".'],
])('reports a missing row in %s', async (sheetName, message) => {
  const sheets = buildSheets();
  sheets[sheetName].pop();

  expect((await readSheets(sheets)).problems).toMatchObject([{ message }]);
});

test('names "none" as the remedy for more than 100 markers', async () => {
  const { problems } = await readSheets(buildSheets(120, 101));

  expect(problems).toMatchObject([
    {
      row: 102,
      column: 'marker',
      remedy: expect.stringContaining('"none" in this column for 1 more'),
    },
  ]);
});

test.each(['room', 'marker_width_mm', 'photo_credits', 'fact_5_de'])(
  'does not silently ignore a column "%s"',
  async (column) => {
    const { problems } = await readWithLastRow('sculptures', { [column]: '12' });

    expect(problems).toMatchObject([{ row: 1, column }]);
  },
);

test("ignores a column of the editor's own", async () => {
  expect((await readWithLastRow('sculptures', { notes: 'ask Jo' })).problems).toEqual([]);
});

test('suggests the file whose name differs only in its extension', async () => {
  const { problems } = await readWithLastRow('sculptures', { photo: 'photo.jpeg' });

  expect(problems[0].remedy).toContain('"photo.jpg"');
});

test('checks the other sheets without follow-up problems when one is missing', async () => {
  await readWithLastRow('surfaces', { finish: 'shiny' });
  rmSync(join(directory, 'sculptures.csv'));

  const { problems } = await readSource(directory);

  expect(problems).toMatchObject([{ message: 'The sheet is missing.' }, { column: 'finish' }]);
});

test('does not choose between a .csv and an .xlsx of one sheet', async () => {
  writeTestFile('museum.xlsx', '', directory);

  const { problems } = await readSheets(buildSheets());

  expect(problems).toMatchObject([{ message: expect.stringContaining('both exist') }]);
});

test.each([
  ['12,5', 0.125],
  ['12.5 cm', 0.125],
  ['1.25E+01', 0.125],
  ['', 0.15],
])('reads marker_width_cm "%s" as %d m', async (text, expectedWidthM) => {
  const { source } = await readWithLastRow('sculptures', { marker_width_cm: text });

  expect(source.sculptures.at(-1)?.markerWidthM).toBe(expectedWidthM);
});

test.each(['Photo.JPG', 'photos\\photo.jpg'])('finds photo.jpg for "%s"', async (photo) => {
  const { source } = await readWithLastRow('sculptures', { photo });

  expect(source.sculptures.at(-1)?.photoPath).toBe(join(directory, 'photos/photo.jpg'));
});

test('ignores letter case in choices and references', async () => {
  const { source } = await readWithLastRow('objects', { kind: 'Natural', sculpture_id: 's12' });

  expect(source.objects.at(-1)).toMatchObject({ kind: 'natural', sculptureId: 'S12' });
});

test('sorts objects by default_order', async () => {
  const sheets = buildSheets();
  sheets.objects.reverse();

  expect((await readSheets(sheets)).source.objects[0].defaultOrder).toBe(1);
});
