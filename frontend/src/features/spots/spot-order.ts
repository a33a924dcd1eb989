import type { MapPoint, MapViewport } from '@/adapters/map/map-adapter';
import { isPointInBounds, sortByDistance } from '@/features/map/geometry';

/** Sorts by the distance from the device while it is inside `viewport`, and from the map centre otherwise. */
export function orderSpots<Item extends MapPoint>(spots: Item[], viewport: MapViewport, devicePoint?: MapPoint) {
  return devicePoint && isPointInBounds(devicePoint, viewport.bounds)
    ? { origin: 'device' as const, rows: sortByDistance(spots, devicePoint) }
    : { origin: 'mapCenter' as const, rows: sortByDistance(spots, viewport.center) };
}
