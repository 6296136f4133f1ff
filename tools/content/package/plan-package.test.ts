import { join } from 'node:path';

import sharp, { type Sharp } from 'sharp';

import { BuildCache } from '../pipeline/build-cache';
import { assertNoProblems } from '../problem';
import { readSource } from '../source/read-source';
import { buildSheets, writeSource, type SheetRow, type Sheets } from '../testing/synthetic-source';
import { createTestDirectory } from '../testing/test-files';
import { writeFilesAtomically } from '../write-files';
import { parseYear, planPackage } from './plan-package';

const PLAN_CELLS = {
  plan: 'floor.png',
  plan_x: '10',
  plan_y: '20',
  plan_width: '30',
  plan_height: '40',
};
const RED_SQUARE_REGION = { photo_x: '75', photo_y: '25', photo_radius: '10' };
const RED = [255, 0, 0];

let directory: string;
let sheets: Sheets;

/** 2000 × 1000 pixels, transparent but for a red square that fills RED_SQUARE_REGION. */
function createImage() {
  const svg =
    '<svg width="2000" height="1000"><rect x="1300" y="50" width="400" height="400" fill="red"/></svg>';
  return sharp(Buffer.from(svg));
}

function writeFile(path: string, data: Buffer) {
  writeFilesAtomically([{ path: join(directory, path), data }]);
}

function buildRoom(number: number, cells: SheetRow = {}) {
  return { room_de: `Saal ${number}`, room_en: `Room ${number}`, ...cells };
}

function assignRooms(...numbers: number[]) {
  numbers.forEach((number, index) => Object.assign(sheets.sculptures[index], buildRoom(number)));
}

async function readSheets() {
  await writeSource(directory, sheets);
  return readSource(directory);
}

async function planSheets() {
  const { source, problems } = await readSheets();
  assertNoProblems(problems);
  const sculptures = source.sculptures.map((row) => ({ ...row, plaqueCode: '', markerPath: null }));
  return planPackage({ ...source, sculptures }, new BuildCache(createTestDirectory()));
}

async function buildCloseUp(region: SheetRow) {
  Object.assign(sheets.objects[0], region);
  const { content, assetSteps } = await planSheets();
  return sharp(await assetSteps.get(content.objects[0].closeUp!)!.run());
}

async function getMeanColor(image: Sharp) {
  return (await image.stats()).channels.map(({ mean }) => Math.round(mean / 5) * 5);
}

beforeEach(async () => {
  directory = createTestDirectory();
  sheets = buildSheets();
  const png = await createImage().png().toBuffer();
  ['photos/photo.jpg', 'photos/logo.png', 'plans/floor.png'].forEach((path) =>
    writeFile(path, png),
  );
});

describe('a version 1 source', () => {
  test('gets empty values for the later columns', async () => {
    const { content } = await planSheets();

    expect(content.sculptures[0]).toMatchObject({
      roomId: null,
      materialEn: '',
      dimensions: '',
      shapeIds: [],
    });
    expect(content.objects[0]).toMatchObject({ photoRegion: null, closeUp: null });
    expect(content.museum).toMatchObject({ artistNameEn: '', artistPhoto: null, logo: null });
  });

  test('may have a column of its own named "material"', async () => {
    sheets.sculptures[0].material = 'Bronze';

    expect((await readSheets()).problems).toEqual([]);
  });

  test('gets its rooms from the sculptures, in numeric order', async () => {
    assignRooms(10, 2, 10);

    const { content } = await planSheets();

    expect(content.rooms.map(({ labelEn }) => labelEn)).toEqual(['Room 2', 'Room 10']);
  });
});

describe('a close-up', () => {
  test('has the resolution of the source photo', async () => {
    const closeUp = await buildCloseUp(RED_SQUARE_REGION);

    expect(await closeUp.metadata()).toMatchObject({ width: 400, height: 400 });
  });

  test('shows its region', async () => {
    expect(await getMeanColor(await buildCloseUp(RED_SQUARE_REGION))).toEqual(RED);
  });

  test('shows its region of the upright photo when EXIF rotates it', async () => {
    const rotatedImage = createImage().rotate(-90).withMetadata({ orientation: 6 });
    writeFile('photos/photo.jpg', await rotatedImage.jpeg({ quality: 100 }).toBuffer());

    expect(await getMeanColor(await buildCloseUp(RED_SQUARE_REGION))).toEqual(RED);
  });

  test('stays square when its region crosses the edge of the photo', async () => {
    const closeUp = await buildCloseUp({ photo_x: '100', photo_y: '0', photo_radius: '20' });

    expect(await closeUp.metadata()).toMatchObject({ width: 800, height: 800 });
  });
});

