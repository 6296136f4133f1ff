import { XMLSerializer, type Document, type Element } from '@xmldom/xmldom';
import { strToU8, zipSync } from 'fflate';
import writeExcelFile, { type CellObject } from 'write-excel-file/universal';
import { escapeXString, getCellAddress } from 'write-excel-file/utility';

import { ContentError } from '../problem';
import type { CellEdit } from './grid';
import {
  findElements,
  getWorksheetPath,
  parseCellAddress,
  parseXmlPart,
  unzipWorkbook,
} from './workbook-archive';

const XML_NAMESPACE = 'http://www.w3.org/XML/1998/namespace';
const TEXT_FORMAT = '@';
const COLUMN_WIDTH = 24;
// Columns to the right of the header, formatted for whatever the editor adds.
const SPARE_COLUMN_COUNT = 20;

/** A workbook in which every column is formatted as text, so that Excel converts nothing. */
export async function createWorkbook(name: string, [header, ...rows]: string[][]): Promise<Buffer> {
  const headerStyle = { fontWeight: 'bold', backgroundColor: '#EEEEEE' } as const;
  const createCell = (value: string): CellObject => ({ value, type: String, format: TEXT_FORMAT });
  const blob = await writeExcelFile(
    [
      header.map((value) => ({ ...createCell(value), ...headerStyle })),
      // Without rows, one empty row still puts the text style into the workbook.
      ...(rows.length > 0 ? rows : [['']]).map((cells) => cells.map(createCell)),
    ],
    {
      sheet: name,
      stickyRowsCount: 1,
      stickyColumnsCount: 1,
      columns: Array(header.length + SPARE_COLUMN_COUNT).fill({ width: COLUMN_WIDTH }),
    },
    { fontFamily: 'Calibri', fontSize: 11 },
  ).toBlob();

  // write-excel-file formats single cells only. The columns take the style of cell A2.
  return editWorksheet(name, Buffer.from(await blob.arrayBuffer()), name, (worksheet) => {
    const textStyle = findElements(worksheet, 'c')[header.length].getAttribute('s') ?? '';
    findElements(worksheet, 'col').forEach((column) => column.setAttribute('style', textStyle));
  });
}

/** Changes only the cells in `edits`, so that colours, comments, formulas and other tabs stay. */
export function updateWorkbook(
  file: string,
  bytes: Buffer,
  worksheetName: string,
  edits: CellEdit[],
): Buffer {
  return editWorksheet(file, bytes, worksheetName, (worksheet) => {
    const [sheetData] = findElements(worksheet, 'sheetData');
    const columns = findElements(worksheet, 'col');
    for (const { rowIndex, columnIndex, text } of edits) {
      const row = getOrInsertChild(worksheet, sheetData, 'row', String(rowIndex + 1));
      const cell = getOrInsertChild(worksheet, row, 'c', getCellAddress(rowIndex, columnIndex));
      if (findElements(cell, 'f').length > 0) {
        const message = `The cell ${cell.getAttribute('r')} holds a formula, which "${text}" would replace.`;
        throw new ContentError([{ file, row: rowIndex + 1, message, remedy: 'Empty the cell.' }]);
      }
      const style = cell.getAttribute('s') ?? getColumnStyle(columns, columnIndex);
      cell.setAttribute('s', style);
      setInlineText(worksheet, cell, text);
      // Like "dimension" below, this is an optional summary that the edit outdates.
      row.removeAttribute('spans');
    }
    findElements(worksheet, 'dimension').forEach((node) => node.parentNode?.removeChild(node));
  });
}

function editWorksheet(
  file: string,
  bytes: Buffer,
  worksheetName: string,
  editDocument: (worksheet: Document) => void,
): Buffer {
  const parts = unzipWorkbook(file, bytes);
  const path = getWorksheetPath(parts, worksheetName);
  const worksheet = parseXmlPart(parts, path);
  editDocument(worksheet);
  const xml = new XMLSerializer().serializeToString(worksheet);
  return Buffer.from(zipSync({ ...parts, [path]: strToU8(xml) }));
}

function createElement(worksheet: Document, parent: Element, localName: string): Element {
  const name = parent.prefix ? `${parent.prefix}:${localName}` : localName;
  return worksheet.createElementNS(parent.namespaceURI, name);
}

/** Excel requires rows and cells in the order of their "r" attribute, such as "7" or "C7". */
function getOrInsertChild(
  worksheet: Document,
  parent: Element,
  localName: 'row' | 'c',
  reference: string,
): Element {
  const getIndex = (address: string): number =>
    parseCellAddress(address)[localName === 'row' ? 'rowIndex' : 'columnIndex'];
  const nextChild = Array.from(parent.childNodes)
    .filter((node): node is Element => node.localName === localName)
    .find((child) => getIndex(child.getAttribute('r') ?? '') >= getIndex(reference));
  if (nextChild?.getAttribute('r') === reference) {
    return nextChild;
  }
  const child = createElement(worksheet, parent, localName);
  child.setAttribute('r', reference);
  parent.insertBefore(child, nextChild ?? null);
  return child;
}

function getColumnStyle(columns: Element[], columnIndex: number): string {
  const columnNumber = columnIndex + 1;
  const column = columns.find(
    (element) =>
      Number(element.getAttribute('min')) <= columnNumber &&
      columnNumber <= Number(element.getAttribute('max')),
  );
  return column?.getAttribute('style') ?? '0';
}

function setInlineText(worksheet: Document, cell: Element, text: string): void {
  const textElement = createElement(worksheet, cell, 't');
  textElement.setAttributeNS(XML_NAMESPACE, 'xml:space', 'preserve');
  textElement.textContent = escapeXString(text);
  cell.textContent = '';
  cell.setAttribute('t', 'inlineStr');
  cell.appendChild(createElement(worksheet, cell, 'is')).appendChild(textElement);
}
