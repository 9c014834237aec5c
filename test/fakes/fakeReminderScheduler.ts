import { REMINDER_NOTIFICATION_ID } from '@/services/reminderScheduler';

/**
 * The phone's notification system, in memory. Pass the same instance to the next launch to simulate
 * a relaunch. The permission dialog is accepted unless `refusePermission` was called.
 */
export function createFakeReminderScheduler() {
  const schedules = new Map();
  const tapListeners = new Set();
  const failingMethods = new Set();
  /** The name of every asynchronous method called, oldest first. */
  const calls = [];
  let permission = 'denied';
  let dialogAnswer = 'granted';
  let timeZone = 'Europe/Paris';
  let pendingTap = null;

  function recordCall(methodName) {
    calls.push(methodName);
    if (failingMethods.has(methodName)) throw new Error(`${methodName} was set to fail`);
  }

  return {
    async requestPermission() {
      recordCall('requestPermission');
      permission = dialogAnswer;
      return permission;
    },
    async getPermission() {
      recordCall('getPermission');
      return permission;
    },
    async schedule(hour, minute, nameId, title, body) {
      recordCall('schedule');
      schedules.set(REMINDER_NOTIFICATION_ID, { hour, minute, nameId, title, body, timeZone });
      return REMINDER_NOTIFICATION_ID;
    },
    async cancel(id) {
      recordCall('cancel');
      schedules.delete(id);
    },
    async getSchedule() {
      recordCall('getSchedule');
      const schedule = schedules.get(REMINDER_NOTIFICATION_ID);
      if (!schedule) return null;
      const { hour, minute, nameId, body } = schedule;
      return { hour, minute, nameId, body, hasTimeZoneChanged: schedule.timeZone !== timeZone };
    },
    subscribeToTaps(listener) {
      tapListeners.add(listener);
      const tap = pendingTap;
      pendingTap = null;
      if (tap) listener(tap.nameId);
      return () => tapListeners.delete(listener);
    },

    // Test controls.
    calls,
    getSchedules: () => [...schedules.values()],
    /** The user allows notifications in the system settings. */
    grantPermission() {
      permission = 'granted';
      dialogAnswer = 'granted';
    },
    /** The user will refuse the permission dialog. */
    refusePermission() {
      dialogAnswer = 'denied';
    },
    /** The user disallows notifications in the system settings. */
    revokePermission() {
      permission = 'denied';
      dialogAnswer = 'denied';
    },
    /** Makes `methodName` reject until `stopFailing` is called. */
    startFailing(methodName = 'schedule') {
      failingMethods.add(methodName);
    },
    stopFailing() {
      failingMethods.clear();
    },
    setTimeZone(nextTimeZone) {
      timeZone = nextTimeZone;
    },
    /** Returns the notification that the phone shows at this time, or null. */
    fireAt(hour, minute) {
      const schedule = schedules.get(REMINDER_NOTIFICATION_ID);
      if (permission !== 'granted' || schedule?.hour !== hour || schedule.minute !== minute) {
        return null;
      }
      return { title: schedule.title, body: schedule.body, nameId: schedule.nameId };
    },
    /** Taps a result of `fireAt`, or any `{ nameId }`. With no subscriber, it is a cold start. */
    tap({ nameId }) {
      if (tapListeners.size === 0) pendingTap = { nameId };
      tapListeners.forEach((listener) => listener(nameId));
    },
  };
}
