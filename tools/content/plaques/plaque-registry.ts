import { createHash } from 'node:crypto';
import { existsSync, readdirSync, readFileSync } from 'node:fs';
import { dirname, join } from 'node:path';

import { z } from 'zod';

import { appendCheckDigit, isValidPlaqueCode, PLAQUE_CODE_LENGTH } from '@/domain/plaque-code';

import { ContentError } from '../problem';
import type { IdRecord } from '../source/row-ids';

// The registry records which ids were built and what is printed on the plaques. Plaque records are
// added and never removed, so the code of a deleted row is not given to another sculpture.

export const PLAQUE_DIRECTORY = 'plaques';
export const REGISTRY_FILE = `${PLAQUE_DIRECTORY}/plaques.json`;
export const RESTORE_REMEDY = `Restore it from a backup. If nothing is printed or released yet, delete the folder "${PLAQUE_DIRECTORY}" instead.`;

const MARKER_FILE_PATTERN = /^[a-z0-9_]+\.\w+$/;
const RANDOM_DIGIT_COUNT = PLAQUE_CODE_LENGTH - 1;
const CODE_COUNT = 10 ** RANDOM_DIGIT_COUNT;

/** What the app must know of a plaque to recognise it. */
const markerStateSchema = z.object({
  /** Null for a plaque with only a code, and then `widthCm` is null too. */
  markerHash: z.string().nullable(),
  widthCm: z.number().nullable(),
});

const plaqueStateSchema = markerStateSchema.extend({
  title: z.string(),
  date: z.string(),
  photoCredit: z.string(),
  /** The museum's name, the hash of its logo and the app's name. */
  museum: z.string(),
});

const version1RecordSchema = z.object({
  /** The id in the package. */
  sculptureId: z.string(),
  code: z.string().refine(isValidPlaqueCode),
  /** The generated marker's file in PLAQUE_DIRECTORY, once there is one. */
  markerFile: z.string().regex(MARKER_FILE_PATTERN).nullable(),
});

const recordSchema = version1RecordSchema.extend({
  /** The hash of the photo in `markerFile`. */
  photoHash: z.string().nullable(),
  /** As of the last print. Version 1 did not record this, and its plaques count as printed. */
  printed: plaqueStateSchema.or(z.literal('unknown')).nullable(),
  isTakenDown: z.boolean(),
  /** As of the last build. */
  built: markerStateSchema.nullable(),
});

export type MarkerState = z.infer<typeof markerStateSchema>;
export type PlaqueState = z.infer<typeof plaqueStateSchema>;
export type PlaqueRecord = z.infer<typeof recordSchema>;

export interface Registry {
  plaques: PlaqueRecord[];
  ids: Record<'sculptures' | 'objects' | 'surfaces', IdRecord[]>;
}

const idRecordsSchema = z.array(
  z.object({
    id: z.string(),
    packageId: z.string(),
    isRemoved: z.boolean(),
    fingerprints: z.array(z.string()),
  }),
);

const version1Schema = z
  .object({ formatVersion: z.literal(1), plaques: z.array(version1RecordSchema) })
  .transform(({ plaques }): Registry => ({
    plaques: plaques.map((record) => ({
      ...createRecord(record.sculptureId, record.code),
      markerFile: record.markerFile,
      printed: 'unknown',
    })),
    ids: {
      sculptures: plaques.map(({ sculptureId: id }) => ({
        id,
        packageId: id,
        isRemoved: false,
        fingerprints: [],
      })),
      objects: [],
      surfaces: [],
    },
  }));

const version2Schema = z
  .object({
    formatVersion: z.literal(2),
    plaques: z.array(recordSchema),
    ids: z.record(z.enum(['sculptures', 'objects', 'surfaces']), idRecordsSchema),
  })
  .transform(({ plaques, ids }): Registry => ({ plaques, ids }));

const registrySchema = version1Schema
  .or(version2Schema)
  .refine(({ plaques }) => isUniqueBy(plaques, 'sculptureId') && isUniqueBy(plaques, 'code'));

function isUniqueBy(records: PlaqueRecord[], key: keyof PlaqueRecord): boolean {
  return new Set(records.map((record) => record[key])).size === records.length;
}

function createRecord(sculptureId: string, code: string): PlaqueRecord {
  const state = { printed: null, isTakenDown: false, built: null };
  return { sculptureId, code, markerFile: null, photoHash: null, ...state };
}

export function readRegistry(sourceDirectory: string): Registry {
  const path = join(sourceDirectory, REGISTRY_FILE);
  if (!existsSync(path)) {
    const directory = dirname(path);
    if (
      existsSync(directory) &&
      readdirSync(directory).some((name) => MARKER_FILE_PATTERN.test(name))
    ) {
      const message = 'This file records the codes on your printed plaques, and it is missing.';
      throw new ContentError([{ file: REGISTRY_FILE, message, remedy: RESTORE_REMEDY }]);
    }
    return { plaques: [], ids: { sculptures: [], objects: [], surfaces: [] } };
  }
  const text = readFileSync(path, 'utf8');
  try {
    return registrySchema.parse(JSON.parse(text.trim()));
  } catch (cause) {
    const message = 'This file records the codes on your printed plaques, and it is damaged.';
    throw new ContentError([{ file: REGISTRY_FILE, message, remedy: RESTORE_REMEDY }], { cause });
  }
}

export function formatRegistry(registry: Registry): string {
  return `${JSON.stringify({ formatVersion: 2, ...registry }, null, 2)}\n`;
}

/**
 * Returns `savedRecords` plus a record for each new id. The digits come from a hash of the id, so
 * they follow no sequence that a visitor could guess, and yet a build is repeatable.
 */
export function assignPlaqueCodes(
  savedRecords: PlaqueRecord[],
  sculptureIds: string[],
): PlaqueRecord[] {
  const savedIds = new Set(savedRecords.map(({ sculptureId }) => sculptureId));
  const newIds = [...new Set(sculptureIds)].filter((id) => !savedIds.has(id)).sort();
  if (savedRecords.length + newIds.length > CODE_COUNT) {
    const message = `All ${CODE_COUNT.toLocaleString('en')} plaque codes are taken, some by sculptures that are no longer in the sheet.`;
    const remedy = 'Ask your developer to delete the entries of plaques that have been destroyed.';
    throw new ContentError([{ file: REGISTRY_FILE, message, remedy }]);
  }

  const usedCodes = new Set(savedRecords.map(({ code }) => code));
  const newRecords = newIds.map((sculptureId) => {
    let codeIndex = createHash('sha256').update(sculptureId).digest().readUInt32BE();
    while (usedCodes.has(formatCode(codeIndex))) {
      codeIndex += 1;
    }
    const code = formatCode(codeIndex);
    usedCodes.add(code);
    return createRecord(sculptureId, code);
  });
  return [...savedRecords, ...newRecords];
}

function formatCode(codeIndex: number): string {
  return appendCheckDigit(String(codeIndex % CODE_COUNT).padStart(RANDOM_DIGIT_COUNT, '0'));
}
