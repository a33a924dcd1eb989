import type { MapPoint } from '@/adapters/map/map-adapter';
import { listContainingZones } from '@/features/legality/containment';
import { getBoundsAround } from '@/features/legality/geodesy';
import { getCellAt, getCellKey } from '@/features/legality/grid';
import { mergeZones } from '@/features/legality/merge-zones';
import type { SpotWithCoverage } from '@/features/legality/spot-verdict';
import { type IndexedCell, searchZones } from '@/features/legality/zone-index';

function addCellZones<Item extends MapPoint & SpotWithCoverage>(spot: Item, cells: IndexedCell[]): Item {
  const zones = mergeZones(spot.zones, listContainingZones(searchZones(cells, getBoundsAround(spot, 0)), spot));
  return zones.length === spot.zones.length ? spot : { ...spot, zones };
}

function removeWithdrawnCountries<Item extends SpotWithCoverage>(spot: Item, cell: IndexedCell): Item {
  const { coverage } = spot;
  const isPublished = (countryCode: string) => cell.publishedCountryCodes.includes(countryCode);
  if (!coverage || coverage.publishedCountryCodes.every(isPublished)) return spot;
  return {
    ...spot,
    coverage: { ...coverage, publishedCountryCodes: coverage.publishedCountryCodes.filter(isPublished) },
  };
}

/**
 * A spot and the zone cell under it are fetched and saved separately, so the cell can hold a zone that the spot lacks.
 * Returns `spot` with the zones and withdrawn countries of a later fetched cell, or `spot` itself when there are none.
 * Without its own cell, the zones of all `cells` count, as in its check. The verdict can only become stricter.
 */
export function addLaterZones<Item extends MapPoint & SpotWithCoverage>(
  spot: Item,
  cells: ReadonlyMap<string, IndexedCell>,
): Item {
  const cell = cells.get(getCellKey(getCellAt(spot)));
  if (!cell) return cells.size === 0 ? spot : addCellZones(spot, [...cells.values()]);
  if (spot.coverage && cell.fetchedAtMs <= spot.coverage.fetchedAtMs) return spot;
  return removeWithdrawnCountries(addCellZones(spot, [cell]), cell);
}
