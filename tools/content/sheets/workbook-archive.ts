import { posix } from 'node:path';

import { DOMParser, type Document, type Element } from '@xmldom/xmldom';
import { strFromU8, unzipSync, type Unzipped } from 'fflate';

import { LimitError } from '../problem';
import type { CellIndex } from './grid';

// An .xlsx file is a zip archive of XML parts. Parsing takes about 70 times their size in memory.
const MAX_XML_MEGABYTES = 15;
const MEDIA_PATH_PREFIX = 'xl/media/';
const COLUMN_LETTER_COUNT = 26;

/** Stops at the limit by the sizes that the archive states, before it unpacks that part. */
export function unzipWorkbook(file: string, bytes: Buffer): Unzipped {
  let byteCount = 0;
  return unzipSync(bytes, {
    filter: ({ name, size, originalSize }) => {
      // Pictures are stored nearly as they are, and the limit on the file's size covers them.
      byteCount += name.startsWith(MEDIA_PATH_PREFIX) ? originalSize - size : originalSize;
      if (byteCount > MAX_XML_MEGABYTES * 1e6) {
        const message = `The workbook is too large. The limit is ${MAX_XML_MEGABYTES} MB unpacked, or about 250,000 cells.`;
        const remedy = 'Save the tab with the list as "CSV UTF-8" (.csv), which may be larger.';
        throw new LimitError([{ file, message, remedy }]);
      }
      return true;
    },
  });
}

export function parseXmlPart(parts: Unzipped, path: string): Document {
  return new DOMParser().parseFromString(strFromU8(parts[path]), 'text/xml');
}

/** Ignores namespace prefixes, which some programs write and others do not. */
export function findElements(parent: Document | Element, localName: string): Element[] {
  return Array.from(parent.getElementsByTagNameNS('*', localName));
}

export function getWorksheetPath(parts: Unzipped, worksheetName: string): string {
  const relationshipId = findElements(parseXmlPart(parts, 'xl/workbook.xml'), 'sheet')
    .filter((sheet) => sheet.getAttribute('name') === worksheetName)
    .flatMap((sheet) => Array.from(sheet.attributes))
    .find(({ localName }) => localName === 'id')?.value;
  const target = findElements(parseXmlPart(parts, 'xl/_rels/workbook.xml.rels'), 'Relationship')
    .find((relationship) => relationship.getAttribute('Id') === relationshipId)
    ?.getAttribute('Target');
  if (!target) {
    throw new Error(`worksheetName "${worksheetName}" has no part in the workbook`);
  }
  return posix.resolve('/xl', target).slice(1);
}

/** "C7" is row index 6 and column index 2. */
export function parseCellAddress(address: string): CellIndex {
  const letters = address.replace(/\d/g, '');
  const columnNumber = [...letters].reduce(
    (sum, letter) => sum * COLUMN_LETTER_COUNT + letter.charCodeAt(0) - 'A'.charCodeAt(0) + 1,
    0,
  );
  return { rowIndex: Number(address.slice(letters.length)) - 1, columnIndex: columnNumber - 1 };
}
