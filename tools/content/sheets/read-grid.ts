import { readFile, stat } from 'node:fs/promises';
import { basename, extname } from 'node:path';

import chardet from 'chardet';
import iconv from 'iconv-lite';
import Papa from 'papaparse';
import readXlsxFile from 'read-excel-file/node';

import { ContentError, formatList, LimitError } from '../problem';
import { compareHeaderMatches, findHeader, HEADER_SEARCH_ROW_COUNT } from './header';

const MAX_SHEET_MEGABYTES = 20;
const ENCODING_SAMPLE_BYTE_COUNT = 1e6;
const DELIMITERS = [',', ';', '\t', '|'];
// Excel does not show this line as a row.
const DELIMITER_HINT_PATTERN = /^sep=.\n/i;
const SAVE_AS_REMEDY =
  'Open it in your spreadsheet program and save it as "CSV UTF-8" (.csv) or as an Excel workbook (.xlsx) without a password.';

/** Every cell of a file as text, including empty rows and whatever stands above the header. */
export interface Grid {
  rows: string[][];
  /** Null for a workbook. */
  delimiter: string | null;
  /** Whether a workbook stores the cell as a date. Its text is then the ISO date. */
  isDateCell: (rowIndex: number, columnIndex: number) => boolean;
}

/** `columns` selects the delimiter or worksheet: the one under which they form a header. */
export async function readGrid(path: string, columns: readonly string[]): Promise<Grid> {
  const file = basename(path);
  const megabytes = (await stat(path)).size / 1e6;
  if (megabytes > MAX_SHEET_MEGABYTES) {
    const message = `The file has ${Math.ceil(megabytes)} MB. The limit for a sheet is ${MAX_SHEET_MEGABYTES} MB.`;
    const remedy = 'Keep only the works on display, and remove pictures and unused columns.';
    throw new LimitError([{ file, message, remedy }]);
  }
  const bytes = await readFile(path);
  return extname(file).toLowerCase() === '.xlsx'
    ? parseWorkbook(file, bytes, columns)
    : parseCsv(file, bytes, columns);
}

function parseCsv(file: string, bytes: Buffer, columns: readonly string[]): Grid {
  const text = iconv
    .decode(bytes, chardet.detect(bytes.subarray(0, ENCODING_SAMPLE_BYTE_COUNT)) ?? 'utf-8')
    .replace(/\r\n?/g, '\n')
    .replace(DELIMITER_HINT_PATTERN, '');
  if (text.includes('\0')) {
    throw new ContentError([{ file, message: 'This is not a CSV file.', remedy: SAVE_AS_REMEDY }]);
  }

  const [{ delimiter }] = DELIMITERS.map((delimiter) => {
    const { data } = Papa.parse<string[]>(text, { delimiter, preview: HEADER_SEARCH_ROW_COUNT });
    return { delimiter, ...findHeader(data, columns) };
  }).sort(compareHeaderMatches);

  const { data: rows, errors } = Papa.parse<string[]>(text, { delimiter });
  if (errors.length > 0) {
    const message = 'A cell opens with a quotation mark (") that does not close at its end.';
    const remedy = 'Open the file in a text editor and remove that mark, or export the file again.';
    throw new ContentError([{ file, row: (errors[0].row ?? 0) + 1, message, remedy }]);
  }
  return { rows, delimiter, isDateCell: () => false };
}

async function parseWorkbook(
  file: string,
  bytes: Buffer,
  columns: readonly string[],
): Promise<Grid> {
  const workbook = await readXlsxFile(bytes).catch(() => {
    const message = 'The file cannot be read as an Excel workbook.';
    throw new ContentError([{ file, message, remedy: SAVE_AS_REMEDY }]);
  });
  const worksheets = workbook
    .map(({ sheet: name, data }) => {
      const rows = data.map((cells) => cells.map(formatWorkbookCell));
      return { name, data, rows, ...findHeader(rows, columns) };
    })
    .sort(compareHeaderMatches);

  const matchingNames = worksheets
    .filter(({ matchCount }) => matchCount > 0 && matchCount === worksheets[0].matchCount)
    .map(({ name }) => name);
  if (matchingNames.length > 1) {
    const message = `The tabs ${formatList(matchingNames, 'conjunction')} have the same columns, so it is unclear which one counts.`;
    const remedy = 'Put all rows on one tab, and move the other tabs to another file.';
    throw new ContentError([{ file, message, remedy }]);
  }
  const [{ rows, data }] = worksheets;
  return {
    rows,
    delimiter: null,
    isDateCell: (rowIndex, columnIndex) => data[rowIndex][columnIndex] instanceof Date,
  };
}

function formatWorkbookCell(value: unknown): string {
  return value instanceof Date ? value.toISOString().slice(0, 10) : String(value ?? '');
}
