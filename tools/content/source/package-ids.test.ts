import { buildSheets, type SheetRow, type Sheets } from '../testing/synthetic-source';
import { TestCollection } from '../testing/test-collection';

let sheets: Sheets;
let collection: TestCollection;

beforeEach(async () => {
  sheets = buildSheets(13);
  sheets.sculptures[0].shapes = 'object_1';
  sheets.sculptures[12].photo = 'own.jpg';
  collection = new TestCollection(sheets);
  await collection.buildContent();
});

async function getCheckOutput() {
  return (await collection.run('check')).output;
}

function renameRow(row: SheetRow, id: string) {
  Object.assign(row, { former_id: row.id, id });
}

test.each<[string, () => unknown, string]>([
  ['an object', () => (sheets.objects[1].id = 'spoon'), 'object_2'],
  ['a surface', () => (sheets.surfaces[0].id = 'brass'), 'bronze'],
  [
    'a sculpture with the same title',
    () => Object.assign(sheets.sculptures[12], { id: '3 Dec', photo: 'b.jpg' }),
    'S13',
  ],
  [
    'a sculpture with the same photo',
    () => Object.assign(sheets.sculptures[12], { id: 'X', title_de: 'Eule' }),
    'S13',
  ],
  [
    'an object with a mistyped former_id',
    () => Object.assign(sheets.objects[1], { id: 'spoon', former_id: 'objekt_2' }),
    'object_2',
  ],
])('refuses a new id for %s, naming former_id', async (_, editSheets, expectedId) => {
  editSheets();

  expect(await getCheckOutput()).toContain(`Enter "${expectedId}" in the column former_id`);
});

test('builds the same package after ids are corrected with former_id', async () => {
  const expectedContent = await collection.buildContent();

  renameRow(sheets.objects[0], 'spoon');
  renameRow(sheets.surfaces[0], 'brass');
  renameRow(sheets.sculptures[0], 'A 1');
  sheets.sculptures[0].shapes = 'spoon';
  sheets.objects[0].sculpture_id = 'A 1';
  sheets.quizzes[0].sculpture_id = 'A 1';

  expect(await collection.buildContent()).toEqual(expectedContent);
});

test.each<[string, (row: SheetRow) => unknown]>([
  ['a second correction', (row) => renameRow(row, 'copper')],
  ['emptying former_id', (row) => (row.former_id = '')],
  ['undoing the correction', (row) => renameRow(row, 'bronze')],
])('keeps the first id after %s', async (_, editRow) => {
  renameRow(sheets.surfaces[0], 'brass');
  await collection.buildContent();

  editRow(sheets.surfaces[0]);

  expect((await collection.buildContent()).surfaces).toMatchObject([{ id: 'bronze' }]);
});

describe.each(['sculptures', 'objects'] as const)('two %s that swap ids', (sheetName) => {
  function swapIds() {
    const [first, second] = sheets[sheetName].slice(1);
    [first.id, second.id] = [second.id, first.id];
    return [first, second];
  }

  function swapIdsWithFormerIds() {
    const [first, second] = swapIds();
    [first.former_id, second.former_id] = [second.id, first.id];
  }

  async function buildTexts() {
    const { sculptures, objects } = await collection.buildContent();
    return [
      ...sculptures.map(({ id, plaqueCode, titleEn }) => [id, plaqueCode, titleEn]),
      ...objects.map(({ id, nameEn }) => [id, nameEn]),
    ];
  }

  test('are refused, naming former_id', async () => {
    const [, second] = swapIds();

    expect(await getCheckOutput()).toContain(`Enter "${second.id}" in the column former_id`);
  });

  test('keep their ids in the package with former_id, build after build', async () => {
    const expectedTexts = await buildTexts();

    swapIdsWithFormerIds();

    expect([await buildTexts(), await buildTexts()]).toEqual([expectedTexts, expectedTexts]);
  });

  test('can swap them back', async () => {
    const expectedTexts = await buildTexts();
    swapIdsWithFormerIds();
    await collection.buildContent();

    swapIdsWithFormerIds();

    expect(await buildTexts()).toEqual(expectedTexts);
  });
});

test("accepts a work that takes another's title", async () => {
  const { title_de, title_en } = sheets.sculptures[0];
  Object.assign(sheets.sculptures[1], { title_de, title_en });

  expect(await getCheckOutput()).toContain('No problems');
});

test('accepts former_id after a build without it', async () => {
  Object.assign(sheets.surfaces[0], { id: 'brass', former_id: 'none' });
  await collection.buildContent();

  sheets.surfaces[0].former_id = 'bronze';

  expect((await collection.buildContent()).surfaces).toMatchObject([{ id: 'bronze' }]);
});

test('says what visitors lose when an object is replaced', async () => {
  Object.assign(sheets.objects[1], { id: 'duck', former_id: 'None' });

  expect(await collection.run('check')).toEqual({
    exitCode: 0,
    output: expect.stringContaining('a neutral shape or surface for "object_2"'),
  });
});

test('accepts one work in place of another', async () => {
  Object.assign(sheets.sculptures[12], { id: 'S14', title_de: 'Eule', photo: 'owl.jpg' });

  expect(await getCheckOutput()).toContain('No problems');
});

test("refuses another row's id as former_id", async () => {
  sheets.surfaces.push({ ...sheets.surfaces[0], id: 'brass', former_id: 'bronze' });

  expect(await getCheckOutput()).toContain('both have or had the id "bronze"');
});

test('refuses a former id as the id of a new row', async () => {
  const originalRow = { ...sheets.surfaces[0] };
  renameRow(sheets.surfaces[0], 'brass');
  await collection.buildContent();

  sheets.surfaces.push(originalRow);

  expect(await getCheckOutput()).toContain('both have or had the id "bronze"');
});
