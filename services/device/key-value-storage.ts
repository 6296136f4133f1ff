import { MMKVLoader } from 'react-native-mmkv-storage';

import type { KeyValueStorage } from '@/services/key-value-storage';

// The largest memory page of a phone, and thus the largest size of a cleared MMKV file.
const MAX_PAGE_SIZE = 16_384;

/** Each `instanceId` is one MMKV file. */
export function createDeviceKeyValueStorage(instanceId: 'default' | 'settings'): KeyValueStorage {
  const mmkv = new MMKVLoader().withInstanceID(instanceId).initialize();

  function setString(key: string, value: string): void {
    // The native setString returns true even when MMKV's write fails, so read the value back.
    mmkv.setString(key, value);
    if (mmkv.getString(key) !== value) {
      throw new Error(`MMKV did not store the value for key ${key}`);
    }
  }

  return {
    getString: (key) => mmkv.getString(key) ?? null,
    setString,
    erase() {
      // MMKV appends each value. clearStore truncates the file to one page and rewinds it, but
      // leaves the bytes of that page, so a value of the same size has to overwrite them.
      mmkv.clearStore();
      setString('padding', '0'.repeat(MAX_PAGE_SIZE));
      mmkv.clearStore();
    },
  };
}
