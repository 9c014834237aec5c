import { loadRecords } from '@/stores/persistence';
import { createFakeStorage } from '@test/fakes/fakeStorage';
import STORED_ENTRIES from '@test/fixtures/format-v1.json';

/** A storage in which every record has data. */
export function createFilledStorage(overrides = {}) {
  return createFakeStorage({ ...STORED_ENTRIES, ...overrides });
}

export async function openStorage(storage) {
  const onWriteError = jest.fn();
  const persistedRecords = await loadRecords(storage, onWriteError);
  const { recordStore } = persistedRecords;
  return {
    ...persistedRecords,
    onWriteError,
    getRecords: recordStore.getState,
    /** Resolves once the writes that `changes` causes have settled. */
    async saveRecords(changes) {
      recordStore.setState(changes);
      await new Promise((resolve) => setImmediate(resolve));
    },
  };
}

/** The records that the next launch would see. */
export async function readRecords(storage) {
  return (await openStorage(storage)).getRecords();
}
