import fc from 'fast-check';
import Papa from 'papaparse';

import { formatCsv, getExcelDelimiter, unescapeCell } from './csv';

const textArbitrary = fc.string({ unit: fc.constantFrom(...`=+-@'",;\t\n 01.a`) });

function getWrittenCell(text: string) {
  return Papa.parse<string[]>(formatCsv([[text]], ','), { delimiter: ',', newline: '\r\n' })
    .data[0][0];
}

test('writes no cell that starts a formula', () => {
  fc.assert(
    fc.property(textArbitrary, (text) => {
      expect(getWrittenCell(text)).not.toMatch(/^\s*[=+\-@]/);
    }),
  );
});

test('restores every trimmed text', () => {
  fc.assert(
    fc.property(textArbitrary, (text) => {
      expect(unescapeCell(getWrittenCell(text.trim()).trim())).toBe(text.trim());
    }),
  );
});

test.each([
  '69.140',
  '94.121',
  '1,5',
  '007',
  '12E3',
  '1944-5',
  '(1950)',
  'Mai 50',
  '5 %',
  '1:2',
  '123456789012',
  'True',
])('appends a tab to %s, which a spreadsheet program may convert', (text) => {
  expect(getWrittenCell(text)).toBe(`${text}\t`);
});

test.each(['1950', 'Owl', 'fact_1_de', "'Owl'"])('writes %s as is', (text) => {
  expect(getWrittenCell(text)).toBe(text);
});

test.each([
  ['de-DE', ';'],
  ['en-GB', ','],
])('uses the delimiter that Excel expects in %s', (locale, expectedDelimiter) => {
  expect(getExcelDelimiter(locale)).toBe(expectedDelimiter);
});
