import type { Problem } from '../problem';
import type { Table } from './read-table';

const SPREADSHEET_ERROR_PATTERN =
  /^(#(NAME\?|N\/A|NV|(REF|BEZUG|VALUE|WERT|NUM|ZAHL|DIV\/0|NULL|SPILL|ÜBERLAUF|CALC|KALK)!|##+)|(Err|Fehler):5\d\d)$/;
const CONTROL_CHARACTER_PATTERN = /(?!\s)\p{Cc}/gu;
// What cleanCell leaves: </title>, <img src=…>, <hr/>, a comment, an entity encoded twice, and RTF.
const MARKUP_PATTERN =
  /<\/[\w:]+>|<[\w:]+(\s+[\w:-]+\s*=[^<>]*|\s*\/)>|<!--|&(#\w+|\w+uml|szlig|amp|nbsp|quot);|^\{\\rtf/;
// The replacement character, and UTF-8 that was once read as Windows-1252: "KÃ¶nig", "ÄŒapek".
const MOJIBAKE_PATTERN = /\uFFFD|[ÃÂ][\u00A0-\u00BF–]|[ÃÄÅ][¡-©±-ºŒœŸŠšŽžƒˆ†‡‰™„‚¼-¿]|â€/u;
// What the umlauts, ß and quotation marks of a Mac or DOS file become when it is read as
// Windows-1252: letters that German and English lack, or a symbol inside a word.
const LEGACY_ENCODING_PATTERN =
  /[ŠšŽžŸƒˆ˜†‡‰ÐÒÔÕ]|\p{L}[„‚§]|\p{L}”\p{L}|(?<![\p{L}\d])[€™…]\p{Ll}|[aeiou]á(?![cnlr])/u;

// Excel stores a date as a count of days, which shows when the cell loses its date format.
const DATE_SERIAL_PATTERN = /^\d{5}$/;
// Excel shortens 201900120003 to 2.019E+11, and reads 12E3 as 1.20E+04.
const EXPONENT_PATTERN = /^\d([.,]\d+)?E\+(0[3-9]|[1-9]\d)$/;
const RETYPE_REMEDY = 'Format the column as text and type it again.';

type Corruption = Pick<Problem, 'message' | 'remedy'>;

/**
 * Finds text that a spreadsheet program or a wrong encoding has already changed. Only the cells in
 * `dateColumns` are meant to hold dates.
 */
export function findCorruptCells(
  { file, format, records }: Pick<Table, 'file' | 'format' | 'records'>,
  dateColumns: string[],
): Problem[] {
  const isUnicode = format.type === 'workbook' || format.isUnicode;
  return records.flatMap(({ rowNumber, cells, dateCellColumns }) =>
    Object.entries(cells).flatMap(([column, text]) => {
      const corruption =
        describeCorruptText(text, isUnicode) ??
        describeCorruptDate(text, dateCellColumns.includes(column), dateColumns.includes(column));
      return corruption ? { file, row: rowNumber, column, ...corruption } : [];
    }),
  );
}

function describeCorruptText(text: string, isUnicode: boolean): Corruption | undefined {
  if (SPREADSHEET_ERROR_PATTERN.test(text)) {
    const remedy = `Type the text again. If it starts with =, + or -, type an apostrophe (') first.`;
    return { message: `The cell holds the spreadsheet error ${text}.`, remedy };
  }
  if (EXPONENT_PATTERN.test(text)) {
    const message = `The spreadsheet program has turned this into the rounded number ${text}.`;
    return { message, remedy: RETYPE_REMEDY };
  }
  if (!isUnicode && LEGACY_ENCODING_PATTERN.test(text)) {
    const message = `The file is not saved as UTF-8, and "${text}" looks as if it used the letters of an older Mac or of DOS.`;
    const remedy =
      'Open it in the program that wrote it, and save it as "CSV UTF-8" (.csv) or as .xlsx.';
    return { message, remedy };
  }
  const visibleText = text.replace(CONTROL_CHARACTER_PATTERN, formatCodePoint);
  if (visibleText !== text) {
    const message = `The cell holds an invisible character, shown here in brackets: "${visibleText}".`;
    return { message, remedy: 'Type the text again. It was probably a quotation mark or a dash.' };
  }
  if (MARKUP_PATTERN.test(text)) {
    const message = `The cell holds markup, which visitors would see as it is: "${text}".`;
    return { message, remedy: 'Delete it, and keep only the words.' };
  }
  if (MOJIBAKE_PATTERN.test(text)) {
    const remedy =
      'Open the sheet, correct the letter if it looks wrong there too, and save it as "CSV UTF-8" or .xlsx.';
    return { message: `A letter is garbled in "${text}".`, remedy };
  }
  return undefined;
}

function formatCodePoint(character: string): string {
  return `[U+${character.charCodeAt(0).toString(16).toUpperCase().padStart(4, '0')}]`;
}

function describeCorruptDate(
  text: string,
  isDateCell: boolean,
  isDateColumn: boolean,
): Corruption | undefined {
  // Excel completes "1944-5" and "May 1950" to the first of the month.
  if (isDateCell && (!isDateColumn || text.endsWith('-01'))) {
    return {
      message: `The spreadsheet program has turned this into the date ${text}.`,
      remedy: RETYPE_REMEDY,
    };
  }
  if (isDateColumn && DATE_SERIAL_PATTERN.test(text)) {
    const message = `"${text}" looks like a date that the spreadsheet program turned into a number.`;
    return { message, remedy: RETYPE_REMEDY };
  }
  return undefined;
}
