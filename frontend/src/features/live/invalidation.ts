import type { QueryKey } from '@tanstack/react-query';

import { invalidateZoneCells } from '@/features/legality/services/zone-cell-query';
import { invalidateCountryRules } from '@/features/rules/services/rule-queries';
import type { LiveEvent } from '@/services/api-schema.gen';
import { runInBackground } from '@/services/logger';
import { restartQueries } from '@/services/query-client';

/** Every spot in a response carries its zones and the published countries. */
const SPOT_QUERY_KEYS: QueryKey[] = [['spots'], ['records', 'spots'], ['records', 'favourites'], ['review']];

const QUERY_KEYS_BY_EVENT: Record<LiveEvent['type'], QueryKey[]> = {
  zones: SPOT_QUERY_KEYS,
  country_rules: SPOT_QUERY_KEYS,
  spots: [['spots'], ['records', 'favourites']],
  submissions: [
    ['spots', 'detail'],
    ['records', 'spots'],
    ['records', 'reports'],
  ],
  review: [['review']],
};

/** Marks the data that `event` names as stale, which fetches it again where it is on screen. */
export function invalidateEventData({ type, bounds }: LiveEvent): void {
  const tasks = QUERY_KEYS_BY_EVENT[type].map((queryKey) => restartQueries({ queryKey }));
  if (type === 'zones') tasks.push(invalidateZoneCells(bounds));
  if (type === 'country_rules') tasks.push(invalidateCountryRules());
  runInBackground('invalidate live data', Promise.all(tasks));
}

/** Invalidates everything that an event can name. A rule change covers all of it except the user's reports. */
export function invalidateAllLiveData(): void {
  invalidateEventData({ type: 'country_rules' });
  runInBackground('invalidate reports', restartQueries({ queryKey: ['records', 'reports'] }));
}
