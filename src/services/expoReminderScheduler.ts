import { getCalendars } from 'expo-localization';
import {
  addNotificationResponseReceivedListener,
  AndroidImportance,
  cancelScheduledNotificationAsync,
  clearLastNotificationResponse,
  getAllScheduledNotificationsAsync,
  getLastNotificationResponse,
  getNotificationChannelAsync,
  getPermissionsAsync,
  PermissionStatus,
  requestPermissionsAsync,
  SchedulableTriggerInputTypes,
  scheduleNotificationAsync,
  setNotificationChannelAsync,
  setNotificationHandler,
} from 'expo-notifications';
import { Platform } from 'react-native';
import * as v from 'valibot';

import { isNameId } from '@/content/names';
import { i18n } from '@/locales/i18n';

import {
  REMINDER_NOTIFICATION_ID,
  type ReminderPermission,
  type ReminderSchedule,
  type ReminderScheduler,
} from './reminderScheduler';

const ANDROID_CHANNEL_ID = 'daily-reminder';

// The time is repeated in the notification's data because each platform reads the trigger back in
// its own shape, and neither includes the time zone.
const notificationDataSchema = v.object({
  hour: v.number(),
  minute: v.number(),
  nameId: v.custom<number>(isNameId),
  timeZone: v.nullish(v.string(), null),
});

function getTimeZone(): string | null {
  return getCalendars()[0].timeZone;
}

async function createAndroidChannel(): Promise<void> {
  if (Platform.OS !== 'android') return;
  await setNotificationChannelAsync(ANDROID_CHANNEL_ID, {
    name: i18n.t('reminder.title'),
    importance: AndroidImportance.DEFAULT,
  });
}

/** Android lets the user block a channel while the app's permission stays granted. */
async function isAndroidChannelBlocked(): Promise<boolean> {
  if (Platform.OS !== 'android') return false;
  const channel = await getNotificationChannelAsync(ANDROID_CHANNEL_ID);
  return channel?.importance === AndroidImportance.NONE;
}

async function getPermission(): Promise<ReminderPermission> {
  // On Android 13+, `granted` can be true while notifications are disabled; `status` covers both.
  const { status } = await getPermissionsAsync();
  if (status !== PermissionStatus.GRANTED) return 'denied';
  return (await isAndroidChannelBlocked()) ? 'denied' : 'granted';
}

async function requestPermission(): Promise<ReminderPermission> {
  // Android 13 may show no permission dialog until the app has a channel.
  await createAndroidChannel();
  await requestPermissionsAsync({ ios: { allowAlert: true, allowSound: true } });
  return getPermission();
}

async function schedule(
  hour: number,
  minute: number,
  nameId: number,
  title: string,
  body: string,
): Promise<string> {
  await createAndroidChannel();
  return scheduleNotificationAsync({
    identifier: REMINDER_NOTIFICATION_ID,
    content: { title, body, sound: true, data: { hour, minute, nameId, timeZone: getTimeZone() } },
    trigger: {
      type: SchedulableTriggerInputTypes.DAILY,
      channelId: ANDROID_CHANNEL_ID,
      hour,
      minute,
    },
  });
}

async function getSchedule(): Promise<ReminderSchedule | null> {
  const requests = await getAllScheduledNotificationsAsync();
  const request = requests.find(({ identifier }) => identifier === REMINDER_NOTIFICATION_ID);
  if (!request) return null;

  const result = v.safeParse(notificationDataSchema, request.content.data);
  if (!result.success) return null;

  const { hour, minute, nameId, timeZone } = result.output;
  const body = request.content.body ?? '';
  return { hour, minute, nameId, body, hasTimeZoneChanged: timeZone !== getTimeZone() };
}

function subscribeToTaps(listener: (nameId: unknown) => void): () => void {
  // The native module stores each response before it emits the event. Consuming the stored response
  // in both cases delivers a tap once, even when its event arrives just after the subscription.
  function deliverPendingTap(): void {
    const response = getLastNotificationResponse();
    if (!response) return;
    clearLastNotificationResponse();
    listener(response.notification.request.content.data?.nameId);
  }

  const subscription = addNotificationResponseReceivedListener(deliverPendingTap);
  deliverPendingTap();
  return () => subscription.remove();
}

export function createExpoReminderScheduler(): ReminderScheduler {
  // Decides how a notification is presented while the app is in the foreground.
  setNotificationHandler({
    handleNotification: async () => ({
      shouldShowBanner: true,
      shouldShowList: true,
      shouldPlaySound: true,
      shouldSetBadge: false,
    }),
  });

  return {
    requestPermission,
    getPermission,
    schedule,
    cancel: cancelScheduledNotificationAsync,
    getSchedule,
    subscribeToTaps,
  };
}
