import { queryOptions } from '@tanstack/react-query';
import { z } from 'zod';

import type { FileStore } from '@/adapters/files/file-store';
import { createSavedQueryFunction, readSavedJson } from '@/features/legality/services/saved-response';
import { getValidated } from '@/features/legality/services/validated-request';
import { invalidateZoneCells } from '@/features/legality/services/zone-cell-query';
import { MINUTE_MS } from '@/features/legality/time-units';
import { queryClient } from '@/services/query-client';

import { countryRulesSchema, zoneSourcesSchema } from '../rule-schema';

const QUERY_KEY_PREFIX = 'airspace-reference';

/** A withdrawn rule takes effect without this query, through the `publishedCountryCodes` of zones and spots. */
const STALE_TIME_MS = 15 * MINUTE_MS;

function createListQuery<Item>(files: FileStore, resource: string, schema: z.ZodType<Item[]>) {
  const filePath = `airspace/${resource}.json`;
  return queryOptions({
    queryKey: [QUERY_KEY_PREFIX, resource],
    queryFn: createSavedQueryFunction({
      readSaved: () => readSavedJson(files, filePath, schema),
      download: async () => (await getValidated(`/${resource}`, z.object({ items: schema }))).items,
      save: (items) => files.writeText(filePath, JSON.stringify(items)),
    }),
    staleTime: STALE_TIME_MS,
    meta: { suppressErrorToast: true },
  });
}

export const countryRulesQuery = (files: FileStore) => createListQuery(files, 'country-rules', countryRulesSchema);
export const zoneSourcesQuery = (files: FileStore) => createListQuery(files, 'zone-sources', zoneSourcesSchema);

/** Fetches the rules and the sources again, and the cells too, because each records the published countries. */
export async function invalidateCountryRules(): Promise<void> {
  await Promise.all([queryClient.invalidateQueries({ queryKey: [QUERY_KEY_PREFIX] }), invalidateZoneCells()]);
}
