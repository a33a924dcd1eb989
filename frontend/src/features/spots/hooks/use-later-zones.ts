import { useMemo } from 'react';

import type { MapPoint, MapViewport } from '@/adapters/map/map-adapter';
import { getCellAt } from '@/features/legality/grid';
import { listViewportCells } from '@/features/legality/hooks/use-viewport-zones';
import { useSavedZoneCells, useZoneCells } from '@/features/legality/hooks/use-zone-cells';
import { FALLBACK_RADIUS_M, listCellsForCheck } from '@/features/legality/point-check';
import type { SpotWithCoverage } from '@/features/legality/spot-verdict';

import { addLaterZones } from '../later-zones';

type LocatedSpot = MapPoint & SpotWithCoverage;

/** Applies `addLaterZones` with the cells around `spot` that are in memory or saved. Memoize `spot`. */
export function useSpotWithSavedZones<Item extends LocatedSpot>(spot: Item): Item {
  const { lat, lng } = spot;
  const { cells } = useSavedZoneCells(useMemo(() => listCellsForCheck({ lat, lng }, FALLBACK_RADIUS_M), [lat, lng]));
  return useMemo(() => addLaterZones(spot, cells), [spot, cells]);
}

/** Like `useSpotWithSavedZones`, but also downloads the cell under `spot`, which saves it for an offline check. */
export function useSpotWithLaterZones<Item extends LocatedSpot>(spot: Item): Item {
  const { lat, lng } = spot;
  useZoneCells(useMemo(() => [getCellAt({ lat, lng })], [lat, lng]));
  return useSpotWithSavedZones(spot);
}

/** Applies `addLaterZones` with the cells that the map draws for `viewport`. */
export function useSpotsWithLaterZones<Item extends LocatedSpot>(spots: Item[], viewport: MapViewport | null): Item[] {
  const { cells } = useZoneCells(useMemo(() => listViewportCells(viewport), [viewport]));
  return useMemo(() => {
    const updatedSpots = spots.map((spot) => addLaterZones(spot, cells));
    // `cells` changes with every pan, and a new array would rebuild the cluster index.
    return updatedSpots.every((spot, index) => spot === spots[index]) ? spots : updatedSpots;
  }, [spots, cells]);
}
