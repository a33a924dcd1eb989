import { useMemo } from 'react';

import type { ZoneCoverage } from '@/features/legality/verdict';
import { getEntryCoverage } from '@/features/offline/entry-coverage';
import { useRecords } from '@/features/offline/hooks/use-records';
import type { Spot } from '@/services/api-schema.gen';

export type OwnSpot = Spot & { coverage: ZoneCoverage | null };

/** Returns the user's pending and rejected spots, including those that are not synced yet. A guest has none. */
export function useUnpublishedSpots(): OwnSpot[] {
  const { entries, fetchedAtMs } = useRecords('spots');
  return useMemo(
    () =>
      entries
        .filter(({ record }) => record.status !== 'approved')
        .map((entry) => ({ ...entry.record, coverage: getEntryCoverage(entry, fetchedAtMs) })),
    [entries, fetchedAtMs],
  );
}
