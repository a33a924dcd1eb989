import { useMemo } from 'react';

import type { MapPoint, MapViewport } from '@/adapters/map/map-adapter';
import { getCellAt } from '@/features/legality/grid';
import { listViewportCells } from '@/features/legality/hooks/use-viewport-zones';
import { useSavedZoneCells, useZoneCells } from '@/features/legality/hooks/use-zone-cells';
import type { SpotWithCoverage } from '@/features/legality/spot-verdict';

import { addLaterZones } from '../later-zones';

type LocatedSpot = MapPoint & SpotWithCoverage;

/** Loads the zone cell under `spot`, which also saves it for an offline check, and applies `addLaterZones`. */
export function useSpotWithLaterZones<Item extends LocatedSpot>(spot: Item): Item {
  const { lat, lng } = spot;
  const { cells } = useZoneCells(useMemo(() => [getCellAt({ lat, lng })], [lat, lng]));
  return useMemo(() => addLaterZones(spot, cells), [spot, cells]);
}

/** Like `useSpotWithLaterZones`, but without a download, for the rows of a list. Memoize `spot`. */
export function useSpotWithSavedZones<Item extends LocatedSpot>(spot: Item): Item {
  const { lat, lng } = spot;
  const { cells } = useSavedZoneCells(useMemo(() => [getCellAt({ lat, lng })], [lat, lng]));
  return useMemo(() => addLaterZones(spot, cells), [spot, cells]);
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
