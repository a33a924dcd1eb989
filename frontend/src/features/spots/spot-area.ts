import { isPointInBounds } from '@/features/map/geometry';
import type { Bounds, Spot, SpotDetail } from '@/services/api-schema.gen';

/** A spot with everything that its verdict needs, as the server reported it at `fetchedAtMs` (server clock). */
export type SpotSnapshot = SpotDetail & { fetchedAtMs: number };

/** The spots of one response. `bounds` never crosses 180 degrees. */
export interface SpotArea {
  bounds: Bounds;
  spots: Spot[];
  /** True when `spots` holds every approved spot in `bounds`. */
  isComplete: boolean;
  publishedCountryCodes: string[];
  fetchedAtMs: number;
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
      snapshots.set(spot.id, { ...spot, publishedCountryCodes, fetchedAtMs });
    }
    if (isComplete) coveredBounds.push(bounds);
  }
  return [...snapshots.values()];
}
