import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Text } from '@/components/Text';
import { measureDistanceM } from '@/features/legality/geodesy';
import { useCountryName } from '@/features/legality/hooks/use-country-name';
import { useAddress } from '@/features/location/hooks/use-address';
import { useDevicePosition } from '@/features/location/store';
import { useFormatter } from '@/hooks/use-formatter';
import { useTheme } from '@/hooks/use-theme';
import type { Spot } from '@/services/api-schema.gen';

/** The name, the nearest town, the country and the distance from the device. */
export function SpotTitle({ spot }: { spot: Spot }) {
  const { tw } = useTheme();
  const { t } = useTranslation();
  const { formatDistance } = useFormatter();
  const getCountryName = useCountryName();
  const position = useDevicePosition();
  const place = useAddress(spot).data?.place;

  // A town across a border would name the wrong country's region, and suggest the wrong country's rules.
  const region = place?.countryCode === spot.countryCode && place?.region !== place?.name && place?.region;
  const address = [
    place && t('spots.near', { place: place.name }),
    region,
    spot.countryCode && getCountryName(spot.countryCode),
  ];
  const distance = position && formatDistance(measureDistanceM(position.point, spot));
  return (
    <View style={tw`gap-1`}>
      <Text role="heading" variant="title">
        {spot.name}
      </Text>
      <Text variant="secondary" color="textMuted">
        {[address.filter(Boolean).join(', '), distance].filter(Boolean).join(' · ')}
      </Text>
    </View>
  );
}
