export type StorageFailureCause = 'full' | 'corrupt' | 'unknown';

// SQLite's own messages: expo-sqlite on Android does not report a readable result code.
const FULL_MESSAGE = /disk is full|no space left/i;
const CORRUPT_MESSAGE = /malformed|not a database/i;

export function getStorageFailureCause(error: unknown): StorageFailureCause {
  if (CORRUPT_MESSAGE.test(String(error))) {
    return 'corrupt';
  }
  return FULL_MESSAGE.test(String(error)) ? 'full' : 'unknown';
}
