/// <reference types="jest" />
import { createHash } from 'node:crypto';
import { mkdtempSync, readdirSync, readFileSync, rmSync, statSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';

import { strFromU8, strToU8, unzipSync, zipSync } from 'fflate';
import writeExcelFile, { type SheetData } from 'write-excel-file/universal';

import { writeFilesAtomically } from '../write-files';

export const WORKSHEET_PATH = 'xl/worksheets/sheet1.xml';

const rootDirectory = mkdtempSync(join(tmpdir(), 'findling-content-'));

afterAll(() => rmSync(rootDirectory, { recursive: true }));

export function createTestDirectory(): string {
  return mkdtempSync(join(rootDirectory, 'test-'));
}

export function writeTestFile(
  name: string,
  data: Buffer | string,
  directory = createTestDirectory(),
): string {
  const path = join(directory, name);
  writeFilesAtomically([{ path, data }]);
  return path;
}

/** `rowAttributes` adds XML attributes by row number. */
export async function writeTestWorkbook(
  name: string,
  rows: SheetData,
  rowAttributes: Record<number, string> = {},
): Promise<string> {
  const blob = await writeExcelFile(rows).toBlob();
  const path = writeTestFile(name, Buffer.from(await blob.arrayBuffer()));
  editWorkbookPart(path, WORKSHEET_PATH, (xml) =>
    xml.replace(/<row r="(\d+)"/g, (tag, rowNumber) => `${tag} ${rowAttributes[rowNumber] ?? ''}`),
  );
  return path;
}

export function editWorkbookPart(
  path: string,
  partPath: string,
  editXml: (xml: string) => string,
): void {
  const parts = unzipSync(readFileSync(path));
  const part = strToU8(editXml(strFromU8(parts[partPath])));
  writeFileSync(path, zipSync({ ...parts, [partPath]: part }));
}

export function getFixturePath(name: string): string {
  return join(__dirname, 'fixtures', name);
}

/** The hash of each file under `directory`, by relative path. */
export function hashDirectory(directory: string): Record<string, string> {
  return Object.fromEntries(
    readdirSync(directory, { recursive: true, encoding: 'utf8' })
      .filter((path) => statSync(join(directory, path)).isFile())
      .map((path) => [
        path,
        createHash('sha256')
          .update(readFileSync(join(directory, path)))
          .digest('hex'),
      ]),
  );
}
