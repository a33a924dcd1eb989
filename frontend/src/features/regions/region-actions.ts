import type { FileStore } from '@/adapters/files/file-store';
import { reloadZoneCells } from '@/features/legality/services/zone-cell-query';
import { DAY_MS } from '@/features/legality/time-units';
import { ApiError } from '@/services/api-error';
import { logError, runInBackground } from '@/services/logger';
import { queryClient } from '@/services/query-client';
import { createSerialExecutor } from '@/services/serial-executor';
import { getServerTimeMs } from '@/services/server-clock';

import { downloadCopy, type RegionDependencies } from './download-copy';
import { deleteUnusedFiles } from './region-files';
import {
  findRegion,
  saveRegions,
  updateRegion,
  useRegionStore,
  useTransferStore,
  type Region,
  type RegionCopy,
} from './store';

/** An older unfinished copy is downloaded anew, because its first tiles would soon be outdated. */
const MAX_RESUME_AGE_MS = 7 * DAY_MS;

/** Regions share their thumbnails, so a cleanup must never run beside a download. */
const runExclusively = createSerialExecutor();

function reloadRegionReaders(): void {
  runInBackground('reload zone cells', reloadZoneCells());
  runInBackground('reload offline spots', queryClient.invalidateQueries({ queryKey: ['spots', 'offline'] }));
}

function resumeOrCreateCopy({ partial }: Region, createId: () => string): RegionCopy {
  const nowMs = getServerTimeMs();
  if (partial && nowMs - partial.startedAtMs <= MAX_RESUME_AGE_MS) return partial;
  return { directoryName: createId(), startedAtMs: nowMs };
}

async function transferRegion(dependencies: RegionDependencies, regionId: string, abortController: AbortController) {
  const { signal } = abortController;
  const region = findRegion(regionId);
  if (!region || signal.aborted) return;
  const copy = resumeOrCreateCopy(region, dependencies.createId);
  await updateRegion(regionId, { partial: copy });

  function onProgress(fraction: number) {
    if (!signal.aborted) useTransferStore.setState({ [regionId]: { abortController, fraction, error: null } });
  }
  const current = await downloadCopy(dependencies, { area: region.area, copy, signal, onProgress });
  if (signal.aborted) return;

  // This one write of the index replaces the old copy, so a reader never sees a mix of two.
  await updateRegion(regionId, { current, partial: null });
  reloadRegionReaders();
  useTransferStore.setState({ [regionId]: undefined });
  await deleteUnusedFiles(dependencies.files).catch((error: unknown) => logError('delete unused region files', error));
}

/** Starts, resumes or updates a region. A failure is kept in the transfer store, and the promise never rejects. */
export async function downloadRegion(dependencies: RegionDependencies, regionId: string): Promise<void> {
  pauseDownload(regionId);
  const abortController = new AbortController();
  useTransferStore.setState({ [regionId]: { abortController, fraction: 0, error: null } });
  try {
    await runExclusively(() => transferRegion(dependencies, regionId, abortController));
  } catch (error) {
    if (abortController.signal.aborted) return;
    // The message of a file error contains the name of a tile, which reveals a position.
    logError('download region', error instanceof ApiError ? error : new Error('region file operation failed'));
    useTransferStore.setState({ [regionId]: { abortController, fraction: 0, error } });
  }
}

/** Adds a region to the index and returns its id. An area that is there already keeps its region. */
export async function addRegion(createId: () => string, choice: Pick<Region, 'area' | 'townName'>): Promise<string> {
  const { regions } = useRegionStore.getState();
  const existingRegion = regions.find(({ area }) => JSON.stringify(area) === JSON.stringify(choice.area));
  if (existingRegion) return existingRegion.id;
  const id = createId();
  await saveRegions((savedRegions) => [...savedRegions, { id, ...choice, current: null, partial: null }]);
  return id;
}

/** Stops the transfer and keeps its tiles. */
export function pauseDownload(regionId: string): void {
  useTransferStore.getState()[regionId]?.abortController.abort();
  useTransferStore.setState({ [regionId]: undefined });
}

export async function deleteRegion(files: FileStore, regionId: string): Promise<void> {
  pauseDownload(regionId);
  await saveRegions((regions) => regions.filter(({ id }) => id !== regionId));
  reloadRegionReaders();
  await runExclusively(() => deleteUnusedFiles(files));
}

/** Discards an unfinished download. A cancelled update leaves the previous copy in use. */
export async function cancelDownload(files: FileStore, regionId: string): Promise<void> {
  if (!findRegion(regionId)?.current) return deleteRegion(files, regionId);
  pauseDownload(regionId);
  await updateRegion(regionId, { partial: null });
  await runExclusively(() => deleteUnusedFiles(files));
}
