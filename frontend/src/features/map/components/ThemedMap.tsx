import MapPinOffIcon from 'lucide-react-native/icons/map-pin-off';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import type { MapViewProps } from '@/adapters/map/map-adapter';
import { useMapCamera } from '@/adapters/map/use-map-camera';
import { computeViewport } from '@/adapters/map/map-camera';
import { Text } from '@/components/Text';
import { ICON_SIZES } from '@/constants/theme';
import { useDependencies } from '@/hooks/use-dependencies';
import { useTheme } from '@/hooks/use-theme';

/** Keeps a camera without drawing a map, so search, the list and the check still work. */
function UnavailableMap(props: MapViewProps) {
  const { tw, colors } = useTheme();
  const { t } = useTranslation();
  const { frame, handleLayout } = useMapCamera(props, true, ({ center, zoom = props.initialCamera.zoom }, newFrame) =>
    props.onViewportChange?.(computeViewport({ center, zoom }, newFrame, false)),
  );
  const insets = { paddingTop: frame.padding.top, paddingBottom: frame.padding.bottom };
  return (
    <View onLayout={handleLayout} style={[tw`flex-1 justify-center bg-mapLand`, props.style, insets]}>
      <View style={tw`items-center gap-1 px-16`}>
        <MapPinOffIcon size={ICON_SIZES.large} color={colors.textMuted} />
        <Text variant="heading" style={tw`text-center`}>
          {t('map.unavailableTitle')}
        </Text>
        <Text variant="secondary" color="textMuted" style={tw`text-center`}>
          {t('map.unavailableMessage')}
        </Text>
      </View>
    </View>
  );
}

/** The map in the app's colour scheme, or an explanation when the build has no map API key. */
export function ThemedMap(props: Omit<MapViewProps, 'colorScheme'>) {
  const { scheme } = useTheme();
  const { map } = useDependencies();
  const MapView = map.isAvailable ? map.MapView : UnavailableMap;
  return <MapView {...props} colorScheme={scheme} />;
}
