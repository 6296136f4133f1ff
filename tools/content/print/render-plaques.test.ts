import PDFDocument from 'pdfkit';
import sharp from 'sharp';

import { getMaxMarkerWidthCm } from './plaque-size';
import type { Plaque, PrintJob } from './print-job';
import { renderPlaques } from './render-plaques';

const POINTS_PER_CM = 72 / 2.54;

function buildJob(...plaqueOverrides: Partial<Plaque>[]): PrintJob {
  return {
    museum: { nameDe: 'Museum', nameEn: 'Museum', logo: null, appName: '' },
    objectLocations: [],
    plaques: plaqueOverrides.map((overrides) => ({
      sculptureId: 'owl',
      plaqueCode: '0417',
      titleDe: 'Eule',
      titleEn: 'Owl',
      dateDe: '',
      dateEn: '',
      roomDe: 'Raum 2',
      roomEn: 'Room 2',
      photoCredit: '',
      marker: null,
      ...overrides,
    })),
  };
}

async function buildMarker(width: number, height: number, widthCm: number) {
  const image = sharp({ create: { width, height, channels: 3, background: 'gray' } });
  return { image: await image.webp().toBuffer(), widthCm };
}

async function countA4Pages(job: PrintJob): Promise<number | undefined> {
  const pdf = await renderPlaques(job);
  return pdf.toString('latin1').match(/\/MediaBox \[0 0 595\.28 841\.89\]/g)?.length;
}

/** Returns the texts that were drawn in full, without an ellipsis. */
async function getDrawnTexts(job: PrintJob): Promise<string[]> {
  const textSpy: jest.SpyInstance = jest.spyOn(PDFDocument.prototype, 'text');
  await renderPlaques(job);
  return textSpy.mock.calls.filter(([, , , options]) => !options.ellipsis).map(([text]) => text);
}

afterEach(() => jest.restoreAllMocks());

test('draws a marker at its registered width and its own aspect ratio', async () => {
  const imageSpy = jest.spyOn(PDFDocument.prototype, 'image');

  await renderPlaques(buildJob({ marker: await buildMarker(600, 400, 12) }));

  expect(imageSpy.mock.calls[0].at(-1)).toEqual({
    width: expect.closeTo(12 * POINTS_PER_CM),
    height: expect.closeTo(8 * POINTS_PER_CM),
  });
});

test('prints both titles and the code', async () => {
  expect(await getDrawnTexts(buildJob({}))).toEqual(
    expect.arrayContaining(['Eule', 'Owl', '0417']),
  );
});

test('gives each of two different dates its own line', async () => {
  const dates = { dateDe: '1943, Guss 1944–5', dateEn: '1943, cast 1944–5' };

  expect(await getDrawnTexts(buildJob(dates))).toEqual(
    expect.arrayContaining([dates.dateDe, dates.dateEn]),
  );
});

test("prints the museum's name and the photo's credit", async () => {
  expect(await getDrawnTexts(buildJob({ photoCredit: '© Jo' }))).toEqual(
    expect.arrayContaining(['Museum', '© Jo']),
  );
});

test('prints the logo in place of the name', async () => {
  const imageSpy = jest.spyOn(PDFDocument.prototype, 'image');
  const job = buildJob({});
  job.museum.logo = (await buildMarker(60, 20, 0)).image;

  expect(await getDrawnTexts(job)).not.toContain('Museum');
  expect(imageSpy).toHaveBeenCalledTimes(1);
});

test("names the museum's app in the instruction", async () => {
  const job = buildJob({});
  job.museum.appName = 'Moore Hunt';

  expect(await getDrawnTexts(job)).toContain('Type this number into the “Moore Hunt” app.');
});

test('prints a title once when both languages agree', async () => {
  const texts = await getDrawnTexts(buildJob({ titleDe: 'Totem', titleEn: 'Totem' }));

  expect(texts.filter((text) => text === 'Totem')).toHaveLength(1);
});

test('prints two titles of 115 characters in full on the narrowest plaque', async () => {
  const titleDe = 'Arbeitsmodell für die liegende Figur '.repeat(4).slice(0, 115);
  const titleEn = 'Working Model for a Reclining Figure '.repeat(4).slice(0, 115);
  const marker = await buildMarker(400, 400, 8);

  const texts = await getDrawnTexts(buildJob({ titleDe, titleEn, dateEn: '1943', marker }));

  expect(texts).toEqual(expect.arrayContaining([titleDe, titleEn]));
});

test('prints a long credit and museum name in full on the narrowest plaque', async () => {
  const photoCredit = '© Artists Rights Society, New York; '.repeat(6).slice(0, 200);
  const job = buildJob({ photoCredit, marker: await buildMarker(400, 400, 8) });
  const nameDe = 'Städtisches Museum für Bildhauerei Neustadt';
  const nameEn = 'Neustadt Municipal Museum of Sculpture';

  const texts = await getDrawnTexts({ ...job, museum: { ...job.museum, nameDe, nameEn } });

  expect(texts).toEqual(expect.arrayContaining([photoCredit, nameDe, nameEn]));
});

test('does not ask visitors to scan a plaque that has only a code', async () => {
  expect((await getDrawnTexts(buildJob({}))).join()).not.toMatch(/scan/i);
});

test('gives each default marker a page', async () => {
  const marker = await buildMarker(400, 400, 15);

  expect(await countA4Pages(buildJob({ marker }, { marker }))).toBe(2);
});

test('fits three plaques that have only a code on one page', async () => {
  expect(await countA4Pages(buildJob({}, {}, {}))).toBe(1);
});

test('lists an object with its sculpture, room and code on the front-desk sheet', async () => {
  const job = buildJob({});
  const object = { nameDe: 'Löffel', nameEn: 'Spoon' };

  const texts = await getDrawnTexts({
    ...job,
    objectLocations: [{ object, sculpture: job.plaques[0] }],
  });

  expect(texts.slice(-7)).toEqual(['Löffel', 'Spoon', 'Eule', 'Owl', 'Raum 2', 'Room 2', '0417']);
});

test('rejects a marker that is too wide for A4 instead of scaling it', async () => {
  const job = buildJob({ marker: await buildMarker(400, 400, 18.1) });

  await expect(renderPlaques(job)).rejects.toThrow('exceeds the A4 maximum 18');
});

test('limits a tall marker by the height of the page', () => {
  expect(getMaxMarkerWidthCm({ widthPx: 400, heightPx: 800 })).toBe(9);
});
