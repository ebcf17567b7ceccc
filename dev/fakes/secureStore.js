const VALID_KEY_PATTERN = /^[\w.-]+$/;

export function createFakeSecureStore() {
  const values = new Map();
  return {
    values,
    getItem: async (key) => values.get(key) ?? null,
    removeItem: async (key) => values.delete(key),
    async setItem(key, value) {
      if (!VALID_KEY_PATTERN.test(key)) throw new Error(`Invalid SecureStore key "${key}".`);
      values.set(key, value);
    },
  };
}
