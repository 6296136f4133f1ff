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
    super(problems.map(formatProblem).join('\n\n'), options);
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

export function formatLocation({ file, row, column }: ProblemLocation): string {
  return [file, row && `row ${row}`, column && `column ${column}`].filter(Boolean).join(', ');
}

function formatProblem(problem: Problem): string {
  return `${formatLocation(problem)}\n  ${problem.message}\n  To fix: ${problem.remedy}`;
}
