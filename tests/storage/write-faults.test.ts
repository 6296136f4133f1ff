import { waitForWrites } from '@/dev/storage/wait-for-writes';
import { MAX_PART_COUNT } from '@/domain/creation';
import type { AppStores } from '@/store/create-app-stores';

import {
  buildParts,
  failNthOperation,
  failOperations,
  readState,
  readStateAfterRestart,
  recordOperations,
  retryWrites,
  startApp,
  startSeededApp,
  type SavedState,
} from './storage-harness';

const NEW_NAMES = { title: 'Early Bird', artistName: 'Mia' };

const WRITING_OPERATIONS: Record<string, (stores: AppStores) => unknown> = {
  find: ({ progress }) => progress.getState().markObjectFound('ring'),
  collect: ({ progress }) => progress.getState().collectObject('cone'),
  'quiz answer': ({ progress }) => progress.getState().recordQuizAnswer('open', false),
  'quiz skip': ({ progress }) => progress.getState().skipQuiz('open'),
  'first autosave': ({ creations }) => creations.getState().saveParts('new', buildParts('new', 1)),
  autosave: ({ creations }) =>
    creations.getState().saveParts('draft', buildParts('draft', MAX_PART_COUNT)),
  finish: ({ creations }) => creations.getState().finishCreation('draft', NEW_NAMES),
  rename: ({ creations }) => creations.getState().renameCreation('finished', NEW_NAMES),
  duplicate: ({ creations }) => creations.getState().duplicateCreation('finished'),
  'emptying a draft': ({ creations }) => creations.getState().saveParts('draft', []),
  'front change': ({ creations }) => creations.getState().setFrontAzimuth('finished', 1),
  'seen sculpture': ({ progress }) => progress.getState().markSculptureSeen('plain-sculpture'),
  favorite: ({ progress }) => progress.getState().toggleFavorite('cone-sculpture'),
  'language change': ({ preferences }) => preferences.getState().setLanguage('en'),
  'hint move': ({ preferences }) => preferences.getState().moveHint('ring', 0),
  'tutorial completion': ({ preferences }) => preferences.getState().completeTutorial('build'),
};

describe.each(Object.entries(WRITING_OPERATIONS))('%s', (_name, runOperation) => {
  let oldState: SavedState;
  let newState: SavedState;
  let writeIndices: number[];

  beforeAll(async () => {
    const { device, stores } = await startSeededApp();
    oldState = await readState(stores);
    const operations = recordOperations(device);
    await runOperation(stores);
    await waitForWrites(stores);
    newState = await readState(stores);
    // A checkpoint follows the commit, so its failure fails no write.
    const writes = operations.filter(
      ({ kind, target }) => kind === 'write' && !target.includes('checkpoint'),
    );
    writeIndices = [...writes.keys()];
  });

  async function runWithFailure(writeIndex: number) {
    const { device, stores } = await startSeededApp();
    failNthOperation(device, 'write', writeIndex);
    await runOperation(stores);
    await waitForWrites(stores);
    return { device, stores };
  }

  test('writes a changed state', () => {
    expect(newState).not.toEqual(oldState);
    expect(writeIndices).not.toHaveLength(0);
  });

  test('reports the failure of any write and keeps the new state in memory', async () => {
    for (const writeIndex of writeIndices) {
      const { stores } = await runWithFailure(writeIndex);

      expect(stores.writeQueue.getState().status).toBe('failed');
      expect(await readState(stores)).toEqual(newState);
    }
  });

  test('restarts with wholly old or wholly new data after any write fails', async () => {
    for (const writeIndex of writeIndices) {
      const { device } = await runWithFailure(writeIndex);

      const { database, preferences } = await readStateAfterRestart(device);

      expect([oldState.database, newState.database]).toContainEqual(database);
      expect([oldState.preferences, newState.preferences]).toContainEqual(preferences);
    }
  });

  test('completes on retry after any write fails', async () => {
    for (const writeIndex of writeIndices) {
      const { device, stores } = await runWithFailure(writeIndex);

      await retryWrites(stores);

      expect(stores.writeQueue.getState().status).toBe('idle');
      expect(await readStateAfterRestart(device)).toEqual(newState);
    }
  });
});

test('one retry stores every operation made while all writes failed', async () => {
  const { device, stores } = await startSeededApp();
  failOperations(device, 'write');
  for (const name of ['find', 'autosave', 'finish', 'duplicate', 'hint move']) {
    await WRITING_OPERATIONS[name](stores);
  }
  await retryWrites(stores);
  const expectedState = await readState(stores);

  device.faults.clearFaults();
  await retryWrites(stores);

  expect(await readStateAfterRestart(device)).toEqual(expectedState);
});

describe('when SQLite itself reports SQLITE_FULL', () => {
  async function autosaveIntoFullDatabase() {
    const { device } = await startSeededApp();
    const connection = await device.databaseFile.openConnection();
    jest.spyOn(device.databaseFile, 'openConnection').mockResolvedValueOnce(connection);
    const stores = await startApp(device);
    const oldState = await readState(stores);
    // SQLite raises a lower limit to the current page count.
    await connection.execAsync('PRAGMA max_page_count = 1');
    WRITING_OPERATIONS.autosave(stores);
    await waitForWrites(stores);
    return { device, stores, connection, oldState };
  }

  test('a failed autosave keeps the stored parts', async () => {
    const { device, stores, oldState } = await autosaveIntoFullDatabase();

    expect(stores.writeQueue.getState().status).toBe('failed');
    expect(await readStateAfterRestart(device)).toEqual(oldState);
  });

  test('a retry stores the new parts once there is space', async () => {
    const { device, stores, connection } = await autosaveIntoFullDatabase();

    await connection.execAsync('PRAGMA max_page_count = 1000');
    await retryWrites(stores);

    const { loadParts } = (await startApp(device)).creations.getState();
    expect(await loadParts('draft')).toEqual(buildParts('draft', MAX_PART_COUNT));
  });
});
