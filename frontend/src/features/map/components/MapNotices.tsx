import type { LucideIcon } from 'lucide-react-native';
import CloudOffIcon from 'lucide-react-native/icons/cloud-off';
import FunnelXIcon from 'lucide-react-native/icons/funnel-x';
import MapPinnedIcon from 'lucide-react-native/icons/map-pinned';
import TriangleAlertIcon from 'lucide-react-native/icons/triangle-alert';
import ZoomInIcon from 'lucide-react-native/icons/zoom-in';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Text } from '@/components/Text';
import { Touchable } from '@/components/Touchable';
import { FLOATING_SHADOW, ICON_SIZES } from '@/constants/theme';
import type { ViewportZones } from '@/features/legality/hooks/use-viewport-zones';
import { LocationBanner } from '@/features/location/components/LocationBanner';
import { useLocationStore } from '@/features/location/store';
import type { ViewportSpots } from '@/features/spots/hooks/use-viewport-spots';
import { clearFilters } from '@/features/spots/store';
import { useFormatter } from '@/hooks/use-formatter';
import { useTheme } from '@/hooks/use-theme';

import { zoomOut } from '../camera';
import { useMapStore } from '../store';

interface NoticeProps {
  icon: LucideIcon;
  message: string;
  action?: { label: string; onPress: () => unknown };
}

function Notice({ icon: Icon, message, action }: NoticeProps) {
  const { tw, colors } = useTheme();
  const pill = (
    <View
      role="status"
      style={[tw`flex-row items-center gap-1.5 rounded-card bg-surfaceRaised px-3 py-1.5`, FLOATING_SHADOW]}
    >
      <Icon size={ICON_SIZES.small} color={colors.textMuted} style={tw`shrink-0`} />
      <Text variant="secondary" style={tw`shrink`}>
        {message}
      </Text>
      {action && (
        <Text variant="label" color="accent" style={tw`ml-1`}>
          {action.label}
        </Text>
      )}
    </View>
  );
  return action ? (
    <Touchable onPress={() => action.onPress()} style={tw`-my-1.5 min-h-11 max-w-full justify-center`}>
      {pill}
    </Touchable>
  ) : (
    pill
  );
}

function SpotsNotice({ spots }: { spots: ViewportSpots }) {
  const { t } = useTranslation();
  const { formatDate } = useFormatter();
  if (spots.offlineDataAtMs !== null) {
    return <Notice icon={CloudOffIcon} message={t('spots.offlineData', { date: formatDate(spots.offlineDataAtMs) })} />;
  }
  if (spots.isLoading) return null;
  if (spots.error) {
    const action = { label: t('common.retry'), onPress: spots.refetch };
    return <Notice icon={CloudOffIcon} message={t('spots.loadFailed')} action={action} />;
  }
  if (spots.isTruncated) return <Notice icon={ZoomInIcon} message={t('spots.truncated')} />;
  if (spots.areAllFilteredOut) {
    const action = { label: t('spots.clearFilters'), onPress: clearFilters };
    return <Notice icon={FunnelXIcon} message={t('spots.filteredOutShort')} action={action} />;
  }
  if (spots.visibleSpots.length > 0) return null;
  const action = { label: t('spots.zoomOut'), onPress: zoomOut };
  return <Notice icon={MapPinnedIcon} message={t('spots.emptyShort')} action={action} />;
}

/** A map without zones must not read as free airspace, so every cause of a missing zone has a notice. */
function ZonesNotice({ zones }: { zones: ViewportZones }) {
  const { t } = useTranslation();
  if (zones.isZoomedOut) return <Notice icon={ZoomInIcon} message={t('map.zoomForZones')} />;
  if (zones.isIncomplete) return <Notice icon={TriangleAlertIcon} message={t('map.zonesMissing')} />;
  return zones.hasOmittedZones ? <Notice icon={ZoomInIcon} message={t('map.zoomForAllZones')} /> : null;
}

export function MapNotices({ spots, zones }: { spots: ViewportSpots; zones: ViewportZones }) {
  const { tw } = useTheme();
  const locationStatus = useLocationStore((state) => state.status);
  const isBannerDismissed = useMapStore((state) => state.dismissedLocationStatus === locationStatus);
  return (
    <View pointerEvents="box-none" style={tw`gap-2 px-4 pt-0.5`}>
      {!isBannerDismissed && (
        <LocationBanner onDismiss={() => useMapStore.setState({ dismissedLocationStatus: locationStatus })} />
      )}
      <View pointerEvents="box-none" style={tw`items-center gap-2`}>
        <ZonesNotice zones={zones} />
        <SpotsNotice spots={spots} />
      </View>
    </View>
  );
}
