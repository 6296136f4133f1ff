export interface ProblemLocation {
  /** Relative to the source directory, such as "sculptures.csv" or "photos/owl.jpg". */
  file: string;
  /** The row number that a spreadsheet program shows. */
  row?: number;
  column?: string;
}

/** A defect in the editor's files. `message` and `remedy` are sentences in the editor's words. */
export interface Problem extends ProblemLocation {
  message: string;
  remedy: string;
}

/** Invalid input, as opposed to a defect of the tool. */
export class ContentError extends Error {
  constructor(
    readonly problems: Problem[],
    options?: ErrorOptions,
  ) {
    super(formatProblems(problems), options);
    this.name = 'ContentError';
  }
}

/** Input above a size limit. It ends a check at once, where other problems are collected. */
export class LimitError extends ContentError {}

/** An unusable image or model. The caller knows the cell that names the file. */
export class InvalidFileError extends Error {
  constructor(
    /** Completes a sentence that starts with the file name. */
    readonly predicate: string,
    readonly remedy: string,
    options?: ErrorOptions,
  ) {
    super(`The file ${predicate}`, options);
  }
}

export function assertNoProblems(problems: Problem[]): void {
  if (problems.length > 0) {
    throw new ContentError(problems);
  }
}

export function formatList(values: readonly string[], type: Intl.ListFormatType): string {
  return new Intl.ListFormat('en-GB', { type }).format(values.map((value) => `"${value}"`));
}

export function formatCount(count: number, noun: string): string {
  return `${count.toLocaleString('en')} ${noun}${count === 1 ? '' : 's'}`;
}

export function formatLocation(
  { file, row, column }: ProblemLocation,
  rows: number[] = [],
): string {
  const rowText = rows.length > 1 ? `rows ${formatRowRanges(rows)}` : row && `row ${row}`;
  return [file, rowText, column && `column ${column}`].filter(Boolean).join(', ');
}

export function groupProblems(
  problems: Problem[],
  getKey: (problem: Problem) => string,
): Problem[][] {
  const groups = new Map<string, Problem[]>();
  for (const problem of problems) {
    const group = groups.get(getKey(problem)) ?? [];
    group.push(problem);
    groups.set(getKey(problem), group);
  }
  return [...groups.values()];
}

/** Returns "2–4, 7" for the ascending `rows` 2, 3, 4 and 7. */
function formatRowRanges(rows: number[]): string {
  const starts = rows.filter((row, index) => rows[index - 1] !== row - 1);
  const ends = rows.filter((row, index) => rows[index + 1] !== row + 1);
  return starts
    .map((start, index) => (start === ends[index] ? start : `${start}–${ends[index]}`))
    .join(', ');
}

/** Problems that differ only in their row share one paragraph. */
function formatProblems(problems: Problem[]): string {
  return groupProblems(problems, ({ file, column, message, remedy }) =>
    [file, column, message, remedy].join('\n'),
  )
    .map((group) => {
      const [{ message, remedy, ...location }] = group;
      const rows = group.flatMap(({ row }) => row ?? []);
      return `${formatLocation(location, rows)}\n  ${message}\n  To fix: ${remedy}`;
    })
    .join('\n\n');
}
