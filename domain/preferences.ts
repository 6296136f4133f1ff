import type { Language } from './language';

export type TutorialTopic = 'search' | 'build';

/** The small values that are read often and stored outside SQLite. */
export interface Preferences {
  /** Null until Welcome is confirmed. */
  language: Language | null;
  searchTutorialDone: boolean;
  buildTutorialDone: boolean;
  /** A permutation of the content package's object ids. */
  hintOrder: string[];
  /** Empty until a creation is signed. */
  lastArtistName: string;
}

export function createDefaultPreferences(objectIds: readonly string[]): Preferences {
  return {
    language: null,
    searchTutorialDone: false,
    buildTutorialDone: false,
    hintOrder: [...objectIds],
    lastArtistName: '',
  };
}
