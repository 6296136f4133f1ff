import type { ContentPackage } from '@/domain/content';
import type { Language } from '@/domain/language';

import type { ArSession, ArViews } from './ar/ar-session';
import type { AssetReader } from './asset-reader';
import type { CameraPermission } from './camera-permission';
import type { ErrorLog, LogError } from './error-log';
import type { KeyValueStorage } from './key-value-storage';
import type { ModelLibraryLoader } from './model-library';
import type { Speech } from './speech';
import type { DatabaseFile } from './sql-connection';
import type { ThumbnailStorage } from './thumbnail-storage';

/** Everything that the app takes from its host. Each entry point creates one value. */
export interface AppDependencies {
  content: ContentPackage;
  deviceLanguage: Language;
  /** The model and operating system, as the device check shows them. */
  deviceDescription: string;
  arSession: ArSession;
  arViews: ArViews;
  cameraPermission: CameraPermission;
  databaseFile: DatabaseFile;
  /** Holds the visitor's preferences, and is erased with the visitor. */
  keyValueStorage: KeyValueStorage;
  /** Holds the device settings and the error log, which outlive a visitor. */
  settingsStorage: KeyValueStorage;
  errorLog: ErrorLog;
  logError: LogError;
  thumbnailStorage: ThumbnailStorage;
  speech: Speech;
  assetReader: AssetReader;
  loadModelLibrary: ModelLibraryLoader;
  /** Returns milliseconds since the Unix epoch. */
  getTimestamp: () => number;
  /** Returns milliseconds since an arbitrary origin. Setting the device's clock does not change it. */
  getMonotonicTime: () => number;
  generateId: () => string;
}
