import CloudOffIcon from 'lucide-react-native/icons/cloud-off';
import FunnelXIcon from 'lucide-react-native/icons/funnel-x';
import MapPinnedIcon from 'lucide-react-native/icons/map-pinned';
import TriangleAlertIcon from 'lucide-react-native/icons/triangle-alert';
import ZoomInIcon from 'lucide-react-native/icons/zoom-in';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import type { ViewportZones } from '@/features/legality/hooks/use-viewport-zones';
import { LocationBanner } from '@/features/location/components/LocationBanner';
import { useLocationStore } from '@/features/location/store';
import { useIsRequestSlow } from '@/features/spots/hooks/use-is-request-slow';
import type { ViewportSpots } from '@/features/spots/hooks/use-viewport-spots';
import { refetchSpots } from '@/features/spots/spot-queries';
import { clearFilters } from '@/features/spots/store';
import { useFormatter } from '@/hooks/use-formatter';
import { useTheme } from '@/hooks/use-theme';

import { zoomOut } from '../camera';
import { useMapStore } from '../store';
import { MapNotice } from './MapNotice';

/** A fast response would otherwise flash a notice after every pan. */
const LOADING_NOTICE_DELAY_MS = 600;

function SpotsNotice({ spots }: { spots: ViewportSpots }) {
  const { t } = useTranslation();
  const { formatDate } = useFormatter();
  const isSlow = useIsRequestSlow(spots.isLoading, LOADING_NOTICE_DELAY_MS);
  if (spots.offlineDataAtMs !== null) {
    return (
      <MapNotice icon={CloudOffIcon} message={t('spots.offlineData', { date: formatDate(spots.offlineDataAtMs) })} />
    );
  }
  if (spots.isLoading) return isSlow ? <MapNotice message={t('map.loadingSpots')} /> : null;
  if (spots.error) {
    const action = { label: t('common.retry'), onPress: refetchSpots };
    return <MapNotice icon={CloudOffIcon} message={t('spots.loadFailed')} action={action} />;
  }
  if (spots.isTruncated) return <MapNotice icon={ZoomInIcon} message={t('spots.truncated')} />;
  if (spots.areAllFilteredOut) {
    const action = { label: t('spots.clearFilters'), onPress: clearFilters };
    return <MapNotice icon={FunnelXIcon} message={t('spots.filteredOutShort')} action={action} />;
  }
  if (spots.visibleSpots.length > 0) return null;
  const action = { label: t('spots.zoomOut'), onPress: zoomOut };
  return <MapNotice icon={MapPinnedIcon} message={t('spots.emptyShort')} action={action} />;
}

/** A map without zones must not read as free airspace, so every cause of a missing zone has a notice. */
function ZonesNotice({ zones }: { zones: ViewportZones }) {
  const { t } = useTranslation();
  const isSlow = useIsRequestSlow(zones.isLoading, LOADING_NOTICE_DELAY_MS);
  if (zones.isZoomedOut) return <MapNotice icon={ZoomInIcon} message={t('map.zoomForZones')} />;
  if (zones.isIncomplete) {
    const action = { label: t('common.retry'), onPress: refetchSpots };
    return <MapNotice icon={TriangleAlertIcon} message={t('map.zonesMissing')} action={action} />;
  }
  if (isSlow) return <MapNotice message={t('map.loadingZones')} />;
  return zones.hasOmittedZones ? <MapNotice icon={ZoomInIcon} message={t('map.zoomForAllZones')} /> : null;
}

interface MapNoticesProps {
  spots: ViewportSpots;
  zones: ViewportZones;
  /** A small phone has no room for both the location banner and the card. */
  isCardOpen: boolean;
  /** Reports the height that the location banner covers, which is 0 without one. */
  onBannerHeightChange: (height: number) => void;
}

export function MapNotices({ spots, zones, isCardOpen, onBannerHeightChange }: MapNoticesProps) {
  const { tw } = useTheme();
  const { t } = useTranslation();
  const locationStatus = useLocationStore((state) => state.status);
  const isBannerDismissed = useMapStore((state) => state.dismissedLocationStatus === locationStatus);
  const isCameraUnset = useMapStore((state) => state.cameraMode === 'initial');
  return (
    <View pointerEvents="box-none" style={tw`px-4`}>
      <View
        testID="location-banner"
        onLayout={({ nativeEvent }) => onBannerHeightChange(Math.round(nativeEvent.layout.height))}
      >
        {!isBannerDismissed && !isCardOpen && (
          <LocationBanner onDismiss={() => useMapStore.setState({ dismissedLocationStatus: locationStatus })} />
        )}
      </View>
      <View pointerEvents="box-none" style={tw`items-center gap-2 pt-2`}>
        <ZonesNotice zones={zones} />
        {isCameraUnset ? <MapNotice message={t('map.locating')} /> : <SpotsNotice spots={spots} />}
      </View>
    </View>
  );
}
