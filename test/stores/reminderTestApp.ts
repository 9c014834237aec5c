import { INITIAL_RECORDS } from '@/domain/records';
import { createRecordStore } from '@/stores/recordStore';
import { createReminderStore } from '@/stores/reminderStore';
import { createFakeReminderScheduler } from '@test/fakes/fakeReminderScheduler';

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
  const { turnOn, turnOff, edit, remove, synchronize } = store.getState();
  await synchronize();

  return {
    scheduler,
    recordStore,
    turnOn,
    turnOff,
    edit,
    remove,
    synchronize,
    getState: store.getState,
    getReminder: () => recordStore.getState().reminder,
    /** Replaces the progress record: only `nameIds` are mastered. */
    setMasteredIds(nameIds) {
      const entries = nameIds.map((nameId) => [nameId, { nameId, state: 'mastered' }]);
      recordStore.setState({ progress: Object.fromEntries(entries) });
    },
    relaunch: (options = {}) =>
      launchApp({ scheduler, records: recordStore.getState(), ...options }),
  };
}
