import { keepPreviousData, useQuery } from '@tanstack/react-query';
import { useMemo } from 'react';

import type { MapPoint } from '@/adapters/map/map-adapter';
import { WORLD_CAMERA } from '@/features/map/camera';
import { useMapStore } from '@/features/map/store';
import { useIsRequestSlow } from '@/features/spots/hooks/use-is-request-slow';
import { useDebouncedValue } from '@/hooks/use-debounced-value';
import { useDependencies } from '@/hooks/use-dependencies';
import { useIsOnline } from '@/hooks/use-is-online';
import { parseSpotLink } from '@/navigation/linking';
import type { SearchResult } from '@/services/api-schema.gen';

import { findUrl, parseCoordinates } from '../coordinates';
import { loadSearchEntries, searchEntries } from '../offline-search';
import { fetchSearchResults } from '../services/search.api';

const DEBOUNCE_MS = 200;
/** The API's limit, in code points. */
const MAX_QUERY_LENGTH = 100;

export type SearchState =
  | { type: 'blank' | 'loading' | 'unreadableLink' }
  | { type: 'point'; point: MapPoint }
  | { type: 'spotLink'; spotId: string }
  | { type: 'error'; error: Error; retry: () => unknown }
  /** `isCurrent` is false while the results of the previous text are still shown. */
  | { type: 'results'; results: SearchResult[]; isOffline: boolean; isCurrent: boolean };

/** Returns the state for text that needs no request, or null for a name. */
function resolveLocally(text: string): SearchState | null {
  if (text === '') return { type: 'blank' };
  const point = parseCoordinates(text);
  if (point) return { type: 'point', point };
  const url = findUrl(text);
  if (!url) return null;
  const spotId = parseSpotLink(url);
  return spotId ? { type: 'spotLink', spotId } : { type: 'unreadableLink' };
}

/** The map centre to 0.1 degrees, which is enough for ranking and lets responses be reused. */
function useSearchOrigin(): MapPoint {
  const lat = useMapStore(({ viewport }) => Math.round((viewport ?? WORLD_CAMERA).center.lat * 10) / 10);
  const lng = useMapStore(({ viewport }) => Math.round((viewport ?? WORLD_CAMERA).center.lng * 10) / 10);
  return useMemo(() => ({ lat, lng }), [lat, lng]);
}

/** Each text has its own query key and abort signal, so a late response never replaces a later one. */
export function useSearch(text: string): SearchState {
  const { files } = useDependencies();
  const origin = useSearchOrigin();
  const localState = resolveLocally(text.trim());
  const typedQuery = localState ? '' : [...text.trim()].slice(0, MAX_QUERY_LENGTH).join('');
  const query = useDebouncedValue(typedQuery, DEBOUNCE_MS);

  const online = useQuery({
    queryKey: ['spots', 'search', query, origin],
    queryFn: ({ signal }) => fetchSearchResults(query, origin, signal),
    enabled: query !== '',
    placeholderData: query === '' ? undefined : keepPreviousData,
    meta: { suppressErrorToast: true },
  });
  const isSlow = useIsRequestSlow(online.isFetching);
  const isOffline = !useIsOnline() || online.isError || isSlow;
  const offline = useQuery({
    queryKey: ['spots', 'offline', 'search'],
    queryFn: () => loadSearchEntries(files),
    enabled: isOffline && query !== '',
    structuralSharing: false,
  });
  const offlineResults = useMemo(
    () => (isOffline && offline.data ? searchEntries(offline.data, query, origin) : []),
    [isOffline, offline.data, query, origin],
  );

  if (localState) return localState;
  const isCurrent = query === typedQuery;
  if (offlineResults.length > 0) return { type: 'results', results: offlineResults, isOffline, isCurrent };
  if (online.error && !offline.isFetching) return { type: 'error', error: online.error, retry: online.refetch };
  if (!online.data) return { type: 'loading' };
  return { type: 'results', results: online.data, isOffline: false, isCurrent: isCurrent && !online.isPlaceholderData };
}
