// The limit of Android's AsyncStorage for reading one value.
const MAX_READABLE_LENGTH = 2 * 1024 * 1024;

/** AsyncStorage in memory. Set `isFull` to make writes fail. */
export function createFakeStorage() {
  const values = new Map();

  function readValue(key) {
    if (values.get(key)?.length > MAX_READABLE_LENGTH)
      throw new Error('Row too big to fit into CursorWindow');
    return values.get(key) ?? null;
  }

  const storage = {
    values,
    isFull: false,
    getAllKeys: async () => [...values.keys()],
    multiGet: async (keys) => keys.map((key) => [key, readValue(key)]),
    multiRemove: async (keys) => keys.forEach((key) => values.delete(key)),
    async multiSet(pairs) {
      if (storage.isFull) throw new Error('database or disk is full (code 13 SQLITE_FULL)');
      pairs.forEach(([key, value]) => values.set(key, value));
    },
  };
  return storage;
}
