import { createStore, type StoreApi } from 'zustand/vanilla';

import { moveHint } from '@/domain/hint-order';
import type { Language } from '@/domain/language';
import type { Preferences, TutorialTopic } from '@/domain/preferences';

import type { StoreDependencies } from './store-dependencies';

export interface PreferencesState extends Preferences {
  setLanguage: (language: Language) => void;
  completeTutorial: (topic: TutorialTopic) => void;
  moveHint: (objectId: string, toIndex: number) => void;
  updatePreferences: (changes: Partial<Preferences>) => void;
}

export function createPreferencesStore({
  storage,
  enqueueWrite,
  getTimestamp,
}: StoreDependencies): StoreApi<PreferencesState> {
  return createStore<PreferencesState>((set, get) => {
    function updatePreferences(changes: Partial<Preferences>): void {
      set(changes);
      enqueueWrite('preferences', () =>
        storage.preferencesRepository.savePreferences(get(), getTimestamp()),
      );
    }

    return {
      ...storage.savedData.preferences,
      setLanguage: (language) => updatePreferences({ language }),
      completeTutorial: (topic) =>
        updatePreferences(
          topic === 'search' ? { searchTutorialDone: true } : { buildTutorialDone: true },
        ),
      moveHint: (objectId, toIndex) =>
        updatePreferences({ hintOrder: moveHint(get().hintOrder, objectId, toIndex) }),
      updatePreferences,
    };
  });
}
