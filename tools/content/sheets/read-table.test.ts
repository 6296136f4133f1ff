import { truncateSync } from 'node:fs';

import { zipSync } from 'fflate';
import iconv from 'iconv-lite';

import {
  editWorkbookPart,
  getFixturePath,
  WORKSHEET_PATH,
  writeTestFile,
  writeTestWorkbook,
} from '../testing/test-files';
import { readTable } from './read-table';

const SCHEMA = { columns: ['id', 'title', 'date'] };
const CLEAN_CSV = `id,title,date
69.140,Der König spielt mit der Königin,"1943, gegossen 1944–5"
B 585 a-c,"Die große ""Eule""; ein Entwurf",um 1950
`;
const EXPECTED_CELLS = [
  { id: '69.140', title: 'Der König spielt mit der Königin', date: '1943, gegossen 1944–5' },
  { id: 'B 585 a-c', title: 'Die große "Eule"; ein Entwurf', date: 'um 1950' },
];

function readCsv(data: Buffer | string) {
  return readTable(writeTestFile('works.csv', data), SCHEMA);
}

function replaceDelimiter(delimiter: string) {
  return CLEAN_CSV.replace(/,(?! )/g, delimiter);
}

test.each<[string, Buffer | string]>([
  ['commas', CLEAN_CSV],
  ['semicolons', replaceDelimiter(';')],
  ['tabs', replaceDelimiter('\t')],
  ['a byte order mark', `\uFEFF${CLEAN_CSV}`],
  ['Windows-1252', iconv.encode(CLEAN_CSV, 'windows-1252')],
  ['UTF-16', iconv.encode(CLEAN_CSV, 'utf-16')],
  ['HTML', CLEAN_CSV.replace('Der König', '<p><i class=x>Der</i> K&ouml;nig')],
  ['HTML with any attribute', CLEAN_CSV.replace('König', '<span xml:lang=de>König</span>')],
  ['an id written as a formula', CLEAN_CSV.replace('69.140', '="69.140"')],
  ['decomposed umlauts', CLEAN_CSV.normalize('NFD')],
  ['mixed line endings', CLEAN_CSV.replace('\n', '\r\n')],
  ['header case and spaces', CLEAN_CSV.replace('id,title,date', ' ID ,Title, DATE')],
  ['empty rows', CLEAN_CSV.replaceAll('\n', '\n\n,,\n')],
  ['a title above the header', `Werke, Stand Mai, ohne Depot\n\n${replaceDelimiter(';')}`],
  ['a repeated header', `${CLEAN_CSV}id,title,date\n`],
])('reads a CSV file with %s', async (_, data) => {
  const { records } = await readCsv(data);

  expect(records.map(({ cells }) => cells)).toEqual(EXPECTED_CELLS);
});

test.each([0, 900])('reads a single UTF-8 letter after %i rows of ASCII', async (rowCount) => {
  const asciiRows = `1,${'Standing Woman '.repeat(20)},\n`.repeat(rowCount);

  const { records } = await readCsv(`id,title,date\n${asciiRows}2,Čapek,\n`);

  expect(records.at(-1)?.cells.title).toBe('Čapek');
});

test('keeps angle brackets and ampersands that are not HTML', async () => {
  const { records } = await readCsv('id,title,date\n1,Head <a study> R&D,\n');

  expect(records[0].cells.title).toBe('Head <a study> R&D');
});

test.each([
  [12, '0000', '0012'],
  [69.14, '0.000', '69.140'],
  [1930, '"um "0', 'um 1930'],
  [20526, 'dd.mm.yyyy', '12.03.1956'],
  [123456789012345, 'General', '123456789012345'],
])('reads %d in the format %s as %s', async (value, format, expectedText) => {
  const path = await writeTestWorkbook('works.xlsx', [['id'], [{ value, format }]]);

  const { records } = await readTable(path, { columns: ['id'] });

  expect(records[0].cells.id).toBe(expectedText);
});

test('reads a text with the prefix that its format adds', async () => {
  const path = await writeTestWorkbook('works.xlsx', [['id'], [{ value: '7a', format: '@' }]]);
  editWorkbookPart(path, 'xl/styles.xml', (xml) =>
    xml
      .replace('<fonts', '<numFmts><numFmt numFmtId="164" formatCode="\\P\\l @"/></numFmts><fonts')
      .replace('numFmtId="49"', 'numFmtId="164"'),
  );

  expect((await readTable(path, { columns: ['id'] })).records[0].cells.id).toBe('Pl 7a');
});

test('gives a merged cell to each row that it spans', async () => {
  const path = await writeTestWorkbook('works.xlsx', [
    ['id', 'room'],
    ['A', { value: 'Hall', rowSpan: 2 }],
    ['B', null],
    ['C', null],
  ]);

  const { records } = await readTable(path, { columns: ['id', 'room'] });

  expect(records.map(({ cells }) => cells.room)).toEqual(['Hall', 'Hall', '']);
});

test('reads a length exactly, although its format rounds it', async () => {
  const rows = [['marker_width_cm'], [{ value: 12.5, format: '0' }]];

  const { records } = await readTable(await writeTestWorkbook('works.xlsx', rows), {
    columns: ['marker_width_cm'],
  });

  expect(records[0].cells.marker_width_cm).toBe('12.5');
});

