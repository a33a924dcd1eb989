import { restoreSession } from '@/features/auth/session';
import { setRegionCellReader, useSavedCellStore } from '@/features/legality/services/cell-storage';
import { useDroneChoiceStore } from '@/features/planning/store';
import { readRegionCell } from '@/features/regions/region-reader';
import { useRegionStore } from '@/features/regions/store';
import { apiClient } from '@/services/api-client';
import { watchConnectivity } from '@/services/connectivity';
import { setCrashReporter } from '@/services/logger';
import { usePreferencesStore } from '@/services/preferences';
import { useServerClockStore } from '@/services/server-clock';

import type { AppDependencies } from './dependencies';

/** Runs behind the splash screen. It reads local storage only and never waits for the network. */
export async function startServices(dependencies: AppDependencies): Promise<void> {
  setCrashReporter(dependencies.crashReporter);
  apiClient.defaults.baseURL = dependencies.apiUrl;
  watchConnectivity(dependencies.apiUrl);
  setRegionCellReader((cell) => readRegionCell(dependencies.files, cell));
  await Promise.all([
    useRegionStore.persist.rehydrate(),
    usePreferencesStore.persist.rehydrate(),
    useServerClockStore.persist.rehydrate(),
    useSavedCellStore.persist.rehydrate(),
    useDroneChoiceStore.persist.rehydrate(),
  ]);
  await restoreSession(dependencies);
}
