import { LANGUAGES, type Language, type Localized } from '@/domain/language';

import type { Problem } from '../problem';
import type { SourceMuseum, SourcePicture, SourceRow, SourceSculpture } from './content-source';
import type { RowReader } from './row-reader';
import { isSampleCollection, SAMPLE_TEXT_PATTERN } from './sample-collection';
import { findDuplicates, type ParsedSheet } from './sheet-rules';

export const REQUIRED_MUSEUM_KEYS = ['name', 'about', 'imprint', 'accessibility'] as const;
const OPTIONAL_TEXT_KEYS = ['artist_name', 'artist_about'] as const;
const PICTURE_KEYS = ['artist_photo', 'logo'] as const;
const SETTING_KEYS = ['app_name', 'application_id'] as const;
export const MUSEUM_KEYS = [
  ...REQUIRED_MUSEUM_KEYS,
  ...OPTIONAL_TEXT_KEYS,
  ...PICTURE_KEYS,
  ...SETTING_KEYS,
];

// Both stores allow 30 characters for an app's name.
const MAX_LENGTHS_BY_KEY: Partial<Record<MuseumKey, number>> = {
  name: 100,
  artist_name: 100,
  app_name: 30,
};
// What Android and iOS both accept.
const APPLICATION_ID_PATTERN = /^[a-z][a-z0-9]*(\.[a-z][a-z0-9]*)+$/i;

type MuseumKey = (typeof MUSEUM_KEYS)[number];

interface MuseumEntry extends SourceRow {
  key: MuseumKey | undefined;
  text?: Record<Language, string>;
  picture?: SourcePicture;
  setting?: string;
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
  const maxLength = (key && MAX_LENGTHS_BY_KEY[key]) ?? Infinity;
  filledColumns.forEach((column) => row.checkLength(column, maxLength));

  if (PICTURE_KEYS.some((pictureKey) => pictureKey === key)) {
    const column = getValueColumn(row, filledColumns);
    const path = row.readFilePath(column, 'photos');
    return { ...entry, picture: { location: { ...row.location, column }, path } };
  }
  if (SETTING_KEYS.some((settingKey) => settingKey === key)) {
    return { ...entry, setting: parseSetting(row, key, getValueColumn(row, filledColumns)) };
  }
  return { ...entry, text: row.readTranslations('text') };
}

/** A picture or setting has no language, so it may stand in either text column or in both. */
function getValueColumn(row: RowReader, [column, otherColumn]: string[]): string {
  if (otherColumn && row.getCell(otherColumn) !== row.getCell(column)) {
    const message = 'This is the same in both languages.';
    row.reportProblem(otherColumn, message, 'Enter the same text, or leave this cell empty.');
  }
  return column;
}

function parseSetting(row: RowReader, key: MuseumKey | undefined, column: string): string {
  const text = row.getCell(column).replace(/\s+/g, ' ');
  if (key === 'application_id' && !APPLICATION_ID_PATTERN.test(text)) {
    const remedy =
      'Enter your web address reversed, in letters, digits and dots, such as de.stadtmuseum.findling.';
    row.reportProblem(column, `The app stores do not accept "${text}".`, remedy);
  }
  return text;
}

function findEntry(entries: MuseumEntry[], key: MuseumKey): MuseumEntry | undefined {
  return entries.find((entry) => entry.key === key);
}

export function checkMuseumEntries({ file, rows }: ParsedSheet<MuseumEntry>): Problem[] {
  const hasArtistPage =
    findEntry(rows, 'artist_about')?.text ?? findEntry(rows, 'artist_photo')?.picture;
  const requiredKeys: MuseumKey[] = hasArtistPage
    ? [...REQUIRED_MUSEUM_KEYS, 'artist_name']
    : [...REQUIRED_MUSEUM_KEYS];
  return [
    ...findDuplicates(rows, 'key', 'key', 'Keep one row for each key.'),
    ...requiredKeys.flatMap((key): Problem | [] => {
      const entry = findEntry(rows, key);
      if (!entry) {
        const message = `There is no row with the key "${key}".`;
        return {
          file,
          column: 'key',
          message,
          remedy: 'Add it, with its German and English text.',
        };
      }
      const message = `The row "${key}" is empty.`;
      return entry.text
        ? []
        : { ...entry.location, message, remedy: 'Add its German and English text.' };
    }),
  ];
}

/** `sculptures` is undefined when their sheet is unreadable. */
export function findSampleTexts(
  { rows }: ParsedSheet<MuseumEntry>,
  sculptures: SourceSculpture[] | undefined,
): Problem[] {
  const museumName = rows.find(({ key }) => key === 'name')?.text?.en ?? '';
  if (!sculptures || isSampleCollection(museumName, sculptures)) {
    return [];
  }
  return rows.flatMap(({ location, key, text }) =>
    LANGUAGES.flatMap((language) => {
      const phrase = text?.[language].match(SAMPLE_TEXT_PATTERN)?.[0];
      if (!phrase) {
        return [];
      }
      return {
        ...location,
        column: `text_${language}`,
        message: `The text for "${key}" is still the sample's: it says "${phrase}".`,
        remedy: "Replace it with your museum's own.",
      };
    }),
  );
}

export function createMuseum(entries: MuseumEntry[]): SourceMuseum {
  const getTexts = <Field extends string>(field: Field, key: MuseumKey): Localized<Field> => {
    const { de = '', en = '' } = findEntry(entries, key)?.text ?? {};
    return { [`${field}De`]: de, [`${field}En`]: en } as Localized<Field>;
  };
  return {
    ...getTexts('name', 'name'),
    ...getTexts('about', 'about'),
    ...getTexts('imprint', 'imprint'),
    ...getTexts('accessibility', 'accessibility'),
    ...getTexts('artistName', 'artist_name'),
    ...getTexts('artistAbout', 'artist_about'),
    artistPhoto: findEntry(entries, 'artist_photo')?.picture ?? null,
    logo: findEntry(entries, 'logo')?.picture ?? null,
    appName: findEntry(entries, 'app_name')?.setting ?? '',
    applicationId: findEntry(entries, 'application_id')?.setting ?? '',
  };
}