test.each([
  ['1938', 1938],
  ['c. 1911, cast 1966', 1911],
  ['1920s', 1920],
  ['no. 12345', null],
  ['n.d.', null],
])('the year of "%s" is %s', (date, expectedYear) => {
  expect(parseYear(date)).toBe(expectedYear);
});

test('reads percentages with a sign or a decimal comma', async () => {
  Object.assign(sheets.objects[0], { photo_x: '40 %', photo_y: '12,5', photo_radius: '8%' });

  const { content } = await planSheets();

  expect(content.objects[0].photoRegion).toEqual({ x: 0.4, y: 0.125, radius: 0.08 });
});

test('lists each shape once, as the objects sheet spells it', async () => {
  sheets.sculptures[0].shapes = 'Object_2, object_1; object_2,';

  expect((await planSheets()).content.sculptures[0].shapeIds).toEqual(['object_2', 'object_1']);
});

test('keeps the order of the rooms sheet and omits an empty room', async () => {
  assignRooms(1, 3);
  sheets.rooms = [buildRoom(3), buildRoom(2), buildRoom(1)];

  const { content } = await planSheets();

  expect(content.rooms.map(({ labelEn }) => labelEn)).toEqual(['Room 3', 'Room 1']);
});

test('gives the rooms of one floor the same picture', async () => {
  assignRooms(1, 2);
  sheets.rooms = [buildRoom(1, PLAN_CELLS), buildRoom(2, PLAN_CELLS)];

  const [firstRoom, secondRoom] = (await planSheets()).content.rooms;

  expect(secondRoom.plan).toEqual({
    image: firstRoom.plan!.image,
    aspectRatio: 2,
    x: 0.1,
    y: 0.2,
    width: 0.3,
    height: 0.4,
  });
});

test('keeps the transparency of a logo', async () => {
  sheets.museum.push({ key: 'logo', text_en: 'logo.png' });
  const { content, assetSteps } = await planSheets();

  const logo = sharp(await assetSteps.get(content.museum.logo!)!.run());

  expect((await logo.stats()).isOpaque).toBe(false);
});

test('accepts an empty row for an optional key', async () => {
  sheets.museum.push({ key: 'artist_name' }, { key: 'logo' });

  expect((await readSheets()).problems).toEqual([]);
});

test("points to the empty artist_name row when the artist's page has a text", async () => {
  sheets.museum.push({ key: 'artist_name' }, { key: 'artist_about', text_de: 'a', text_en: 'b' });

  expect((await readSheets()).problems).toMatchObject([
    { row: 6, message: 'The row "artist_name" is empty.' },
  ]);
});

test.each<[keyof Sheets, SheetRow, string, string]>([
  ['sculptures', { shapes: 'fork' }, 'shapes', 'No object has the id "fork".'],
  ['sculptures', { room_de: 'Sal 1' }, 'room_de', 'rooms.csv has no room "Sal 1".'],
  [
    'sculptures',
    { room_en: 'Hall 1' },
    'room_en',
    'In rooms.csv, "Saal 1" is "Room 1" and not "Hall 1".',
  ],
  ['objects', { photo_x: '40', photo_y: '40' }, 'photo_radius', 'The cell is empty.'],
  ['objects', { ...RED_SQUARE_REGION, photo_x: '640' }, 'photo_x', '"640" is not possible here.'],
  [
    'objects',
    { ...RED_SQUARE_REGION, photo_radius: '0.2' },
    'photo_radius',
    '"0.2" is not possible here.',
  ],
  ['rooms', { plan: 'roof.png' }, 'plan', 'There is no file "roof.png" in the folder "plans".'],
  ['rooms', { plan_x: '80' }, 'plan_width', 'The room reaches beyond the edge of the picture.'],
])('reports %s, %j at the column %s', async (sheetName, cells, column, message) => {
  assignRooms(1);
  sheets.rooms = [buildRoom(1, PLAN_CELLS)];
  Object.assign(sheets[sheetName]![0], cells);

  const { problems } = await readSheets();

  expect(problems).toMatchObject([{ file: `${sheetName}.csv`, row: 2, column, message }]);
});

test.each<[SheetRow, string]>([
  [
    { key: 'logo', text_de: 'logo.png', text_en: 'photo.jpg' },
    'This is the same in both languages.',
  ],
  [{ key: 'artist_photo', text_de: 'photo.jpg' }, 'There is no row with the key "artist_name".'],
])('reports the museum row %j', async (row, message) => {
  sheets.museum.push(row);

  expect((await readSheets()).problems).toMatchObject([{ message }]);
});
