// The part of expo-notifications that the app uses, written from the library's TypeScript, Kotlin
// and Swift sources. Comments name the source file of each behaviour.
import { Platform } from 'react-native';

export const AndroidImportance = { NONE: 2, DEFAULT: 5 };
export const PermissionStatus = {
  GRANTED: 'granted',
  UNDETERMINED: 'undetermined',
  DENIED: 'denied',
};
export const SchedulableTriggerInputTypes = { DAILY: 'daily' };

function createNativeState() {
  return {
    permissionStatus: 'undetermined',
    dialogAnswer: 'granted',
    /** Android only: the system's switch, which is distinct from the runtime permission. */
    areNotificationsEnabled: true,
    channels: new Map(),
    requests: new Map(),
    lastResponse: null,
    responseListeners: new Set(),
    handler: null,
  };
}

/** What the operating system and the native modules hold. Tests read and change it. */
export const nativeState = createNativeState();

export function resetNativeState() {
  Object.assign(nativeState, createNativeState());
}

// NotificationsEmitter.kt, EmitterModule.swift: the response is stored at once, and its event
// reaches JavaScript later.
export async function tapNotification(request) {
  const response = {
    actionIdentifier: 'expo.modules.notifications.actions.DEFAULT',
    notification: { date: Date.now(), request },
  };
  nativeState.lastResponse = response;
  await Promise.resolve();
  nativeState.responseListeners.forEach((listener) => listener(response));
}

// NotificationPermissionsModule.kt: `granted` ignores `areNotificationsEnabled`; `status` does not.
export async function getPermissionsAsync() {
  const { permissionStatus, areNotificationsEnabled } = nativeState;
  const isDisabled = Platform.OS === 'android' && !areNotificationsEnabled;
  return {
    status: isDisabled ? 'denied' : permissionStatus,
    granted: permissionStatus === 'granted',
    canAskAgain: permissionStatus !== 'denied',
    expires: 'never',
  };
}

export async function requestPermissionsAsync() {
  // Assumes the strictest Android 13 behaviour: no dialog until the app has a channel.
  const canShowDialog = Platform.OS !== 'android' || nativeState.channels.size > 0;
  if (canShowDialog && nativeState.permissionStatus === 'undetermined') {
    nativeState.permissionStatus = nativeState.dialogAnswer;
  }
  return getPermissionsAsync();
}

// setNotificationChannelAsync.ts logs and resolves to null off Android. On Android, the app cannot
// raise the importance of an existing channel.
export async function setNotificationChannelAsync(id, channel) {
  if (Platform.OS !== 'android') return null;
  const importance = nativeState.channels.get(id)?.importance ?? channel.importance;
  nativeState.channels.set(id, { id, ...channel, importance });
  return nativeState.channels.get(id);
}

export async function getNotificationChannelAsync(id) {
  return nativeState.channels.get(id) ?? null;
}

// NotificationTriggers.kt keeps a daily trigger; TriggerRecords.swift makes it a calendar trigger.
function createNativeTrigger({ hour, minute, channelId }) {
  return Platform.OS === 'android'
    ? { type: 'daily', hour, minute, channelId }
    : { type: 'calendar', repeats: true, dateComponents: { hour, minute } };
}

// scheduleNotificationAsync.ts validates the trigger. ExpoSchedulingDelegate.kt stores requests by
// identifier, and NotificationSerializer.java passes `data` through JSON.
export async function scheduleNotificationAsync({ identifier, content, trigger }) {
  if (trigger.type !== 'daily') throw new TypeError(`Unsupported trigger type: ${trigger.type}`);
  if (trigger.hour < 0 || trigger.hour > 23 || trigger.minute < 0 || trigger.minute > 59) {
    throw new RangeError(`Invalid hour or minute: ${trigger.hour}:${trigger.minute}`);
  }
  const id = identifier ?? `generated-${nativeState.requests.size}`;
  nativeState.requests.set(id, {
    identifier: id,
    content: JSON.parse(JSON.stringify(content)),
    trigger: createNativeTrigger(trigger),
  });
  return id;
}

export async function cancelScheduledNotificationAsync(identifier) {
  nativeState.requests.delete(identifier);
}

export async function getAllScheduledNotificationsAsync() {
  return [...nativeState.requests.values()];
}

export function setNotificationHandler(handler) {
  nativeState.handler = handler;
}

export function addNotificationResponseReceivedListener(listener) {
  nativeState.responseListeners.add(listener);
  return { remove: () => nativeState.responseListeners.delete(listener) };
}

export function getLastNotificationResponse() {
  return nativeState.lastResponse;
}

export function clearLastNotificationResponse() {
  nativeState.lastResponse = null;
}
