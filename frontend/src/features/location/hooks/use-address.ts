import { skipToken, useQuery } from '@tanstack/react-query';

import type { FileStore } from '@/adapters/files/file-store';
import type { MapPoint } from '@/adapters/map/map-adapter';
import { getBoundsAround } from '@/features/legality/geodesy';
import { sortByDistance } from '@/features/map/geometry';
import { listRegionPlaces } from '@/features/regions/region-reader';
import { useDependencies } from '@/hooks/use-dependencies';
import { ApiError } from '@/services/api-error';
import type { Address } from '@/services/api-schema.gen';

import { fetchAddress } from '../services/location.api';

/** The server uses the same limit. */
const MAX_TOWN_DISTANCE_M = 100_000;

async function findOfflineAddress(files: FileStore, point: MapPoint): Promise<Address | null> {
  const places = await listRegionPlaces(files, getBoundsAround(point, MAX_TOWN_DISTANCE_M));
  const [nearest] = sortByDistance(places, point);
  if (!nearest || nearest.distanceM > MAX_TOWN_DISTANCE_M) return null;
  return { countryCode: nearest.item.countryCode, place: nearest.item, distanceM: Math.round(nearest.distanceM) };
}

async function loadAddress(files: FileStore, point: MapPoint, signal: AbortSignal): Promise<Address> {
  try {
    return await fetchAddress(point, signal);
  } catch (error) {
    const address = error instanceof ApiError && error.isTransient ? await findOfflineAddress(files, point) : null;
    if (!address) throw error;
    return address;
  }
}

/** Queries the nearest town of `point`. It is for display only, and the verdict never uses its country. */
export function useAddress(point: MapPoint | null) {
  const { files } = useDependencies();
  return useQuery({
    queryKey: ['address', point?.lat, point?.lng],
    queryFn: point ? ({ signal }) => loadAddress(files, point, signal) : skipToken,
    staleTime: Infinity,
    meta: { suppressErrorToast: true },
  });
}
