import { parsePreferences, pickPreferences, type Preferences } from '@/domain/preferences';

import type { AppDependencies } from './app-dependencies';
import type { KeyValueStorage } from './key-value-storage';

export const PREFERENCES_KEY = 'playerProgress';
const DEVICE_SETTINGS_KEY = 'deviceSettings';
const PREFERENCES_VERSION = 1;

export interface PreferencesRepository {
  /** Each missing or invalid field takes its default, and the valid fields are kept. */
  loadPreferences(objectIds: readonly string[]): Preferences;
  savePreferences(preferences: Preferences, updatedAt: number): void;
}

/** Each storage holds one JSON document, which makes its write atomic. */
export function createPreferencesRepository({
  keyValueStorage,
  settingsStorage,
  logError,
}: Pick<
  AppDependencies,
  'keyValueStorage' | 'settingsStorage' | 'logError'
>): PreferencesRepository {
  function readDocument(storage: KeyValueStorage, key: string): object {
    const json = storage.getString(key) ?? '{}';
    try {
      return { ...JSON.parse(json) };
    } catch (error) {
      logError('preferences.parse', error);
      return {};
    }
  }

  return {
    loadPreferences: (objectIds) =>
      parsePreferences(
        {
          ...readDocument(keyValueStorage, PREFERENCES_KEY),
          ...readDocument(settingsStorage, DEVICE_SETTINGS_KEY),
        },
        objectIds,
      ),

    savePreferences(preferences, updatedAt) {
      const version = PREFERENCES_VERSION;
      const deviceSettings = pickPreferences(preferences, ['device']);
      const playerProgress = pickPreferences(preferences, ['progress', 'visitor']);
      settingsStorage.setString(
        DEVICE_SETTINGS_KEY,
        JSON.stringify({ version, ...deviceSettings }),
      );
      keyValueStorage.setString(
        PREFERENCES_KEY,
        JSON.stringify({ version, ...playerProgress, updatedAt }),
      );
    },
  };
}
