import { act, fireEvent, screen } from '@testing-library/react-native';
import { renderRouter } from 'expo-router/testing-library';
import { useEffect } from 'react';

import { AppRoot } from '@/app-root';
import { useStores } from '@/context/stores-context';
import { createFakeAr } from '@/dev/ar/create-fake-ar';
import { createFakeCameraPermission } from '@/dev/ar/fake-camera-permission';
import { injectFailure } from '@/dev/scenarios/inject-failure';
import { getScenario, type Scenario } from '@/dev/scenarios/scenarios';
import { seedStorage } from '@/dev/scenarios/seed-storage';
import { createFakeSpeech } from '@/dev/speech/fake-speech';
import { createMemoryKeyValueStorage } from '@/dev/storage/memory-key-value-storage';
import { createMemoryThumbnailStorage } from '@/dev/storage/memory-thumbnail-storage';
import type { AppDependencies } from '@/services/app-dependencies';
import { createErrorLog } from '@/services/error-log';
import type { AppStores } from '@/store/create-app-stores';
import { testContent } from '@/tests/support/test-content';

import { diskAssetReader, loadTestModelLibrary } from './load-test-model-library';
import { createSqliteDatabaseFile } from './sqlite-database-file';

const WAIT_STEP_MS = 250;
const WAIT_TIMEOUT_MS = 60_000;

interface RenderAppOptions extends Partial<Scenario> {
  url?: string;
  dependencies?: Partial<AppDependencies>;
}

/** Starts the app on its real routes and real SQLite, in a scenario of dev/, with fake timers. */
export async function renderApp(scenarioName: string, options: RenderAppOptions = {}) {
  const { url = '/', dependencies: replacedDependencies, ...overrides } = options;
  const scenario = getScenario(scenarioName, overrides);
  const { arSession, arViews, arControls } = createFakeAr(testContent, {
    isSupported: scenario.isArSupported,
    canStart: scenario.canArStart,
    isAutomatic: false,
  });
  const cameraPermission = createFakeCameraPermission(scenario.cameraStatus);
  const settingsStorage = createMemoryKeyValueStorage();
  const errorLog = createErrorLog(settingsStorage, () => Date.now());
  const speech = createFakeSpeech();
  let idCount = 0;
  const baseDependencies: AppDependencies = {
    content: testContent,
    deviceLanguage: 'en',
    deviceDescription: 'Test phone · iOS 18.2',
    arSession,
    arViews,
    cameraPermission,
    databaseFile: createSqliteDatabaseFile(),
    keyValueStorage: createMemoryKeyValueStorage(),
    settingsStorage,
    errorLog,
    logError: errorLog.logError,
    thumbnailStorage: createMemoryThumbnailStorage(),
    speech,
    assetReader: diskAssetReader,
    loadModelLibrary: loadTestModelLibrary,
    getTimestamp: () => Date.now(),
    getMonotonicTime: () => performance.now(),
    generateId: () => `id-${++idCount}`,
    ...replacedDependencies,
  };
  await seedStorage(baseDependencies, scenario);
  const dependencies = injectFailure(baseDependencies, scenario.failure);

  /** Starts the app again on the same storage, and returns the new stores. */
  async function restartApp(restartUrl = '/') {
    screen.unmount();
    return mountApp(dependencies, restartUrl);
  }

  const stores = await mountApp(dependencies, url);
  return {
    stores,
    dependencies,
    faults: dependencies.faults,
    arControls,
    cameraPermission,
    speech,
    restartApp,
  };
}

export async function mountApp(
  dependencies: AppDependencies,
  initialUrl: string,
): Promise<AppStores> {
  const receiveStores = jest.fn();

  function StoresProbe() {
    const stores = useStores();
    useEffect(() => void receiveStores(stores), [stores]);
    return null;
  }

  renderRouter('app', {
    initialUrl,
    wrapper: ({ children }) => (
      <AppRoot dependencies={dependencies}>
        <StoresProbe />
        {children}
      </AppRoot>
    ),
  });
  await advanceTime(0);
  return receiveStores.mock.lastCall?.[0];
}

/** Advances the fake timers and settles the promises and renders that follow. */
export async function advanceTime(durationMs: number) {
  await act(() => jest.advanceTimersByTimeAsync(durationMs));
}

/** Advances the fake timers until `predicate` is truthy. */
export async function waitUntil(predicate: () => unknown) {
  for (let elapsedMs = 0; !predicate(); elapsedMs += WAIT_STEP_MS) {
    if (elapsedMs > WAIT_TIMEOUT_MS) {
      throw new Error(`predicate was still false after ${WAIT_TIMEOUT_MS} ms`);
    }
    await advanceTime(WAIT_STEP_MS);
  }
}

export async function pressButton(name: string | RegExp) {
  fireEvent.press(await screen.findByRole('button', { name }));
  await advanceTime(0);
}
