import { readFile, stat } from 'node:fs/promises';
import { basename, extname } from 'node:path';

import { ContentError, LimitError } from '../problem';
import { SAVE_AS_REMEDY, type Grid } from './grid';
import { parseCsv } from './parse-csv';
import { parseWorkbook } from './parse-workbook';

/** The formats that people keep a sheet in and that the tool does not read, by extension. */
export const UNSUPPORTED_FORMAT_NAMES: Partial<Record<string, string>> = {
  '.ods': 'a LibreOffice spreadsheet (.ods)',
  '.fods': 'a LibreOffice spreadsheet (.fods)',
  '.xls': 'an Excel 97–2003 workbook (.xls)',
  '.xlsb': 'an Excel binary workbook (.xlsb)',
  '.xlsm': 'an Excel workbook with macros (.xlsm)',
  '.numbers': 'an Apple Numbers spreadsheet (.numbers)',
};

/** `columns` selects the delimiter or worksheet: the one under which they form a header. */
export async function readGrid(
  path: string,
  columns: readonly string[],
  maxMegabytes: number,
): Promise<Grid> {
  const file = basename(path);
  const extension = extname(file).toLowerCase();
  const formatName = UNSUPPORTED_FORMAT_NAMES[extension];
  if (formatName) {
    const message = `This is ${formatName}, which the tool cannot read.`;
    throw new ContentError([{ file, message, remedy: SAVE_AS_REMEDY }]);
  }
  const megabytes = (await stat(path)).size / 1e6;
  if (megabytes > maxMegabytes) {
    const message = `The file has ${Math.ceil(megabytes)} MB. The limit is ${maxMegabytes} MB.`;
    const remedy = 'Remove pictures, and the rows and columns that you do not need.';
    throw new LimitError([{ file, message, remedy }]);
  }
  const bytes = await readFile(path);
  return extension === '.xlsx'
    ? parseWorkbook(file, bytes, columns)
    : parseCsv(file, bytes, columns);
}
