import { FlashList } from '@shopify/flash-list';
import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import type { MapViewport } from '@/adapters/map/map-adapter';
import { PullToRefresh, ScreenScrollView } from '@/components/ScreenScrollView';
import { Text } from '@/components/Text';
import { useDevicePosition } from '@/features/location/store';
import { useTheme } from '@/hooks/use-theme';

import { useViewportSpots } from '../hooks/use-viewport-spots';
import { orderSpots } from '../spot-order';
import { refetchSpots } from '../spot-queries';
import { OfflineSpotsBanner } from './OfflineSpotsBanner';
import { SpotListPlaceholder } from './SpotListPlaceholder';
import { SpotVerdictRow } from './SpotVerdictRow';

export function SpotList({ viewport }: { viewport: MapViewport | null }) {
  const { tw } = useTheme();
  const { t } = useTranslation();
  const devicePoint = useDevicePosition()?.point;
  const spots = useViewportSpots(viewport);
  const order = useMemo(
    () => viewport && orderSpots(spots.visibleSpots, viewport, devicePoint),
    [spots.visibleSpots, viewport, devicePoint],
  );

  const offlineBanner = spots.offlineDataAtMs !== null && <OfflineSpotsBanner fetchedAtMs={spots.offlineDataAtMs} />;

  if (!order || order.rows.length === 0) {
    return (
      <ScreenScrollView onRefresh={refetchSpots}>
        {offlineBanner}
        <SpotListPlaceholder spots={spots} />
      </ScreenScrollView>
    );
  }

  const summary = [t('spots.count', { count: order.rows.length }), t(`spots.order.${order.origin}`)];
  if (spots.isTruncated) summary.push(t('spots.truncated'));
  return (
    <FlashList
      data={order.rows}
      keyExtractor={({ item }) => item.id}
      // The default keeps the first visible row in place, which would scroll nearer spots out of view.
      maintainVisibleContentPosition={{ disabled: true }}
      contentContainerStyle={tw`px-4 pb-3`}
      refreshControl={<PullToRefresh onRefresh={refetchSpots} />}
      ListHeaderComponent={
        <View style={tw`gap-2 pb-2.5 pt-1`}>
          {offlineBanner}
          <Text variant="secondary" color="textMuted">
            {summary.join(' · ')}
          </Text>
        </View>
      }
      renderItem={({ item: row }) => (
        <View style={tw`pb-3`}>
          <SpotVerdictRow spot={row.item} distanceM={row.distanceM} />
        </View>
      )}
    />
  );
}
