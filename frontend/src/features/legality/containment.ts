import { booleanPointInPolygon } from '@turf/boolean-point-in-polygon';

import type { MapPoint } from '@/adapters/map/map-adapter';
import type { Zone } from '@/services/api-schema.gen';

export function isValidPoint({ lat, lng }: MapPoint): boolean {
  return Math.abs(lat) <= 90 && Math.abs(lng) <= 180;
}

/** Tests exact geometry. A point on a boundary is inside. */
export function listContainingZones<Item extends Pick<Zone, 'geometry'>>(
  zones: readonly Item[],
  point: MapPoint,
): Item[] {
  // turf reports NaN and an unwrapped longitude as outside of every polygon.
  if (!isValidPoint(point)) throw new RangeError('point must have lat in [-90, 90] and lng in [-180, 180]');
  return zones.filter((zone) => booleanPointInPolygon([point.lng, point.lat], zone.geometry));
}
