import LayersIcon from 'lucide-react-native/icons/layers';
import LocateFixedIcon from 'lucide-react-native/icons/locate-fixed';
import { useRef, useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import type { MapCamera, MapPoint, MapViewHandle, MapViewport, MapViewProps } from '@/adapters/map/map-adapter';
import { computeMetresPerPoint } from '@/adapters/map/map-camera';
import { IconButton } from '@/components/IconButton';
import { measureDistanceM } from '@/features/legality/geodesy';
import { useViewportZones } from '@/features/legality/hooks/use-viewport-zones';
import { LocationBanner } from '@/features/location/components/LocationBanner';
import { requestFreshPosition } from '@/features/location/device-position';
import { useDevicePosition } from '@/features/location/store';
import { ThemedMap } from '@/features/map/components/ThemedMap';
import { useMapStore } from '@/features/map/store';
import { useTheme } from '@/hooks/use-theme';

import { PICKER_ZOOM } from '../start-camera';
import { CoordinateField } from './CoordinateField';

/** The map rounds a requested centre by less than this, which must not move a stored or typed point. */
const ROUNDING_TOLERANCE_POINTS = 2;

interface LocationPickerProps extends Pick<
  MapViewProps,
  'initialCamera' | 'markers' | 'polygons' | 'lines' | 'onPress' | 'onMarkerPress'
> {
  /** Receives the end of a move, and the exact point of typed coordinates or of the device. */
  onCameraChange: (camera: MapCamera) => void;
  /** A stored zone that is not drawn, because `polygons` holds its edited outline. */
  excludedZoneId?: string;
  /** Drawn over the map: the fixed mark at its centre, and further controls. */
  children: ReactNode;
}

/** A map with its zones that is dragged under a fixed mark. A draggable marker would need a long press. */
export function LocationPicker(props: LocationPickerProps) {
  const { onCameraChange, excludedZoneId, children, polygons = [], ...mapProps } = props;
  const { tw } = useTheme();
  const { t } = useTranslation();
  const map = useRef<MapViewHandle>(null);
  const reportedCenter = useRef(props.initialCamera.center);
  const [viewport, setViewport] = useState<MapViewport | null>(null);
  const [layer, setLayer] = useState(() => useMapStore.getState().layer);
  const [locateState, setLocateState] = useState<'idle' | 'locating' | 'finished'>('idle');
  const zones = useViewportZones(viewport, { excludedZoneId });
  const position = useDevicePosition();

  function reportCamera(camera: MapCamera) {
    reportedCenter.current = camera.center;
    onCameraChange(camera);
  }

  function handleViewportChange(newViewport: MapViewport) {
    setViewport(newViewport);
    // On iOS the map also moves without a gesture: it centres on a tapped marker.
    const toleranceM = ROUNDING_TOLERANCE_POINTS * computeMetresPerPoint(newViewport);
    const hasMoved = measureDistanceM(reportedCenter.current, newViewport.center) > toleranceM;
    if (newViewport.isGesture || hasMoved) reportCamera(newViewport);
  }

  function moveToPoint(center: MapPoint) {
    const camera = { center, zoom: Math.max(PICKER_ZOOM, viewport?.zoom ?? 0) };
    map.current?.animateToCamera(camera);
    reportCamera(camera);
  }

  async function moveToDevice() {
    setLocateState('locating');
    const freshPosition = await requestFreshPosition();
    setLocateState('finished');
    if (freshPosition) moveToPoint(freshPosition.point);
  }

  return (
    <View style={tw`min-h-32 flex-1 overflow-hidden border-y border-border`}>
      <ThemedMap
        {...mapProps}
        ref={map}
        testID="location-picker"
        accessibilityLabel={t('map.label')}
        layer={layer}
        polygons={[...zones.polygons, ...polygons]}
        userPosition={position}
        onViewportChange={handleViewportChange}
      />
      {children}
      <View style={tw`absolute bottom-7 right-3 gap-2`}>
        <IconButton
          variant="floating"
          icon={LayersIcon}
          label={t(layer === 'standard' ? 'map.layers.satellite' : 'map.layers.standard')}
          onPress={() => setLayer(layer === 'standard' ? 'satellite' : 'standard')}
        />
        <IconButton
          variant="floating"
          color="accent"
          icon={LocateFixedIcon}
          label={t('submissions.picker.usePosition')}
          disabled={locateState === 'locating'}
          onPress={moveToDevice}
        />
      </View>
      <View style={tw`absolute inset-x-3 top-3 gap-2`}>
        <CoordinateField onSubmit={moveToPoint} />
        {locateState === 'finished' && <LocationBanner onDismiss={() => setLocateState('idle')} />}
      </View>
    </View>
  );
}
