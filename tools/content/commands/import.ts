import { basename, join } from 'node:path';

import type { Language } from '@/domain/language';

import { assertNoProblems, ContentError, formatCount, LimitError } from '../problem';
import { formatCsv, getExcelDelimiter, unescapeCell } from '../sheets/csv';
import { findDamagedCells } from '../sheets/damaged-cells';
import { readCatalogue, type CatalogueColumns, type CatalogueWork } from '../sheets/read-catalogue';
import { findColumnIndex, MAX_ROW_COUNT, readTable, type Table } from '../sheets/read-table';
import { DATE_COLUMNS, SHEET_SCHEMAS } from '../source/sheet-schemas';
import { findSheetPath } from '../source/source-files';
import { writeFilesAtomically } from '../write-files';

export interface ImportOptions extends CatalogueColumns {
  language: Language;
}

/** Creates or updates sculptures.csv by id, and returns the summary for the editor. */
export async function runImport(
  cataloguePath: string,
  sourceDirectory: string,
  options: ImportOptions,
): Promise<string> {
  const works = await readCatalogue(cataloguePath, options);
  const existingPath = findSheetPath(sourceDirectory, 'sculptures');
  const sheet = existingPath ? await readSculptureSheet(existingPath) : createSculptureSheet();
  const { rows, addedCount, changedCount } = mergeWorks(sheet, works, options.language);

  const sculptureCount = sheet.records.length + addedCount;
  if (sculptureCount > MAX_ROW_COUNT) {
    const message = `With this import it would have ${formatCount(sculptureCount, 'sculpture')}. The limit is ${formatCount(MAX_ROW_COUNT, 'sculpture')}.`;
    const remedy = 'Keep only the rows for the works on display.';
    throw new LimitError([{ file: sheet.file, message, remedy }]);
  }

  // Excel does not split a UTF-8 .csv at any other delimiter.
  const delimiter =
    sheet.delimiter === ',' || sheet.delimiter === ';' ? sheet.delimiter : getExcelDelimiter();
  const path = join(sourceDirectory, sheet.file);
  writeFilesAtomically([{ path, data: formatCsv(rows, delimiter) }]);
  const unchangedCount = works.length - addedCount - changedCount;
  return `Imported ${formatCount(works.length, 'sculpture')} into ${path}: ${addedCount} new, ${changedCount} changed, ${unchangedCount} unchanged.`;
}

function createSculptureSheet(): Table {
  const rows = [SHEET_SCHEMAS.sculptures.columns];
  return { file: 'sculptures.csv', rows, headerIndex: 0, records: [], delimiter: null };
}

async function readSculptureSheet(path: string): Promise<Table> {
  if (/\.xlsx$/i.test(path)) {
    const message = 'An import can update sculptures.csv, but not an Excel workbook.';
    const remedy =
      'Save it as "CSV UTF-8" under the name sculptures.csv, and move the workbook to another folder.';
    throw new ContentError([{ file: basename(path), message, remedy }]);
  }
  const { columns } = SHEET_SCHEMAS.sculptures;
  const optionalColumns = columns.filter((column) => column !== 'id');
  const sheet = await readTable(path, { columns, optionalColumns });
  // Saving a sheet whose encoding was misread would make the damage permanent.
  assertNoProblems(findDamagedCells(sheet, DATE_COLUMNS));
  return sheet;
}

/** Keeps every other row, column and cell. An empty catalogue cell erases nothing. */
function mergeWorks(
  sheet: Table,
  works: CatalogueWork[],
  language: Language,
): { rows: string[][]; addedCount: number; changedCount: number } {
  const rows = sheet.rows
    .slice(0, sheet.rows.findLastIndex((cells) => cells.some(Boolean)) + 1)
    .map((cells) => cells.map(unescapeCell));
  const header = rows[sheet.headerIndex];
  const rowsById = new Map(
    sheet.records.map(({ cells, rowNumber }) => [unescapeCell(cells.id), rows[rowNumber - 1]]),
  );

  /** Returns whether the cell changed. */
  function setCell(row: string[], column: string, text: string): boolean {
    if (!text) {
      return false;
    }
    if (findColumnIndex(header, column) < 0) {
      header.push(column);
    }
    const columnIndex = findColumnIndex(header, column);
    const isChanged = row[columnIndex]?.trim() !== text;
    row[columnIndex] = text;
    return isChanged;
  }

  let addedCount = 0;
  let changedCount = 0;
  for (const { id, title, date } of works) {
    const row = rowsById.get(id) ?? [];
    const changes = [
      setCell(row, 'id', id),
      setCell(row, `title_${language}`, title),
      setCell(row, `date_${language}`, date),
    ];
    if (!rowsById.has(id)) {
      rows.push(row);
      addedCount += 1;
    } else if (changes.includes(true)) {
      changedCount += 1;
    }
  }

  const paddedRows = rows.map((cells) =>
    Array.from({ length: Math.max(cells.length, header.length) }, (_, index) => cells[index] ?? ''),
  );
  return { rows: paddedRows, addedCount, changedCount };
}
