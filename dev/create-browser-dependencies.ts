import { randomUUID } from 'expo-crypto';

import { createModelLibraryLoader } from '@/rendering/three/model-library-loader';
import type { AppDependencies } from '@/services/app-dependencies';
import { bundledContent } from '@/services/bundled-content';
import { deviceDatabaseFile } from '@/services/device/database-file';
import { getDeviceLanguage } from '@/services/device/language';
import { createErrorLog } from '@/services/error-log';

import type { FakeAr } from './ar/create-fake-ar';
import { createFakeCameraPermission } from './ar/fake-camera-permission';
import { browserAssetReader } from './rendering/browser-asset-reader';
import { createBrowserThumbnailStorage } from './rendering/browser-thumbnail-storage';
import type { Scenario } from './scenarios/scenarios';
import { createBrowserSpeech } from './speech/browser-speech';
import { createBrowserKeyValueStorage } from './storage/browser-key-value-storage';

export async function createBrowserDependencies(
  scenario: Scenario,
  { arSession, arViews }: FakeAr,
): Promise<AppDependencies> {
  const settingsStorage = createBrowserKeyValueStorage('settings');
  const errorLog = createErrorLog(settingsStorage, Date.now);
  const loadModelLibrary = createModelLibraryLoader(bundledContent, browserAssetReader);

  return {
    content: bundledContent,
    deviceLanguage: getDeviceLanguage(),
    deviceDescription: 'Simulated phone',
    arSession,
    arViews,
    cameraPermission: createFakeCameraPermission(scenario.cameraStatus),
    databaseFile: deviceDatabaseFile,
    keyValueStorage: createBrowserKeyValueStorage('default'),
    settingsStorage,
    errorLog,
    logError: errorLog.logError,
    thumbnailStorage: await createBrowserThumbnailStorage(loadModelLibrary),
    speech: createBrowserSpeech(),
    assetReader: browserAssetReader,
    loadModelLibrary,
    getTimestamp: Date.now,
    getMonotonicTime: () => performance.now(),
    generateId: randomUUID,
  };
}
