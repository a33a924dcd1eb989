import type { MapPoint } from '@/adapters/map/map-adapter';
import type { Bounds } from '@/services/api-schema.gen';

import { splitAtAntimeridian } from './geodesy';

const CELL_SIZE_DEGREES = 0.25;
const LAST_COLUMN = 180 / CELL_SIZE_DEGREES - 1;
const LAST_ROW = 90 / CELL_SIZE_DEGREES - 1;

/** The unit in which zones are requested and cached. Column 0, row 0 has its south-west corner at 0, 0. */
export interface GridCell {
  column: number;
  row: number;
}

export function getCellAt({ lat, lng }: MapPoint): GridCell {
  return {
    column: Math.min(Math.floor(lng / CELL_SIZE_DEGREES), LAST_COLUMN),
    row: Math.min(Math.floor(lat / CELL_SIZE_DEGREES), LAST_ROW),
  };
}

export function getCellKey({ column, row }: GridCell): string {
  return `${column}_${row}`;
}

export function getCellBounds({ column, row }: GridCell): Bounds {
  const west = column * CELL_SIZE_DEGREES;
  const south = row * CELL_SIZE_DEGREES;
  return { west, south, east: west + CELL_SIZE_DEGREES, north: south + CELL_SIZE_DEGREES };
}

export function listCellsInBounds(bounds: Bounds): GridCell[] {
  const cells: GridCell[] = [];
  for (const { west, south, east, north } of splitAtAntimeridian(bounds)) {
    const first = getCellAt({ lat: south, lng: west });
    const last = getCellAt({ lat: north, lng: east });
    for (let column = first.column; column <= last.column; column++) {
      for (let row = first.row; row <= last.row; row++) cells.push({ column, row });
    }
  }
  return cells;
}
