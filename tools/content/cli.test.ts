import { existsSync, readdirSync, readFileSync, rmSync } from 'node:fs';
import { join } from 'node:path';

import sharp from 'sharp';

import { getById, type ContentPackage } from '@/domain/content';

import { runCommand } from './testing/run-command';
import { buildSheets, createPicture, writeSource, type Sheets } from './testing/synthetic-source';
import { createTestDirectory, hashDirectory, writeTestFile } from './testing/test-files';

const cacheDirectory = createTestDirectory();
let sourceDirectory: string;
let outputDirectory: string;
let sheets: Sheets;

function resetDirectories() {
  sourceDirectory = createTestDirectory();
  outputDirectory = createTestDirectory();
}

beforeEach(() => {
  resetDirectories();
  sheets = buildSheets(13, 1);
});

async function runOnSheets(command: string, ...args: string[]) {
  await writeSource(sourceDirectory, sheets);
  return runCommand(command, '--source', sourceDirectory, '--cache', cacheDirectory, ...args);
}

function runBuild(...args: string[]) {
  return runOnSheets('build', '--output', outputDirectory, ...args);
}

async function buildContent(): Promise<ContentPackage<string>> {
  expect(await runBuild()).toEqual({ exitCode: 0, output: expect.stringContaining('Built') });
  return JSON.parse(readFileSync(join(outputDirectory, 'content.json'), 'utf8'));
}

async function buildPlaque(sculptureId: string) {
  const { plaqueCode, markerImage } = getById((await buildContent()).sculptures, sculptureId);
  return { plaqueCode, marker: readFileSync(join(outputDirectory, `${markerImage}`), 'base64') };
}

function supplyMarker(rowIndex: number, image: Buffer | string) {
  sheets.sculptures[rowIndex].marker = `${rowIndex}.jpg`;
  writeTestFile(`markers/${rowIndex}.jpg`, image, sourceDirectory);
}

describe('build', () => {
  test('links a sculpture to its object, quiz and facts', async () => {
    const { sculptures, quizzes, facts } = await buildContent();

    const { hiddenObjectId, quizId, factIds } = getById(sculptures, 'S2');
    expect(hiddenObjectId).toBe('object_2');
    expect(getById(quizzes, `${quizId}`)).toMatchObject({
      questionEn: 'question 2',
      correctIndex: 1,
    });
    expect(factIds.map((id) => getById(facts, id).textEn)).toEqual(['fact_1 2', 'fact_2 2']);
  });

  test('bundles a marker only for sculptures that have one', async () => {
    const { sculptures } = await buildContent();

    const markerPaths = readdirSync(join(outputDirectory, 'markers')).map(
      (name) => `markers/${name}`,
    );
    expect(sculptures.map(({ markerImage }) => markerImage)).toEqual([
      ...markerPaths,
      ...Array(12).fill(null),
    ]);
  });

  test('shows progress', async () => {
    expect((await runBuild()).output).toContain('Preparing plaques: 13 of 13');
  });

  test('writes the same bytes in another directory with an empty cache', async () => {
    await buildContent();
    const expectedHashes = [hashDirectory(sourceDirectory), hashDirectory(outputDirectory)];
    resetDirectories();

    await runBuild('--cache', createTestDirectory());

    expect([hashDirectory(sourceDirectory), hashDirectory(outputDirectory)]).toEqual(
      expectedHashes,
    );
  });

  test.each<[string, () => unknown]>([
    ['rows are reordered', () => sheets.sculptures.reverse()],
    ['a row is added', () => sheets.sculptures.unshift({ ...sheets.sculptures[1], id: 'A' })],
    ['a row is removed', () => sheets.sculptures.pop()],
    ['its photo changes', () => (sheets.sculptures[0].photo = 'other.jpg')],
  ])('keeps a code and marker when %s', async (_, editSheets) => {
    const expectedPlaque = await buildPlaque('S1');

    editSheets();

    expect(await buildPlaque('S1')).toEqual(expectedPlaque);
  });

  test('names the plaques that have to be printed', async () => {
    await buildContent();
    sheets.sculptures.push({ ...sheets.sculptures[1], id: 'S14' });

    expect((await runBuild()).output).toContain('New plaques to print: "S14".');
  });

  test('does not replace a saved marker that is missing', async () => {
    await buildContent();
    const plaqueDirectory = join(sourceDirectory, 'plaques');
    const [markerFile] = readdirSync(plaqueDirectory).filter((name) => name.startsWith('s1_'));
    rmSync(join(plaqueDirectory, markerFile));

    expect(await runBuild()).toEqual({ exitCode: 1, output: expect.stringContaining(markerFile) });
  });

  test('keeps the previous package when the source has a problem', async () => {
    await buildContent();
    const expectedHashes = hashDirectory(outputDirectory);
    sheets.sculptures[0].title_de = '';

    const { exitCode } = await runBuild();

    expect(exitCode).toBe(1);
    expect(hashDirectory(outputDirectory)).toEqual(expectedHashes);
  });
});

