import { isDeepStrictEqual } from 'node:util';

export interface Check {
  description: string;
  actual: unknown;
  expected: unknown;
}

export function hasPassed({ actual, expected }: Check): boolean {
  return isDeepStrictEqual(actual, expected);
}

export function formatCheck(check: Check): string {
  if (hasPassed(check)) {
    return `ok    ${check.description}`;
  }
  return [
    `FAIL  ${check.description}`,
    `      expected ${JSON.stringify(check.expected)}`,
    `      actual   ${JSON.stringify(check.actual)}`,
  ].join('\n');
}
