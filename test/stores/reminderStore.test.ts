import { getName, NAME_IDS } from '@/content/names';
import { INITIAL_LEARNING_RECORDS, INITIAL_RECORDS } from '@/domain/records';
import { DEFAULT_REMINDER } from '@/domain/reminder';
import { updateSettings } from '@/stores/recordStore';

import { flushPromises, launchApp } from './reminderTestApp';

async function launchWithReminder(changes = {}, masteredIds = []) {
  const app = await launchApp();
  app.setMasteredIds(masteredIds);
  await app.editReminder(changes);
  await app.turnOn();
  app.scheduler.calls.length = 0;
  return app;
}

describe('switch and edits', () => {
  test('fires at 08:00 for name 10 once permission is granted', async () => {
    const app = await launchWithReminder({ mode: 'fixed', nameId: 10 });
    const { phonetic, translationFr } = getName(10);
    expect(app.scheduler.fireAt(8, 0)).toEqual({
      title: 'Nom du jour',
      body: `${phonetic} · ${translationFr}`,
      nameId: 10,
    });
    expect(app.getState()).toMatchObject({ problem: null, scheduledNameId: 10 });
  });

  test('creates a turned-off record synchronously on the first edit', async () => {
    const app = await launchApp();
    void app.editReminder({ hour: 21 });
    expect(app.getReminder()).toEqual({ ...DEFAULT_REMINDER, hour: 21 });
  });

  test('cancels the old schedule before it creates the new one', async () => {
    const app = await launchWithReminder();
    await app.editReminder({ minute: 30 });
    expect(app.scheduler.calls.slice(-2)).toEqual(['cancel', 'schedule']);
  });

  test('leaves one schedule after two quick edits and three relaunches', async () => {
    let app = await launchWithReminder();
    await Promise.all([app.editReminder({ hour: 6 }), app.editReminder({ hour: 7, nameId: 20 })]);
    for (let launchCount = 0; launchCount < 3; launchCount++) app = await app.relaunch();
    expect(app.scheduler.getSchedules()).toMatchObject([{ hour: 7, nameId: 20 }]);
  });

  test('keeps the time and the name when turned off', async () => {
    const app = await launchWithReminder({ hour: 21, nameId: 10 });
    await app.turnOff();
    expect(app.getReminder()).toEqual({ ...DEFAULT_REMINDER, hour: 21, mode: 'fixed', nameId: 10 });
    expect(app.scheduler.getSchedules()).toEqual([]);
  });

  test('clears the record and the schedule when deleted', async () => {
    const app = await launchWithReminder();
    await app.removeReminder();
    expect(app.getReminder()).toBeNull();
    expect(app.scheduler.getSchedules()).toEqual([]);
  });
});

describe('launch and return to the foreground', () => {
  test('does not reschedule an up-to-date reminder', async () => {
    const app = await (await launchWithReminder()).relaunch();
    expect(app.scheduler.calls).toEqual(['getPermission', 'getSchedule']);
    expect(app.getState().scheduledNameId).toBe(1);
  });

  test('does not rewrite an up-to-date record', async () => {
    const app = await launchWithReminder();
    const reminder = app.getReminder();
    await app.synchronizeSchedule();
    expect(app.getReminder()).toBe(reminder);
  });

  test('restores a missing schedule', async () => {
    const app = await launchWithReminder();
    await app.scheduler.cancel(app.getReminder().scheduledNotificationId);
    await app.synchronizeSchedule();
    expect(app.scheduler.getSchedules()).toHaveLength(1);
  });

  test('reschedules in a new time zone', async () => {
    const app = await launchWithReminder();
    app.scheduler.setTimeZone('Asia/Riyadh');
    await app.synchronizeSchedule();
    expect(app.scheduler.getSchedules()).toMatchObject([{ timeZone: 'Asia/Riyadh' }]);
  });

  test('cancels the notification when its record is lost', async () => {
    const app = await launchWithReminder();
    await app.relaunch({ records: INITIAL_RECORDS });
    expect(app.scheduler.getSchedules()).toEqual([]);
  });
});

describe('progress and language', () => {
  test('reschedules when the next name is mastered', async () => {
    const app = await launchWithReminder();
    app.setMasteredIds([1]);
    await flushPromises();
    expect(app.scheduler.fireAt(8, 0).nameId).toBe(2);
  });

  test.each([
    ['an unrelated answer', {}, [50]],
    ['mastering the fixed name', { nameId: 1 }, [1]],
  ])('makes no scheduler call after %s', async (_, changes, masteredIds) => {
    const app = await launchWithReminder(changes);
    app.setMasteredIds(masteredIds);
    await flushPromises();
    expect(app.scheduler.calls).toEqual([]);
  });

  test('follows the translation language', async () => {
    const app = await launchWithReminder();
    updateSettings(app.recordStore, { language: 'en' });
    await flushPromises();
    expect(app.scheduler.fireAt(8, 0).body).toContain(getName(1).translationEn);
  });

  test('reschedules to name 1 after a reset', async () => {
    const app = await launchWithReminder({}, [1, 2, 3]);
    app.recordStore.setState(INITIAL_LEARNING_RECORDS);
    await flushPromises();
    expect(app.scheduler.fireAt(8, 0).nameId).toBe(1);
  });

  test('picks a random name when the last name is mastered', async () => {
    const app = await launchWithReminder({}, NAME_IDS.slice(0, 98));
    app.setMasteredIds(NAME_IDS);
    await flushPromises();
    expect(app.scheduler.fireAt(8, 0).nameId).toBe(50);
  });

  test('picks a random name when a fixed name is dropped at 99/99', async () => {
    const app = await launchWithReminder({ nameId: 10 }, NAME_IDS);
    await app.editReminder({ nameId: null });
    expect(app.getState().scheduledNameId).toBe(50);
  });

  test('keeps the random name across a relaunch and a return to the foreground', async () => {
    const firstApp = await launchWithReminder({}, NAME_IDS);
    const app = await firstApp.relaunch({ getRandomNumber: () => 0 });
    await app.synchronizeSchedule();
    expect(app.getState().scheduledNameId).toBe(50);
    expect(app.scheduler.calls).not.toContain('schedule');
  });
});
