import { findById, type ContentPackage } from '@/domain/content';
import type { Creation } from '@/domain/creation';
import { sortNewestFirst } from '@/domain/creation-rules';
import type { Preferences } from '@/domain/preferences';
import { createObjectStates, type ObjectStates } from '@/domain/progress';
import type { QuizResults } from '@/domain/quiz';
import { addSculpturesOfFoundObjects, type SeenSculptures } from '@/domain/seen-sculptures';

import type { AppDependencies } from './app-dependencies';
import { createCreationRepository, type CreationRepository } from './database/creation-repository';
import { createDatabase, type Database } from './database/database';
import { probeDatabase } from './database/probe';
import { createProgressRepository, type ProgressRepository } from './database/progress-repository';
import { createPreferencesRepository, type PreferencesRepository } from './preferences-repository';

export { DatabaseTooNewError } from './database/migrations';

type StorageDependencies = Pick<
  AppDependencies,
  | 'content'
  | 'databaseFile'
  | 'keyValueStorage'
  | 'settingsStorage'
  | 'thumbnailStorage'
  | 'logError'
>;

interface Repositories {
  preferencesRepository: PreferencesRepository;
  progressRepository: ProgressRepository;
  creationRepository: CreationRepository;
}

/** The stored state at start-up, reconciled with the content package. Parts load on demand. */
interface SavedData {
  preferences: Preferences;
  objectStates: ObjectStates;
  quizResults: QuizResults;
  seenSculptures: SeenSculptures;
  creations: Creation[];
  /** True when the app was terminated between the SQLite and MMKV steps of `resetProgress`. */
  isResetPending: boolean;
}

export interface AppStorage extends Repositories {
  savedData: SavedData;
  /**
   * Deleting its file erases the visitor: a new file erases their preferences and thumbnails when
   * it is opened, which may be at the next start.
   */
  database: Pick<Database, 'open' | 'deleteFile'>;
  probeDatabase: () => Promise<void>;
}

/** Rejects with `DatabaseTooNewError` or the cause, with the connection closed and no data lost. */
export async function openStorage(dependencies: StorageDependencies): Promise<AppStorage> {
  const database = createDatabase(dependencies, () => eraseVisitorFiles(dependencies));
  const repositories: Repositories = {
    preferencesRepository: createPreferencesRepository(dependencies),
    progressRepository: createProgressRepository(database),
    creationRepository: createCreationRepository(database, dependencies.logError),
  };
  try {
    await database.open();
    const savedData = await loadSavedData(repositories, dependencies.content);
    return { ...repositories, database, savedData, probeDatabase: () => probeDatabase(database) };
  } catch (error) {
    await database.closeAsync();
    throw error;
  }
}

async function eraseVisitorFiles({
  keyValueStorage,
  thumbnailStorage,
  logError,
}: StorageDependencies): Promise<void> {
  try {
    for (const fileName of await thumbnailStorage.listFileNames()) {
      await thumbnailStorage.deleteThumbnail(fileName);
    }
  } catch (error) {
    // No creation names the remaining files, so the next thumbnail refresh deletes them.
    logError('thumbnail.erase', error);
  }
  keyValueStorage.erase();
}

async function loadSavedData(
  { preferencesRepository, progressRepository, creationRepository }: Repositories,
  { objects, sculptures }: ContentPackage,
): Promise<SavedData> {
  const objectIds = objects.map((object) => object.id);
  const objectStates = createObjectStates(objectIds, await progressRepository.loadObjectStates());
  const quizResults = await progressRepository.loadQuizResults();
  const seenSculptures = Object.fromEntries(
    (await progressRepository.loadSeenSculptures())
      .filter(({ sculptureId }) => findById(sculptures, sculptureId))
      .map((seenSculpture) => [seenSculpture.sculptureId, seenSculpture]),
  );
  return {
    preferences: preferencesRepository.loadPreferences(objectIds),
    objectStates,
    quizResults: Object.fromEntries(quizResults.map((result) => [result.quizId, result])),
    seenSculptures: addSculpturesOfFoundObjects(seenSculptures, objects, objectStates),
    creations: sortNewestFirst(await creationRepository.loadCreations()),
    isResetPending: await progressRepository.isResetPending(),
  };
}
