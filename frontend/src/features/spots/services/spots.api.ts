import { createCoverage } from '@/features/legality/coverage';
import { apiClient } from '@/services/api-client';
import { ApiError } from '@/services/api-error';
import type { Bounds, Spot, SpotDetail, SpotList } from '@/services/api-schema.gen';

import type { SpotArea, SpotSnapshot } from '../spot-area';
import { formatBbox } from '../spot-tiles';

/** A spot without its zone list would look like a spot outside all zones. */
function assertVerdictInputs(spots: Spot[], publishedCountryCodes: string[]): void {
  const hasZones = Array.isArray(spots) && spots.every((spot) => Array.isArray(spot.zones));
  if (!hasZones || !Array.isArray(publishedCountryCodes)) throw new ApiError('malformed_response', 200);
}

export async function fetchSpotArea(bounds: Bounds, signal?: AbortSignal): Promise<SpotArea> {
  const response = await apiClient.get<SpotList>('/spots', { params: { bbox: formatBbox(bounds) }, signal });
  const { items, truncated, publishedCountryCodes } = response.data;
  assertVerdictInputs(items, publishedCountryCodes);
  return { bounds, spots: items, isComplete: !truncated, ...createCoverage(publishedCountryCodes) };
}

export async function fetchSpot(spotId: string, signal?: AbortSignal): Promise<SpotSnapshot> {
  const { data } = await apiClient.get<SpotDetail>(`/spots/${encodeURIComponent(spotId)}`, { signal });
  const { publishedCountryCodes, ...spot } = data;
  assertVerdictInputs([spot], publishedCountryCodes);
  return { ...spot, coverage: createCoverage(publishedCountryCodes) };
}
