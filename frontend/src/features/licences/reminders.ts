import type { LocalNotification, NotificationAdapter } from '@/adapters/notifications/notification-adapter';
import type { Licence } from '@/services/api-schema.gen';
import { addCalendarDays, toLocalInstant } from '@/services/calendar-date';
import type { Formatter } from '@/services/format';
import { i18n } from '@/services/i18n';
import { logError } from '@/services/logger';
import { createSerialExecutor } from '@/services/serial-executor';

import { EXPIRY_NOTICE_DAYS, isLicenceRenewed } from './licence-validity';

const REMINDER_TIME = '09:00';

/** iOS keeps at most 64 pending notifications. */
const MAX_REMINDER_COUNT = 60;

// An older run that finished last would restore reminders that a newer run has cancelled.
const runExclusively = createSerialExecutor();

/** Lists the earliest future reminders. Their text has no licence number, because a lock screen shows it. */
export function planReminders(licences: Licence[], nowMs: number, formatter: Formatter): LocalNotification[] {
  return licences
    .filter((licence) => !isLicenceRenewed(licence, licences))
    .flatMap(({ id, type, expiresOn }) => {
      if (expiresOn === null) return [];
      return {
        id,
        title: i18n.t(`licences.reminders.notificationTitle.${type}`),
        body: i18n.t('licences.reminders.notificationBody', { date: formatter.formatCalendarDate(expiresOn) }),
        triggerAtMs: toLocalInstant(addCalendarDays(expiresOn, -EXPIRY_NOTICE_DAYS), REMINDER_TIME).getTime(),
      };
    })
    .filter((reminder) => reminder.triggerAtMs > nowMs)
    .sort((first, second) => first.triggerAtMs - second.triggerAtMs)
    .slice(0, MAX_REMINDER_COUNT);
}

function isSameReminder(first: LocalNotification, second: LocalNotification): boolean {
  return (['id', 'title', 'body', 'triggerAtMs'] as const).every((key) => first[key] === second[key]);
}

/** Makes the system's schedule equal to `reminders`. A reminder that fails does not affect the others. */
export function reconcileReminders(notifications: NotificationAdapter, reminders: LocalNotification[]): Promise<void> {
  return runExclusively(async () => {
    const scheduled = await notifications.listScheduled();
    const obsolete = scheduled.filter(({ id }) => !reminders.some((reminder) => reminder.id === id));
    const changed = reminders.filter((reminder) => !scheduled.some((existing) => isSameReminder(existing, reminder)));
    for (const { id } of obsolete) {
      await notifications.cancel(id).catch((error) => logError('cancel reminder', error));
    }
    for (const reminder of changed) {
      await notifications.schedule(reminder).catch((error) => logError('schedule reminder', error));
    }
  });
}
