import type { FileStore } from '@/adapters/files/file-store';
import { doBoundsIntersect } from '@/features/legality/geodesy';
import { readSavedJson } from '@/features/legality/services/saved-response';
import { WORLD_BOUNDS } from '@/features/map/geometry';
import { getSpotThumbnailPath, SPOT_THUMBNAIL_DIRECTORY } from '@/features/media/media-file';
import type { Bounds } from '@/services/api-schema.gen';

import { useRegionStore, type RegionCopy } from './store';
import { getTileBounds, tileContentSchema, type Tile, type TileContent } from './tile';

const REGIONS_DIRECTORY = 'regions';

const getContentDirectory = (copy: RegionCopy) => `${REGIONS_DIRECTORY}/${copy.directoryName}/content`;
const getTileFileName = ({ west, south }: Tile) => `${west}_${south}.json`;

export function getAirspacePath(copy: RegionCopy, tile: Tile): string {
  return `${REGIONS_DIRECTORY}/${copy.directoryName}/airspace/${getTileFileName(tile)}`;
}

/** This file is the last one written for a tile, so it also marks the tile as downloaded. */
export function getContentPath(copy: RegionCopy, tile: Tile): string {
  return `${getContentDirectory(copy)}/${getTileFileName(tile)}`;
}

function parseTileFileName(fileName: string): Tile {
  const [west = NaN, south = NaN] = fileName.split('_').map((part) => parseInt(part, 10));
  return { west, south };
}

/** Reads the spots and places of the tiles of `copy` that intersect `bounds`. */
export async function readContents(files: FileStore, copy: RegionCopy, bounds: Bounds) {
  const tiles = (await files.listNames(getContentDirectory(copy))).map(parseTileFileName);
  const contents: (TileContent & { tile: Tile })[] = [];
  for (const tile of tiles.filter((candidate) => doBoundsIntersect(getTileBounds(candidate), bounds))) {
    const content = await readSavedJson(files, getContentPath(copy, tile), tileContentSchema);
    if (content) contents.push({ ...content, tile });
  }
  return contents;
}

function listThumbnailPaths({ spots }: TileContent): string[] {
  return spots.flatMap((spot) => spot.photoIds).map(getSpotThumbnailPath);
}

export async function measureCopyBytes(files: FileStore, copy: RegionCopy): Promise<number> {
  const paths = (await readContents(files, copy, WORLD_BOUNDS)).flatMap((content) => [
    getAirspacePath(copy, content.tile),
    getContentPath(copy, content.tile),
    ...listThumbnailPaths(content),
  ]);
  const sizes = await Promise.all(paths.map((path) => files.getSizeBytes(path)));
  return sizes.reduce<number>((sum, size) => sum + (size ?? 0), 0);
}

/** Deletes the directories and thumbnails that no region in the index refers to. No download may run meanwhile. */
export async function deleteUnusedFiles(files: FileStore): Promise<void> {
  const { regions } = useRegionStore.getState();
  const copies = regions.flatMap(({ current, partial }) => [current, partial]).filter((copy) => copy !== null);
  for (const name of await files.listNames(REGIONS_DIRECTORY)) {
    const isUsed = copies.some(({ directoryName }) => directoryName === name);
    if (!isUsed) await files.deleteDirectory(`${REGIONS_DIRECTORY}/${name}`);
  }

  const contents = await Promise.all(copies.map((copy) => readContents(files, copy, WORLD_BOUNDS)));
  const usedPaths = new Set(contents.flat().flatMap(listThumbnailPaths));
  for (const name of await files.listNames(SPOT_THUMBNAIL_DIRECTORY)) {
    const path = `${SPOT_THUMBNAIL_DIRECTORY}/${name}`;
    if (!usedPaths.has(path)) await files.deleteFile(path);
  }
}
