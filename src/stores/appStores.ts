import type { AppServices } from '@/services/appServices';

import { type ClockStore, createClockStore } from './clockStore';
import { createLearningActions, type LearningActions } from './learningActions';
import { loadRecords, type PersistedRecords } from './persistence';
import { createPlayerStore, type PlayerStore } from './playerStore';
import { createReminderStore, type ReminderStore } from './reminderStore';
import { createToastStore, type ToastStore } from './toastStore';

export interface AppStores extends PersistedRecords {
  services: AppServices;
  learningActions: LearningActions;
  clockStore: ClockStore;
  playerStore: PlayerStore;
  reminderStore: ReminderStore;
  toastStore: ToastStore;
}

export async function loadAppStores(services: AppServices): Promise<AppStores> {
  const toastStore = createToastStore();
  const { showToast } = toastStore.getState();
  const persistedRecords = await loadRecords(services.storage, () => showToast('saveFailed'));
  const { recordStore } = persistedRecords;

  return {
    ...persistedRecords,
    services,
    toastStore,
    learningActions: createLearningActions(recordStore, () => new Date()),
    clockStore: createClockStore(new Date()),
    playerStore: createPlayerStore({
      audioPlayer: services.audioPlayer,
      recordStore,
      onPlaybackError: () => showToast('audioUnavailable'),
    }),
    reminderStore: createReminderStore({
      scheduler: services.reminderScheduler,
      recordStore,
      getRandomNumber: Math.random,
    }),
  };
}
