import { useQuery } from '@tanstack/react-query';

import { createSavedQueryFunction, readSavedJson } from '@/features/legality/services/saved-response';
import { useDependencies } from '@/hooks/use-dependencies';
import type { DroneModelList } from '@/services/api-schema.gen';
import { queryClient } from '@/services/query-client';

import { mergeModelChanges } from '../drone-catalogue';
import { droneModelListSchema, listDroneModels } from '../services/drone-models.api';

const QUERY_KEY = ['drone-models'];
const FILE_PATH = 'drone-models.json';

async function downloadCatalogue(): Promise<DroneModelList> {
  const saved = queryClient.getQueryData<DroneModelList>(QUERY_KEY);
  return mergeModelChanges(saved, await listDroneModels(saved?.cursor));
}

const selectModels = (catalogue: DroneModelList) => catalogue.items;

/** The query of the model catalogue. It shows the copy on disk first, and then requests only the changes. */
export function useDroneModels({ isEnabled = true } = {}) {
  const { files } = useDependencies();
  return useQuery({
    queryKey: QUERY_KEY,
    queryFn: createSavedQueryFunction<DroneModelList>({
      readSaved: () => readSavedJson(files, FILE_PATH, droneModelListSchema),
      download: downloadCatalogue,
      save: (catalogue) => files.writeText(FILE_PATH, JSON.stringify(catalogue)),
    }),
    select: selectModels,
    enabled: isEnabled,
    meta: { suppressErrorToast: true },
  });
}
