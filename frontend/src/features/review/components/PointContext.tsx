import CopyIcon from 'lucide-react-native/icons/copy';
import MapPinIcon from 'lucide-react-native/icons/map-pin';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import type { MapMarker, MapPoint, MapViewport } from '@/adapters/map/map-adapter';
import { Card } from '@/components/Card';
import { ListRow } from '@/components/ListRow';
import { ZoneList } from '@/features/legality/components/ZoneList';
import { useCountryName } from '@/features/legality/hooks/use-country-name';
import { usePointCheck } from '@/features/legality/hooks/use-point-check';
import { useViewportZones } from '@/features/legality/hooks/use-viewport-zones';
import { useAddress } from '@/features/location/hooks/use-address';
import { ThemedMap } from '@/features/map/components/ThemedMap';
import { useMapStore } from '@/features/map/store';
import { formatCoordinates } from '@/features/search/coordinates';
import { copyCoordinates } from '@/features/spots/sharing';
import { PointVerdictCard } from '@/features/submissions/components/PointVerdictCard';
import { useTheme } from '@/hooks/use-theme';

/** At mid latitudes this includes the nearby spots, within 2 km of the point. */
const PREVIEW_ZOOM = 12;

/** What a reviewer needs to judge `point`: its verdict, a map with the zones and `markers`, and its restrictions. */
export function PointContext({ point, markers = [] }: { point: MapPoint; markers?: MapMarker[] }) {
  const { tw } = useTheme();
  const { t } = useTranslation();
  const getCountryName = useCountryName();
  const [viewport, setViewport] = useState<MapViewport | null>(null);
  const { polygons } = useViewportZones(viewport);
  const layer = useMapStore((state) => state.layer);
  const { check } = usePointCheck(point);
  const townName = useAddress(point).data?.place?.name;
  const placeNames = [townName, check?.countryCode && getCountryName(check.countryCode)];
  const pointMarker: MapMarker = {
    type: 'checkedPoint',
    id: 'point',
    point,
    accessibilityLabel: t('map.checkedPoint'),
  };
  return (
    <>
      <PointVerdictCard check={check} />
      <Card>
        <View style={tw`h-52 border-b border-border`}>
          <ThemedMap
            isInteractive={false}
            accessibilityLabel={t('map.label')}
            initialCamera={{ center: point, zoom: PREVIEW_ZOOM }}
            layer={layer}
            polygons={polygons}
            markers={[...markers, pointMarker]}
            onViewportChange={setViewport}
          />
        </View>
        <ListRow
          icon={MapPinIcon}
          title={formatCoordinates(point)}
          subtitle={placeNames.filter(Boolean).join(', ')}
          trailingIcon={CopyIcon}
          onPress={() => copyCoordinates(point)}
        />
      </Card>
      {check && <ZoneList verdict={check.verdict} />}
    </>
  );
}
