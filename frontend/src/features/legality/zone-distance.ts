import type { MapPoint } from '@/adapters/map/map-adapter';
import type { Zone } from '@/services/api-schema.gen';

import { convertToPoint, createRuler, type Position } from './geodesy';

export interface NearbyZone {
  zone: Zone;
  /** The point of the zone's boundary that is nearest to the checked point. */
  boundaryPoint: MapPoint;
  distanceM: number;
  /** In degrees clockwise from north, within [-180, 180]. */
  bearing: number;
}

/** Lists the zones whose boundary, holes included, is within `radiusM` of `point`, nearest first. */
export function listZonesWithin(zones: readonly Zone[], point: MapPoint, radiusM: number): NearbyZone[] {
  const ruler = createRuler(point);
  const origin: Position = [point.lng, point.lat];
  return zones
    .map((zone) => {
      const { point: position, dist: distanceM } = zone.geometry.coordinates
        .map((ring) => ruler.pointOnLine(ring as Position[], origin))
        .reduce((nearest, candidate) => (candidate.dist < nearest.dist ? candidate : nearest));
      return { zone, boundaryPoint: convertToPoint(position), distanceM, bearing: ruler.bearing(origin, position) };
    })
    .filter(({ distanceM }) => distanceM <= radiusM)
    .sort((first, second) => first.distanceM - second.distanceM);
}