describe('check', () => {
  test('accepts a valid source without saving anything in it', async () => {
    const { exitCode } = await runOnSheets('check');

    expect(exitCode).toBe(0);
    expect(existsSync(join(sourceDirectory, 'plaques'))).toBe(false);
  });

  test('reports problems of cells, files and markers at once', async () => {
    sheets.quizzes[0].question_en = '';
    sheets.objects[0].model = 'broken.glb';
    writeTestFile('models/broken.glb', 'text', sourceDirectory);
    sheets.sculptures[0].photo = 'broken.jpg';
    writeTestFile('photos/broken.jpg', 'text', sourceDirectory);
    supplyMarker(1, await createPicture('smooth', 480));

    const { output } = await runOnSheets('check');

    expect(output.match(/^\w+\.csv.*/gm)).toEqual([
      'objects.csv, row 2, column model',
      'quizzes.csv, row 2, column question_en',
      'sculptures.csv, row 2, column photo',
      'sculptures.csv, row 3, column marker',
    ]);
  });

  test('reports a duplicate id without follow-up problems', async () => {
    sheets.sculptures.push(sheets.sculptures[0]);

    expect((await runOnSheets('check')).output).toContain('1 problem to fix.');
  });

  test('reports two markers that can be confused', async () => {
    supplyMarker(1, await createPicture('panel', 480, 1000));
    supplyMarker(2, await createPicture('panel', 600, 1000));

    const { output } = await runOnSheets('check');

    expect(output).toContain(
      'row 4, column marker\n  A phone could mistake this marker for the one of "S2" in row 3.',
    );
  });

  test('reports a marker with too few pixels', async () => {
    supplyMarker(1, await createPicture('panel', 200, 1000));

    expect((await runOnSheets('check')).output).toContain('The marker has 200 × 200 pixels.');
  });

  test('reports a generated marker that is too wide to print', async () => {
    sheets.sculptures[0].marker_width_cm = '25';

    expect((await runOnSheets('check')).output).toContain('does not fit on an A4 page');
  });

  test('refuses an image above 100 megapixels before it converts any', async () => {
    const create = { width: 10_001, height: 10_000, channels: 3, background: 'white' } as const;
    supplyMarker(1, await sharp({ create }).jpeg({ optimiseCoding: false }).toBuffer());

    const { output } = await runOnSheets('check');

    expect(output).toContain('has 101 megapixels');
    expect(output).not.toContain('Reading pictures');
  });

  test('reports a character that the typeface lacks', async () => {
    sheets.sculptures[1].title_en = '鳥';

    expect((await runOnSheets('check')).output).toContain('row 3, column title_en\n  The typeface');
  });

  test('writes the report when there are problems', async () => {
    const reportPath = join(outputDirectory, 'report.html');
    sheets.sculptures[0].title_de = '';

    await runOnSheets('check', '--report', reportPath);

    expect(readFileSync(reportPath, 'utf8')).toContain('The German translation is missing.');
  });
});

describe('print', () => {
  function runPrint() {
    return runOnSheets('print', '--output', join(sourceDirectory, 'plaques.pdf'));
  }

  test('writes a PDF', async () => {
    await runPrint();

    expect(readFileSync(join(sourceDirectory, 'plaques.pdf'), 'latin1')).toMatch(/^%PDF/);
  });

  test('saves what it printed for a later build', async () => {
    const expectedPlaque = await buildPlaque('S1');
    resetDirectories();

    await runPrint();
    sheets.sculptures[0].photo = 'other.jpg';

    expect(await buildPlaque('S1')).toEqual(expectedPlaque);
  });

  test('prints only the code for a supplied marker that is larger than A4', async () => {
    supplyMarker(1, await createPicture('panel', 480, 1000));
    sheets.sculptures[1].marker_width_cm = '60';

    expect(await runPrint()).toEqual({
      exitCode: 0,
      output: expect.stringContaining('"S2" is larger than A4'),
    });
  });

  test('does not overwrite a sheet', async () => {
    const { output } = await runOnSheets(
      'print',
      '--output',
      join(sourceDirectory, 'sculptures.csv'),
    );

    expect(output).toContain('must end in .pdf');
  });
});
