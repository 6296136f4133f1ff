import { findById } from '@/domain/content';
import type { Creation } from '@/domain/creation';
import { sortNewestFirst } from '@/domain/creation-rules';
import type { Preferences } from '@/domain/preferences';
import { createObjectStates, type ObjectStates } from '@/domain/progress';
import type { QuizResults } from '@/domain/quiz';
import { addSculpturesOfFoundObjects, type SeenSculptures } from '@/domain/seen-sculptures';

import type { AppDependencies } from './app-dependencies';
import { createCreationRepository, type CreationRepository } from './database/creation-repository';
import { migrateDatabase, MIGRATIONS } from './database/migrations';
import { createProgressRepository, type ProgressRepository } from './database/progress-repository';
import { createPreferencesRepository, type PreferencesRepository } from './preferences-repository';

export { DatabaseTooNewError } from './database/migrations';

/** The stored state at start-up, reconciled with the content package. Parts load on demand. */
interface SavedData {
  preferences: Preferences;
  objectStates: ObjectStates;
  quizResults: QuizResults;
  seenSculptures: SeenSculptures;
  creations: Creation[];
}

export interface AppStorage {
  savedData: SavedData;
  preferencesRepository: PreferencesRepository;
  progressRepository: ProgressRepository;
  creationRepository: CreationRepository;
}

/** Rejects with `DatabaseTooNewError` or the cause, with the connection closed and no data lost. */
export async function openStorage(
  dependencies: Pick<
    AppDependencies,
    'content' | 'databaseFile' | 'keyValueStorage' | 'settingsStorage' | 'logError'
  >,
): Promise<AppStorage> {
  const { content, databaseFile } = dependencies;
  const connection = await databaseFile.openConnection();
  try {
    await connection.execAsync('PRAGMA journal_mode = WAL');
    await migrateDatabase(connection, MIGRATIONS);
    // Enabled after the migrations, so that rebuilding Creation in one cannot cascade to Part.
    await connection.execAsync('PRAGMA foreign_keys = ON');

    const preferencesRepository = createPreferencesRepository(dependencies);
    const progressRepository = createProgressRepository(connection);
    const creationRepository = createCreationRepository(connection);

    const objectIds = content.objects.map((object) => object.id);
    const quizResults = await progressRepository.loadQuizResults();
    const objectStates = createObjectStates(objectIds, await progressRepository.loadObjectStates());
    const seenEntries = (await progressRepository.loadSeenSculptures())
      .filter(({ sculptureId }) => findById(content.sculptures, sculptureId))
      .map((seenSculpture) => [seenSculpture.sculptureId, seenSculpture]);
    const savedData: SavedData = {
      preferences: preferencesRepository.loadPreferences(objectIds),
      objectStates,
      seenSculptures: addSculpturesOfFoundObjects(
        Object.fromEntries(seenEntries),
        content.objects,
        objectStates,
      ),
      quizResults: Object.fromEntries(quizResults.map((result) => [result.quizId, result])),
      creations: sortNewestFirst(await creationRepository.loadCreations()),
    };
    return { savedData, preferencesRepository, progressRepository, creationRepository };
  } catch (error) {
    await connection.closeAsync();
    throw error;
  }
}
