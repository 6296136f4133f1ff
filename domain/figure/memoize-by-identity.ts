/** Computes a value at the first call for a key, and keeps it for as long as that key lives. */
export function memoizeByIdentity<Key extends object, Value>(
  computeValue: (key: Key) => Value,
): (key: Key) => Value {
  const cache = new WeakMap<Key, Value>();
  return (key) => {
    let value = cache.get(key);
    if (value === undefined) {
      value = computeValue(key);
      cache.set(key, value);
    }
    return value;
  };
}
