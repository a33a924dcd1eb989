import { useIsFocused } from '@react-navigation/native';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import type { MapLine } from '@/adapters/map/map-adapter';
import { LegalitySheet, SHEET_HEIGHT_FRACTION } from '@/features/legality/components/LegalitySheet';
import { useViewportZones } from '@/features/legality/hooks/use-viewport-zones';
import { usePositionUpdates } from '@/features/location/hooks/use-position-updates';
import { useDevicePosition } from '@/features/location/store';
import { usePlannedTimeStore } from '@/features/planning/store';
import { SearchPanel } from '@/features/search/components/SearchPanel';
import { SpotFilterChips } from '@/features/spots/components/SpotFilterChips';
import { useViewportSpots } from '@/features/spots/hooks/use-viewport-spots';
import { useAndroidBack } from '@/hooks/use-android-back';
import { useTheme } from '@/hooks/use-theme';

import { clearSelectedSpot, POINT_ZOOM, recordViewport, selectSpot, WORLD_CAMERA } from '../camera';
import { checkChosenPoint, closeCheck } from '../check-actions';
import { findCheckTarget } from '../check-target';
import { Crosshair } from '../components/Crosshair';
import { LayersSheet } from '../components/LayersSheet';
import { MapControls } from '../components/MapControls';
import { MapNotices } from '../components/MapNotices';
import { ThemedMap } from '../components/ThemedMap';
import { useAutomaticCamera } from '../hooks/use-automatic-camera';
import { useCameraRequests } from '../hooks/use-camera-requests';
import { useLinkedCheck } from '../hooks/use-linked-check';
import { usePositionCheckUpdates } from '../hooks/use-position-check-updates';
import { useSpotMarkers } from '../hooks/use-spot-markers';
import { selectSettledViewport, useMapStore } from '../store';

/** The search field and the filter chips. */
const HEADER_HEIGHT = 112;
/** The main button, until it has been measured. */
const INITIAL_CONTROLS_HEIGHT = 64;

export function MapScreen() {
  const { tw } = useTheme();
  const { t } = useTranslation();
  const insets = useSafeAreaInsets();
  const viewport = useMapStore(selectSettledViewport);
  const selectedSpotId = useMapStore((state) => state.selectedSpotId);
  const checkedPoint = useMapStore((state) => state.checkedPoint);
  const layer = useMapStore((state) => state.layer);
  const areLayersOpen = useMapStore((state) => state.areLayersOpen);
  const plannedAtMs = usePlannedTimeStore((state) => state.plannedAtMs);
  const [screenHeight, setScreenHeight] = useState(0);
  const [controlsHeight, setControlsHeight] = useState(INITIAL_CONTROLS_HEIGHT);
  const [bannerHeight, setBannerHeight] = useState(0);
  const [lines, setLines] = useState<MapLine[]>([]);

  const position = useDevicePosition();
  const spots = useViewportSpots(viewport, plannedAtMs);
  const zones = useViewportZones(viewport, { plannedAtMs });
  const selectedSpot = spots.loadedSpots.find(({ id }) => id === selectedSpotId);
  const checkTarget = viewport && findCheckTarget(viewport, position, selectedSpot);
  const { markers, handleMarkerPress } = useSpotMarkers({
    viewport,
    spots: spots.matchingSpots,
    selectedSpot,
    checkedPoint: checkedPoint?.origin === 'spot' ? null : checkedPoint,
  });
  const padding = checkedPoint
    ? { top: insets.top, bottom: Math.round(screenHeight * SHEET_HEIGHT_FRACTION) }
    : { top: insets.top + HEADER_HEIGHT + bannerHeight, bottom: controlsHeight };
  const mapRef = useCameraRequests(padding);

  usePositionUpdates(useIsFocused());
  useAutomaticCamera();
  useLinkedCheck();
  usePositionCheckUpdates();
  useAndroidBack(selectedSpot !== undefined && !checkedPoint, clearSelectedSpot);

  return (
    <View
      style={tw`flex-1 overflow-hidden bg-mapLand`}
      onLayout={({ nativeEvent: { layout } }) => layout.height > 0 && setScreenHeight(layout.height)}
    >
      <ThemedMap
        ref={mapRef}
        accessibilityLabel={t('map.label')}
        initialCamera={WORLD_CAMERA}
        layer={layer}
        padding={padding}
        markers={markers}
        polygons={zones.polygons}
        lines={lines}
        userPosition={position}
        onViewportChange={recordViewport}
        onMarkerPress={handleMarkerPress}
        onPress={checkedPoint ? closeCheck : clearSelectedSpot}
        onLongPress={checkChosenPoint}
      />
      {!checkedPoint && checkTarget?.origin === 'mapCentre' && <Crosshair padding={padding} />}
      {!checkedPoint && (
        <SearchPanel isFloating onSelectSpot={(spot) => selectSpot(spot, POINT_ZOOM)} onSelectPoint={checkChosenPoint}>
          <SpotFilterChips />
          <MapNotices
            spots={spots}
            zones={zones}
            isCardOpen={selectedSpot !== undefined}
            onBannerHeightChange={setBannerHeight}
          />
          <MapControls checkTarget={checkTarget} selectedSpot={selectedSpot} onHeightChange={setControlsHeight} />
        </SearchPanel>
      )}
      {areLayersOpen && <LayersSheet />}
      {checkedPoint && <LegalitySheet point={checkedPoint} onClose={closeCheck} onLinesChange={setLines} />}
    </View>
  );
}
