import { splitGraphemes } from 'unicode-segmenter/grapheme';

export interface CreationNames {
  title: string;
  artistName: string;
}

export type NameField = keyof CreationNames;
export type NameError = 'empty' | 'tooLong';

/** In grapheme clusters, so that a composed emoji counts as 1. */
export const MAX_NAME_LENGTHS: Record<NameField, number> = { title: 50, artistName: 30 };

/** The longest emoji has 10. A name thus holds at most this many times its length limit. */
const MAX_CODE_POINTS_PER_GRAPHEME = 12;

// Tested on one code point at a time, so that a surrogate pair does not match.
const DIRECTION_OVERRIDE_OR_LONE_SURROGATE = /^[\u202A-\u202E\u2066-\u2069\uD800-\uDFFF]$/;
const CONTROL_CHARACTERS = /[\p{Cc}\u2028\u2029]+/gu;
// U+2800, the blank Braille pattern, draws nothing but has neither property.
const VISIBLE_CHARACTER = /[^\p{White_Space}\p{Default_Ignorable_Code_Point}\u2800]/u;

/**
 * Trims `text` and replaces pasted control characters with a space: a name has one line, and
 * expo-sqlite on iOS truncates a string at U+0000. Removes direction overrides, which would reverse
 * the text around the name, and lone surrogates, which UTF-8 cannot store.
 */
export function normalizeName(text: string): string {
  return [...text]
    .filter((codePoint) => !DIRECTION_OVERRIDE_OR_LONE_SURROGATE.test(codePoint))
    .join('')
    .replace(CONTROL_CHARACTERS, ' ')
    .trim();
}

/** A grapheme beyond MAX_CODE_POINTS_PER_GRAPHEME counts once for each of its code points. */
export function getNameLength(text: string): number {
  return [...splitGraphemes(normalizeName(text))]
    .map((grapheme) => [...grapheme].length)
    .reduce((length, count) => length + (count > MAX_CODE_POINTS_PER_GRAPHEME ? count : 1), 0);
}

export function validateName(field: NameField, text: string): NameError | null {
  if (!VISIBLE_CHARACTER.test(normalizeName(text))) {
    return 'empty';
  }
  return getNameLength(text) > MAX_NAME_LENGTHS[field] ? 'tooLong' : null;
}

/** Returns `names` as they are stored. Throws when either fails `validateName`. */
export function parseNames(names: CreationNames): CreationNames {
  return {
    title: parseName('title', names.title),
    artistName: parseName('artistName', names.artistName),
  };
}

/** Like `parseNames`, but an empty name becomes null: a draft needs neither. */
export function parseDraftNames(names: CreationNames): Record<NameField, string | null> {
  const parseOptionalName = (field: NameField): string | null =>
    validateName(field, names[field]) === 'empty' ? null : parseName(field, names[field]);
  return { title: parseOptionalName('title'), artistName: parseOptionalName('artistName') };
}

function parseName(field: NameField, text: string): string {
  const error = validateName(field, text);
  if (error) {
    throw new RangeError(`${field} failed validation with error "${error}"`);
  }
  return normalizeName(text);
}
