import { useQueries, type UseQueryResult } from '@tanstack/react-query';
import { useCallback } from 'react';

import { useDependencies } from '@/hooks/use-dependencies';

import { getCellKey, type GridCell } from '../grid';
import { savedCellReadQuery, zoneCellQuery } from '../services/zone-cell-query';
import type { IndexedCell } from '../zone-index';

export interface ZoneCells {
  /** The cells that have data, saved or downloaded, by key. */
  cells: ReadonlyMap<string, IndexedCell>;
  /** The errors of the cells whose last download failed, by key. */
  errors: ReadonlyMap<string, Error>;
  isFetching: boolean;
}

/** Loads `gridCells` from the files and the server. The result is stable while `gridCells` and their data are. */
export function useZoneCells(
  gridCells: readonly GridCell[],
  options: { refetchInterval?: number; enabled?: boolean } = {},
): ZoneCells {
  const { files } = useDependencies();
  const combine = useCallback(
    (results: UseQueryResult<IndexedCell>[]) => {
      const cells = new Map<string, IndexedCell>();
      const errors = new Map<string, Error>();
      gridCells.forEach((gridCell, index) => {
        const result = results[index];
        if (result?.data) cells.set(getCellKey(gridCell), result.data);
        if (result?.error) errors.set(getCellKey(gridCell), result.error);
      });
      return { cells, errors, isFetching: results.some((result) => result.isFetching) };
    },
    [gridCells],
  );
  return useQueries({ queries: gridCells.map((cell) => ({ ...zoneCellQuery(files, cell), ...options })), combine });
}

/** Returns those of `gridCells` that are in memory or saved, and downloads none. Memoize `gridCells`. */
export function useSavedZoneCells(gridCells: readonly GridCell[]): Pick<ZoneCells, 'cells'> & { isReading: boolean } {
  const { files } = useDependencies();
  const { cells } = useZoneCells(gridCells, { enabled: false });
  const reads = useQueries({ queries: gridCells.map((cell) => savedCellReadQuery(files, cell)) });
  return { cells, isReading: reads.some(({ isPending }) => isPending) };
}
