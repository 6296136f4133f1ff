import { statSync } from 'node:fs';

import { assertNoProblems, ContentError, type Problem } from '../problem';
import { findDamagedCells } from './damaged-cells';
import { readTable } from './read-table';

export interface CatalogueColumns {
  idColumn: string;
  titleColumn: string;
  dateColumn?: string;
}

export interface CatalogueWork {
  rowNumber: number;
  id: string;
  title: string;
  date: string;
}

/** Reads a collection database's export. A work that is listed twice identically counts once. */
export async function readCatalogue(
  path: string,
  columns: CatalogueColumns,
): Promise<CatalogueWork[]> {
  if (!statSync(path, { throwIfNoEntry: false })?.isFile()) {
    const remedy = 'Check the name. Put quotation marks around it if it contains spaces.';
    throw new ContentError([{ file: path, message: 'There is no such file.', remedy }]);
  }
  const { idColumn, titleColumn, dateColumn } = columns;
  const dateColumns = dateColumn ? [dateColumn] : [];
  const table = await readTable(path, { columns: [idColumn, titleColumn, ...dateColumns] });
  const { file, records } = table;
  const works = records.map(({ rowNumber, cells }) => ({
    rowNumber,
    id: cells[idColumn],
    title: cells[titleColumn],
    date: dateColumn ? cells[dateColumn] : '',
  }));

  if (!works.some(({ title }) => title)) {
    const remedy = 'Name the column that holds the titles, or export the works again.';
    throw new ContentError([
      { file, column: titleColumn, message: 'The sheet lists no works.', remedy },
    ]);
  }
  assertNoProblems([...findDamagedCells(table, dateColumns), ...checkWorks(works, file, columns)]);
  return [...new Map(works.map((work) => [work.id, work])).values()];
}

function checkWorks(works: CatalogueWork[], file: string, columns: CatalogueColumns): Problem[] {
  const lastWorkIndex = works.findLastIndex(({ title, date }) => title || date);

  return works.flatMap(({ rowNumber: row, id, title, date }, index) => {
    const location = { file, row, column: columns.idColumn };
    if (!id) {
      return {
        ...location,
        message: 'The row has no id.',
        remedy: 'Enter one, or delete the row.',
      };
    }
    const conflictingWork = works
      .slice(0, index)
      .find((work) => work.id === id && (work.title !== title || work.date !== date));
    if (conflictingWork) {
      const message = `"${id}" is already used in row ${conflictingWork.rowNumber}, with another title or date.`;
      return { ...location, message, remedy: 'Give each work its own id, or delete one row.' };
    }
    if (index > lastWorkIndex) {
      const message = `"${id}" has no title, and looks like a total or a note below the list.`;
      return { ...location, message, remedy: 'Delete the row, or enter a title.' };
    }
    return [];
  });
}
