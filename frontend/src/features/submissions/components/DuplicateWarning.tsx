import TriangleAlertIcon from 'lucide-react-native/icons/triangle-alert';
import { useTranslation } from 'react-i18next';

import { Banner } from '@/components/Banner';
import { useFormatter } from '@/hooks/use-formatter';

import type { NearbySpots } from '../hooks/use-nearby-spots';

export function DuplicateWarning({ duplicate }: Pick<NearbySpots, 'duplicate'>) {
  const { t } = useTranslation();
  const { formatDistance } = useFormatter();
  if (!duplicate) return null;
  const { item, distanceM } = duplicate;
  const message = t('submissions.duplicate', { name: item.name, distance: formatDistance(distanceM) });
  return <Banner icon={TriangleAlertIcon} tone="restricted" message={message} />;
}
