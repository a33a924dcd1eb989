import { onlineManager } from '@tanstack/react-query';

import { getMediaUrl, getSpotThumbnailPath } from '@/features/media/media-file';
import { refreshAirspaceReference } from '@/features/rules/services/rule-queries';
import type { RegionPlan } from '@/services/api-schema.gen';
import { logError } from '@/services/logger';
import type { AppDependencies } from '@/shell/dependencies';

import { getAirspacePath, getContentPath, measureCopyBytes } from './region-files';
import { fetchRegionPlan, fetchTile } from './services/regions.api';
import type { CompleteRegionCopy, RegionArea, RegionCopy } from './store';
import type { Tile } from './tile';

const PARALLEL_TILE_COUNT = 4;

export type RegionDependencies = Pick<AppDependencies, 'apiUrl' | 'createId' | 'files'>;

interface DownloadOptions {
  area: RegionArea;
  copy: RegionCopy;
  signal: AbortSignal;
  onProgress: (fraction: number) => void;
}

export function sumTileBytes(tiles: RegionPlan['tiles']): number {
  return tiles.reduce((sum, tile) => sum + tile.sizeBytes, 0);
}

/** A missing photo must not withhold the zones of its region. The next update tries it again. */
async function downloadThumbnail({ apiUrl, files }: RegionDependencies, mediaId: string, signal: AbortSignal) {
  const path = getSpotThumbnailPath(mediaId);
  if ((await files.getSizeBytes(path)) !== null) return;
  try {
    await files.download(path, { url: getMediaUrl(apiUrl, mediaId, 'thumbnail'), signal });
  } catch (error) {
    if (signal.aborted || !onlineManager.isOnline()) throw error;
    logError('download region thumbnail', error);
  }
}

async function downloadTile(dependencies: RegionDependencies, tile: Tile, { copy, signal }: DownloadOptions) {
  const { files } = dependencies;
  if ((await files.getSizeBytes(getContentPath(copy, tile))) !== null) return;
  const { airspace, content } = await fetchTile(tile, signal);
  for (const mediaId of content.spots.flatMap((spot) => spot.photoIds)) {
    await downloadThumbnail(dependencies, mediaId, signal);
  }
  await files.writeText(getAirspacePath(copy, tile), JSON.stringify(airspace));
  await files.writeText(getContentPath(copy, tile), JSON.stringify(content));
}

/** Downloads the tiles that `copy` still lacks, and the country rules. Every write has ended when it settles. */
export async function downloadCopy(
  dependencies: RegionDependencies,
  options: DownloadOptions,
): Promise<CompleteRegionCopy> {
  const { files } = dependencies;
  const { tiles, bounds, spotCount } = await fetchRegionPlan(options.area, options.signal);
  for (let index = 0; index < tiles.length; index += PARALLEL_TILE_COUNT) {
    const endIndex = index + PARALLEL_TILE_COUNT;
    const downloads = tiles.slice(index, endIndex).map((tile) => downloadTile(dependencies, tile, options));
    const failure = (await Promise.allSettled(downloads)).find((result) => result.status === 'rejected');
    if (failure) throw failure.reason;
    options.onProgress(sumTileBytes(tiles.slice(0, endIndex)) / sumTileBytes(tiles));
  }
  await refreshAirspaceReference(files);
  return { ...options.copy, bounds, spotCount, sizeBytes: await measureCopyBytes(files, options.copy) };
}
