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
