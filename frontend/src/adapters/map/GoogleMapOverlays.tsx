import { memo, useMemo } from 'react';
import { Platform } from 'react-native';
import { Circle, Polygon, Polyline } from 'react-native-maps';

import { convertToLatLng } from './google-coordinates';
import { GoogleMarker } from './GoogleMarker';
import type { MapPolygon, MapViewProps } from './map-adapter';
import { DASH_PATTERN, DEFAULT_STROKE_WIDTH, getDrawableRings, listCircles } from './map-shapes';
import { getMarkerImageName, getMarkerZIndex, USER_POSITION_Z_INDEX } from './marker-appearance';

function hashGeometry(rings: MapPolygon['rings']): number {
  let hash = 0;
  for (const position of rings.flat()) {
    for (const degrees of position) hash = (Math.imul(hash, 1_000_003) + Math.round(degrees * 1e7)) | 0;
  }
  return hash;
}

const GooglePolygon = memo(function GooglePolygon({ rings, zIndex, ...style }: MapPolygon & { zIndex: number }) {
  const geometry = useMemo(() => {
    const drawable = getDrawableRings(rings);
    if (!drawable) return null;
    const holes = drawable.holes.map((hole) => hole.map(convertToLatLng));
    return { hash: hashGeometry(rings), coordinates: drawable.outer.map(convertToLatLng), holes };
  }, [rings]);
  if (!geometry) return null;

  return (
    <Polygon
      // iOS compares only vertex counts, so a moved vertex is redrawn only by a remount.
      key={geometry.hash}
      coordinates={geometry.coordinates}
      holes={geometry.holes}
      fillColor={style.fillColor}
      strokeColor={style.strokeColor}
      strokeWidth={style.strokeWidth ?? DEFAULT_STROKE_WIDTH}
      zIndex={zIndex}
      // A tappable polygon consumes the map's press and reports no coordinate on iOS.
      tappable={false}
    />
  );
});

export function GoogleMapShapes({ polygons = [], lines = [], circles, userPosition, colorScheme }: MapViewProps) {
  const drawableLines = lines.filter((line) => line.points.length >= 2);
  return (
    <>
      {polygons.map((polygon, index) => (
        <GooglePolygon key={polygon.id} {...polygon} zIndex={index} />
      ))}
      {listCircles(circles, userPosition, colorScheme).map((circle) => (
        <Circle
          key={circle.id}
          center={convertToLatLng(circle.center)}
          radius={circle.radiusM}
          fillColor={circle.fillColor}
          strokeColor={circle.strokeColor}
          strokeWidth={circle.strokeWidth ?? DEFAULT_STROKE_WIDTH}
          zIndex={polygons.length}
        />
      ))}
      {drawableLines.map((line) => (
        <Polyline
          key={line.id}
          coordinates={line.points.map(convertToLatLng)}
          strokeColor={line.strokeColor}
          strokeWidth={line.strokeWidth ?? DEFAULT_STROKE_WIDTH}
          // iOS reads the dash lengths as metres, which makes thousands of spans of a long line.
          lineDashPattern={line.isDashed && Platform.OS === 'android' ? DASH_PATTERN : undefined}
          zIndex={polygons.length + 1}
          tappable={false}
        />
      ))}
    </>
  );
}

export function GoogleMapMarkers({ markers = [], userPosition, colorScheme }: MapViewProps) {
  // A reordered marker is inserted again natively, and its untracked child view is then blank on iOS.
  const sortedMarkers = [...markers].sort((first, second) => (first.id < second.id ? -1 : 1));
  return (
    <>
      {userPosition && (
        <GoogleMarker
          {...userPosition.point}
          imageName={`user-position-${colorScheme}`}
          zIndex={USER_POSITION_Z_INDEX}
        />
      )}
      {sortedMarkers.map((marker) => (
        <GoogleMarker
          key={marker.id}
          id={marker.id}
          lat={marker.point.lat}
          lng={marker.point.lng}
          imageName={getMarkerImageName(marker, colorScheme)}
          zIndex={getMarkerZIndex(marker)}
          accessibilityLabel={marker.accessibilityLabel}
        />
      ))}
    </>
  );
}
