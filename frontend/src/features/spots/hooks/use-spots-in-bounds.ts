import { useQueries, type UseQueryResult } from '@tanstack/react-query';
import { useMemo } from 'react';

import { isPointInBounds } from '@/features/map/geometry';
import { useDependencies } from '@/hooks/use-dependencies';
import type { Bounds } from '@/services/api-schema.gen';
import { queryClient } from '@/services/query-client';

import { mergeSpotAreas, type SpotArea, type SpotSnapshot } from '../spot-area';
import { createOfflineAreasQuery, createTileQuery, listLoadedAreas, reuseLoadedTiles } from '../spot-queries';
import { listSpotTiles } from '../spot-tiles';
import { useIsRequestSlow } from './use-is-request-slow';

export interface SpotsInBounds {
  spots: SpotSnapshot[];
  /** `spots` and the loaded spots around them. The array keeps its identity while a pan stays within the same tiles. */
  tileSpots: SpotSnapshot[];
  isLoading: boolean;
  /** The failure of the last request. `spots` then holds what is stored on the phone. */
  error: Error | null;
  /** True when the server has more spots in the bounds than it sends at this zoom. */
  isTruncated: boolean;
  /** The time of the oldest spot while stored data stands in for a failed or slow request, otherwise null. */
  offlineDataAtMs: number | null;
  refetch: () => Promise<unknown>;
}

function combineTileResults(results: UseQueryResult<SpotArea>[]) {
  return {
    areas: results.flatMap(({ data }) => data ?? []),
    isPending: results.some(({ isPending }) => isPending),
    error: results.find(({ error }) => error)?.error ?? null,
  };
}

function combineOfflineResults(results: UseQueryResult<SpotArea[]>[]) {
  return { areas: results.flatMap(({ data }) => data ?? []), isPending: results.some(({ isPending }) => isPending) };
}

function refetchSpots() {
  return queryClient.refetchQueries({ queryKey: ['spots'], type: 'active' });
}

/** Loads the approved spots in `bounds`, with the data on the phone as the fallback. Memoize `bounds`. */
export function useSpotsInBounds(bounds: Bounds | null): SpotsInBounds {
  const { files } = useDependencies();
  const tiles = useMemo(() => (bounds ? reuseLoadedTiles(listSpotTiles(bounds)) : []), [bounds]);
  const online = useQueries({
    queries: tiles.map((tile) => createTileQuery(files, tile)),
    combine: combineTileResults,
  });
  const isSlow = useIsRequestSlow(online.isPending);
  const isOffline = online.error !== null || isSlow;
  const offline = useQueries({
    queries: isOffline ? tiles.map((tile) => createOfflineAreasQuery(files, tile)) : [],
    combine: combineOfflineResults,
  });

  const pendingBounds = online.isPending ? bounds : null;
  const tileSpots = useMemo(() => {
    // The tiles of other zoom levels keep the pins on the map until the response arrives.
    const loadedAreas = pendingBounds ? listLoadedAreas(pendingBounds) : [];
    return mergeSpotAreas([...loadedAreas, ...online.areas, ...offline.areas]);
  }, [pendingBounds, online.areas, offline.areas]);
  const spots = useMemo(() => tileSpots.filter((spot) => bounds && isPointInBounds(spot, bounds)), [tileSpots, bounds]);

  return {
    spots,
    tileSpots,
    isLoading: online.isPending || offline.isPending,
    error: online.error,
    isTruncated: online.areas.some((area) => !area.isComplete),
    offlineDataAtMs: isOffline && spots.length > 0 ? Math.min(...spots.map((spot) => spot.coverage.fetchedAtMs)) : null,
    refetch: refetchSpots,
  };
}
