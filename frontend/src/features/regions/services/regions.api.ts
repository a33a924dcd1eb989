import { createCoverage } from '@/features/legality/coverage';
import { cellDataSchema, type CellData } from '@/features/legality/zone-schema';
import { formatBbox } from '@/features/spots/spot-tiles';
import { apiClient } from '@/services/api-client';
import { ApiError } from '@/services/api-error';
import type { RegionPlan, RegionTile } from '@/services/api-schema.gen';

import type { RegionArea } from '../store';
import { tileContentSchema, type Tile, type TileContent } from '../tile';

/** A tile over a large city holds several megabytes of zones. */
const TILE_TIMEOUT_MS = 120_000;

export async function fetchRegionPlan(area: RegionArea, signal: AbortSignal): Promise<RegionPlan> {
  const params = 'bounds' in area ? { bbox: formatBbox(area.bounds) } : area;
  return (await apiClient.get<RegionPlan>('/regions/plan', { params, signal })).data;
}

export async function fetchTile(
  { west, south }: Tile,
  signal: AbortSignal,
): Promise<{ airspace: CellData; content: TileContent }> {
  const options = { params: { west, south }, signal, timeout: TILE_TIMEOUT_MS };
  const { data, status } = await apiClient.get<RegionTile>('/regions/tile', options);
  const tileData = { ...data, ...createCoverage(data.publishedCountryCodes) };
  const airspace = cellDataSchema.safeParse(tileData).data;
  const content = tileContentSchema.safeParse(tileData).data;
  if (!airspace || !content) throw new ApiError('malformed_response', status);
  return { airspace, content };
}
