import { existsSync } from 'node:fs';
import { join } from 'node:path';

import sharp from 'sharp';
import { TorusGeometry } from 'three';

import { OBJECT_COUNT } from '@/domain/content';
import { createSeededRandom } from '@/tools/seeded-random';

import { encodeModel } from '../models/encode-model';
import { formatCsv } from '../sheets/csv';
import { REQUIRED_MUSEUM_KEYS } from '../source/museum-sheet';
import type { SheetName } from '../source/sheet-schemas';
import { writeFilesAtomically } from '../write-files';

// A valid content source of any size, for tests and the benchmark.

export type SheetRow = Record<string, string>;
export type Sheets = Record<Exclude<SheetName, 'rooms'>, SheetRow[]> & { rooms?: SheetRow[] };

function buildTranslations(number: number, ...fields: string[]): SheetRow {
  return Object.fromEntries(
    fields.flatMap((field) => [
      [`${field}_de`, `${field} ${number} für Gäste`],
      [`${field}_en`, `${field} ${number}`],
    ]),
  );
}

function buildRows(rowCount: number, buildRow: (number: number) => SheetRow): SheetRow[] {
  return Array.from({ length: rowCount }, (_, index) => buildRow(index + 1));
}

/** Sculptures are "S1", "S2" and so on. The first `markerCount` get a generated marker. */
export function buildSheets(sculptureCount = OBJECT_COUNT + 1, markerCount = 0): Sheets {
  return {
    sculptures: buildRows(sculptureCount, (number) => ({
      id: `S${number}`,
      ...buildTranslations(number, 'title', 'fact_1', 'fact_2'),
      photo: 'photo.jpg',
      marker: number <= markerCount ? '' : 'none',
    })),
    objects: buildRows(OBJECT_COUNT, (number) => ({
      id: `object_${number}`,
      default_order: String(number),
      ...buildTranslations(number, 'name', 'hint', 'clue'),
      kind: 'geometric',
      model: 'model.glb',
      texture: 'texture.jpg',
      finish: 'glossy',
      size_cm: '12',
      sculpture_id: `S${number}`,
    })),
    quizzes: buildRows(OBJECT_COUNT, (number) => ({
      sculpture_id: `S${number}`,
      ...buildTranslations(number, 'question', 'answer_1', 'answer_2', 'answer_3', 'explanation'),
      correct_answer: '2',
    })),
    surfaces: [
      { id: 'bronze', ...buildTranslations(1, 'name'), texture: 'texture.jpg', finish: 'metal' },
    ],
    museum: REQUIRED_MUSEUM_KEYS.map((key, index) => ({
      key,
      ...buildTranslations(index + 1, 'text'),
    })),
  };
}

/** A JPEG of `circleCount` random circles. A thousand make a good marker, a dozen a poor one. */
export function createPicture(seed: string, sidePx: number, circleCount = 12): Promise<Buffer> {
  const random = createSeededRandom(seed);
  const circles = Array.from({ length: circleCount }, () => {
    const fill = `hsl(${random(0, 360)}, 50%, ${random(5, 95)}%)`;
    const radius = random(30, 110) / Math.sqrt(circleCount);
    return `<circle cx="${random(0, 100)}" cy="${random(0, 100)}" r="${radius}" fill="${fill}"/>`;
  });
  const svg = `<svg width="${sidePx}" height="${sidePx}" viewBox="0 0 100 100">${circles.join('')}</svg>`;
  return sharp(Buffer.from(svg)).flatten({ background: 'gray' }).jpeg().toBuffer();
}

function createModel(seed: string): Promise<Buffer> {
  return encodeModel(new TorusGeometry(1, createSeededRandom(seed)(0.1, 0.3), 16, 48));
}

/** Writes the sheets, and each photo, texture and model that they name and that does not exist. */
export async function writeSource(
  directory: string,
  sheets: Sheets,
  photoSidePx = 200,
): Promise<void> {
  async function createFile(path: string, createData: () => Promise<Buffer>): Promise<void> {
    if (!existsSync(join(directory, path))) {
      writeFilesAtomically([{ path: join(directory, path), data: await createData() }]);
    }
  }

  writeSheets(directory, sheets);
  for (const { photo } of sheets.sculptures) {
    await createFile(`photos/${photo}`, () => createPicture(photo, photoSidePx));
  }
  for (const { texture } of [...sheets.objects, ...sheets.surfaces].filter((row) => row.texture)) {
    await createFile(`textures/${texture}`, () => createPicture(texture, 512));
  }
  for (const { model } of sheets.objects) {
    await createFile(`models/${model}`, () => createModel(model));
  }
}

export function writeSheets(directory: string, sheets: Sheets): void {
  writeFilesAtomically(
    Object.entries(sheets).map(([sheetName, rows]) => {
      const columns = [...new Set(rows.flatMap(Object.keys))];
      const cells = rows.map((row) => columns.map((column) => row[column] ?? ''));
      return {
        path: join(directory, `${sheetName}.csv`),
        data: formatCsv([columns, ...cells], ','),
      };
    }),
  );
}
