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
  constructor(readonly problems: Problem[]) {
    super(problems.map(formatProblem).join('\n\n'));
    this.name = 'ContentError';
  }
}

export function formatLocation({ file, row, column }: ProblemLocation): string {
  return [file, row && `row ${row}`, column && `column ${column}`].filter(Boolean).join(', ');
}

function formatProblem(problem: Problem): string {
  return `${formatLocation(problem)}\n  ${problem.message}\n  To fix: ${problem.remedy}`;
}
