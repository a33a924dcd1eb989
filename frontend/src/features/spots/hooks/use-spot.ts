import { useQuery } from '@tanstack/react-query';
import { useMemo } from 'react';

import type { SpotWithCoverage } from '@/features/legality/spot-verdict';
import { WORLD_BOUNDS } from '@/features/map/geometry';
import { useRecord } from '@/features/offline/hooks/use-records';
import { useUnpublishedSpots } from '@/features/submissions/hooks/use-unpublished-spots';
import { useDependencies } from '@/hooks/use-dependencies';
import { hasErrorCode } from '@/services/api-error';
import type { Spot } from '@/services/api-schema.gen';

import { findSpotInAreas } from '../spot-area';
import { createOfflineAreasQuery, createSpotQuery, listLoadedAreas } from '../spot-queries';
import { useIsRequestSlow } from './use-is-request-slow';

export type SpotState =
  | { type: 'loading' | 'notFound' }
  | { type: 'error'; error: Error }
  | { type: 'ready'; spot: Spot & SpotWithCoverage; isOffline: boolean };

/** Returns the spot from the map's tiles, from the files on the phone, or from the user's favourites. */
function useStoredSpot(spotId: string, shouldReadFiles: boolean) {
  const { files } = useDependencies();
  const offlineAreas = useQuery({ ...createOfflineAreasQuery(files, WORLD_BOUNDS), enabled: shouldReadFiles });
  const favourite = useRecord('favourites', spotId)?.record.spot;
  const spot = useMemo(() => {
    const areas = [...listLoadedAreas(WORLD_BOUNDS), ...((shouldReadFiles && offlineAreas.data) || [])];
    return findSpotInAreas(areas, spotId) ?? (favourite && { ...favourite, coverage: null });
  }, [spotId, shouldReadFiles, offlineAreas.data, favourite]);
  return { spot, isLoading: offlineAreas.isFetching };
}

/** Loads one spot. Stored data is shown until the response arrives, and instead of a failed one. */
export function useSpot(spotId: string): { state: SpotState; refetch: () => Promise<unknown> } {
  const { files } = useDependencies();
  const ownSpot = useUnpublishedSpots().find(({ id }) => id === spotId);
  const { data, error, isFetching, refetch } = useQuery(createSpotQuery(files, spotId));
  const isNotFound = hasErrorCode(error, 'not_found');
  const isOffline = useIsRequestSlow(isFetching) || (error !== null && !isNotFound);
  const stored = useStoredSpot(spotId, isOffline);

  function getState(): SpotState {
    // The user's own copy includes the edits that the server has not received yet.
    if (ownSpot) return { type: 'ready', spot: ownSpot, isOffline };
    if (isNotFound) return { type: 'notFound' };
    // A tile that was fetched after the last visit of this screen can hold a new zone.
    const storedAtMs = stored.spot?.coverage?.fetchedAtMs ?? 0;
    const spot = data && data.coverage.fetchedAtMs >= storedAtMs ? data : stored.spot;
    if (spot) return { type: 'ready', spot, isOffline };
    return error && !stored.isLoading ? { type: 'error', error } : { type: 'loading' };
  }

  return { state: getState(), refetch };
}
