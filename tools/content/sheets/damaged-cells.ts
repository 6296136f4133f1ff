import type { Problem } from '../problem';
import type { Table } from './read-table';

const SPREADSHEET_ERROR_PATTERN = /^#(NAME\?|N\/A|NV|(REF|BEZUG|VALUE|WERT|DIV\/0)!)$/;
// The replacement character, control characters, and UTF-8 that was read as Windows-1252 ("KÃ¶nig").
const GARBLED_LETTER_PATTERN = /\uFFFD|(?!\s)\p{Cc}|[ÃÂ][\u00A0-\u00BFŸœ„]|â€/u;

// Excel stores a date as a count of days, which shows when the cell loses its date format.
const DATE_SERIAL_PATTERN = /^\d{5}$/;
const RETYPE_REMEDY = 'Format the column as text and type it again.';

type Damage = Pick<Problem, 'message' | 'remedy'>;

/**
 * Finds text that a spreadsheet program or a wrong encoding has already changed. Only the cells in
 * `dateColumns` are meant to hold dates.
 */
export function findDamagedCells({ file, records }: Table, dateColumns: string[]): Problem[] {
  return records.flatMap(({ rowNumber, cells, dateCellColumns }) =>
    Object.entries(cells).flatMap(([column, text]) => {
      const damage =
        describeTextDamage(text) ??
        describeDateDamage(text, dateCellColumns.includes(column), dateColumns.includes(column));
      return damage ? { file, row: rowNumber, column, ...damage } : [];
    }),
  );
}

function describeTextDamage(text: string): Damage | undefined {
  if (SPREADSHEET_ERROR_PATTERN.test(text)) {
    const remedy = `Type the text again. If it starts with =, + or -, type an apostrophe (') first.`;
    return { message: `The cell holds the spreadsheet error ${text}.`, remedy };
  }
  if (GARBLED_LETTER_PATTERN.test(text)) {
    const remedy =
      'Open the sheet, correct the letter if it looks wrong there too, and save it as "CSV UTF-8" or .xlsx.';
    return { message: `A letter is garbled in "${text}".`, remedy };
  }
  return undefined;
}

function describeDateDamage(
  text: string,
  isDateCell: boolean,
  isDateColumn: boolean,
): Damage | undefined {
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
