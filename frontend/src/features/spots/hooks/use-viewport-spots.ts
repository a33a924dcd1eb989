import { useMemo } from 'react';

import type { MapViewport } from '@/adapters/map/map-adapter';
import { useSpotVerdicts } from '@/features/legality/hooks/use-spot-verdicts';
import type { Verdict, ZoneCoverage } from '@/features/legality/verdict';
import { isPointInBounds } from '@/features/map/geometry';
import { useUnpublishedSpots } from '@/features/submissions/hooks/use-unpublished-spots';
import type { Spot } from '@/services/api-schema.gen';

import { matchesFilters, useSpotFilterStore } from '../store';
import { useSpotsWithLaterZones } from './use-later-zones';
import { useSpotsInBounds } from './use-spots-in-bounds';

export type DisplayedSpot = Spot & { coverage: ZoneCoverage | null; verdict: Verdict };

export type ViewportSpots = ReturnType<typeof useViewportSpots>;

/**
 * The results that the Map tab and the Spots tab both show: public and own spots, with verdicts, filtered.
 * Pass `plannedAtMs` only from a screen that displays that time.
 */
export function useViewportSpots(viewport: MapViewport | null, plannedAtMs?: number | null) {
  const bounds = viewport?.bounds ?? null;
  const { tileSpots, isLoading, error, isTruncated, offlineDataAtMs } = useSpotsInBounds(bounds);
  const filters = useSpotFilterStore();
  const ownSpots = useUnpublishedSpots();
  const allSpots = useMemo(() => {
    // A tile can still hold the approved version of a spot that its owner has just edited.
    const ownIds = new Set(ownSpots.map(({ id }) => id));
    return [...ownSpots, ...tileSpots.filter(({ id }) => !ownIds.has(id))];
  }, [ownSpots, tileSpots]);
  const loadedSpots: DisplayedSpot[] = useSpotVerdicts(useSpotsWithLaterZones(allSpots, viewport), plannedAtMs);
  const matchingSpots = useMemo(
    () => loadedSpots.filter((spot) => matchesFilters(spot, filters)),
    [loadedSpots, filters],
  );
  const visibleSpots = useMemo(
    () => matchingSpots.filter((spot) => bounds && isPointInBounds(spot, bounds)),
    [matchingSpots, bounds],
  );

  return {
    /** In and around the viewport, unfiltered. */
    loadedSpots,
    /** In and around the viewport, filtered. */
    matchingSpots,
    /** In the viewport, filtered. */
    visibleSpots,
    areAllFilteredOut: visibleSpots.length === 0 && loadedSpots.some((spot) => bounds && isPointInBounds(spot, bounds)),
    isLoading: isLoading || bounds === null,
    error,
    isTruncated,
    offlineDataAtMs,
  };
}
