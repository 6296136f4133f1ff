import { getNameLength, MAX_NAME_LENGTHS, normalizeName, validateName } from './names';

const FAMILY_EMOJI = '👨‍👩‍👧‍👦';

test.each([FAMILY_EMOJI, '🇩🇪', '👍🏽', 'e\u0308', '  a  '])('counts %p as one character', (text) => {
  expect(getNameLength(text)).toBe(1);
});

test.each([
  ['nothing', ''],
  ['spaces', ' \u00A0\u3000'],
  ['control characters', '\n\t\u0000'],
  ['zero-width characters', '\u200B\u200D\uFEFF\uFE0F'],
  ['directional marks', '\u200E\u202E'],
  ['blank glyphs', '\u3164\u2800'],
])('treats a name of %s as empty', (_description, text) => {
  expect(validateName('title', text)).toBe('empty');
});

describe.each(['title', 'artistName'] as const)('%s', (field) => {
  test('is valid at its maximum length after trimming', () => {
    expect(validateName(field, ` ${FAMILY_EMOJI.repeat(MAX_NAME_LENGTHS[field])} `)).toBeNull();
  });

  test('is too long one character above its maximum length', () => {
    expect(validateName(field, 'a'.repeat(MAX_NAME_LENGTHS[field] + 1))).toBe('tooLong');
  });
});

test('replaces pasted line breaks and U+0000 with a space', () => {
  expect(normalizeName('Night\r\nOwl\u0000II')).toBe('Night Owl II');
});

test('counts each code point of a letter with 479 combining marks', () => {
  expect(getNameLength(`a${'\u0301'.repeat(479)}`)).toBe(480);
});

test('removes direction overrides', () => {
  expect(normalizeName('\u202EMia\u2066\u2069')).toBe('Mia');
});

test('removes a lone surrogate and keeps a pair', () => {
  expect(normalizeName('\uD83DMia👑\uDC51')).toBe('Mia👑');
});
