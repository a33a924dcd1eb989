import {
  addNotificationResponseReceivedListener,
  AndroidImportance,
  cancelScheduledNotificationAsync,
  clearLastNotificationResponse,
  dismissAllNotificationsAsync,
  getAllScheduledNotificationsAsync,
  getLastNotificationResponse,
  getPermissionsAsync,
  requestPermissionsAsync,
  SchedulableTriggerInputTypes,
  scheduleNotificationAsync,
  setNotificationChannelAsync,
  setNotificationHandler,
  type NotificationPermissionsStatus,
  type NotificationRequest,
} from 'expo-notifications';
import { Platform } from 'react-native';

import { i18n } from '@/services/i18n';

import type { LocalNotification, NotificationAdapter, NotificationPermission } from './notification-adapter';

const CHANNEL_ID = 'expiry-reminders';
const FOREGROUND_BEHAVIOR = {
  shouldShowBanner: true,
  shouldShowList: true,
  shouldPlaySound: false,
  shouldSetBadge: false,
};

function toPermission({ granted, canAskAgain }: NotificationPermissionsStatus): NotificationPermission {
  if (granted) return 'granted';
  return canAskAgain ? 'undetermined' : 'blocked';
}

/** iOS converts a date trigger to an interval, so the time is read from `data`. */
function toLocalNotification({ identifier, content }: NotificationRequest): LocalNotification {
  const triggerAtMs = Number(content.data?.triggerAtMs);
  return { id: identifier, title: content.title ?? '', body: content.body ?? '', triggerAtMs };
}

async function createChannel(): Promise<void> {
  if (Platform.OS !== 'android') return;
  const name = i18n.t('licences.reminders.title');
  await setNotificationChannelAsync(CHANNEL_ID, { name, importance: AndroidImportance.DEFAULT });
}

async function requestPermission(): Promise<NotificationPermission> {
  // Android 13 shows the prompt only when a channel exists.
  await createChannel();
  return toPermission(await requestPermissionsAsync({ ios: { allowAlert: true, allowSound: true } }));
}

async function schedule({ id, title, body, triggerAtMs }: LocalNotification): Promise<void> {
  // Before Android 13 the permission is granted without a request.
  await createChannel();
  await scheduleNotificationAsync({
    identifier: id,
    content: { title, body, sound: true, data: { triggerAtMs } },
    trigger: { type: SchedulableTriggerInputTypes.DATE, date: triggerAtMs, channelId: CHANNEL_ID },
  });
}

function subscribeToOpen(listener: () => void): () => void {
  function handleResponse() {
    clearLastNotificationResponse();
    listener();
  }
  if (getLastNotificationResponse()) handleResponse();
  const subscription = addNotificationResponseReceivedListener(handleResponse);
  return () => subscription.remove();
}

export function createPhoneNotificationAdapter(): NotificationAdapter {
  // Without a handler, a notification that arrives in the foreground is not shown.
  setNotificationHandler({ handleNotification: async () => FOREGROUND_BEHAVIOR });
  return {
    getPermission: async () => toPermission(await getPermissionsAsync()),
    requestPermission,
    listScheduled: async () => (await getAllScheduledNotificationsAsync()).map(toLocalNotification),
    schedule,
    cancel: cancelScheduledNotificationAsync,
    dismissDelivered: dismissAllNotificationsAsync,
    subscribeToOpen,
  };
}
