import CloudAlertIcon from 'lucide-react-native/icons/cloud-alert';
import CloudOffIcon from 'lucide-react-native/icons/cloud-off';
import { useTranslation } from 'react-i18next';

import { Banner } from '@/components/Banner';
import { useIsOnline } from '@/hooks/use-is-online';

import { listSendableMutations } from '../mutation-queue';
import { retryPendingEdits } from '../queue-scheduler';
import { useRecordStore } from '../store';

/** Says that the phone is offline or that the server is failing, and how many edits are waiting. */
export function OfflineBanner() {
  const { t } = useTranslation();
  const isOnline = useIsOnline();
  const count = useRecordStore((state) => listSendableMutations(state.queue).length);
  const hasSendFailed = useRecordStore((state) => state.hasSendFailed);

  if (!isOnline) {
    const message = count > 0 ? t('offline.offlineWithEdits', { count }) : t('offline.offline');
    return <Banner icon={CloudOffIcon} message={message} />;
  }
  if (!hasSendFailed || count === 0) return null;
  return (
    <Banner
      icon={CloudAlertIcon}
      tone="restricted"
      message={t('offline.sendFailed', { count })}
      action={{ label: t('offline.syncNow'), onPress: retryPendingEdits }}
    />
  );
}
