// The no-break space keeps the dot from starting a line.
const SEPARATOR = '\u00a0· ';

/** Returns "1952 · Room 2", without the labels that are empty. */
export function joinLabels(labels: readonly string[]): string {
  return labels.filter((label) => label !== '').join(SEPARATOR);
}
