import L from 'leaflet';
import { useEffect, useEffectEvent, useState } from 'react';

import type { MapCircle, MapLine, MapPoint, MapPolygon, MapViewProps } from '@/adapters/map/map-adapter';
import { DASH_PATTERN, DEFAULT_STROKE_WIDTH, getDrawableRings, listCircles } from '@/adapters/map/map-shapes';
import {
  getMarkerImageName,
  getMarkerZIndex,
  type MarkerImageName,
  USER_POSITION_Z_INDEX,
} from '@/adapters/map/marker-appearance';

import { markerArtworks } from '../../artwork/marker-svg';

interface OverlayProps extends MapViewProps {
  map: L.Map;
  /** The unwrapped longitude of the view. Leaflet draws an overlay once, so it goes in the nearest copy of the world. */
  viewLng: number;
}

/** Leaflet adds a marker's y in pixels to its z-index. */
const Z_INDEX_STEP = 10_000;

function shiftToView(points: MapPoint[], viewLng: number): MapPoint[] {
  const offset = 360 * Math.round((viewLng - (points[0]?.lng ?? 0)) / 360);
  return points.map(({ lat, lng }) => ({ lat, lng: lng + offset }));
}

function getPathOptions(shape: MapPolygon | MapLine | MapCircle): L.PathOptions {
  return {
    interactive: false,
    color: shape.strokeColor,
    weight: shape.strokeWidth ?? DEFAULT_STROKE_WIDTH,
    ...('fillColor' in shape && { fillColor: shape.fillColor, fillOpacity: 1 }),
    ...('isDashed' in shape && shape.isDashed && { dashArray: DASH_PATTERN }),
  };
}

export function LeafletShapes({ map, viewLng, polygons, lines, circles, userPosition, colorScheme }: OverlayProps) {
  useEffect(() => {
    const group = L.layerGroup().addTo(map);
    for (const polygon of polygons ?? []) {
      const rings = getDrawableRings(polygon.rings);
      if (!rings) continue;
      const shiftedRings = [rings.outer, ...rings.holes].map((ring) => shiftToView(ring, viewLng));
      L.polygon(shiftedRings, { ...getPathOptions(polygon), smoothFactor: 0.2 }).addTo(group);
    }
    for (const circle of listCircles(circles, userPosition, colorScheme)) {
      const [center = circle.center] = shiftToView([circle.center], viewLng);
      L.circle(center, { ...getPathOptions(circle), radius: circle.radiusM }).addTo(group);
    }
    for (const line of lines ?? []) {
      L.polyline(shiftToView(line.points, viewLng), getPathOptions(line)).addTo(group);
    }
    return () => void group.remove();
  }, [map, viewLng, polygons, lines, circles, userPosition, colorScheme]);
  return null;
}

interface LeafletMarkerProps {
  map: L.Map;
  viewLng: number;
  point: MapPoint;
  imageName: MarkerImageName;
  zIndex: number;
  label?: string;
  /** With a handler, Leaflet makes the marker focusable and gives it the role `button`. */
  onPress?: () => void;
}

function LeafletMarker({ map, viewLng, point, imageName, zIndex, label, onPress }: LeafletMarkerProps) {
  const [{ lat, lng } = point] = shiftToView([point], viewLng);
  const isButton = onPress !== undefined;
  const [marker] = useState(() =>
    L.marker(point, { icon: L.divIcon(), interactive: isButton, keyboard: isButton, autoPanOnFocus: false }),
  );
  const handlePress = useEffectEvent(() => onPress?.());

  useEffect(() => {
    marker.on('click', () => handlePress());
    marker.on('keypress', ({ originalEvent }) => originalEvent.key === 'Enter' && handlePress());
    marker.addTo(map);
    return () => void marker.remove().off();
  }, [map, marker]);

  useEffect(() => {
    const { svg, size } = markerArtworks[imageName];
    marker.setIcon(L.divIcon({ html: svg, iconSize: [size, size], className: '' }));
    const element = marker.getElement();
    if (!element) return;
    element.dataset.image = imageName;
    if (label === undefined) return;
    element.role = isButton ? 'button' : 'img';
    element.ariaLabel = label;
  }, [marker, imageName, label, isButton]);

  useEffect(() => {
    marker.setLatLng({ lat, lng }).setZIndexOffset(zIndex * Z_INDEX_STEP);
  }, [marker, lat, lng, zIndex]);

  return null;
}

export function LeafletMarkers(props: OverlayProps) {
  const { map, viewLng, markers = [], userPosition, colorScheme, isInteractive = true, onMarkerPress } = props;
  return (
    <>
      {userPosition && (
        <LeafletMarker
          map={map}
          viewLng={viewLng}
          point={userPosition.point}
          imageName={`user-position-${colorScheme}`}
          zIndex={USER_POSITION_Z_INDEX}
        />
      )}
      {markers.map((marker) => (
        <LeafletMarker
          key={marker.id}
          map={map}
          viewLng={viewLng}
          point={marker.point}
          imageName={getMarkerImageName(marker, colorScheme)}
          zIndex={getMarkerZIndex(marker)}
          label={marker.accessibilityLabel}
          onPress={isInteractive ? () => onMarkerPress?.(marker) : undefined}
        />
      ))}
    </>
  );
}
