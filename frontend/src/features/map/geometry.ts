import type { MapPoint } from '@/adapters/map/map-adapter';
import { normalizePoint } from '@/adapters/map/map-camera';
import type { Bounds } from '@/services/api-schema.gen';

const EARTH_RADIUS_M = 6_371_008.8;
const RADIANS_PER_DEGREE = Math.PI / 180;

export const WORLD_BOUNDS: Bounds = { west: -180, south: -90, east: 180, north: 90 };

export function isValidPoint({ lat, lng }: MapPoint): boolean {
  return Math.abs(lat) <= 90 && Math.abs(lng) <= 180;
}

/** Returns the great-circle distance. A planar approximation is wrong for the distances of a worldwide list. */
export function computeDistanceM(from: MapPoint, to: MapPoint): number {
  const haversine = (degrees: number) => Math.sin((degrees * RADIANS_PER_DEGREE) / 2) ** 2;
  const latitudeScale = Math.cos(from.lat * RADIANS_PER_DEGREE) * Math.cos(to.lat * RADIANS_PER_DEGREE);
  const value = haversine(to.lat - from.lat) + latitudeScale * haversine(to.lng - from.lng);
  return 2 * EARTH_RADIUS_M * Math.asin(Math.sqrt(Math.min(1, value)));
}

/** Returns bounds that contain every point within `radiusM` of `center`. */
export function getBoundsAround(center: MapPoint, radiusM: number): Bounds {
  const latitudeDelta = radiusM / EARTH_RADIUS_M / RADIANS_PER_DEGREE;
  const south = Math.max(-90, center.lat - latitudeDelta);
  const north = Math.min(90, center.lat + latitudeDelta);
  const longitudeDelta = latitudeDelta / Math.cos(Math.max(-south, north) * RADIANS_PER_DEGREE);
  if (longitudeDelta >= 180) return { ...WORLD_BOUNDS, south, north };
  const shiftLongitude = (delta: number) => normalizePoint({ ...center, lng: center.lng + delta }).lng;
  return { west: shiftLongitude(-longitudeDelta), south, east: shiftLongitude(longitudeDelta), north };
}

/** Splits bounds that cross 180 degrees into two that do not. */
export function splitBounds(bounds: Bounds): Bounds[] {
  if (bounds.west <= bounds.east) return [bounds];
  return [
    { ...bounds, east: 180 },
    { ...bounds, west: -180 },
  ];
}

export function isPointInBounds({ lat, lng }: MapPoint, { west, south, east, north }: Bounds): boolean {
  const isLongitudeInside = west <= east ? lng >= west && lng <= east : lng >= west || lng <= east;
  return isLongitudeInside && lat >= south && lat <= north;
}

export function doBoundsIntersect(first: Bounds, second: Bounds): boolean {
  if (first.south > second.north || second.south > first.north) return false;
  return splitBounds(first).some((a) => splitBounds(second).some((b) => a.west <= b.east && b.west <= a.east));
}

/** Returns `items` with their distance from `origin`, nearest first. */
export function sortByDistance<Item extends MapPoint>(items: readonly Item[], origin: MapPoint) {
  return items
    .map((item) => ({ item, distanceM: computeDistanceM(origin, item) }))
    .sort((first, second) => first.distanceM - second.distanceM);
}
