import { createContext, use } from 'react';
import { useStore } from 'zustand';

import { getName } from '@/content/names';
import type { Language, Name } from '@/content/types';
import type { Records } from '@/domain/records';
import { getCurrentStreak } from '@/domain/streak';
import type { AppStores } from '@/stores/appStores';
import type { PlayerState } from '@/stores/playerStore';
import type { RecordStore } from '@/stores/recordStore';

/** Carries the store instances, which never change; components subscribe through selectors. */
export const AppStoresContext = createContext<AppStores | null>(null);

/** Replaces the record store for reading; see `FocusedRecords`. */
export const RecordCopyContext = createContext<RecordStore | null>(null);

export function useAppStores(): AppStores {
  const stores = use(AppStoresContext);
  if (stores === null) {
    throw new Error('useAppStores was called outside AppStoresContext.');
  }
  return stores;
}

export function useRecords<Value>(selectValue: (records: Records) => Value): Value {
  const { recordStore } = useAppStores();
  return useStore(use(RecordCopyContext) ?? recordStore, selectValue);
}

export function usePlayer<Value>(selectValue: (player: PlayerState) => Value): Value {
  return useStore(useAppStores().playerStore, selectValue);
}

export function useLanguage(): Language {
  return useRecords((records) => records.settings.language);
}

/** The current name of continuous playback. */
export function usePlayerName(): Name {
  return useRecords((records) => getName(records.settings.lastIndex + 1));
}

export function useToday(): string {
  return useStore(useAppStores().clockStore, (clock) => clock.today);
}

export function useIsForeground(): boolean {
  return useStore(useAppStores().clockStore, (clock) => clock.isForeground);
}

export function useCurrentStreak(): number {
  const streak = useRecords((records) => records.streak);
  return getCurrentStreak(streak, useToday());
}
