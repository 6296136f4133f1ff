import iconv from 'iconv-lite';
import { chardet } from 'jschardet';
import Papa from 'papaparse';

import { ContentError } from '../problem';
import { assertGridSize, MAX_GRID_CELL_COUNT, SAVE_AS_REMEDY, type Grid } from './grid';
import { compareHeaderMatches, findHeader, HEADER_SEARCH_ROW_COUNT } from './header';

// With more candidates, such as Mac Roman, the detector misreads short Windows-1252 files.
const ENCODINGS = ['utf-8', 'utf-16', 'utf-16-le', 'windows-1252'];
const DELIMITERS = [',', ';', '\t', '|'];
const HEADER_SAMPLE_LENGTH = 500_000;
// Excel does not show this line as a row.
const DELIMITER_HINT_PATTERN = /^sep=.\n/i;
const EXPORT_REMEDY = 'Export the list from your collection database as CSV or as .xlsx.';

const OTHER_FORMATS = [
  {
    pattern: /^\s*<(!doctype html|html|table)/i,
    name: 'a web page (HTML)',
    remedy: SAVE_AS_REMEDY,
  },
  { pattern: /^\s*<[?!\w]/, name: 'an XML file', remedy: EXPORT_REMEDY },
  { pattern: /^[\s[]*\{\s*"/, name: 'a JSON file', remedy: EXPORT_REMEDY },
  { pattern: /^%PDF/, name: 'a PDF file', remedy: EXPORT_REMEDY },
  { pattern: /\0/, name: 'a workbook or another binary file', remedy: SAVE_AS_REMEDY },
];

export function parseCsv(file: string, bytes: Buffer, columns: readonly string[]): Grid {
  // The first letter outside ASCII may stand in the last row, so the detector reads every byte.
  const encoding =
    chardet.detect(bytes, { includeEncodings: ENCODINGS, maxBytes: bytes.length + 1 }).encoding ??
    'utf-8';
  const text = iconv
    .decode(bytes, encoding)
    .replace(/\r\n?/g, '\n')
    .replace(DELIMITER_HINT_PATTERN, '');
  const sample = text.slice(0, HEADER_SAMPLE_LENGTH);

  const otherFormat = OTHER_FORMATS.find(({ pattern }) => pattern.test(sample));
  if (otherFormat) {
    const message = `This is ${otherFormat.name}, not a CSV file.`;
    throw new ContentError([{ file, message, remedy: otherFormat.remedy }]);
  }

  const [{ delimiter }] = DELIMITERS.map((delimiter) => {
    const { data } = Papa.parse<string[]>(sample, { delimiter, preview: HEADER_SEARCH_ROW_COUNT });
    return { delimiter, ...findHeader(data, columns) };
  }).sort(compareHeaderMatches);

  const lineCount = countOccurrences(text, '\n');
  assertGridSize(file, lineCount, lineCount + countOccurrences(text, delimiter));
  const { data: rows, errors } = Papa.parse<string[]>(text, { delimiter });
  if (errors.length > 0) {
    const message = 'A cell opens with a quotation mark (") that does not close at its end.';
    const remedy = 'Open the file in a text editor and remove that mark, or export the file again.';
    throw new ContentError([{ file, row: (errors[0].row ?? 0) + 1, message, remedy }]);
  }
  return {
    format: { type: 'csv', delimiter, isUnicode: /^utf/i.test(encoding) },
    rows,
    hiddenRowIndexes: new Set(),
    uncalculatedCells: [],
    getNumberCell: () => undefined,
  };
}

/** Stops counting above the limit, so that an oversized file is refused quickly. */
function countOccurrences(text: string, character: string): number {
  let count = 0;
  let index = text.indexOf(character);
  while (index >= 0 && count <= MAX_GRID_CELL_COUNT) {
    count += 1;
    index = text.indexOf(character, index + 1);
  }
  return count;
}
