import type { MapPoint } from '@/adapters/map/map-adapter';

export interface CheckedPoint extends MapPoint {
  origin: 'position' | 'mapCentre' | 'chosenPoint' | 'spot';
  /** The accuracy radius of a device position. */
  accuracyM?: number | null;
  /** The name of the spot or the search result at the point. */
  name?: string;
}
