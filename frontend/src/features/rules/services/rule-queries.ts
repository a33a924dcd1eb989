import { CancelledError, queryOptions } from '@tanstack/react-query';
import { z } from 'zod';

import type { FileStore } from '@/adapters/files/file-store';
import { createSavedQueryFunction, readSavedJson } from '@/features/legality/services/saved-response';
import { getValidated } from '@/features/legality/services/validated-request';
import { invalidateZoneCells } from '@/features/legality/services/zone-cell-query';
import { MINUTE_MS } from '@/features/legality/time-units';
import { queryClient, restartQueries } from '@/services/query-client';

import { countryRulesSchema, zoneSourcesSchema } from '../rule-schema';

const QUERY_KEY_PREFIX = 'airspace-reference';

/** A withdrawn rule takes effect without this query, through the `publishedCountryCodes` of zones and spots. */
const STALE_TIME_MS = 15 * MINUTE_MS;

async function fetchList<Item>(resource: string, schema: z.ZodType<Item[]>, signal?: AbortSignal): Promise<Item[]> {
  return (await getValidated(`/${resource}`, z.object({ items: schema }), undefined, signal)).items;
}

function createListQuery<Item>(files: FileStore, resource: string, schema: z.ZodType<Item[]>) {
  const filePath = `airspace/${resource}.json`;
  return queryOptions({
    queryKey: [QUERY_KEY_PREFIX, resource],
    queryFn: createSavedQueryFunction({
      readSaved: () => readSavedJson(files, filePath, schema),
      download: ({ signal }) => fetchList(resource, schema, signal),
      save: (items) => files.writeText(filePath, JSON.stringify(items)),
    }),
    staleTime: STALE_TIME_MS,
    meta: { suppressErrorToast: true },
  });
}

export const countryRulesQuery = (files: FileStore) => createListQuery(files, 'country-rules', countryRulesSchema);
export const zoneSourcesQuery = (files: FileStore) => createListQuery(files, 'zone-sources', zoneSourcesSchema);

/** Bypasses the query, whose fetch resolves with the cached rules when an invalidation cancels it. */
export const fetchCountryRules = () => fetchList('country-rules', countryRulesSchema);

/** Downloads and saves the rules and the sources. It starts again when a download without a saved copy is cancelled. */
export async function refreshAirspaceReference(files: FileStore): Promise<void> {
  try {
    await queryClient.fetchQuery({ ...countryRulesQuery(files), staleTime: 0 });
    await queryClient.fetchQuery({ ...zoneSourcesQuery(files), staleTime: 0 });
  } catch (error) {
    if (!(error instanceof CancelledError)) throw error;
    await refreshAirspaceReference(files);
  }
}

/** Fetches the rules and the sources again, and the cells too, because each records the published countries. */
export async function invalidateCountryRules(): Promise<void> {
  await Promise.all([restartQueries({ queryKey: [QUERY_KEY_PREFIX] }), invalidateZoneCells()]);
}
