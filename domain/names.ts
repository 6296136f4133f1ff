import { countGraphemes } from 'unicode-segmenter/grapheme';

export interface CreationNames {
  title: string;
  artistName: string;
}

export type NameField = keyof CreationNames;
export type NameError = 'empty' | 'tooLong';

/** In grapheme clusters, so that a composed emoji counts as 1. */
export const MAX_NAME_LENGTHS: Record<NameField, number> = { title: 50, artistName: 30 };

const CONTROL_CHARACTERS = /[\p{Cc}\u2028\u2029]+/gu;
// U+2800, the blank Braille pattern, draws nothing but has neither property.
const VISIBLE_CHARACTER = /[^\p{White_Space}\p{Default_Ignorable_Code_Point}\u2800]/u;

/**
 * Trims `text` and replaces pasted control characters with a space: a name has one line, and
 * expo-sqlite on iOS truncates a string at U+0000.
 */
export function normalizeName(text: string): string {
  return text.replace(CONTROL_CHARACTERS, ' ').trim();
}

export function getNameLength(text: string): number {
  return countGraphemes(normalizeName(text));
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

function parseName(field: NameField, text: string): string {
  const error = validateName(field, text);
  if (error) {
    throw new RangeError(`${field} failed validation with error "${error}"`);
  }
  return normalizeName(text);
}
