import { useQueries, type UseQueryResult } from '@tanstack/react-query';
import { useMemo } from 'react';

import { isPointInBounds } from '@/features/map/geometry';
import { useDependencies } from '@/hooks/use-dependencies';
import type { Bounds } from '@/services/api-schema.gen';

import { findCoverageTimeMs, mergeSpotAreas, type SpotArea, type SpotSnapshot } from '../spot-area';
import {
  createOfflineAreasQuery,
  createTileQuery,
  listLoadedAreas,
  refetchSpots,
  reuseLoadedTiles,
} from '../spot-queries';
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
  /** The oldest fetch time while stored data replaces a failed or slow request, otherwise null. */
  offlineDataAtMs: number | null;
  refetch: () => Promise<unknown>;
}

function combineTileResults(results: UseQueryResult<SpotArea>[]) {
  return {
    areas: results.flatMap(({ data }) => data ?? []),
    isPending: results.some(({ isPending }) => isPending),
    // A retry of a query without data clears its error.
    isRetrying: results.some(({ isPending, errorUpdateCount }) => isPending && errorUpdateCount > 0),
    error: results.find(({ error }) => error)?.error ?? null,
  };
}

function combineOfflineResults(results: UseQueryResult<SpotArea[]>[]) {
  return { areas: results.flatMap(({ data }) => data ?? []), isPending: results.some(({ isPending }) => isPending) };
}

function findDataTimeMs(spots: SpotSnapshot[], areas: SpotArea[], bounds: Bounds): number | null {
  if (spots.length === 0) return findCoverageTimeMs(areas, bounds);
  return Math.min(...spots.map(({ coverage }) => coverage.fetchedAtMs));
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
  const isOffline = online.error !== null || online.isRetrying || isSlow;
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
    offlineDataAtMs: isOffline && bounds ? findDataTimeMs(spots, [...online.areas, ...offline.areas], bounds) : null,
    refetch: refetchSpots,
  };
}
