// Every date formatter accepts a year of four digits.
const MAX_TIMESTAMP = Date.UTC(9999, 0, 1);

/** True for milliseconds since the Unix epoch that can be shown as a date. */
export function isTimestamp(value: unknown): value is number {
  return typeof value === 'number' && value >= 0 && value <= MAX_TIMESTAMP;
}

/** Returns the first valid of `candidates`, else the Unix epoch. */
export function pickTimestamp(...candidates: unknown[]): number {
  return candidates.find(isTimestamp) ?? 0;
}
