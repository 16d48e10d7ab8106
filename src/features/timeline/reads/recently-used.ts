/** A map that holds only the entries most recently read or written. */
export const recentlyUsed = <Key, Value>(capacity: number) => {
  const entries = new Map<Key, Value>();
  const set = (key: Key, value: Value) => {
    entries.delete(key);
    entries.set(key, value);
    if (entries.size > capacity) entries.delete(entries.keys().next().value as Key);
    return value;
  };
  const get = (key: Key) => {
    const value = entries.get(key);
    return value && set(key, value);
  };
  return { get, set };
};
