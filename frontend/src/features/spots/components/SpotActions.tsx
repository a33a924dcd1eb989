import { useNavigation } from '@react-navigation/native';
import type { NativeStackNavigationProp } from '@react-navigation/native-stack';
import BookOpenIcon from 'lucide-react-native/icons/book-open';
import CopyIcon from 'lucide-react-native/icons/copy';
import FlagIcon from 'lucide-react-native/icons/flag';
import MapIcon from 'lucide-react-native/icons/map';
import MapPinIcon from 'lucide-react-native/icons/map-pin';
import UserIcon from 'lucide-react-native/icons/user';
import { useTranslation } from 'react-i18next';

import { ListRow } from '@/components/ListRow';
import { ListSection } from '@/components/ListSection';
import { POINT_ZOOM, selectSpot } from '@/features/map/camera';
import { closeCheck } from '@/features/map/check-actions';
import { openSpotReport } from '@/features/reports/open-report';
import { formatCoordinates } from '@/features/search/coordinates';
import type { RootParamList } from '@/navigation/route-params';
import type { Spot } from '@/services/api-schema.gen';

import { copyCoordinates } from '../sharing';

const ORIGIN_ICONS = { catalogue: BookOpenIcon, pilot: UserIcon };

export function SpotActions({ spot }: { spot: Spot }) {
  const { t } = useTranslation();
  const navigation = useNavigation<NativeStackNavigationProp<RootParamList>>();
  const coordinates = formatCoordinates(spot);

  function showOnMap() {
    closeCheck();
    selectSpot(spot, POINT_ZOOM);
    navigation.popTo('Tabs', { screen: 'Map' });
  }

  return (
    <ListSection>
      <ListRow
        icon={MapPinIcon}
        title={coordinates}
        aria-label={t('spots.copyCoordinates', { coordinates })}
        trailingIcon={CopyIcon}
        onPress={() => copyCoordinates(spot)}
      />
      <ListRow icon={MapIcon} title={t('spots.showOnMap')} onPress={showOnMap} />
      <ListRow
        icon={ORIGIN_ICONS[spot.origin]}
        tone="unknown"
        title={t(`spots.origin.${spot.origin}`)}
        subtitle={t(`spots.originNote.${spot.origin}`)}
      />
      {spot.status === 'approved' && (
        <ListRow icon={FlagIcon} tone="unknown" title={t('spots.report')} onPress={() => openSpotReport(spot)} />
      )}
    </ListSection>
  );
}
