import { useNavigation } from '@react-navigation/native';
import SignpostIcon from 'lucide-react-native/icons/signpost';
import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';

import type { MapPoint } from '@/adapters/map/map-adapter';
import { Banner } from '@/components/Banner';
import { useFormatter } from '@/hooks/use-formatter';

import { listNeighbourCountryCodes } from '../country';
import { useCountryName } from '../hooks/use-country-name';
import { NEARBY_RADIUS_M } from '../point-check';

/** Names each other country close to `point`, because the boundaries are too coarse to rule it out. */
export function BorderNotices({ point }: { point: MapPoint }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { formatDistance } = useFormatter();
  const getCountryName = useCountryName();
  const countryCodes = useMemo(() => listNeighbourCountryCodes(point, NEARBY_RADIUS_M), [point]);
  return countryCodes.map((countryCode) => {
    const country = getCountryName(countryCode);
    return (
      <Banner
        key={countryCode}
        icon={SignpostIcon}
        tone="accent"
        message={t('legality.nearBorder', { country, distance: formatDistance(NEARBY_RADIUS_M) })}
        action={{
          label: t('rules.rulesIn', { country }),
          onPress: () => navigation.navigate('CountryRule', { countryCode }),
        }}
      />
    );
  });
}
