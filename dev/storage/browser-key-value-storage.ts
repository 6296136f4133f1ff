import type { KeyValueStorage } from '@/services/key-value-storage';

export function createBrowserKeyValueStorage(): KeyValueStorage {
  return {
    getString: (key) => localStorage.getItem(key),
    setString: (key, value) => localStorage.setItem(key, value),
  };
}
