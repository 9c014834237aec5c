import { createStore, type StoreApi } from 'zustand';

import { toLocalDate } from '@/domain/dates';

interface ClockState {
  today: string;
  isForeground: boolean;
}

/** What time-dependent screens follow. `useAppLifecycle` keeps it current. */
export type ClockStore = StoreApi<ClockState>;

export function createClockStore(now: Date): ClockStore {
  return createStore<ClockState>(() => ({ today: toLocalDate(now), isForeground: true }));
}
