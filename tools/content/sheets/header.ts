export const HEADER_SEARCH_ROW_COUNT = 50;

export interface HeaderMatch {
  rowIndex: number;
  /** How many of the expected columns the row names. */
  matchCount: number;
  filledCellCount: number;
}

/** Makes "Title DE", "title-de" and "title_de" equal. */
export function normalizeColumnName(name: string): string {
  return name
    .normalize('NFC')
    .toLowerCase()
    .replace(/[^\p{L}\p{N}#]/gu, '');
}

/** Sorts the likelier header first. Width decides where no expected column occurs. */
export function compareHeaderMatches(first: HeaderMatch, second: HeaderMatch): number {
  return second.matchCount - first.matchCount || second.filledCellCount - first.filledCellCount;
}

/** Finds the header among the first rows, which may also hold a title, notes or nothing. */
export function findHeader(rows: string[][], columns: readonly string[]): HeaderMatch {
  const expectedNames = columns.map(normalizeColumnName);
  const matches = rows.slice(0, HEADER_SEARCH_ROW_COUNT).map((cells, rowIndex) => {
    const names = cells.map(normalizeColumnName);
    return {
      rowIndex,
      matchCount: expectedNames.filter((name) => names.includes(name)).length,
      filledCellCount: names.filter(Boolean).length,
    };
  });
  return (
    matches.sort(compareHeaderMatches)[0] ?? { rowIndex: 0, matchCount: 0, filledCellCount: 0 }
  );
}
