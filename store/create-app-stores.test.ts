import {
  createTestDevice,
  readState,
  readStateAfterRestart,
  startSeededApp,
} from '@/tests/storage/storage-harness';

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.useRealTimers());

async function resetSeededApp(action: 'resetProgress' | 'eraseVisitor') {
  const { device, stores } = await startSeededApp();
  stores.preferences.getState().updatePreferences({ hasSeenFinale: true });
  const oldState = await readState(stores);
  await stores[action]();
  await jest.runAllTimersAsync();
  return {
    device,
    oldState,
    newState: await readStateAfterRestart(device),
    firstLaunchState: await readStateAfterRestart(createTestDevice()),
  };
}

describe('resetProgress', () => {
  test('clears only progress from the database', async () => {
    const { oldState, newState, firstLaunchState } = await resetSeededApp('resetProgress');

    const { objectStates, quizResults, seenSculptures } = firstLaunchState.database;
    expect(newState.database).toEqual({
      ...oldState.database,
      objectStates,
      quizResults,
      seenSculptures,
    });
  });

  test('restores only the preferences of scope "progress"', async () => {
    const { oldState, newState, firstLaunchState } = await resetSeededApp('resetProgress');

    const { hintOrder, hasSeenFinale } = firstLaunchState.preferences;
    expect(newState.preferences).toEqual({ ...oldState.preferences, hintOrder, hasSeenFinale });
  });
});

describe('eraseVisitor', () => {
  test('restores the state of a first launch', async () => {
    const { newState, firstLaunchState } = await resetSeededApp('eraseVisitor');

    expect(newState).toEqual(firstLaunchState);
  });

  test('keeps the device settings', async () => {
    const { device, stores } = await startSeededApp();
    stores.preferences.getState().updatePreferences({ isLoanModeEnabled: true });

    await stores.eraseVisitor();
    await jest.runAllTimersAsync();

    expect((await readStateAfterRestart(device)).preferences.isLoanModeEnabled).toBe(true);
  });

  test('closes the idle prompt', async () => {
    const { stores } = await startSeededApp();
    stores.idlePrompt.getState().setIsOpen(true);

    await stores.eraseVisitor();

    expect(stores.idlePrompt.getState().isOpen).toBe(false);
  });

  test('deletes every thumbnail', async () => {
    const { device } = await resetSeededApp('eraseVisitor');

    expect(await device.thumbnailStorage.listFileNames()).toEqual([]);
  });
});
