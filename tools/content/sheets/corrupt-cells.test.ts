import iconv from 'iconv-lite';

import { writeTestFile } from '../testing/test-files';
import { findCorruptCells } from './corrupt-cells';
import { readTable } from './read-table';

function checkDateCell(column: string, text: string) {
  const records = [{ rowNumber: 2, cells: { [column]: text }, dateCellColumns: [column] }];
  const format = { type: 'workbook', worksheetName: 'Works' } as const;
  return findCorruptCells({ file: 'works.xlsx', format, records }, ['date']);
}

async function checkTitle(title: string, encoding = 'utf8') {
  const path = writeTestFile('works.csv', iconv.encode(`id;title\n1;${title}\n`, encoding));
  return findCorruptCells(await readTable(path, { columns: ['id', 'title'] }), []);
}

describe.each(['macintosh', 'cp850'])('a file saved as %s', (encoding) => {
  test.each([
    'Mädchen',
    'König',
    'Blüte',
    'Große Figur',
    'Fuß',
    'Übergang',
    'Ärztin',
    'Öffnung',
    'Café',
  ])('is refused for %s', async (title) => {
    expect(await checkTitle(title, encoding)).toMatchObject([{ row: 2, column: 'title' }]);
  });
});

test.each(['„Größe“ – für 5 €, § 3', 'Joaquín Sánchez, Pietà', 'Rodin’s “Ève” … © 1950'])(
  'accepts %s saved as Windows-1252',
  async (title) => {
    expect(await checkTitle(title, 'windows-1252')).toEqual([]);
  },
);

test('accepts Czech letters saved as UTF-8', async () => {
  expect(await checkTitle('Miloš Žižka')).toEqual([]);
});

test.each([
  ['a control character', 'Studie \u0093Morgen', 'Studie [U+0093]Morgen'],
  ['unknown markup', '<title>Owl</title>', 'holds markup'],
  ['a tag that never closes', 'Owl <img src=owl.jpg>', 'holds markup'],
  ['an HTML comment', '<!--StartFragment-->Owl', 'holds markup'],
  ['an entity that was encoded twice', '"K&amp;ouml;nig"', 'holds markup'],
  ['rich text', '{\\rtf1\\ansi Owl}', 'holds markup'],
  ['a long number that was rounded', '2,019E+11', 'the rounded number'],
  ['a column that was too narrow', '###', 'spreadsheet error'],
  ['UTF-8 that was once misread', 'ÄŒapek', 'A letter is garbled'],
])('reports %s', async (_, title, expectedMessage) => {
  expect(await checkTitle(title)).toMatchObject([
    { message: expect.stringContaining(expectedMessage) },
  ]);
});

test('reports an id that Excel turned into a date', () => {
  expect(checkDateCell('id', '2027-12-03')).toMatchObject([{ row: 2, column: 'id' }]);
});

test('reports a date to which Excel may have added the day', () => {
  expect(checkDateCell('date', '1944-05-01')).toMatchObject([{ row: 2, column: 'date' }]);
});

test('accepts a complete date', () => {
  expect(checkDateCell('date', '1961-03-04')).toEqual([]);
});
