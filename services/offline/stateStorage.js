import { createSerialRunner } from '../../utils/serialRunner';
import { countBytes, MAX_VALUE_BYTES } from './storageLimits';

/**
 * Wraps `storage` for redux-persist, which by itself drops a failed write and overwrites a value
 * that it failed to read. `releaseSpace` resolves to false once it has nothing left to delete.
 */
export function createStateStorage({ storage, releaseSpace }) {
  const unsavedValuesByKey = new Map();
  const unreadableKeys = new Set();
  const listeners = new Set();
  let hasWriteFailed = false;

  /** Resolves to whether `value` was stored. */
  async function writeValue(key, value) {
    if (unreadableKeys.has(key) || countBytes(value) > MAX_VALUE_BYTES) return false;
    try {
      await storage.setItem(key, value);
      return true;
    } catch {
      return (await releaseSpace()) && writeValue(key, value);
    }
  }

  const writeUnsavedValues = createSerialRunner(async () => {
    let failureCount = 0;
    for (const [key, value] of [...unsavedValuesByKey]) {
      if (!(await writeValue(key, value))) failureCount += 1;
      else if (unsavedValuesByKey.get(key) === value) unsavedValuesByKey.delete(key);
    }
    hasWriteFailed = failureCount > 0;
    listeners.forEach((listener) => listener());
  });

  return {
    writeUnsavedValues,
    hasWriteFailed: () => hasWriteFailed,

    /** Calls `listener` after each attempt to write. Returns the unsubscribe function. */
    subscribe(listener) {
      listeners.add(listener);
      return () => listeners.delete(listener);
    },

    async getItem(key) {
      try {
        return await storage.getItem(key);
      } catch {
        unreadableKeys.add(key);
        return null;
      }
    },

    setItem(key, value) {
      unsavedValuesByKey.set(key, value);
      return writeUnsavedValues();
    },
  };
}
