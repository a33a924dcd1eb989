import { z } from 'zod';

import type { Bounds, Place, Spot } from '@/services/api-schema.gen';

/** The south-west corner of a square of 1 degree, the unit in which a region is downloaded. */
export interface Tile {
  west: number;
  south: number;
}

export function getTileBounds({ west, south }: Tile): Bounds {
  return { west, south, east: west + 1, north: south + 1 };
}

/** Joins the tiles that lie directly above one another, so that a region is drawn with few rectangles. */
export function mergeTileColumns(tiles: readonly Tile[]): Bounds[] {
  const columns: Bounds[] = [];
  for (const tile of [...tiles].sort((first, second) => first.west - second.west || first.south - second.south)) {
    const column = columns.at(-1);
    if (column?.west === tile.west && column.north === tile.south) column.north += 1;
    else columns.push(getTileBounds(tile));
  }
  return columns;
}

/** A spot without its zone list would look like a spot outside all zones. */
const spotSchema = z.custom<Spot>((value) => Array.isArray((value as Partial<Spot> | null)?.zones));

export const tileContentSchema = z.object({
  spots: z.array(spotSchema),
  places: z.array(z.custom<Place>()),
  publishedCountryCodes: z.array(z.string()),
  fetchedAtMs: z.number(),
});

export type TileContent = z.infer<typeof tileContentSchema>;
