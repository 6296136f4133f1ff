import { existsSync } from 'node:fs';
import { join } from 'node:path';

import type { Language } from '@/domain/language';

import { createHistoryFile, readImportHistory } from '../import/import-history';
import {
  compareDisplayedWorks,
  findAlteredIds,
  mergeWorks,
  type DisplayDifferences,
  type MergeResult,
} from '../import/merge-works';
import { readCatalogue, type Catalogue, type CatalogueOptions } from '../import/read-catalogue';
import { assertNoProblems, ContentError, formatCount, formatList, LimitError } from '../problem';
import { findCorruptCells } from '../sheets/corrupt-cells';
import { getExcelDelimiter } from '../sheets/csv';
import { MAX_ROW_COUNT, readTable, type Table } from '../sheets/read-table';
import { applyEdits } from '../sheets/update-table';
import { DATE_COLUMNS, SHEET_SCHEMAS } from '../source/sheet-schemas';
import { findSheetPath } from '../source/source-files';
import { writeFilesAtomically } from '../write-files';

export interface ImportOptions extends CatalogueOptions {
  language: Language;
  dryRun?: boolean;
}

/** Creates or updates the sculptures sheet by id, and returns the summary for the editor. */
export async function runImport(
  cataloguePath: string,
  sourceDirectory: string,
  options: ImportOptions,
): Promise<string> {
  const catalogue = await readCatalogue(cataloguePath, options);
  const existingPath = findSheetPath(sourceDirectory, 'sculptures');
  const sheet = existingPath ? await readSculptureSheet(existingPath) : createSculptureSheet();
  const history = readImportHistory(sourceDirectory);
  assertNoProblems(findAlteredIds(sheet, catalogue.works, options.language, history));
  const result = mergeWorks(sheet, catalogue.works, options.language, history);

  const sculptureCount = sheet.records.length + result.addedIds.length;
  if (sculptureCount > MAX_ROW_COUNT) {
    const message = `With this import it would have ${formatCount(sculptureCount, 'sculpture')}. The limit is ${formatCount(MAX_ROW_COUNT, 'sculpture')}.`;
    const remedy = 'Keep only the rows for the works on display.';
    throw new LimitError([{ file: sheet.file, message, remedy }]);
  }

  const path = join(sourceDirectory, sheet.file);
  if (!options.dryRun) {
    assertSheetClosed(sourceDirectory, sheet.file);
    const sheetFiles =
      result.edits.length > 0 ? [{ path, data: applyEdits(path, sheet, result.edits) }] : [];
    writeFilesAtomically([...sheetFiles, createHistoryFile(sourceDirectory, result.history)]);
  }
  const differences = compareDisplayedWorks(sheet, catalogue.works, history);
  return formatSummary(path, catalogue, result, differences, options);
}

/** A program that has the sheet open would save over the import, which then passes for an edit. */
function assertSheetClosed(sourceDirectory: string, file: string): void {
  // The lock files of Excel and LibreOffice.
  const lockFile = [`~$${file}`, `.~lock.${file}#`].find((name) =>
    existsSync(join(sourceDirectory, name)),
  );
  if (lockFile) {
    const message = 'The sheet is open in a spreadsheet program.';
    const remedy = `Save and close it. If it is closed, delete the hidden file "${lockFile}" beside it.`;
    throw new ContentError([{ file, message, remedy }]);
  }
}

function createSculptureSheet(): Table {
  return {
    file: 'sculptures.csv',
    format: { type: 'csv', delimiter: getExcelDelimiter(), isUnicode: true },
    rows: [SHEET_SCHEMAS.sculptures.columns],
    hiddenRowIndexes: new Set(),
    headerIndex: 0,
    records: [],
  };
}

async function readSculptureSheet(path: string): Promise<Table> {
  const { columns } = SHEET_SCHEMAS.sculptures;
  const optionalColumns = columns.filter((column) => column !== 'id');
  const sheet = await readTable(path, { columns, optionalColumns });
  // Saving a sheet whose encoding was misread would make the corruption permanent.
  assertNoProblems(findCorruptCells(sheet, DATE_COLUMNS));
  return sheet;
}

function formatSummary(
  path: string,
  { file, works, hiddenRowCount, filteredRowCount }: Catalogue,
  { addedIds, changedCells, keptCells }: MergeResult,
  { absentIds, offDisplayIds }: DisplayDifferences,
  { dryRun }: ImportOptions,
): string {
  const changedCount = new Set(changedCells.map(({ id }) => id)).size;
  const unchangedCount = works.length - addedIds.length - changedCount;
  const replacedCells = changedCells.filter(({ sheetText }) => sheetText);
  const filledCount = changedCells.length - replacedCells.length;
  const lines = [
    `${dryRun ? 'Would import' : 'Imported'} ${formatCount(works.length, 'sculpture')} into ${path}: ${addedIds.length} new, ${changedCount} changed, ${unchangedCount} unchanged.`,
    hiddenRowCount > 0 &&
      `Left out ${formatCount(hiddenRowCount, 'hidden row')} of ${file}. To import hidden rows, show them and save the file.`,
    filteredRowCount > 0 && `The filter left out ${formatCount(filteredRowCount, 'row')}.`,
    addedIds.length > 0 && `New: ${formatList(addedIds, 'conjunction')}.`,
    filledCount > 0 && `Filled in ${formatCount(filledCount, 'empty cell')}.`,
    ...replacedCells.map(
      ({ id, column, sheetText, exportText }) =>
        `Changed ${column} of "${id}" from "${sheetText}" to "${exportText}".`,
    ),
    ...keptCells.map(
      ({ id, column, sheetText, exportText }) =>
        `Kept your ${column} of "${id}": "${sheetText}". The export has "${exportText}".`,
    ),
    keptCells.length > 0 && "To take the export's text, empty the cell and import again.",
    absentIds.length > 0 &&
      `Imported earlier, but not this time: ${formatList(absentIds, 'conjunction')}. For a work that has left, enter "no" in on_display.`,
    offDisplayIds.length > 0 &&
      `In the export, but not on display: ${formatList(offDisplayIds, 'conjunction')}. For a work that has returned, empty on_display.`,
    dryRun && 'Nothing was saved.',
  ];
  return lines.filter(Boolean).join('\n');
}
