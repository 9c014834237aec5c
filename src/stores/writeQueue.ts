import type { KeyValueStorage } from '@/services/storage';

/** Maps a storage key to its new text, or to null to delete the key. */
export type StorageWrites = readonly (readonly [key: string, text: string | null])[];

/** Resolves to whether every pending write has succeeded. Never rejects. */
type EnqueueWrites = (writes: StorageWrites) => Promise<boolean>;

/** Writes in order. A write that fails stays pending, and is tried again with the next ones. */
export function createWriteQueue(storage: KeyValueStorage, onError: () => void): EnqueueWrites {
  const pendingWrites = new Map<string, string | null>();
  let lastFlush = Promise.resolve(true);

  async function writeKey(key: string, text: string | null): Promise<void> {
    await (text === null ? storage.removeItem(key) : storage.setItem(key, text));
    const wasReplaced = pendingWrites.get(key) !== text;
    if (!wasReplaced) {
      pendingWrites.delete(key);
    }
  }

  async function flushWrites(): Promise<boolean> {
    const results = await Promise.allSettled(
      [...pendingWrites].map(([key, text]) => writeKey(key, text)),
    );
    const hasSucceeded = results.every((result) => result.status === 'fulfilled');
    if (!hasSucceeded) {
      onError();
    }
    return hasSucceeded;
  }

  return (writes) => {
    for (const [key, text] of writes) {
      pendingWrites.set(key, text);
    }
    lastFlush = lastFlush.then(flushWrites);
    return lastFlush;
  };
}
