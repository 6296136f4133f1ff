export interface KeyValueStorage {
  getString(key: string): string | null;
  /** Throws when `value` was not stored. */
  setString(key: string, value: string): void;
}
