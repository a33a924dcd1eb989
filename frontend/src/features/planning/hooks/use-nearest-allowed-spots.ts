import { useMemo } from 'react';

import type { MapPoint } from '@/adapters/map/map-adapter';
import { getBoundsAround } from '@/features/legality/geodesy';
import { useSpotVerdicts } from '@/features/legality/hooks/use-spot-verdicts';
import { sortByDistance } from '@/features/map/geometry';
import { useSpotsInBounds } from '@/features/spots/hooks/use-spots-in-bounds';

const SEARCH_RADIUS_M = 100_000;
const MAX_SPOT_COUNT = 3;

/** Lists the nearest spots within 100 km whose verdict at `atMs` is allowed, with their distances. */
export function useNearestAllowedSpots({ lat, lng }: MapPoint, atMs: number) {
  const bounds = useMemo(() => getBoundsAround({ lat, lng }, SEARCH_RADIUS_M), [lat, lng]);
  const { spots } = useSpotsInBounds(bounds);
  const allowedSpots = useSpotVerdicts(spots, atMs).filter(({ verdict }) => verdict.status === 'allowed');
  return sortByDistance(allowedSpots, { lat, lng })
    .filter(({ distanceM }) => distanceM <= SEARCH_RADIUS_M)
    .slice(0, MAX_SPOT_COUNT);
}
