import { statSync } from 'node:fs';
import { posix, win32 } from 'node:path';
import { unescape } from 'node:querystring';
import { isDeepStrictEqual } from 'node:util';

import {
  assertNoProblems,
  ContentError,
  formatCount,
  formatList,
  LimitError,
  type Problem,
} from '../problem';
import { findCorruptCells } from '../sheets/corrupt-cells';
import { normalizeColumnName } from '../sheets/header';
import { MAX_ROW_COUNT, readTable, type Table, type TableRecord } from '../sheets/read-table';

// The grid's own limits bound the row count.
const CATALOGUE_LIMITS = { maxMegabytes: 100, maxRowCount: Infinity };
const SUGGESTION_COUNT = 5;
// How SQL databases export a field without a value.
const NULL_TEXTS = ['NULL', '\\N'];

export interface CatalogueFilter {
  column: string;
  value: string;
}

const WORK_FIELDS = [
  'id',
  'title',
  'date',
  'room',
  'material',
  'dimensions',
  'photo',
  'credit',
] as const;

type WorkField = (typeof WORK_FIELDS)[number];

/** Names the export's column for each field. */
export interface CatalogueOptions extends Partial<Record<`${WorkField}Column`, string>> {
  idColumn: string;
  titleColumn: string;
  /** A row must match one filter of each column that has any. */
  filter?: CatalogueFilter[];
}

/** A field is empty where the export has no column for it. */
export interface CatalogueWork extends Record<WorkField, string> {
  rowNumber: number;
}

export interface Catalogue {
  file: string;
  works: CatalogueWork[];
  hiddenRowCount: number;
  /** The visible rows that the filters left out. */
  filteredRowCount: number;
}

/** Reads a collection database's export. A work that is listed twice identically counts once. */
export async function readCatalogue(path: string, options: CatalogueOptions): Promise<Catalogue> {
  if (!statSync(path, { throwIfNoEntry: false })?.isFile()) {
    const remedy = 'Check the name. Put quotation marks around it if it contains spaces.';
    throw new ContentError([{ file: path, message: 'There is no such file.', remedy }]);
  }
  const { idColumn, titleColumn, dateColumn, filter: filters = [] } = options;
  const columns = [
    ...WORK_FIELDS.flatMap((field) => options[`${field}Column`] ?? []),
    ...filters.map(({ column }) => column),
  ];
  const table = await readTable(path, { columns: [...new Set(columns)] }, CATALOGUE_LIMITS);
  const { file } = table;

  const visibleRecords = table.records.filter(
    ({ rowNumber }) => !table.hiddenRowIndexes.has(rowNumber - 1),
  );
  const records =
    visibleRecords.length > 0 ? filterRecords({ ...table, records: visibleRecords }, filters) : [];
  const works = records.map((record) => createWork(record, options));
  if (!works.some(({ title }) => title)) {
    const remedy = 'Name the column that holds the titles, or export the works again.';
    throw new ContentError([
      { file, column: titleColumn, message: 'The sheet lists no works.', remedy },
    ]);
  }

  const uniqueWorks = [...new Map(works.map((work) => [work.id, work])).values()];
  assertWorkCount(file, uniqueWorks.length);
  assertNoProblems([
    ...findCorruptCells({ ...table, records }, dateColumn ? [dateColumn] : []),
    ...checkWorks(works, file, idColumn),
  ]);
  return {
    file,
    works: uniqueWorks,
    hiddenRowCount: table.records.length - visibleRecords.length,
    filteredRowCount: visibleRecords.length - records.length,
  };
}

function createWork({ rowNumber, cells }: TableRecord, options: CatalogueOptions): CatalogueWork {
  const entries = WORK_FIELDS.map((field) => {
    const column = options[`${field}Column`];
    return [field, column && !NULL_TEXTS.includes(cells[column]) ? cells[column] : ''];
  });
  const texts: Record<WorkField, string> = Object.fromEntries(entries);
  return { ...texts, rowNumber, photo: getFileName(texts.photo) };
}

function assertWorkCount(file: string, workCount: number): void {
  if (workCount > MAX_ROW_COUNT) {
    const message = `The export lists ${formatCount(workCount, 'work')}. The limit is ${formatCount(MAX_ROW_COUNT, 'sculpture')}.`;
    const remedy = 'Choose the works on display with --filter, such as --filter "Location=Hall".';
    throw new LimitError([{ file, message, remedy }]);
  }
}

/** Databases give a photo as a path or a web address. */
function getFileName(reference: string): string {
  const url = /^https?:/i.test(reference) ? URL.parse(reference) : null;
  return url ? unescape(posix.basename(url.pathname)) : win32.basename(reference);
}

/** Ignores what varies between hand-typed cells: letter case, spacing and closing punctuation. */
function normalizeValue(text: string): string {
  return text
    .normalize('NFKC')
    .replace(/\s+/g, ' ')
    .replace(/^ |[ .,;]+$/g, '')
    .toLowerCase();
}

function filterRecords({ file, records }: Table, filters: CatalogueFilter[]): TableRecord[] {
  const isMatch = ({ cells }: TableRecord, { column, value }: CatalogueFilter): boolean =>
    normalizeValue(cells[column]) === normalizeValue(value);

  assertNoProblems(
    filters
      .filter((filter) => !records.some((record) => isMatch(record, filter)))
      .map((filter) => describeUnmatchedFilter(file, records, filter)),
  );
  const filterGroups = filters.map(({ column }) =>
    filters.filter((other) => normalizeColumnName(other.column) === normalizeColumnName(column)),
  );
  const matchingRecords = records.filter((record) =>
    filterGroups.every((group) => group.some((filter) => isMatch(record, filter))),
  );
  if (filters.length > 0 && matchingRecords.length === 0) {
    const message = 'No row matches all filters at once.';
    throw new ContentError([{ file, message, remedy: 'Leave one of them out.' }]);
  }
  return matchingRecords;
}

function describeUnmatchedFilter(
  file: string,
  records: TableRecord[],
  { column, value }: CatalogueFilter,
): Problem {
  const values = [...new Set(records.map(({ cells }) => cells[column]))];
  const words = normalizeValue(value).split(/[ ,]+/);
  const similarValues = values.filter((text) =>
    words.every((word) => normalizeValue(text).includes(word)),
  );
  const examples = (similarValues.length > 0 ? similarValues : values).slice(0, SUGGESTION_COUNT);
  return {
    file,
    column,
    message: `No row has "${value}" in this column.`,
    remedy: `After --filter, give the cell's whole text, such as ${formatList(examples, 'disjunction')}.`,
  };
}

function checkWorks(works: CatalogueWork[], file: string, idColumn: string): Problem[] {
  const lastWorkIndex = works.findLastIndex(({ title, date }) => title || date);
  const firstWorksById = new Map(works.toReversed().map((work) => [work.id, work]));

  return works.flatMap((work, index) => {
    const { rowNumber: row, id } = work;
    const location = { file, row, column: idColumn };
    if (!id) {
      const remedy = 'Enter one, or delete the row.';
      return { ...location, message: 'The row has no id.', remedy };
    }
    const firstWork = firstWorksById.get(id) ?? work;
    if (!isDeepStrictEqual({ ...firstWork, rowNumber: row }, work)) {
      const message = `"${id}" is already used in row ${firstWork.rowNumber}, with other details.`;
      return { ...location, message, remedy: 'Give each work its own id, or delete one row.' };
    }
    if (index > lastWorkIndex) {
      const message = `"${id}" has no title, and looks like a total or a note below the list.`;
      return { ...location, message, remedy: 'Delete the row, or enter a title.' };
    }
    return [];
  });
}
