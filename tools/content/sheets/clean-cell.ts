import { decodeHTMLStrict } from 'entities';

// Only tags that format text: catalogues also use angle brackets as punctuation, "Torso <study>".
const LINE_BREAK_TAG_PATTERN = /<\/?(br|p|div)(\s+[\w:-]+\s*=[^<>]*)?\s*\/?>/gi;
const INLINE_TAG_PATTERN =
  /<\/?(a|b|i|u|em|strong|span|font|sub|sup|small|cite)(\s+[\w:-]+\s*=[^<>]*)?\s*\/?>/gi;
// Some exports write ="0012", which a spreadsheet program shows as 0012.
const TEXT_FORMULA_PATTERN = /^="([^"]*)"$/;
const ZERO_WIDTH_PATTERN = /[\u200B\uFEFF]/g;

/**
 * Returns the text that a cell is meant to show. Collection databases store HTML, and text pasted
 * from web pages and PDFs brings zero-width spaces and decomposed umlauts.
 */
export function cleanCell(cell = ''): string {
  return decodeHTMLStrict(cell)
    .replace(TEXT_FORMULA_PATTERN, '$1')
    .replace(LINE_BREAK_TAG_PATTERN, '\n')
    .replace(INLINE_TAG_PATTERN, '')
    .replace(ZERO_WIDTH_PATTERN, '')
    .normalize('NFC')
    .trim();
}
