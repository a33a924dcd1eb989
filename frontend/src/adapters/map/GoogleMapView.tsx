import { useRef, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import MapView, { type Details, type MapPressEvent, type MarkerPressEvent, PROVIDER_GOOGLE } from 'react-native-maps';
import { useReducedMotion } from 'react-native-reanimated';

import { runInBackground } from '@/services/logger';

import { convertToLatLng, convertToPoint } from './google-coordinates';
import { googleMapStyles } from './google-map-style';
import { GoogleMapMarkers, GoogleMapShapes } from './GoogleMapOverlays';
import type { MapViewProps } from './map-adapter';
import { computeViewport, MAX_ZOOM, MIN_ZOOM } from './map-camera';
import { type CameraTarget, useMapCamera } from './use-map-camera';

const FIXED_OPTIONS = {
  provider: PROVIDER_GOOGLE,
  minZoomLevel: MIN_ZOOM,
  maxZoomLevel: MAX_ZOOM,
  rotateEnabled: false,
  pitchEnabled: false,
  toolbarEnabled: false,
  moveOnMarkerPress: false,
  showsIndoors: false,
  showsMyLocationButton: false,
  // The caller's padding already includes the safe area.
  paddingAdjustmentBehavior: 'never',
} as const;

function convertToNativeCamera({ center, zoom }: CameraTarget) {
  return { center: convertToLatLng(center), heading: 0, pitch: 0, ...(zoom !== undefined && { zoom }) };
}

export function GoogleMapView(props: MapViewProps) {
  const { colorScheme, isInteractive = true } = props;
  const mapRef = useRef<MapView>(null);
  const [isMapLoaded, setIsMapLoaded] = useState(false);
  const isMotionReduced = useReducedMotion();
  const { frame, isReady, handleLayout } = useMapCamera(props, isMapLoaded, (target, _frame, isAnimated) => {
    if (isAnimated && !isMotionReduced) mapRef.current?.animateCamera(convertToNativeCamera(target));
    else mapRef.current?.setCamera(convertToNativeCamera(target));
  });

  async function reportViewport({ isGesture = false }: Details) {
    if (!isReady || !props.onViewportChange) return;
    const camera = await mapRef.current?.getCamera();
    if (camera?.zoom === undefined) return;
    props.onViewportChange(
      computeViewport({ center: convertToPoint(camera.center), zoom: camera.zoom }, frame, isGesture),
    );
  }

  function handlePress({ nativeEvent }: MapPressEvent) {
    // A marker's press event bubbles to the map.
    if (nativeEvent.action !== 'marker-press') props.onPress?.(convertToPoint(nativeEvent.coordinate));
  }

  function handleMarkerPress({ nativeEvent }: MarkerPressEvent) {
    const marker = props.markers?.find(({ id }) => id === nativeEvent.id);
    if (marker) props.onMarkerPress?.(marker);
    // Android ignores `tappable` on markers, so the user's position receives presses that are meant for the map.
    else props.onPress?.(convertToPoint(nativeEvent.coordinate));
  }

  return (
    <View
      style={[styles.fill, props.style]}
      pointerEvents={isInteractive ? 'auto' : 'none'}
      onLayout={handleLayout}
      testID={props.testID}
    >
      <MapView
        {...FIXED_OPTIONS}
        ref={mapRef}
        style={styles.fill}
        accessibilityLabel={props.accessibilityLabel}
        initialCamera={convertToNativeCamera(props.initialCamera)}
        mapType={props.layer === 'satellite' ? 'hybrid' : 'standard'}
        customMapStyle={googleMapStyles[colorScheme]}
        userInterfaceStyle={colorScheme}
        // Android crashes when the padding is set before the map has loaded.
        mapPadding={isMapLoaded ? frame.padding : undefined}
        scrollEnabled={isInteractive}
        zoomEnabled={isInteractive}
        onMapReady={() => setIsMapLoaded(true)}
        onRegionChangeComplete={(_region, details) => runInBackground('report viewport', reportViewport(details))}
        onPress={handlePress}
        onLongPress={({ nativeEvent }) => props.onLongPress?.(convertToPoint(nativeEvent.coordinate))}
        onMarkerPress={handleMarkerPress}
      >
        {isMapLoaded && <GoogleMapShapes {...props} />}
        {isMapLoaded && <GoogleMapMarkers {...props} />}
      </MapView>
    </View>
  );
}

const styles = StyleSheet.create({ fill: { flex: 1 } });
