import type { KeyValueStorage } from '@/services/key-value-storage';

export function createMemoryKeyValueStorage(): KeyValueStorage {
  const values = new Map<string, string>();
  return {
    getString: (key) => values.get(key) ?? null,
    setString(key, value) {
      values.set(key, value);
    },
    erase: () => values.clear(),
  };
}
