import { reconcileHintOrder } from './hint-order';
import { LANGUAGES } from './language';
import { isTimestamp } from './timestamp';

export type TutorialTopic = 'search' | 'build';

/** Every reset clears "progress", erasing the visitor also clears "visitor", and "device" stays. */
export type PreferenceScope = 'progress' | 'visitor' | 'device';

// A parser returns a valid stored value unchanged, and the default for anything else.
const parseFlag = (value: unknown): boolean => value === true;
const parseText = (value: unknown): string => (typeof value === 'string' ? value : '');
const parseTimestamp = (value: unknown): number | null => (isTimestamp(value) ? value : null);
const parseHintOrder = (value: unknown, objectIds: readonly string[]): string[] =>
  reconcileHintOrder(Array.isArray(value) ? value : [], objectIds);

function createOptionParser<const Option>(
  options: readonly Option[],
): (value: unknown) => Option | null {
  return (value) => options.find((option) => option === value) ?? null;
}

/** The type, default, validation and scope of each preference. */
const PREFERENCE_FIELDS = {
  /** Null until Welcome is confirmed. */
  language: { scope: 'visitor', parse: createOptionParser(LANGUAGES) },
  searchTutorialDone: { scope: 'visitor', parse: parseFlag },
  buildTutorialDone: { scope: 'visitor', parse: parseFlag },
  /** A permutation of the content package's object ids. */
  hintOrder: { scope: 'progress', parse: parseHintOrder },
  /** Empty until a creation is signed. */
  lastArtistName: { scope: 'visitor', parse: parseText },
  isReadAloudEnabled: { scope: 'visitor', parse: parseFlag },
  hasSeenFinale: { scope: 'progress', parse: parseFlag },
  hasSeenBuildInvitation: { scope: 'progress', parse: parseFlag },
  /** Null until the visitor chooses. */
  workshopMode: { scope: 'visitor', parse: createOptionParser(['stage', 'ar']) },
  /** The time of the last touch. Recorded only in loan mode. */
  lastUsedAt: { scope: 'visitor', parse: parseTimestamp },
  isLoanModeEnabled: { scope: 'device', parse: parseFlag },
} as const;

type PreferenceFields = typeof PREFERENCE_FIELDS;

/** The small values that are read often and stored outside SQLite. */
export type Preferences = {
  -readonly [Name in keyof PreferenceFields]: ReturnType<PreferenceFields[Name]['parse']>;
};

const PREFERENCE_NAMES = Object.keys(PREFERENCE_FIELDS) as (keyof Preferences)[];

/** Each missing or invalid field of `document` takes its default. Unknown fields are dropped. */
export function parsePreferences(
  document: Partial<Record<keyof Preferences, unknown>>,
  objectIds: readonly string[],
): Preferences {
  return Object.fromEntries(
    PREFERENCE_NAMES.map((name) => [
      name,
      PREFERENCE_FIELDS[name].parse(document[name], objectIds),
    ]),
  ) as Preferences;
}

export function pickPreferences(
  preferences: Preferences,
  scopes: readonly PreferenceScope[],
): Partial<Preferences> {
  const names = PREFERENCE_NAMES.filter((name) => scopes.includes(PREFERENCE_FIELDS[name].scope));
  return Object.fromEntries(names.map((name) => [name, preferences[name]]));
}

export function getDefaultPreferences(
  scopes: readonly PreferenceScope[],
  objectIds: readonly string[],
): Partial<Preferences> {
  return pickPreferences(parsePreferences({}, objectIds), scopes);
}
