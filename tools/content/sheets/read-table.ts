import { basename } from 'node:path';

import { assertNoProblems, formatCount, formatList, LimitError, type Problem } from '../problem';
import { cleanCell } from './clean-cell';
import type { Grid } from './grid';
import { findHeader, normalizeColumnName } from './header';
import { readGrid } from './read-grid';

export const MAX_ROW_COUNT = 1000;

const SHEET_LIMITS = { maxMegabytes: 20, maxRowCount: MAX_ROW_COUNT };
// A number format may round what a cell shows, and a marker's width must be exact.
const LENGTH_COLUMN_PATTERN = /_cm$/;

export interface TableSchema {
  columns: readonly string[];
  optionalColumns?: readonly string[];
}

export interface TableRecord {
  /** The number that a spreadsheet program shows. */
  rowNumber: number;
  /** Cleaned text by schema column; empty where the file lacks an optional column. */
  cells: Record<string, string>;
  /** The columns whose cell a workbook stores as a date. */
  dateCellColumns: string[];
}

export interface Table extends Pick<Grid, 'format' | 'rows' | 'hiddenRowIndexes'> {
  file: string;
  headerIndex: number;
  /** Includes hidden rows: an editor who filters a sheet to find a row has deleted none. */
  records: TableRecord[];
}

export function findColumnIndex(header: string[], column: string): number {
  return header.map(normalizeColumnName).indexOf(normalizeColumnName(column));
}

/** Rejects with a ContentError when the file's structure leaves the meaning of a cell open. */
export async function readTable(
  path: string,
  schema: TableSchema,
  { maxMegabytes, maxRowCount } = SHEET_LIMITS,
): Promise<Table> {
  const file = basename(path);
  const grid = await readGrid(path, schema.columns, maxMegabytes);
  const headerIndex = findHeader(grid.rows, schema.columns).rowIndex;
  const header = grid.rows[headerIndex] ?? [];
  assertNoProblems(checkHeader(file, header, headerIndex + 1, schema));

  const rowIndexes = [...grid.rows.keys()].filter(
    (rowIndex) => rowIndex > headerIndex && isRecordRow(grid.rows[rowIndex], header),
  );
  if (rowIndexes.length > maxRowCount) {
    const message = `The sheet has ${formatCount(rowIndexes.length, 'row')}. The limit is ${formatCount(maxRowCount, 'row')}.`;
    const remedy = 'Keep only the rows for the works on display.';
    throw new LimitError([{ file, message, remedy }]);
  }

  const columnIndexes = new Map(
    schema.columns.map((column) => [column, findColumnIndex(header, column)]),
  );
  assertNoProblems(checkFormulas(file, grid, headerIndex, columnIndexes));
  const records = rowIndexes.map((rowIndex) => createRecord(grid, rowIndex, columnIndexes));
  const table = { ...grid, file, headerIndex, records };
  assertNoProblems(checkRowLengths(table));
  return table;
}

/** False for an empty row and for the header, which some exports repeat on each page. */
function isRecordRow(cells: string[], header: string[]): boolean {
  return (
    cells.some((cell) => cleanCell(cell)) &&
    header.some((name, index) => cleanCell(name) !== cleanCell(cells[index]))
  );
}

function createRecord(
  { rows, getNumberCell }: Grid,
  rowIndex: number,
  columnIndexes: Map<string, number>,
): TableRecord {
  const record: TableRecord = { rowNumber: rowIndex + 1, cells: {}, dateCellColumns: [] };
  for (const [column, columnIndex] of columnIndexes) {
    const numberCell = columnIndex >= 0 ? getNumberCell(rowIndex, columnIndex) : undefined;
    record.cells[column] =
      numberCell && LENGTH_COLUMN_PATTERN.test(column)
        ? String(numberCell.value)
        : cleanCell(rows[rowIndex][columnIndex]);
    if (numberCell?.isDate) {
      record.dateCellColumns.push(column);
    }
  }
  return record;
}

function checkHeader(file: string, header: string[], row: number, schema: TableSchema): Problem[] {
  const names = header.map((name) => cleanCell(name)).filter(Boolean);
  if (names.length === 0) {
    const remedy = `Start it with a row of column names: ${formatList(schema.columns, 'conjunction')}.`;
    return [{ file, message: 'The sheet is empty.', remedy }];
  }

  const countColumns = (column: string): number =>
    names.filter((name) => normalizeColumnName(name) === normalizeColumnName(column)).length;
  const problems: Problem[] = schema.columns
    .filter((column) => countColumns(column) > 1)
    .map((column) => ({
      file,
      row,
      column,
      message: 'More than one column has this name.',
      remedy: 'Rename or delete the one that should not be used.',
    }));

  const missingColumns = schema.columns.filter(
    (column) => countColumns(column) === 0 && !schema.optionalColumns?.includes(column),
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

function checkFormulas(
  file: string,
  { uncalculatedCells }: Grid,
  headerIndex: number,
  columnIndexes: Map<string, number>,
): Problem[] {
  return [...columnIndexes].flatMap(([column, index]) =>
    uncalculatedCells
      .filter(({ rowIndex, columnIndex }) => rowIndex > headerIndex && columnIndex === index)
      .map(({ rowIndex }) => ({
        file,
        row: rowIndex + 1,
        column,
        message: 'The cell holds a formula whose result is not saved in the file.',
        remedy: 'Open the file in your spreadsheet program, allow editing, and save it.',
      })),
  );
}

function checkRowLengths({ file, rows, headerIndex, records, format }: Table): Problem[] {
  if (format.type === 'workbook') {
    return [];
  }
  const columnCount = rows[headerIndex].length;
  const hasExtraCells = ({ rowNumber }: TableRecord): boolean =>
    rows[rowNumber - 1].slice(columnCount).some((cell) => cleanCell(cell));
  return records.filter(hasExtraCells).map(({ rowNumber }) => ({
    file,
    row: rowNumber,
    message: `The row has more cells than the ${formatCount(columnCount, 'column')} of the sheet, so its texts may have slipped into the wrong columns.`,
    remedy: `Open the file in a text editor and put quotation marks directly around each text that contains ${JSON.stringify(format.delimiter)}.`,
  }));
}
