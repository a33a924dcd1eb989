import { queryOptions } from '@tanstack/react-query';

import type { FileStore } from '@/adapters/files/file-store';
import type { Bounds } from '@/services/api-schema.gen';
import { queryClient, restartQueries } from '@/services/query-client';

import { doBoundsIntersect } from '../geodesy';
import { getCellBounds, type GridCell } from '../grid';
import { indexCell, type IndexedCell } from '../zone-index';
import { readSavedCell, saveCell } from './cell-storage';
import { fetchCell } from './legality.api';
import { createSavedQueryFunction, publishSavedData } from './saved-response';

const QUERY_KEY_PREFIX = 'zone-cell';

async function readIndexedCell(files: FileStore, cell: GridCell): Promise<IndexedCell | null> {
  const data = await readSavedCell(files, cell);
  return data && indexCell(data);
}

export function zoneCellQuery(files: FileStore, cell: GridCell) {
  return queryOptions({
    queryKey: [QUERY_KEY_PREFIX, cell],
    queryFn: createSavedQueryFunction<IndexedCell>({
      readSaved: () => readIndexedCell(files, cell),
      // Without the signal, a superseded response could be saved over the one that replaced it.
      download: async ({ signal }) => indexCell(await fetchCell(cell, signal)),
      save: (data) => saveCell(files, cell, data),
    }),
    structuralSharing: false,
    meta: { suppressErrorToast: true },
  });
}

/** Reads the saved copy of `cell` into the cache of `zoneCellQuery`, without a request. It holds no data itself. */
export function savedCellReadQuery(files: FileStore, cell: GridCell) {
  return queryOptions({
    queryKey: [QUERY_KEY_PREFIX, cell, 'read'],
    async queryFn({ client }) {
      await publishSavedData(client, zoneCellQuery(files, cell).queryKey, () => readIndexedCell(files, cell));
      return null;
    },
  });
}

/** Marks the cells that intersect `bounds`, or all cells, to be fetched again. They keep their zones until then. */
export function invalidateZoneCells(bounds?: Bounds): Promise<void> {
  return restartQueries({
    queryKey: [QUERY_KEY_PREFIX],
    predicate: ({ queryKey }) => !bounds || doBoundsIntersect(bounds, getCellBounds(queryKey[1] as GridCell)),
  });
}

/** Drops the cells in memory, so that they are read from the files again. */
export function reloadZoneCells(): Promise<void> {
  return queryClient.resetQueries({ queryKey: [QUERY_KEY_PREFIX] });
}
