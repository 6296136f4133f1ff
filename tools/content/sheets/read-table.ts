import { basename } from 'node:path';

import { assertNoProblems, formatCount, formatList, LimitError, type Problem } from '../problem';
import { findHeader, normalizeColumnName } from './header';
import { readGrid, type Grid } from './read-grid';

export const MAX_ROW_COUNT = 1000;

export interface TableSchema {
  columns: readonly string[];
  optionalColumns?: readonly string[];
}

export interface TableRecord {
  /** The number that a spreadsheet program shows. */
  rowNumber: number;
  /** Trimmed text by schema column; empty where the file lacks an optional column. */
  cells: Record<string, string>;
  /** The columns whose cell a workbook stores as a date. */
  dateCellColumns: string[];
}

export interface Table extends Pick<Grid, 'rows' | 'delimiter'> {
  file: string;
  headerIndex: number;
  records: TableRecord[];
}

export function findColumnIndex(header: string[], column: string): number {
  return header.map(normalizeColumnName).indexOf(normalizeColumnName(column));
}

/** Rejects with a ContentError when the file's structure leaves the meaning of a cell open. */
export async function readTable(path: string, schema: TableSchema): Promise<Table> {
  const grid = await readGrid(path, schema.columns);
  const headerIndex = findHeader(grid.rows, schema.columns).rowIndex;
  const records = getRecords(grid, headerIndex, schema);
  const table = { ...grid, file: basename(path), headerIndex, records };

  assertNoProblems(checkHeader(table, schema));
  if (records.length > MAX_ROW_COUNT) {
    const message = `The sheet has ${formatCount(records.length, 'row')}. The limit is ${formatCount(MAX_ROW_COUNT, 'row')}.`;
    const remedy = 'Keep only the rows for the works on display.';
    throw new LimitError([{ file: table.file, message, remedy }]);
  }
  assertNoProblems(checkRowLengths(table));
  return table;
}

// Text pasted from web pages and PDFs brings zero-width spaces and decomposed umlauts.
function cleanCell(cell = ''): string {
  return cell
    .replace(/[\u200B\uFEFF]/g, '')
    .normalize('NFC')
    .trim();
}

function getRecords(
  { rows, isDateCell }: Grid,
  headerIndex: number,
  { columns }: TableSchema,
): TableRecord[] {
  const header = rows[headerIndex] ?? [];
  const columnIndexes = columns.map((column) => findColumnIndex(header, column));
  return rows.flatMap((cells, rowIndex) => {
    const isEmpty = !cells.some((cell) => cleanCell(cell));
    const isHeader = header.every((name, index) => cleanCell(name) === cleanCell(cells[index]));
    if (rowIndex < headerIndex || isHeader || isEmpty) {
      return [];
    }
    const entries = columns.map((column, index) => [
      column,
      cleanCell(cells[columnIndexes[index]]),
    ]);
    const dateCellColumns = columns.filter((_, index) =>
      isDateCell(rowIndex, columnIndexes[index]),
    );
    return { rowNumber: rowIndex + 1, cells: Object.fromEntries(entries), dateCellColumns };
  });
}

function checkHeader({ file, rows, headerIndex }: Table, schema: TableSchema): Problem[] {
  const names = (rows[headerIndex] ?? []).map((name) => cleanCell(name)).filter(Boolean);
  if (names.length === 0) {
    const remedy = `Start it with a row of column names: ${formatList(schema.columns, 'conjunction')}.`;
    return [{ file, message: 'The sheet is empty.', remedy }];
  }

  const row = headerIndex + 1;
  const countOccurrences = (column: string): number =>
    names.filter((name) => normalizeColumnName(name) === normalizeColumnName(column)).length;
  const problems: Problem[] = schema.columns
    .filter((column) => countOccurrences(column) > 1)
    .map((column) => ({
      file,
      row,
      column,
      message: 'More than one column has this name.',
      remedy: 'Rename or delete the one that should not be used.',
    }));

  const missingColumns = schema.columns.filter(
    (column) => countOccurrences(column) === 0 && !schema.optionalColumns?.includes(column),
  );
  if (missingColumns.length > 0) {
    problems.push({
      file,
      row,
      message: `There is no column ${formatList(missingColumns, 'disjunction')}. The columns are ${formatList(names, 'conjunction')}.`,
      remedy: 'Correct the spelling, or add the column.',
    });
  }
  return problems;
}

function checkRowLengths({ file, rows, headerIndex, records, delimiter }: Table): Problem[] {
  const columnCount = rows[headerIndex].length;
  const hasExtraCells = ({ rowNumber }: TableRecord): boolean =>
    delimiter !== null && rows[rowNumber - 1].slice(columnCount).some((cell) => cleanCell(cell));
  return records.filter(hasExtraCells).map(({ rowNumber }) => ({
    file,
    row: rowNumber,
    message: `The row has more cells than the ${formatCount(columnCount, 'column')} of the sheet, so its texts may have slipped into the wrong columns.`,
    remedy: `Open the file in a text editor and put quotation marks directly around each text that contains ${JSON.stringify(delimiter)}.`,
  }));
}
