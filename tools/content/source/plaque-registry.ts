import { createHash } from 'node:crypto';
import { existsSync, readdirSync, readFileSync } from 'node:fs';
import { dirname, join } from 'node:path';

import { z } from 'zod';

import { appendCheckDigit, isValidPlaqueCode, PLAQUE_CODE_LENGTH } from '@/domain/plaque-code';

import { ContentError, type Problem } from '../problem';
import type { SourceSculpture } from './content-source';

// The registry records what is printed on the plaques. Records are added and never removed, so
// the code of a deleted row is not given to another sculpture.

export const PLAQUE_DIRECTORY = 'plaques';
export const REGISTRY_FILE = `${PLAQUE_DIRECTORY}/plaques.json`;
export const RESTORE_REMEDY = `Restore it from a backup. If no plaque is printed yet, delete the folder "${PLAQUE_DIRECTORY}" instead.`;

const MARKER_FILE_PATTERN = /^[a-z0-9_]+\.\w+$/;
const RANDOM_DIGIT_COUNT = PLAQUE_CODE_LENGTH - 1;
const CODE_COUNT = 10 ** RANDOM_DIGIT_COUNT;

const recordSchema = z.object({
  sculptureId: z.string(),
  code: z.string().refine(isValidPlaqueCode),
  /** The generated marker's file in PLAQUE_DIRECTORY, once there is one. */
  markerFile: z.string().regex(MARKER_FILE_PATTERN).nullable(),
});

export type PlaqueRecord = z.infer<typeof recordSchema>;

const registrySchema = z.object({
  formatVersion: z.literal(1),
  plaques: z
    .array(recordSchema)
    .refine((records) => isUniqueBy(records, 'sculptureId') && isUniqueBy(records, 'code')),
});

function isUniqueBy(records: PlaqueRecord[], key: keyof PlaqueRecord): boolean {
  return new Set(records.map((record) => record[key])).size === records.length;
}

export function readPlaqueRecords(sourceDirectory: string): PlaqueRecord[] {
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
    return [];
  }
  const text = readFileSync(path, 'utf8');
  try {
    return registrySchema.parse(JSON.parse(text.trim())).plaques;
  } catch {
    const message = 'This file records the codes on your printed plaques, and it is damaged.';
    throw new ContentError([{ file: REGISTRY_FILE, message, remedy: RESTORE_REMEDY }]);
  }
}

export function formatPlaqueRegistry(plaques: PlaqueRecord[]): string {
  return `${JSON.stringify({ formatVersion: 1, plaques }, null, 2)}\n`;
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
    return { sculptureId, code, markerFile: null };
  });
  return [...savedRecords, ...newRecords];
}

function formatCode(codeIndex: number): string {
  return appendCheckDigit(String(codeIndex % CODE_COUNT).padStart(RANDOM_DIGIT_COUNT, '0'));
}

/** Excel saves "69.140" as "69.14". Treating that as a new id would orphan the printed plaque. */
export function findAlteredIds(
  savedRecords: PlaqueRecord[],
  sculptures: SourceSculpture[],
): Problem[] {
  const savedIds = savedRecords.map(({ sculptureId }) => sculptureId);
  const currentIds = new Set(sculptures.map(({ id }) => id));
  const removedIds = savedIds.filter((id) => !currentIds.has(id));

  return sculptures
    .filter(({ id }) => id && !savedIds.includes(id))
    .flatMap(({ id, location }) => {
      const previousId = removedIds.find(
        (removedId) =>
          removedId.toLowerCase() === id.toLowerCase() || Number(removedId) === Number(id),
      );
      if (previousId === undefined) {
        return [];
      }
      return {
        ...location,
        column: 'id',
        message: `The id "${previousId}" seems to have become "${id}", so its printed plaque would stop working.`,
        remedy: `Format the column as text and enter "${previousId}" again. If this is another work, add a letter to its id.`,
      };
    });
}
