import type { FileStore } from '@/adapters/files/file-store';
import { doBoundsIntersect, getRingBounds } from '@/features/legality/geodesy';
import { getCellBounds, type GridCell } from '@/features/legality/grid';
import { readSavedJson } from '@/features/legality/services/saved-response';
import { cellDataSchema, type CellData } from '@/features/legality/zone-schema';
import type { SpotArea } from '@/features/spots/spot-area';
import type { Bounds, Place } from '@/services/api-schema.gen';
import { queryClient } from '@/services/query-client';

import { getAirspacePath, readContents } from './region-files';
import { useRegionStore, type CompleteRegionCopy } from './store';
import { getTileBounds } from './tile';

/** The 16 cells of a tile are usually read together, and then share one parse of its file. */
const PARSED_TILE_LIFETIME_MS = 10_000;

/** Lists the complete copies that intersect `bounds`. */
function listCopies(bounds: Bounds): CompleteRegionCopy[] {
  return useRegionStore
    .getState()
    .regions.flatMap(({ current }) => (current && doBoundsIntersect(current.bounds, bounds) ? [current] : []));
}

function readAirspace(files: FileStore, path: string): Promise<CellData | null> {
  return queryClient.fetchQuery({
    queryKey: ['region-airspace', path],
    queryFn: () => readSavedJson(files, path, cellDataSchema),
    gcTime: PARSED_TILE_LIFETIME_MS,
    structuralSharing: false,
  });
}

/** Returns the zones of `cell` from the last fetched copy of its tile, or null outside every region. */
export async function readRegionCell(files: FileStore, cell: GridCell): Promise<CellData | null> {
  const cellBounds = getCellBounds(cell);
  const tile = { west: Math.floor(cellBounds.west), south: Math.floor(cellBounds.south) };
  const paths = listCopies(cellBounds).map((copy) => getAirspacePath(copy, tile));
  // A resumed download can hold later tiles than a copy that started after it.
  const [airspace] = (await Promise.all(paths.map((path) => readAirspace(files, path))))
    .filter((candidate) => candidate !== null)
    .sort((first, second) => second.fetchedAtMs - first.fetchedAtMs);
  if (!airspace) return null;
  const zones = airspace.zones.filter(({ geometry }) =>
    doBoundsIntersect(getRingBounds(geometry.coordinates[0] ?? []), cellBounds),
  );
  return { ...airspace, zones };
}

async function readAllContents(files: FileStore, bounds: Bounds) {
  return (await Promise.all(listCopies(bounds).map((copy) => readContents(files, copy, bounds)))).flat();
}

export async function listRegionSpotAreas(files: FileStore, bounds: Bounds): Promise<SpotArea[]> {
  return (await readAllContents(files, bounds)).map(({ tile, spots, publishedCountryCodes, fetchedAtMs }) => ({
    bounds: getTileBounds(tile),
    spots,
    isComplete: true,
    publishedCountryCodes,
    fetchedAtMs,
  }));
}

/** Overlapping regions hold the same places, so each is listed once. */
export async function listRegionPlaces(files: FileStore, bounds: Bounds): Promise<Place[]> {
  const places = (await readAllContents(files, bounds)).flatMap((content) => content.places);
  return [...new Map(places.map((place) => [`${place.name} ${place.lat} ${place.lng}`, place])).values()];
}
