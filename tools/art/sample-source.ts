import { createHash } from 'node:crypto';
import { existsSync, readFileSync } from 'node:fs';
import path from 'node:path';

import Papa from 'papaparse';

import { COMPOSITIONS } from './sculptures/rooms/all-rooms';
import { PROJECT_DIRECTORY, writeProjectFile } from './write-project-file';

export const SOURCE_DIRECTORY = path.join(PROJECT_DIRECTORY, 'content/source');

/** The SHA-256 of each file that the generator last wrote, by its path in SOURCE_DIRECTORY. */
const CHECKSUM_FILE = 'tools/art/source-checksums.json';

type SheetRow = Record<string, string>;

function readChecksums(): Record<string, string> {
  return JSON.parse(readFileSync(path.join(PROJECT_DIRECTORY, CHECKSUM_FILE), 'utf8'));
}

function hashBytes(bytes: Uint8Array): string {
  return createHash('sha256').update(bytes).digest('hex');
}

export async function writeSourceFile(sourcePath: string, bytes: Uint8Array): Promise<void> {
  const checksums = { ...readChecksums(), [sourcePath]: hashBytes(bytes) };
  await writeProjectFile(`content/source/${sourcePath}`, bytes);
  await writeProjectFile(CHECKSUM_FILE, `${JSON.stringify(checksums, null, 2)}\n`);
}

/** Returns no rows for a missing file. */
export function readSourceSheet(fileName: string, directory = SOURCE_DIRECTORY): SheetRow[] {
  const filePath = path.join(directory, fileName);
  const text = existsSync(filePath) ? readFileSync(filePath, 'utf8') : '';
  return Papa.parse<SheetRow>(text, { header: true, skipEmptyLines: true }).data;
}

export function writeSourceSheet(fileName: string, rows: SheetRow[]): Promise<void> {
  const text = `${Papa.BYTE_ORDER_MARK}${Papa.unparse(rows, { newline: '\n' })}\n`;
  return writeProjectFile(`content/source/${fileName}`, text);
}

/** The files in `directory` that are a museum's own and not the sample's. */
export function findMuseumFiles(directory: string, checksums = readChecksums()): string[] {
  const sculptureRows = readSourceSheet('sculptures.csv', directory);
  const hasSampleSculptures =
    sculptureRows.length > 0 && sculptureRows.every(({ id }) => id in COMPOSITIONS);
  const replacedPaths = Object.keys(checksums).filter((sourcePath) => {
    const filePath = path.join(directory, sourcePath);
    return existsSync(filePath) && hashBytes(readFileSync(filePath)) !== checksums[sourcePath];
  });
  return hasSampleSculptures ? replacedPaths : ['the sculptures sheet', ...replacedPaths];
}
