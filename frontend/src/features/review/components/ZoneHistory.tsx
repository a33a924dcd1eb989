import PencilIcon from 'lucide-react-native/icons/pencil';
import PlusIcon from 'lucide-react-native/icons/plus';
import TrashIcon from 'lucide-react-native/icons/trash';
import { useTranslation } from 'react-i18next';

import { ListRow } from '@/components/ListRow';
import { ListSection } from '@/components/ListSection';
import { useFormatter } from '@/hooks/use-formatter';
import type { ZoneChange } from '@/services/api-schema.gen';

const ACTION_ICONS = { created: PlusIcon, edited: PencilIcon, deleted: TrashIcon };

export function ZoneHistory({ changes }: { changes: ZoneChange[] }) {
  const { t } = useTranslation();
  const { formatDateTime } = useFormatter();
  return (
    <ListSection title={t('review.history.title')} footer={t('review.history.note')}>
      {changes.length === 0 && <ListRow title={t('review.history.empty')} />}
      {changes.map(({ action, reviewerName, changedAt }, index) => (
        <ListRow
          key={index}
          icon={ACTION_ICONS[action]}
          tone="unknown"
          title={t(`review.history.${action}`, { name: reviewerName ?? t('review.history.formerReviewer') })}
          subtitle={formatDateTime(changedAt)}
        />
      ))}
    </ListSection>
  );
}
