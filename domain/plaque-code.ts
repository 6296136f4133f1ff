export const PLAQUE_CODE_LENGTH = 4;

const PLAQUE_CODE_PATTERN = new RegExp(`^[0-9]{${PLAQUE_CODE_LENGTH}}$`);

// The Damm algorithm's quasigroup, indexed by interim digit and next digit. Unlike Luhn, it
// detects every adjacent transposition as well as every single wrong digit.
const DAMM_TABLE = [
  [0, 3, 1, 7, 5, 9, 8, 6, 4, 2],
  [7, 0, 9, 2, 1, 5, 4, 8, 6, 3],
  [4, 2, 0, 6, 8, 7, 1, 3, 5, 9],
  [1, 7, 5, 0, 9, 8, 3, 4, 2, 6],
  [6, 1, 2, 3, 0, 4, 5, 9, 7, 8],
  [3, 6, 7, 4, 2, 0, 9, 5, 8, 1],
  [5, 8, 6, 9, 7, 2, 0, 1, 3, 4],
  [8, 9, 4, 5, 3, 6, 2, 0, 1, 7],
  [9, 4, 3, 8, 6, 1, 7, 2, 0, 5],
  [2, 5, 8, 1, 4, 3, 6, 7, 9, 0],
];

function computeCheckDigit(digits: string): number {
  return [...digits].reduce((interimDigit, digit) => DAMM_TABLE[interimDigit][Number(digit)], 0);
}

export function appendCheckDigit(digits: string): string {
  return `${digits}${computeCheckDigit(digits)}`;
}

/** Whether `code` is well formed. A valid code need not belong to a sculpture. */
export function isValidPlaqueCode(code: string): boolean {
  return PLAQUE_CODE_PATTERN.test(code) && computeCheckDigit(code) === 0;
}
