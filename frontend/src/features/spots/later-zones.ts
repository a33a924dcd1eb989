import type { MapPoint } from '@/adapters/map/map-adapter';
import { listContainingZones } from '@/features/legality/containment';
import { getBoundsAround } from '@/features/legality/geodesy';
import { getCellAt, getCellKey } from '@/features/legality/grid';
import type { SpotWithCoverage } from '@/features/legality/spot-verdict';
import { type IndexedCell, searchZones } from '@/features/legality/zone-index';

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

  const laterZones = listContainingZones(searchZones([cell], getBoundsAround(spot, 0)), spot).filter(
    (zone) => !spot.zones.some(({ id, version }) => id === zone.id && version === zone.version),
  );
  const isWithdrawn = (countryCode: string) => !cell.publishedCountryCodes.includes(countryCode);
  if (laterZones.length === 0 && !coverage?.publishedCountryCodes.some(isWithdrawn)) return spot;
  return {
    ...spot,
    zones: [...spot.zones, ...laterZones],
    coverage: coverage && {
      ...coverage,
      publishedCountryCodes: coverage.publishedCountryCodes.filter((countryCode) => !isWithdrawn(countryCode)),
    },
  };
}
