import FunnelXIcon from 'lucide-react-native/icons/funnel-x';
import MapPinnedIcon from 'lucide-react-native/icons/map-pinned';
import ZoomOutIcon from 'lucide-react-native/icons/zoom-out';
import { useTranslation } from 'react-i18next';

import { Button } from '@/components/Button';
import { EmptyState } from '@/components/EmptyState';
import { ErrorState } from '@/components/ErrorState';
import { ListSkeleton } from '@/components/Skeleton';
import { zoomOut } from '@/features/map/camera';

import type { ViewportSpots } from '../hooks/use-viewport-spots';
import { refetchSpots } from '../spot-queries';
import { clearFilters } from '../store';

/** Says why the list has no rows. */
export function SpotListPlaceholder({ spots }: { spots: ViewportSpots }) {
  const { t } = useTranslation();
  const hasStoredData = spots.offlineDataAtMs !== null;
  if (spots.isLoading && !hasStoredData) return <ListSkeleton />;
  if (spots.areAllFilteredOut) {
    return (
      <EmptyState icon={FunnelXIcon} title={t('spots.filteredOut')}>
        <Button label={t('spots.clearFilters')} onPress={clearFilters} />
      </EmptyState>
    );
  }
  if (spots.error && !hasStoredData) return <ErrorState error={spots.error} onRetry={refetchSpots} />;
  return (
    <EmptyState icon={MapPinnedIcon} title={t('spots.empty')}>
      <Button label={t('spots.zoomOut')} icon={ZoomOutIcon} onPress={zoomOut} />
    </EmptyState>
  );
}
