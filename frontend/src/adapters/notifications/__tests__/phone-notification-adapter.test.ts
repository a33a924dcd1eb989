import * as Notifications from 'expo-notifications';
import { Platform } from 'react-native';

import { createPhoneNotificationAdapter } from '../phone-notification-adapter';

jest.mock('expo-notifications', () => ({
  AndroidImportance: { DEFAULT: 5 },
  SchedulableTriggerInputTypes: { DATE: 'date' },
  addNotificationResponseReceivedListener: jest.fn(),
  cancelScheduledNotificationAsync: jest.fn(),
  clearLastNotificationResponse: jest.fn(),
  dismissAllNotificationsAsync: jest.fn(),
  getAllScheduledNotificationsAsync: jest.fn(),
  getLastNotificationResponse: jest.fn(),
  getPermissionsAsync: jest.fn(),
  requestPermissionsAsync: jest.fn(),
  scheduleNotificationAsync: jest.fn(),
  setNotificationChannelAsync: jest.fn(),
  setNotificationHandler: jest.fn(),
}));

const native = jest.mocked(Notifications);
const REMINDER = { id: 'licence-1', title: 'Title', body: 'Body', triggerAtMs: Date.UTC(2030, 0, 1, 9) };

const buildStatus = (granted: boolean, canAskAgain: boolean) =>
  ({ granted, canAskAgain }) as Notifications.NotificationPermissionsStatus;

beforeEach(() =>
  Object.values(native)
    .filter(jest.isMockFunction)
    .forEach((mock) => mock.mockReset()),
);

it('shows a notification that arrives in the foreground', async () => {
  createPhoneNotificationAdapter();
  const handler = native.setNotificationHandler.mock.lastCall?.[0];
  const behavior = await handler?.handleNotification({} as Notifications.Notification);
  expect(behavior).toMatchObject({ shouldShowBanner: true, shouldShowList: true });
});

it.each([
  [true, true, 'granted'],
  [false, true, 'undetermined'],
  [false, false, 'blocked'],
])('maps granted=%s canAskAgain=%s to %s', async (granted, canAskAgain, expectedPermission) => {
  native.getPermissionsAsync.mockResolvedValue(buildStatus(granted, canAskAgain));
  expect(await createPhoneNotificationAdapter().getPermission()).toBe(expectedPermission);
});

it('has created the channel, on Android only, when it requests the permission', async () => {
  let channelCountAtRequest = NaN;
  native.requestPermissionsAsync.mockImplementation(async () => {
    channelCountAtRequest = native.setNotificationChannelAsync.mock.calls.length;
    return buildStatus(true, true);
  });
  await createPhoneNotificationAdapter().requestPermission();
  expect(channelCountAtRequest).toBe(Platform.OS === 'android' ? 1 : 0);
});

it('schedules a date trigger under the id of the reminder', async () => {
  await createPhoneNotificationAdapter().schedule(REMINDER);
  expect(native.scheduleNotificationAsync.mock.lastCall?.[0]).toMatchObject({
    identifier: 'licence-1',
    content: { title: 'Title', body: 'Body' },
    trigger: { type: 'date', date: REMINDER.triggerAtMs, channelId: 'expiry-reminders' },
  });
});

it('lists a scheduled reminder unchanged', async () => {
  const adapter = createPhoneNotificationAdapter();
  await adapter.schedule(REMINDER);
  const request = { ...native.scheduleNotificationAsync.mock.lastCall?.[0], trigger: null };
  native.getAllScheduledNotificationsAsync.mockResolvedValue([request as Notifications.NotificationRequest]);
  expect(await adapter.listScheduled()).toEqual([REMINDER]);
});

it('reports and clears the notification that launched the app', () => {
  native.getLastNotificationResponse.mockReturnValue({} as Notifications.NotificationResponse);
  const listener = jest.fn();
  createPhoneNotificationAdapter().subscribeToOpen(listener);
  expect(listener).toHaveBeenCalledTimes(1);
  expect(native.clearLastNotificationResponse).toHaveBeenCalledTimes(1);
});
