import { waitForWrites } from '@/dev/storage/wait-for-writes';
import { MAX_CREATION_COUNT } from '@/domain/creation';
import { AUTOSAVE_DEBOUNCE_MS } from '@/features/workshop/editor/autosave';

import {
  buildParts,
  failOperations,
  fillWithCopies,
  getCreationIds,
  NAMES,
  openWorkshop,
  queryDatabase,
  readStateAfterRestart,
  retryWrites,
  startApp,
  startSeededApp,
  type TestDevice,
} from './storage-harness';

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.useRealTimers());

/** Adds a fourth part to "draft", whose autosave is then inside the debounce. */
async function startWithPendingAutosave() {
  const { device, stores } = await startSeededApp();
  const workshop = await openWorkshop(device, stores, 'draft');
  workshop.addPart('sphere');
  return { device, stores, workshop };
}

async function loadDraftAfterRestart(device: TestDevice) {
  return (await startApp(device)).creations.getState().loadParts('draft');
}

describe('a double tap', () => {
  test.each([
    ['markObjectFound', 'ring'],
    ['collectObject', 'cone'],
    ['skipQuiz', 'open'],
  ] as const)('on %s stores the result of the first tap', async (action, id) => {
    const { device, stores } = await startSeededApp();
    stores.progress.getState()[action](id);
    const { objectStates, quizResults } = stores.progress.getState();

    stores.progress.getState()[action](id);
    await waitForWrites(stores);

    const { database } = await readStateAfterRestart(device);
    expect(database).toMatchObject({ objectStates, quizResults });
  });

  test('on delete removes one creation', async () => {
    const { device, stores } = await startSeededApp();

    const { deleteCreation } = stores.creations.getState();
    await Promise.all([deleteCreation('draft'), deleteCreation('draft')]);

    expect(getCreationIds(await startApp(device))).toEqual(['finished']);
  });

  test('on duplicate cannot exceed MAX_CREATION_COUNT', async () => {
    const { stores } = await startSeededApp();
    const { duplicateCreation } = stores.creations.getState();
    await fillWithCopies(stores, MAX_CREATION_COUNT - 1);

    await Promise.allSettled([duplicateCreation('finished'), duplicateCreation('finished')]);

    expect(getCreationIds(stores)).toHaveLength(MAX_CREATION_COUNT);
  });
});

test('an undo during a write stores the undone figure', async () => {
  const { device, stores, workshop } = await startWithPendingAutosave();
  workshop.save();
  expect(stores.writeQueue.getState().status).toBe('writing');

  workshop.undo();
  await jest.advanceTimersByTimeAsync(AUTOSAVE_DEBOUNCE_MS);

  expect(await loadDraftAfterRestart(device)).toEqual(buildParts('draft', 3));
});

test('overlapping saves store every part of the later one', async () => {
  const { device, stores } = await startSeededApp();

  stores.creations.getState().saveParts('draft', buildParts('draft', 39));
  stores.creations.getState().saveParts('draft', buildParts('draft', 40));
  await waitForWrites(stores);

  expect(await loadDraftAfterRestart(device)).toEqual(buildParts('draft', 40));
});

test('a read that overlaps a save returns the saved parts', async () => {
  const { stores } = await startSeededApp();
  const partsPromise = stores.creations.getState().loadParts('draft');

  stores.creations.getState().saveParts('draft', buildParts('draft', 5));

  expect(await partsPromise).toEqual(buildParts('draft', 5));
});

test('a rename that replaces a failed autosave stores its parts', async () => {
  const { device, stores } = await startWithPendingAutosave();
  failOperations(device, 'write');
  await jest.advanceTimersByTimeAsync(AUTOSAVE_DEBOUNCE_MS);
  device.faults.clearFaults();

  stores.creations.getState().renameCreation('draft', NAMES);
  await retryWrites(stores);

  expect(await loadDraftAfterRestart(device)).toHaveLength(4);
});

test('a pending autosave does not restore a deleted creation', async () => {
  const { device, stores } = await startWithPendingAutosave();

  await stores.creations.getState().deleteCreation('draft');
  await jest.advanceTimersByTimeAsync(AUTOSAVE_DEBOUNCE_MS);

  expect(getCreationIds(await startApp(device))).toEqual(['finished']);
});

test('a pending autosave leaves no part after a reset that deletes creations', async () => {
  const { device, stores } = await startWithPendingAutosave();

  await stores.eraseVisitor();
  await jest.advanceTimersByTimeAsync(AUTOSAVE_DEBOUNCE_MS);

  expect(await queryDatabase(device, 'SELECT * FROM Part')).toEqual([]);
});

test('a pending autosave is stored after a reset that keeps creations', async () => {
  const { device, stores } = await startWithPendingAutosave();

  await stores.resetProgress();
  await jest.advanceTimersByTimeAsync(AUTOSAVE_DEBOUNCE_MS);

  expect(await loadDraftAfterRestart(device)).toHaveLength(4);
});

test('an object found again after a reset stays found', async () => {
  const { device, stores } = await startSeededApp();
  stores.progress.getState().markObjectFound('ring');
  await stores.resetProgress();

  stores.progress.getState().markObjectFound('ring');
  await waitForWrites(stores);

  const { database } = await readStateAfterRestart(device);
  expect(database.objectStates.ring.status).toBe('found');
});
