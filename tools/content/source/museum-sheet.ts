import { LANGUAGES, type Language, type Localized } from '@/domain/language';

import type { Problem } from '../problem';
import type { SourceMuseum, SourcePicture, SourceRow } from './content-source';
import type { RowReader } from './row-reader';
import { findDuplicates, type ParsedSheet } from './sheet-rules';

export const REQUIRED_MUSEUM_KEYS = ['name', 'about', 'imprint', 'accessibility'] as const;
const OPTIONAL_TEXT_KEYS = ['artist_name', 'artist_about'] as const;
const PICTURE_KEYS = ['artist_photo', 'logo'] as const;
const MUSEUM_KEYS = [...REQUIRED_MUSEUM_KEYS, ...OPTIONAL_TEXT_KEYS, ...PICTURE_KEYS];

type MuseumKey = (typeof MUSEUM_KEYS)[number];

interface MuseumEntry extends SourceRow {
  key: MuseumKey | undefined;
  text?: Record<Language, string>;
  picture?: SourcePicture;
}

export function parseMuseumEntry(row: RowReader): MuseumEntry {
  const key = row.readChoice('key', MUSEUM_KEYS);
  const entry = { location: row.location, key };
  const filledColumns = LANGUAGES.map((language) => `text_${language}`).filter((column) =>
    row.getCell(column),
  );
  if (filledColumns.length === 0 && !REQUIRED_MUSEUM_KEYS.some((required) => required === key)) {
    return entry;
  }
  return PICTURE_KEYS.some((pictureKey) => pictureKey === key)
    ? { ...entry, picture: parsePicture(row, filledColumns) }
    : { ...entry, text: row.readTranslations('text') };
}

/** A picture has no language, so its file name may be in either text column or in both. */
function parsePicture(row: RowReader, [column, otherColumn]: string[]): SourcePicture {
  if (otherColumn && row.getCell(otherColumn) !== row.getCell(column)) {
    const message = 'Both languages show the same picture.';
    row.reportProblem(otherColumn, message, 'Enter the same file name, or leave this cell empty.');
  }
  return { location: { ...row.location, column }, path: row.readFilePath(column, 'photos') };
}

export function checkMuseumEntries({ file, rows }: ParsedSheet<MuseumEntry>): Problem[] {
  const hasValue = (key: MuseumKey): boolean =>
    rows.some((row) => row.key === key && (row.text ?? row.picture));
  const missingKeys: MuseumKey[] = REQUIRED_MUSEUM_KEYS.filter((key) => !hasValue(key));
  if ((hasValue('artist_about') || hasValue('artist_photo')) && !hasValue('artist_name')) {
    missingKeys.push('artist_name');
  }
  return [
    ...findDuplicates(rows, 'key', 'key', 'Keep one row for each key.'),
    ...missingKeys.map((key) => ({
      file,
      column: 'key',
      message: `There is no row with the key "${key}".`,
      remedy: 'Add it, with its German and English text.',
    })),
  ];
}

export function createMuseum(entries: MuseumEntry[]): SourceMuseum {
  const findEntry = (key: MuseumKey): MuseumEntry | undefined =>
    entries.find((entry) => entry.key === key);
  const getTexts = <Field extends string>(field: Field, key: MuseumKey): Localized<Field> => {
    const { de = '', en = '' } = findEntry(key)?.text ?? {};
    return { [`${field}De`]: de, [`${field}En`]: en } as Localized<Field>;
  };
  return {
    ...getTexts('name', 'name'),
    ...getTexts('about', 'about'),
    ...getTexts('imprint', 'imprint'),
    ...getTexts('accessibility', 'accessibility'),
    ...getTexts('artistName', 'artist_name'),
    ...getTexts('artistAbout', 'artist_about'),
    artistPhoto: findEntry('artist_photo')?.picture ?? null,
    logo: findEntry('logo')?.picture ?? null,
  };
}
