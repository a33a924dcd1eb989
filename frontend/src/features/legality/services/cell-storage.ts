import type { FileStore } from '@/adapters/files/file-store';
import { createPersistedStore } from '@/services/persisted-store';

import { getCellKey, type GridCell } from '../grid';
import { cellDataSchema, type CellData } from '../zone-schema';
import { logFileError, readSavedJson } from './saved-response';

export const MAX_SAVED_CELL_COUNT = 1_000;
export const MAX_SAVED_CHARACTER_COUNT = 40_000_000;

interface SavedCellEntry {
  key: string;
  characterCount: number;
}

type RegionCellReader = (cell: GridCell) => Promise<CellData | null>;

/** The visited cells that have a file, last fetched first. Only eviction reads it. */
export const useSavedCellStore = createPersistedStore<{ entries: SavedCellEntry[] }>('zone-cells', { entries: [] });

let readRegionCell: RegionCellReader = async () => null;

/** Lets downloaded regions supply cells. `reader` is called only when a cell is needed, and returns null outside them. */
export function setRegionCellReader(reader: RegionCellReader): void {
  readRegionCell = reader;
}

const getCellPath = (key: string) => `zone-cells/${key}.json`;

/** Returns the later fetched of the visited cell and the cell of a downloaded region. */
export async function readSavedCell(files: FileStore, cell: GridCell): Promise<CellData | null> {
  const [visitedCell, regionCell] = await Promise.all([
    readSavedJson(files, getCellPath(getCellKey(cell)), cellDataSchema),
    readRegionCell(cell).catch((error: unknown) => logFileError('read region cell', error)),
  ]);
  if (!regionCell) return visitedCell;
  return visitedCell && visitedCell.fetchedAtMs > regionCell.fetchedAtMs ? visitedCell : regionCell;
}

/** Returns how many of the leading `entries` fit the limits. */
function countEntriesWithinLimits(entries: SavedCellEntry[]): number {
  let characterCount = 0;
  const overflowIndex = entries.findIndex((entry, index) => {
    characterCount += entry.characterCount;
    return index >= MAX_SAVED_CELL_COUNT || characterCount > MAX_SAVED_CHARACTER_COUNT;
  });
  return overflowIndex === -1 ? entries.length : overflowIndex;
}

/** Saves a visited cell, and deletes the least recently fetched cells beyond the limits. */
export async function saveCell(files: FileStore, cell: GridCell, data: CellData): Promise<void> {
  const key = getCellKey(cell);
  const { zones, publishedCountryCodes, fetchedAtMs } = data;
  const text = JSON.stringify({ zones, publishedCountryCodes, fetchedAtMs });
  const otherEntries = useSavedCellStore.getState().entries.filter((entry) => entry.key !== key);
  const entries = [{ key, characterCount: text.length }, ...otherEntries];
  const evictedEntries = entries.splice(countEntriesWithinLimits(entries));
  useSavedCellStore.setState({ entries });
  await files.writeText(getCellPath(key), text);
  await Promise.all(evictedEntries.map((entry) => files.deleteFile(getCellPath(entry.key))));
}
