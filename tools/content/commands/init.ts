import { cpSync, existsSync, mkdirSync, readdirSync, renameSync } from 'node:fs';
import { join, resolve } from 'node:path';

import { findMuseumFiles } from '@/tools/art/sample-source';

import { ContentError } from '../problem';
import { unescapeCell } from '../sheets/csv';
import { readTable } from '../sheets/read-table';
import { createWorkbook } from '../sheets/write-workbook';
import { MUSEUM_KEYS } from '../source/museum-sheet';
import { SHEET_SCHEMAS, type SheetName } from '../source/sheet-schemas';
import { findSheetPath, MEDIA_DIRECTORIES } from '../source/source-files';
import { writeFilesAtomically } from '../write-files';

const BUNDLED_SOURCE_DIRECTORY = resolve(__dirname, '../../../content/source');
const TEMPLATE_MEDIA_DIRECTORIES = ['models', 'textures'];
// The cells of an object or surface that belong to the collection in which it was used.
const COLLECTION_COLUMN_PATTERN = /^(former_id|sculpture_id|hint_|clue_|photo_)/;

/** Where `init` moves a sample that occupies `sourceDirectory`, so that it deletes nothing. */
function getBackupDirectory(sourceDirectory: string): string {
  return `${resolve(sourceDirectory)}-sample`;
}

function getBundledTemplateDirectory(): string {
  const backupDirectory = getBackupDirectory(BUNDLED_SOURCE_DIRECTORY);
  return existsSync(backupDirectory) ? backupDirectory : BUNDLED_SOURCE_DIRECTORY;
}

/**
 * Starts a source with empty workbooks and the objects and surfaces of `templateDirectory`. Returns
 * the summary for the editor.
 */
export async function runInit(
  sourceDirectory: string,
  templateDirectory = getBundledTemplateDirectory(),
): Promise<string> {
  const backupDirectory = getBackupDirectory(sourceDirectory);
  const isOccupied =
    existsSync(sourceDirectory) && readdirSync(sourceDirectory).some((name) => name[0] !== '.');
  if (isOccupied && (existsSync(backupDirectory) || findMuseumFiles(sourceDirectory).length > 0)) {
    const message = 'This folder already holds files of your own.';
    const remedy = 'Go on working in it, or name a new folder after --source.';
    throw new ContentError([{ file: sourceDirectory, message, remedy }]);
  }

  const workbooks = await Promise.all(
    Object.entries(SHEET_SCHEMAS).map(async ([sheetName, { columns }]) => {
      const rows = await getTemplateRows(sheetName as SheetName, templateDirectory);
      const data = await createWorkbook(sheetName, [columns, ...rows]);
      return { path: join(sourceDirectory, `${sheetName}.xlsx`), data };
    }),
  );
  if (isOccupied) {
    renameSync(sourceDirectory, backupDirectory);
  }
  for (const name of MEDIA_DIRECTORIES) {
    mkdirSync(join(sourceDirectory, name), { recursive: true });
  }
  const isTemplateMoved = resolve(templateDirectory) === resolve(sourceDirectory);
  for (const name of TEMPLATE_MEDIA_DIRECTORIES) {
    const directory = join(isTemplateMoved ? backupDirectory : templateDirectory, name);
    cpSync(directory, join(sourceDirectory, name), { recursive: true });
  }
  writeFilesAtomically(workbooks);

  return [
    `Started your collection in ${sourceDirectory}, with objects and surfaces that you may keep or replace.`,
    ...(isOccupied ? [`The sample is now in ${backupDirectory}, and no longer in use.`] : []),
    'Next, use the command "import" or fill in sculptures.xlsx.',
  ].join('\n');
}

async function getTemplateRows(
  sheetName: SheetName,
  templateDirectory: string,
): Promise<string[][]> {
  if (sheetName === 'museum') {
    return MUSEUM_KEYS.map((key) => [key]);
  }
  const isCopied = sheetName === 'objects' || sheetName === 'surfaces';
  const path = isCopied && findSheetPath(templateDirectory, sheetName);
  if (!path) {
    return [];
  }
  const schema = SHEET_SCHEMAS[sheetName];
  const { records } = await readTable(path, schema);
  return records.map(({ cells }) =>
    schema.columns.map((column) =>
      COLLECTION_COLUMN_PATTERN.test(column) ? '' : unescapeCell(cells[column]),
    ),
  );
}
