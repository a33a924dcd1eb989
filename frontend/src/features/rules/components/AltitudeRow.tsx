import ArrowUpToLineIcon from 'lucide-react-native/icons/arrow-up-to-line';
import { useTranslation } from 'react-i18next';

import { ListRow } from '@/components/ListRow';
import { useFormatter } from '@/hooks/use-formatter';

export function AltitudeRow({ altitudeM }: { altitudeM: number }) {
  const { t } = useTranslation();
  const { formatAltitude } = useFormatter();
  return (
    <ListRow
      icon={ArrowUpToLineIcon}
      title={t('rules.altitudeLimit', { altitude: formatAltitude(altitudeM) })}
      subtitle={t('rules.altitudeLimitDetail')}
    />
  );
}
