import { existsSync, readdirSync, readFileSync, rmSync } from 'node:fs';
import { join } from 'node:path';

import sharp from 'sharp';

import { getById } from '@/domain/content';

import { buildSheets, createPicture, type Sheets } from './testing/synthetic-source';
import { TestCollection } from './testing/test-collection';
import { createTestDirectory, hashDirectory, writeTestFile } from './testing/test-files';

let collection: TestCollection;
let sheets: Sheets;

beforeEach(() => {
  sheets = buildSheets(13, 1);
  collection = new TestCollection(sheets);
});

function supplyMarker(rowIndex: number, image: Buffer | string) {
  sheets.sculptures[rowIndex].marker = `${rowIndex}.jpg`;
  writeTestFile(`markers/${rowIndex}.jpg`, image, collection.sourceDirectory);
}

describe('build', () => {
  test('links a sculpture to its object, quiz and facts', async () => {
    const { sculptures, quizzes, facts } = await collection.buildContent();

    const { hiddenObjectId, quizId, factIds } = getById(sculptures, 'S2');
    expect(hiddenObjectId).toBe('object_2');
    expect(getById(quizzes, `${quizId}`)).toMatchObject({
      questionEn: 'question 2',
      correctIndex: 1,
    });
    expect(factIds.map((id) => getById(facts, id).textEn)).toEqual(['fact_1 2', 'fact_2 2']);
  });

  test('bundles a marker only for sculptures that have one', async () => {
    const { sculptures } = await collection.buildContent();

    const markerPaths = readdirSync(join(collection.outputDirectory, 'markers')).map(
      (name) => `markers/${name}`,
    );
    expect(sculptures.map(({ markerImage }) => markerImage)).toEqual([
      ...markerPaths,
      ...Array(12).fill(null),
    ]);
  });

  test('shows progress', async () => {
    expect((await collection.runBuild()).output).toContain('Preparing plaques: 13 of 13');
  });

  test('writes the same bytes in another directory with an empty cache', async () => {
    await collection.buildContent();
    const expectedHashes = [
      hashDirectory(collection.sourceDirectory),
      hashDirectory(collection.outputDirectory),
    ];
    collection = new TestCollection(sheets);

    await collection.runBuild('--cache', createTestDirectory());

    expect([
      hashDirectory(collection.sourceDirectory),
      hashDirectory(collection.outputDirectory),
    ]).toEqual(expectedHashes);
  });

  test.each<[string, () => unknown]>([
    ['rows are reordered', () => sheets.sculptures.reverse()],
    ['a row is added', () => sheets.sculptures.unshift({ ...sheets.sculptures[1], id: 'A' })],
    ['a row is removed', () => sheets.sculptures.pop()],
  ])('keeps a code and marker when %s', async (_, editSheets) => {
    const expectedPlaque = await collection.buildPlaque('S1');

    editSheets();

    expect(await collection.buildPlaque('S1')).toEqual(expectedPlaque);
  });

  test('does not replace a saved marker that is missing', async () => {
    await collection.buildContent();
    const plaqueDirectory = join(collection.sourceDirectory, 'plaques');
    const [markerFile] = readdirSync(plaqueDirectory).filter((name) => name.startsWith('s1_'));
    rmSync(join(plaqueDirectory, markerFile));

    expect(await collection.runBuild()).toEqual({
      exitCode: 1,
      output: expect.stringContaining(markerFile),
    });
  });

  test('keeps the previous package when the source has a problem', async () => {
    await collection.buildContent();
    const expectedHashes = hashDirectory(collection.outputDirectory);
    sheets.sculptures[0].title_de = '';

    const { exitCode } = await collection.runBuild();

    expect(exitCode).toBe(1);
    expect(hashDirectory(collection.outputDirectory)).toEqual(expectedHashes);
  });
});

