export type StorageFailureCause = 'full' | 'damaged' | 'unknown';

// SQLite's own messages: expo-sqlite on Android does not report a readable result code.
const FULL_MESSAGE = /disk is full|no space left/i;
const DAMAGED_MESSAGE = /malformed|not a database/i;

export function getStorageFailureCause(error: unknown): StorageFailureCause {
  if (DAMAGED_MESSAGE.test(String(error))) {
    return 'damaged';
  }
  return FULL_MESSAGE.test(String(error)) ? 'full' : 'unknown';
}
