import { reconcileHintOrder } from '@/domain/hint-order';
import { LANGUAGES } from '@/domain/language';
import type { Preferences } from '@/domain/preferences';

import type { KeyValueStorage } from './key-value-storage';

export const PREFERENCES_KEY = 'playerProgress';
const PREFERENCES_VERSION = 1;

export interface PreferencesRepository {
  /** Each missing or invalid field takes its default, and the valid fields are kept. */
  loadPreferences(objectIds: readonly string[]): Preferences;
  savePreferences(preferences: Preferences, updatedAt: number): void;
}

/** The stored JSON document. One key holds all fields, which makes each write atomic. */
interface PlayerProgress extends Preferences {
  version: number;
  updatedAt: number;
}

export function createPreferencesRepository(storage: KeyValueStorage): PreferencesRepository {
  return {
    loadPreferences(objectIds) {
      const { language, searchTutorialDone, buildTutorialDone, hintOrder, lastArtistName } =
        parseDocument(storage.getString(PREFERENCES_KEY) ?? '{}');
      return {
        language: LANGUAGES.find((candidate) => candidate === language) ?? null,
        searchTutorialDone: searchTutorialDone === true,
        buildTutorialDone: buildTutorialDone === true,
        hintOrder: reconcileHintOrder(Array.isArray(hintOrder) ? hintOrder : [], objectIds),
        lastArtistName: typeof lastArtistName === 'string' ? lastArtistName : '',
      };
    },

    savePreferences(preferences, updatedAt) {
      const playerProgress: PlayerProgress = {
        version: PREFERENCES_VERSION,
        language: preferences.language,
        searchTutorialDone: preferences.searchTutorialDone,
        buildTutorialDone: preferences.buildTutorialDone,
        hintOrder: preferences.hintOrder,
        lastArtistName: preferences.lastArtistName,
        updatedAt,
      };
      storage.setString(PREFERENCES_KEY, JSON.stringify(playerProgress));
    },
  };
}

function parseDocument(json: string): Partial<Record<keyof PlayerProgress, unknown>> {
  try {
    return JSON.parse(json) ?? {};
  } catch {
    return {};
  }
}
