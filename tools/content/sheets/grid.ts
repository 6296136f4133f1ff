import { formatCount, LimitError } from '../problem';

// Together with the limits on file size, these bound the memory that a file can take.
const MAX_GRID_ROW_COUNT = 1_100_000;
export const MAX_GRID_CELL_COUNT = 10_000_000;

export const SAVE_AS_REMEDY =
  'Open it in your spreadsheet program and save it as "CSV UTF-8" (.csv) or as an Excel workbook (.xlsx) without a password.';

type GridFormat =
  | { type: 'csv'; delimiter: string; isUnicode: boolean }
  | { type: 'workbook'; worksheetName: string };

/** What a workbook stores behind the text that a cell shows. */
interface NumberCell {
  value: number;
  isDate: boolean;
}

/** Every cell of a file as the text that it shows, including empty rows and a title. */
export interface Grid {
  format: GridFormat;
  rows: string[][];
  hiddenRowIndexes: Set<number>;
  /** Formulas that a program wrote without calculating them. Their text in `rows` is empty. */
  uncalculatedCells: CellIndex[];
  getNumberCell: (rowIndex: number, columnIndex: number) => NumberCell | undefined;
}

export interface CellIndex {
  rowIndex: number;
  columnIndex: number;
}

export interface CellEdit extends CellIndex {
  text: string;
}

export function assertGridSize(file: string, rowCount: number, cellCount: number): void {
  if (rowCount > MAX_GRID_ROW_COUNT || cellCount > MAX_GRID_CELL_COUNT) {
    const message = `The file is too large. The limit is ${formatCount(MAX_GRID_ROW_COUNT, 'line')} and ${formatCount(MAX_GRID_CELL_COUNT, 'cell')}, including empty ones.`;
    const remedy = 'Copy only the rows and columns that you need into a new file.';
    throw new LimitError([{ file, message, remedy }]);
  }
}
