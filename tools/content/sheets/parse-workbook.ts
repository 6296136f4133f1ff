import type { Workbook } from '@borgar/xlsx-convert';
import { strFromU8, type Unzipped } from 'fflate';
import { format as formatNumber, isDateFormat } from 'numfmt';
import { getCellAddress } from 'write-excel-file/utility';

import { ContentError, formatList } from '../problem';
import { assertGridSize, SAVE_AS_REMEDY, type Grid } from './grid';
import { compareHeaderMatches, findHeader } from './header';
import { getWorksheetPath, parseCellAddress, unzipWorkbook } from './workbook-archive';

type Worksheet = Workbook['sheets'][number];
type Cell = Worksheet['cells'][string];

// Excel applies these by itself, and shows them differently in each region. They read as ISO dates.
const AUTOMATIC_DATE_FORMATS = ['m/d/yy', 'mm-dd-yy', 'm/d/yy h:mm', 'd-mmm-yy', 'd-mmm', 'mmm-yy'];
const ISO_DATE_FORMAT = 'yyyy-mm-dd';
// Workbooks from older Macs count days from 1904 instead of 1900.
const EPOCH_1904_DAY_OFFSET = 1462;
// xlsx-convert misses hidden="true", which LibreOffice writes for Excel's hidden="1".
const HIDDEN_ROW_PATTERN = /<(?:\w+:)?row(?=[^>]*\shidden="(?:1|true)")[^>]*\sr="(\d+)"/g;

export async function parseWorkbook(
  file: string,
  bytes: Buffer,
  columns: readonly string[],
): Promise<Grid> {
  const { parts, workbook } = await openWorkbook(file, bytes);
  const candidates = workbook.sheets
    .filter(({ hidden }) => !hidden)
    .map((worksheet) => {
      const rows = getRows(file, worksheet, workbook);
      return { worksheet, rows, ...findHeader(rows, columns) };
    })
    .sort(compareHeaderMatches);

  const matchingNames = candidates
    .filter(({ matchCount }) => matchCount > 0 && matchCount === candidates[0].matchCount)
    .map(({ worksheet }) => worksheet.name);
  if (matchingNames.length > 1) {
    const message = `The tabs ${formatList(matchingNames, 'conjunction')} have the same columns, so it is unclear which one counts.`;
    const remedy = 'Put all rows on one tab, and move the other tabs to another file.';
    throw new ContentError([{ file, message, remedy }]);
  }

  const [{ worksheet, rows, rowIndex: headerIndex }] = candidates;
  fillMergedCells(rows, worksheet.merges ?? [], headerIndex);
  const xml = strFromU8(parts[getWorksheetPath(parts, worksheet.name)]);
  return {
    format: { type: 'workbook', worksheetName: worksheet.name },
    rows,
    hiddenRowIndexes: new Set(
      Array.from(xml.matchAll(HIDDEN_ROW_PATTERN), ([, rowNumber]) => Number(rowNumber) - 1),
    ),
    uncalculatedCells: Object.entries(worksheet.cells)
      .filter(([, { f: formula, v: value }]) => formula !== undefined && value === undefined)
      .map(([address]) => parseCellAddress(address)),
    getNumberCell: (rowIndex, columnIndex) => {
      const cell: Cell | undefined = worksheet.cells[getCellAddress(rowIndex, columnIndex)];
      return typeof cell?.v === 'number'
        ? { value: cell.v, isDate: isDateFormat(getNumberFormat(cell, workbook)) }
        : undefined;
    },
  };
}

async function openWorkbook(
  file: string,
  bytes: Buffer,
): Promise<{ parts: Unzipped; workbook: Workbook }> {
  // The package's CommonJS entry fails to load in Node, so it needs a dynamic import.
  const { convertBinary } = await import('@borgar/xlsx-convert');
  try {
    const parts = unzipWorkbook(file, bytes);
    return { parts, workbook: await convertBinary(bytes, file, { skipStyledEmptyCells: true }) };
  } catch (error) {
    if (error instanceof ContentError) {
      throw error;
    }
    const message = 'The file cannot be read as an Excel workbook.';
    throw new ContentError([{ file, message, remedy: SAVE_AS_REMEDY }], { cause: error });
  }
}

function getRows(file: string, worksheet: Worksheet, workbook: Workbook): string[][] {
  const cells = Object.entries(worksheet.cells)
    .map(([address, cell]) => ({ ...parseCellAddress(address), text: formatCell(cell, workbook) }))
    .filter(({ text }) => text);
  const rowCount = cells.reduce((count, { rowIndex }) => Math.max(count, rowIndex + 1), 0);
  const columnCount = cells.reduce((count, { columnIndex }) => Math.max(count, columnIndex + 1), 0);
  assertGridSize(file, rowCount, rowCount * columnCount);

  const rows = Array.from({ length: rowCount }, () => Array<string>(columnCount).fill(''));
  for (const { rowIndex, columnIndex, text } of cells) {
    rows[rowIndex][columnIndex] = text;
  }
  return rows;
}

/** A cell that is merged over several records, such as their room, is stored only in the first. */
function fillMergedCells(rows: string[][], ranges: string[], headerIndex: number): void {
  for (const range of ranges) {
    const [start, end = start] = range.split(':').map(parseCellAddress);
    const text = rows[start.rowIndex]?.[start.columnIndex];
    if (text && start.rowIndex > headerIndex) {
      rows
        .slice(start.rowIndex, end.rowIndex + 1)
        .filter((cells) => cells.some(Boolean))
        .forEach((cells) => (cells[start.columnIndex] = text));
    }
  }
}

function getNumberFormat(cell: Cell, { styles }: Workbook): string {
  const numberFormat = styles?.[cell.s ?? 0]?.numberFormat ?? 'General';
  return AUTOMATIC_DATE_FORMATS.includes(numberFormat) ? ISO_DATE_FORMAT : numberFormat;
}

function formatCell(cell: Cell, workbook: Workbook): string {
  const numberFormat = getNumberFormat(cell, workbook);
  if (typeof cell.v === 'string' && numberFormat.includes('@')) {
    return formatNumber(numberFormat, cell.v, { throws: false });
  }
  // "General" would round a long inventory number to eleven digits.
  if (typeof cell.v !== 'number' || /^(general|@)$/i.test(numberFormat)) {
    return String(cell.v ?? '');
  }
  const isEpoch1904 = workbook.calculationProperties?.epoch === 1904;
  const dayOffset = isEpoch1904 && isDateFormat(numberFormat) ? EPOCH_1904_DAY_OFFSET : 0;
  return formatNumber(numberFormat, cell.v + dayOffset, { throws: false });
}
