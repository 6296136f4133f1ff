import { readFileSync } from 'node:fs';
import { join } from 'node:path';

import { readSource } from '../source/read-source';
import { importCatalogue } from '../testing/run-command';
import { createTestDirectory, hashDirectory, writeTestFile } from '../testing/test-files';

let sourceDirectory: string;

beforeEach(() => {
  sourceDirectory = createTestDirectory();
});

function importRows(rows: string, ...options: string[]) {
  const path = writeTestFile('export.csv', `Nr,Name,Made,Room,Image,Credit\n${rows}`);
  return importCatalogue(path, sourceDirectory, ...options);
}

function editSheet(text: string, replacement: string) {
  writeSheet(readSheetLines().join('\r\n').replace(text, replacement));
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
  await importRows('69.140,Eule,um 1950\n', '--language', 'de');

  expect(await readSculptures()).toMatchObject([
    { titleEn: 'Owl', titleDe: 'Eule', dateDe: 'um 1950' },
  ]);
});

test("keeps the editor's delimiter, title, rows, columns and other cells", async () => {
  writeSheet('Our works\nid;notes;title_en;date_en\nA;ask Jo;;1940\nB;;Bird;1941\n');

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
  ['a title with mojibake', 'B,KÃ¶nig und KÃ¶nigin,\n', 'A letter is garbled'],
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

test('does not save over a sheet that holds mojibake', async () => {
  writeSheet('id,title_de\nA,KÃ¶nig und KÃ¶nigin\n');
  const expectedHashes = hashDirectory(sourceDirectory);

  const { output } = await importRows('B,Owl,\n');

  expect(output).toContain('sculptures.csv, row 2, column title_de');
  expect(hashDirectory(sourceDirectory)).toEqual(expectedHashes);
});

test.each(['~$sculptures.csv', '.~lock.sculptures.csv#'])(
  'refuses a sheet with the lock file %s',
  async (lockFile) => {
    writeSheet('id,title_en\nA,Owl\n');
    writeTestFile(lockFile, '', sourceDirectory);

    expect(await importRows('B,Cat,\n')).toEqual({
      exitCode: 1,
      output: expect.stringContaining('The sheet is open'),
    });
  },
);

test('fills in the room, the file name of the photo and its credit', async () => {
  const options = ['--room-column', 'room', '--photo-column', 'image', '--credit-column', 'credit'];
  writeSheet('id\n');

  await importRows(
    'A,Owl,,Hall,D:\\Fotos\\owl.jpg,Jo\nB,Cat,,,https://example.org/a%20cat.jpg?w=1,\n',
    ...options,
  );

  expect(readSheetLines().map((line) => line.split(/[,;]/))).toEqual([
    ['id', 'title_en', 'room_en', 'photo', 'photo_credit'],
    ['A', 'Owl', 'Hall', 'owl.jpg', 'Jo'],
    ['B', 'Cat', '', 'a cat.jpg', ''],
  ]);
});

test('fills in the material and dimensions', async () => {
  const path = writeTestFile('export.csv', 'Nr,Name,Made,Medium,Size\nA,Owl,,Bronze,14 × 8 cm\n');
  const options = ['--material-column', 'medium', '--dimensions-column', 'size'];

  await importCatalogue(path, sourceDirectory, ...options);

  expect(await readSculptures()).toMatchObject([{ materialEn: 'Bronze', dimensions: '14 × 8 cm' }]);
});

test.each(['NULL', '\\N'])("reads a database's %s as an empty cell", async (text) => {
  await importRows(`A,${text},${text}\nB,Owl,\n`);

  expect((await readSculptures())[0]).toMatchObject({ titleEn: '', dateEn: '' });
});

test('saves nothing with --dry-run', async () => {
  const { output } = await importRows('A,Owl,\n', '--dry-run');

  expect(output).toContain('Would import 1 sculpture');
  expect(hashDirectory(sourceDirectory)).toEqual({});
});

describe('--filter', () => {
  const ROWS = 'A,Owl,1950,Hall\nB,Bird,1950,Garden\nC,Cat,1960,Hall.\n,KÃ¶nig,,Depot\n';

  test.each([
    ['one value, however it is typed', ['room=hall'], ['A', 'C']],
    ['either value of one column', ['Room=Garden', 'room=Hall'], ['A', 'B', 'C']],
    ['the values of all columns', ['Room=Hall', 'Made=1950'], ['A']],
  ])('keeps the rows with %s', async (_, filters, expectedIds) => {
    await importRows(ROWS, ...filters.flatMap((filter) => ['--filter', filter]));

    expect((await readSculptures()).map(({ id }) => id)).toEqual(expectedIds);
  });

  test('suggests values when none matches', async () => {
    expect((await importRows(ROWS, '--filter', 'Room=Gard')).output).toContain('such as "Garden".');
  });

  test('is suggested for an export above 1,000 works', async () => {
    const rows = Array.from({ length: 1001 }, (_, index) => `${index},Owl,\n`).join('');

    expect((await importRows(rows)).output).toContain('with --filter');
  });
});

describe('importing again', () => {
  beforeEach(() => importRows('94.121,Owll,\n'));

  test("keeps the editor's fix", async () => {
    editSheet('Owll', 'Owl');

    await importRows('94.121,Owll,\n');

    expect(await readSculptures()).toMatchObject([{ titleEn: 'Owl' }]);
  });

  test('lists a cell that both the editor and the export have changed', async () => {
    editSheet('Owll', 'Owl');

    const { output } = await importRows('94.121,Barn Owl,\n');

    expect(output).toContain('Kept your title_en of "94.121": "Owl". The export has "Barn Owl".');
  });

  test('updates and lists a cell that the editor has not changed', async () => {
    const { output } = await importRows('94.121,Barn Owl,\n');

    expect(output).toContain('Changed title_en of "94.121" from "Owll" to "Barn Owl".');
    expect(await readSculptures()).toMatchObject([{ titleEn: 'Barn Owl' }]);
  });

  test.each(['94121', '3 Dec'])(
    'refuses to add a work whose id the sheet has as %s',
    async (id) => {
      editSheet('94.121', id);

      expect((await importRows('94.121,Owll,\n')).output).toContain(`"${id}" seems to be the work`);
    },
  );

  test('refuses an id that a spreadsheet program has changed in the export', async () => {
    expect((await importRows('94121,Owll,\n')).exitCode).toBe(1);
  });

  test('adds another work with a similar id', async () => {
    expect((await importRows('941.21,Cat,\n')).output).toContain('1 new');
  });

  test('lists a work that the export no longer has', async () => {
    const { output } = await importRows('B,Cat,\n');

    expect(output).toContain('Imported earlier, but not this time: "94.121".');
  });

  test('does not list an absent work that is off display', async () => {
    writeSheet('id,title_en,on_display\n94.121,Owll,no\n');

    expect((await importRows('B,Cat,\n')).output).not.toContain('94.121');
  });

  test('lists a work that the export has and that is off display', async () => {
    writeSheet('id,title_en,on_display\n94.121,Owll,no\n');

    const { output } = await importRows('94.121,Owll,\n');

    expect(output).toContain('In the export, but not on display: "94.121".');
  });

  test('finds a row by its former_id', async () => {
    writeSheet('id,former_id,title_en\nS 7,94.121,Owll\n');

    expect((await importRows('94.121,Owll,\n')).output).toContain('0 new');
  });
});
