import { getCalendars } from 'expo-localization';
import { Platform } from 'react-native';

import { createExpoReminderScheduler } from '@/services/expoReminderScheduler';
import { REMINDER_NOTIFICATION_ID } from '@/services/reminderScheduler';
import {
  AndroidImportance,
  nativeState,
  resetNativeState,
  tapNotification,
} from '@test/mocks/expoNotifications';

jest.mock('expo-notifications', () => jest.requireActual('@test/mocks/expoNotifications'));
jest.mock('expo-localization', () => ({ getCalendars: jest.fn() }));

let scheduler;

const setTimeZone = (timeZone) => getCalendars.mockReturnValue([{ timeZone }]);
const scheduleName = (nameId) => scheduler.schedule(8, 5, nameId, 'Nom du jour', 'Corps');
const getRequest = () => nativeState.requests.get(REMINDER_NOTIFICATION_ID);

beforeEach(() => {
  resetNativeState();
  setTimeZone('Europe/Paris');
  scheduler = createExpoReminderScheduler();
});

describe('permission', () => {
  test.each(['granted', 'denied'])('resolves to the answer "%s" of the dialog', async (answer) => {
    nativeState.dialogAnswer = answer;
    expect(await scheduler.requestPermission()).toBe(answer);
  });

  test('reads a permission that was never requested as denied, with no dialog', async () => {
    expect(await scheduler.getPermission()).toBe('denied');
    expect(nativeState.permissionStatus).toBe('undetermined');
  });

  test('detects a revocation', async () => {
    await scheduler.requestPermission();
    nativeState.permissionStatus = 'denied';
    expect(await scheduler.getPermission()).toBe('denied');
  });
});

if (Platform.OS === 'android') {
  describe('Android', () => {
    test('is denied when notifications are disabled despite the runtime permission', async () => {
      await scheduler.requestPermission();
      nativeState.areNotificationsEnabled = false;
      expect(await scheduler.getPermission()).toBe('denied');
    });

    test('is denied when the user has blocked the channel', async () => {
      await scheduler.requestPermission();
      nativeState.channels.forEach((channel) => (channel.importance = AndroidImportance.NONE));
      expect(await scheduler.requestPermission()).toBe('denied');
    });

    test('schedules on a channel with a French name', async () => {
      await scheduleName(10);
      expect(nativeState.channels.get(getRequest().trigger.channelId).name).toBe(
        'Rappel quotidien',
      );
    });
  });
}

describe('schedule', () => {
  test('repeats daily at the given time, with the title and the body', async () => {
    await scheduleName(10);
    const { content, trigger } = getRequest();
    expect(content).toMatchObject({ title: 'Nom du jour', body: 'Corps' });
    expect(trigger.dateComponents ?? trigger).toMatchObject({ hour: 8, minute: 5 });
  });

  test('always uses the same identifier', async () => {
    const ids = [await scheduleName(10), await scheduleName(11)];
    expect(ids).toEqual([REMINDER_NOTIFICATION_ID, REMINDER_NOTIFICATION_ID]);
    expect(nativeState.requests.size).toBe(1);
  });

  test('is read back after a relaunch', async () => {
    await scheduleName(10);
    expect(await createExpoReminderScheduler().getSchedule()).toEqual({
      hour: 8,
      minute: 5,
      nameId: 10,
      body: 'Corps',
      hasTimeZoneChanged: false,
    });
  });

  test('reports a change of time zone', async () => {
    await scheduleName(10);
    setTimeZone('Asia/Riyadh');
    expect((await scheduler.getSchedule()).hasTimeZoneChanged).toBe(true);
  });

  test('reports no change when the device has no time zone name', async () => {
    setTimeZone(null);
    await scheduleName(10);
    expect((await scheduler.getSchedule()).hasTimeZoneChanged).toBe(false);
  });

  test('is missing once cancelled', async () => {
    await scheduler.cancel(await scheduleName(10));
    expect(await scheduler.getSchedule()).toBeNull();
  });

  test('is treated as missing when its data is invalid', async () => {
    await scheduleName(100);
    expect(await scheduler.getSchedule()).toBeNull();
  });

  test('shows the notification in the foreground', async () => {
    expect(await nativeState.handler.handleNotification()).toMatchObject({
      shouldShowBanner: true,
      shouldShowList: true,
    });
  });
});

describe('taps', () => {
  const listener = jest.fn();

  beforeEach(async () => {
    listener.mockClear();
    await scheduleName(10);
  });

  test('delivers nothing on a normal launch', () => {
    scheduler.subscribeToTaps(listener);
    expect(listener).not.toHaveBeenCalled();
  });

  test('delivers a cold-start tap once, even to a second subscription', async () => {
    await tapNotification(getRequest());
    scheduler.subscribeToTaps(listener)();
    scheduler.subscribeToTaps(listener);
    expect(listener.mock.calls).toEqual([[10]]);
  });

  test('delivers a tap once when its event arrives just after the subscription', async () => {
    const eventDelivery = tapNotification(getRequest());
    scheduler.subscribeToTaps(listener);
    await eventDelivery;
    expect(listener.mock.calls).toEqual([[10]]);
  });

  test("delivers the next day's tap, although the identifier is the same", async () => {
    scheduler.subscribeToTaps(listener);
    await tapNotification(getRequest());
    await tapNotification(getRequest());
    expect(listener.mock.calls).toEqual([[10], [10]]);
  });

  test('delivers undefined for a notification without data', async () => {
    scheduler.subscribeToTaps(listener);
    await tapNotification({ identifier: 'other', content: {} });
    expect(listener.mock.calls).toEqual([[undefined]]);
  });

  test('delivers nothing after unsubscribing', async () => {
    scheduler.subscribeToTaps(listener)();
    await tapNotification(getRequest());
    expect(listener).not.toHaveBeenCalled();
  });
});
