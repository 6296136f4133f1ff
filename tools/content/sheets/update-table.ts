import { readFileSync } from 'node:fs';

import { formatCsv, getExcelDelimiter, unescapeCell } from './csv';
import type { CellEdit } from './grid';
import type { Table } from './read-table';
import { updateWorkbook } from './write-workbook';

/** The index of the first row below everything in `table`. */
export function getEndRowIndex({ rows }: Table): number {
  return rows.findLastIndex((cells) => cells.some((cell) => cell.trim())) + 1;
}

/** Returns the contents of the file at `path`, from which `table` was read, with `edits` applied. */
export function applyEdits(path: string, table: Table, edits: CellEdit[]): Buffer | string {
  const { file, format } = table;
  if (format.type === 'workbook') {
    return updateWorkbook(file, readFileSync(path), format.worksheetName, edits);
  }

  const rows = table.rows.slice(0, getEndRowIndex(table)).map((cells) => cells.map(unescapeCell));
  for (const { rowIndex, columnIndex, text } of edits) {
    rows[rowIndex] ??= [];
    rows[rowIndex][columnIndex] = text;
  }
  const columnCount = rows[table.headerIndex].length;
  const paddedRows = rows.map((cells) =>
    Array.from({ length: Math.max(cells.length, columnCount) }, (_, index) => cells[index] ?? ''),
  );
  // Excel does not split a UTF-8 .csv at any other delimiter.
  const delimiter = [',', ';'].includes(format.delimiter) ? format.delimiter : getExcelDelimiter();
  return formatCsv(paddedRows, delimiter);
}
