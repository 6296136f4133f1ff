const PAGE_SIZE = 16_384;

/**
 * Keeps its bytes as MMKV 1.3 does: a write appends, a full file is compacted to its start and may
 * double, and `clearStore` truncates it to one page. None of these zeroes an old value.
 */
function createMmkvFile() {
  const values = new Map<string, string>();
  let bytes = Buffer.alloc(PAGE_SIZE);
  let offset = 0;

  function appendEntry(key: string, value: string) {
    offset += bytes.write(key + value, offset);
  }

  return {
    getString: (key: string) => values.get(key),
    setString(key: string, value: string) {
      const entrySize = Buffer.byteLength(key + value);
      if (offset + entrySize >= bytes.length) {
        offset = 0;
        values.forEach((liveValue, liveKey) => appendEntry(liveKey, liveValue));
        while (offset + entrySize >= bytes.length) {
          bytes = Buffer.concat([bytes], 2 * bytes.length);
        }
      }
      appendEntry(key, value);
      values.set(key, value);
      return true;
    },
    clearStore() {
      values.clear();
      bytes = bytes.subarray(0, PAGE_SIZE);
      offset = 0;
    },
    readBytes: () => bytes,
  };
}

/** Keyed by instance id. */
export const mmkvFiles = new Map<string, ReturnType<typeof createMmkvFile>>();

/** Stands in for the export of react-native-mmkv-storage. Each `initialize` starts an empty file. */
export class MMKVLoader {
  withInstanceID(instanceId: string) {
    return {
      initialize() {
        mmkvFiles.set(instanceId, createMmkvFile());
        return mmkvFiles.get(instanceId);
      },
    };
  }
}
