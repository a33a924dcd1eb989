import type {
  LocalNotification,
  NotificationAdapter,
  NotificationPermission,
} from '@/adapters/notifications/notification-adapter';

/** Keeps the schedule in `scheduled`. A request grants a permission that is undetermined. */
export function createFakeNotificationAdapter(initialPermission: NotificationPermission = 'granted') {
  let permission = initialPermission;
  const scheduled = new Map<string, LocalNotification>();
  const adapter = {
    getPermission: async () => permission,
    requestPermission: jest.fn(async () => (permission = permission === 'blocked' ? 'blocked' : 'granted')),
    listScheduled: async () => [...scheduled.values()],
    schedule: jest.fn(async (notification: LocalNotification) => void scheduled.set(notification.id, notification)),
    cancel: jest.fn(async (id: string) => void scheduled.delete(id)),
    dismissDelivered: jest.fn(async () => undefined),
    subscribeToOpen: jest.fn((_listener: () => void) => () => undefined),
  } satisfies NotificationAdapter;
  return { ...adapter, scheduled };
}
