import { MMKVLoader } from 'react-native-mmkv-storage';

import type { KeyValueStorage } from '@/services/key-value-storage';

/** Each `instanceId` is one MMKV file. */
export function createDeviceKeyValueStorage(instanceId: 'default' | 'settings'): KeyValueStorage {
  const mmkv = new MMKVLoader().withInstanceID(instanceId).initialize();
  return {
    getString: (key) => mmkv.getString(key) ?? null,
    setString(key, value) {
      // The native setString returns true even when MMKV's write fails, so read the value back.
      mmkv.setString(key, value);
      if (mmkv.getString(key) !== value) {
        throw new Error(`MMKV did not store the value for key "${key}"`);
      }
    },
  };
}
