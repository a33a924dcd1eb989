import Flatbush from 'flatbush';

import type { Bounds, Zone } from '@/services/api-schema.gen';

import { getRingBounds, splitAtAntimeridian } from './geodesy';
import type { CellData } from './zone-schema';

export interface IndexedCell extends CellData {
  /** Null for a cell without zones, because Flatbush cannot be empty. */
  index: Flatbush | null;
}

export function indexCell(cell: CellData): IndexedCell {
  if (cell.zones.length === 0) return { ...cell, index: null };
  const index = new Flatbush(cell.zones.length);
  for (const zone of cell.zones) {
    const { west, south, east, north } = getRingBounds(zone.geometry.coordinates[0] ?? []);
    index.add(west, south, east, north);
  }
  index.finish();
  return { ...cell, index };
}

/** Lists each zone whose bounding box intersects `bounds` once, in the version of the last fetched cell. */
export function searchZones(cells: readonly IndexedCell[], bounds: Bounds): Zone[] {
  const zonesById = new Map<string, Zone>();
  for (const { zones, index } of [...cells].sort((first, second) => first.fetchedAtMs - second.fetchedAtMs)) {
    for (const { west, south, east, north } of splitAtAntimeridian(bounds)) {
      for (const zoneIndex of index?.search(west, south, east, north) ?? []) {
        const zone = zones[zoneIndex];
        if (zone) zonesById.set(zone.id, zone);
      }
    }
  }
  return [...zonesById.values()];
}
