import type { Language } from '@/domain/language';

import type { Problem } from '../problem';
import { unescapeCell } from '../sheets/csv';
import type { CellEdit } from '../sheets/grid';
import { findColumnIndex, type Table, type TableRecord } from '../sheets/read-table';
import { getEndRowIndex } from '../sheets/update-table';
import { isSameInventoryNumber } from '../source/row-ids';
import { NO_PATTERN } from '../source/row-reader';
import type { ImportHistory } from './import-history';
import type { CatalogueWork } from './read-catalogue';

/** A cell of an existing row that differs from the export. */
interface CellDifference {
  id: string;
  column: string;
  sheetText: string;
  exportText: string;
}

export interface MergeResult {
  edits: CellEdit[];
  history: ImportHistory;
  addedIds: string[];
  changedCells: CellDifference[];
  /** Edited cells for which the export has a text that no earlier import has listed. */
  keptCells: CellDifference[];
}

export interface DisplayDifferences {
  /** On display and imported before, but not in this export. */
  absentIds: string[];
  /** In this export, but not on display. */
  offDisplayIds: string[];
}

function getCell({ cells }: TableRecord, column: string): string {
  return unescapeCell(cells[column]);
}

/** An export may still use the id that the editor has since corrected. */
function indexRecordsById({ records }: Table): Map<string, TableRecord> {
  return new Map(
    ['former_id', 'id'].flatMap((column) =>
      records.map((record) => [getCell(record, column), record] as const),
    ),
  );
}

function getExportTexts(work: CatalogueWork, language: Language): Record<string, string> {
  const entries = Object.entries({
    [`title_${language}`]: work.title,
    [`date_${language}`]: work.date,
    [`room_${language}`]: work.room,
    [`material_${language}`]: work.material,
    dimensions: work.dimensions,
    photo: work.photo,
    photo_credit: work.credit,
  });
  return Object.fromEntries(entries.filter(([, text]) => text));
}

/**
 * A three-way merge by id. The export's text replaces a cell that is empty or still holds what the
 * last import wrote. Every other cell is the editor's and stays.
 */
export function mergeWorks(
  sheet: Table,
  works: CatalogueWork[],
  language: Language,
  previousHistory: ImportHistory,
): MergeResult {
  const header = [...sheet.rows[sheet.headerIndex]];
  const recordsById = indexRecordsById(sheet);
  const history = new Map(previousHistory);
  const result: MergeResult = { edits: [], history, addedIds: [], changedCells: [], keptCells: [] };

  function setCell(rowIndex: number, column: string, text: string): void {
    if (findColumnIndex(header, column) < 0) {
      result.edits.push({ rowIndex: sheet.headerIndex, columnIndex: header.length, text: column });
      header.push(column);
    }
    result.edits.push({ rowIndex, columnIndex: findColumnIndex(header, column), text });
  }

  function addRow(id: string, exportTexts: Record<string, string>): void {
    const rowIndex = getEndRowIndex(sheet) + result.addedIds.length;
    for (const [column, text] of Object.entries({ id, ...exportTexts })) {
      setCell(rowIndex, column, text);
    }
    result.addedIds.push(id);
  }

  function updateRow(record: TableRecord, id: string, exportTexts: Record<string, string>): void {
    for (const [column, exportText] of Object.entries(exportTexts)) {
      const sheetText = getCell(record, column);
      const importedText = previousHistory.get(id)?.[column];
      if (sheetText === exportText) {
        continue;
      }
      if (!sheetText || sheetText === importedText) {
        setCell(record.rowNumber - 1, column, exportText);
        result.changedCells.push({ id, column, sheetText, exportText });
      } else if (exportText !== importedText) {
        result.keptCells.push({ id, column, sheetText, exportText });
      }
    }
  }

  for (const work of works) {
    const exportTexts = getExportTexts(work, language);
    const record = recordsById.get(work.id);
    if (record) {
      updateRow(record, work.id, exportTexts);
    } else {
      addRow(work.id, exportTexts);
    }
    history.set(work.id, { ...history.get(work.id), ...exportTexts });
  }
  return result;
}

/** Import never edits on_display, so it lists the rows where that disagrees with the export. */
export function compareDisplayedWorks(
  sheet: Table,
  works: CatalogueWork[],
  history: ImportHistory,
): DisplayDifferences {
  const recordsById = indexRecordsById(sheet);
  const exportedRecords = new Set(works.map(({ id }) => recordsById.get(id)));
  const importedRecords = new Set([...history.keys()].map((id) => recordsById.get(id)));
  const isOnDisplay = (record: TableRecord): boolean =>
    !NO_PATTERN.test(getCell(record, 'on_display'));
  const getId = (record: TableRecord): string => getCell(record, 'id');
  return {
    absentIds: sheet.records
      .filter((record) => importedRecords.has(record) && !exportedRecords.has(record))
      .filter(isOnDisplay)
      .map(getId),
    offDisplayIds: sheet.records
      .filter((record) => exportedRecords.has(record) && !isOnDisplay(record))
      .map(getId),
  };
}

/** Finds each work that would be added although the sheet has it under an altered id. */
export function findAlteredIds(
  sheet: Table,
  works: CatalogueWork[],
  language: Language,
  history: ImportHistory,
): Problem[] {
  const recordsById = indexRecordsById(sheet);
  const matchedRecords = new Set(works.map(({ id }) => recordsById.get(id)));
  const unmatchedRecords = sheet.records.filter((record) => !matchedRecords.has(record));

  function isSameWork(record: TableRecord, work: CatalogueWork): boolean {
    const title = getCell(record, `title_${language}`);
    const isImportedId = history.has(getCell(record, 'id'));
    // Two exports may hold different works with similar ids, such as 83.36.1 and 83.3.61.
    return isSameInventoryNumber(getCell(record, 'id'), work.id)
      ? !isImportedId || !title || title === work.title
      : !isImportedId && history.has(work.id) && title === work.title;
  }

  return works
    .filter(({ id }) => !recordsById.has(id))
    .flatMap((work) => {
      const record = unmatchedRecords.find((candidate) => isSameWork(candidate, work));
      if (!record) {
        return [];
      }
      return {
        file: sheet.file,
        row: record.rowNumber,
        column: 'id',
        message: `"${getCell(record, 'id')}" seems to be the work that the export calls "${work.id}". A spreadsheet program may have changed one of them.`,
        remedy: `Correct the wrong id, in a column formatted as text. If they are two works, add a row with the id "${work.id}" yourself.`,
      };
    });
}
