import DatabaseIcon from 'lucide-react-native/icons/database';
import { useTranslation } from 'react-i18next';

import { ListRow } from '@/components/ListRow';
import { useFormatter } from '@/hooks/use-formatter';
import type { ZoneSource } from '@/services/api-schema.gen';

import { useSourceTranslation } from '../hooks/use-source-translation';

export function SourceRow({ source }: { source: ZoneSource }) {
  const { t } = useTranslation();
  const { formatDate } = useFormatter();
  const { name } = useSourceTranslation().translateSource(source);
  const details = [
    t(`legality.source.${source.kind}`),
    t('legality.source.dataDate', { date: formatDate(source.dataDate, 'UTC') }),
    source.partial && t('legality.source.partial'),
    source.expired && t('legality.source.expired'),
  ];
  return (
    <ListRow
      icon={DatabaseIcon}
      tone={source.expired ? 'restricted' : 'unknown'}
      title={name}
      subtitle={details.filter(Boolean).join(' · ')}
    />
  );
}
