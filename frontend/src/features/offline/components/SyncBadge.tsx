import CloudAlertIcon from 'lucide-react-native/icons/cloud-alert';
import CloudUploadIcon from 'lucide-react-native/icons/cloud-upload';
import RefreshIcon from 'lucide-react-native/icons/refresh-cw';
import { useTranslation } from 'react-i18next';

import { Badge } from '@/components/Badge';

import type { RecordEntry } from '../apply-pending-edits';
import { useUploadProgress } from '../hooks/use-upload-progress';

/** Marks a record until the server has confirmed its edit. */
export function SyncBadge({ entry }: { entry: Pick<RecordEntry, 'id' | 'syncState'> }) {
  const { t } = useTranslation();
  const fraction = useUploadProgress(entry.id);
  if (entry.syncState === 'synced') return null;
  if (entry.syncState === 'refused') {
    return <Badge tone="prohibited" icon={CloudAlertIcon} label={t('offline.notSynced')} />;
  }
  if (fraction === null) return <Badge tone="unknown" icon={RefreshIcon} label={t('offline.waiting')} />;
  const percent = Math.round(fraction * 100);
  return <Badge tone="accent" icon={CloudUploadIcon} label={t('offline.uploading', { percent })} />;
}
