import InfoIcon from 'lucide-react-native/icons/info';
import { useRef } from 'react';
import { useTranslation } from 'react-i18next';

import type { MapViewHandle } from '@/adapters/map/map-adapter';
import { Banner } from '@/components/Banner';
import { Card } from '@/components/Card';
import { Skeleton, SkeletonGroup } from '@/components/Skeleton';
import { StatRow } from '@/components/StatRow';
import { Text } from '@/components/Text';
import { WORLD_CAMERA } from '@/features/map/camera';
import { ThemedMap } from '@/features/map/components/ThemedMap';
import { NoOfficialZonesNotice } from '@/features/rules/components/NoOfficialZonesNotice';
import { useFormatter } from '@/hooks/use-formatter';
import { useTheme } from '@/hooks/use-theme';
import type { Bounds, RegionPlan } from '@/services/api-schema.gen';

import { sumTileBytes } from '../download-copy';
import { useRegionText } from '../hooks/use-region-text';
import type { RegionArea } from '../store';
import { mergeTileColumns } from '../tile';

const MAP_MARGIN = 16;

function createRectangle({ west, south, east, north }: Bounds): number[][] {
  const southWest = [west, south];
  return [southWest, [east, south], [east, north], [west, north], southWest];
}

export function RegionPlanSkeleton() {
  const { tw } = useTheme();
  return (
    <SkeletonGroup style={tw`gap-4`}>
      <Skeleton style={tw`h-64 rounded-card`} />
      <Skeleton style={tw`h-19 rounded-card`} />
      <Skeleton style={tw`h-4 w-4/5`} />
    </SkeletonGroup>
  );
}

export function RegionPlanSummary({ area, plan }: { area: RegionArea; plan: RegionPlan }) {
  const { tw, colors } = useTheme();
  const { t } = useTranslation();
  const { formatNumber } = useFormatter();
  const { formatSize } = useRegionText();
  const mapRef = useRef<MapViewHandle>(null);
  const polygons = mergeTileColumns(plan.tiles).map((part, index) => ({
    id: `region-${index}`,
    rings: [createRectangle(part)],
    strokeColor: `${colors.accent}00`,
    fillColor: `${colors.accent}40`,
  }));

  return (
    <>
      <Card style={tw`h-64`}>
        <ThemedMap
          ref={mapRef}
          initialCamera={WORLD_CAMERA}
          isInteractive={false}
          polygons={polygons}
          onReady={() => mapRef.current?.fitBounds(plan.bounds, MAP_MARGIN)}
        />
      </Card>
      <Card style={tw`p-4`}>
        <StatRow
          stats={[
            { label: t('regions.size'), value: formatSize(sumTileBytes(plan.tiles)) },
            { label: t('regions.spots'), value: formatNumber(plan.spotCount) },
            { label: t('regions.zones'), value: formatNumber(plan.zoneCount) },
          ]}
        />
      </Card>
      {'countryCode' in area && <NoOfficialZonesNotice countryCode={area.countryCode} />}
      <Text color="textMuted">{t('regions.contents')}</Text>
      <Banner icon={InfoIcon} tone="accent" message={t('regions.baseMapNote')} />
    </>
  );
}
