import { createStore, type StoreApi } from 'zustand';

import type { Records, Settings } from '@/domain/records';

/** Holds every stored record. Persistence subscribes to it and writes the records that change. */
export type RecordStore = StoreApi<Records>;

export function createRecordStore(initialRecords: Records): RecordStore {
  return createStore(() => initialRecords);
}

export function updateSettings(recordStore: RecordStore, changes: Partial<Settings>): void {
  recordStore.setState(({ settings }) => ({ settings: { ...settings, ...changes } }));
}
