import type { MapPoint } from '@/adapters/map/map-adapter';
import { measureDistanceM } from '@/features/legality/geodesy';
import type { Bounds } from '@/services/api-schema.gen';

export const WORLD_BOUNDS: Bounds = { west: -180, south: -90, east: 180, north: 90 };

export function isPointInBounds({ lat, lng }: MapPoint, { west, south, east, north }: Bounds): boolean {
  const isLongitudeInside = west <= east ? lng >= west && lng <= east : lng >= west || lng <= east;
  return isLongitudeInside && lat >= south && lat <= north;
}

/** Returns `items` with their distance from `origin`, nearest first. */
export function sortByDistance<Item extends MapPoint>(items: readonly Item[], origin: MapPoint) {
  return items
    .map((item) => ({ item, distanceM: measureDistanceM(origin, item) }))
    .sort((first, second) => first.distanceM - second.distanceM);
}
