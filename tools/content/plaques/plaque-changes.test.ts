import { existsSync, readdirSync, rmSync } from 'node:fs';
import { join } from 'node:path';

import sharp from 'sharp';

import { getById } from '@/domain/content';

import { buildSheets, createPicture, type SheetRow } from '../testing/synthetic-source';
import { TestCollection } from '../testing/test-collection';
import { writeTestFile } from '../testing/test-files';

let collection: TestCollection;
/** The only sculpture with a marker, "S13". It hides no object. */
let row: SheetRow;

beforeEach(() => {
  collection = new TestCollection(buildSheets(13));
  row = collection.sheets.sculptures[12];
  row.marker = '';
});

async function getCheckOutput() {
  return (await collection.run('check')).output;
}

describe('before a plaque is printed', () => {
  test('its marker follows its photo', async () => {
    const { marker } = await collection.buildPlaque('S13');
    row.photo = 'other.jpg';

    expect((await collection.buildPlaque('S13')).marker).not.toBe(marker);
  });

  test('a replaced marker leaves no file behind', async () => {
    await collection.buildContent();
    row.photo = 'other.jpg';

    await collection.buildContent();

    expect(readdirSync(join(collection.sourceDirectory, 'plaques'))).toHaveLength(2);
  });

  test('print warns when the last build has another marker', async () => {
    await collection.buildContent();
    row.photo = 'other.jpg';

    expect((await collection.runPrint()).output).toContain('The last build does not match "S13"');
  });

  test('print does not warn when the last build matches', async () => {
    await collection.buildContent();

    expect((await collection.runPrint()).output).not.toContain('The last build');
  });

  test('a package that cannot be saved does not count as built', async () => {
    await collection.run('build', '--output', join(writeTestFile('file', ''), 'package'));

    expect((await collection.runPrint()).output).toContain('The last build does not match');
  });

  test('one photo on two markers is refused', async () => {
    collection.sheets.sculptures[0].marker = '';

    expect(await getCheckOutput()).toContain('The marker of "S1" in row 2 shows the same photo');
  });

  test('a smaller copy of a photo on a second marker is refused', async () => {
    const photo = await createPicture('owl', 900);
    writeTestFile('photos/owl.jpg', photo, collection.sourceDirectory);
    writeTestFile(
      'photos/copy.png',
      await sharp(photo).resize(600).png().toBuffer(),
      collection.sourceDirectory,
    );
    row.photo = 'owl.jpg';
    Object.assign(collection.sheets.sculptures[0], { marker: '', photo: 'copy.png' });

    expect(await getCheckOutput()).toContain('shows the same photo');
  });

  test('a PDF that cannot be saved does not count as printed', async () => {
    const path = join(writeTestFile('file', ''), 'plaques.pdf');

    await collection.run('print', '--output', path);

    expect(await getCheckOutput()).toContain('No plaque is printed yet.');
  });
});