describe('a formula', () => {
  async function readFormula(cellXml: string) {
    const path = await writeTestWorkbook('works.xlsx', [
      ['id', 'title'],
      ['A', 'Owl'],
    ]);
    editWorkbookPart(path, WORKSHEET_PATH, (xml) => xml.replace(/<c r="B2".*?<\/c>/, cellXml));
    return readTable(path, { columns: ['id', 'title'] });
  }

  test.each(['Cat', ''])('reads as its saved result "%s"', async (result) => {
    const { records } = await readFormula(`<c r="B2" t="str"><f>C2</f><v>${result}</v></c>`);

    expect(records[0].cells.title).toBe(result);
  });

  test.each(['', '<v></v>'])('is refused at its cell when its result is "%s"', async (valueXml) => {
    await expect(readFormula(`<c r="B2"><f>C2</f>${valueXml}</c>`)).rejects.toThrow(
      'row 2, column title\n  The cell holds a formula whose result is not saved',
    );
  });
});

test('keeps the hidden rows of a sheet', async () => {
  const path = await writeTestWorkbook('works.xlsx', [['id'], ['A'], ['B']], { 2: 'hidden="1"' });

  expect((await readTable(path, { columns: ['id'] })).records).toHaveLength(2);
});

test('refuses a workbook above 15 MB unpacked', async () => {
  const archive = zipSync({ 'xl/sharedStrings.xml': new Uint8Array(15_000_001) }, { level: 1 });

  await expect(
    readTable(writeTestFile('works.xlsx', Buffer.from(archive)), SCHEMA),
  ).rejects.toThrow('The limit is 15 MB unpacked');
});

test.each([
  ['works.ods', 'a LibreOffice spreadsheet'],
  ['works.XLS', 'an Excel 97–2003 workbook'],
])('names the format of %s', async (name, expectedName) => {
  await expect(readTable(writeTestFile(name, ''), SCHEMA)).rejects.toThrow(expectedName);
});

test('numbers rows as a spreadsheet program does', async () => {
  const { records } = await readCsv('sep=,\nWorks\n\nid,title,date\n1,"two\nlines",\n\n2,Owl,\n');

  expect(records.map(({ rowNumber }) => rowNumber)).toEqual([4, 6]);
});

test('reads every cell of the matching worksheet as text', async () => {
  const { records } = await readTable(getFixturePath('notes-and-works.xlsx'), SCHEMA);

  expect(records).toEqual([
    {
      rowNumber: 4,
      cells: { id: '69.140', title: 'Große Eule', date: '1950' },
      dateCellColumns: [],
    },
    {
      rowNumber: 5,
      cells: { id: '75.27', title: 'Bird', date: '1961-03-04' },
      dateCellColumns: ['date'],
    },
  ]);
});

test('refuses a workbook in which two worksheets match', async () => {
  await expect(readTable(getFixturePath('two-work-lists.xlsx'), SCHEMA)).rejects.toThrow(
    'The tabs "Hall" and "Garden" have the same columns',
  );
});

test('refuses a file that only has the name of a workbook', async () => {
  await expect(readTable(writeTestFile('works.xlsx', CLEAN_CSV), SCHEMA)).rejects.toThrow(
    'cannot be read as an Excel workbook',
  );
});

test.each([
  ['an empty file', '', 'The sheet is empty.'],
  [
    'a missing column',
    'id;name;date\n',
    'no column "title". The columns are "id", "name" and "date"',
  ],
  ['a duplicate column', 'id,title,Title,date\n', 'More than one column has this name.'],
  [
    'an unquoted delimiter',
    'id,title,date\n1,Owl, small,1950\n',
    'row 2\n  The row has more cells',
  ],
  ['an unclosed quotation mark', 'id,title,date\n1,"Owl,1950\n2,Bird,\n', 'row 2\n  A cell opens'],
  ['binary data', 'PK\x03\x04\0\0workbook.xml', 'or another binary file, not a CSV file.'],
  ['XML', '<?xml version="1.0"?>\n<works/>', 'This is an XML file'],
  ['a web page', '<html><table></table></html>', 'This is a web page'],
  ['more lines than the limit', '\n'.repeat(1_100_001), 'The file is too large.'],
])('names the cause for %s', async (_, data, expectedMessage) => {
  await expect(readCsv(data)).rejects.toThrow(expectedMessage);
});

test('accepts 1,000 rows', async () => {
  const { records } = await readCsv(`id,title,date\n${'1,Owl,\n'.repeat(1000)}`);

  expect(records).toHaveLength(1000);
});

test('refuses 1,001 rows', async () => {
  await expect(readCsv(`id,title,date\n${'1,Owl,\n'.repeat(1001)}`)).rejects.toThrow(
    'The limit is 1,000 rows.',
  );
});

test('refuses a sheet above 20 MB', async () => {
  const path = writeTestFile('works.csv', CLEAN_CSV);
  truncateSync(path, 20_000_001);

  await expect(readTable(path, SCHEMA)).rejects.toThrow('The limit is 20 MB.');
});
