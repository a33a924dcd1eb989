import type { MapPoint } from '@/adapters/map/map-adapter';
import { apiClient } from '@/services/api-client';
import type { SearchResult, SearchResultList } from '@/services/api-schema.gen';

export async function fetchSearchResults(
  query: string,
  origin: MapPoint,
  signal: AbortSignal,
): Promise<SearchResult[]> {
  return (await apiClient.get<SearchResultList>('/search', { params: { q: query, ...origin }, signal })).data.items;
}
