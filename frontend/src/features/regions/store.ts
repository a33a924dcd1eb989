import { create } from 'zustand';

import type { Bounds } from '@/services/api-schema.gen';
import { createPersistedStore } from '@/services/persisted-store';

export type RegionArea = { countryCode: string } | { bounds: Bounds };

/** One download of a region. Its files never change once it is complete. */
export interface RegionCopy {
  directoryName: string;
  startedAtMs: number;
}

export interface CompleteRegionCopy extends RegionCopy {
  bounds: Bounds;
  sizeBytes: number;
  spotCount: number;
}

export interface Region {
  id: string;
  area: RegionArea;
  /** The town nearest to the centre of a map area. */
  townName: string | null;
  /** The copy that the app reads. */
  current: CompleteRegionCopy | null;
  /** An unfinished first download or update. It replaces `current` when it completes. */
  partial: RegionCopy | null;
}

export interface Transfer {
  abortController: AbortController;
  fraction: number;
  error: unknown;
}

/** The index of the regions. Their content is in files, which are read only when a screen needs them. */
export const useRegionStore = createPersistedStore<{ regions: Region[] }>('regions', { regions: [] });

/** The running and failed transfers, by region id. */
export const useTransferStore = create<Record<string, Transfer | undefined>>()(() => ({}));

/** Resolves when the index is on disk. */
export async function saveRegions(update: (regions: Region[]) => Region[]): Promise<void> {
  await useRegionStore.setState(({ regions }) => ({ regions: update(regions) }));
}

export function updateRegion(regionId: string, changes: Partial<Region>): Promise<void> {
  return saveRegions((regions) =>
    regions.map((region) => (region.id === regionId ? { ...region, ...changes } : region)),
  );
}

export function findRegion(regionId: string): Region | undefined {
  return useRegionStore.getState().regions.find(({ id }) => id === regionId);
}
