import { useQuery } from '@tanstack/react-query';
import { useMemo } from 'react';

import type { SpotWithCoverage } from '@/features/legality/spot-verdict';
import { WORLD_BOUNDS } from '@/features/map/geometry';
import { getEntryCoverage } from '@/features/offline/entry-coverage';
import { useRecords } from '@/features/offline/hooks/use-records';
import { useUnpublishedSpots } from '@/features/submissions/hooks/use-unpublished-spots';
import { useDependencies } from '@/hooks/use-dependencies';
import { hasErrorCode } from '@/services/api-error';
import type { Spot } from '@/services/api-schema.gen';

import { findSpotInAreas } from '../spot-area';
import { createOfflineAreasQuery, createSpotQuery, listLoadedAreas } from '../spot-queries';
import { useIsRequestSlow } from './use-is-request-slow';

type StoredSpot = Spot & SpotWithCoverage;

export type SpotState =
  | { type: 'loading' | 'notFound' }
  | { type: 'error'; error: Error }
  | { type: 'ready'; spot: StoredSpot; isOffline: boolean };

/** Returns the last fetched of `copies`, which can hold a zone that the others lack. The first one wins a tie. */
function findLatestCopy(copies: (StoredSpot | undefined)[]): StoredSpot | undefined {
  const getFetchedAtMs = ({ coverage }: StoredSpot) => coverage?.fetchedAtMs ?? 0;
  return copies
    .filter((copy) => copy !== undefined)
    .sort((first, second) => getFetchedAtMs(second) - getFetchedAtMs(first))[0];
}

/** Returns the spot from the map's tiles, and from the files on the phone when `shouldReadFiles` is true. */
function useTileSpot(spotId: string, shouldReadFiles: boolean) {
  const { files } = useDependencies();
  const offlineAreas = useQuery({ ...createOfflineAreasQuery(files, WORLD_BOUNDS), enabled: shouldReadFiles });
  const spot = useMemo(() => {
    const areas = [...listLoadedAreas(WORLD_BOUNDS), ...((shouldReadFiles && offlineAreas.data) || [])];
    return findSpotInAreas(areas, spotId);
  }, [spotId, shouldReadFiles, offlineAreas.data]);
  return { spot, isLoading: offlineAreas.isFetching };
}

function useFavouriteSpot(spotId: string): StoredSpot | undefined {
  const { entries, fetchedAtMs } = useRecords('favourites');
  return useMemo(() => {
    const entry = entries.find(({ id }) => id === spotId);
    return entry?.record.spot ? { ...entry.record.spot, coverage: getEntryCoverage(entry, fetchedAtMs) } : undefined;
  }, [spotId, entries, fetchedAtMs]);
}

/** Loads one spot. Stored data is shown until the response arrives, and instead of a failed one. */
export function useSpot(spotId: string): SpotState {
  const { files } = useDependencies();
  const ownSpot = useUnpublishedSpots().find(({ id }) => id === spotId);
  const favouriteSpot = useFavouriteSpot(spotId);
  const { data, error, errorUpdateCount, isFetching, isPending } = useQuery(createSpotQuery(files, spotId));
  const isNotFound = hasErrorCode(error, 'not_found');
  // A retry of a query without data clears its error.
  const isRetrying = isPending && errorUpdateCount > 0;
  const isOffline = useIsRequestSlow(isFetching) || isRetrying || (error !== null && !isNotFound);
  const tile = useTileSpot(spotId, isOffline);

  // The user's own copy includes the edits that the server has not received yet.
  if (ownSpot) return { type: 'ready', spot: ownSpot, isOffline };
  if (isNotFound) return { type: 'notFound' };
  const spot = findLatestCopy([data, tile.spot, favouriteSpot]);
  if (spot) return { type: 'ready', spot, isOffline };
  return error && !tile.isLoading ? { type: 'error', error } : { type: 'loading' };
}
