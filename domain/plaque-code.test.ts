import { appendCheckDigit, isValidPlaqueCode } from './plaque-code';

const ALL_CODES = Array.from({ length: 1000 }, (_, value) =>
  appendCheckDigit(String(value).padStart(3, '0')),
);

test('accepts any three digits followed by their check digit', () => {
  expect(ALL_CODES.every(isValidPlaqueCode)).toBe(true);
});

test('computes the Damm check digit, on which printed plaques depend', () => {
  expect(appendCheckDigit('572')).toBe('5724');
});

test('rejects every code with one wrong digit', () => {
  const mistypedCodes = ALL_CODES.flatMap((code) =>
    [0, 1, 2, 3]
      .flatMap((index) =>
        [...'0123456789'].map((digit) => code.slice(0, index) + digit + code.slice(index + 1)),
      )
      .filter((mistypedCode) => mistypedCode !== code),
  );

  expect(mistypedCodes.filter(isValidPlaqueCode)).toEqual([]);
});

test('rejects every code with two adjacent digits swapped', () => {
  const swappedCodes = ALL_CODES.flatMap((code) =>
    [0, 1, 2]
      .map((index) => code.slice(0, index) + code[index + 1] + code[index] + code.slice(index + 2))
      .filter((swappedCode) => swappedCode !== code),
  );

  expect(swappedCodes.filter(isValidPlaqueCode)).toEqual([]);
});

test.each(['', '000', '57240', '57 4', 'abcd'])('rejects the malformed code "%s"', (code) => {
  expect(isValidPlaqueCode(code)).toBe(false);
});
