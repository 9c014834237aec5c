const ALL_KEYS = Symbol('all keys');

/**
 * An in-memory `KeyValueStorage`. Without a `key`, `failReads` and `failWrites` apply to every key.
 * `failWrites` also fails `removeItem`. `delayReads` uses `setTimeout`, so it follows fake timers.
 */
export function createFakeStorage(initialEntries: Record<string, string> = {}) {
  const entries = new Map(Object.entries(initialEntries));
  const failingReadKeys = new Set();
  const failingWriteKeys = new Set();
  let readDelayMs = 0;

  function throwIfFailing(failingKeys, methodName, key) {
    if (failingKeys.has(ALL_KEYS) || failingKeys.has(key)) {
      throw new Error(`${methodName} failed for key "${key}"`);
    }
  }

  return {
    entries,

    async getItem(key: string) {
      if (readDelayMs > 0) {
        await new Promise((resolve) => setTimeout(resolve, readDelayMs));
      }
      throwIfFailing(failingReadKeys, 'getItem', key);
      return entries.get(key) ?? null;
    },
    async setItem(key: string, value: string) {
      throwIfFailing(failingWriteKeys, 'setItem', key);
      entries.set(key, value);
    },
    async removeItem(key: string) {
      throwIfFailing(failingWriteKeys, 'removeItem', key);
      entries.delete(key);
    },

    failReads(key?: string) {
      failingReadKeys.add(key ?? ALL_KEYS);
    },
    failWrites(key?: string) {
      failingWriteKeys.add(key ?? ALL_KEYS);
    },
    stopFailing() {
      failingReadKeys.clear();
      failingWriteKeys.clear();
    },
    delayReads(delayMs: number) {
      readDelayMs = delayMs;
    },
  };
}
