export interface KeyValueStorage {
  getString(key: string): string | null;
  /** Throws when `value` was not stored. */
  setString(key: string, value: string): void;
  /** Removes every key, and every byte of its current and earlier values. Throws on failure. */
  erase(): void;
}
