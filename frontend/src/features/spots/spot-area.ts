import type { ZoneCoverage } from '@/features/legality/verdict';
import { isPointInBounds } from '@/features/map/geometry';
import type { Bounds, Spot } from '@/services/api-schema.gen';

/** A spot with everything that its verdict needs. */
export type SpotSnapshot = Spot & { coverage: ZoneCoverage };

/** The spots of one response. `bounds` never crosses 180 degrees. */
export interface SpotArea extends ZoneCoverage {
  bounds: Bounds;
  spots: Spot[];
  /** True when `spots` holds every approved spot in `bounds`. */
  isComplete: boolean;
}

/**
 * Returns the latest snapshot of each spot in `areas`. A spot that a later complete area omits has been unpublished or
 * moved, so it is dropped.
 */
export function mergeSpotAreas(areas: readonly SpotArea[]): SpotSnapshot[] {
  const snapshots = new Map<string, SpotSnapshot>();
  const coveredBounds: Bounds[] = [];
  const latestFirst = [...areas].sort((first, second) => second.fetchedAtMs - first.fetchedAtMs);
  for (const { bounds, spots, isComplete, publishedCountryCodes, fetchedAtMs } of latestFirst) {
    for (const spot of spots) {
      if (snapshots.has(spot.id) || coveredBounds.some((covered) => isPointInBounds(spot, covered))) continue;
      snapshots.set(spot.id, { ...spot, coverage: { publishedCountryCodes, fetchedAtMs } });
    }
    if (isComplete) coveredBounds.push(bounds);
  }
  return [...snapshots.values()];
}
