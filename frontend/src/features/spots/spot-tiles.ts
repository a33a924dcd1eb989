import { splitAtAntimeridian } from '@/features/legality/geodesy';
import { WORLD_BOUNDS } from '@/features/map/geometry';
import type { Bounds } from '@/services/api-schema.gen';

/** Each size divides the next, so every tile lies inside exactly one tile of each larger size. */
const TILE_SIZES_DEGREES = [1, 5, 30];

function getTileAt(lng: number, lat: number, size: number): Bounds {
  const west = Math.floor(lng / size) * size;
  const south = Math.floor(lat / size) * size;
  return { west, south, east: west + size, north: south + size };
}

function listGridTiles({ west, south, east, north }: Bounds, size: number): Bounds[] {
  const first = getTileAt(Math.min(west, 179), Math.min(south, 89), size);
  const tiles: Bounds[] = [];
  for (let lat = first.south; lat <= north && lat < 90; lat += size) {
    for (let lng = first.west; lng <= east && lng < 180; lng += size) tiles.push(getTileAt(lng, lat, size));
  }
  return tiles;
}

/** Returns at most 4 tiles that cover `bounds`. Fixed tiles let the app and the server reuse responses. */
export function listSpotTiles(bounds: Bounds): Bounds[] {
  const parts = splitAtAntimeridian(bounds);
  const width = parts.reduce((sum, part) => sum + part.east - part.west, 0);
  const size = TILE_SIZES_DEGREES.find((candidate) => candidate > Math.max(width, bounds.north - bounds.south));
  return size ? parts.flatMap((part) => listGridTiles(part, size)) : [WORLD_BOUNDS];
}

/** Returns the larger tiles that contain `tile`, smallest first. */
export function listParentTiles(tile: Bounds): Bounds[] {
  const largerSizes = TILE_SIZES_DEGREES.filter((size) => size > tile.east - tile.west);
  return [...largerSizes.map((size) => getTileAt(tile.west, tile.south, size)), WORLD_BOUNDS];
}

export function formatBbox({ west, south, east, north }: Bounds): string {
  return [west, south, east, north].join(',');
}
