import { queryOptions } from '@tanstack/react-query';

import type { FileStore } from '@/adapters/files/file-store';
import { doBoundsIntersect } from '@/features/legality/geodesy';
import type { Bounds } from '@/services/api-schema.gen';
import { runInBackground } from '@/services/logger';
import { queryClient } from '@/services/query-client';

import { listOfflineSpotAreas } from './offline-content';
import { fetchSpot, fetchSpotArea } from './services/spots.api';
import { createSingleSpotArea, type SpotArea, type SpotSnapshot } from './spot-area';
import { formatBbox, listParentTiles } from './spot-tiles';
import { saveVisitedArea } from './visited-spot-cache';

/** Live updates invalidate a tile sooner. This bounds the age of a pin while the socket is down. */
const TILE_STALE_TIME_MS = 5 * 60_000;
const TILE_KEY_PREFIX = ['spots', 'tile'];

const getTileKey = (tile: Bounds) => [...TILE_KEY_PREFIX, formatBbox(tile)];

/** Without `signal`, a response that a live update has superseded could be saved over the one that replaced it. */
async function loadTile(files: FileStore, tile: Bounds, signal: AbortSignal): Promise<SpotArea> {
  const area = await fetchSpotArea(tile, signal);
  runInBackground('cache visited spots', saveVisitedArea(files, area));
  return area;
}

export function createTileQuery(files: FileStore, tile: Bounds) {
  return queryOptions({
    queryKey: getTileKey(tile),
    queryFn: ({ signal }) => loadTile(files, tile, signal),
    staleTime: TILE_STALE_TIME_MS,
    refetchInterval: TILE_STALE_TIME_MS,
    structuralSharing: false,
  });
}

async function loadSpot(files: FileStore, spotId: string, signal: AbortSignal): Promise<SpotSnapshot> {
  const spot = await fetchSpot(spotId, signal);
  // The cache outlives the session, so it never holds an unpublished spot.
  if (spot.status === 'approved')
    runInBackground('cache visited spot', saveVisitedArea(files, createSingleSpotArea(spot)));
  return spot;
}

export function createSpotQuery(files: FileStore, spotId: string) {
  return queryOptions({
    queryKey: ['spots', 'detail', spotId],
    queryFn: ({ signal }) => loadSpot(files, spotId, signal),
    staleTime: 0,
    refetchInterval: TILE_STALE_TIME_MS,
    meta: { suppressErrorToast: true },
  });
}

export function createOfflineAreasQuery(files: FileStore, bounds: Bounds) {
  return queryOptions({
    queryKey: ['spots', 'offline', formatBbox(bounds)],
    queryFn: () => listOfflineSpotAreas(files, bounds),
    staleTime: 0,
    structuralSharing: false,
  });
}

/** Fetches the displayed spots again, and every failed query, because a verdict also needs the rules and the zones. */
export function refetchSpots(): Promise<void> {
  return queryClient.refetchQueries({
    type: 'active',
    predicate: ({ queryKey, state }) => queryKey[0] === 'spots' || state.status === 'error',
  });
}

function isTileReusable(tile: Bounds): boolean {
  const query = queryClient.getQueryCache().find<SpotArea>({ queryKey: getTileKey(tile) });
  return query?.state.data?.isComplete === true && !query.isStaleByTime(TILE_STALE_TIME_MS);
}

/** Replaces each of `tiles` that a fresh and complete larger tile contains, so zooming in sends no request. */
export function reuseLoadedTiles(tiles: Bounds[]): Bounds[] {
  const resolvedTiles = tiles.map((tile) => [tile, ...listParentTiles(tile)].find(isTileReusable) ?? tile);
  return [...new Map(resolvedTiles.map((tile) => [formatBbox(tile), tile])).values()];
}

/** Lists the areas in memory that intersect `bounds` and that no live update has invalidated. */
export function listLoadedAreas(bounds: Bounds): SpotArea[] {
  return queryClient
    .getQueriesData<SpotArea>({ queryKey: TILE_KEY_PREFIX, predicate: (query) => !query.state.isInvalidated })
    .flatMap(([, area]) => (area && doBoundsIntersect(area.bounds, bounds) ? [area] : []));
}
