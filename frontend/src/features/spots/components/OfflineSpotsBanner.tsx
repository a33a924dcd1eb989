import CloudOffIcon from 'lucide-react-native/icons/cloud-off';
import { useTranslation } from 'react-i18next';

import { Banner } from '@/components/Banner';
import { useFormatter } from '@/hooks/use-formatter';

export function OfflineSpotsBanner({ fetchedAtMs }: { fetchedAtMs: number }) {
  const { t } = useTranslation();
  const { formatDate } = useFormatter();
  return <Banner icon={CloudOffIcon} message={t('spots.offlineData', { date: formatDate(fetchedAtMs) })} />;
}
