import './polyfills';

import { randomUUID } from 'expo-crypto';

import { createModelLibraryLoader } from '@/rendering/three/model-library-loader';
import { readDeviceThumbnail } from '@/rendering/three/read-device-thumbnail';
import { renderDeviceThumbnail } from '@/rendering/three/render-device-thumbnail';
import { createViroAr } from '@/rendering/viro/create-viro-ar';
import { bundledContent } from '@/services/bundled-content';
import { deviceAssetReader } from '@/services/device/asset-reader';
import { deviceCameraPermission } from '@/services/device/camera-permission';
import { deviceDatabaseFile } from '@/services/device/database-file';
import { getDeviceDescription } from '@/services/device/description';
import { createDeviceKeyValueStorage } from '@/services/device/key-value-storage';
import { getDeviceLanguage } from '@/services/device/language';
import { deviceSpeech } from '@/services/device/speech';
import { createDeviceThumbnailStorage } from '@/services/device/thumbnail-storage';
import { logUncaughtErrors } from '@/services/device/uncaught-errors';
import { createErrorLog } from '@/services/error-log';

import { registerApp } from './register-app';

const settingsStorage = createDeviceKeyValueStorage('settings');
const errorLog = createErrorLog(settingsStorage, Date.now);
const { logError } = errorLog;
const getMonotonicTime = (): number => performance.now();
logUncaughtErrors(logError);

const loadModelLibrary = createModelLibraryLoader(bundledContent, deviceAssetReader);

registerApp({
  content: bundledContent,
  deviceLanguage: getDeviceLanguage(),
  deviceDescription: getDeviceDescription(),
  ...createViroAr({ content: bundledContent, getMonotonicTime, logError }),
  cameraPermission: deviceCameraPermission,
  databaseFile: deviceDatabaseFile,
  keyValueStorage: createDeviceKeyValueStorage('default'),
  settingsStorage,
  errorLog,
  logError,
  thumbnailStorage: createDeviceThumbnailStorage(
    async (parts, frontAzimuthRad) =>
      renderDeviceThumbnail(await loadModelLibrary(), parts, frontAzimuthRad),
    readDeviceThumbnail,
  ),
  speech: deviceSpeech,
  assetReader: deviceAssetReader,
  loadModelLibrary,
  getTimestamp: Date.now,
  getMonotonicTime,
  generateId: randomUUID,
});
