import { useMemo } from 'react';

import { useRecords } from '@/features/offline/hooks/use-records';

/** Returns the user's licences with pending edits applied. A guest has none. */
export function useLicences() {
  const records = useRecords('licences');
  const licences = useMemo(() => records.entries.map((entry) => entry.record), [records.entries]);
  return { ...records, licences };
}
