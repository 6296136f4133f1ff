import Papa from 'papaparse';

// Leading apostrophes belong to the pattern, so that unescaping restores every text exactly.
const FORMULA_PATTERN = /^['\s]*[=+\-@]/;

const MONTH_NUMBER = '(0?[1-9]|1[0-2])';
const MONTH_NAME = '(jan|feb|m[aä]r|apr|ma[iy]|ju[nl]|aug|sep|o[ck]t|nov|de[cz])[a-z]*';

// Texts that an English or German Excel reads as a number or date, and then saves differently.
const CONVERTIBLE_PATTERNS = [
  /^0\d+([.,]\d+)?$/, // 007
  /^\d+[.,](\d*0)?$/, // 69.140
  /^\d{12,}$|^[\d.,]+e[+-]?\d+$/i, // 12E3
  /^\(\d+\)$/, // (1950), an accountant's negative number
  new RegExp(`^(${MONTH_NUMBER}[./-]\\d{1,4}|\\d{1,4}[./-]${MONTH_NUMBER})([./-]\\d{1,4})?$`), // 1944-5
  new RegExp(`^(\\d+[. -]+)?${MONTH_NAME}[\\d,. -]*\\d$`, 'i'), // May 1950
];

/** An apostrophe disarms a formula. A trailing tab, which reading trims, keeps a number as text. */
function escapeCell(text: string): string {
  if (FORMULA_PATTERN.test(text)) {
    return `'${text}`;
  }
  return CONVERTIBLE_PATTERNS.some((pattern) => pattern.test(text)) ? `${text}\t` : text;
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
