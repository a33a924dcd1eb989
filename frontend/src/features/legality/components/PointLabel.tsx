import type { LucideIcon } from 'lucide-react-native';
import CrosshairIcon from 'lucide-react-native/icons/crosshair';
import MapPinIcon from 'lucide-react-native/icons/map-pin';
import NavigationIcon from 'lucide-react-native/icons/navigation';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Text } from '@/components/Text';
import { ICON_SIZES } from '@/constants/theme';
import { useAddress } from '@/features/location/hooks/use-address';
import { formatCoordinates } from '@/features/search/coordinates';
import { useFormatter } from '@/hooks/use-formatter';
import { useTheme } from '@/hooks/use-theme';

import type { CheckedPoint } from '../checked-point';

/** Beyond this distance the label gives the distance to the town. */
const NEAR_TOWN_DISTANCE_M = 5_000;

const NO_BREAK_SPACE = '\u00a0';

const ORIGIN_ICONS: Record<CheckedPoint['origin'], LucideIcon> = {
  position: NavigationIcon,
  mapCentre: CrosshairIcon,
  chosenPoint: MapPinIcon,
  spot: MapPinIcon,
};

function usePlaceText(point: CheckedPoint): string {
  const { t } = useTranslation();
  const { formatDistance } = useFormatter();
  const { place, distanceM } = useAddress(point).data ?? {};
  if (!place) return formatCoordinates(point);
  return distanceM && distanceM > NEAR_TOWN_DISTANCE_M
    ? t('legality.fromTown', { town: place.name, distance: formatDistance(distanceM) })
    : t('legality.nearTown', { town: place.name });
}

/** Says which point was checked, so that a verdict for the map centre is never taken for one at the pilot's position. */
export function PointLabel({ point }: { point: CheckedPoint }) {
  const { tw, colors } = useTheme();
  const { t } = useTranslation();
  const { formatDistance } = useFormatter();
  const Icon = ORIGIN_ICONS[point.origin];
  const accuracy = point.accuracyM && formatDistance(Math.ceil(point.accuracyM));
  const parts = [
    point.name ?? t(`legality.origin.${point.origin}`),
    usePlaceText(point),
    accuracy && t('legality.accuracy', { accuracy }).replaceAll(' ', NO_BREAK_SPACE),
  ];
  return (
    <View style={tw`mt-2.5 flex-row items-center gap-1.5 px-1`}>
      <Icon size={ICON_SIZES.badge} color={colors.accent} strokeWidth={2.4} />
      <Text variant="secondary" color="textMuted" style={tw`flex-1`}>
        {parts.filter(Boolean).join(' · ')}
      </Text>
    </View>
  );
}
