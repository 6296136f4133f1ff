import { waitForWrites } from '@/dev/storage/wait-for-writes';
import type { AppStores } from '@/store/create-app-stores';

import {
  buildParts,
  createTestDevice,
  failNthOperation,
  failOperations,
  getCreationIds,
  readState,
  readStateAfterRestart,
  recordOperations,
  retryWrites,
  startApp,
  startSeededApp,
} from './storage-harness';

const DELETIONS: Record<string, (stores: AppStores) => Promise<boolean>> = {
  deleteCreation: (stores) => stores.creations.getState().deleteCreation('finished'),
  resetProgress: (stores) => stores.resetProgress(),
  eraseVisitor: (stores) => stores.eraseVisitor(),
};

describe.each(Object.entries(DELETIONS))('%s', (_name, runDeletion) => {
  async function runWithEachWriteFailing() {
    const { device: recordedDevice, stores: recordedStores } = await startSeededApp();
    const oldState = await readState(recordedStores);
    const operations = recordOperations(recordedDevice);
    await runDeletion(recordedStores);
    await waitForWrites(recordedStores);
    const writes = operations.filter(({ kind }) => kind === 'write');
    const newState = await readState(recordedStores);

    const runs = [];
    for (const writeIndex of writes.keys()) {
      const { device, stores } = await startSeededApp();
      failNthOperation(device, 'write', writeIndex);
      const isDeleted = await runDeletion(stores);
      await waitForWrites(stores);
      runs.push({ device, stores, expectedState: isDeleted ? newState : oldState });
    }
    expect(runs).not.toHaveLength(0);
    return runs;
  }

  test('changes memory only when it reports success, whichever write fails', async () => {
    for (const { stores, expectedState } of await runWithEachWriteFailing()) {
      expect(await readState(stores)).toEqual(expectedState);
    }
  });

  test('restarts with the result that it reported, whichever write fails', async () => {
    for (const { device, expectedState } of await runWithEachWriteFailing()) {
      expect(await readStateAfterRestart(device)).toEqual(expectedState);
    }
  });
});

describe('behind a save that failed on a full disk', () => {
  async function startWithFailedSave() {
    const { device, stores } = await startSeededApp();
    device.faults.failWhen(({ target }) => target.includes('INSERT INTO Part'));
    stores.creations.getState().saveParts('draft', buildParts('draft', 5));
    await waitForWrites(stores);
    return { device, stores };
  }

  test('eraseVisitor needs no successful write', async () => {
    const { device, stores } = await startWithFailedSave();
    failOperations(device, 'write');

    await stores.eraseVisitor();
    await waitForWrites(stores);

    expect(await readStateAfterRestart(device)).toEqual(
      await readStateAfterRestart(createTestDevice()),
    );
  });

  test('eraseVisitor ends the failure', async () => {
    const { stores } = await startWithFailedSave();

    await stores.eraseVisitor();
    await waitForWrites(stores);

    expect(stores.writeQueue.getState().status).toBe('idle');
  });

  test('resetProgress is stored', async () => {
    const { device, stores } = await startWithFailedSave();

    await stores.resetProgress();
    await waitForWrites(stores);

    const { database } = await readStateAfterRestart(device);
    expect(database.objectStates.sphere.status).toBe('locked');
  });

  test('resetProgress keeps the save for a retry', async () => {
    const { device, stores } = await startWithFailedSave();
    await stores.resetProgress();
    await waitForWrites(stores);

    device.faults.clearFaults();
    await retryWrites(stores);

    expect(await (await startApp(device)).creations.getState().loadParts('draft')).toHaveLength(5);
  });

  test('deleteCreation is stored', async () => {
    const { device, stores } = await startWithFailedSave();

    await stores.creations.getState().deleteCreation('finished');
    await waitForWrites(stores);

    expect(getCreationIds(await startApp(device))).toEqual(['draft']);
  });
});

test('eraseVisitor changes nothing when the file cannot be deleted', async () => {
  const { device, stores } = await startSeededApp();
  const expectedState = await readState(stores);
  failOperations(device, 'deleteFile');

  expect(await stores.eraseVisitor()).toBe(false);

  expect(await readState(stores)).toEqual(expectedState);
});

test('a completed reset does not clear the hint order at a later start', async () => {
  const { device, stores } = await startSeededApp();
  await stores.resetProgress();

  stores.preferences.getState().moveHint('ring', 0);
  await waitForWrites(stores);

  expect((await startApp(device)).preferences.getState().hintOrder[0]).toBe('ring');
});
