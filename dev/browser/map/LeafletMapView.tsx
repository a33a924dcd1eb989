import 'leaflet/dist/leaflet.css';

import L from 'leaflet';
import { useCallback, useEffect, useEffectEvent, useRef, useState } from 'react';
import { StyleSheet, View } from 'react-native';

import type { MapPoint, MapViewProps } from '@/adapters/map/map-adapter';
import { computeViewport, type MapFrame, MAX_ZOOM, MIN_ZOOM } from '@/adapters/map/map-camera';
import { useMapCamera } from '@/adapters/map/use-map-camera';

import { BaseMapCanvas } from './BaseMapCanvas';
import { getBaseMapColors } from './draw-base-map';
import { LeafletMarkers, LeafletShapes } from './LeafletOverlays';
import { listenForPresses } from './listen-for-presses';

const MAP_OPTIONS: L.MapOptions = {
  center: [0, 0],
  zoom: MIN_ZOOM,
  minZoom: MIN_ZOOM,
  maxZoom: MAX_ZOOM,
  zoomSnap: 0,
  zoomControl: false,
  attributionControl: false,
  trackResize: false,
  // Without animations the base map canvas stays aligned with the overlays, and browser tests need not wait.
  zoomAnimation: false,
  inertia: false,
};

/** Returns the offset from the centre of the container to the centre of the area inside the padding. */
function getPaddingOffset({ padding }: MapFrame): L.Point {
  return L.point(padding.left - padding.right, padding.top - padding.bottom).divideBy(2);
}

function getPaddedCenter(map: L.Map, frame: MapFrame): MapPoint {
  return map.unproject(map.project(map.getCenter()).add(getPaddingOffset(frame)));
}

function useLeafletMap() {
  const [map, setMap] = useState<L.Map | null>(null);
  const containerRef = useCallback((container: HTMLDivElement) => {
    const createdMap = L.map(container, MAP_OPTIONS);
    setMap(createdMap);
    return () => void createdMap.remove();
  }, []);
  return { map, containerRef };
}

export function LeafletMapView(props: MapViewProps) {
  const { colorScheme, layer = 'standard', isInteractive = true } = props;
  const { map, containerRef } = useLeafletMap();
  const [viewLng, setViewLng] = useState(0);
  // Leaflet emits `moveend` synchronously for a move without animation, so this flag tells such moves from gestures.
  const isMovingByCode = useRef(false);

  const { frame, isReady, handleLayout } = useMapCamera(props, map !== null, (target, currentFrame) => {
    if (!map) return;
    const zoom = Math.min(MAX_ZOOM, Math.max(MIN_ZOOM, target.zoom ?? map.getZoom()));
    const center = map.unproject(map.project(target.center, zoom).subtract(getPaddingOffset(currentFrame)), zoom);
    isMovingByCode.current = true;
    map.invalidateSize().setView(center, zoom, { animate: false });
    isMovingByCode.current = false;
  });

  const handlePress = useEffectEvent((point: MapPoint) => props.onPress?.(point));
  const handleLongPress = useEffectEvent((point: MapPoint) => props.onLongPress?.(point));
  const handleMoveEnd = useEffectEvent((movedMap: L.Map) => {
    const camera = { center: getPaddedCenter(movedMap, frame), zoom: movedMap.getZoom() };
    props.onViewportChange?.(computeViewport(camera, frame, !isMovingByCode.current));
  });

  useEffect(() => {
    if (!map || !isReady) return;
    const trackViewLng = () => setViewLng(Math.round(map.getCenter().lng));
    const reportViewport = () => handleMoveEnd(map);
    trackViewLng();
    map.on('moveend', trackViewLng).on('moveend', reportViewport);
    const stopListening = listenForPresses(
      map,
      (point) => handlePress(point),
      (point) => handleLongPress(point),
    );
    return () => {
      map.off('moveend', trackViewLng).off('moveend', reportViewport);
      stopListening();
    };
  }, [map, isReady]);

  useEffect(() => {
    isMovingByCode.current = true;
    map?.invalidateSize();
    isMovingByCode.current = false;
  }, [map, frame.width, frame.height]);

  const colors = getBaseMapColors(colorScheme, layer);
  const attributionStyle = { left: frame.padding.left + 8, bottom: frame.padding.bottom + 4, color: colors.minorLabel };
  return (
    <View
      style={[styles.root, { backgroundColor: colors.land }, props.style]}
      onLayout={handleLayout}
      testID={props.testID}
    >
      {map && isReady && <BaseMapCanvas map={map} colorScheme={colorScheme} layer={layer} />}
      <div
        ref={containerRef}
        role="group"
        aria-label={props.accessibilityLabel}
        style={{
          position: 'absolute',
          inset: 0,
          background: 'none',
          outline: 'none',
          pointerEvents: isInteractive ? 'auto' : 'none',
        }}
      />
      {map && isReady && <LeafletShapes {...props} map={map} viewLng={viewLng} />}
      {map && isReady && <LeafletMarkers {...props} map={map} viewLng={viewLng} />}
      <span
        aria-hidden
        style={{ position: 'absolute', font: '8px sans-serif', pointerEvents: 'none', ...attributionStyle }}
      >
        © OpenStreetMap, GeoNames
      </span>
    </View>
  );
}

const styles = StyleSheet.create({ root: { flex: 1, overflow: 'hidden' } });
