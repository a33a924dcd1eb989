import { act, screen } from '@testing-library/react-native';

import type { MapPoint, MapViewProps } from '@/adapters/map/map-adapter';
import { computeViewport } from '@/adapters/map/map-camera';
import { isPointInBounds } from '@/features/map/geometry';
import type { Spot } from '@/services/api-schema.gen';
import { queryClient } from '@/services/query-client';

import { buildCountryRule, buildZoneList } from './airspace-fixtures';
import { apiMock } from './api-mock';
import { buildSpotList } from './spot-fixtures';

const FRAME = { width: 390, height: 780, padding: { top: 0, right: 0, bottom: 0, left: 0 } };

/** Serves `spots` by bbox and by id, with a published Swiss rule and no zones. */
export function mockSpotApi(spots: Spot[]): void {
  apiMock.onGet('/country-rules').reply(200, { items: [buildCountryRule()] });
  apiMock.onGet('/zones').reply(200, buildZoneList([]));
  apiMock.onGet('/spots').reply(({ params }) => {
    const [west, south, east, north] = params.bbox.split(',').map(Number);
    return [200, buildSpotList(spots.filter((spot) => isPointInBounds(spot, { west, south, east, north })))];
  });
  for (const spot of spots) apiMock.onGet(`/spots/${spot.id}`).reply(200, { ...spot, publishedCountryCodes: ['CH'] });
}

export function getMapProps(): MapViewProps {
  return screen.getByTestId('map', { includeHiddenElements: true }).props as MapViewProps;
}

export function listMarkerLabels(): string[] {
  return (getMapProps().markers ?? []).map(({ accessibilityLabel }) => accessibilityLabel).sort();
}

/** Reports a gesture that ends at `center`, and lets the requests that it starts finish. */
export async function panMap(center: MapPoint, zoom: number): Promise<void> {
  await act(async () => getMapProps().onViewportChange?.(computeViewport({ center, zoom }, FRAME, true)));
  await act(() => new Promise((resolve) => setTimeout(resolve, 20)));
}

/** Unmounts the app, discards its queries and makes every request fail. Only its files and storage remain. */
export function quitAndDisconnect(): void {
  screen.unmount();
  queryClient.clear();
  apiMock.reset();
  apiMock.onAny().networkError();
}

export function countRequests(url: string): number {
  return apiMock.history.get.filter((request) => request.url === url).length;
}
