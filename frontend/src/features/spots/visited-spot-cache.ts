import type { FileStore } from '@/adapters/files/file-store';
import { doBoundsIntersect } from '@/features/legality/geodesy';
import type { Bounds } from '@/services/api-schema.gen';
import { logError } from '@/services/logger';

import type { SpotArea } from './spot-area';

const DIRECTORY = 'visited-spots';
export const MAX_CACHED_AREA_COUNT = 120;

/** The name holds the time and the bounds, so the directory listing is the index and no write can corrupt it. */
const FILE_NAME_PATTERN = /^(\d+)_(.+)\.json$/;

interface CacheEntry {
  path: string;
  fetchedAtMs: number;
  key: string;
}

function formatKey({ west, south, east, north }: Bounds): string {
  return [west, south, east, north].join('_');
}

function parseKey(key: string): Bounds {
  const [west = NaN, south = NaN, east = NaN, north = NaN] = key.split('_').map(Number);
  return { west, south, east, north };
}

/** Lists the cached areas, latest first. */
async function listEntries(files: FileStore): Promise<CacheEntry[]> {
  const entries = (await files.listNames(DIRECTORY)).flatMap((name) => {
    const [, time, key] = FILE_NAME_PATTERN.exec(name) ?? [];
    return key ? [{ path: `${DIRECTORY}/${name}`, fetchedAtMs: Number(time), key }] : [];
  });
  return entries.sort((first, second) => second.fetchedAtMs - first.fetchedAtMs);
}

async function readArea(files: FileStore, path: string): Promise<SpotArea | null> {
  try {
    return JSON.parse((await files.readText(path)) ?? 'null') as SpotArea | null;
  } catch (error) {
    logError('read cached spots', error);
    return null;
  }
}

/** Replaces the area with the same bounds, and evicts the oldest areas beyond MAX_CACHED_AREA_COUNT. */
export async function saveVisitedArea(files: FileStore, area: SpotArea): Promise<void> {
  const path = `${DIRECTORY}/${Math.round(area.fetchedAtMs)}_${formatKey(area.bounds)}.json`;
  await files.writeText(path, JSON.stringify(area));
  const keptKeys = new Set<string>();
  for (const entry of await listEntries(files)) {
    if (keptKeys.has(entry.key) || keptKeys.size >= MAX_CACHED_AREA_COUNT) await files.deleteFile(entry.path);
    else keptKeys.add(entry.key);
  }
}

export async function listVisitedAreas(files: FileStore, bounds: Bounds): Promise<SpotArea[]> {
  const entries = (await listEntries(files)).filter(({ key }) => doBoundsIntersect(parseKey(key), bounds));
  const areas = await Promise.all(entries.map(({ path }) => readArea(files, path)));
  return areas.filter((area) => area !== null);
}