describe('check', () => {
  test('accepts a valid source without saving anything in it', async () => {
    const { exitCode } = await collection.run('check');

    expect(exitCode).toBe(0);
    expect(existsSync(join(collection.sourceDirectory, 'plaques'))).toBe(false);
  });

  test('reports problems of cells, files and markers at once', async () => {
    sheets.quizzes[0].question_en = '';
    sheets.objects[0].model = 'broken.glb';
    writeTestFile('models/broken.glb', 'text', collection.sourceDirectory);
    sheets.sculptures[0].photo = 'broken.jpg';
    writeTestFile('photos/broken.jpg', 'text', collection.sourceDirectory);
    supplyMarker(1, await createPicture('smooth', 480));

    const { output } = await collection.run('check');

    expect(output.match(/^\w+\.csv.*/gm)).toEqual([
      'objects.csv, row 2, column model',
      'quizzes.csv, row 2, column question_en',
      'sculptures.csv, row 2, column photo',
      'sculptures.csv, row 3, column marker',
    ]);
  });

  test('reports a duplicate id without follow-up problems', async () => {
    sheets.sculptures.push(sheets.sculptures[0]);

    expect((await collection.run('check')).output).toContain('1 problem to fix.');
  });

  test('reports two markers that can be confused', async () => {
    supplyMarker(1, await createPicture('panel', 480, 1000));
    supplyMarker(2, await createPicture('panel', 600, 1000));

    const { output } = await collection.run('check');

    expect(output).toContain(
      'row 4, column marker\n  A phone could mistake this marker for the one of "S2" in row 3.',
    );
  });

  test('reports a marker with too few pixels', async () => {
    supplyMarker(1, await createPicture('panel', 200, 1000));

    expect((await collection.run('check')).output).toContain('The marker has 200 × 200 pixels.');
  });

  test('reports a generated marker that is too wide to print', async () => {
    sheets.sculptures[0].marker_width_cm = '25';

    expect((await collection.run('check')).output).toContain('does not fit on an A4 page');
  });

  test('refuses an image above 210 megapixels before it converts any', async () => {
    const create = { width: 14_001, height: 15_000, channels: 3, background: 'white' } as const;
    supplyMarker(1, await sharp({ create }).jpeg({ optimiseCoding: false }).toBuffer());

    const { output } = await collection.run('check');

    expect(output).toContain('has 211 megapixels');
    expect(output).not.toContain('Reading pictures');
  });

  test('reports only the character that the typeface lacks', async () => {
    sheets.sculptures[1].title_en = 'Größe – Łódź\n鳥';

    const { output } = await collection.run('check');

    expect(output.match(/^.*\n {2}The typeface.*/gm)).toEqual([
      'sculptures.csv, row 3, column title_en\n  The typeface of the plaques has no "鳥".',
    ]);
  });

  test('writes the report when there are problems', async () => {
    const reportPath = join(collection.outputDirectory, 'report.html');
    sheets.sculptures[0].title_de = '';

    await collection.run('check', '--report', reportPath);

    expect(readFileSync(reportPath, 'utf8')).toContain('The German translation is missing.');
  });
});

describe('print', () => {
  test('writes a PDF', async () => {
    await collection.runPrint();

    expect(readFileSync(collection.pdfPath, 'latin1')).toMatch(/^%PDF/);
  });

  test('saves what it printed for a later build', async () => {
    const expectedPlaque = await collection.buildPlaque('S1');
    collection = new TestCollection(sheets);

    await collection.runPrint();
    sheets.sculptures[0].photo = 'other.jpg';

    expect(await collection.buildPlaque('S1')).toEqual(expectedPlaque);
  });

  test('prints only the code for a supplied marker that is larger than A4', async () => {
    supplyMarker(1, await createPicture('panel', 480, 1000));
    sheets.sculptures[1].marker_width_cm = '60';

    expect(await collection.runPrint()).toEqual({
      exitCode: 0,
      output: expect.stringContaining('"S2" is larger than A4'),
    });
  });

  test('does not overwrite a sheet', async () => {
    const { output } = await collection.run(
      'print',
      '--output',
      join(collection.sourceDirectory, 'sculptures.csv'),
    );

    expect(output).toContain('must end in .pdf');
  });
});
