import type { MapPoint } from '@/adapters/map/map-adapter';
import { listContainingZones } from '@/features/legality/containment';
import { getBoundsAround } from '@/features/legality/geodesy';
import { getCellAt, getCellKey } from '@/features/legality/grid';
import { mergeZones } from '@/features/legality/merge-zones';
import type { SpotWithCoverage } from '@/features/legality/spot-verdict';
import { type IndexedCell, searchZones } from '@/features/legality/zone-index';

function mergeCellZones(spot: MapPoint & SpotWithCoverage, cells: IndexedCell[]) {
  return mergeZones(spot.zones, listContainingZones(searchZones(cells, getBoundsAround(spot, 0)), spot));
}

/**
 * A spot and the zone cell under it are fetched and saved separately, so the cell can hold a zone that the spot lacks.
 * Returns `spot` with the zones and withdrawn countries of a later fetched cell, or `spot` itself when there are none.
 * No zone is removed, so the verdict can only become stricter.
 */
export function addLaterZones<Item extends MapPoint & SpotWithCoverage>(
  spot: Item,
  cells: ReadonlyMap<string, IndexedCell>,
): Item {
  const { coverage } = spot;
  const cell = cells.get(getCellKey(getCellAt(spot)));
  if (!cell || (coverage && cell.fetchedAtMs <= coverage.fetchedAtMs)) return spot;

  const zones = mergeCellZones(spot, [cell]);
  const isWithdrawn = (countryCode: string) => !cell.publishedCountryCodes.includes(countryCode);
  if (zones.length === spot.zones.length && !coverage?.publishedCountryCodes.some(isWithdrawn)) return spot;
  return {
    ...spot,
    zones,
    coverage: coverage && {
      ...coverage,
      publishedCountryCodes: coverage.publishedCountryCodes.filter((countryCode) => !isWithdrawn(countryCode)),
    },
  };
}

/** Like `addLaterZones`, but a spot whose own cell is missing gets the zones of all `cells`, as in its check. */
export function addLaterOrFallbackZones<Item extends MapPoint & SpotWithCoverage>(
  spot: Item,
  cells: ReadonlyMap<string, IndexedCell>,
): Item {
  if (cells.has(getCellKey(getCellAt(spot)))) return addLaterZones(spot, cells);
  return { ...spot, zones: mergeCellZones(spot, [...cells.values()]) };
}
