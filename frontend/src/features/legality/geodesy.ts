import CheapRuler from 'cheap-ruler';

import type { MapPoint } from '@/adapters/map/map-adapter';
import type { Bounds } from '@/services/api-schema.gen';

import { normalizePoint } from '../../adapters/map/map-camera';

export type Position = [lng: number, lat: number];

/** Creates a ruler in metres that is accurate within about 100 km of `point`. */
export function createRuler(point: MapPoint): CheapRuler {
  return new CheapRuler(point.lat, 'meters');
}

export function convertToPoint([lng, lat]: Position): MapPoint {
  return normalizePoint({ lat, lng });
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
