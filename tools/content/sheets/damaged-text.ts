import type { Problem, ProblemLocation } from '../problem';

const SPREADSHEET_ERROR_PATTERN = /^#(NAME\?|N\/A|NV|(REF|BEZUG|VALUE|WERT|DIV\/0)!)$/;
// The replacement character, control characters, and UTF-8 that was read as Windows-1252 ("KÃ¶nig").
const GARBLED_LETTER_PATTERN = /\uFFFD|(?!\s)\p{Cc}|[ÃÂ][\u00A0-\u00BFŸœ„]|â€/u;

/** Finds text that a spreadsheet program or a wrong encoding has already destroyed. */
export function findDamagedText(text: string, location: ProblemLocation): Problem[] {
  if (SPREADSHEET_ERROR_PATTERN.test(text)) {
    const remedy = `Type the text again. If it starts with =, + or -, type an apostrophe (') first.`;
    return [{ ...location, message: `The cell holds the spreadsheet error ${text}.`, remedy }];
  }
  if (GARBLED_LETTER_PATTERN.test(text)) {
    const remedy = 'Open the sheet, correct the letter if it looks wrong there too, and save it as "CSV UTF-8" or .xlsx.';
    return [{ ...location, message: `A letter is garbled in "${text}".`, remedy }];
  }
  return [];
}

/** Excel stores a date as a count of days, which shows when the cell loses its date format. */
export function findDateSerial(date: string, location: ProblemLocation): Problem[] {
  const message = `"${date}" looks like a date that the spreadsheet program turned into a number.`;
  const remedy = 'Format the column as text and type the date again.';
  return /^\d{5}$/.test(date) ? [{ ...location, message, remedy }] : [];
}
