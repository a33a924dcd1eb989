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

export function findSpotInAreas(areas: readonly SpotArea[], spotId: string): SpotSnapshot | undefined {
  return mergeSpotAreas(areas.map((area) => ({ ...area, spots: area.spots.filter(({ id }) => id === spotId) })))[0];
}

/** Returns the oldest fetch time of the complete areas at the corners of `bounds`, or null when a corner has none. */
export function findCoverageTimeMs(areas: readonly SpotArea[], { west, south, east, north }: Bounds): number | null {
  const corners = [south, north].flatMap((lat) => [west, east].map((lng) => ({ lat, lng })));
  const times = corners.flatMap(
    (corner) => areas.find((area) => area.isComplete && isPointInBounds(corner, area.bounds))?.fetchedAtMs ?? [],
  );
  return times.length === corners.length ? Math.min(...times) : null;
}

/** Wraps a spot that was fetched alone, so that it is cached like a tile. */
export function createSingleSpotArea({ coverage, ...spot }: SpotSnapshot): SpotArea {
  const bounds = { west: spot.lng, south: spot.lat, east: spot.lng, north: spot.lat };
  return { bounds, spots: [spot], isComplete: false, ...coverage };
}
