import { type ColorScheme, THEME_COLORS } from '@/constants/theme';

import type { MapCircle, MapPoint, MapPolygon, MapViewProps } from './map-adapter';

export const DEFAULT_STROKE_WIDTH = 1.5;
export const DASH_PATTERN = [6, 6];

function convertRing(ring: number[][]): MapPoint[] {
  return (ring as [number, number][]).map(([lng, lat]) => ({ lat, lng }));
}

function enclosesArea(ring: MapPoint[]): boolean {
  const isClosed = ring[0]?.lat === ring.at(-1)?.lat && ring[0]?.lng === ring.at(-1)?.lng;
  return ring.length >= (isClosed ? 4 : 3);
}

/** Converts GeoJSON rings. Returns null for fewer than 3 vertices, which crash the Google map on iOS. */
export function getDrawableRings(rings: MapPolygon['rings']): { outer: MapPoint[]; holes: MapPoint[][] } | null {
  const [outer, ...holes] = rings.map(convertRing);
  return outer && enclosesArea(outer) ? { outer, holes: holes.filter(enclosesArea) } : null;
}

/** Returns `circles` and the accuracy circle of `userPosition`. */
export function listCircles(
  circles: MapViewProps['circles'] = [],
  userPosition: MapViewProps['userPosition'],
  colorScheme: ColorScheme,
): readonly MapCircle[] {
  if (!userPosition?.accuracyM) return circles;
  const { accent } = THEME_COLORS[colorScheme];
  const accuracyCircle = {
    id: 'user-position-accuracy',
    center: userPosition.point,
    radiusM: userPosition.accuracyM,
    fillColor: `${accent}1F`,
    strokeColor: `${accent}66`,
    strokeWidth: 1,
  };
  return [...circles, accuracyCircle];
}
