const MEBIBYTE = 1024 * 1024;
const MAX_VALUE_BYTES = 2 * MEBIBYTE;
const MAX_TOTAL_BYTES = 6 * MEBIBYTE;

/** Returns an in-memory AsyncStorage with Android's limits on one value and on the total. */
export function createFakeStorage() {
  const valuesByKey = new Map();

  return {
    valuesByKey,
    getAllKeys: async () => [...valuesByKey.keys()],

    async getItem(key) {
      const value = valuesByKey.get(key) ?? null;
      if (value !== null && Buffer.byteLength(value) > MAX_VALUE_BYTES) {
        throw new Error('Row too big to fit into CursorWindow');
      }
      return value;
    },

    async setItem(key, value) {
      const values = [...new Map(valuesByKey).set(key, value).values()];
      if (Buffer.byteLength(values.join('')) > MAX_TOTAL_BYTES) {
        throw new Error('database or disk is full');
      }
      valuesByKey.set(key, value);
    },

    async removeItem(key) {
      valuesByKey.delete(key);
    },
  };
}
