import { decodeHTMLStrict } from 'entities';

// Only tags that format text: catalogues also use angle brackets as punctuation, "Torso <study>".
const LINE_BREAK_TAG_PATTERN = /<br\s*\/?>|<\/?(p|div)(\s+\w+=[^<>]*)?>/gi;
const INLINE_TAG_PATTERN =
  /<\/?(a|b|i|u|em|strong|span|font|sub|sup|small|cite)(\s+\w+=[^<>]*)?>/gi;
const ZERO_WIDTH_PATTERN = /[\u200B\uFEFF]/g;

/**
 * Returns the text that a cell is meant to show. Collection databases store HTML, and text pasted
 * from web pages and PDFs brings zero-width spaces and decomposed umlauts.
 */
export function cleanCell(cell = ''): string {
  return decodeHTMLStrict(cell)
    .replace(LINE_BREAK_TAG_PATTERN, '\n')
    .replace(INLINE_TAG_PATTERN, '')
    .replace(ZERO_WIDTH_PATTERN, '')
    .normalize('NFC')
    .trim();
}
