import type {
  LocalNotification,
  NotificationAdapter,
  NotificationPermission,
} from '@/adapters/notifications/notification-adapter';

const PERMISSION_KEY = 'preview.notification-permission';
const SCHEDULE_KEY = 'preview.scheduled-notifications';

function readSchedule(): LocalNotification[] {
  return JSON.parse(localStorage.getItem(SCHEDULE_KEY) ?? '[]');
}

function replaceScheduled(id: string, replacements: LocalNotification[]): void {
  const others = readSchedule().filter((notification) => notification.id !== id);
  localStorage.setItem(SCHEDULE_KEY, JSON.stringify([...others, ...replacements]));
}

/** A browser cannot schedule notifications, so this records the schedule in localStorage and delivers nothing. */
export const browserNotificationAdapter: NotificationAdapter = {
  getPermission: async () => (localStorage.getItem(PERMISSION_KEY) ?? 'undetermined') as NotificationPermission,
  async requestPermission() {
    localStorage.setItem(PERMISSION_KEY, 'granted');
    return 'granted';
  },
  listScheduled: async () => readSchedule(),
  schedule: async (notification) => replaceScheduled(notification.id, [notification]),
  cancel: async (id) => replaceScheduled(id, []),
  dismissDelivered: async () => undefined,
  subscribeToOpen: () => () => undefined,
};
