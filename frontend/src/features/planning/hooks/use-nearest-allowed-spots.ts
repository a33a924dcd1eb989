import { useMemo } from 'react';

import type { MapPoint } from '@/adapters/map/map-adapter';
import { getBoundsAround } from '@/features/legality/geodesy';
import { getCellAt, getCellKey } from '@/features/legality/grid';
import { useSpotVerdicts } from '@/features/legality/hooks/use-spot-verdicts';
import { useZoneCells } from '@/features/legality/hooks/use-zone-cells';
import { sortByDistance } from '@/features/map/geometry';
import { useSpotsInBounds } from '@/features/spots/hooks/use-spots-in-bounds';
import { addLaterZones } from '@/features/spots/later-zones';

const SEARCH_RADIUS_M = 100_000;
const MAX_SPOT_COUNT = 3;

/** Lists the nearest spots within 100 km whose verdict at `atMs` is allowed, with their distances. */
export function useNearestAllowedSpots({ lat, lng }: MapPoint, atMs: number) {
  const bounds = useMemo(() => getBoundsAround({ lat, lng }, SEARCH_RADIUS_M), [lat, lng]);
  const spots = useSpotVerdicts(useSpotsInBounds(bounds).spots, atMs);
  const candidates = useMemo(() => {
    const allowedSpots = spots.filter(({ verdict }) => verdict.status === 'allowed');
    return sortByDistance(allowedSpots, { lat, lng })
      .filter(({ distanceM }) => distanceM <= SEARCH_RADIUS_M)
      .slice(0, MAX_SPOT_COUNT)
      .map(({ item, distanceM }) => ({ ...item, distanceM }));
  }, [spots, lat, lng]);

  // A saved spot can be older than its cell, which may be the very cell that restricts the checked point.
  const { cells } = useZoneCells(
    useMemo(
      () => [...new Map(candidates.map(getCellAt).map((cell) => [getCellKey(cell), cell])).values()],
      [candidates],
    ),
  );
  const updatedSpots = useMemo(() => candidates.map((spot) => addLaterZones(spot, cells)), [candidates, cells]);
  return useSpotVerdicts(updatedSpots, atMs).filter(({ verdict }) => verdict.status === 'allowed');
}
