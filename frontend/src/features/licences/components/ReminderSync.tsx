import { useEffect } from 'react';

import { onSessionEnd } from '@/features/auth/session-events';
import { useHasPlus } from '@/features/billing/plan';
import { useDependencies } from '@/hooks/use-dependencies';
import { useFormatter } from '@/hooks/use-formatter';
import { navigationRef } from '@/navigation/stack';
import { runInBackground } from '@/services/logger';

import { useLicences } from '../hooks/use-licences';
import { useNotificationPermission } from '../hooks/use-notification-permission';
import { planReminders, reconcileReminders } from '../reminders';

function openLicencesTab(): void {
  const navigate = () => navigationRef.navigate('Tabs', { screen: 'Licences' }, { pop: true });
  // A notification that launches the app is reported before the navigator has mounted.
  if (navigationRef.isReady()) navigate();
  else navigationRef.addListener('ready', navigate);
}

/** Keeps the scheduled expiry reminders equal to the licences of a Plus user. It renders nothing. */
export function ReminderSync() {
  const { notifications } = useDependencies();
  const { licences } = useLicences();
  const hasPlus = useHasPlus();
  const formatter = useFormatter();
  const { permission, checkedAtMs } = useNotificationPermission();

  // `checkedAtMs` changes on every foreground, which applies a new time zone and refills the schedule.
  useEffect(() => {
    if (hasPlus && permission === undefined) return;
    // The system compares triggers with the device clock, so the server offset does not apply.
    const reminders = hasPlus && permission === 'granted' ? planReminders(licences, Date.now(), formatter) : [];
    runInBackground('reconcile reminders', reconcileReminders(notifications, reminders));
  }, [notifications, licences, hasPlus, formatter, permission, checkedAtMs]);

  useEffect(() => onSessionEnd(() => notifications.dismissDelivered()), [notifications]);
  useEffect(() => notifications.subscribeToOpen(openLicencesTab), [notifications]);

  return null;
}
