import { createStore, type StoreApi } from 'zustand';

import type { GetRandomNumber } from '@/domain/random';
import type { Records, Reminder } from '@/domain/records';
import {
  applyReminderChanges,
  DEFAULT_REMINDER,
  getRandomNameId,
  getReminderBody,
  getReminderNameId,
  type ReminderChanges,
} from '@/domain/reminder';
import { i18n } from '@/locales/i18n';
import { REMINDER_NOTIFICATION_ID, type ReminderScheduler } from '@/services/reminderScheduler';

import type { RecordStore } from './recordStore';

type ReminderProblem = 'permissionDenied' | 'schedulingFailed';

/** Actions change the record at once, resolve when the scheduler matches it, and never reject. */
export interface ReminderState {
  /** Why the reminder was turned off without the user's request. */
  readonly problem: ReminderProblem | null;
  readonly scheduledNameId: number | null;
  readonly turnOn: () => Promise<void>;
  readonly turnOff: () => Promise<void>;
  readonly editReminder: (changes: ReminderChanges) => Promise<void>;
  readonly removeReminder: () => Promise<void>;
  /** To be called on launch and on return to the foreground. Never requests permission. */
  readonly synchronizeSchedule: () => Promise<void>;
}

export type ReminderStore = StoreApi<ReminderState>;

interface ReminderDependencies {
  readonly scheduler: ReminderScheduler;
  readonly recordStore: RecordStore;
  readonly getRandomNumber: GetRandomNumber;
}

/** Whether a change of language or progress alters the text of an enabled reminder. */
function hasContentChanged({ reminder, settings, progress }: Records, previous: Records): boolean {
  if (!reminder?.enabled) return false;
  if (settings.language !== previous.settings.language) return true;
  return getReminderNameId(reminder, progress) !== getReminderNameId(reminder, previous.progress);
}

export function createReminderStore({
  scheduler,
  recordStore,
  getRandomNumber,
}: ReminderDependencies): ReminderStore {
  let queue = Promise.resolve();
  let isPermissionRequestPending = false;
  // True at launch, so that the random name of an earlier run is kept instead of drawn again.
  let canKeepScheduledName = true;

  const getReminder = (): Reminder => recordStore.getState().reminder ?? DEFAULT_REMINDER;

  const store = createStore<ReminderState>((set) => ({
    problem: null,
    scheduledNameId: null,
    turnOn: () => {
      if (!getReminder().enabled) isPermissionRequestPending = true;
      set({ problem: null });
      recordStore.setState({ reminder: { ...getReminder(), enabled: true } });
      return enqueueTask(reconcileSchedule);
    },
    turnOff: () => {
      set({ problem: null });
      setRecordField('enabled', false);
      return enqueueTask(reconcileSchedule);
    },
    editReminder: (changes) => {
      recordStore.setState({ reminder: applyReminderChanges(getReminder(), changes) });
      return enqueueTask(reconcileSchedule);
    },
    removeReminder: () => {
      set({ problem: null });
      recordStore.setState({ reminder: null });
      return enqueueTask(reconcileSchedule);
    },
    synchronizeSchedule: () => {
      void enqueueTask(reconcileSchedule);
      return enqueueTask(clearResolvedPermissionProblem);
    },
  }));

  /**
   * Runs tasks one at a time. Edits therefore cannot interleave, and the return to the foreground
   * that Android's permission dialog causes is handled only after the user's answer.
   */
  function enqueueTask(task: () => Promise<void>): Promise<void> {
    // A task rejects only while the reminder is off, and the next `synchronizeSchedule` repeats it.
    queue = queue.then(task).catch(() => undefined);
    return queue;
  }

  /** Never recreates a deleted record, and causes no write when `value` is already stored. */
  function setRecordField<Key extends keyof Reminder>(key: Key, value: Reminder[Key]): void {
    const { reminder } = recordStore.getState();
    if (!reminder || reminder[key] === value) return;
    recordStore.setState({ reminder: { ...reminder, [key]: value } });
  }

  /** Makes the scheduler match the records as they are when the task runs. */
  async function reconcileSchedule(): Promise<void> {
    const shouldRequestPermission = isPermissionRequestPending;
    isPermissionRequestPending = false;

    if (getReminder().enabled) {
      try {
        const permission = shouldRequestPermission
          ? await scheduler.requestPermission()
          : await scheduler.getPermission();
        if (permission === 'granted') await updateSchedule();
        else turnOffWithProblem('permissionDenied');
      } catch {
        turnOffWithProblem('schedulingFailed');
      }
    }

    if (!getReminder().enabled) {
      store.setState({ scheduledNameId: null });
      setRecordField('scheduledNotificationId', null);
      await scheduler.cancel(REMINDER_NOTIFICATION_ID);
    }
  }

  async function updateSchedule(): Promise<void> {
    const schedule = await scheduler.getSchedule();
    const { reminder, progress, settings } = recordStore.getState();
    if (!reminder?.enabled) return;

    const requiredNameId = getReminderNameId(reminder, progress);
    const keptNameId = canKeepScheduledName ? schedule?.nameId : null;
    const nameId = requiredNameId ?? keptNameId ?? getRandomNameId(getRandomNumber);
    canKeepScheduledName = requiredNameId === null;

    const { hour, minute } = reminder;
    const body = getReminderBody(nameId, settings.language);
    const isUpToDate =
      schedule !== null &&
      schedule.hour === hour &&
      schedule.minute === minute &&
      schedule.nameId === nameId &&
      schedule.body === body &&
      !schedule.hasTimeZoneChanged;

    // Android may deliver an alarm late; rescheduling in the meantime would skip that day.
    if (!isUpToDate) {
      await scheduler.cancel(REMINDER_NOTIFICATION_ID);
      await scheduler.schedule(hour, minute, nameId, i18n.t('reminder.notificationTitle'), body);
    }
    store.setState({ scheduledNameId: nameId });
    setRecordField('scheduledNotificationId', REMINDER_NOTIFICATION_ID);
  }

  function turnOffWithProblem(problem: ReminderProblem): void {
    // The user has operated the switch since this attempt began, so its outcome is obsolete.
    if (isPermissionRequestPending || !getReminder().enabled) return;
    store.setState({ problem });
    setRecordField('enabled', false);
  }

  /** Removes the message once the user has allowed notifications in the system settings. */
  async function clearResolvedPermissionProblem(): Promise<void> {
    if (store.getState().problem !== 'permissionDenied') return;
    if ((await scheduler.getPermission()) === 'granted') store.setState({ problem: null });
  }

  recordStore.subscribe((records, previousRecords) => {
    if (hasContentChanged(records, previousRecords)) void enqueueTask(reconcileSchedule);
  });

  return store;
}
