import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import type { MapPoint } from '@/adapters/map/map-adapter';
import { Text } from '@/components/Text';
import { VerdictBadge } from '@/features/legality/components/VerdictBadge';
import { SpotRow } from '@/features/spots/components/SpotRow';
import { useTheme } from '@/hooks/use-theme';

import { useNearestAllowedSpots } from '../hooks/use-nearest-allowed-spots';

/** Offers alternatives to a point that is not allowed. Renders nothing when there are none. */
export function NearestAllowedSpots({ point, atMs }: { point: MapPoint; atMs: number }) {
  const { tw } = useTheme();
  const { t } = useTranslation();
  const spots = useNearestAllowedSpots(point, atMs);
  if (spots.length === 0) return null;
  return (
    <View style={tw`gap-2`}>
      <Text role="heading" variant="label" color="textMuted" style={tw`px-1`}>
        {t('planning.allowedSpots')}
      </Text>
      {spots.map((spot) => (
        <SpotRow
          key={spot.id}
          spot={spot}
          distanceM={spot.distanceM}
          badge={<VerdictBadge verdict={spot.verdict} showsAltitude />}
        />
      ))}
    </View>
  );
}
