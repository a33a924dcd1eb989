import type { MapPoint } from '@/adapters/map/map-adapter';

import type { SpotWithCoverage } from './spot-verdict';

export interface CheckedPoint extends MapPoint {
  origin: 'position' | 'mapCentre' | 'chosenPoint' | 'spot';
  /** The accuracy radius of a device position. */
  accuracyM?: number | null;
  /** The name of the spot or the search result at the point. */
  name?: string;
  /** The zones that came with the spot at the point. They can be newer than the point's cell. */
  spotZones?: Pick<SpotWithCoverage, 'zones' | 'coverage'>;
}
