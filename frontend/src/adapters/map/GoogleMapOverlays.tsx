import { memo, useMemo } from 'react';
import { Platform } from 'react-native';
import { Circle, Marker, Polygon, Polyline } from 'react-native-maps';

import { convertToLatLng } from './google-coordinates';
import type { MapPoint, MapPolygon, MapViewProps } from './map-adapter';
import { DASH_PATTERN, DEFAULT_STROKE_WIDTH, getDrawableRings, listCircles } from './map-shapes';
import { getMarkerImageName, getMarkerZIndex, type MarkerImageName, USER_POSITION_Z_INDEX } from './marker-appearance';
import { markerImages } from './marker-images.gen';

const CENTER_ANCHOR = { x: 0.5, y: 0.5 };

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

interface GoogleMarkerProps extends MapPoint {
  id?: string;
  imageName: MarkerImageName;
  zIndex: number;
  accessibilityLabel?: string;
}

/** Android clips view children and ignores the saturation of `pinColor`, so every marker is a bundled image. */
const GoogleMarker = memo(function GoogleMarker(props: GoogleMarkerProps) {
  const image = markerImages[props.imageName];
  return (
    <Marker
      // An untracked marker does not redraw, so a new image needs a remount.
      key={props.imageName}
      identifier={props.id}
      coordinate={convertToLatLng(props)}
      // On iOS `image` loads into a child view, possibly after the marker is rasterized. Android has no `icon`.
      {...(Platform.OS === 'ios' ? { icon: image } : { image })}
      anchor={CENTER_ANCHOR}
      zIndex={props.zIndex}
      tracksViewChanges={false}
      tappable={props.id !== undefined}
      accessibilityLabel={props.accessibilityLabel}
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
          lineDashPattern={line.isDashed ? DASH_PATTERN : undefined}
          zIndex={polygons.length + 1}
          tappable={false}
        />
      ))}
    </>
  );
}

export function GoogleMapMarkers({ markers = [], userPosition, colorScheme }: MapViewProps) {
  return (
    <>
      {userPosition && (
        <GoogleMarker
          {...userPosition.point}
          imageName={`user-position-${colorScheme}`}
          zIndex={USER_POSITION_Z_INDEX}
        />
      )}
      {markers.map((marker) => (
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
