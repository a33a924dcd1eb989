import { useMemo, useState } from 'react';

import type { MapPoint } from '@/adapters/map/map-adapter';
import { getBoundsAround } from '@/features/legality/geodesy';
import { getCellAt, getCellKey } from '@/features/legality/grid';
import { useSpotVerdicts } from '@/features/legality/hooks/use-spot-verdicts';
import { useZoneCells } from '@/features/legality/hooks/use-zone-cells';
import { FALLBACK_RADIUS_M, listCellsForCheck } from '@/features/legality/point-check';
import { sortByDistance } from '@/features/map/geometry';
import { useSpotsInBounds } from '@/features/spots/hooks/use-spots-in-bounds';
import { addLaterZones } from '@/features/spots/later-zones';

const SEARCH_RADIUS_M = 100_000;
const MAX_SPOT_COUNT = 3;

/** Lists the nearest spots within 100 km whose verdict at `atMs` is allowed, with their distances. */
export function useNearestAllowedSpots({ lat, lng }: MapPoint, atMs: number) {
  const bounds = useMemo(() => getBoundsAround({ lat, lng }, SEARCH_RADIUS_M), [lat, lng]);
  const spots = useSpotVerdicts(useSpotsInBounds(bounds).spots, atMs);
  const [candidateCount, setCandidateCount] = useState(MAX_SPOT_COUNT);
  const candidates = useMemo(() => {
    const allowedSpots = spots.filter(({ verdict }) => verdict.status === 'allowed');
    return sortByDistance(allowedSpots, { lat, lng })
      .filter(({ distanceM }) => distanceM <= SEARCH_RADIUS_M)
      .slice(0, candidateCount)
      .map(({ item, distanceM }) => ({ ...item, distanceM }));
  }, [spots, lat, lng, candidateCount]);

  // A saved spot can be older than its cell, which may be the very cell that restricts the checked point.
  const { cells } = useZoneCells(
    useMemo(
      () => [...new Map(candidates.map(getCellAt).map((cell) => [getCellKey(cell), cell])).values()],
      [candidates],
    ),
  );
  // The check has already loaded these cells when its own cell is missing.
  const fallback = useZoneCells(
    useMemo(() => listCellsForCheck({ lat, lng }, FALLBACK_RADIUS_M), [lat, lng]),
    { enabled: false },
  );
  const updatedSpots = useMemo(() => {
    const allCells = new Map([...fallback.cells, ...cells]);
    return candidates.map((spot) => addLaterZones(spot, allCells));
  }, [candidates, cells, fallback.cells]);
  const allowedSpots = useSpotVerdicts(updatedSpots, atMs).filter(({ verdict }) => verdict.status === 'allowed');

  // Each candidate can need a download, so more are added only to replace the restricted ones.
  const missingCount = MAX_SPOT_COUNT - allowedSpots.length;
  if (missingCount > 0 && candidates.length === candidateCount) setCandidateCount(candidateCount + missingCount);
  return allowedSpots.slice(0, MAX_SPOT_COUNT);
}
