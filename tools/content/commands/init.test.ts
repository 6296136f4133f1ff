import { readFileSync } from 'node:fs';
import { join } from 'node:path';

import { unzipSync } from 'fflate';

import { ROOMS } from '@/tools/art/sculptures/rooms/all-rooms';

import { findElements, parseXmlPart } from '../sheets/workbook-archive';
import { readSource } from '../source/read-source';
import { buildSheets, writeSource } from '../testing/synthetic-source';
import { createTestDirectory, hashDirectory, WORKSHEET_PATH } from '../testing/test-files';
import { runInit } from './init';

const BUILT_IN_TEXT_FORMAT_ID = '49';

let templateDirectory: string;
let sourceDirectory: string;

beforeEach(async () => {
  templateDirectory = createTestDirectory();
  sourceDirectory = join(createTestDirectory(), 'source');
  await writeSource(templateDirectory, buildSheets());
});

test("copies the template's objects without their sculpture and hint", async () => {
  await runInit(sourceDirectory, templateDirectory);

  expect((await readSource(sourceDirectory)).source.objects[0]).toMatchObject({
    id: 'object_1',
    modelPath: join(sourceDirectory, 'models/model.glb'),
    sculptureId: '',
    hintEn: '',
  });
});

test('leaves only empty cells for the editor to fill in', async () => {
  await runInit(sourceDirectory, templateDirectory);

  const { problems } = await readSource(sourceDirectory);

  expect(new Set(problems.map(({ message }) => message))).toEqual(new Set(['The cell is empty.']));
});

test('formats every column as text', async () => {
  await runInit(sourceDirectory, templateDirectory);

  const parts = unzipSync(readFileSync(join(sourceDirectory, 'sculptures.xlsx')));
  const styles = parseXmlPart(parts, 'xl/styles.xml');
  const cellStyles = findElements(findElements(styles, 'cellXfs')[0], 'xf');
  const formatIds = findElements(parseXmlPart(parts, WORKSHEET_PATH), 'col').map((column) =>
    cellStyles[Number(column.getAttribute('style'))].getAttribute('numFmtId'),
  );
  expect(new Set(formatIds)).toEqual(new Set([BUILT_IN_TEXT_FORMAT_ID]));
});

test("refuses a museum's source and leaves it as it was", async () => {
  await writeSource(sourceDirectory, buildSheets());
  const expectedHashes = hashDirectory(sourceDirectory);

  await expect(runInit(sourceDirectory, templateDirectory)).rejects.toThrow('files of your own');
  expect(hashDirectory(sourceDirectory)).toEqual(expectedHashes);
});

test('moves the sample to its backup directory unchanged', async () => {
  const sampleRows = Object.keys(ROOMS[0].compositions).map((id) => ({ id, photo: 'a.jpg' }));
  await writeSource(sourceDirectory, { ...buildSheets(), sculptures: sampleRows });
  const expectedHashes = hashDirectory(sourceDirectory);

  await runInit(sourceDirectory, sourceDirectory);

  expect(hashDirectory(`${sourceDirectory}-sample`)).toEqual(expectedHashes);
  expect((await readSource(sourceDirectory)).source.sculptures).toEqual([]);
});
