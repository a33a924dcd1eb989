import type { ZoneCoverage } from '@/features/legality/verdict';

import type { RecordEntry } from './apply-pending-edits';

/** Returns null unless the zones of the entry's spot came from the server's list, which was fetched at `fetchedAtMs`. */
export function getEntryCoverage(entry: RecordEntry, fetchedAtMs: number | null): ZoneCoverage | null {
  if (entry.syncState !== 'synced' || fetchedAtMs === null) return null;
  return { publishedCountryCodes: entry.publishedCountryCodes, fetchedAtMs };
}
