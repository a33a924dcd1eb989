import type { FileStore } from '@/adapters/files/file-store';
import { listRegionSpotAreas } from '@/features/regions/region-reader';
import type { Bounds } from '@/services/api-schema.gen';

import type { SpotArea } from './spot-area';
import { listVisitedAreas } from './visited-spot-cache';

/** Lists the visited and the downloaded areas that intersect `bounds`, which can cross 180 degrees. */
export async function listOfflineSpotAreas(files: FileStore, bounds: Bounds): Promise<SpotArea[]> {
  return (await Promise.all([listVisitedAreas(files, bounds), listRegionSpotAreas(files, bounds)])).flat();
}
