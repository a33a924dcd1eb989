import type { FileStore } from '@/adapters/files/file-store';
import type { MapPoint } from '@/adapters/map/map-adapter';
import { sortByDistance, WORLD_BOUNDS } from '@/features/map/geometry';
import { listRegionPlaces } from '@/features/regions/region-reader';
import { listOfflineSpotAreas } from '@/features/spots/offline-content';
import { mergeSpotAreas } from '@/features/spots/spot-area';
import type { SearchResult } from '@/services/api-schema.gen';
import { foldText } from '@/services/fold-text';

const MAX_RESULT_COUNT = 20;

export interface SearchEntry extends MapPoint {
  result: SearchResult;
  foldedName: string;
}

/** Removes case, accents and punctuation. The leading space lets `includes` match the start of any word. */
function foldName(name: string): string {
  return ` ${foldText(name)
    .replace(/[\s.,'’()/-]+/g, ' ')
    .trim()}`;
}

export function createSearchEntry(result: SearchResult): SearchEntry {
  return { result, lat: result.lat, lng: result.lng, foldedName: foldName(result.name) };
}

/** Indexes every spot and town that is stored on the phone. */
export async function loadSearchEntries(files: FileStore): Promise<SearchEntry[]> {
  const [areas, places] = await Promise.all([
    listOfflineSpotAreas(files, WORLD_BOUNDS),
    listRegionPlaces(files, WORLD_BOUNDS),
  ]);
  const spotEntries = mergeSpotAreas(areas).map(({ id, name, countryCode, lat, lng }) =>
    createSearchEntry({ type: 'spot', id, name, region: null, countryCode, lat, lng }),
  );
  const placeEntries = places.map((place, index) => createSearchEntry({ ...place, type: 'place', id: String(index) }));
  return [...spotEntries, ...placeEntries];
}

/** Returns the entries with a word that starts with `query`: exact names first, then the nearest to `origin`. */
export function searchEntries(entries: readonly SearchEntry[], query: string, origin: MapPoint): SearchResult[] {
  const foldedQuery = foldName(query);
  if (foldedQuery.trim() === '') return [];
  const matches = entries.filter(({ foldedName }) => foldedName.includes(foldedQuery));
  const nearestFirst = sortByDistance(matches, origin).map(({ item }) => item);
  const isExact = ({ foldedName }: SearchEntry) => foldedName === foldedQuery;
  return [...nearestFirst.filter(isExact), ...nearestFirst.filter((entry) => !isExact(entry))]
    .slice(0, MAX_RESULT_COUNT)
    .map(({ result }) => result);
}
