import { type BaseMapTile, type ShapeLayer, TILE_BUFFER, type TilePosition, type TileTown } from './base-map-tile';

export type DrawableTile = Record<ShapeLayer, Path2D> & { towns: TileTown[] };

const loadedTiles = new Map<string, DrawableTile>();
const pendingRequests = new Map<string, Promise<void>>();

/** Returns the point at which the rounded corner at `corner` meets its edge towards `neighbor`. */
function getCornerEnd(corner: TilePosition, neighbor: TilePosition): TilePosition {
  const [deltaX, deltaY] = [neighbor[0] - corner[0], neighbor[1] - corner[1]];
  const fraction = Math.min(0.5, TILE_BUFFER / Math.hypot(deltaX, deltaY));
  return [corner[0] + deltaX * fraction, corner[1] + deltaY * fraction];
}

/** Rounds every corner, which hides the low resolution of the data at high zoom levels. */
function createRoundedPath(lines: TilePosition[][], isClosed: boolean): Path2D {
  const path = new Path2D();
  for (const line of lines) {
    // A ring repeats its first position at its end.
    const positions = isClosed ? line.slice(1) : line;
    positions.forEach((corner, index) => {
      const previous = (isClosed ? positions.at(index - 1) : positions[index - 1]) ?? corner;
      const next = positions[isClosed ? (index + 1) % positions.length : index + 1] ?? corner;
      if (index === 0) path.moveTo(...getCornerEnd(corner, previous));
      else path.lineTo(...getCornerEnd(corner, previous));
      path.quadraticCurveTo(...corner, ...getCornerEnd(corner, next));
    });
  }
  return path;
}

async function fetchTile(fileName: string): Promise<void> {
  const response = await fetch(`/base-map/${fileName}`);
  if (!response.ok) throw new Error(`fetch base map tile ${fileName}: status ${response.status}`);
  const tile = (await response.json()) as BaseMapTile;
  loadedTiles.set(fileName, {
    seas: createRoundedPath(tile.seas, true),
    lakes: createRoundedPath(tile.lakes, true),
    rivers: createRoundedPath(tile.rivers, false),
    borders: createRoundedPath(tile.borders, false),
    towns: tile.towns,
  });
}

export function getLoadedTile(fileName: string): DrawableTile | undefined {
  return loadedTiles.get(fileName);
}

/** Concurrent calls share one request. A failed request is repeated by the next call. */
export function loadTile(fileName: string): Promise<void> {
  const request = pendingRequests.get(fileName) ?? fetchTile(fileName).finally(() => pendingRequests.delete(fileName));
  pendingRequests.set(fileName, request);
  return request;
}
