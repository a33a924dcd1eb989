/** The zoom levels at which tiles exist. Each is magnified until the next one takes over. */
export const TILE_ZOOMS = [0, 3, 6] as const;
/** A tile's coordinates run from 0 to this value. */
export const TILE_EXTENT = 32768;
/** Geometry continues this far beyond a tile's edge, so that clipped corners stay out of view. */
export const TILE_BUFFER = 256;

export type TilePosition = [x: number, y: number];
export type ShapeLayer = 'seas' | 'lakes' | 'rivers' | 'borders';
/** Of two labels that overlap, the one with the higher `priority` is drawn. */
export type TileTown = [x: number, y: number, population: number, priority: number, name: string];

/** Each shape layer is a list of rings or lines. */
export type BaseMapTile = Record<ShapeLayer, TilePosition[][]> & { towns: TileTown[] };

export function getTileFileName(zoom: number, x: number, y: number): string {
  return `${zoom}-${x}-${y}.json`;
}