describe('after the plaques are printed', () => {
  beforeEach(async () => {
    await collection.runPrint();
    rmSync(collection.pdfPath);
  });

  test('an edited fact needs no plaque', async () => {
    row.fact_1_en = 'Another fact';

    expect(await getCheckOutput()).toContain('The printed plaques match.');
  });

  test.each<[string, SheetRow, string]>([
    ['title', { title_en: 'Owl' }, 'though they still work (new title): "S13"'],
    ['credit', { photo_credit: 'Jo' }, 'though they still work (new photo credit): "S13"'],
    ['width', { marker_width_cm: '18' }, 'no longer match the app (new width): "S13"'],
    ['photo', { photo: 'other.jpg' }, 'Printed with an earlier photo, and still working: "S13"'],
    ['on_display', { on_display: 'no' }, 'Plaques to take down: "S13"'],
  ])('build lists a changed %s', async (_, cells, expectedText) => {
    Object.assign(row, cells);

    expect((await collection.runBuild()).output).toContain(expectedText);
  });

  test('a replaced marker file is listed', async () => {
    const writeMarker = async (seed: string) =>
      writeTestFile(
        'markers/a.jpg',
        await createPicture(seed, 480, 1000),
        collection.sourceDirectory,
      );
    row.marker = 'a.jpg';
    await writeMarker('panel');
    await collection.runPrint();

    await writeMarker('other panel');

    expect(await getCheckOutput()).toContain('no longer match the app (new marker): "S13"');
  });

  test('a removed work stays listed after a build', async () => {
    collection.sheets.sculptures.pop();
    await collection.buildContent();

    expect(await getCheckOutput()).toContain('Plaques to take down: "S13"');
  });

  test('a new photo leaves the marker as it is', async () => {
    const expectedPlaque = await collection.buildPlaque('S13');
    row.photo = 'other.jpg';

    expect(await collection.buildPlaque('S13')).toEqual(expectedPlaque);
  });

  test('a new photo is no longer listed once it is built', async () => {
    row.photo = 'other.jpg';

    await collection.buildContent();

    expect(await getCheckOutput()).not.toContain('earlier photo');
  });

  test("a new photo's credit does not go under the old photo", async () => {
    Object.assign(row, { photo: 'other.jpg', photo_credit: 'Jo' });

    expect(await getCheckOutput()).toContain('The printed plaques match.');
  });

  test('--new-marker takes the new photo and keeps the code', async () => {
    const { marker, plaqueCode } = await collection.buildPlaque('S13');
    row.photo = 'other.jpg';

    await collection.runPrint('--id', 'S13', '--new-marker');

    const plaque = await collection.buildPlaque('S13');
    expect(plaque.marker).not.toBe(marker);
    expect(plaque.plaqueCode).toBe(plaqueCode);
  });

  test('check warns until a reprinted marker is built', async () => {
    await collection.buildContent();
    row.marker_width_cm = '18';

    await collection.runPrint('--changed');

    expect(await getCheckOutput()).toContain('The last build does not match "S13"');
  });

  test('--changed prints the new and the changed plaques', async () => {
    collection.sheets.sculptures.push({ ...collection.sheets.sculptures[0], id: 'S14' });
    row.title_en = 'Owl';

    expect((await collection.runPrint('--changed')).output).toContain('Wrote 2 plaques');
  });

  test('--changed clears the list', async () => {
    collection.sheets.sculptures.pop();
    collection.sheets.sculptures[0].title_en = 'Owl';

    await collection.runPrint('--changed');

    expect(await getCheckOutput()).toContain('The printed plaques match.');
  });

  test('--changed writes no PDF when nothing has changed', async () => {
    await collection.runPrint('--changed');

    expect(existsSync(collection.pdfPath)).toBe(false);
  });

  test('--id leaves the other plaques on the list', async () => {
    collection.sheets.sculptures[0].title_en = 'Owl';
    row.title_en = 'Cat';

    await collection.runPrint('--id', 'S1');

    expect(await getCheckOutput()).toContain('(new title): "S13".');
  });

  test('--id refuses an unknown id', async () => {
    expect(await collection.runPrint('--id', 'S99')).toEqual({
      exitCode: 1,
      output: expect.stringContaining('No sculpture has the id "S99".'),
    });
  });

  test('a work that is not on display has no marker in the package', async () => {
    row.on_display = 'Nein';

    const sculpture = getById((await collection.buildContent()).sculptures, 'S13');

    expect(sculpture).toMatchObject({ isOnDisplay: false, markerImage: null, roomId: null });
  });

  describe('a work that returns', () => {
    async function removeAndReturn() {
      row.on_display = 'no';
      await collection.buildContent();
      await collection.runPrint('--changed');
      Object.assign(row, { on_display: 'yes', photo: 'other.jpg' });
    }

    test('has its code and marker again', async () => {
      const expectedPlaque = await collection.buildPlaque('S13');

      await removeAndReturn();

      expect(await collection.buildPlaque('S13')).toEqual(expectedPlaque);
    });

    test('is listed', async () => {
      await removeAndReturn();

      expect(await getCheckOutput()).toContain('to put back up, or to print again: "S13"');
    });
  });
});
