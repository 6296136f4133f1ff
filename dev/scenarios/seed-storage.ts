import { SAMPLE_FIGURES } from '@/dev/sample-figures';
import { waitForWrites } from '@/dev/storage/wait-for-writes';
import { OBJECT_COUNT } from '@/domain/content';
import { MAX_PART_COUNT, type Part } from '@/domain/creation';
import { copyParts } from '@/domain/creation-rules';
import { MIN_INVITATION_OBJECT_COUNT } from '@/domain/progress';
import type { AppDependencies } from '@/services/app-dependencies';
import { openStorage } from '@/services/open-storage';
import { createAppStores, type AppStores } from '@/store/create-app-stores';

import type { Scenario } from './scenarios';

const FUTURE_SCHEMA_VERSION = 999;
const SEED_AGE_MS = 60_000;
const REPETITION_OFFSET_M = 0.04;

/** Writes `scenario` into empty storage through the app's own stores. */
export async function seedStorage(
  dependencies: AppDependencies,
  scenario: Scenario,
): Promise<void> {
  const connection = await dependencies.databaseFile.openConnection();
  const storage = await openStorage({
    ...dependencies,
    databaseFile: { ...dependencies.databaseFile, openConnection: async () => connection },
  });
  // Distinct timestamps in the recent past give the seeded records a fixed order.
  let timestamp = dependencies.getTimestamp() - SEED_AGE_MS;
  const stores = createAppStores({ ...dependencies, getTimestamp: () => ++timestamp }, storage);

  seedPreferences(stores, dependencies, scenario);
  seedProgress(stores, dependencies, scenario);
  seedCreations(stores, dependencies, scenario);
  await waitForWrites(stores);

  if (scenario.failure === 'newerDatabase') {
    await connection.execAsync(`PRAGMA user_version = ${FUTURE_SCHEMA_VERSION}`);
  }
  await connection.closeAsync();
}

function seedPreferences(
  stores: AppStores,
  { deviceLanguage, getTimestamp }: AppDependencies,
  scenario: Scenario,
): void {
  stores.preferences.getState().updatePreferences({
    language: scenario.isOnboarded ? deviceLanguage : null,
    searchTutorialDone: scenario.isOnboarded,
    buildTutorialDone: scenario.buildTutorialDone,
    isLoanModeEnabled: scenario.isLoanModeEnabled,
    lastUsedAt: getTimestamp() - scenario.idleMs,
    hasSeenFinale: scenario.foundCount === OBJECT_COUNT,
    hasSeenBuildInvitation: scenario.collectedCount >= MIN_INVITATION_OBJECT_COUNT,
  });
}

function seedProgress(stores: AppStores, { content }: AppDependencies, scenario: Scenario): void {
  const { markObjectFound, collectObject, markSculptureSeen } = stores.progress.getState();
  content.sculptures
    .filter(({ hiddenObjectId }) => hiddenObjectId === null)
    .slice(0, scenario.seenWithoutObjectCount)
    .forEach(({ id }) => markSculptureSeen(id));
  content.objects.slice(0, scenario.foundCount).forEach(({ id }) => markObjectFound(id));
  content.objects.slice(0, scenario.collectedCount).forEach(({ id }) => collectObject(id));
}

/** The ids are "creation-1", "creation-2" and so on, newest first, with the drafts last. */
function seedCreations(
  stores: AppStores,
  { generateId }: AppDependencies,
  scenario: Scenario,
): void {
  const { saveParts, finishCreation } = stores.creations.getState();
  for (let index = scenario.finishedCreationCount + scenario.draftCount - 1; index >= 0; index--) {
    const creationId = `creation-${index + 1}`;
    const { title, parts } = SAMPLE_FIGURES[index % SAMPLE_FIGURES.length];
    saveParts(
      creationId,
      copyParts(scenario.hasFullCreations ? repeatToLimit(parts) : parts, creationId, generateId),
    );
    if (index < scenario.finishedCreationCount) {
      finishCreation(creationId, { title, artistName: 'Night Owl' });
    }
  }
}

/** Repeats `parts` behind each other, each copy joined to the part that it repeats. */
function repeatToLimit(parts: readonly Part[]): Part[] {
  return Array.from({ length: MAX_PART_COUNT }, (_, order) => {
    const part = parts[order % parts.length];
    const repetitionIndex = Math.floor(order / parts.length);
    const [x, y, z] = part.position;
    const position: Part['position'] = [x, y, z - repetitionIndex * REPETITION_OFFSET_M];
    return repetitionIndex === 0
      ? { ...part, order }
      : { ...part, id: `${part.id}-${repetitionIndex}`, parentPartId: part.id, position, order };
  });
}
