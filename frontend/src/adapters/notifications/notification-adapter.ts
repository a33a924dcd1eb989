/** `blocked` means that only the system settings can grant the permission. */
export type NotificationPermission = 'granted' | 'undetermined' | 'blocked';

export interface LocalNotification {
  id: string;
  title: string;
  body: string;
  /** Must be in the future: iOS throws for a past time, and Android drops the notification. */
  triggerAtMs: number;
}

export interface NotificationAdapter {
  getPermission(): Promise<NotificationPermission>;
  requestPermission(): Promise<NotificationPermission>;
  listScheduled(): Promise<LocalNotification[]>;
  /** Replaces the scheduled notification that has the same id. */
  schedule(notification: LocalNotification): Promise<void>;
  cancel(id: string): Promise<void>;
  /** Removes the delivered notifications from the notification centre. */
  dismissDelivered(): Promise<void>;
  /** Calls `listener` when the user opens a notification, including one that launched the app. */
  subscribeToOpen(listener: () => void): () => void;
}
