import type { FileStore } from '@/adapters/files/file-store';
import { listRegionPlaces, listRegionSpotAreas } from '@/features/regions/region-reader';
import type { Bounds, Place } from '@/services/api-schema.gen';

import type { SpotArea } from './spot-area';
import { listVisitedAreas } from './visited-spot-cache';

/**
 * Data on the phone that the map, the list, the spot detail, search and reverse geocoding use when the server cannot be
 * reached. `bounds` can cross 180 degrees or be the whole world, and a result may extend beyond it.
 */
export interface OfflineContentSource {
  listSpotAreas(files: FileStore, bounds: Bounds): Promise<SpotArea[]>;
  listPlaces?(files: FileStore, bounds: Bounds): Promise<Place[]>;
}

const SOURCES: OfflineContentSource[] = [
  { listSpotAreas: listVisitedAreas },
  { listSpotAreas: listRegionSpotAreas, listPlaces: listRegionPlaces },
];

export async function listOfflineSpotAreas(files: FileStore, bounds: Bounds): Promise<SpotArea[]> {
  return (await Promise.all(SOURCES.map((source) => source.listSpotAreas(files, bounds)))).flat();
}

export async function listOfflinePlaces(files: FileStore, bounds: Bounds): Promise<Place[]> {
  return (await Promise.all(SOURCES.map(async (source) => source.listPlaces?.(files, bounds) ?? []))).flat();
}
