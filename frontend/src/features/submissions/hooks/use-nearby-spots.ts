import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';

import type { MapPoint } from '@/adapters/map/map-adapter';
import { getBoundsAround } from '@/features/legality/geodesy';
import { useSpotVerdicts } from '@/features/legality/hooks/use-spot-verdicts';
import { sortByDistance } from '@/features/map/geometry';
import { createSpotPin } from '@/features/map/spot-pin';
import { useSpotsInBounds } from '@/features/spots/hooks/use-spots-in-bounds';

export const NEARBY_RADIUS_M = 2_000;
const DUPLICATE_RADIUS_M = 50;
const MAX_NEARBY_COUNT = 5;

export type NearbySpots = ReturnType<typeof useNearbySpots>;

/** Finds the approved spots closest to the point, except `excludedSpotId`, and the one that it may duplicate. */
export function useNearbySpots({ lat, lng }: MapPoint, excludedSpotId: string) {
  const { t } = useTranslation();
  const bounds = useMemo(() => getBoundsAround({ lat, lng }, NEARBY_RADIUS_M), [lat, lng]);
  const { spots, isLoading, error, refetch } = useSpotsInBounds(bounds);
  const neighbours = sortByDistance(useSpotVerdicts(spots), { lat, lng })
    .filter(({ item, distanceM }) => item.id !== excludedSpotId && distanceM <= NEARBY_RADIUS_M)
    .slice(0, MAX_NEARBY_COUNT);
  const markers = neighbours.map(({ item }) => createSpotPin(item, t));
  const duplicate = neighbours.find(({ distanceM }) => distanceM <= DUPLICATE_RADIUS_M);
  return { neighbours, markers, duplicate, isLoading, error, refetch };
}
