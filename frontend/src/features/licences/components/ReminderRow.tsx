import BellIcon from 'lucide-react-native/icons/bell';
import BellOffIcon from 'lucide-react-native/icons/bell-off';
import { useTranslation } from 'react-i18next';

import { Card } from '@/components/Card';
import { ListRow } from '@/components/ListRow';
import { useHasPlus } from '@/features/billing/plan';
import { useDependencies } from '@/hooks/use-dependencies';
import { runInBackground } from '@/services/logger';

import { useNotificationPermission } from '../hooks/use-notification-permission';

/** Tells a Plus user whether expiry reminders are on, and leads to the step that turns them on. */
export function ReminderRow() {
  const { t } = useTranslation();
  const { openSystemSettings } = useDependencies();
  const { permission, requestPermission } = useNotificationPermission();
  const hasPlus = useHasPlus();
  if (!hasPlus || !permission) return null;

  const actions = {
    undetermined: requestPermission,
    blocked: () => runInBackground('open system settings', openSystemSettings()),
    granted: undefined,
  };
  return (
    <Card>
      <ListRow
        icon={permission === 'blocked' ? BellOffIcon : BellIcon}
        tone={permission === 'blocked' ? 'restricted' : 'accent'}
        title={t('licences.reminders.title')}
        subtitle={t(`licences.reminders.${permission}`)}
        onPress={actions[permission]}
      />
    </Card>
  );
}
