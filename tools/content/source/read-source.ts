import { statSync } from 'node:fs';

import { ContentError, formatList, LimitError, type Problem } from '../problem';
import { findCorruptCells } from '../sheets/corrupt-cells';
import { normalizeColumnName } from '../sheets/header';
import { findColumnIndex, readTable, type Table, type TableSchema } from '../sheets/read-table';
import type { ContentSource } from './content-source';
import {
  checkMuseumEntries,
  createMuseum,
  findSampleTexts,
  parseMuseumEntry,
} from './museum-sheet';
import { parseObject, parseQuiz, parseSculpture, parseSurface } from './parse-rows';
import { checkRooms, parseRoom } from './rooms-sheet';
import { RowReader } from './row-reader';
import {
  checkObjects,
  checkQuizzes,
  checkSculptures,
  checkSurfaces,
  resolveShapeIds,
  type ParsedSheet,
} from './sheet-rules';
import {
  COLUMNS_ADDED_AFTER_VERSION_1,
  DATE_COLUMNS,
  SHEET_SCHEMAS,
  type SheetName,
} from './sheet-schemas';
import { findSheetPath, indexMediaFiles } from './source-files';

interface SourceResult {
  source: ContentSource;
  problems: Problem[];
}

/** Reads and checks the sheets. It opens no image or model. */
export async function readSource(sourceDirectory: string): Promise<SourceResult> {
  if (!statSync(sourceDirectory, { throwIfNoEntry: false })?.isDirectory()) {
    const remedy = 'After --source, name the folder that holds your sheets.';
    throw new ContentError([
      { file: sourceDirectory, message: 'There is no such folder.', remedy },
    ]);
  }
  const mediaIndex = indexMediaFiles(sourceDirectory);
  const problems: Problem[] = [];

  /** Resolves to undefined for an unreadable sheet. */
  async function parseSheet<Row>(
    sheetName: SheetName,
    parseRow: (row: RowReader) => Row,
    checkSheet: (sheet: ParsedSheet<Row>) => Problem[],
  ): Promise<Row[] | undefined> {
    try {
      const schema = SHEET_SCHEMAS[sheetName];
      const table = await readTable(getSheetPath(sourceDirectory, sheetName), schema);
      const context = { file: table.file, schema, mediaIndex, problems };
      const rows = table.records.map((record) => parseRow(new RowReader(record, context)));
      problems.push(
        ...findMisnamedColumns(table, schema),
        ...findCorruptCells(table, DATE_COLUMNS),
        ...checkSheet({ file: table.file, rows }),
      );
      return rows;
    } catch (error) {
      if (!(error instanceof ContentError) || error instanceof LimitError) {
        throw error;
      }
      problems.push(...error.problems);
      return undefined;
    }
  }

  const sculptures = await parseSheet('sculptures', parseSculpture, checkSculptures);
  const sculptureIds = sculptures?.map(({ id }) => id);
  const objects = await parseSheet(
    'objects',
    (row) => parseObject(row, sculptureIds),
    (sheet) => checkObjects(sheet, sculptures ?? []),
  );
  const quizzes = await parseSheet(
    'quizzes',
    (row) => parseQuiz(row, sculptureIds),
    (sheet) => checkQuizzes(sheet, objects ?? []),
  );
  const surfaces = await parseSheet('surfaces', parseSurface, checkSurfaces);
  const rooms = findSheetPath(sourceDirectory, 'rooms')
    ? await parseSheet('rooms', parseRoom, (sheet) => checkRooms(sheet, sculptures ?? []))
    : [];
  const museumEntries = await parseSheet('museum', parseMuseumEntry, (sheet) => [
    ...checkMuseumEntries(sheet),
    ...findSampleTexts(sheet, sculptures),
  ]);
  const resolved = sculptures && objects && resolveShapeIds(sculptures, objects);
  problems.push(...(resolved?.problems ?? []));

  const source = {
    sculptures: resolved?.sculptures ?? sculptures ?? [],
    objects: objects?.sort((first, second) => first.defaultOrder - second.defaultOrder) ?? [],
    quizzes: quizzes ?? [],
    surfaces: surfaces ?? [],
    rooms: rooms ?? [],
    museum: createMuseum(museumEntries ?? []),
  };
  return { source, problems };
}

function getSheetPath(sourceDirectory: string, sheetName: SheetName): string {
  const path = findSheetPath(sourceDirectory, sheetName);
  if (!path) {
    const remedy = `Add ${sheetName}.csv or ${sheetName}.xlsx. The command "init" makes empty sheets in a new folder.`;
    throw new ContentError([
      { file: `${sheetName}.csv`, message: 'The sheet is missing.', remedy },
    ]);
  }
  return path;
}

/** Editors may add columns of their own, but "room" or "fact_5_de" is meant to reach the app. */
function findMisnamedColumns({ file, rows, headerIndex }: Table, schema: TableSchema): Problem[] {
  const header = rows[headerIndex];
  const knownNames = schema.columns.map(normalizeColumnName);
  const absentColumns = schema.columns.filter(
    (column) =>
      findColumnIndex(header, column) < 0 && !COLUMNS_ADDED_AFTER_VERSION_1.includes(column),
  );

  return header.flatMap((column) => {
    const name = normalizeColumnName(column);
    if (!name || knownNames.includes(name)) {
      return [];
    }
    const problem = { file, row: headerIndex + 1, column, message: 'The app has no such column.' };
    const similarColumns = absentColumns.filter((absentColumn) =>
      isSimilarName(name, absentColumn),
    );
    if (similarColumns.length > 0) {
      const remedy = `Rename it to ${formatList(similarColumns, 'disjunction')}. If it is only for you, start its name with "note".`;
      return { ...problem, remedy };
    }
    return /^(fact|answer)\d+(de|en)$/.test(name)
      ? { ...problem, remedy: 'Delete it. There is room for four facts and four answers.' }
      : [];
  });
}

/** Whether `normalizedName` abbreviates `column`, or differs from it only in its ending. */
function isSimilarName(normalizedName: string, column: string): boolean {
  const stem = normalizeColumnName(column.replace(/_(de|en|cm)$/, ''));
  return stem.startsWith(normalizedName) || normalizedName.startsWith(stem);
}
