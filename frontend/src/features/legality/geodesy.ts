import CheapRuler from 'cheap-ruler';

import type { MapPoint } from '@/adapters/map/map-adapter';
import type { Bounds } from '@/services/api-schema.gen';

import { normalizePoint } from '../../adapters/map/map-camera';

export type Position = [lng: number, lat: number];

const EARTH_RADIUS_M = 6_371_009;
const RADIANS_PER_DEGREE = Math.PI / 180;

/** Returns the great-circle distance. */
export function measureDistanceM(from: MapPoint, to: MapPoint): number {
  const haversine = (degrees: number) => Math.sin((degrees * RADIANS_PER_DEGREE) / 2) ** 2;
  const latitudeScale = Math.cos(from.lat * RADIANS_PER_DEGREE) * Math.cos(to.lat * RADIANS_PER_DEGREE);
  const squaredHalfChord = haversine(to.lat - from.lat) + latitudeScale * haversine(to.lng - from.lng);
  return 2 * EARTH_RADIUS_M * Math.asin(Math.min(1, Math.sqrt(squaredHalfChord)));
}

/** Creates a ruler in metres that is accurate within about 100 km of `point`. */
export function createRuler(point: MapPoint): CheapRuler {
  return new CheapRuler(point.lat, 'meters');
}

export function convertToPoint([lng, lat]: Position): MapPoint {
  return normalizePoint({ lat, lng });
}

/** Returns the bounds of a circle of up to about 100 km. Near a pole they span every longitude. */
export function getBoundsAround(point: MapPoint, radiusM: number): Bounds {
  const [west, south, east, north] = createRuler(point).bufferPoint([point.lng, point.lat], radiusM);
  const latitudes = { south: Math.max(south, -90), north: Math.min(north, 90) };
  if (east - west >= 360) return { ...latitudes, west: -180, east: 180 };
  return { ...latitudes, west: convertToPoint([west, south]).lng, east: convertToPoint([east, north]).lng };
}

/** Returns one or two bounds that do not cross 180 degrees. */
export function splitAtAntimeridian(bounds: Bounds): Bounds[] {
  if (bounds.west <= bounds.east) return [bounds];
  return [
    { ...bounds, east: 180 },
    { ...bounds, west: -180 },
  ];
}

export function doBoundsIntersect(first: Bounds, second: Bounds): boolean {
  if (first.south > second.north || first.north < second.south) return false;
  return splitAtAntimeridian(first).some(({ west, east }) =>
    splitAtAntimeridian(second).some((part) => west <= part.east && east >= part.west),
  );
}

export function getRingBounds(ring: readonly number[][]): Bounds {
  const bounds = { west: Infinity, south: Infinity, east: -Infinity, north: -Infinity };
  for (const [lng, lat] of ring as Position[]) {
    if (lng < bounds.west) bounds.west = lng;
    if (lng > bounds.east) bounds.east = lng;
    if (lat < bounds.south) bounds.south = lat;
    if (lat > bounds.north) bounds.north = lat;
  }
  return bounds;
}
