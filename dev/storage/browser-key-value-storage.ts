import type { KeyValueStorage } from '@/services/key-value-storage';

export function createBrowserKeyValueStorage(instanceId: string): KeyValueStorage {
  const prefix = `${instanceId}:`;
  return {
    getString: (key) => localStorage.getItem(prefix + key),
    setString: (key, value) => localStorage.setItem(prefix + key, value),
    erase: () =>
      Object.keys(localStorage)
        .filter((key) => key.startsWith(prefix))
        .forEach((key) => localStorage.removeItem(key)),
  };
}
