import { useMemo } from 'react';

import type { MapViewport } from '@/adapters/map/map-adapter';
import { useZoneSources } from '@/features/rules/hooks/use-zone-sources';

import { getCellKey, listCellsInBounds, type GridCell } from '../grid';
import { isZoneActive } from '../verdict';
import { drawZones, type ZoneDrawing } from '../zone-drawing';
import { searchZones } from '../zone-index';
import { useEvaluationTimeMs } from './use-current-time';
import { useZoneCells } from './use-zone-cells';

const MIN_ZOOM = 8;
/** A phone shows about this many cells at zoom 9.5. */
const MAX_CELL_COUNT = 36;

type Viewport = Pick<MapViewport, 'bounds' | 'zoom'>;

export interface ViewportZones extends ZoneDrawing {
  /** True when the viewport is too large for its zones to be loaded. */
  isZoomedOut: boolean;
  /** True while a cell of the viewport has neither data nor an error. */
  isLoading: boolean;
  /** True when a cell of the viewport failed to load and is not saved. */
  isIncomplete: boolean;
}

export function listViewportCells(viewport: Viewport | null): GridCell[] {
  const cells = viewport && viewport.zoom >= MIN_ZOOM ? listCellsInBounds(viewport.bounds) : [];
  return cells.length <= MAX_CELL_COUNT ? cells : [];
}

/**
 * Loads the cells of `viewport`, which also saves them for offline checks, and outlines the zones that are active now,
 * or at `plannedAtMs`.
 */
export function useViewportZones(
  viewport: Viewport | null,
  { excludedZoneId, plannedAtMs }: { excludedZoneId?: string; plannedAtMs?: number | null } = {},
): ViewportZones {
  const gridCells = useMemo(() => listViewportCells(viewport), [viewport]);
  const { cells, errors } = useZoneCells(gridCells);
  // An offline check names, translates and marks its zones from the saved sources.
  useZoneSources();
  const timeMs = useEvaluationTimeMs(plannedAtMs);
  const drawing = useMemo(() => {
    if (!viewport) return { polygons: [], hasOmittedZones: false };
    const zones = searchZones([...cells.values()], viewport.bounds);
    return drawZones(
      zones.filter((zone) => zone.id !== excludedZoneId && isZoneActive(zone, timeMs)),
      viewport,
    );
  }, [cells, viewport, excludedZoneId, timeMs]);
  return {
    ...drawing,
    isZoomedOut: viewport !== null && gridCells.length === 0,
    isLoading: gridCells.map(getCellKey).some((key) => !cells.has(key) && !errors.has(key)),
    isIncomplete: [...errors.keys()].some((key) => !cells.has(key)),
  };
}
