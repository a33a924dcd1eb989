import { queryOptions, type QueryFilters } from '@tanstack/react-query';

import type { FileStore } from '@/adapters/files/file-store';
import type { Bounds } from '@/services/api-schema.gen';
import { queryClient } from '@/services/query-client';

import { doBoundsIntersect } from '../geodesy';
import { getCellBounds, type GridCell } from '../grid';
import { indexCell, type IndexedCell } from '../zone-index';
import { readSavedCell, saveCell } from './cell-storage';
import { fetchCell } from './legality.api';
import { createSavedQueryFunction } from './saved-response';

const QUERY_KEY_PREFIX = 'zone-cell';

export function zoneCellQuery(files: FileStore, cell: GridCell) {
  return queryOptions({
    queryKey: [QUERY_KEY_PREFIX, cell],
    queryFn: createSavedQueryFunction<IndexedCell>({
      async readSaved() {
        const data = await readSavedCell(files, cell);
        return data && indexCell(data);
      },
      // Without the signal, a superseded response could be saved over the one that replaced it.
      download: async ({ signal }) => indexCell(await fetchCell(cell, signal)),
      save: (data) => saveCell(files, cell, data),
    }),
    structuralSharing: false,
    meta: { suppressErrorToast: true },
  });
}

/** Marks the cells that intersect `bounds`, or all cells, to be fetched again. They keep their zones until then. */
export async function invalidateZoneCells(bounds?: Bounds): Promise<void> {
  const filters: QueryFilters = {
    queryKey: [QUERY_KEY_PREFIX],
    predicate: ({ queryKey }) => !bounds || doBoundsIntersect(bounds, getCellBounds(queryKey[1] as GridCell)),
  };
  // An invalidation alone keeps a cell's first request, whose response can predate the change.
  await Promise.all([queryClient.cancelQueries(filters), queryClient.invalidateQueries(filters)]);
}

/** Drops the cells in memory, so that they are read from the files again. */
export function reloadZoneCells(): Promise<void> {
  return queryClient.resetQueries({ queryKey: [QUERY_KEY_PREFIX] });
}
