import Papa from 'papaparse';

// Leading apostrophes belong to the pattern, so that unescaping restores every text exactly.
const FORMULA_PATTERN = /^['\s]*[=+\-@]/;

// Whether a spreadsheet program converts a text depends on the program and its region: "94.121",
// "3-12", "Mai 50", "5 %". So every text with a digit or a truth value counts as convertible,
// except a name with an underscore and a whole number that any program saves unchanged.
const CONVERTIBLE_PATTERN = /\d|^(true|false|wahr|falsch)$/i;
const STABLE_PATTERN = /_|^[1-9]\d{0,8}$/;

/** An apostrophe keeps a formula as text. A trailing tab, which reading trims, keeps a number as text. */
function escapeCell(text: string): string {
  if (FORMULA_PATTERN.test(text)) {
    return `'${text}`;
  }
  const isConvertible = CONVERTIBLE_PATTERN.test(text) && !STABLE_PATTERN.test(text);
  return isConvertible && !text.endsWith('\t') ? `${text}\t` : text;
}

export function unescapeCell(cell: string): string {
  return cell.startsWith("'") && FORMULA_PATTERN.test(cell) ? cell.slice(1) : cell;
}

/** Excel splits a .csv at semicolons in regions that write a decimal comma. */
export function getExcelDelimiter(locale?: string): string {
  return (1.5).toLocaleString(locale).includes(',') ? ';' : ',';
}

/** The byte order mark makes Excel read UTF-8. */
export function formatCsv(rows: string[][], delimiter: string): string {
  const text = Papa.unparse(
    rows.map((cells) => cells.map(escapeCell)),
    { delimiter, quotes: (cell: string) => /[,;\t]/.test(cell) },
  );
  return `${Papa.BYTE_ORDER_MARK}${text}\r\n`;
}
