import { INITIAL_RECORDS } from '@/domain/records';
import { createRecordStore } from '@/stores/recordStore';
import { createReminderStore } from '@/stores/reminderStore';
import { createFakeReminderScheduler } from '@test/fakes/fakeReminderScheduler';
import { buildMasteredProgress } from '@test/builders';

/** Resolves when the tasks queued by the record store subscription have finished. */
export const flushPromises = () => new Promise((resolve) => setTimeout(resolve));

/** Wires the reminder store as the app does on launch. */
export async function launchApp({
  scheduler = createFakeReminderScheduler(),
  records = INITIAL_RECORDS,
  getRandomNumber = () => 0.5,
} = {}) {
  const recordStore = createRecordStore(records);
  const store = createReminderStore({ scheduler, recordStore, getRandomNumber });
  const { turnOn, turnOff, editReminder, removeReminder, synchronizeSchedule } = store.getState();
  await synchronizeSchedule();

  return {
    scheduler,
    recordStore,
    turnOn,
    turnOff,
    editReminder,
    removeReminder,
    synchronizeSchedule,
    getState: store.getState,
    getReminder: () => recordStore.getState().reminder,
    /** Replaces the progress record: only `nameIds` are mastered. */
    setMasteredIds(nameIds) {
      recordStore.setState({ progress: buildMasteredProgress(nameIds) });
    },
    relaunch: (options = {}) =>
      launchApp({ scheduler, records: recordStore.getState(), ...options }),
  };
}
