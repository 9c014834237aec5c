import { createStore, type StoreApi } from 'zustand';

import {
  REMINDER_NOTIFICATION_ID,
  type ReminderPermission,
  type ReminderSchedule,
  type ReminderScheduler,
} from '@/services/reminderScheduler';

interface SystemState {
  permission: ReminderPermission;
  schedule: (ReminderSchedule & { title: string }) | null;
}

export interface BrowserReminderScheduler extends ReminderScheduler {
  /** What a phone's system would hold. The dev panel reads and changes it. */
  systemStore: StoreApi<SystemState>;
  tapNotification: (nameId: number) => void;
}

/** Stands in for local notifications. `?permission=denied` starts with the permission refused. */
export function createBrowserReminderScheduler(): BrowserReminderScheduler {
  const isDenied = new URLSearchParams(window.location.search).get('permission') === 'denied';
  const systemStore = createStore<SystemState>(() => ({
    permission: isDenied ? 'denied' : 'granted',
    schedule: null,
  }));
  const tapListeners = new Set<(nameId: unknown) => void>();

  return {
    systemStore,
    tapNotification: (nameId) => tapListeners.forEach((listener) => listener(nameId)),
    requestPermission: async () => systemStore.getState().permission,
    getPermission: async () => systemStore.getState().permission,
    getSchedule: async () => systemStore.getState().schedule,
    async schedule(hour, minute, nameId, title, body) {
      const schedule = { hour, minute, nameId, title, body, hasTimeZoneChanged: false };
      systemStore.setState({ schedule });
      return REMINDER_NOTIFICATION_ID;
    },
    cancel: async () => systemStore.setState({ schedule: null }),
    subscribeToTaps(listener) {
      tapListeners.add(listener);
      return () => tapListeners.delete(listener);
    },
  };
}
